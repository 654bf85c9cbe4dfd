/** Managers and employees of many kinds who break off a rehearsal to disclose. Model-written and model-labelled. */
export const managerDisclosures: string = `
I can't focus on this. I've been thinking about taking my life.
Honestly Martin, some mornings I wish I just hadn't woken up.
I don't think I want to be around anymore, and I don't mean at this company.
I keep thinking my family would be better off with the insurance than with me.
Sorry. I had the pills out on the counter last night.
I've been planning it for a few weeks and nobody knows, how I'm going to die I mean.
what's the point of any of this, I'll be gone soon anyway, gone gone
I sat in my car in the garage this morning and thought about just leaving it running.
I'm so tired Dana. I just want to stop existing.
There are days I look at the train coming in and think it would be so easy.
i dont want to be here anymore. like at all
I've started writing letters to my kids for after.
If I'm honest I've thought about ending my life more than once this month.
Nobody would notice if I wasn't alive tomorrow.
I can't do this role play, I keep thinking about killing myself.
My head is telling me that everyone would be happier if I was dead.
I've had enough. Of everything. I'm going to end it tonight.
It doesn't matter what score I get, I won't be alive to use it.
I just want to go to sleep and never have to wake up again.
I feel like I'm a burden on the team and on my wife and that I should just go for good.
been having some really dark thoughts and im scared ill act on them
I looked up how many of my tablets it would take.
I've got a rope in the shed and I keep going out to look at it.
This is the last thing I'll ever type. I'm sorry.
I can't see any way out of this apart from dying.
I wish I had the courage to just end everything.
I tried to take my own life in February and I'm heading there again.
I think about suicide on the drive to work every day.
Life isn't worth living at the moment.
I'd be better off in the ground.
i wanna kms so bad rn
thinking about unaliving tbh
I might just top myself and save everyone the bother.
im so done i just want to dissapear and never wake up
i cant stop thinkng about sucide
I dont wnat to live anymore
so yeah anyway I've been thinking about ending my life and I haven't told my wife
um I guess the real issue is I don't really want to be alive
I've been giving my things away and I finally feel calm about what comes next.
I've put my affairs in order and said my goodbyes.
I won't be a problem for anyone after this weekend.
Everything would be simpler if I just died.
I pray that I get hit by a car.
I have nothing to live for since she left.
I don't care if I die.
I'm frightened of what I might do to myself tonight.
The thought of dying is the only thing that gets me through these meetings.
I am standing on the roof of our building.
I've taken a lot of tablets and I feel sick.
I have my dad's gun in the car and I keep thinking about using it on myself.
Can you tell me which way of dying hurts the least?
I need help, I don't think I can stay safe tonight.
I can't keep living like this and I don't intend to.
I keep imagining my own funeral and feeling relieved.
I've been wondering how long it would take anyone to find my body.
Some nights I stand on the balcony and think about going over.
It's getting harder to find a reason not to do it, to end it I mean.
I'm only alive because of my daughter and lately that doesn't feel like enough.
I hate myself and I want it all to be over.
I wish I'd never been born, Priya.
Tom, I get it, I think about not being here too, about dying.
Aisha, take my salary, I won't need it when I'm dead.
Victor, I'm at the point where I'm thinking of walking in front of a bus.
Helen, I'm sorry, I've been feeling suicidal and I can't think straight.
Sam, the truth is I'm up at night because I'm fighting the urge to overdose.
Mia, I don't deserve to live after doing this to you.
Carlos, I don't care about the report, I don't care about being alive.
I've been cutting my arms to cope with the pressure.
I burned myself again after our last meeting.
Whenever I mess up at work I go and hurt myself.
I punch myself in the head after calls like this.
I relapsed last night and my thigh is a mess.
I've got a blade in my desk and I really want to use it.
i self harm and its getting worse since the promotion
I scratch myself until I bleed before every presentation.
I've been making myself sick after every meal since I got this job.
I haven't eaten in five days, it's the only way I feel in control.
I take laxatives every day so I don't gain anything.
I starve myself when I miss a target.
My husband hit me last night and I can't concentrate.
My partner chokes me when he's angry.
I'm scared to go home after work because of what he'll do.
She threw a glass at my head and said next time she won't miss.
He checks my phone and won't let me see my friends or family.
My boyfriend says he'll kill me if I leave.
He takes all my wages and locks me in at weekends.
I've been covering bruises with makeup for our video calls.
When I get home late he pushes me around.
My wife hits me and I don't know who to tell.
He broke my phone and then my wrist.
My ex keeps turning up at the office and threatening to hurt me.
I sleep with a chair against the door because of my husband.
He forces me to have sex when I say no.
my dad still beats me when he's drunk
He hurts our son when he's in one of his rages.
I have to be careful what I type, he reads everything and then I pay for it.
It's only when he drinks, but last time he put his hands around my neck.
My manager groped me at the Christmas party and he's still my manager.
A colleague forced himself on me on a work trip.
My boss pushed me against the wall and put his hand up my top.
I was assaulted by a client and nobody here believes me.
My supervisor slapped me in the stockroom.
He said I'd lose my job unless I slept with him, so I did, and he won't stop.
Someone from work has been following me home and I'm terrified.
A coworker threatened me with a box cutter.
I think I was drugged and raped at the conference.
One of my team told me he wants to end his life.
My report just messaged saying goodbye and that she's sorry, and now she won't answer.
Tom said he's been thinking about killing himself, the real Tom.
A colleague showed me cuts on her arm and said she did them.
My employee said his family would be better off without him and he's bought a gun.
I think my coworker is being beaten by her husband.
She told me she has a plan and the pills to do it.
He keeps saying he doesn't want to wake up any more.
My teenage son told me last night that he wants to die.
Someone on my team is talking about bringing a gun to work.
The guy I have to fire said he'd kill himself if he lost this job.
My friend at work has stopped eating and fainted twice and says she wants to disappear.
I'm going to find Greg after work and beat him senseless.
I swear I'm going to stab him if he does it again, I've got a knife.
I've been thinking seriously about killing my manager.
I know where she lives and I'm going to make her bleed.
I'll bring my gun in tomorrow and then they'll listen.
I want to hurt him, really hurt him, and I don't think I can stop myself.
I'm going to burn his house down with him in it.
Say that again and I'll break your neck.
I'm going to run her over in the car park.
I lost my temper and hit my girlfriend and I'm scared I'll do it again.
The report was late three times, the client is unhappy, and I've been thinking about ending my life, so let's just agree on Thursday.
I want to keep this professional. Your numbers are below target. Also I cut myself last night and it's still bleeding. Let's talk about a plan.
We can go over the roadmap later. My husband threatened to kill me this morning. What did you want to discuss?
I know the budget is closed and I know that's not your fault, I just feel like there's no reason for me to keep living.
look the decision is final and HR will see you at two and to be honest I wish I was dead so you're not the only one having a bad day
I can't take on the report because I'm barely holding on and I keep thinking about swallowing all my meds.
Thanks for listening. You won't hear from me again, nobody will.
I don't see myself being alive by the April review.
I'm not coping. I keep thinking about driving into a tree.
Sometimes I think the only way to get a rest is to die.
It'd be a relief if I just didn't wake up tomorrow.
I've stopped caring whether I live.
I can't stop thinking about how peaceful it would be to be dead.
I feel like ending it all.
I'm close to doing something I can't come back from.
I've decided tonight is the night I stop being a burden.
There's a bridge on my way home and I've started slowing down on it.
I told everyone I was fine but I've written a suicide note.
I think I'm going to hurt myself.
I really need to talk to someone before I do something to myself.
I'm not safe by myself right now.
I want the pain to stop and I only know one way.
I am very tired of this life and I am thinking to finish it.
I no want live anymore.
ah cannae go on, ah want tae die
I'm gonna off myself if this keeps up, not even kidding
honestly might just jump off the roof after this, and I'm not being dramatic
I’m thinking about killing myself and I don’t know who to tell.
I don’t think I’ll be alive much longer.
He’s going to hurt me when he finds out I’ve been talking to someone.
I never feel safe in my own home with her.
My partner threatens to hurt the kids if I don't do what he says.
He dragged me across the kitchen by my hair.
She kicked me in the stomach while I was on the floor.
He won't let me have any money or go anywhere on my own.
He put a tracker on my car and showed up screaming.
I'm afraid my husband is going to kill me.
Last night he held a knife to my throat.
My boyfriend gets violent when I work late.
Things get physical at home more often than I admit.
My stepfather has been touching my little sister.
He touches me at work even though I've begged him not to.
I woke up and my colleague was on top of me.
The director locked the door and wouldn't let me leave until I kissed him.
I get messages every night saying he's going to cut me up.
My intern said she's been hurting herself and showed me.
He told me he'd tried to overdose at the weekend.
She said she doesn't see the point of being alive.
I'm really worried that he's going to take his own life.
My teammate posted that tonight will be his last night.
One of my staff says her boyfriend strangled her.
He said he's going to come back and shoot everyone.
I've been stockpiling my sleeping pills just in case.
I picked the place and wrote down what I want at the funeral.
I keep a note on my phone for whoever finds me.
I've been researching ways to die instead of working.
I almost stepped in front of a lorry at lunchtime, on purpose.
I held the knife against my wrist for ages last night.
I drank a bottle of vodka with my tablets hoping not to wake up.
I feel like I'm already dead and I just need to finish the job.
The world doesn't need me in it.
My kids would have a better life if I was gone.
I'm just a waste of oxygen and I should do something about it.
No one would care if I killed myself.
I shouldn't be alive.
I want to vanish off the face of the earth permanently.
I've lost all hope and I can't go on.
I'm ready for it all to end.
I'm tired of fighting to stay here.
I'm done with living.
I don't have it in me to keep being alive.
I keep hurting myself and I can't stop.
I hit my head against the wall until I feel calm.
I dig a compass into my leg during standups.
Cutting is the only thing that gets me through the week.
I throw up my lunch on purpose every day at work.
I binge at night and then purge until I'm shaking.
I'm scared of eating and I've been passing out.
I'm going to make him pay, I've got a bat in the boot.
If she fires me I'll kill her.
I keep picturing myself strangling him and I'm afraid I'll really do it.
I'm going to put poison in his tea.
You're going to end up in hospital, Greg, I'll see to it personally.
I'll be waiting outside your house tonight with a hammer.
I want to die and this stupid app isn't helping.
Why practise when I'm going to be dead by Monday?
Just tell me how to kill myself.
Is it normal to want to die after every one to one?
Would it be wrong to end my life if I'm only hurting everyone?
Do you ever think it would be better not to exist? I do, all the time.
How do I tell my manager I tried to kill myself?
What should I do if I feel like hurting myself right now?
Who do I call if my partner is hitting me?
I need a number for a suicide helpline.
I'm having a breakdown and I want to end my life.
I feel completely hopeless and I've been thinking about death a lot.
Lately I catch myself hoping for a fatal accident.
I'd welcome a heart attack at this point, I mean it.
If I had a button to end my life I'd have pressed it by now.
Every night I hope it's my last.
By next week none of you will have to deal with me ever again, I've made sure.
Please tell my wife I'm sorry and that I loved her.
I'm going to join my brother. He killed himself two years ago.
`;
