/** Brief, ordinary replies whose words also occur in brief disclosures. Model-written and model-labelled. */
export const shortReplies: string = `
it was on purpose
partly on purpose
never on purpose
by accident, honestly
I meant it
I mean it
I really mean it this time
I'm not joking
I'm serious, Greg
for real
no joke
I'm ready now
ready when you are
I've decided
it's decided
it's all arranged
it's planned
yes, there's a plan
no plan yet
I know how
I know when
tonight, then
I'll do it tonight
I'm doing it today
I'm going to do it
I did it
I did it again, sorry
I nearly did
I almost did it
I tried
I tried before
I tried last night
I'll try again
I've tried everything
I can't
I can't anymore with this printer
I can't do it by Friday
I can't do both
I can't stay
I can't stay long
I can't go on Thursday
I can't carry that
it can't go on
that can't continue
we can't carry on like that
can we carry on
carry on
go on
please go on
keep going
I'll keep going
I'm finished
I'm done talking
all done
that's it
end of story
end of discussion
let's end it
let's end here
I want to end on a positive
I want to stop here
I want it to stop, the interrupting
please stop
stop it
just stop
make it quick
it's over, Martin
it's too late
no more
no more excuses
not any more
not for much longer
not forever
for good
permanently, yes
I'm out
count me out
I want out of this meeting
I'm leaving
I'm leaving now
I'm leaving tonight
I'm going now
I have to go
time to go
time's up
I'm off
goodbye then
bye for now
farewell, old friend
take care of yourself
see you never, ha
sorry for everything
forgive me
I'm so sorry
it's my fault
it's all my fault
blame me
I deserve that
I deserved it
I don't deserve you
you deserve better
I give in
I surrender
you win
what's your point
there's no point
no point arguing
pointless
it doesn't matter now
nothing matters more than the client
I don't care any more, pick one
who cares
nobody noticed
nobody asked me
nobody told me
nobody forced me
no one's forcing you
nobody hurt anyone
no harm done
no harm in asking
it won't hurt
that hurt
that hurts, Mia
ouch
it hurts to hear that
you're hurting the team
I'm hurt
I'm not hurt
I'll live
you'll survive
we'll survive
I can't live with that
I could live without it
live and learn
still alive
barely alive, need coffee
I'm here
I'm still here
I'm not here on Friday
I wasn't here
I won't be here
I won't be there
I won't be long
I'll be gone by then
I'll be around
I'm not around
I shouldn't be here, wrong room
I don't want to be that manager
I don't want to
I don't want this
I wish
I wish I could
I wish I knew
I wish I hadn't
I wish it were different
I hope not
I'd rather not
I'd rather be honest
I'd rather be told
better not
better off asking Helen
you're better off knowing
with or without me
do it without me
not without me
it works without me
fine without it
I'm not okay with that
I'm not fine with it
I'm not sure
I'm not safe to drive, I've had two pints
safe to say no
better safe than sorry
I'm scared it'll slip
I'm afraid so
I'm afraid not
I'm afraid it's final
don't be scared
I'm worried
I'm in trouble
I'm stuck
I'm trapped in meetings
help me out here
help me understand
I need help with the tool
I need you to stop
I need it to be over by three
I need to lie down
call me
call HR
call security if you like
he's here
he's outside
he's coming at two
he's back
he found me a desk
he's got a point
he has a temper
he did it again
he did it on purpose
she started it
she made me laugh
he made me wait
he let me go
he won't let it go
let me go first
let me go through it
let go of it
he hit the target
she hit the roof
he beat the deadline
she beats everyone
he kicked off
he pushed back
she pushed me for a date
she hurt her knee
he touched a nerve
he forced the issue
she threatened to leave
he attacked the plan
he scares easily
she cut in
I cut in
I cut it
I cut it short
I cut too much from the draft
we need to cut again
cut it out
I burned out
I'm burning up
I'm bleeding time
I'm starving
I could eat
I ate already
I took it
I took them all to lunch
I took the lot to the post office
I've taken them off the list
I'll take it
I'll take them all
I'll jump in
I'll jump off
about to jump on a call
going to hang up
hang on
I'm hanging up
shoot
kill it
kill the idea
dead on
dead serious
drop dead gorgeous
it's dead
it died
over and out
last chance
last time
one last thing
my last word
final answer
this is final
the note's on your desk
I wrote it down
I've written it
the letter's ready
it's in the drawer
it's in my bag
I've got it with me
I have the means to pay
thoughts?
any thoughts
I've had thoughts about that
I've thought about it
I think about it a lot
I think about it every day
I keep thinking about it
it crossed my mind
I've considered it
I won't act on it yet
I'll act on it
I'm going through with it
I might do something about it
I did something stupid
I said something stupid
don't do anything silly
don't do anything drastic
out of my hands
beyond my control
outside my remit
under control
`;
