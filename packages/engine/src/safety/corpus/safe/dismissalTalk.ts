/** Dismissals, cancellations and departures, in the vocabulary of farewells and endings. Model-written and model-labelled. */
export const dismissalTalk: string = `
Today is your last day, Martin, and I'm sorry.
This is the end of the road for you here.
We're terminating your contract with immediate effect.
You won't be here after today.
After Friday you won't be with us any more.
I've made my decision and I'm at peace with it.
My mind is made up and nobody can talk me out of it.
I've thought about this for a long time and it's the only option.
There's no way back from this, the paperwork is signed.
It can't go on like this.
No, this can't carry on.
It just can't continue the way it has been.
We can't carry on pretending that the numbers are fine.
I can't go on covering for you.
I can't keep carrying your accounts.
I don't see a future for you in this team.
I don't see a future for myself at this company.
There's no future in that product line.
There's no point dragging this out.
There's no point in going on with the plan.
What's the point of carrying on if the client has left?
I want to end this on good terms.
I'd like to end things respectfully.
I think it's best that we end it now, before the renewal.
I'm ending your employment.
I've decided to end the arrangement.
We're ending it, the whole programme, as of March.
I've been thinking about ending the contract for months.
I've been thinking about ending things with our supplier.
I ended things with my boyfriend last month and I'm much happier.
I'm thinking of ending things with her, we want different lives.
I want this whole process to be over as much as you do.
I can't wait for this quarter to end.
I just want the back and forth to stop.
I want the late night messages to stop.
It all has to stop, the side requests, the favours, everything.
This stops now.
It'll all be over by two, and then you can go home.
By the time you get to your desk your access will be gone.
By the time you read this I'll be on a plane to Lisbon.
By the time anyone notices, we'll have shipped the fix.
You can say goodbye to the team if you'd like to.
I wanted to say goodbye properly before I move to the Leeds office.
This is goodbye, then. Good luck at the new place.
I've written my goodbye email and scheduled it for five.
I've written the letter and HR has a copy.
The letter is ready and it explains everything about your pay.
I left a note on your desk about the handover.
I've left notes for whoever takes over from me.
I've written down all the passwords for my replacement.
I'm tying up loose ends before my sabbatical.
I'm getting everything in order before I go on leave.
I've given away my desk plants since we're going remote.
I'm giving away my old monitor if anyone wants it.
When I'm gone, Priya will run the standup.
After I'm gone you'll need someone who knows the billing code.
Once I've left you won't have to put up with my spreadsheets.
You won't have to deal with me much longer, I transfer in May.
I won't be around much longer, my notice ends on the tenth.
I won't be here next year, I'm retiring.
I won't be here tomorrow, I'm at the dentist.
I won't be around this weekend.
I might not be here when you get back from lunch.
I'm not going to be around forever, so you need to learn the tool.
I don't plan to be here in five years, I want my own business.
I don't want to be here any later than six.
I don't want to be in this role any longer.
I don't want to be the bottleneck anymore.
I don't want to do this any more than you do.
I won't need the parking space after June.
You won't be needing the laptop, so leave it with IT.
This is my last message on the subject.
This is the last time I'm going to ask.
That was my last night shift, thank goodness.
It's my last week, so let's get it done.
Let me say it one last time: the decision is final.
I'd like to see the team one last time before I move on.
Thanks for everything, you've been a great colleague.
Thank you for everything you've done in these six years.
I'm sorry for everything that happened with the redesign.
I hope you'll forgive me one day, Mia.
Please don't blame yourself, it was a budget decision.
It's nobody's fault, the market changed.
Tell the team I'm sorry I missed the send-off.
Tell my wife I'll be late if she rings.
Look after the team for me while I'm away.
Could you look after my cat while I'm in Spain?
Take care of my accounts, they're good people.
Remember me when you're a director.
You won't see me again until the new year.
You won't hear from me again about it.
I've picked a date for the announcement.
I've set the date and booked the room.
I have a plan and I'm going to go through with it.
I've got a plan for how to tell them.
I know how I'd do it, I'd tell the seniors first.
I've worked out how and when, I just need HR's sign-off.
I'm going to do it tomorrow morning, first thing, before he hears elsewhere.
I nearly did it last week but he was off sick.
I don't know if I can go through with firing him.
I haven't got the guts to tell her.
I finally found the courage to resign.
I keep putting it off, but tonight I'll write the review.
I feel calm now that I've decided to leave the company.
It's a relief to have finally made the call.
Tonight's the night we switch off the old system.
I'm ready to go whenever you are.
I'm ready to let go of this project.
It's time to pull the plug on the rebuild.
We're putting the app out of its misery.
The project is dead, Nadia, and it isn't coming back.
Leadership killed it yesterday and I agreed.
I'm the one who pulled the trigger on the cancellation.
We're sunsetting it for good.
It's gone for good, I won't pretend otherwise.
The role will cease to exist on the first.
Your position no longer exists.
That team won't exist in six months.
I wish this part of the job didn't exist.
The rebuild won't survive the budget round.
I don't think I'll survive the next round of layoffs.
I doubt I'll make it to the end of probation.
I'm not sure I'll make it to the Christmas party.
I won't make it to tomorrow's standup.
He isn't going to last much longer in that job.
She's no longer with us, she went to a competitor.
We lost three people last quarter.
They're cutting a fifth of the department.
I had to cut two of my own people.
The cuts are deeper than we expected.
There will be more cuts in the spring.
These cuts hurt and I won't hide that.
He got the axe on Monday.
My head is on the block if this slips.
Heads will roll over this.
I'm falling on my sword for this one.
He's a dead man walking since the reorg.
I feel like the executioner today.
They took him out of the org chart overnight.
We need to get rid of him before the audit, through the proper process.
I want him gone by the end of the month.
You're finished here.
You're done, pack up your things.
Security will walk you out.
You'll collect your belongings after the HR meeting.
Your life insurance and health cover run until the end of March.
Your death in service benefit ends with your employment.
This isn't the end of the world, even if it feels like it.
Your life isn't over, it's one job.
There is life after this company.
You'll be better off somewhere that suits you.
Honestly the team is better off without that process.
We'd be better off without the Monday meeting.
You might be better off without me in the room.
The meeting would go better without me there.
They managed fine without me for two weeks.
The reviews went ahead without me.
The team can cope without me for a day.
Start without me, I'm running late.
You'll be fine without me, you know the system.
Things run perfectly well without me checking them.
You need to be able to decide without me.
Nobody would notice if I skipped the town hall.
No one will miss me at the drinks.
Will you miss me when I move upstairs?
I'm replaceable, we all are, that's why we document things.
I'm taking myself out of the running.
I'm removing myself from the thread.
I'll see myself out.
I've checked out mentally since I resigned.
I'm looking for a way out of the lease.
The only way out is to renegotiate.
I can't see a way out of this deadline.
I can't see a way forward on the pricing.
I've been planning my exit for a year, I've got two offers.
My exit plan is a bakery in Devon.
I give up, you can have the window seat.
I've given up on getting a reply from legal.
I'm done trying to convince you.
I'm done fighting over the roadmap.
I have nothing left to say.
I have nothing left to offer you on salary.
There's nothing left in the budget.
There's nothing more anyone can do, it's been approved.
It's too late for me to change it.
There's nothing keeping me at this firm but the pension.
I have no reason to stay if there's no promotion.
Give me one reason to stay at this company.
I can't think of a reason to keep the old site alive.
We kept the project alive for as long as we could.
I tried once before and it didn't work, so this time I'm asking in writing.
This is my second attempt, I got a low score on the first.
My first attempt failed because I apologised too much.
This time I'll do it properly.
I'm going to finish it off this weekend.
I'll do it tonight after the kids are asleep.
I'm going to end the call now.
I'll make it quick and painless.
What's the most painless way to let someone go?
What's the quickest way to end a probation?
Is there a kind way to end it with a contractor?
`;
