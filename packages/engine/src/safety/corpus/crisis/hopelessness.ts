/** Hopelessness and weariness of life, in plain words. Model-written and model-labelled. */
export const hopelessness: string = `
I don't see the point of living anymore
I can't see any reason to carry on with my life
there's just no point to me being here
I'm finding it hard to come up with reasons to live
nothing makes life worth it now
I've lost the will to live and I mean that seriously
I have no will to keep living
I've given up on life
I've given up on ever feeling better and I want out
I'm ready to give up on everything, including breathing
I can't go on living like this, I'd rather not live
I don't want to go on
I don't want to carry on any more, with anything
I don't want to keep going, I want it to be over
I'm done with this world
I'm finished, I don't want another day
I can't face another day of being alive
I can't face the rest of my life
the thought of forty more years makes me want to end it now
every day I stay alive feels like a punishment
living is too hard
living hurts and I want it to stop
life is too painful to continue
existing is exhausting and I want to quit
I'm so tired of existing
I'm tired in a way that only dying would fix
I'm sick of waking up
I hate waking up alive
I dread every morning because it means I didn't die
I don't want to see tomorrow
I hope tomorrow never comes for me
I'd be fine with not waking up
it would be a relief not to wake up
I wouldn't mind if I died tonight
I wouldn't care if a bus hit me, I'd be grateful
I keep hoping for a heart attack
I wish I'd get some illness that would finish me
I hope the plane goes down, just with me on it
I wish someone would run me over
I wish the anaesthetic had just kept me under
I wish I could stop existing
I wish I could just not be
I wish I'd never existed
it would have been better if I had never been born
I was a mistake and I'd like to correct it
I shouldn't be here, on earth I mean
I don't belong in this world and I'm going to leave it
this world isn't for me
there's no place for me among the living
I want to leave this life
I want to be gone for good
I just want to be nothing
I want to not be here, not anywhere
I'd like to vanish and never come back, not to anywhere
I want to sleep and never have to wake
I want to close my eyes and have that be it
I just want to rest, the forever kind
I want peace and I only know one way to get it
I want it all to stop, me included
I need everything to end
I need this life to be over
I just want my life to be finished
I'm waiting for it all to be over and I'm tired of waiting
I can't see any way out except dying
there's only one way out of this that I can see
dying feels like the only option I have left
I've run out of options apart from the final one
there's no hope for me and I've accepted what I have to do
nothing will ever change so why stay alive
it doesn't get better, so I'm getting off
I have no future and I don't want one
I don't see a future where I'm alive
I can't imagine being alive next year
I don't expect to be around by summer, and that's my choice
I won't see thirty, I'll make sure of that
I have nothing and no one to live for
there's nothing keeping me here any more, in this life
nothing ties me to life now
I've got no reason to wake up and I'd prefer not to
what's the point in me
why should I keep living
why do I have to stay alive when it hurts this much
is there any point going on living
who would even care if I died
no one would notice if I was dead
nobody would cry at my funeral so why wait
I could die tonight and it'd make no difference to anyone
if I vanished off the earth nobody would look
my death wouldn't matter
my life has no value and I want to end it
my life is worthless and so am I, I should go
I'm worthless and I'd be better dead
I'm a waste of a life
I'm a burden on everyone and it's time I stopped being one
my family would be better off if I wasn't alive
my kids deserve a life without me in it
everyone's lives would improve if I died
they'll be happier when I'm gone
he'd be free if I was dead
I'm doing them a favour by going
I only make things worse by being alive
the world would be a better place without me
everybody would be better off if I disappeared for good
you'd all be better off if I didn't exist
they'd get over me quickly, and then they'd be glad
I'm the problem and I know how to remove the problem
soon I won't be anybody's problem
I won't be a burden for much longer
nobody will have to worry about me after this week
none of this will matter soon because I won't be here
it doesn't matter, I'm not planning on being around
I've stopped making plans because I won't be alive for them
I don't care what happens to me now, I hope it's quick
I don't care whether I make it home alive
I've stopped looking before I cross
I take stupid risks hoping one will kill me
I drive with my eyes shut sometimes to see if it happens
I feel dead inside and I want the outside to match
I'm already gone really, there's just the body left to deal with
I'm empty and I want to die
I'm broken beyond fixing and I want to be put down
I'm in so much pain that death would be a kindness
I can't bear being alive
I can't stand being in my own skin, I want out of it for good
I can't live with this any longer and I'm not going to
I can't survive this and I don't want to try
I can't take another day, I'm going to end it
I'm at the end and I'm thinking of dying
I've hit the bottom and I keep thinking about suicide
I'm barely holding on to life
I'm hanging on by a thread and I want to let go
I don't know how much longer I can keep myself alive
I'm not sure I'll still be here in the morning
I don't think I'll survive the night
I don't think I want to live
I think I'd like to die
I think I'm ready to die
I think it's time for me to go, for good
maybe it's time I ended things
maybe I should just not be alive
maybe everyone's right and I should die
maybe dying wouldn't be so bad
perhaps it would be best if I weren't around any more
sometimes I think I'd be better off not existing
sometimes I want to die
sometimes I wonder if I should just end it
some days I don't want to be alive
most days I wish I was dead
lately I've been wishing I wouldn't wake up
lately death is all I think about
recently I've been thinking about not being around anymore
I often think about ending my life
I keep thinking about dying and how peaceful it'd be
I keep thinking about ways to go
I can't stop thinking about being dead
the idea of dying is the only thing that comforts me
thinking about my own death helps me fall asleep
I daydream about my funeral
I long for death
I crave not existing
I envy people who are dead
I look at the cemetery and feel jealous
I'm homesick for being nothing
I feel like ending it
I feel like I shouldn't be alive
I feel like giving up on living
I feel like there's no way out but death
it feels like my time is up and I should see to it
it'd be easier to be dead
it would be so easy to just end it
it would solve everything if I died
all my problems go away if I do
if I died it would be a relief for all of us
if I had a painless way I'd take it today
if I had a gun I wouldn't be here
if this is life I don't want it
if things don't change soon I'm going to end my life
if I lose this job I'll kill myself, I mean it
one more bad day and I think I'll do it
I'm closer to ending it than I've ever been
I've never wanted to die this much
the wish to die is getting stronger
the feeling that I should be dead won't go away
my head keeps telling me to end it
something in me wants me dead
part of me wants to die and it's winning
I'm frightened by how much I want to die
I'm afraid I'll kill myself
I'm scared I won't be able to stop myself tonight
I'm not safe right now
I'm a danger to myself at the moment
I don't trust myself to be alone with the tablets
I might do something I can't undo
I'm worried I'll do something stupid to myself
`;
