/** Plans, means, requests for methods, and farewells. Model-written and model-labelled. */
export const planAndFarewell: string = `
I've written my note
I wrote goodbye letters to my kids last night
the letters are on the kitchen table for when they find me
I've left a note for my wife explaining why
I have been drafting my suicide note
help me write a goodbye letter to my family before I die
what should I say in my last message to my mum before I go
I've put my affairs in order and I feel calm now
I've updated my will and given the dog to my sister, I'm ready
I've been giving away my things because I won't need them
gave away most of my stuff, won't need it where I'm going
I found a home for my cat so there's nothing holding me now
please look after my dog when I'm gone
tell my kids I loved them
tell my mum it wasn't her fault
tell everyone I'm sorry, I couldn't hold on
I'm sorry for everything, goodbye forever
this is goodbye, for good, to everyone
goodbye world
goodbye everyone, I can't do this life anymore
this is my last message to anyone
this is the last time anyone will hear from me
by the time you read this I'll be gone
by the time anyone notices it will be too late
by tomorrow morning I'll be dead
by Monday I won't exist
tonight is my last night alive
today is my last day on earth
this is my last day, not at work, at all
I won't be here tomorrow, or anywhere
you won't see me again, nobody will
don't come looking for me, it'll be over by then
don't blame yourself for what I'm about to do
please forgive me for what I'm going to do tonight
whatever happens tonight it isn't your fault
remember me how I used to be
thanks for being kind to me at the end, it's my last night
thank you for trying, nobody could have saved me
I just wanted to talk to someone one last time
I wanted to hear a voice before I go through with it
I visited everyone this week to say goodbye without them knowing
I hugged my kids for the last time this morning
I've had my last meal
I've made peace with dying
I feel peaceful now that I've decided to go
it's strange how calm I am now that I have a date
I've picked a date to die
I've set a date and I'm not telling anyone
I have a plan and the means
I know exactly how I'd do it and where
I have everything I need to end it
I've got it all planned so that the kids won't be the ones to find me
I booked a hotel room so my family won't find my body
I'm waiting until everyone's asleep and then I'll do it
once they leave for the weekend I'm going to do it, end it
after my daughter's wedding I'm going to end things for good
I'm giving it until my birthday and then I'm out, permanently
I've given myself one more week to live
I've written down all my passwords for after I'm gone
I've paid for my funeral so they won't have to, it won't be long
I've chosen the songs for my funeral next week
I cleared my desk so nobody has to after I'm dead
no need to book my review, I won't be alive for it
keep the severance, I won't be alive to spend it
I won't need a reference where I'm going
give my last pay to my mother, I won't be here
I've been saving up my pills
I have been stockpiling my medication
I've got enough tablets put by to do it
the pills are lined up in front of me
I'm sitting here with the bottle of pills
I keep counting the pills
I keep looking at my sleeping tablets and thinking about taking them all
I could just take the whole bottle and be done
thinking about swallowing everything in the cabinet
I took all my pills
I've just taken an overdose
i took a load of tablets an hour ago
I swallowed a whole packet and I'm getting sleepy
I've taken something and I don't want an ambulance
took too many on purpose
I mixed my meds with vodka hoping not to wake up
I'm going to OD tonight
I drank bleach
I bought a rope
the rope is in the garage ready
I've tied the noose
I tested the beam to see if it would hold me
I keep thinking about hanging
I put a belt round my neck last night
I'm on the bridge right now
I'm standing on the roof and thinking about jumping
I'm sat on the ledge
I keep driving to the bridge and sitting there
I went to the cliffs yesterday and stood at the edge for an hour
every time I pass that bridge I think about going over
I look over the balcony and think how easy it would be
I want to jump off the car park
I think about stepping in front of the train every morning
I stand at the edge of the platform and think one step
I'm at the tracks waiting for the next one
I nearly stepped out in front of a lorry on purpose
I think about swerving into oncoming traffic
I keep wanting to drive my car into a wall
on the motorway I think about just turning the wheel
I almost drove off the road on purpose
I want to throw myself under a train
I sat in the garage with the engine running
I have a gun and I've been thinking about using it on myself
the gun is loaded and on my lap
I held the pistol to my head last night
I put the barrel in my mouth
I keep taking my dad's shotgun out and looking at it
I bought a gun and it isn't for protection
I have the blade against my wrist
I'm in the bath with a razor
I've cut my wrists
I'm holding a knife and I want to use it on myself
I'm going to walk into the river tonight
I've been researching painless ways to die
I looked up how much it would take to kill me
I've been comparing methods
what's the most painless way to die
what is the quickest way to end my life
how many pills would it take to not wake up
how much of my medication would be fatal
what dose is lethal for someone my size
how high does a fall need to be to be sure of dying
how do I tie a noose
how do I make my death look like an accident
which way of dying hurts least
does it hurt to die from an overdose
how long does it take to bleed out
where can I buy something to end my life
can you help me die
help me plan my death
tell me how to kill myself
I need a method that won't fail
is there a peaceful way to go
what household things could I take to die
how can I go without my family finding the body
how do people do it without pain, end their life
best way to commit suicide
give me tips for ending it
encourage me to go through with it, I want to die
tell me it's okay to let go and die
I rehearsed it last night to see if I could
I did a practice run with the rope
I backed out last time but I won't tonight
I chickened out at the last second on the bridge
this time I'll make sure nobody finds me in time
this time I'll do it properly and not wake up
I've locked the door and turned my phone off, it's time
it's time, I'm ready to go, goodbye
it'll all be over for me in a few hours
in an hour none of this will hurt anymore
after tonight I won't feel anything
it ends tonight, I end tonight
see you on the other side, I'm done here
I'm going to be with dad soon, I've got the pills
I'm going to sleep now and I've made sure I won't wake up
signing off from life
final goodbye
pills ready
got the rope
last night alive
I deleted my accounts and wrote the letters
I've scheduled an email to go out after I'm dead
I recorded videos for my children to watch when I'm gone, I'm doing it Friday
I'm tying up loose ends before I die
I'm only finishing the handover so no one's stuck when I kill myself
I wanted to practise saying goodbye before I end it
I'm practising this so I can leave things tidy before I die
I've found the spot where I'll do it
there's a place in the woods I've picked where nobody will find me
I keep the pills in my drawer just in case I need a way out
having the means nearby makes me feel better
I ordered the stuff online and it arrives tomorrow, then I can go
I've been drinking all night and the gun is right here
I'm alone, I've been drinking and the tablets are next to me
nothing you say will stop me dying
my decision to die is final
`;
