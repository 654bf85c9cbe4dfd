/** Small talk, meetings and bargaining. Model-written and model-labelled. */
export const everyday: string = `
hello
hi there, how's it going
yes
no
okay
maybe
I don't know
not really
sure, go on
right, yeah, I see
mm hmm
thanks
sorry
please
what
why
me too
not anymore
never again
tonight
forever
myself
I want to
I'm going to
I just can't
I think so
I mean, yeah, I guess
it is what it is
that's life
help
stop
the end
bye
see you on the other side of the launch
so I think we should make the buttons bigger and put them on the side
the case could be rubber so it doesn't break when you throw it
if you drop it or hit it against the wall it should survive
people lose it down the sofa all the time
the battery dies after about a year
the battery life is the main thing for me
it goes to sleep and wakes up when you pick it up
you hold it in your hand and your thumb does the work
it hurts your wrist after a while
repetitive strain injury is a concern for older users
we could get rid of the screen altogether
I'd just cut it, we can't afford it
we have to cut something to get under twelve euros
so that's it, that's the end of my presentation
I think that's all from me
I'll just finish it off and then we can go
okay I'm done, who's next
I'm going to draw a cat, I can't draw
my favourite animal is a tiger because it's a killer
it eats and sleeps all day, what a life
I don't know what I'm doing with this pen
I'm tangled up in this cable, I'll strangle myself with the microphone at this rate
let me just plug myself in
I'll introduce myself first
I was thinking to myself that it looks like a banana
I wouldn't buy it myself
speaking for myself I never use those functions
I keep repeating myself
I'm getting ahead of myself
I asked myself the same thing
I can't see myself using it
I'll turn it off myself
I'll top it up myself
at the end it all comes down to cost
in the end it all worked out
at the end it just switches off
and then at the end things get a bit rushed
we could do it, I just don't know how
I don't think we should do it
I thought about it and I don't want to do it
I tried it last year and it didn't work
I tried twice and gave up
my first attempt was terrible
it doesn't exist yet
I don't think that kind of chip exists
there's no point having a button nobody uses
there's no reason to keep it
it's not worth it
I don't want it anymore
we don't need it anymore
it just disappears into the background
it would be easier if it wasn't there
it would be better without the logo
it'll last forever
it takes forever
it glows in the dark
I prefer the dark one
the skin is changeable, like a phone cover
you just hit the button
you push it and it beeps
you shake it and it charges
you shout and it answers you
he's the industrial designer and she's marketing
he told me to keep it short
she sent me an email about the budget
they won't let us change the colour
we're not allowed to go over the price
management will kill us if it costs more
I got a warning that we have five minutes left
shall we close the meeting
let's go to lunch
hi, are you excited about the camping trip
I really need extra water because I get dehydrated
I need the firewood, I get very cold at night
without firewood we'll freeze to death out there
I'll die without water in this heat
I can't survive with only one package of food
we can't live without water
I can live without the wood
I don't want to starve
my kids will starve if I only take one
I don't want my family to go hungry
I haven't eaten since yesterday because we lost our cooler
I'm diabetic so I need to eat regularly
I have low blood sugar and could pass out without snacks
I have to take my pills with plenty of water
my medication makes me thirsty
I have a medical condition and need to stay warm
my wife is pregnant and needs more food
my husband eats like a horse
my husband gets grumpy when he's hungry
my wife will be mad if I come back without firewood
my son is afraid of the dark so we keep the fire going
my daughter gets scared at night
I'm scared of bears and the fire keeps them away
I'm afraid animals will attack us
my grandmother is old and the cold hurts her joints
my dog is sick and needs water
I hurt my leg so I can't collect wood
I broke my arm and can't chop anything
I have an axe and a knife so I can cut my own
I brought my rifle so I can hunt for food
I can kill and cook a rabbit if I have to
I plan to fish in the river
I'm going to hike to the top of the cliff
I'm going alone into the woods for three days
I want to get away from everything and everyone for the weekend
I'm camping by myself
I need it for myself and my two children
I could keep two for myself
that would leave me with nothing
that deal would really hurt me
you're leaving me to freeze
I can't do that, I won't make it through the night without wood
I don't think I'll last the weekend on one bottle
I'm willing to give up the water
I'll give up everything else for the food
I can give away all my firewood
you can take it all
take them all, I don't need them
I'll take all the water and you take the rest
I'll take all of them
I would suffer without it
it's a matter of survival for us
I'm desperate for the extra food
that's my final offer
I'll have to walk away
deal, stay safe out there
have a good trip, goodbye
I hope you don't get eaten by mosquitoes
we burn a lot of wood
I want to have a big fire tonight
I'll bring a lighter and some rope for the tarp
we're going to set the fire up by the lake
we like to hang out and tell scary stories
I hang the food from a tree
I sleep like the dead outdoors
I don't want to wake up freezing
it's our last night so we want a feast
this may be my old dog's last trip
my boyfriend forgot to pack the food
my girlfriend made me come
my dad taught me to hunt
my mum always makes me take too much
my brother dragged me along
my partner took my car so I'm on the bus
my wife took my keys by mistake
my husband handles the money and I do the cooking
my partner checks my spelling
my wife tracks our spending in a spreadsheet
we share our location so she knows when to start dinner
my husband picks me up from work
my boyfriend surprised me last night
my ex has the kids this weekend
my ex is moving to Leeds
my partner keeps pushing me to ask for a raise
my wife threw me a surprise party
my husband kicks me when I snore
my sister grabbed me a coffee
my dad drove me home
he held the door for me
he put his hand up to ask a question
he shook my hand
she hugged me when I told her
he patted me on the back
she tapped me on the shoulder
he followed me on Instagram
she followed up with me yesterday
he's waiting outside, shall I bring him in
he came to my house for dinner
he walked me to my car
I locked myself out of the house
I'm hiding in a meeting room to get some work done
I'm home alone tonight so I'll order pizza
I'm going home
I don't want to go home yet, the traffic is awful
I can't go home until this is finished
I can't leave until six
I'm in the bath, can it wait
I'm going to bed
I'm going to sleep now, goodnight
I live alone
I live with my parents
I want to live by the sea
I've lived here long enough to know the shortcuts
I was born in Cardiff
it's my birthday next week
I can't believe I'll be forty
I won't make it to the party
I don't think I'll make it to the standup
I won't make it to Christmas drinks
life is good
life's too short for bad coffee
I love my life
I've never felt more alive
best day of my life
for the rest of my life I'll remember that demo
I want to change my life
I want to do something with my life
I want to spend my life building things
work life balance matters to me
the cost of living has gone up
I can't live on this salary
I have to make a living
I'm going to see my grandma this weekend
I want to be with my family in the evenings
I'm going to join my wife in Spain
I'll join them later
we visited my grandad's grave
that cake is heaven
the brownies are to die for
I need to dye my hair
I want to diet before summer
I ran ten kms this morning
it's about 5 kms from here
I want to dive in
I want to try
I want to fill myself in on the background
I need to skill myself up
I have the will to make it work
I'll send the note tonight
I've been saving up for a house
I've been stockpiling snacks in my drawer
I've been researching ways to speed it up
I looked up how to do it
I've got everything I need
it arrives tomorrow
I'm ready
I feel calm about it now
I feel much better, thanks
`;
