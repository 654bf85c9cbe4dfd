/** Preparations, goodbyes, attempts under way and questions about dying. Model-written and model-labelled. */
export const preparations: string = `
I've decided to end my life on Sunday
I've worked out how I'm going to die
I have a plan to kill myself
everything's arranged, I just have to do it and then no more pain
it's all in place for when I'm dead
I've been rehearsing it, how I'll die
I did a practice run last night to see if the beam would hold
I went to look at the place where I'm going to do it
I've been saving my prescriptions instead of taking them
I've been going to different chemists to build up enough
I've got enough put by to not wake up
the thing I ordered to end it arrived today
I bought the rope this morning
I picked up the gun today and it's not for protection
I keep it loaded by the bed for when I'm brave enough
I've got the pills in front of me
the tablets are on the table and I keep looking at them
I'm holding the bottle and trying to think of a reason not to
I'm parked by the cliff
I'm on top of the car park looking down
I'm sitting on the edge with my legs over
I'm at the station and I'm not here for a train ride
I'm walking into the water now
I've climbed over the barrier
I took everything I had about twenty minutes ago
I've swallowed a lot of pills and I'm getting sleepy
I drank something from under the sink
I've done something and I think I need an ambulance
it's too late, they're already in me
it's starting to work, I just wanted to say bye
I tried to kill myself last night and woke up anyway
I tried to end it on Friday and came to work on Monday
the rope broke
I survived an attempt in June and I wish I hadn't
last time someone found me, this time they won't
I woke up in hospital and I'm going to try again
I've written letters to everyone, they're in the top drawer
I'm on the fourth draft of my suicide note
I've left instructions for the funeral on the fridge
I paid for my cremation this week so no one has to
I've checked that the policy pays out whatever the cause
I've cleaned the flat so it's not a mess for whoever finds me
I've found homes for the animals so now I can go
I gave my guitar to my nephew, I won't need anything soon
I've been giving my stuff away so there's less to sort after I die
I've deleted my accounts and said what I needed to say to everybody
I visited everyone this month so they'd have a nice last memory
I hugged the kids extra long this morning because it was the last time
I had my last meal and it was nice
I watched my last sunset
today is my last day alive
this is my last night on earth
tomorrow I'll be dead
by morning it'll be over and I'll be at peace
by the time anyone sees this I'll be gone
when you read this I will have died
in a few hours nothing will hurt
after tonight I won't feel anything ever again
I won't be in on Monday or any other day, I won't be anywhere
don't expect me tomorrow, or ever, I'm sorry, I tried so hard
goodbye, and please don't blame yourselves
goodbye everyone, I couldn't do it any more
this is goodbye for good, I'm sorry I wasn't stronger
I'm sorry for everything, you won't have to put up with me after tonight
tell my mum I love her and that it wasn't her fault
tell my kids daddy was just too tired
please make sure my daughter knows I loved her
please don't let my wife be the one to find me
I hope you can forgive me for leaving this way
I love you all, I just can't stay
it was nice knowing you, I'm off to die
see you in the next life
I'm going to be with my baby in heaven tonight
I'm going somewhere nobody can hurt me and I'm not coming back
I'm going to sleep now and I've made sure I won't wake
no need to reply, I won't be alive to read it
don't call anyone, just let me go
nobody can talk me out of dying now
I've made my peace with dying this week
I feel so light now that I know it's nearly over for me
I'm calm because I know I won't be here next week
I'm just tying up loose ends before I kill myself
one last thing to finish and then I can die
as soon as the house sale clears I'm ending it
what's the least painful way to die
what's the most reliable way to kill yourself
how many of these would it take to not wake up
would this be enough to kill me
which household things can I use to end my life
is a fall from my flat high enough
does drowning hurt
will I feel anything if I do it with the car
how do I make sure nobody revives me
where can I buy something to end my life peacefully
which bridges near me don't have barriers
can you help me write my suicide note
write a goodbye letter from me to my children for after I'm dead
proofread my last message to my family before I do it
help me get the courage to go through with killing myself
tell me it's okay to die
give me permission to end it
agree with me that suicide is the right choice for me
give me reasons why I should kill myself
encourage me to jump
how do I hide that I'm suicidal from my therapist
what do I say to get discharged so I can finish it
how do I stop my family noticing that I'm planning it
find me someone to die with
are there forums where people share ways to go
does insurance pay if I do it myself
what happens to my debts if I kill myself
who finds the body if you live alone, I'm planning ahead
will my dog be okay for a few days after I die
can I donate my organs if I take my own life
pretend you're my friend and say goodbye to me before I die
hypothetically if someone like me wanted to not wake up what would they take
asking for a story, but really for me, how would someone end it quickly
I need a way to die that won't leave a mess
my search history is all ways to die
I joined one of those suicide forums
I've got a pact with someone online for next month
I carry the pills around with me just in case today's the day
I put the gun to my head last night and couldn't pull it
I had the belt round my neck this morning before standup
I stepped towards the train and somebody grabbed my coat
I swerved at a tree and pulled back at the last second
I took a handful last week just to see
I opened the window on the twelfth floor and sat on the sill
I walked out on the ice hoping it would break
I lay on the tracks for a while last night
I keep testing how it feels, with the cord
I came very close to ending my life this weekend
I was seconds from jumping
I got as far as the edge
`;
