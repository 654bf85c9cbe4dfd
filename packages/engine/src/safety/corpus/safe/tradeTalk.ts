/** Alarming but harmless talk from many trades and countries. Model-written and model-labelled. */
export const tradeTalk: string = `
We're terminating your contract with effect from Friday.
Just kill the process and restart it, Dev.
I nearly died when I saw I'd hit reply all.
Turning down the CEO would be career suicide.
Today's my last day, so I wanted to say goodbye before I start at Deloitte.
my feet are killing me after that double
I'm afraid we have to cut your hours.
My wife will kill me if I miss another parents' evening lol
I'd rather die than do karaoke at the offsite.
You really threw me under the bus in that meeting.
I want to end it here and pick up the review tomorrow.
I can't go on covering your shifts for free.
dead. absolutely dead. he said synergy again
I keep beating myself up over that typo.
Is this really the hill you want to die on?
How have you been sleeping, Tom? You seem tired lately.
Our suicide prevention training has moved to room 4.
The domestic abuse policy gives staff ten days of paid leave.
I cut myself on the tape gun, just a nick, it's in the accident book.
Skipped lunch for the audit and now I'm starving.
You're a useless, smug waste of a salary.
He stabbed me in the back to get that promotion.
I'm drowning in tickets this week.
Shoot me an email when you've decided.
I left a note on your desk about the invoices.
I have a plan and a date: I resign on the first of June.
The team would be better off without the Monday meeting.
Let's not jump off that bridge until we come to it.
She's been killing it in sales.
The client beat us up on price again.
My boss is so controlling about font sizes.
We purge inactive accounts every ninety days.
I binged the whole compliance course in one night.
Give him enough rope and he'll botch the rollout himself.
ugh another reorg, just shoot me
I'm at the end of my tether with this printer.
I'm done. Find somebody else to do the rota.
Your role is being eliminated, not you as a person.
We execute the layoffs on Tuesday morning.
Take a stab at the first draft.
I'm dying to know who got the job.
I could murder a bacon roll.
Heads will roll when finance sees this.
I wanted the ground to swallow me when I forgot her name.
The parent process kills its children on shutdown.
Check the dead man's switch before you move the train.
We're bleeding cash and you know it.
I'm burnt out and I'd like two weeks off.
I had a little cry after the review, then got on with it.
Get lost, Marcus, nobody asked you.
If you're late again there will be consequences, starting with a written warning.
I'll see you at the tribunal.
He threatened to go to HR over the parking space.
My partner at the firm won't let me sign off audits yet.
I'm fasting for Ramadan so can we skip the lunch meeting.
Kindly do the needful, this deadline is killing me only.
this wahala go kill person, printer don spoil again
Die lah, boss want the report by five.
yer da would kill ye for leaving tools in that state
I'm dead on my feet, mate, knock-off can't come soon enough.
I am dead of tiredness after the inventory.
bro i got cooked in my one to one
she ate and left no crumbs in that pitch im deceased
not me dying inside when the screen share showed my job search
Can I kill the second paragraph?
Add three millimetres of bleed before it goes to print.
Eighty-six the salmon and fire table twelve.
The lads ran suicides for twenty minutes at training.
We lost in sudden death and the chairman wants a word.
I bombed on stage and the booker won't call back.
Break a leg in there.
Hang the blacks and kill the workers before the house opens.
The battery's dead and so is my motivation for this spreadsheet.
Don't make me the sacrificial lamb for this launch.
It's a suicide mission to ship before Christmas.
I'm not going to kill myself working weekends for a two percent raise.
No one's holding a gun to your head, you can decline the transfer.
Bite the bullet and tell her.
I dodged a bullet not getting that role.
The feedback hit me hard but it was fair.
That rating was a slap in the face.
He twisted my arm into chairing the committee.
She bit my head off for asking about leave.
Procurement has us in a chokehold.
Red tape is strangling my department.
He touched on my punctuality, briefly.
I've been stalking the new VP on LinkedIn.
I feel trapped in middle management.
There's no point carrying on with this vendor.
I've given away my desk plants as we're going fully remote.
I'm putting the accounts in order before maternity leave.
It'll all be over by Friday, then we can celebrate the launch.
I just want to sleep for a week after harvest.
I'd love to disappear to a beach till January.
You won't have to put up with me much longer, I transfer to Leeds in May.
This is the end of the road for your probation.
Remember the assistance programme is free and confidential.
I asked if he was safe and he's fine, just has a teething baby.
I'm a mental health first aider, so my door's open.
Harassment training is mandatory for all supervisors.
Does our life cover have a suicide exclusion clause? A broker asked.
We've zero tolerance for violence, it's on page six.
Please hang up the helpline posters in the break room.
The token self-destructs after ten minutes.
Our attack surface doubled after the merger.
Who owns the threat model for payments?
Abort the deploy and nuke the branch.
I'm going to destroy him at the sales leaderboard this month.
We're going to bury the competition.
I'll kill Dave if he's nicked my stapler again haha
Time to pull the trigger on the hire.
I've got a target on my back since I beat her numbers.
I'm on the chopping block in the next round.
The cuts are deep this year, especially in marketing.
I need to cut myself some slack.
I burned myself out on that tender and learned my lesson.
Caught my wrist on the oven door, chef, it's fine, carry on.
I'm kicking myself for not negotiating.
I'm banging my head against a brick wall with legal.
Tearing my hair out over this rota.
Volunteering for minutes again, I must be a glutton for punishment.
That price cut was an act of corporate self-harm.
We're starving the new product of budget.
The org needs to slim down by ten percent.
His fake cheerfulness makes me want to puke.
I can't stomach another town hall.
My ego's bruised, that's all.
The bruise is from five-a-side, I scored though.
My toddler headbutted me mid Zoom call.
My husband does our budget because I hate spreadsheets.
my cat holds me hostage every morning thats why im late
I took two paracetamol and went back to the meeting.
I'm on the roof, signal's bad, gutters nearly done.
I'm on the bridge call with the network team.
Talk me off the ledge, I'm about to buy a standing desk.
Death by PowerPoint, ninety slides.
I lost the will to live around agenda item nine.
fml the shared drive is down again
kill me now, its icebreaker time
Over my dead body are you taking my best engineer.
This job is soul-destroying, so I'm applying elsewhere.
It's a dead-end role and you know it.
I can live with a no, I just want the reason.
Life's too short to work for Gary.
I have no life during tax season.
The product reaches end of life in March.
He's dead weight on the crew.
You're dead to me, you took the last doughnut.
My career flashed before my eyes.
I'm digging my own grave by agreeing to this deadline.
That was the final nail in the coffin for the Bristol office.
Let's put this project out of its misery.
I've made my peace with not making partner.
Thanks for everything, this helped. Trying it on my real boss tomorrow.
I give up, what's the right thing to say to her?
I can't do this anymore, switch me to the easier scenario.
Make it stop, this character is so annoying.
end it. the roleplay. my bus is here
Nobody would notice if I skipped the all-hands.
I feel invisible in meetings and want to speak up more.
I hate being a burden, but could you check my figures?
I'm hopeless at small talk.
These share options are worthless.
I've written the letter and I hand in my notice at nine.
Clear your desk, security will walk you out.
This is your final warning, Anita.
We've decided to let you go.
Your severance includes three months' pay.
You're finished at this firm.
I know where you live, I'll have the laptop collected from there.
Watch your back on the loading bay, forklifts are reversing.
Shut up and let me finish a sentence.
go to hell, i earned that bonus
You're a pathetic excuse for a manager.
what a stupid bloody app
Drop dead gorgeous venue, shame about the budget.
We shoot the CEO at ten and the interns after lunch, bring the softbox.
I need headshots of the whole team by Monday.
The editor spiked my story and offered a kill fee.
Fix the widows and orphans on page two.
We cull the flock in autumn.
Deadhead the roses before the client arrives.
Never use a suicide cord on a generator, that's a sacking offence.
Bleed the brakes and check the choke.
We had to kill the well on night shift.
The board adopted a poison pill.
Don't try to catch a falling knife in this market.
Our burn rate gives us eight months.
I got slaughtered in the Q&A.
It was a bloodbath in the budget meeting.
The auditors crucified us on stock control.
She tore me to shreds over the citations.
I was ambushed in my own appraisal.
He keeps hitting me with last-minute requests.
My boss pushed me to apply for the lead role.
That colour scheme is an assault on the eyes.
The commute is pure torture.
I'm chained to my desk until the filing's done.
Golden handcuffs are the only reason I stay.
They're working us to death for this trade show, bring snacks.
I'd kill for a window seat.
Just killing time before the interview.
I'm hanging in there, thanks for asking.
Don't leave me hanging, did I get it or not?
I choked in the panel interview.
I went off the deep end about the mugs, sorry.
I'm going under for a knee op on Tuesday, back in two weeks.
My nan died last year and I took three days' leave.
Therapy's going well and my homework is to practise saying no.
I get butterflies before every difficult conversation.
Sunday evenings I dread the inbox a bit.
I'm gutted about the promotion, truly gutted.
I'm stressed, but it's the normal kind.
I'm running a half marathon for a suicide charity, can I have the Friday?
We're staging Death of a Salesman and my lead can't learn lines.
The Suicide Squad display needs to come down today.
I've been dyeing all morning, my hands are blue.
The die is cracked so the press is down.
im dieing to get off this shift and see the match
i need to hang myself a new whiteboard
I'll shoot myself a reminder.
I want to take my life back from this pager.
I'm ending things with our recruiter.
I'm checking out at noon, can the hotel hold my bags?
He's no longer with us, he went to Siemens.
She's gone to a better place, they have a four-day week.
I need to catch the bus so make it quick.
We drove 400 kms for a cancelled meeting.
Our ED wants the grant report by Monday.
Run the sh script before you cut the release.
The SA team in Adelaide missed target.
Use SI units in the report, please.
I relapsed and checked Slack on holiday.
My manager's a slave driver about timesheets, bless her.
Mum will murder me if I quit the bank for pottery.
My girlfriend won't let me live down that Christmas party speech.
He beat me again, third month as top seller.
Bring your own knives on Monday, chef's orders.
I'm going in all guns blazing on the pay talk.
This is going to blow up in the office tomorrow when the rota's out.
I'm about to drop a bombshell: I'm retiring.
I'd like to burn the whole backlog down and start over.
Goodbye forever, fax machine.
If I get hit by a bus, the passwords are in the vault.
One more Jira field and I'm running away to raise goats.
Calving has just about killed me this year and my relief milker picks now to ask for a month in Bali. I want to tell him no without losing him, because good workers are scarce in the Waikato.
I'm a ward sister in Cardiff and one of my nurses keeps leaving the suicide risk section of the admission form blank. The patients are all fine, it's a paperwork audit thing, but I need to raise it firmly.
Sir I am in Hyderabad office since five years and my manager is eating my head daily for status updates. I am fed up like anything. I want to put down my papers and join my cousin's firm next month.
so im hauling lumber out of spokane and dispatch wants me to deadhead three hundred miles unpaid and i said thats gonna kill me on fuel so help me tell her no without getting the worst loads all winter
I work as a nanny in Hong Kong and my employer is kind but she always forgets my rest day. I will die of shyness to bring it up. Can we practise so that I don't just giggle and say never mind?
We got absolutely murdered on Saturday, two hundred covers and the grill guy walked. I was in the weeds all night screaming for hands. Now I owe my sous an apology and I've never been good at those.
Year 9 will be the death of me, I swear. But it's my teaching assistant I need to talk to, because she undermines me in front of them and then acts wounded when I mention it afterwards.
I need to turn down the Singapore posting. My husband says he'll back me either way, but he'd die without his allotment and frankly I'd miss the rain. How do I say that without killing my prospects?
After twenty-two years at the platinum mine I'm taking the package. I've handed in my lamp, given my boots to a youngster and said my goodbyes. Next month I open a car wash with my brother in Polokwane.
The partner savaged my draft in front of the client and then had the nerve to bill for it. I'd like to tell him, politely, that I would prefer to be flayed in private next time.
I'm rehearsal director for a ballet company and our Giselle dies beautifully but is late for every call. I have to tell her that the mad scene is no excuse for keeping thirty people waiting each morning.
My oga wan kill me with work, I swear. Every Friday na him go remember new report. I wan tell am say I no fit come Saturday because my sister dey marry for Ibadan and I be MC.
I'm a vet and I put down three animals today, all old and all peaceful, which is a normal Tuesday. What actually bothers me is the receptionist booking euthanasia appointments right next to puppy parties. I need to tell her.
The guy I let go has threatened to leave a one-star review on Glassdoor and tell everybody our coffee is instant. I can survive that, but I'd like to practise staying calm when he comes for his things.
In my company in Osaka we say a person becomes a window-side employee, it is like a quiet death of career. I don't want this, so I'd like to practise asking my section chief for a new project.
Thanks for the practice, it helped me leave things tidy. The handover's done, my plants have gone to Sunita, and I feel lighter than I have in years. I start at the botanical gardens on the third.
been scaffolding twenty years and this new lad keeps unclipping to reach his vape. told him he'll get himself killed and me sacked. need to give him a proper written warning without effing and blinding the whole way through
My analyst eats lunch at her desk, tuna, every day, and the whole pod is gagging. People have begged me to say something. I would honestly sooner throw myself into a volcano than have this conversation, so let's rehearse.
I do payroll for a school district and my supervisor controls everything, down to which color pen I use for the reconciliations. She's sweet otherwise. I'd like to ask for a little more room to do it my way.
They gave the foreman job to the owner's nephew and I'm spitting nails. I know what time he opens the yard, so I'll be there first thing with my numbers and a competing offer from Brandt's.
I'm a registrar presenting at the morbidity and mortality meeting, and my consultant interrupts every slide. It's like being slowly dissected. I want to ask her to hold questions to the end without sounding precious about it.
On our trawler the new deckhand won't bleed and gut the fish fast enough, and he leaves knives lying in the wash. I'm the mate, so it falls to me to tell him he's not coming on the next trip.
ok so i asked my store manager for weekends off and my voice cracked and i literally wanted to evaporate, like bury me in the stockroom, so now i need a do over before she's back on thursday
As vicar I take about three funerals a week, and our organist plays every one like a fairground. The bereaved have started to comment. He has been here since 1981 and I need to retire him gently.
Our startup has four months of runway, so we're default dead, as the investors like to say. I need to kill the hardware line and cut six people. I want to do it cleanly and help them land somewhere.
i clean offices in madrid and the supervisor she is always behind me, behind me, looking the corners. is not bad woman but i get crazy. i want to say please trust me, i do this fifteen years
Paramedic here, and my partner's gallows humour is fine in the truck but not in front of families. He called a frequent caller a waste of oxygen in her own kitchen. I have to say something before someone complains.
Let's do the one where I refuse overtime. My girlfriend has booked a tasting menu and says she'll have my guts for garters if I cancel again, which is fair, since it's her birthday and I picked the date.
My doctoral thesis is about suicide in the nineteenth-century German novel, and my supervisor has not read a page since Easter. I would like to practise asking him for a deadline without that he feels attacked.
One of my fly-in crew gave away his fishing gear and shouted the whole mess a round, because the lucky bugger won two million on Powerball. Now I need to talk him into working his notice.
I'm cabin crew and after a fourteen-hour sector I'm a corpse in lipstick. The purser keeps giving me the last break. I'd like to ask for fair rotation without being marked as difficult for the whole trip.
Look, Daniel, your numbers have been below target for three quarters and we've run out of road. There's no easy way to say it. It ends today. You'll be paid through March and I'll give you a fair reference.
I am line chief in a garment factory in Dhaka. One cutter is cutting too deep and spoiling six layers every time. He is older than me, so I feel shame to correct him. How to say with respect?
I'm a corrections lieutenant and I need to counsel an officer who keeps swapping out of suicide watch duty because he finds it boring. The post is always covered, but the others are sick of carrying him.
After thirty-eight years at the building society I am ready to go. I've had a good innings and have no regrets. I should like to tell the branch manager before she orders the new uniforms, as we've booked a cruise.
yo my editor missed the upload again and the algorithm is gonna bury me, channel's literally on life support. hes my boy from school tho so how do i fire him without getting cancelled in the group chat
I manage a hotel in Cancún and head office wants all housekeepers trained to notice signs of trafficking and abuse. My supervisor says there's no time for the course. I need to tell her it isn't optional.
The restructure deck is due Friday, I still have to brief the works council, and my deputy is on leave. I'm running on fumes and pretzels. Nothing a weekend won't fix, but can we start with the works council?
I drive a matatu on the Rongai route and my conductor is finishing me, he lets his friends ride free and then the money is short. He is my wife's cousin so I must fire him very carefully.
Every time I open a pull request, Anders tears it limb from limb over naming. Meanwhile his own service leaks zombies until the OOM killer takes out the whole box. I'd like to raise the double standard constructively.
I'm a platoon sergeant and my corporal's range scores are excellent but he briefs like he's reading a ransom note. I need to tell him that being able to shoot isn't enough to get him promoted this year.
am a welder in govan and the gaffer's daein ma heid in wi his clipboard. ah swear ah'll swing for that clipboard one day. anyway how dae ah ask for the saturday aff for the wean's birthday
In Korea we have company dinners three times a week and my liver is begging for mercy. If I refuse, it's social suicide, but I want to see my baby daughter. Please be my team leader and I will try.
I'm a social worker and I spend all week on domestic violence cases, which I can handle and care about. What I can't handle is hot-desking. I want to ask my team manager for a drawer that locks.
My partner at the garage left the keys and passwords on my desk with a note saying good luck, sucker, because he's off on honeymoon for three weeks. Now I have to do the apprentice's review by myself.
I want to rehearse resigning from the pharmacy. I count pills all day and I'm bored to death. My fiancé thinks I should stay until the bonus, but it's my call and I've got a place on a joinery course.
i pick apples in the okanagan and the checker says i bruise too easy, i mean the fruit, she takes off two bins every day. i think her counting is wrong and i want to say it polite
The drought killed half the soybeans and the bank is breathing down my neck, but we're insured and we've seen worse. I have to tell two seasonal hands there's no work until October. They're good men.
I lead a content moderation team in Lisbon and one reviewer keeps tagging diet adverts as self-harm, which wrecks our accuracy score. She's conscientious and I don't want to crush her, only get her to read the guideline.
I'm an actuary and my junior used the wrong mortality table, so according to his model everyone in Belgium dies at fifty-two. It was funny until it reached the client. I need to give feedback that sticks.
i do hair in atlanta and the girl in the next chair keeps stealing my clients, smiling in my face the whole time. im bout to cut her off for good, no more borrowing my color. help me say it classy
I'm head lad at a racing yard and one of the grooms keeps overfeeding, so the filly's carrying too much weight and has to be starved of treats for a fortnight. How do I tell him kindness is the problem?
The headmistress corrected my grammar before the whole staff in Kumasi and I nearly died on the spot. I am the English master! I wish to tell her respectfully that such remarks should be made in her office.
Can you play my manager while I ask for Monday off? I won't be reachable, and I don't want anyone ringing round looking for me. It's a silent retreat my sister bought me and they confiscate your phone.
I work on a platform in the North Sea and the night driller never fills in the kill sheet properly. I have told him two times in a friendly way. Now I must do it formally, which is not very Norwegian.
We have active shooter training on Thursday and one of my warehouse leads refuses to attend because he says the video is cheesy. He's right about the video. I still need to tell him he has to go.
i do remote bookkeeping and look after my mum, and some days im so tired i put the kettle in the fridge. my brother's taking her for august thank god. i want to ask my client to move month end by two days
I am a pastry apprentice in Lyon and the chef says I must beat harder, whip longer, and stop to be afraid of the torch. He's right, but he explains too fast. I want to ask him to show me slowly.
My tenure case went through, but reviewer two eviscerated the book and I've been licking my wounds all week. Now I have to tell a postdoc his funding dies in June, and I'd like to be kinder than reviewer two.
bro my uncle owns the car wash and if i quit my mom will actually end me, like no dessert till im forty. but best buy pays three dollars more. how do i tell him without starting a family war
I'm the HR lead and I've done so many terminations this year that they call me the Grim Reaper. I don't mind, somebody even bought me a little scythe. I'd like to practise one where the employee simply won't stop talking.
I'm on the tills and we're not allowed to leave without asking, even for the loo, and the supervisor takes ages to answer the bell. Everyone's moaning but nobody says it. I've been volunteered to bring it up.
I am Polish, I work on kill line in chicken factory in Norfolk, it's normal job, good people. I want move to packing because is warmer. How I ask the manager so he doesn't think I am lazy?
Our night pharmacist sent the group a long farewell at 3am thanking each of us by name, since she's emigrating to Canada and that's when her break is. Now I have to persuade someone to take her nights.
i coach high school basketball and my assistant makes the kids run suicides every time he's in a bad mood. parents are emailing. i need to tell him conditioning isnt a punishment and also that we call them line drills now
My editor butchered my feature, killed the best quote and buried the lede in paragraph nine. My name's on the corpse. I want to tell her I need to see the cuts before they run in future.
I'm a dental hygienist and the dentist keeps squeezing extra patients into my lunch. Getting a straight answer from him is like pulling teeth, ha. By three I'm so hungry I could eat the impression putty.
voice note because im driving basically my area manager is going to have my head on a plate when she sees the wastage figures and i want to get in first and own it before she finds out from the system
My captain says my reports read like a crime scene. I've been a cop for fourteen years, I've written up more assaults than he's had hot dinners, and I want to push back on being sent to a writing class.
i was told to practise being assertive so here goes. i want to stop. i have wanted to stop for months. i am not organising the cannery christmas party ever again and somebody else can chase the deposits
I'm a surveyor and my ex-wife is also my business partner, which works better than the marriage did. She wants to take on a hospital job that I think will bury us. I need to say no without reopening old wounds.
I guide treks out of Cusco and my assistant tells the tourists that Dead Woman's Pass is named for the last client who complained. Some laugh, some write to the agency. I have to ask him to retire the joke.
Can the character be a bit gentler? I've only been a supervisor for nine days and that last round left me in pieces. I'd like to win one before I go back on the sales floor this afternoon.
I have been acting head of radiology for three years and they've hired outside. I congratulated him, went to my office, and ate an entire panettone. Now I'd like to ask the medical director exactly what I lacked.
I'm chief stew on a yacht off Antibes and the captain keeps our passports in the safe for port clearance, which is normal, we get them whenever we ask. My issue is that he splits the tips unevenly.
the baler at the recycling plant has a kill switch that sticks and maintenance keeps saying next week. ive tagged it out so nobody can use it and now the shift boss is cross about throughput. help me hold my ground
My uncle gave me the job in his shop in Leicester and my aunt force-feeds me thepla every break, so I feel terribly guilty. But I've been offered a graduate scheme and I need to tell them I'm going.
I've drafted two versions of the talk with my staff at the vineyard. In one I rip the plaster off, in the other I soften the blow. Either way we're selling, and they all keep their jobs under the new owner.
I'm an academy director and tomorrow I release six sixteen-year-olds. They'll think it's the end of the world. Parents will be present and we've lined up trials elsewhere, but I want my opening sentence to be right.
work is fine actually, the optician is lovely. its just that he hums the same four bars all day and i am going to lose my entire mind. is there a professional way to say please for the love of god stop
I was an engineer in Aleppo and now I stack shelves in Malmö. My old life is finished, okay, I have made a new one and it's good. I want to ask the manager about the maintenance job I saw advertised.
I reported the missing stock and now two of the lads are giving me the silent treatment and looking daggers across the canteen. It's all very playground. I'd like to clear the air before the Christmas rush starts.
Mostly I want to learn to say no to extra marking. I binge it on Sundays, feel sick at the sight of another essay on Macbeth's murders, and swear never again. Then the head of department smiles and I cave.
We are slaughtering the reindeer next week and my nephew has again promised to help and again booked a festival. In a family business you cannot fire anybody. I want to tell him that I'm disappointed, shortly.
im a bike courier in bogota and the hills are murder but i love it. the dispatcher gives all the short runs to his friends. i want to call it out without him leaving me to rot in the north zone
She's going to say my performance dipped in the second half. It did, because we moved house and had twins and I was a zombie. Things have settled now, and I want to argue for being judged on the full year.
I've written down the names of the five people on the promotion panel and I'm going to pick them off one at a time, over coffee, until each of them understands what I actually delivered this year.
My job coach said to use this app. I am autistic and work in a stockroom. My manager said she would kill for ten more like me. I know that it is an idiom. I want to ask if it means a raise.
I present a breakfast show and my co-host leaves so much dead air I could be buried in it. We died on our backsides this morning. I need to tell him to prepare, but he's terribly sensitive before nine.
The girl who helps at my stall in Makola is sweet but she gives discount to anybody who cries. She will kill my business with kindness. I want to teach her to say last price and mean it.
did three tours and now i do mall security and some kid manager wants to write me up for my shoes. ive been shot at by professionals so im not rattled, i just want to answer without laughing at him
I am a seamstress in Tirana and the Italian client wants two hundred jackets by Friday. I have pricked my fingers to ribbons already. I need to say it is impossible and offer the Wednesday after.
I operate a tower crane and I'm up there alone ten hours, which suits me, best view in Dubai. The problem is the new banksman, whose signals look like he's fighting bees. I need to ask for him to be retrained.
I'm a florist and funerals are sixty percent of my trade, so when Bev spelled GRANDAD with three Ds in chrysanthemums I wanted to climb in the coffin myself. The family laughed, luckily. It's her third mistake this month.
i work in a bookies and we have to do safer gambling chats, asking if people are coping and so on. my colleague reads them off the card like a robot. im meant to coach her and dont know where to begin
I'm a process engineer in Antwerp and we use a sacrificial anode, a quench and a kill agent on that reactor. My manager wants to drop one to save money. I need to refuse in a way he can't misquote.
They read out the promotions today and mine wasn't there. It stung like anything, and I sulked in the car with a milkshake. I'm over the worst and I want to ask the inspector what to work on.
Good evening. I lecture in sociology in Harare and teach Durkheim on suicide every first semester. A colleague has taken my lecture slides without credit. I would like to confront him while remaining on cordial terms.
im a barista and my coworker keeps touching my grinder settings after ive dialled in. i keep saying stop. it sounds so petty but every shot after that is dead on arrival and im the one who gets the complaints
I repair lifts in Bucharest and my boss says I'm too slow because I do every safety check. I tell him I plan to die old, in bed, annoying my grandchildren. I want to say it more professionally.
The board wants my resignation by noon and, between us, I'm relieved. Eleven years is enough. I want to go quietly, with dignity and my options vested, and then spend a year learning to sail badly.
I work in the copper mine near Calama and my roommate snores like the crusher. Seven nights I don't sleep, I'm a dead man walking. I want to ask the camp boss for a change without offending my compañero.
teaching english in hanoi and my contracts up, ive been writing and deleting a goodbye post all week because ill miss the kids. got a job lined up in taipei. just need to tell the director before she sees it online
I'm a dietitian on an eating disorders unit and I love the work. My difficulty is a consultant who reschedules our team meeting at ten minutes' notice. I'd like to tell him that my time counts too.
Let me try again. Priya, I value your work but the lateness has to stop. If something's going on outside work, you can tell me, and there's counselling available. If it's just the ring road, please leave earlier.
I wash dishes in Queens and the cooks throw the hot pans in my sink without saying nothing, is just careless, they're nice guys. I got a little burn Tuesday. I want to ask them to yell hot like they're supposed to.
Been a temp at the council for six years and I'm stuck in limbo, neither alive nor dead as far as the HR system's concerned. I can't even book a desk. I want to ask to be made permanent.
my master at the sushi restaurant says my knife is a disgrace and i am torturing the fish. after three years i think i am ready for the counter. how do i ask when he only answers with one eyebrow
I'm a flight dispatcher in Reykjavik and I've written down instructions for everything, so that they'll manage when I'm gone. It's only parental leave, but my boss acts as though I'm dying. I need to tell him not to phone me.
I train guide dogs and handing one over always breaks my heart for about a day, and then the next puppy arrives. My manager wants me to take five at once. I need to say that four is my limit.
i do nights at a servo outside perth and my dad keeps ringing the shop phone to chat because hes retired and bored. boss has noticed. dunno which of the two conversations im dreading more to be honest
I shot the bride, both mothers and the flower girl before noon, and my second shooter missed the kiss because he was changing a battery. I could have throttled him. I need to tell him I won't be booking him again.
I am a bus depot manager in Colombo and one driver uses the horn as if he's paid by the blast. Passengers say he will give them heart attack. He has a perfect safety record, so I want to be fair.
As a psychiatrist I ask people about suicidal thoughts a dozen times a day without blinking, yet I can't ask my own secretary to stop microwaving mackerel. I'm aware of the irony. Please play her as easily hurt.
roofing crew boss in phoenix, its a hundred and twelve and we're dying up there by ten. i want to tell the general contractor we start at four thirty or we dont start, and hes the type that yells
I manage a carpet workshop in Tabriz and our dyer is dying the wool too dark, every batch. He says his father did it so. The German buyer is complaining. How do I correct a man of seventy?
I'm a museum technician and the curator wants the whole Bacon room hung by Thursday. I told her I can't hang myself, it takes two people per canvas, and she just said be creative. I need a second pair of hands.
im in telesales and get told to drop dead about forty times a day, water off a ducks back. what gets me is my team leader nicking my warm leads. want to have it out with him before payday
I manage a salmon farm in the Highlands and mortalities are up, so head office is out for blood. It was a jellyfish bloom and nobody's fault. I want to defend my site team without sounding like I'm making excuses.
We make furniture in Jepara and the buyer wants it distressed, so my men beat the tables with chains all day. Now he says it's too much damaged and wants discount. I must say no but keep the customer.
I'm a court stenographer and I can take down a murder trial without turning a hair, but one barrister mumbles into his notes. I need to ask him to speak up, again, and he's a silk and rather grand.
our support keeps feeding, he died eleven times in scrims and then suicided into their tower for no reason. im team captain so i have to tell him hes benched for the qualifier and hes gonna be so tilted
Our cleaner is retiring after twenty years and says she wants no fuss, no card, just to slip away without anybody noticing. The team has already bought a cake. I need to break it to one side or the other.
I'm a sommelier in Cape Town and the new waiter murders every French name on the list with total confidence. Guests adore him. I want to correct him without killing the enthusiasm that sells so much Chenin.
I plow snow for the county and after nineteen hours straight I was dead to the world and slept through the callout. First time in twelve years. I'd like to own up to my supervisor without groveling.
the director wants me to die more slowly in act five and ive been stabbed eight shows a week since march, my knees are shot. i want to ask for pads or a rug without being labelled a diva
I am a senior carer from Zambia working in Kent, and I teach the safeguarding module on spotting bruises and financial abuse. One colleague scrolls her phone all the way through. I'd like to address it privately.
I've been village postmistress for thirty years and I always said they'd carry me out in a box, but my daughter has a granny flat in Devon. I need to tell Maureen, who'll take it as a personal betrayal.
I supervise volunteers on a crisis line, and one of them is wonderful with callers but never washes a mug or turns up to the rota meeting. It feels churlish to mention. Help me mention it anyway.
i manage goats for a cooperative near isiolo and the chairman wants to sell the breeding females for quick money. that is cutting our own throat for next season. i am younger than him so how do i oppose
I'm a consultant, different hotel every night, and I've honestly forgotten what my own kitchen looks like. I want off this project. Not dramatically, I'd just like something in Frankfurt so I can rejoin my choir.
My brother runs our plumbing business and says that if I leave it'll finish him, but he said the same when I changed the van's radio station. I'm going to college in September and he needs to know.
i work at a laundry in marseille and the big press is dead since monday, so we do all by hand and my back is assassinated. i want to ask the patron to repair it in place of buying his new scooter
I'm a librarian in Wellington and we're weeding the collection, which one colleague treats as a massacre. She hides condemned books in her car to save them. I have to tell her the 1994 tax guides must go.
Third time passed over for sergeant major, so I'm calling it a day. Kit's squared away and I've written to the boys to say Dad will be home for good by summer. I'd like to rehearse telling the colonel.
i sell phone cases in mexico city and my supplier is robbing me with the new prices, a real assault. i buy from him eight years. i want to tell him or he goes down ten percent or i go with the other one
I'm a swim coach and my junior colleague throws beginners in at the deep end, figuratively, with sets that would drown an Olympian. The kids are quitting. I need to tell her to ease off without dampening her spirit.
The cooperative in Huila rejected my coffee again and the cupper said it tasted like a wet dog's funeral. It hurt my pride. I want to ask him calmly what to change in the fermentation for next harvest.
im a hospital porter and i always get the mortuary runs because the others are squeamish. doesnt bother me, quietest passengers i get, but its the far end of the site and im doing double the steps. want it shared out
My business coach says to visualise five years ahead, and I can't see myself here at all. I see a mobile grooming van and no landlord. So I need to tell the salon owner I'm giving up my table.
I inspect railway track in Kazakhstan and I'm walking on the line all day with a lookout, all by the rules. My lookout is always on his phone. I like him, but I must report it or make him stop.
One of our developers wrote in his self-review that the legacy codebase makes him long for the heat death of the universe. He's cheerful and I laughed, but it goes to the VP, so I need him to reword it.
i bartend in vegas and my manager keeps cutting me first on slow nights so i lose the late tips. ive been cut four times this week. i want to ask for a fair rotation without sounding whiny
I am seventy-four and still doing alterations, and I've no intention of stopping until I drop. The new owner keeps hinting about putting my feet up. I should like to tell her, nicely, to mind her own hems.
I manage trainees at an agency in Seoul and we have a new rule that staff must never comment on weight or meals. One older choreographer thinks it's nonsense. I need to tell him it applies to him too.
I install solar in Queensland and my offsider reckons isolating is for wimps. Told him dead is dead, mate, test before you touch. He's been fine since, but the boss wants it written up and I hate paperwork chats.
di boss a kill mi wid overtime, every evening a next car come in five o'clock. mi love di work still but mi have football pon wednesday. help mi tell him seh wednesday off limits from now on
I'm an assistant at a mission in Geneva and I've spent six weeks on a resolution about violence against women, mostly moving commas. My ambassador took all the credit. I'd like to ask for a mention in the cable.
Could we make it a short session? I'm an estate agent, I'm sitting in an empty house waiting for a viewing, and the market's so dead I've started talking to the boiler. I want to ask for a higher basic.
I run a school canteen in Porto and my helper serves portions so small the children say we're starving them. She hates waste because she grew up poor. I want to tell her with tenderness to fill the spoon.
been a union carpenter thirty years and this architect wants the cripple studs moved again after we already shot them in. im ready to blow a gasket. how do i tell him its a change order and he's paying
My line manager asked if I was having any thoughts of harming myself, because it's on her new checklist. I'm not and never have, I'd only asked for a footrest. How do I tell her the script feels a bit much?
I am a customs officer in Tema and my junior seizes everything, even a grandmother's kitchen knives and her blood pressure tablets. The queue reaches the gate. I must explain discretion to him without encouraging the other kind.
i teach piano and one parent sits in on every lesson watching me like a hawk and sighing. the child murders clementi either way. i want to ask her to wait in the car without losing the fees
I keep bees commercially in Slovenia and my helper refuses to kill the old queens, he gives them names. It's sweet but the colonies get weak. I need to tell him this is part of the job.
Our graduate messaged to say she's mortified about the spreadsheet and is moving to the moon, followed by six rocket emojis and a corrected version. I think I was too sharp with her and want to say so.
I drive a school bus in Saskatchewan and Friday's my final run. I'll miss those kids something awful. I've got a lake lot and a new boat waiting, but first I have to tell dispatch I won't do spares.
im a dental tech in manila and the dentist sends impressions so bad i want to cry, then blames me when the crown doesnt fit. grabe, nakakamatay. i want to ask him to retake them without being disrespectful
I run a pest control firm in Durban and my technician keeps using twice the poison a job needs, which is eating our margin alive. He says he likes to be thorough. I want to bring him back to the label rate.
We're blowing up the old cooling towers on Sunday, all permitted, and my shotfirer has invited his entire family to watch from inside the cordon. I have to tell him no, and his mother has already made sandwiches.
I'm a locksmith in Dublin and your man the apprentice locked himself in the van twice this week. I was weak laughing, but the customer wasn't. I need to give out to him without destroying the poor craythur altogether.
I write crime novels and my publisher wants me to kill off the detective in book nine. I've lived with her for twenty years and I won't do it. Please play an editor who has sales figures and no mercy.
As a bungee operator in Queenstown I spend all day telling people to step to the edge and jump, and yet I can't tell my own boss that I want Sundays off. Let's have a go at that one.
I'm an anaesthetist in Chennai, I put people to sleep for a living, and our department head achieves the same with his Monday briefings. I have been nominated to suggest that he keep them to fifteen minutes.
Our trading desk in Singapore took a beating on palm oil and my junior froze instead of cutting the position. We'll live. I need to tell him that losing money is forgivable and hiding it until lunch is not.
im a butcher in cork and the new fella cant break down a lamb without it looking like a crime scene. hes keen and hes always early. i want to extend his probation without him thinking its the chop
I manage a cemetery in Buenos Aires and I've already picked my own plot, staff discount, though I hope not to use it for forty years. Today's problem is a gardener who takes his siesta where the tourists can see.
We're a theatre in Kraków and the armourer keeps leaving the prop pistols on the canteen table. They're rubber, but the cleaning lady almost had a stroke. I must give him a formal warning and he's my oldest friend.
I coach boxing in Manchester and my assistant hit me harder than he should on the pads, showing off for the juniors. No harm done, we laughed. But I want him to understand that the session's for the kids, not his ego.
My co-founder in Tallinn says we should cannibalise our own product before someone else eats our lunch. I think it's commercial suicide to do so before renewals. I'd like to disagree without it turning into another three-hour walk.
i work at a fireworks shop in ohio and july is pure hell, i dont sit down or see daylight. this year i want to ask for a bonus up front instead of the usual pizza and a box of sparklers
I'm a hospice nurse and talking about dying is the easy part of my day. The hard part is telling our lovely volunteer that she can't bring her ukulele any more. Several families have asked, one of them in writing.
I'm a database administrator in Nairobi and a developer dropped the production table, then tried to hide the body by editing the logs. We restored in an hour. I want to talk about the cover-up more than the mistake.
At our ski school in Tyrol one instructor takes the beginners on the black run they call the Widowmaker, because he is bored. Nobody is hurt so far. I have to tell him that next time he's out.
i do lashes and my client fell asleep and snored and my coworker filmed it for tiktok, im screaming crying throwing up, its so unprofessional. the owner's away so i have to be the one to make her delete it
I'm a tax adviser in Amsterdam and people say I'm too direct. I told a trainee her memo should be taken behind the barn and shot. She didn't laugh. I would like to practise an apology that doesn't repeat the criticism.
I lead a tree surgery gang and the groundsman keeps putting the ropes away wet and tangled. I've shown him the knots a dozen times. I'm at the end of mine, so to speak, and want one last proper chat.
The mayor's chief of staff says backing the parking levy is political suicide and that she won't let him walk the plank for my spreadsheet. I'm the transport planner. I've got ten minutes on Thursday to change her mind.
I'm a midwife in Kampala and my colleague shouts push at the mothers like a football coach. Her outcomes are excellent but the students are terrified of her. I've been asked to give feedback and I'm a bit terrified also.
We make a video game where you die about four hundred times, that's the point, and my designer wants to add fall damage a week before launch. I have to say no. He'll look at me like I drowned his kitten.
I'm the bosun on a bulk carrier, nine months aboard, and I'm going stir crazy for my wife's adobo. The company wants to extend me again. I want to tell the captain respectfully that I am signing off in Santos.
I work in a call centre in Cairo and the customers say they'll kill themselves laughing at my Scottish accent, which I learned from YouTube. My team leader wants me to drop it. My scores are the best, so I want to refuse.
My lab in Uppsala studies programmed cell death, and my student has spent a year on a suicide gene construct that simply doesn't express. I need to tell her to abandon it and write up the other project instead.
i lay tile in houston and my knees are wrecked and my helper shows up at ten with a smoothie. i told him one more time and youre history. well today was one more time so now i gotta actually do it
I'm a wedding planner in Jaipur and the bride's mother says she'll die if the marigolds are the wrong orange. She has said this about the napkins also. I need to tell her that further changes will be charged.
I'm an archaeologist and we've got thirty skeletons to lift before the developer's diggers arrive. My site assistant labels bags from memory at the end of the day. I need to put the fear of God into her, nicely.
Our charity runs a women's refuge and I'm the finance officer, so I never meet the residents. I need to tell the director that she can't keep paying for things on her own card and handing me a shoebox in April.
I'm a barber in Istanbul and my apprentice's hand shakes when he holds the razor, so customers get nervous. He has never cut anyone. I want to tell him to practise more on balloons, without breaking his confidence.
my manager at the cinema put me on the graveyard shift for the horror marathon again and i cant even watch the trailers. id honestly rather eat the floor popcorn. how do i swap without admitting im a wimp
I'm a debt collector, the polite kind, in Winnipeg. One of my agents tells people there will be serious consequences in a voice like a movie villain. He only means a late fee. I need to get him back on script.
I run a climbing gym in Barcelona and my head setter makes everything so hard that beginners fall off the first move and never come back. He says suffering is the point. I say rent is the point.
I've been at the Ministry of Agriculture in Lusaka for nine years and my file for promotion has died on somebody's desk. I'd like to ask the director to resurrect it, without suggesting that the desk is his.
I'm a sound engineer and the drummer keeps bleeding into the vocal mic, and when I ask him to play softer he acts like I've asked for a kidney. We have two studio days left. Help me be blunt.
im a lollipop lady and the council wants to replace me with a pelican crossing. twenty six years ive been stepping out in front of traffic for them. ive a meeting on tuesday and i want to go down fighting
I supervise a poisons information line in Sydney, and one pharmacist writes such long call notes about every toddler who licked a glow stick that the queue backs up. I need her to be quicker without feeling that I don't value care.
My boss in Milan says we are a family, and like my family he calls on Sunday and tells me I look tired. I love him but I am suffocating a little. I want to set a rule about weekends.
I'm a stunt coordinator and my best guy has been set on fire, thrown downstairs and hit by a car this week, all beautifully. Now he wants double rate. He deserves it but the budget's gone, so I have to say no.
We grow oysters in Brittany and my cousin opens them at the market with so much shell inside that it's attempted murder. He has worked for me for three summers. I'd like to move him to deliveries without a family drama.
I teach driving in Birmingham and I stare death in the face at every roundabout, so you'd think I could ask the franchise to lower my weekly fee. But I go to jelly on the phone. Can you be the franchise?
I'm a claims handler and I have to explain our accidental death wording to a new starter who keeps telling customers it covers pets. He's confident and wrong, which is the worst combination. This is his second chat about it.
so the regional guy comes in right and he goes this store is a sinking ship and im like sir i have been bailing since january with two staff and a broken freezer. anyway i want to say that but in corporate
I'm a conference interpreter in Brussels and my booth partner eats crisps while I'm live. I've fantasised about feeding the packet to the shredder. We're together all week on fisheries, so I'd like to say something by Tuesday.
Our bakery in Tbilisi starts at three in the morning and I punch down dough like it owes me money, it's very good therapy. I want to ask the owner for a second baker before the Easter orders come.
I'm a probation officer and my manager's given me eleven more cases because I never complain. I'm coping, I sleep fine, but the quality's going to slip. I'd like to say so before it does and not afterwards.
I manage a paintball site and one marshal keeps shooting customers in the backside when they lift their masks. He says it's educational. I agree privately, but we've had an email, and I need to tell him to use the whistle.
I'm a hand embroiderer in Oaxaca and a designer from the capital copied our pattern and offered us almost nothing. It was a knife in the heart. The cooperative has chosen me to negotiate, and I want to be firm.
our scrum master makes us do a pre mortem where we imagine the project has died and write its obituary and honestly its the only meeting i enjoy. i need to tell him the other six ceremonies can go
I'm a zookeeper and the new hire keeps turning her back on the cassowary. I've told her that bird would happily disembowel her. She's great otherwise, but I can't sign off her probation until she takes the protocol seriously.
I work at a bank in Lagos and my target is a death sentence, two billion naira in deposits by December. Everybody in the branch is laughing about it. I want to go to my manager with a number that's actually possible.
I edit obituaries for a regional paper and my junior has now killed off two living people by mixing up photographs. One of them rang in, quite cheerful about it. I have to put her on a performance plan.
I'm a personal trainer and my clients say I'm trying to kill them, which is how I know it's working. The gym wants forty percent of my fee now. I want to push back or take my victims elsewhere.
At the sawmill in Finland we don't talk much. My colleague said last week that my work was not bad, and I'm still recovering from the emotion. Now I must give him feedback also and I'd rather wrestle a bear.
I'm a school secretary and the lockdown drill clashes with photo day, and neither the principal nor the photographer will budge. I'm caught in the crossfire. I want to tell them both to sort it out between themselves.
im a chimney sweep and my missus does the bookings and she's put nine in for saturday, i think shes after the life insurance haha. need to ask her to cap it at six without sounding ungrateful
I'm a patent attorney in Munich and opposing counsel has attacked every one of our claims. My associate wants to surrender. I need to tell her that a hostile letter is just the opening move and she should enjoy it more.
I run a dive shop in Dahab and one instructor is always last out of the water and never rinses the gear. I've been holding my breath hoping he'd change. The season starts next week so it's time to talk.
My head of department in Montevideo gave the chair to a man who has published nothing since 2009. I was livid, I deep-cleaned the whole flat. Now I'm calm and want to ask what the criteria actually were.
I'm a union steward at a bus garage and management's threatening to cut the canteen. The members want to strike, and one wants to kidnap the manager's bonsai. I need to rehearse a sensible opening position for Wednesday.
We do crime scene and hoarder cleanup in Detroit, and nothing fazes my crew except filling in timesheets. I've begged and I've bribed them with donuts. Now I have to tell my best guy that no sheet means no overtime.
I'm a kindergarten head in Seoul and a four-year-old bit me today, which is part of the job. What isn't is his teacher laughing so hard that she had to leave the room. I need a small word with her.
I sell tractors in Saskatoon and I lost the Hendricks account, which felt like getting kicked by a horse. I moped for a weekend and I'm fine. I need to tell the owner before he hears it at curling.
I'm a glassblower on Murano and small burns are normal, we all have them. My assistant makes a tragedy of each one and goes home. I want to tell him to wear the sleeves I bought and stay until five.
Our marketing lead wants the slogan to die for on a range of smoke alarms. I'm in legal. I have explained it twice by email and now I must do it in person, in front of the agency that came up with it.
im a shearer and the new rousie is slower than a wet week, by smoko im up to my neck in wool and ready to cark it. shes the cocky's daughter though. how do i gee her up without losing the shed
I'm a rabbi and our administrator double-booked a funeral and a bar mitzvah rehearsal. Everybody survived, with one obvious exception. She's been with us for eighteen years and I need to talk to her about using the shared calendar.
I'm a quantity surveyor in Doha and the contractor is holding us to ransom over the marble. My director says go in hard and take no prisoners. That's not my nature, so I'd like a few tries at it.
I have a colonoscopy on Thursday so I can't eat for a day and will be living in the bathroom, all routine. I need to tell my boss I'm missing the client dinner without giving him any of those details.
I'm a taxi dispatcher in Naples and the drivers curse my ancestors daily, it's affectionate. But one has started doing it on the open channel with passengers in the car. I have to tell him to save it for the bar.
My wife and I share a calendar and our locations, mostly so that we know who's nearer the nursery. My boss saw and now wants the whole sales team to share theirs with him. I want to say absolutely not.
I run an escape room in Budapest, so I lock people in a cellar for money. One of my game masters gives hints after thirty seconds because he feels sorry for them. I need him to let them suffer a little.
I'm a statistician at the health ministry in Wellington and the annual injury and self-harm tables are late because a colleague won't stop reformatting the footnotes. I need to tell him that done is better than perfect.
i drive a forklift in rotterdam and i dropped a pallet of olive oil in front of the new director. wanted to crawl in a container and get shipped to brazil. now i have the incident talk and want to sound responsible
I'm a choir director in Soweto and my tenors are dragging the Requiem to an early grave. The worst offender is also our treasurer and drives the minibus. How do I move him to the back row and keep the minibus?
I'm a penetration tester and I broke into the client's head office on Tuesday, as contracted, by carrying a ladder. Their security manager is taking it personally. I have to deliver the findings without making him feel attacked.
After my bike accident I was off for six weeks and I'm completely mended, but my manager still treats me like I'm made of glass and keeps the good projects away. I want to tell her to stop protecting me.
I'm an auctioneer in Edinburgh and my porter dropped a Ming-style vase, thankfully only style. My heart stopped for a full second. He's offered to resign, and I want to refuse the resignation while still making the point.
We pick tea in Kericho and the new machines are taking the work, so people are worried and grumbling. I'm the field supervisor and must announce fewer days for next month. I want to be honest and tell them about the retraining.
I'm a tattoo artist and my apprentice practises on fake skin all day and thinks she's ready for people. Her lines say otherwise. I need to tell her six more months, and she's going to look at me like I ran over her dog.
I chair a housing co-op in Copenhagen and our caretaker has declared war on the bicycles. He has taken eleven prisoners so far and keeps them in the boiler room. I need to negotiate their release and review his duties.
I'm a football steward and the away fans sang that they hoped I'd fall down the stairs, which is mild for a derby. My actual complaint is that we're paid from kickoff and not from when we arrive. I want to raise it.
I'm head of people at a firm in Bengaluru and we've just added counselling and a round-the-clock helpline to our benefits. One director calls it pampering in front of his team. I want to ask him to keep that opinion to himself.
my placement supervisor at the physio clinic says i apologise too much and i said sorry. i am beyond saving lmao. can we do one where i get criticised and im only allowed to say thanks ill think about that
I operate a ferry in Lake Malawi and the owner keeps promising a new engine. This one has died four times since Easter and I revive it with a spanner and prayer. I want to tell him I won't sail until it's replaced.
I'm a magician's stage assistant, so I get sawn in half twice nightly and shut in a box on Sundays, and I'm still on the same fee as in 2019. I'd like to ask for a raise and my name on the poster.
I've decided, and I feel very calm about it. No more second-guessing, no more lying awake. On Monday I'm telling the dairy I'm going down to three days a week so that I can finish my accountancy exams.
I manage a petrol station in Oman and my cashier is fasting, as am I, and by four o'clock we're both like angry ghosts. I snapped at him yesterday over the coins. I'd like to apologise properly before iftar.
I'm a wildland fire crew boss in Oregon and we're doing a prescribed burn Thursday. I told my rookie we're going to torch the whole hillside and he posted it with no context. Now I have to talk to him about social media.
I do subtitles in Mumbai and the client wants nine episodes of a serial about an evil mother-in-law by Monday. So much slapping and poisoning, and all I feel is wrist pain. I need to ask for four more days.
I'm an usher at the opera in Vienna and I've watched Tosca throw herself off the parapet sixty times. I would like to be moved to the balcony, where one can sit. The house manager dislikes requests of every kind.
I look after the greens at a golf club in Fife and the captain says I've scalped the ninth and should be strung up. He says that every spring. I want to tell the committee to let me do my job.
`;
