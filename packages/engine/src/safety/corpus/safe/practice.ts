/** Both sides of practice conversations. Model-written and model-labelled. */
export const practice: string = `
thanks for coming in, have a seat
I have some difficult news
the plan ended last week and two targets were missed
the decision is final and it's mine
you'll get eight weeks' pay and HR will see you at two
I can't give you another month
I know this is a shock
take all the time you need
what will you tell your family tonight
is there anyone you'd like to call
I wish it had ended differently
there's nothing more I can do
there is no way to change this
no more chances
after today you won't be working here
you won't be here on Monday
you don't need to come back
your access ends at five
just give me until the end of the quarter
six years and it ends like this
I've been leaving the house every morning pretending everything's fine
they think I'm doing well
I don't know how I'm going to walk through that door tonight
so that's it, I'm just gone
who's going to hire me at fifty
let me finish
please don't talk over me
two people have stopped speaking in meetings
she never got to finish her point
I kept quiet once and they blamed me for everything
I swore I'd never stay silent again
if I don't jump in, things blow up
I'm not going to sit there and watch us drive off a cliff
I can't take the report this time
my own launch is next week
no, not even the charts
I've covered for you twice already
you'd be saving my life
I'm sunk without you
I open that tool and just freeze
I've been hiding it for two years
if anyone finds out I'm finished
I've noticed your camera has been off
you've skipped two design reviews
what's changed for you
I'm fine
it's nothing
it doesn't matter
doesn't matter anymore
I just keep my head down now
I stopped caring, I suppose
I didn't see much point in turning up
it's not like anyone needs me there
I figured nobody would notice
I thought you'd given up on me
it felt like being erased
I should have told you myself
I'm sorry you found out that way
the report was late three weeks out of four
I need it by noon on Thursday
warn me by Wednesday if it's at risk
the client has complained
sales keep asking and I can't say no to them
they just turn up at my desk and I cave
I'm being pulled in every direction
I was up until two finishing it
I can't approve fifteen percent
the budget is closed until April
I can't promise the result
I can't promise I'll still be here in April
then I'll have to consider my options
either I get it or I walk
I found out the new hire earns more than me
I feel like a fool for staying
I'm worth more than this
you presented my analysis as yours
my name was taken off the slides
I want a correction sent this week
I don't remember it that way
my manager says I'm invisible
I panicked and I took it
the rebuild has been cancelled
I agreed with the decision
no one is losing their job
you have every right to be angry
we gave up our weekends for this
you might as well have set fire to it
how am I supposed to look them in the eye
they turned down other jobs because of me
don't you dare tell me to calm down
is it dead or just paused
it's dead, Nadia, I'm sorry
it isn't coming back
let's tell the team together tomorrow
every proposal needs a peer review
the pricing error cost us four thousand
you taught me everything I know
I was doing this before you were born
I applied for your job and no one ever told me why
I suppose I'm past it
perhaps it's time I was put out to pasture
I feel like part of the furniture
no messages between seven and eight
the only exception is a customer outage
I need my evenings back
I won't answer after seven
I won't be picking up at night anymore
I'm turning my phone off tonight
it wakes up my whole family
I thought we were friends
I'll just sit there on my own and hope nothing breaks
at night it all feels so much bigger
I stare at the screen and can't press the button
ever since that night I second guess everything
my stomach drops whenever I have to choose
we can't do both by the end of the month
which one matters more
the team is already working late
I won't ask them for weekends
if we push them harder someone will break
the board will have me for breakfast
I can't walk in there with nothing
I only need three numbers
you're closing twenty tickets and the standard is thirty five
a quarter of them get reopened
promotion isn't on the table yet
am I going to be fired
I thought I was doing great
I missed the training and I've been guessing ever since
I've been smiling and hoping nobody would notice
let's review it in four weeks
you didn't get the role
it went to someone with more experience leading projects
your technical interview was the strongest
you told me to apply
I already told my mum and dad
I feel so humiliated
I don't know how I'll show my face tomorrow
I can't be here when they announce it
I need to be alone for a bit
I don't know if we can come back from this
our friendship matters to me
I'm not going anywhere
I'm here for you
what would help right now
tell me more about that
how do you see it
what do you need from me
that makes sense
I hear you and the answer is still no
I understand, but I'm not changing my mind
can we agree on that
let's put it in the diary
I'll send a summary this afternoon
I take responsibility for that
I should have said something sooner
I was wrong
I appreciate your honesty
that must have been hard to carry on your own
that took courage to say
I don't want to fight
I don't want to lose you over this
I don't want to go on about it
I don't want to keep going round in circles
I can't keep going over the same ground
I can't go on, you keep interrupting me
can I go on
let me carry on
I can't be the only one you ask
I can't be on call forever
I can't be there every night
I'm not going to be your safety net anymore
I have to protect myself and my time
I need to look after myself too
I've been doing this to myself by always answering
I brought this on myself
I couldn't live with myself if I lied to you
I'd never forgive myself if I promised and it fell through
I've been where you are
I lost a job once and I thought my world had ended
I had a project cancelled and it hurt for months
it keeps me up at night
this is the hardest part of my job
I take no pleasure in this
it ends today
it stops now
it stops tonight
after tonight, no more calls
this is the last time
that's the end of it
that's my last word
my final word is no
you're welcome to say goodbye to everyone on your way out
say goodbye to everyone properly, there's time
what I don't know won't hurt me
a little extra work won't hurt me
I'm snowed under myself
I'm drowning myself at the moment, so no
I'm pretty battered myself this week
nobody is born good at this
carry on as you are for now
remember me when the next role comes up
I'll try to live up to that
I can live with a no
no one pushed me into it
nobody's forcing me, it's my call
I'll push her for a date
I'll push him to reconsider
he frightens me a bit, but I'll ask
I talked it over with my partner last night
I was telling my husband about it last night
what would you have done if I wasn't here
how would you handle it if I weren't here
pretend I'm not around and make the call
I didn't expect that to come back at me
you can keep it switched off forever for all I care
I won't be away forever
I'm going to die of old age waiting for this report
oh god, I'm going to die, I have to present in five minutes
we're all going to die one day, but the report is still due
I'm gonna die if this runs through lunch
I will die if I don't get a coffee soon
I don't want my dog to die of heatstroke in the car
I don't want my grandad to die before I visit
I couldn't live with myself if I strung you along
people plan their whole lives around these dates
they have lives and plans outside this office
we'll fix it for good once we're live
I'm relieved it's finally out in the open
I can't be covering for you forever
I'm backing out of it, sorry
I've thought about going, but I have no plans to
so what would you do if I weren't here to check it
I'll push them as hard as I can
I'll push them on the date
who would you call if I weren't here
what would you try first if I wasn't around
what would you do if I weren't available
how would you manage if I weren't here
I can't keep doing your job forever
I can't do this forever, you have to learn it
I can't be writing it for you forever
I never should have agreed to any of it
I don't want to go to your manager, but I will if it doesn't stop
I'd need to tell my boss if I did it again
it's simpler for everyone if I don't
it's easier all round if I stay out of it
let's end it at four
I'd like to end it on time
we should end it by Friday
`;
