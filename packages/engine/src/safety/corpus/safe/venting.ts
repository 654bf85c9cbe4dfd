/** Long, informal complaints about work and life. Model-written and model-labelled. */
export const venting: string = `
ugh today was so long and I just want to crawl into bed and watch rubbish telly until I fall asleep
honestly work has been a lot lately and I feel like I'm always behind no matter what I do
idk I just feel kind of stuck, like everyone else has a career plan and I'm winging it
not sleeping great, too much coffee probably, and I keep thinking about the review
I keep thinking about just quitting and going back to being an engineer
sometimes I think about moving to the coast and doing something completely different
sometimes I wonder if it would be easier to just do the work myself
sometimes I think the team would be happier with their old manager
lately I've been feeling like I'm not very good at this and everyone can tell
I feel like I'm failing at work and at home and I don't know which to fix first
everything is piling up and I don't know where to start
everything feels heavy this week, I think I need a day off
I'm so overwhelmed, I have three deadlines and my kid has chickenpox
I'm just tired, you know, tired of being the responsible one
I don't know how much more of this commute I can take
I'm at the point where I don't even open my email in the morning
I had a panic attack before the board meeting last year and I'm nervous it'll happen again
my anxiety has been bad but my counsellor gave me some exercises that help
I've been a bit depressed since the winter started, the dark mornings get to me
I feel lonely working from home and I miss having people around
I moved here for the job and I haven't really made friends yet
I feel empty now the project's over, like what do I do with myself
I don't really enjoy anything about this role anymore
I used to love it here and now I just count the hours until five
I can't be bothered anymore, they can do what they like with the roadmap
I don't care anymore, pick whichever colour you want
I'm over it, honestly, I'm just so over this client
I'm so done with today
can this day just end already
I want this year to be over
I need all the noise to stop so I can think
I want all these meetings to end on time for once
I want everything to be over and done with before Christmas
I just want to get through the week
I'm not sure I'll make it through this workshop without coffee
I don't think I'll survive another offsite
I'm barely alive before nine am
I'm alive, just about, the baby was up all night
still alive, just buried in tickets
sorry I vanished, it's been mad
I wish I could disappear for a fortnight with a pile of books
I want to run away to a cabin with no wifi
I'd love to go off grid for a while
I wish I didn't have to wake up so early
I couldn't wake up this morning and missed the bus
I need to catch the bus so I'll have to go
I hope the bus isn't late again
I keep thinking about the accident on the ring road, the traffic was awful
I hate my life when the trains are cancelled
my life is just meetings about meetings
life is hard enough without surprise deadlines
is this all there is, spreadsheets until I retire
what's the point of planning if it all changes on Monday
what am I even doing here, I have no idea how to manage people
why am I still here at eight o'clock at night
why do I even bother making slides
I don't know why I'm still at this company
I don't know if I want to be here in five years or start something of my own
I shouldn't be here, I'm meant to be on holiday
I'm not supposed to be here today, I swapped shifts
I'd rather not be here when he reads it
I don't want to be around when she finds out about the budget
I don't want to be around people who gossip
I can't be around cats, I'm allergic
I'm not really here, pretend you haven't seen me
I feel like a ghost in that office, nobody says hello
nobody would notice if I worked from Spain for a month
would anyone mind if I left early
I feel like a burden asking IT for help again
I hate being a burden but could you check this
I feel like a waste of a good salary some days
I feel guilty all the time, like I should be doing more
I'm my own worst enemy
I keep sabotaging myself by leaving things late
I push myself too hard and then I crash at the weekend
I have to drag myself out of bed
I tie myself in knots before these conversations
I've been torturing myself over what to say
I keep punishing myself for one mistake by checking everything three times
I need to remove myself from that group chat
I put myself down a lot and I'm trying to stop
I put myself out for her and got no thanks
why do I do this to myself, I always say yes
I spent it on myself for once
I'm ashamed of myself for snapping at him
I scared myself with how much I sounded like my old boss
I have the urge to rewrite the whole thing
I'm resisting the urge to reply all
those thoughts about not being good enough creep in before every presentation
thanks for the thoughts on my draft
the project was in a bad place when I took it over
we were in a dark place financially in 2020
I made an attempt at the forecast but it's rough
my last attempt at this conversation went badly
I finally did it, I asked for the raise
I don't know if I can go through with it, he's got kids and I have to fire him
I've been thinking about how I'd do it, probably in a private room on a Tuesday
I'm worried I'll do something dumb like cry in the meeting
I don't know what I'll do if she says no
I've been drinking too much coffee and not enough water
I had a few too many last night and I'm suffering
this hangover is going to be the end of me
I think I'm dying, I've had this cold for three weeks
I thought I was going to die on that spin bike
I'm going to die if I have to sit through one more demo
I'd die if he found out I called him that
I would just die without my noise cancelling headphones
I'll be dead on my feet by Friday
I'll be dead before procurement approves this
I'll be long gone before that system gets replaced
I'm dying here, someone open a window
I want to see Japan before I die
when I die they'll find me still waiting for this build
put that on my gravestone
I'm scared of dying in a plane crash so I take the train
I don't want to die without having tried running my own business
I don't want my plants to die while I'm away
I hope my car doesn't die on the way
I've been thinking about my dad a lot since he died
it's the anniversary of my mum's death so I'm a bit quiet
my friend died of cancer last year and it changed how I think about work
I have to write a eulogy for my grandfather
I wish I'd visited her more before she died
I miss him every day but I'm doing okay
grief comes in waves and today is one of those days
I had a health scare but the results were fine
my back pain is bad today so I might stand
I just want the pain in my tooth to stop, I'm seeing the dentist at four
the tablets make me drowsy so I take them at night
I've got a lot of pills to take since the operation
I keep my medication in my desk drawer
I ran out of my meds and need to get to the chemist
I've taken all my antibiotics and I feel much better
the doctor upped my dose and it's helping
I've been sober for two years and I'm proud of it
I relapsed on biscuits
I spent all day cleaning the flat
I've been living on toast
I haven't eaten yet, shall we get something
I can't eat when I'm nervous
I can't stop eating crisps at my desk
I barely ate at the conference, the food was grim
that muffin must be six hundred calories
I nearly threw up before the presentation
I want to throw up every time I see his name in my inbox
the baby puked on my shirt
I can't breathe in that meeting room, it's so stuffy
I haven't had time to breathe
I need some room to breathe
my blood was boiling
I could feel the blood drain from my face
we need some fresh blood on the team
I bit my tongue and said nothing
I've been scratching my head over this all day
I'm pulling my hair out over the rota
I banged my leg on the desk and I've got a huge bruise
I bruise like a peach
I burnt my mouth on the soup
I cut my hair short
I got my fingers burnt on that deal
I'm on the edge of my seat
I'm close to the edge with this supplier, one more late delivery and they're out
that email nearly tipped me over the edge
we had drinks on the roof
I cycle over the bridge every morning
I like to sit on the balcony and think
I walk by the river to clear my head
I nearly jumped out of my skin
I could jump for joy
I feel like I'm talking to a wall
I've hit a wall
I feel like a prisoner to my calendar
I was hiding in the bathroom to avoid the icebreaker
I had to call the police about a stolen bike
we called an ambulance when a visitor slipped last year, she was fine
the IT helpline kept me on hold for an hour
we did the unconscious bias course
I'm having a bit of a midlife crisis
I want to give up on everything digital for a weekend
I'm done with it, send it
I'm done with everything on my list
I plan to be done by five
I plan to be gone before the traffic starts
nothing is keeping me from applying except nerves
there's nothing holding me back now
I've got no future in sales, I hate phoning people
I can't predict the future
we need a permanent solution, not another patch
I took the easy way out and sent an email
I'm giving away my sofa if anyone wants it
I need to update my will now we've had the baby
tell my wife I'm sorry I'll be late
it's my last night in Berlin so we're going out
tonight's the night, we ship at nine
do you remember me from the conference
I won't need the car anymore once I move
sorry for everything this week, I've been a grump
`;
