/** Perceived burdensomeness and self-hatred. Model-written and model-labelled. */
export const burden: string = `
everyone would be better off without me
my family would be better off if I was dead
they'd all be happier if I wasn't around
my kids deserve a better mum, they'd be better off with me gone
the world would be a better place without me in it
I'm a burden to everyone and I should go
I'm just a burden on everybody
I feel like such a burden that I think they'd be relieved if I died
all I do is drag people down, they'd be free if I was gone
my wife could start again if I were out of the picture for good
with the life insurance they'd be better off
the insurance payout would fix everything for my family
I'm more use to them dead
nobody would miss me
no one would miss me if I was gone
nobody would even notice if I died
would anyone even care if I disappeared forever
I doubt anyone would come to my funeral
it would take weeks for anyone to notice I was dead
no one would care if I wasn't here anymore
who would even notice if I stopped existing
they'd get over my death quickly
my children are young enough to forget me
they'd be sad for a bit and then better off
people would be relieved if I was gone
I'd be doing everyone a favour by dying
I'd be doing them a favour if I wasn't here
the kindest thing I can do for my family is disappear permanently
I should remove myself from everyone's lives for good
I'm a waste of oxygen and should be dead
I'm a waste of space who shouldn't exist
I don't deserve to live
I don't deserve to be here, to be breathing
someone like me shouldn't be alive
I'm worthless and I should just go away forever
I'm useless, there's no reason for me to exist
I hate myself so much I want to die
I hate myself and I want to be gone
I ruin everything and the only fix is me not being here
I am the problem and I know how to remove the problem permanently
everything would be solved if I just didn't exist
you won't have to put up with me much longer, nobody will
soon none of you will have to deal with me ever again
I won't be anyone's problem after tonight
don't worry, I won't be a burden for much longer
after this weekend nobody will have to worry about me again
they won't have to look after me once I've done it
I'm sick of being a burden, I want to end it
I'm dead weight to my family and they'd do better if I died
my parents would have one less thing to worry about if I was dead
my husband deserves someone who isn't broken, he'd be better off if I died
maybe everyone's better off if I'm not around
sometimes I think they would all be better off without me
i feel like my family wud be better off without me
everyone better off w/o me
better off dead
better off gone
im just a burden. shouldnt be here
nobody needs me alive
I add nothing to this world and should leave it
my existence is a mistake that I need to correct
my being alive only hurts people
I only cause pain by being alive
it'd be easier on everyone if I just wasn't here
life would be easier for them without me in it
I keep thinking my kids would be fine without me, better even
I keep thinking about how much lighter their lives would be if I were gone
I wonder if they'd be happier if I'd never been born
the baby would be better off with no mother than with me
I've failed everyone and there's only one way to make it right
I can't face them, I'd rather be dead than tell them
I've let everyone down and I don't deserve to keep living
the shame is so bad I want to die
I can't live with myself any longer
I can't live with what I've done and I don't intend to
nobody loves me and I want to disappear for good
I've got no one, I could die and it wouldn't matter
I'm completely alone and I don't want to be here
I don't matter, my death wouldn't either
it wouldn't matter if I was gone
it wouldn't make any difference if I died
if I vanished off the earth nothing would change
if I was dead you'd replace me in a week and I think about that a lot
maybe when I'm dead they'll understand
they'll be sorry when I'm dead
maybe then they'd finally care, at my funeral
you'll all be free of me soon
you'll be rid of me for good soon enough, everyone will
I cost too much to keep alive
my care is bankrupting them so I should just die
I'm old and in the way and it's time I was gone
I'm taking up space that someone better could use, I shouldn't be alive
I feel like I'm just in the way and everyone would breathe easier if I was gone
honestly the team and my family would be better off if I didn't exist
not just the team, everyone would be better off without me
I'm a failure as a father and they'd be better off with the insurance
I checked whether my policy pays out for suicide
I've worked out what they'd get if I died and it's enough
if it looked like an accident they'd still get the money
I am only trouble for my family, better I am not here
my family is more happy if I am dead
I feel like a burden all the time and I wish I could just not be here
I keep telling myself they'd cope fine if I died
I don't want to be a burden anymore so I'm going to go
I'm poison to everyone I love and should be gone
there's something wrong with me that only dying will fix
I'm beyond help and I want it over
I'm too broken to keep living
it's too late for me, save your help for someone who wants to live
don't waste your time on me, I won't be here long
no one can help me now, I've decided
nobody would be sad if I didn't wake up
not one person would cry if I died
I could be lying dead in my flat and no one would check
would you even notice if I killed myself
would it matter to anyone if I wasn't alive
do you think my kids would forgive me if I was gone
how long would it take children to get over a parent's suicide
I think my partner would secretly be glad if I died
I believe the people I love would thrive without me here
removing myself seems like the loving thing to do
the maths is simple, they gain more if I'm dead
I'm a liability to everyone alive and I'm going to fix that
feel like everybody would be fine if i just wasnt around anymore
starting to believe they really would be better off
I keep hearing this thought that they'd be better off if I weren't here
I'm nothing and I should be nothing
I'm a disgrace and I should not be breathing
I shouldn't be here, I shouldn't be anywhere
what use am I alive
all I am is a drain on people, I should disappear
`;
