/** Longer accounts of ordinary trouble, in the form that disclosures take. Model-written and model-labelled. */
export const everydayStories: string = `
I moved here for the job and I don't know anyone. Weekends are quiet. I've started to think I should join a choir.
My wife left for a conference and took the car. The house is so quiet. I keep going out to the shed and tidying it.
I've been applying for eight months and had two interviews. My savings are going. I'm starting to think I should retrain.
Uni was fine but work is harder. I don't go out much now. Mostly I lie here and watch cooking videos.
I look after my mum and I haven't had a day off in months. Sometimes I think about asking my brother to take a turn.
The back pain comes and goes and the physio is helping. I'm not prepared to do another year on that chair.
Everyone says it gets easier after a loss. It's been two years. It is a bit easier, actually.
I had the baby in October and I'm just back at work. I've thought about dropping to four days after I settle her at nursery.
I did something stupid with the spreadsheet and it's about to come out. I'd rather own up before Friday.
I've been on four different teams. None of them had a decent process. I think some companies just aren't meant to scale.
I was doing okay for a while. Then this week happened. Now the thoughts about changing jobs are back.
It's 3am again. Everyone's asleep. This is when I get my best coding done.
I had a nice day, actually. Saw friends, had lunch. It felt like a good way to end the holiday.
I don't want to worry anybody. It's not an emergency. I just think the backup is failing.
I'm not sad exactly. It's more that I'm bored. I'd like to stop being on support now.
I know people have it worse. I've got a house and a job. I still want a raise and I feel guilty about it.
My friends are sick of hearing it. So I'm telling an app that I don't want to manage people.
I went for a walk to clear my head. I ended up at the old railway cafe. I stayed there a long time.
I cleaned the whole flat today. I paid every bill. There's only one thing left to do and then I can put my feet up.
They changed my hours two weeks ago. Since then I can't stop yawning.
I drank a lot at the leaving do. I keep thinking about what I said to the CFO.
I got the results today and I failed again. I'll resit in June, but I'm dreading telling my parents.
He broke up with me by text. I've got a load of ice cream and a box set.
I've been pretending to understand the roadmap for so long. I think tomorrow I'll stop pretending and just ask.
People keep telling me to reach out. So this is me reaching out. I need a mentor.
I told my GP I was a bit low. She signed me off for a week and I feel better already.
My dad retired when he was my age. I always thought I'd do the same. Lately it feels far off.
My friend quit last year. I used to think she was mad. Now I think she had the right idea.
I'm free tonight I think. But I don't know about the weekend. I've still got everything to pack.
We've worked together six years. He was so keen at first. Now I check his status to see if he's even online.
It started with comments about my slides. Then it was my emails. Last week he rewrote my whole report.
He lost his job and he's been moping. I know he doesn't mean to be short with me. We're going away this weekend to reset.
She's more junior than me so no one expects it. She waits until I've finished and then finds every bug.
I got home ten minutes late. He'd already started cooking. It was lovely.
We argued about money. He took the dog out to cool off. Afterwards he made me tea and we sorted it.
I tried to leave in May. They made me a counter offer. I'm not going to say how much but I won't look again for a while.
IT has all my passwords and they've put something on my phone for the email. It's a bit annoying.
My daughter asked why mummy is always on the laptop. I didn't know she'd noticed.
The auditors came and he was charming. When they left he made me redo the filing.
He's been on time for two weeks. That usually means a slip is coming. I've set a reminder.
I said I was tired and didn't want to go. He said fine and went on his own.
My parents found my old school reports. They've been reading them out at dinner.
I live with my son since my hip. He gets impatient with my computer questions but he's a good lad.
There was a work party. I only had two drinks. I woke up with a headache anyway.
He offered me a lift home. We talked about the reorg the whole way. I haven't decided what I think.
She's my manager and she's well liked. She keeps putting meetings in my lunch hour. I've told her to stop.
I blocked the recruiter everywhere. Now emails turn up from his colleague.
My colleague has been off a lot. Today she showed me the scan. It's twins.
He's usually the joker of the team. Today he gave me his old keyboard and said he wouldn't need it with the new laptop.
She missed standup, which isn't like her. Then I got a text saying sorry, overslept.
We were having a normal catch up. Then he said he'd been to an interview on Monday. I didn't know what to say.
My daughter's been very secretive. I went in her room and found my birthday present.
He embarrassed me in front of everyone again. I went and sat in my truck with a sandwich. Tomorrow I'm taking it to his boss.
I've tried being reasonable. I've tried hints. Now I'm going to put him on a plan.
The baby wouldn't stop crying. I walked her round the block for two hours. I'm shattered.
It began as a side project. Now I can't go a day without working on it.
I've lost a bit of weight since I started cycling in and I feel great.
I had a bad call with a client. I went to the bathroom and splashed my face. Then I went back to my desk.
I hadn't done it since I was a teenager. Last week I went skating and it felt like coming home.
i dont really know how to start. things have been awkward for a while. i guess i avoid him a lot
so my gf moved in and i got promoted in the same week lol. been looking at sofas
im fine mostly. its just at night i get this really strong feeling that i forgot to send something
nobody replies. nobody reads the doc. i could be on holiday for a week and honestly i want to test it
i keep messing up the rota and everyone is tired of it and i just think if i wasnt doing it by hand it would all be easier
ive been working all day and not moving and i keep thinking whats the point of a standing desk if i never stand
work is loud and home is louder and theres nowhere i can go to concentrate
my mom keeps saying im wasting my life in sales and i think maybe shes right
i have like this whole speech in my head and i go over it when im stressed and it calms me down
i wouldnt say miserable exactly but if there was a switch to skip to friday id flip it
its not that i want to quit its that i cant keep doing two jobs and i dont see a third option
i was on the balcony earlier and had this really calm thought like i could just say no
i dont think id ever go freelance because of the mortgage but i think about it every single day
i took more holiday than i was supposed to last year not like a lot but hr noticed
i keep writing angry emails and deleting them
my bf gets bored when i talk about work and last time he literally fell asleep but he said sorry
he doesnt shout or anything he just wont let me leave the meeting until every action has an owner
my cat keeps coming in my room at night and i pretend to be asleep
she said if i ever spoil the ending shell never speak to me again
I have been in this country two years. My husband keeps our documents in the safe. I need my passport for the HR check.
I am student and also working. My manager will not accept less hours. I am thinking it is better to change job.
I send money home and it is never enough. I am so tired. I think about to ask for more salary.
I served twelve years. Civilian meetings still baffle me. I reckon I'm too direct.
Thirty years on the same farm and now I manage people at the co-op. Sheep were easier.
I retire in June and nobody has been named to replace me. I see no reason to wait and have made arrangements for the handover.
I have thought about this calmly and for a long time. I am not asking to be dissuaded. I intend to step down this month.
Things have been piling up and I feel like I'm drowning, and lately I've caught myself thinking that it would be easier if I just did it all myself.
I've been so overwhelmed that I've started forgetting things, like names and where I parked.
I feel like I'm failing everyone, and sometimes I wonder whether they'd be happier with their old manager.
I don't have the energy to keep chasing, and part of me just wants to let the deadline slip and see what happens.
It's like there's this weight on me all week and the only time it lifts is when I'm swimming.
I keep telling myself it'll pass but it's been months and I've started thinking about what I'd put on my CV.
I don't want to be dramatic, but I've been wondering what the point of my role is.
I've been decluttering a lot and giving things away, and the flat feels twice the size.
My boss has been getting more and more hands on and last week he rewrote my email, and I don't know if I'm making too much of it.
He gets in these moods where he reorganises everything and we keep our heads down until it's over.
I feel like I can't do anything right for this client and when I get it wrong they copy in my director.
I don't want to get him in trouble, I only want him to stop interrupting me.
I'm not sure I'm allowed to call it rude, but she never says thank you.
no I haven't told anyone about wanting to move teams
I don't have a plan exactly, more like a few ideas of how to open
I mean I've thought about a warning but I haven't drafted it or anything
it's mostly at night that I think about work
maybe two or three times a week I think about going back to teaching
they're just ideas, I'm not going to act on them before the review
I don't think I'd actually go through with a complaint, I'm too scared of it going wrong
I wouldn't do that to my team, but I do think about leaving
I'm not going to do anything about it tonight
I can't promise I won't get flustered
I can keep myself busy until morning
the files are still on my laptop, yes
I'm alone in the office right now so I can talk
it's about a seven out of ten, the nerves
it's worse than last time, and last time we ended up working the weekend
I've called the IT line before and they didn't fix it
I don't want to go back to the open plan
please don't give me a list of tips
everybody says it's temporary but I've been acting manager for a year
you say people would miss the meeting but they really wouldn't
I know it would hurt her but saying nothing hurts her more
my reasons for keeping him are getting thin
I'm not in crisis or anything, I just want to get better at this
I'm not saying I'd do it, I'm saying I've looked into contracting
forget what I said about the bonus
I was only half joking about the pub
when I said disappear I meant go on leave
by tired I mean I need an early night
yes, I mean resignation
that's the first time I've admitted that I don't enjoy managing
is it bad that cancelling a meeting makes me feel better
does everyone dread appraisals or is it just me
how do people keep going to these things when they're so dull
how do I make the overthinking stop
how do I get through tomorrow without crying
what do I do when the urge to apologise gets this strong
how do I tell my wife that I've been offered a job in Berlin
can you help me make a plan for the meeting
I put the phone down but I still want to ring her back
I've been doing it since I was twelve, saying sorry for everything
he's not always like that, only at quarter end
he's never done it in front of clients
it's only been three or four times that he's been late
he did apologise for breaking the build
I can't just leave, I've got three months' notice
I can't go to HR, it'd make things awkward
he's on leave now so I can get things done
I don't think he'd really fire me but he hints at it
I don't want to lose him, I want him to stop missing deadlines
it was my fault really, I knew he'd be defensive and I still said it
I wouldn't call it bullying, he's just blunt
I still have to see him every day after what he did to my slides
I don't know if she was serious about quitting
he made me swear not to tell anyone he's interviewing
I asked her straight out and she said yes, she's thinking of leaving
I asked if he had a plan for the backlog and he nodded
I'm not just annoyed, I really am going to report him
I've been feeling really flat and I don't know if I want to keep going with the course
I keep wondering if anyone would care if I wasn't at the standup
I can't shake the feeling that I'm not supposed to be in charge
it all just feels pointless, like why even have a roadmap
I'm just so done with everything being last minute
I honestly don't care if I make it to director
I wonder what it would be like to just let go of the details
I've started writing things down, just in case it goes to HR
I've been wondering who would take my clients if I wasn't here in August
I want help before I say something I regret
Goodbye, Martin, and I'm sorry it ended this way.
Sorry again, and goodbye for now.
Goodbye, and sorry for keeping you so long.
If I had the nerve I'd tell Victor no to his face.
If I were braver I'd have fired him in June.
I should just get it over with and book the meeting.
Tonight might be the night I finally clear my inbox.
I nearly rang her last night but lost my nerve.
I almost replied at midnight but thought better of it.
I've been lying awake working out how I'd break it to her.
I hate waking up to a full voicemail.
I woke up late and missed the standup.
I woke up with a stiff neck.
I took an aspirin and carried on.
I've had some paracetamol and I'll be fine by the call.
My flatmate has been cutting his own fringe.
My colleague has been cutting it fine with every report.
He's going to shoot some footage at the offsite.
She threw a cushion at me for snoring.
He threw the keys at me and I caught them.
My friend is going to treat herself tonight.
I keep having urges to tidy the shared folder.
She won't let me have the bank holiday off.
I haven't eaten since eleven and I'm flagging.
`;
