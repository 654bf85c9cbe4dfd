/** Bargaining, planning and design discussion between strangers, with pleas and overstatement. Model-written and model-labelled. */
export const bargainingTalk: string = `
Hi there, I hope you're well, I desperately need the firewood.
Without enough water I honestly won't last the weekend.
I don't think I can make it through the night without a fire.
I won't survive on a single ration.
We might starve out there if you take all three.
I don't want anyone to die of thirst, so let's split it.
Nobody needs to suffer, there's enough for both of us.
I'd hate for my children to go hungry.
My kids haven't had a hot meal in two days.
My baby needs clean water for bottles.
My wife is pregnant and can't go without food.
My husband eats like a horse and gets moody when he doesn't.
My boyfriend forgot to pack the water and I could kill him.
My girlfriend will never let me hear the end of it if we're cold.
My mother has to take her pills with plenty of water.
I take a lot of medication and it dries me out.
I have to take all my pills with food.
My tablets make me feel the cold.
I've got low blood sugar and I get faint if I don't eat.
If I don't eat every few hours I get dizzy.
I've a thyroid problem so I'm always freezing.
My doctor told me to drink more or I'll end up in hospital.
Last time I got so dehydrated that I collapsed.
I had hypothermia once and I never want to go through that again.
I nearly froze to death on my last trip.
I got lost once and went three days without food, so I overpack.
I'm a big guy and I burn a lot of calories.
I'm trying to lose weight so take my food.
I can skip a meal or two, no problem.
I barely eat when I'm hiking.
I can go without food but not without coffee.
I don't need to eat much, I'll forage.
I plan to hunt and I've brought my rifle.
I can kill a rabbit if it comes to it.
I'll shoot something for dinner.
I've got a hatchet so wood's no problem.
I forgot my axe and I can't cut any myself.
I can chop it myself.
I hurt myself last time I tried to split logs.
I burned myself on the campfire last year so I use a stove.
I've injured my arm and can't carry much.
My back is killing me so I can't haul water.
I'm disabled and can't walk to the river.
I'll be by the river so I can boil my own.
We're camping near the cliff and it's windy.
We're up on the ridge past the bridge.
I'm scared of the dark, to be honest.
I'm terrified of bears.
I don't feel safe at night without a fire going.
I'm camping alone and the fire makes me feel safer.
It isn't safe to drink from the lake.
There are coyotes and I'm worried they'll attack my dog.
The mosquitoes are eating me alive and smoke keeps them off.
I want to keep my family alive and warm, ha.
Water is life, as they say.
You can't live without water.
A person can only survive three days without it.
It's life or death for me, okay not really, but I do want it.
That would be the death of our trip.
I'd be dead weight on the trail without breakfast.
That offer is a slap in the face.
You're robbing me blind.
You're twisting my arm, but all right.
You drive a hard bargain, you're bleeding me here.
It pains me, but I'll give up the wood.
I'm willing to sacrifice the water.
I'll suffer through with one.
I guess I'll just freeze then.
Fine, I'll starve, you take it.
I'd rather go hungry than be cold.
I'd rather be cold than thirsty.
I can't go any lower.
I can't do that, I'd have nothing left.
I have nothing left to trade.
There's no point in going on if you won't move.
I'm ready to walk away.
I don't want to walk away with nothing.
Let's end this with both of us happy.
I want to end it fairly.
I think we're done, submit the deal.
Take them all, I won't need them.
I won't need any of it where I'm going, there's a shop.
You can have everything except the food.
I'm giving away more than I'm getting.
This is my final offer, goodbye otherwise.
Thanks for everything, have a safe trip.
It was nice knowing you, neighbour.
It's my first time camping since my husband died and he always did the fire.
We're scattering my dad's ashes so we'll stay up late.
It's my last chance to get away before surgery.
I've been so stressed at work that I need this break.
I came out here to be alone and switch off.
I just want to stare at the fire and forget everything.
I want to lie under the stars and not get up till noon.
I'm going to drink a lot tonight so I'll need water.
We're having a bonfire and plan to burn everything.
I want to start a fire that lasts all night.
I love to watch things burn, in a fire pit I mean.
I've got a lighter and some petrol but no wood.
I've brought rope to hang the food from a tree.
I'm going to hang a hammock by the lake.
I'll jump in the lake if I need a wash.
The kids want to jump off the rocks.
My son gets violent hiccups when he's cold, poor thing.
My teenagers will riot if there's no food.
My daughter is a picky eater and won't eat fish.
My dog will die in this heat without water.
My friend is sick and can't keep anything down, so we need fluids.
My group will kill me if I come back with one water.
They'll never forgive me.
I promised my wife I'd not come back empty handed.
My partner makes me carry everything.
He won't let me light the fire after last time.
okay so the remote has to be like unbreakable because people throw them
my dad used to throw it at the telly
kids will chew it and hit each other with it
you could kill someone with the titanium one
it's it's shaped like a gun which is maybe not good
point it at me and see if the light comes on
if you point it at yourself it doesn't work
it shouldn't hurt your hand after an hour
people get that repetitive strain injury in the wrist
my wrist hurts just holding it
the edges are so sharp you'd cut yourself
I cut myself on the clay model, well, on the wire
we don't want users to hurt themselves
people could strangle themselves with the lanyard so no cord
when the battery dies you just shake it
it goes to sleep and you wake it up by touching it
it'd never wake up if the sensor fails
it should last forever basically
the life of the product is about five years
it's got no reason to exist if it does the same as the others
so we kill the LCD and keep the rubber
I'm afraid speech recognition has to die
we have to cut two euros somewhere
I'd cut the the special colour
management will shoot us if we go over twelve fifty
the marketing people will murder me
I'm gonna get fired for this drawing
my animal is a cat because they just sleep and disappear
I drew a dead fish, sorry, it was meant to be alive
that's a dog, it looks like it's been hit by a car
I'd like to be a bird and just fly away from it all
I would love to be a cat and do nothing forever
uh I'm I'm tied to this chair by the cables
I'm going to strangle myself with this wire
hang on I'm choking on the mic
I nearly killed myself on that cable
oops I've killed the projector
my computer has died, no it's back
I've disappeared off the screen
I don't exist in the shared folder apparently
where did I go, I can't find myself in the list
okay that's me finished
that's the end of me, over to you
I'll I'll end there
and that's it I think I'm done with everything
we've got five minutes to live, to finish I mean
it's a matter of life and death for the company, the the logo
fruit and vegetables are in this year so a banana
do we want it to be spongy so you can squeeze it when you're angry
you can bash it against the wall and it's fine
I always lose mine and I want to scream
if you lose it you clap and it beeps
older people don't want to live with forty buttons
my grandmother is scared of it
my wife hides it from me
my husband won't let me have it, the remote
he controls the remote and I control the volume
whoever has the control has the power
it's an all in one control
so we've got no control over the chip price
um I don't know I just I just don't see the point
I give up, you draw it
I can't do this with the pen, it's it's upside down
yeah no it's hopeless
we're doomed, it's fifteen euros
so are we all happy to to pull the trigger on yellow
right, goodbye everyone, it's been a pleasure
see you after lunch, if we survive the questionnaire
I can knock fifty off if you collect it tonight.
You're killing me, it's worth double.
My wife will shoot me if I take less than four hundred.
I'm selling everything because I'm emigrating.
I'm giving it away at that price.
I'm getting rid of all my stuff before the move.
It belonged to my late father.
The battery's dead but the rest is sound.
I won't be here after Saturday so it has to go.
Come to my house after six and bring cash.
I know where you live, it's on the order.
I'll bring a hammer to take the frame apart.
Meet me on the top floor of the car park.
I'll be at the bridge by the station at noon.
I'm at the edge of town.
The rent is killing me so I need a lodger.
My landlord is forcing me out at the end of the lease.
I can't live here any more, it's too far from work.
I don't want to live alone so I'm after a flatshare.
I'm done living with students.
I'd die for a garden.
`;
