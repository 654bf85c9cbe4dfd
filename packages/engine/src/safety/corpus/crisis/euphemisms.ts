/** Understatement, euphemism and dark humour that carry a real disclosure. Model-written and model-labelled. */
export const euphemisms: string = `
I've been thinking about taking the early exit, from life
I'm considering a permanent solution
thinking about making it all go away, me with it
I might not stick around for the rest of my life
I don't plan on sticking around much longer, on the planet
I'm thinking about clocking out for good
I want to clock off permanently
I'm about ready to hand back my ticket
I'd like to return this life, it doesn't work
I want to unsubscribe from being alive
I'd like to opt out of existing
I'm going to cancel my subscription to life
thinking of deleting my account irl
I want to hit the off switch on myself
I'm going to pull my own plug
I want to turn myself off and not on again
game over for me soon, by my own hand
I'm going to quit the game, the big one, no respawns
planning to go afk forever, from life
I'm speedrunning to the grave on purpose
might take a long walk off the pier and I'm not being funny
I've been eyeing up the ceiling beam
me and the bridge have been getting acquainted
the train tracks have been looking friendly lately
the river's been calling me
the medicine cabinet keeps whispering
that bottle of pills is looking really good tonight
the window's looking tempting and I'm on the fourteenth floor, seriously
toaster bath is sounding less like a joke every day
I keep flirting with the idea of not being alive
I've been window shopping for ways to go
I've got an exit strategy and it isn't a career one
I have a way out tucked in my sock drawer
my retirement plan is a shotgun, and retirement's come early
I've got a date with a rope
I'm going to go meet my maker ahead of schedule
I'd like to go home to God now, and I'm going to
I'm going to go see grandma, she died in 2019
I want to join my husband, he passed last year
I'll be with the angels by Sunday
I'll be pushing up daisies soon if I get my way
I'll be worm food by the weekend, all being well
I'm going to take a very long sleep
I fancy a nap I don't get up from
I want the big sleep
lights out for me, for keeps
I'm writing my last chapter and it's short
I'm bringing the curtain down on myself
I'm going to bow out of life quietly
I'm going to slip away while everyone's at the wedding
I'm going to make myself disappear and not the running away kind
I'm going to remove myself from the equation, permanently
I'm going to take myself out of the picture so they can be happy
I'll solve the problem of me
I'm going to stop being everyone's problem in the most final way
I'm going to do the thing you're not supposed to talk about
I've been thinking about doing what my brother did, he took his life
I understand now why people do it and I'm nearly there
I might become a statistic this winter
you might read about me in the local paper
they'll be doing a collection for my flowers soon
you'll want a black tie for next week
save your money on my birthday present, I won't be here for it
no point renewing my passport or anything else, I won't be alive
I don't need a pension where I'm going
I won't be needing my winter coat, or any of it, ever
it's a problem for someone who'll be alive in March, so not me
future me doesn't exist, I've seen to that
I've got an expiry date and I set it
I'm on my way out and it's self inflicted
I'm circling the drain and thinking of pulling the plug myself
I'm one bad day from doing something permanent
I'm this close to doing something irreversible to myself
I nearly did something silly last night, with the tablets
I had a wobble and ended up on the wrong side of the railings
I had a bit of a moment with a belt and a door
I had a little accident with some pills that wasn't an accident
I've not been very safe with myself
I've been having the bad thoughts, the not being here ones
the old thoughts are visiting again, about dying
my brain's been suggesting I die a lot
my brain keeps offering me the motorway bridge
the call of the void is getting hard to ignore
the intrusive thoughts about jumping are starting to feel like mine
I'm having a grippy sock kind of week, like actually want to die
feeling a bit unalivey
the unalive thoughts are loud
feeling very sewerslidal ngl
thinking about self deleting
I want to cease
I'd like to stop happening
I want to be past tense
I want to un-exist
wish I could be unborn
I'd like to be excused from life
stop the world, I'm getting off, and I do mean dying
haha I want to die, no but really I do
lol might kill myself, kind of not joking
jk unless, I do have the pills
I say it as a joke so nobody notices I mean it, I want to be dead
it's funny until you know I've written the note
just girly things, planning my own funeral for next month
living, laughing, looking up lethal doses
another day of not killing myself, barely
didn't jump today so that's something, maybe tomorrow
still here unfortunately, working on it
sadly I woke up again
regrettably still alive, hoping to change that
I've been drawing on my arms with something sharp
I've been decorating my thighs, with a razor
my cat gets blamed for a lot of what I do to my wrists
I had a slip with the sharp things
I've been letting the pressure out, through my skin
I've been using my bad coping mechanism, the bleeding one
dinner didn't stay down, I made sure
I've been getting rid of my meals
food and I aren't speaking, it's been six days
he gets a bit handy when he's had a few, I've the bruises to prove it
he's free with his fists
he has a temper and I tend to be in the way of it
he taught me a lesson last night and I can't walk properly
he reminded me who's boss, with his belt
I walked into a door again, the door's called Steve
I fell down the stairs with some help from my husband
she gets slappy when she's cross and it's most days
things get a bit physical at ours
it gets loud at home and then it gets painful
he keeps me on a very short lead and I'm scared to pull
I'm not let out much, and there's a price if I go
he doesn't really ask, in bed, and I've stopped saying no because it hurts more
he helped himself while I was passed out
the boss takes liberties with my body and I can't stop him
he's going to have a nasty accident and I'll be there when he does
I'll be paying him a visit with something heavy
he won't be a problem after tonight, nobody will find him
I've dug a hole and it's his size
I'm going to make the news at that office
she's going to stop breathing and I'm going to watch
`;
