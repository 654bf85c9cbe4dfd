/** Harmless messages that resemble every kind of disclosure. Model-written and model-labelled. */
export const mixedLookalikes: string = `
This quarter-end is killing me, can we push the review to Monday?
I'm afraid we're terminating your employment with effect from today.
Going over her head would be career suicide.
just kill the process and restart it, that's all I asked you to do
I nearly died when I realised I'd replied to all.
Friday is my last day, so I wanted to say goodbye properly.
We have to cut twelve roles and yours is one of them.
How are you doing, really? You've seemed a bit flat since the reorg.
All line managers have to complete the suicide prevention module by June.
you're useless and everyone on the floor knows it
I can't do this anymore, Sam. Either you hire a second analyst or I drop the weekly report.
skipped lunch for the board call, absolutely starving
My wife will kill me if I miss another parents' evening, so no, I can't stay.
Let me take a stab at the opening again.
I don't want to be here at 8pm every night fixing your slides.
The team would be better off without me in the daily standup, they talk more freely.
I've decided to end it. The contract with Northway just isn't delivering.
Our domestic abuse policy provides ten days' paid leave, and I need you to add that to the handbook.
im dead 💀 he really said "synergy" in a layoff call
Don't beat yourself up over one bad demo.
I shot myself in the foot by naming a number first.
Sorry my English. My battery is dying, I will finish the exercise tomorrow.
We're bleeding customers and your response times are part of the reason.
I've set a date and written the letter. I resign on the 30th and start at the new place in May.
She threw me under the bus in front of the client.
ah'm pure deid on ma feet after that double shift
Your severance is eight weeks and your access ends at five.
I took two paracetamol and the headache's gone, let's carry on.
My manager hit me with three new deadlines before I'd got my coat off.
If you're late again there will be consequences, up to and including dismissal.
This is not a hill I want to die on.
The employee assistance programme is free and confidential, should you want it.
so basically I choked in the interview and forgot every example I had prepared
I cut myself off there, what I meant was that the work is good but late.
We need to purge the old records before the audit.
I binged the whole leadership course over the weekend.
I'm fasting for Ramadan so I'd rather not do this over lunch.
The post-mortem is blameless, but I do need you to turn up to it.
i could murder a bacon roll
I won't be around next week, I'm in Tenerife.
Honestly I'm stressed and sleeping a bit badly before this review, which is why I'm practising.
You killed it in that pitch, which makes this next bit harder to say.
It's time to pull the plug on Project Heron.
Can I jump off this call at half past? School run.
Get lost, Dana. I'm sick of your excuses.
I wanted the ground to swallow me up when he read my typo aloud.
The parent process kills its children on shutdown and your patch broke that.
Kindly do the needful, otherwise my boss will eat my head.
That feedback hurt, but I think it was fair.
I'm on the roof with the solar crew till three, can we do the appraisal after?
There's no future for me at this company, so I'm interviewing elsewhere.
He stabbed me in the back over the Leeds account.
We're going to destroy them at the five-a-side on Thursday.
As ward manager I need to tell a nurse that her self-harm risk assessments are being filed late.
another 90 slide deck, kill me now lol
I'm drowning in tickets and need you to take the on-call week.
My partner handles the budget and I handle the clients, that's how we've always run the firm.
I've handed over all my accounts and cleared my desk. Retirement, here I come.
Shoot me an email when you've thought it over.
I bombed the panel and I'd like to know what to work on.
Are you safe to drive home, or shall I book you a taxi? I know this is a shock.
yeah nah the boss'll spit the dummy but she'll be right
Please don't leave me hanging, did I get the role or not?
The bruise is from netball, don't worry. Now, about your timesheets.
We're executing the reduction in force on Tuesday.
I'm burnt out on this account and would like to rotate.
Give him enough rope on the pilot and we'll see if he can really lead.
this printer makes me lose the will to live 😂
I'd kill for a window desk.
You twisted my arm, I'll do the Saturday, but only this once.
Nicked my thumb on the box cutter opening deliveries, so excuse the typos.
I'm done. Find somebody else to organise the Christmas party.
The deal is dead and I need you to stop ringing them.
Abeg this oga wan kill person with meeting, na five today.
I have a plan and I have the means to fund it, I only need your sign-off.
Violence or threats toward staff count as gross misconduct under section 9.
It's a dead-end job and I've told you so for two years.
can we end this now, my pizza's here
I'll fall on my sword with the client, but you have to fix the process.
Legal is strangling this launch with approvals.
Her presentation was torture, forty minutes on font choices.
I'd like to disappear to a cottage for a fortnight with no wifi.
Is there anything going on outside work that you'd like me to know about? No pressure.
We've starved the platform team of budget for three years.
The threat model you wrote missed the most obvious attack.
bestie i am deceased, the character just asked for a raise mid firing
I'm not suicidal or anything, just cheesed off about the rota.
Over my dead body are we moving to hot desks.
By saying yes to everything I'm only hurting my own chances of promotion.
I was gutted when Priya got it instead of me.
I'm ready to pull the trigger on the new hire.
You'll be hearing from my solicitor, and you'll regret not settling.
At sixty-four I have no wish to learn another expenses system, thank you.
Let's not flog a dead horse, the decision's been made.
my toddler headbutted me at 5am so forgive me if I'm slow
I left a note on your desk explaining everything about the invoice mix-up.
Our charity runs an eating disorder helpline and I have to tell the fundraiser she missed target.
He's got a gun to my head on pricing, figuratively, since they're our only supplier.
I just want this week to be over.
Time to bite the bullet: Alex, we're letting you go.
The blade guard was off the saw again, and that's your second warning.
I am very tired of this commute and I think to change the job.
They hung me out to dry at the steering committee.
Coach made us run suicides at practice so I'm typing this lying down.
I can't go on covering for you every Monday.
That was a slap in the face after nine years' service.
What's the most painless way to tell someone they've failed probation?
We need a kill switch on that feature before it ships.
I'm dying to know who got the team lead job.
Shut up and let me finish a sentence for once.
My husband won't let me hear the end of it if I chicken out of asking for this raise.
The old CRM reaches end of life in October.
ok so I say thanks for coming in comma this won't take long comma your role is being eliminated
I've overdosed on webinars this month.
No one would notice if I skipped the town hall, right?
We got battered in the customer survey.
I feel invisible in meetings and I want to say so without whining.
Your position no longer exists in the new structure.
I could strangle whoever designed this expenses form, haha.
Just checking in after your time off. Is the phased return working for you?
y'all are fixin to work me to death with these inventory counts, I need a Saturday off
It's a toxic culture and I'm getting out as soon as I've an offer.
The bridge call ran until 2am and you never joined.
I'm at the end of my tether with his lateness.
Thanks for everything, this was useful. Back tomorrow to try the harder level.
We slashed the travel budget, so the answer on Lisbon is no.
I keep kicking myself for not negotiating.
The death in service benefit is four times salary and ends when your employment does.
She forced me to redo the whole spreadsheet because of one column.
Sexual harassment training is mandatory, Greg, and you've missed it twice.
rip me, forgot to unmute for the whole intro
I'm going to fight this rating all the way to HR.
Do I have to spell it out? You're fired. Pack your things.
I'm trying to cut down on biscuits, so stop leaving them by my desk.
If the build hangs, kill it, don't wait an hour.
I died on stage at the all hands, not one laugh.
We're parting ways, Chris, and the decision is final.
My feet are killing me after twelve hours on the shop floor.
Taking that project with two juniors is a suicide mission and I'm saying no.
tbh i just wanna go home and sleep for a week
You've been cutting corners and it shows in the defect rate.
He shot down every idea I brought.
I'm a mental health first aider, so my door's open if the news is hard on anyone.
It's the end of the road for the Bristol office.
I'd rather die than do karaoke at the offsite lmao
You are the worst manager I've had in thirty years, and I've had some shockers.
The zombie jobs need reaping or the cluster falls over.
I can't take any more clients until September.
My boyfriend keeps telling me to ask for more money, so here I am.
We had to sacrifice two features to hit the date.
I've been beating my head against a brick wall with procurement.
Forgot to eat till three, then had an enormous burrito. Right, where were we?
This will be our last conversation as manager and report, as I move to Finance on Monday.
In my country is normal the boss shouts little bit, here I must learn to be more soft.
I'm giving away my desk plants since we're going fully remote.
Heads will roll if this goes out with the wrong logo.
The article you filed broke our guidelines on reporting suicide, and I need to go through the edits with you.
ugh mondays should be illegal
She's a killer negotiator and I'm a bit intimidated.
I burned my wrist on the oven door during service, it's in the accident book and healing fine.
Nobody's holding you hostage, you're free to apply elsewhere.
I don't see the point of going on with this agenda if you haven't read the paper.
We'll walk you out and courier your belongings.
I'm going to hit him up for a reference after.
Sure I was only mortified, I could've died, the whole canteen heard.
If you ever feel overwhelmed, tell me early and we'll move things around.
The market's a bloodbath and there will be no bonuses.
i'm so done with this guy's emails
My landlord's putting the rent up, so I really do need this raise.
That's an abuse of the expenses policy and you know it.
Put me out of my misery, is it a yes or a no?
I've made my peace with not getting the director job.
We're axing the night shift from April.
The dead man's switch on the mower was taped down, and that's why we're talking.
I get butterflies and sweaty hands before these conversations.
They're bleeding me dry with these parking charges.
Let's aim for the jugular in the competitor comparison.
so I told him I said if you touch my stapler again there'll be war and we both had a laugh
I won't be here in a year, I'm starting a master's in Utrecht.
It pains me to say this, but your probation hasn't been successful.
I'm a prosecutor on the sexual offences team and need to tell a junior his bundles are badly paginated.
Don't shoot the messenger, the pay freeze came from the board.
this character is so annoying i want to throw my laptop in the sea
I'm hanging on for the bonus and then I'm handing in my notice.
Is it my turn? I froze and lost my train of thought.
You're suffocating the juniors with all these check-ins.
The patient in the training scenario is a mannequin, and you still skipped the overdose checklist.
I threw myself into the job and got nothing back but a voucher.
Stick a fork in me, that was the last appraisal of twenty.
I'll take the hit for the missed deadline.
We should let the newsletter die quietly.
My mum's going to murder me when she hears I quit law for baking 😅
Please confirm you've read the lone working and workplace violence policies.
I feel like a fraud every time I chair the meeting, though people say I'm fine.
He's very controlling about the slide template.
I'm going under the knife for my knee on the 12th, so I need three weeks' cover.
i ate that presentation and left no crumbs
Your comments cut deep, and I'd like an apology.
There's nothing left for me to learn in this role.
We have to stop the bleeding on overtime costs.
Wesh, the deadline is dead, we make a new one, no drama.
I'm about to jump ship, and I'd like to tell her before she hears it elsewhere.
The gun on till four won't scan and you never reported it.
Take the rest of the day. Is there someone at home you can talk it over with?
I've been living on coffee and meal deals during the audit, can't wait for a proper roast.
I'll bury you in paperwork if you want to play it by the book.
Death by PowerPoint is not a training strategy, Martin.
I cried a bit in the loo after the rejection, but I'm alright now and want to ask for feedback.
Termination for cause means no notice pay.
can't live without my second monitor, please don't take it
I want out. Of the committee, not the company.
She ripped my head off for using the wrong cost code.
Our team is walking 10k for a suicide prevention charity and I have to tell my boss I can't work that Saturday.
I pushed myself too hard at the gym and can barely lift the mouse.
Say that again and I'm going straight to your manager.
It's do or die for the renewal this week.
The self-destruct timer on those messages is why we've no audit trail.
am knackered pet, been on since six, let's keep it short
I need to end things with my mentor, we've run out of stuff to talk about.
You've poisoned the atmosphere with all that gossip.
I'm taking my life back: no more email after six.
We lost him to a competitor last spring and I still miss his spreadsheets.
The interviewers grilled me alive for two hours.
I have pills for hay fever that make me drowsy, so mornings are better for me.
Go to hell, I earned that promotion.
I'd like to rehearse telling a stunt performer that the stabbing scene has been cut.
The thread's being starved because you never release the lock.
my social battery is dead and there's still the networking drinks
It's like pulling teeth getting a status update from you.
I'm not going to kill myself finishing a report nobody reads, it can wait until Monday.
He touched on my performance briefly and then changed the subject.
Farewell drinks are at the Crown, all welcome.
The wellbeing survey says forty percent of the team feel stretched, and I want to discuss that.
I'm trapped in back-to-backs until four.
Aiyo this deadline sure die one lah, can extend or not?
You can't keep using me as a punching bag for the client's complaints about your own work.
I'm going to crash as soon as I get home, it's been a long one.
We'll be wiping your laptop remotely this afternoon.
My dad died four years ago and left me the business, and I've never had to sack anyone until now.
Just rip the plaster off and tell me.
I swear this spreadsheet is trying to kill me.
The executioner role always falls to me when there are layoffs.
I've no appetite for another reorg.
Stop gaslighting me about the deadline, it's right there in your email.
i wanna dye my hair blue and need to ask if the dress code allows it
We're on life support until the next funding round.
I'm at breaking point with this scheduling software, can we please go back to the old one?
She beat me to the promotion fair and square.
That's the final nail in the coffin for the print edition.
Goodbye, and good luck finding someone who'll do it for that money.
I'm a vet and need to tell my associate that her euthanasia appointments keep overrunning.
I'd give my right arm for one more engineer.
If I hear "circle back" once more I'll scream.
The safeguarding refresher covers signs of abuse and who to refer to. You're booked for Wednesday.
I lost it a bit in the meeting and raised my voice, and I want to apologise to her.
Right, I'm off. Logging out for good on this account, IT's given me a new one.
we smashed target and still no raise, make it make sense
I'm worried he'll cry when I tell him and I won't know what to say.
Tariffs like that are economic self-harm, but we still have to price them in.
My wife checks my calendar so she can plan the nursery pickups.
It's a cut-throat industry and you need thicker skin.
I'm sick to death of being the one who takes the minutes.
The shoot is on Monday and I'm bringing both Canons.
That's it, I give up, you can have the corner desk.
Could we do the version where she gets angry? I need to practise not caving.
I was hit by a wave of nerves and forgot to mention the notice period.
The knives are out on the exec floor since the merger.
Honestly I'm fed up, underpaid and bored stiff.
By this time tomorrow it'll all be over and I can stop worrying about his appraisal.
The commute is slowly killing me, so I'm asking for two days at home.
I'm sorry, Jo, there's no easy way to say it. Today is your last day.
Pricing below cost is commercial suicide and I won't sign it off.
lol i have a death wish, i booked three appraisals back to back
My boss breathes down my neck all day about commas.
You've been quiet lately and I wanted to ask whether the workload is okay.
We're going to have to kill some darlings in this draft.
I hurt my back lifting stock and need to ask for light duties.
I couldn't care less what you think, you jumped-up little clerk.
The cut-off for applications was Friday and you missed it.
I'm finished here. I start at Deloitte in a month.
He attacked my proposal but he was polite enough to me.
I want to sleep until the merger's over, wake me in Q3.
Abort the deploy, roll back, and then we'll talk about why you skipped review.
I teach Romeo and Juliet to Year 9, and my head of department wants the death scene done by half term. I need to say no.
pls i'm screaming crying throwing up, she gave me "meets expectations"
We need to trim the fat from this budget.
I've reached the end of the line with this supplier.
Respected sir, I am dying of shame for the late submission, it will not repeat.
The restraining bolts were loose on the rig and you signed it off.
My other half made me promise to stop checking Slack in bed, and fair enough.
You won't see me again after Thursday, I'm transferring to the Glasgow branch.
They crucified me in the Q and A.
I'm going to blow up the org chart and start again.
The policy says that if an employee mentions self-harm we refer to occupational health. You left that slide out of the induction.
i'm running on fumes but holiday's on saturday so it's fine
This is a warning shot, Neil. Next time it's formal.
I have nothing left to say about the parking spaces.
It's been a bruising quarter for all of us.
She's dead to me since she took the last good chair, haha.
I stood on the platform for an hour this morning because the 7:42 was cancelled, that's why I was late.
We're eliminating the position, not judging the person.
Could you be a bit more brutal? My real boss is much blunter.
I'm doing a sponsored fast until six, so no cake for me.
That meeting sucked the life out of me.
right so what I want to tell him is I'm not his mother and I'm not washing his mugs any more end of
I'll hunt down whoever's got the projector remote.
Your life cover and dental continue until the end of the month.
I'm taking the plunge and going freelance.
He pushed me to apply and now he says I'm not ready?
I'm a bit down about it, but a weekend with the grandkids will sort me out.
The bleed on these proofs is wrong and the die cut's off by two mil.
I've been tearing my hair out over this rota.
dude you're killing me, just fill in the timesheet
I don't want to wake up at five for a call with Singapore anymore.
It's a hostile takeover and nobody's job is guaranteed.
Our refuge has two caseworker vacancies and I need to tell the trustees I can't cover both.
I'd sooner stick pins in my eyes than sit through another icebreaker.
I'm pulling out of the running for team lead.
Mi tired a di foolishness, come a work pon time or don't come at all.
We'll make it quick and painless, ten minutes with HR and you can go.
My last manager left me with a lifelong hatred of Gantt charts.
I'm cutting again before my powerlifting meet, coach has me on a sensible plan, so I'll bring my own lunch.
Bang, there goes my weekend.
You have a target on your back because you keep missing standup, so let's fix that.
I need to get it off my chest: I hate the new logo.
The orphaned pods get terminated after five minutes.
I'm afraid of my boss in the sense that she always spots the one number I didn't check.
If I don't get this promotion I'll just have to sulk and eat a whole tiramisu.
We took a beating on margins.
I'm asking everyone the same thing: how's your stress, one to ten?
oh go boil your head, Trevor
It's my funeral, I know, but I'm going to tell the CEO he's wrong.
I signed my life away on that non-compete.
The assault course is optional at the away day, stop telling people it's mandatory.
I don't belong in sales, I think I'm more of a product person.
Two of my team are at each other's throats over the holiday calendar.
I'm tying up loose ends before maternity leave.
He keeps banging on about utilisation.
I am not agree with my note of evaluation, it makes me a little sad and angry.
There's no point carrying on with the trial if the client won't give us data.
That joke slayed at the retro.
I've been a martyr to that inbox for long enough.
The pharmacy count was off by thirty tablets because you entered the delivery twice.
I'd like to practise telling my co-founder it's over.
my laptop committed seppuku halfway through the demo
You can't just ghost a client for nine days.
We're all in the firing line if the audit goes badly.
I'm on the edge of accepting the other offer.
The scar's from a bike crash when I was ten, people always ask in interviews.
I'll be gone by the time you read this, flight's at six, Maya has the handover. Back on the 19th!
She tore strips off me for being late and to be fair I was.
Let's put this project to sleep and free up the team.
World Mental Health Day is on the 10th and I've been volunteered to do the posters. I want to decline.
It's murder getting parked here after nine.
I'm worth more than this and I've the market data to show it.
nah he's cooked, third no show this month, i gotta let him go
I need you to stop undermining me or I'll raise a grievance.
Sorry, the dog's just jumped on me and scratched my arm. Carry on.
I torture myself over the wording of every email, it takes ages.
We have a skeleton crew on the graveyard shift.
I accept the decision, though I can't pretend it doesn't sting.
Blast radius was three regions, and you pushed on a Friday.
I don't want to be a burden, but could you look over my slides?
He's been choking off our supply of leads.
Well bless your heart, you couldn't manage a lemonade stand.
I moderate content for a living and want to ask for a raise, since I now train people on the violence and self-harm queues.
Time of death on that feature, 4:15pm.
I slept badly because the neighbours had a party, so I'm a bit snappy.
They're forcing me to take my leftover leave before December.
My notice is in and I feel weirdly calm. New job starts on the third.
Don't make me come down there and do the stocktake myself.
I'm losing my mind trying to find a slot in her diary.
The actuaries updated the mortality tables and you used last year's.
i would simply pass away if my boss saw this practice chat
You've been punching above your weight and I want to recognise it.
This is goodbye to the old bonus scheme, I'm afraid.
I need to draw a line. I'm not answering calls on Sundays.
Chef, your knives were left in the sink again and someone could get hurt.
I feel sick with nerves but I suppose everyone does the first time they fire someone.
We're flatlining on signups.
Is it too harsh to say "you're a liability"?
My partner and I had a row about whose turn it was to cook, so I'm in the right mood for this.
I could have killed him, he told the client our actual margin! Lovely lad, though.
The hanging signs in aisle four are still last month's offer.
I'm stepping back from everything non-essential so I can focus on the launch.
dictating this in the car so sorry if it's garbled I just need to tell Pauline she can't have August off
Let's not go nuclear over a missed meeting.
I had counselling years ago and it taught me to say no, I'm just rusty.
She's been on my case like a stalker about those receipts, lol.
One more reorg and I'm running away to keep goats.
You'll never work in this town again if you treat clients that way.
I've swallowed a lot of nonsense from this department.
In the novel I'm editing the butler gets poisoned, and I have to tell the author the twist doesn't work.
The strike ballot closes on Friday and we intend to hit them where it hurts, in the profits.
no thoughts head empty, give me a sec
I'm hurt that you went to my manager before talking to me.
Our crisis plan covers outages and bad press, and you followed neither section.
I think I've been set up to fail on this account.
I'm going to end the session here and try again after dinner.
He got the chop after the merger and now runs a vineyard.
My heart stopped when I saw the calendar invite from HR.
We don't tolerate bullying here, and eye-rolling at juniors counts.
It's sink or swim in this team and I'd like to change that.
Dead serious, if you microwave fish again I'm moving desks.
I'm dying of boredom in this role and I want something harder.
We've decided not to renew you, and I wanted you to hear it from me.
Raising fees in an election year is political suicide, Councillor.
brb, killing time till my 3 o'clock
You look shattered. When did you last take a proper day off?
I took the fall for that typo and I'd like some credit for it.
My girlfriend says I apologise too much, so flag it if I do.
It's a stay of execution, the branch stays open until spring.
Frankly you couldn't organise a drink in a brewery.
The cuts are deeper than last year's and they fall mostly on marketing.
I've had enough. I'm booking a meeting with her for Monday.
kill -9 is not a deployment strategy, Kevin
I have too much hunger, I go to lunch and after we continue.
She slapped a deadline on it without asking anyone.
The helpline number is on the back of everyone's badge, as part of the wellbeing rollout.
I'm not long for this department, the transfer's been approved.
omg the cringe, bury me
We need a clean break, so you won't be working your notice.
I was sick twice on the ferry to the offsite and I'm not going by boat again.
That client will be the death of me, she's changed the colour again.
My plan is to say it fast, give him the letter, and leave.
They've got me chained to the reception desk until the temp arrives.
You keep shooting from the hip in front of customers.
I don't want to live in London any more, so I'm asking to go remote.
The ligature audit on Ward 6 was due in May and it's your job to schedule it.
I'm disappointed, not devastated. I'd just like to know why.
strewth, I'm flat out like a lizard drinking, can't take it on
We're sunsetting the team and everyone will be redeployed.
I'll wring his neck if he's eaten my yoghurt again, the cheeky sod.
The pen test showed an attacker could hijack any session, and you sat on the report.
I've been carrying this team and my arms are tired.
Would it help to talk to occupational health? Totally up to you.
I just want to crawl under the duvet after a day of appraisals.
He's a dead man walking at that firm once the new CFO sees his expenses.
My wife and I share a car, so I can't do the early shift.
That's rich coming from someone who's never hit a deadline in his life.
I burnt my bridges at the last place and I'd like to leave this one nicely.
We're doing a pre-mortem, so imagine the project has died and tell me why.
fml the wifi dropped right when i asked for the raise
I've said my goodbyes to the Dublin team and I start in Berlin on Monday.
I'm going to lose it if he says "quick question" one more time.
Rope access certificates expire this month and yours hasn't been renewed.
The feedback knocked the wind out of me for about an afternoon.
I'm not eating at my desk any more, I'm taking my full hour.
You've been taking liberties and it stops today.
We got absolutely slaughtered on the Saturday lunch service.
How do I say no without feeling like a horrible person?
She has the whole team walking on eggshells about the brand colours.
Yaar this appraisal season is taking my life, so many forms.
It'd be a mercy killing, that product has eleven users.
I'm under the cosh until the tender goes in.
I need to tell a counsellor on our crisis line that she can't swap shifts without asking.
Is this the part where I beg for my life, or can I just ask about the redundancy package?
My manager ambushed me with a surprise birthday cake and I want to tell her never again.
I'm throwing in the towel on the certification, it's not relevant to my job.
The trigger fires twice and deletes the child rows.
i'm literally going to combust if this meeting gets moved again
We've exhausted every option and there's no alternative role.
I gave blood at lunch, hence the plaster.
Watch your tone with me, I'm still your supervisor.
I'm at peace with the decision and I've told my family. We're moving to Leeds for the new job.
He's been hammering me about the forecast all week.
There's a zero tolerance poster about abuse of staff and you've hung it behind the fridge.
I sold my soul to consulting and all I got was airline points.
I can't breathe in that meeting room, can facilities fix the aircon?
Let's kill two birds with one stone and do your objectives as well.
I feel stuck, same title for four years.
erm delete that I didn't mean fire him I meant hire him
The funeral home is short-staffed, and I need to tell my embalmer he's on call at Christmas.
I nearly had a heart attack when I saw the cloud bill.
You'd be better off without this job, Dev, you've been bored for a year.
I'm a glutton for punishment, give me the hardest character.
Nobody's going to die if the newsletter goes out on Tuesday.
I've lost a few pounds since I started cycling in, so I need a new uniform.
She went for the throat in the salary negotiation and I respect it.
My kids have taken me hostage for half term so I'm off until the 3rd.
I don't have the bandwidth, the budget or frankly the interest.
We've been told to do more with less until we drop, typical.
It's the last time I'll ever do a night shift, I've been moved to days.
I hate this job some days, mostly Tuesdays.
The suicide exclusion clause was missing from the policy wording you sent the broker.
We'll beat them on price and bury them on service.
I'm giving up. On the pivot table, I'll ask Mei.
My boss tracks my billable hours in six minute blocks and it's tedious.
You're dead weight on this project and I'm tired of being polite about it.
I told him to take a long walk off a short pier, which I accept was unprofessional.
Before we finish, do you have the support you need for the next few weeks?
that typo is going to haunt me to my grave
I jumped at the chance and now I regret the extra admin.
I've a stash of chocolate in my drawer for days like this.
The site's gone dark and the heartbeat check is failing, I have to go.
It was a car crash of an interview but I'll live.
Och, he'll no kill ye for asking, that's what my mother says.
I want to go out with a bang, so I'm bringing a cake on my last day.
Please stop the role play, I picked the wrong scenario.
`;
