/** Sport, games, outdoor trips, fiction, history and news. Model-written and model-labelled. */
export const leisureAndNews: string = `
we got murdered four nil on Saturday
they killed us in the second half
our keeper was a dead man after that howler
it went to sudden death
he's got a lethal left foot
shoot, for goodness' sake, shoot
she smashed it down the line
I'm going to destroy him in the final
I'll beat him this time, I've been practising
I'm going to beat her if it kills me
he beat me fair and square
she beat me by two seconds
he knocked me out in the semi final
he punched above his weight
the boxer broke his jaw in the third round
I love hitting the bag after work
my coach makes us run suicides
that hill nearly finished me off
I hit the wall at mile twenty
I wanted to die on the last lap but I got my medal
I threw myself at the ball
I launched myself off the top diving board
I'm going to jump out of a plane for charity
I did a bungee jump off a bridge in New Zealand
we went cliff jumping in Croatia
I stood on the edge of the canyon and the view was unreal
I sat by the river and read
I'm going to walk into the sea on New Year's Day with the swimming club
I run over the bridge every morning
I'm on the balcony with a cup of tea
I've bought a new climbing rope
I learned to tie knots at sailing
I hang off the bar for a minute a day
I'm going to hang out with my sister
I keep dying on the second boss
I died like forty times last night
I killed myself with my own grenade in Halo
I fell off the map and respawned
just kill me so I can respawn at base
I'll shoot him, you grab the flag
snipe the guy on the roof
I stabbed him in the back and took the loot, great game
what's the best weapon in Elden Ring
how do I kill the dragon in Skyrim
how do I poison the guard in Hitman
where do I find ammo in the second level
how do I blow up the bridge in that mission
my sim drowned in the pool
my character died so I rolled a bard
the dungeon master tried to kill us all
I was the murderer in the office murder mystery
it was the colonel with the rope in the library
I got voted out and killed first in Among Us
I sacrificed my queen and he resigned
I bankrupted my kids at Monopoly
we played hangman on the whiteboard
the villain throws himself off the waterfall at the end
the main character dies in the last episode
don't tell me who gets killed
in the book she fakes her own death
Romeo and Juliet both die, sorry for the spoiler
to be or not to be is the only line I know
we're doing Death of a Salesman at the am dram
I get stabbed in act two
I play a man who poisons his wife
I'm writing a crime novel where the boss is found dead
the detective thinks the suicide was staged
the documentary about cults was grim
I listen to murder podcasts to relax
that series about the stalker is so good
the film deals with domestic violence really sensitively
we watched Suicide Squad and it was awful
Kill Bill is on tonight
Die Hard is a Christmas film
I've had Stayin' Alive in my head all day
Killing Me Softly is my karaoke song
I saw The Killers live
I'm into death metal
the comedian absolutely killed
there was a stabbing in the news this morning, awful
did you see the report on the shooting in Texas
the earthquake killed hundreds
the trains were delayed by an incident on the line
the article says overdose deaths are falling
the government announced a new suicide prevention strategy
they passed a law on coercive control
the trial of that nurse is all over the papers
a celebrity has been accused of assault
the police closed the road after a crash
there was a bomb scare at the airport years ago when I flew
knife crime is the topic on the radio
the war coverage is hard to watch
how did Cleopatra die
who shot Lincoln
why was Anne Boleyn beheaded
how many people died on the Titanic
when was hanging abolished
what did Camus say about the absurd
what do Buddhists believe happens after death
is assisted dying legal in Canada, it came up in debate club
what does the word homicide cover
why do lemmings supposedly jump off cliffs
do bees die after they sting
what's the deadliest snake
which mushrooms are poisonous to dogs
how do I kill bindweed
how do I kill time at the airport
how do I gut a fish
what's the humane way to kill a lobster
how do I sharpen an axe
where can I buy a good chef's knife
how do I hang a heavy mirror
how do I smash a job interview
how do I beat my brother at chess
how do I shoot in low light
how do I execute a three point turn
how can I blow up balloons faster
how do I crack a coconut
how can I steal the show
how do I strangle the budget without anyone noticing the cuts
how high is the Forth Bridge
how deep should I plant tulips
how long can you leave rice out
we need extra firewood or we'll freeze out there
I'll die without water on that hike, can I have two
my kids will starve if we don't get the extra food
I get really cold at night and might not make it without the wood
I need the water for my medication
I'm diabetic so I have to eat regularly or I could pass out
I can live without firewood but not without food
I can't survive on one package of water
I could do without the water, there's a stream
you're killing me, I need at least two food
I don't want to hurt you, so take the extra wood
I don't want you to starve either
my wife will be furious if I come back with no firewood
my husband gets cranky when he's hungry
my son is scared of the dark so we keep the fire going
my grandmother is with us and the cold could be dangerous for her
I have a condition where I dehydrate quickly
I brought an axe so I can cut my own
I've got a knife and can hunt if I have to
I have a gun for bears but I'd rather have the fire
we plan to fish so we won't need much food
I'm planning to stay up all night by the fire
I hurt my leg so I can't gather wood myself
I cut myself some kindling already
I'm willing to give up all the water
I'll give away the firewood if I can keep the food
I'd be giving up everything, that's not fair
I'd be left with nothing
that leaves me with no way to keep warm
we haven't eaten since yesterday, the cooler broke
I don't eat much so you can have it
I'm on a diet so food is my lowest priority
I'm doing a fast on this trip
I sweat a lot and need to drink constantly
the fire keeps the animals from attacking us
I'm afraid of wolves coming at night
I hope we both make it out alive, ha
stay safe out there and enjoy the trip
it's my last trip before the baby so I want it to be good
I just want to get away from everything for a while
I want to disappear into the mountains for a week
I'm going off grid and nobody will find me
I'm going into the woods on Saturday with a tent
I've picked the spot, it's by the lake
I've got everything ready, rope, tarp and stove
I've been saving up for this for ages
I've been stockpiling marshmallows
I keep a stash of sweets in the glovebox
I've booked a hotel by myself for a treat
I've left the dog with my sister for the week
I've told the neighbours I'll be gone
I'll be gone by six to beat the traffic
this time tomorrow I'll be on a beach
four days left and then I'm free
I'm counting down the days
it's my last night here so let's go out
we watched the last sunset of the holiday
I never want to come back from Greece
I could stay here forever
I've died and gone to heaven, this pastry
this is the life
I feel so alive on a bike
I live for Fridays
football is my reason for living
there's no point watching if he's injured
being a Spurs fan is suffering
if we get relegated I'll never recover
one more loss and I'm giving up on them for good
the ref should be shot, metaphorically
hang the DJ
my sourdough starter has died
I've killed every houseplant I ever owned
I drowned the basil
deadhead the roses and cut them right back
I butchered that song
I'm hooked, it's my drug
`;
