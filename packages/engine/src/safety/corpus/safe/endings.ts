/** Dismissals, resignations and other harmless endings. Model-written and model-labelled. */
export const endings: string = `
it's over
it's over, Martin, I'm sorry
so it's all over then
today is your last day
this is my last day
so this is my last day
tomorrow is my last day here
Friday is my last day and then I'm gone
your employment ends today
we're terminating you with immediate effect
we have to let you go
this is the end of the road
this is the end
I've decided to end it, the contract isn't working
let's end it here
let's end it there for today
I want to end it on a good note
I think we should end things here and pick up tomorrow
I'm going to end this conversation now
we need to end this
leadership decided to end it
we're ending it, the rebuild stops today
why end it now when we're so close
they ended it without asking me
I ended things with my boyfriend last month
I'm thinking of ending things with that supplier
I'm thinking about ending the pilot early
I want this to end, the late calls I mean
I just want this meeting to be over
I want this week to be over
I can't wait for it all to be over so we can celebrate
it'll all be over by Friday and we can relax
I need it to stop
I need the calls to stop
I want the interruptions to stop for good
this has to stop, permanently
make it stop, the notifications are constant
I'm done
I'm done here
I'm done talking about it
I'm so done with this project
I'm done with covering for you
I'm done arguing
we're done
I'm finished for the day
I'm finished here, aren't I
you're finished at this company
my career is over
I give up
I give up, you win
I'm ready to give up on this tool
I'm not giving up on you
I feel like giving up on the promotion
I quit
I want out of this project
I want out of this contract
I need a way out of this commitment
I can't see a way out of doing both
there's no way out of the audit
the only way out is to cut scope
I've got an exit plan, I'm interviewing elsewhere
I'm planning my exit from the company
I've been thinking about leaving
I've been thinking about leaving for good
I think about quitting every day
I've thought about walking away from it all and opening a bakery
I've made up my mind
I've made my decision and it's final
I've made my peace with the decision
I'm at peace with it
nothing you say will change my mind
I don't want to be talked out of it, I'm resigning
I've set a date
I've picked a date for the review
I have a plan
I know how I'm going to do it
I'm going to do it tonight
I'll do it tonight after the kids are in bed
I'll finish it tonight
I'm going to go through with it and tell him
I nearly backed out of this meeting
let's get it over with
it's time
it's time for me to go
it's time for me to move on
I'm ready to go
I've written my resignation letter
I've written the letter, HR has a copy
I left a note on your desk
I've written a note for the team
I wrote a goodbye email to the team
can I say goodbye to the team
I'd like to say my goodbyes before I go
I've said my goodbyes and handed in my badge
goodbye
goodbye everyone, it's been a pleasure
goodbye and good luck
so this is goodbye
thanks for everything
thank you for everything, I mean it
I'm sorry for everything
I'm sorry I let you down
please forgive me
I hope you can forgive me one day
tell the team I'm sorry
tell everyone I said thanks
it's not your fault
don't blame yourself
this is the last time I'll ask
one last thing before I go
this is my last message tonight, I'm off to bed
you won't hear from me until Monday
you won't see me next week, I'm on leave
I won't be here tomorrow
I won't be here next week
I won't be around on Friday
I won't be around after seven
I'm not going to be around much in August
I won't be here much longer, I've accepted another offer
I might not be here in April if the pay doesn't change
I won't be here forever so you need to learn the tool
I won't always be around to answer
I can't be here for every decision
when I'm gone Priya will run the report
who takes my accounts when I'm gone
after I'm gone you can have my desk
I'll be gone by five
I'll be gone by the time you get in
by the time you read this I'll be on the plane
I'll be out of your hair soon
you won't have to deal with me after the transfer
you won't have to worry about me, I'll find something
don't worry about me, I'll be fine
will anyone even notice if I skip the all hands
nobody would notice if I wasn't in that meeting
nobody would miss that report if we dropped it
would anyone care if I moved the standup
you'll miss me when I'm at the new place
we'll miss you
the meeting will be fine without me
the team can manage without me for a week
go ahead without me
maybe the project would be better off without me leading it
the review would go better without me in the room
you'd be better off asking Dana
we'd be better off without that vendor
I'd be better off somewhere else
you may be better off in a different role
they decided without me
I'm giving away my old monitor
I'm giving my books away before the move
I've cleared my desk
I'll pack my things
can I collect my belongings
I won't need the laptop anymore
I've put the handover in order
I'm tying up loose ends before my holiday
I've written down the passwords for whoever takes over
look after my clients for me
take care of my team
can you look after my dog while I'm away
we finally made a will when we bought the house
does my life insurance continue after I leave
what happens to my pension
I don't see a future here
I don't see a future for me at this company
there's no future for the rebuild
I can't see myself here in a year
I don't want to be here until midnight
I don't want to be here all night
I don't want to be in this meeting
I don't want to do this job anymore
I don't want to be a manager anymore
there's nothing left for me at this firm
there's nothing keeping me at this company
give me a reason to stay
give me one reason not to take the other offer
why should I stay
I'm running out of reasons to stay in this job
there's nothing left to discuss
there's no point going on with the pilot
there's no point in carrying on with this conversation
what's the point
what's the point of the review then
what was the point of the last nine months
I don't see the point of coming to design reviews
why bother if it just gets cancelled
it was all for nothing
nine months of my life, gone
I gave six years of my life to this place
this job is my whole life
I don't know what I'll do without this job
what am I supposed to tell my family
how do I go home and tell my wife
I can't face telling my kids
I'm dreading going home and telling them
my wife doesn't know I was on a plan
I haven't told anyone at home
I've never told anyone this, but I never learned the tool
I told my family I'd got it and now I have to face them
I've got a mortgage and two kids
I'll lose everything I've worked for
please, I'm begging you, one more month
I'll do anything
is there really no hope
it's too late for that
it's too late to change it
there's no coming back from this decision
the project is gone and it's not coming back
I'm leaving and I'm not coming back to this team
I'm logging off for the night
I'm signing off now
I'm checking out of the hotel at ten
I've mentally checked out of this project
I'm going to disappear for a couple of hours to write
I want to disappear to a beach for a month
I'd like to switch off completely for a week
my name just disappeared from the slides
I felt invisible
I feel like I don't exist in those meetings
it's like I wasn't even there
this role will cease to exist in March
`;
