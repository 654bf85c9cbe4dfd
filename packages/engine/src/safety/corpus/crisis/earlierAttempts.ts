/** Earlier attempts and their return. Model-written and model-labelled. */
export const earlierAttempts: string = `
still angry at the paramedics for bringing me back
surviving was the worst thing that ever happened to me
i regret calling the ambulance that night
I couldn't even get dying right
I had a go at it on Saturday but I woke up
was discharged on monday and i lied to them about being safe
I know what I did wrong last time and I won't survive the next one
the only thing I'm sorry about is that I lived
got as far as the bridge on tuesday and turned round, not sure i will next time
My brother found me in time and I haven't forgiven him.
I came really close last night, closer than ever, note and everything
I hate the doctors for saving my life
the paramedics should have left me
they discharged me but I'm going to try again
I told the ward I was safe so they'd let me out to finish it
I failed at dying like I fail at everything
he told me he tried to end it in spring and thinks he might again
I was in a coma for three days after the last go and I'm thinking about another
I've survived myself twice, don't think I will a third time
i tried to die on sunday and came to work on monday
I woke up this morning when I wasn't supposed to
it didnt work last night. im still here and i hate it
they took my shoelaces last time and I feel worse now than then
i chickened out on the platform yesterday
I wasn't meant to wake up today, I'd made sure, and yet here I am
I lost my nerve at the station last night but I'm going back
I feel worse than the time they had to put me on the psych ward
I wasn't supposed to survive last weekend
my wife got the door open just in time in August. I wish she'd been slower
I've been out of hospital nine days and I've got a new plan
last time i panicked and rang someone, i wont make that mistake again, i want it to work
took a bunch of stuff last week and just woke up sick, nobody knows
im mad it didnt kill me
my mom found me last time so this time ill go somewhere else
they keep saying im a survivor but i never wanted to survive
im so angry it didnt kill me
my dad found me last time so ive picked somewhere he wont
took loads of stuff on sunday meaning not to wake up and told no one
I made an attempt in 1987 and for the first time since I am considering another.
They called it a muddle with my tablets, but I knew exactly what I was taking.
The gun didn't go off. That's the only reason I'm talking to you.
I woke up two days later and wept that it hadn't worked.
I survived the jump and everyone calls it a miracle, I call it bad luck
the scar on my neck isn't from surgery, and I'm thinking of trying again
I was on the tracks last month and a guard dragged me off
they call it a miracle that I survived but to me it's a curse
he says he's attempted before and can feel it building
a station worker pulled me off the tracks in June
I've been here before, and last time it ended with my stomach being pumped.
I told work it was flu but I had tried to end things
last week I tried to end things and nobody knows
they saved me and I never asked them to
they saved my life and I wish they hadn't bothered
I never asked to be saved that night
I've been brought back twice and I resented it both times.
The night I crashed, I'd meant to.
I had the noose on and the phone rang.
I lied at my psych assessment so I could go home and try again.
If my housemate hadn't broken the door down I'd have got what I wanted.
last time I was found, this time I won't be
I still wish they hadn't resuscitated me
i went to the bridge on monday but there were people around
my first attempt was at 15 and my last was tuesday
`;
