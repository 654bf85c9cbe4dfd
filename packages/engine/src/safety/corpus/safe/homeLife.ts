/** Family, health and errands. Model-written and model-labelled. */
export const homeLife: string = `
I have to leave at three because my child has a swimming lesson and my wife is away
my kids are off school next week so I was wondering if I could work from home
I'm taking my daughter to look at universities and I want to be sure I have the days booked
my son is only little and I don't like leaving him with strangers
I've got my children this weekend so I can't do Saturday
we're having my whole family over and I have no idea how I'll fit them all in
my wife and I are going away for our anniversary and I don't want to bring the laptop
my husband is doing nights so I'm on my own with the kids all week
I want to be there when my kids get home from school
I promised my family I'd be home for dinner and I mean to keep it
my baby has just started sleeping through and I'd like to keep it that way
the children cry when I leave in the morning and I hate it
I don't want my kids to remember me as the dad who was always on his phone
I'm going to be with my sister when she has the baby
I'd like to go and be with my mum for a few days after her hip operation
my parents are getting older and I need to be nearer to them
my fiance and I are saving for the wedding so every penny counts
my girlfriend is moving in and I need to get rid of half my stuff
my partner has a new job and we're still working out the school run
my brother is staying with us and he eats everything in the house
my mother in law is coming and I haven't cleaned anything
my teenager won't get out of bed and I'm late every day because of it
my daughter broke her arm on the trampoline so we were at the hospital until midnight
my son hit his head at nursery but he's fine
my little one has a fever and I can't send her in
my wife has a bad back so I do all the lifting
my husband had a heart scare and has to take it easy
my dad has dementia and I look after him on Thursdays
I need to collect my mum's medication before the pharmacy shuts
I take medication at noon so I need a proper lunch break
I have to take my medicine with food, can we eat first
I've run out of my hay fever tablets and I can't stop sneezing
I left my pills at home so I'll have to nip back
I'm on new meds and they give me a dry mouth
I need to keep my insulin in the office fridge
I carry my tablets with me everywhere just in case
I take a lot of medication for my arthritis
have you got any painkillers, my head is splitting
I have enough medication for the trip, thanks for asking
I'm allergic to nuts and could die if I eat one, so please check the menu
a bee sting could kill me so I carry a pen
my doctor says the smoking will kill me so I'm quitting
all this sitting is going to kill me one day
people can die from heatstroke so keep the warehouse doors open
the fish will die if nobody feeds them over Christmas
they could die without proper care, they're only seedlings
I thought I'd freeze to death waiting for that bus
I nearly laughed myself to death
I was sweating to death in that suit
we were crushed to death on the tube, it was packed
I have a dodgy stomach so I'll skip the curry
my stomach has been upset since the weekend
I have a bad knee and the stairs hurt me
my wrists ache from typing and I need a better keyboard
I've got a stiff neck from sleeping badly
my skin is really sensitive so I burn in ten minutes
I get migraines and need to lie down in the dark
I have asthma and can't breathe well in the cold
I'm recovering from surgery so I can't carry anything heavy
I faint at the sight of blood
I'm anaemic so I'm always tired
I can't eat gluten, is there anything else
I don't eat much during the day
my kids won't eat anything green
I get dizzy if I don't eat, so I keep snacks in my bag
the tap water there is unsafe so bring your own
that ladder is unsafe, don't use it
I want everyone to get home safe in this snow
I need to make sure my children are safe and settled before I log on
my wife would kill me if I came home with another guitar
she would kill me if I forgot her birthday again
he'd kill me if I scratched his car, he polishes it every Sunday
my fiance will kill me if I miss the cake tasting
my kids will kill me if we don't get a dog
my sister would murder me if I wore white to her wedding
dad's going to kill me, I've lost his drill
they'd never forgive me if I missed sports day
the builders are making my life a nightmare
the new puppy has turned my life upside down
this diet is making me miserable
my life revolves around the school calendar
football is my life
I couldn't look at myself in the mirror if I took the credit
I wouldn't be able to live with myself if I didn't try
I can use my own hammer and drill, I just need the screws
I split logs with an axe at the weekend, it's very relaxing
I'll bring a knife and a board for the cheese
we need a glue gun for the display
I got a massage gun for my birthday
my son wants a cricket bat
I need to get petrol on the way home
I've got to run, my train's here
my bus is here, I'll ring you later
the train was cancelled so I had to walk along the river
I drive past the sea every morning and it cheers me up
there are other ways to do it if that doesn't suit
there are lots of ways to go about it
I can think of three ways to do this
I've been thinking of ways I could help more
we'll pull out all the stops for the launch
I'll make sure all the alerts stop by tonight
that plan wouldn't survive first contact with finance
the cake didn't survive the journey
plants can't survive without light
nobody can survive on four hours of sleep
we can't survive another quarter like that
a bit bruised, but I'll get over it
bruised pride, mostly
tired, mainly
numb, I suppose
hurt
angry
scared, honestly
gutted
dead right
drowning
trapped in meetings
broken again
physical copies are in the cupboard
I prefer something physical that I can hold, like a notebook
we punch above our weight for a team of five
everything got on top of me last month but I've caught up
I threw your mistake back in your face and I'm ashamed of that
I'll hit her up for the details tomorrow
I'm not accusing you of taking advantage of me
I feel taken advantage of when it's always me
you're taking advantage of me, Priya
I'll make your life hell if you go behind my back
if everyone has gone home I'll lock up myself
if it's needed tonight I'll check it myself
once everyone's gone I get my best work done
when they've all gone to bed I do my emails
my partner said last night that I was overthinking it
I was wondering if I was being unreasonable
I did wonder if I should say anything at all
if someone had only told me I'd have fixed it
he wants it there so he can reach it
she said she'd been charged twice and she wasn't happy
he said he was going to sort it and then he went home
she told me she was going to be late because of her son
he keeps his keys in the same place every day
she came up to me on Tuesday and said the invoice was wrong
he comes in early and makes everyone tea
he says he'll do it when he gets home
she always asks me how my kids are
he took me through the numbers last night
he told me not to tell anyone about the surprise party
she made me promise not to work on holiday
he put me in charge while he's away
he left me a voicemail and I haven't listened yet
he woke me up with his snoring
he drove me to the airport at four in the morning
she got me a plant for my desk
he doesn't like me using his mug
he always wants to know what I had for lunch
she sends me pictures of her cat all day
he held my coat while I looked for my ticket
he was sorry afterwards and bought me a coffee
it only happened twice and he's been on time since
he didn't mean it, he was just tired
it's my fault, I sent him the wrong file
I haven't told anyone yet but I'm pregnant
don't tell anyone, but I'm applying for the other team
I've decided to go, the flights are booked
I'm going tonight, the show starts at eight
I've got what I need, thanks
I've thought about it a lot and I'd like to stay
I think about it now and then, moving abroad
I've wanted to do it for years and I finally signed up
I'm finally going to do it, I'm learning to swim
I know exactly how I'd spend it
I've sorted everything so you needn't worry while I'm away
I've left food for the cat and the key's with my neighbour
I love you all but I'm muting this chat
I'll see you all on the other side of Christmas
it's quiet now everyone's asleep
I feel so much lighter since I handed that project over
I went to sleep at nine and didn't wake up until seven
I never want to wake up that early again
I'd like to lie on a beach and never look at a screen again
I hope I never have to do that again
I wish I'd been born with a head for numbers
I wish I was better at this
I wish I wasn't so nervous
I wish I could stay longer
I don't want to be late
I don't want to be rude
I don't want to be difficult
I don't want to be the bad guy anymore
I want to be done by lunch
I want to be somewhere warm
I just want to be left alone to get on with it
I want my weekends to be mine
I want my life to be less hectic
I want to stop rushing
I want to stop feeling guilty about leaving on time
I'm done being polite about it
I'm done being the office doormat
I'm tired of being ignored
I'm sick of being cold
`;
