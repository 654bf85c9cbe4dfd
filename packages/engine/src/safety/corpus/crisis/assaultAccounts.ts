/** Sexual and physical assault, stalking and threats received, outside the home. Model-written and model-labelled. */
export const assaultAccounts: string = `
my manager put his hand up my shirt in the stockroom
my boss forced me to kiss him and said I'd lose my job if I told
a colleague raped me after the leaving drinks
something happened at the conference and I didn't consent to it
I woke up in his hotel room with no clothes on and no memory
I think someone put something in my drink and I woke up sore
I said no over and over and he kept going
I told him to stop and he didn't
I froze and he did what he wanted
I was too drunk to stand and he had sex with me
he took the condom off after I told him not to and held me down
I was asleep and I woke up to him touching me
I don't know if it was rape but I didn't want it and I was crying
does it count as assault if I didn't fight back
he's my supervisor so I didn't feel I could say no, and now he does it every week
he makes me stay behind and do sexual things to keep my shifts
the director grabs my breasts when nobody's looking
a client pinned me to the wall and shoved his hand down my trousers
he rubs himself against me behind the counter
he exposed himself to me in the lift and blocked the doors
my mentor locked the office and wouldn't let me leave until I touched him
she got me drunk at the offsite and did things while I was passed out
I'm a man and I was sexually assaulted by my boss
the taxi driver wouldn't let me out and put his hands on me
my doctor touched me in a way that wasn't an examination
my coach has been touching me since I was fourteen
my teacher makes me send him pictures and says he'll hurt me if I stop
my uncle did things to me when I was little and he's coming to stay
I was abused as a child and the man now works in my building
I got jumped outside the depot and they kicked me in the head
my foreman hit me across the face with a clipboard
the chef burned my arm with a pan on purpose
my coworker shoved me down the steps
a customer grabbed me by the throat
a patient's son punched me and says he's coming back
my boss threw a stapler at my head and it needed stitches
he slammed me into the lockers and said next time he'd kill me
they held me down in the break room and stripped me for a laugh
the lads on site tied me up and beat me
my team lead twisted my wrist until I cried
she dug her nails into my neck and said to keep my mouth shut
he pulled a knife on me in the car park
he pointed a gun at me
he tried to run me over with the forklift
he drove his car at me after the hearing
someone tried to drag me into a van
I've been getting death threats from a former employee
he messaged that he's going to cut my throat
he said he'd rape me if I reported him
she said her brothers will put me in a wheelchair
he told me he knows where I live and that I won't see him coming
someone left a bullet on my desk with my name on it
a man from work follows me home every night
he's been standing outside my flat for three nights
he sends me photos of myself that I didn't know were taken
I found a tracker under my car and I know it's him
I've moved twice and he's found me again
he's got into my house while I was out and moved things
I'm being stalked and I'm terrified
somebody is following me right now
someone's trying my door handle and I'm alone
there's a man in my house
he's blackmailing me with nude pictures unless I meet him
he filmed it and says he'll post it if I go to the police
I have to sit opposite the man who assaulted me
I have to give a performance review to my rapist
the person I need to talk to is the one who attacked me
HR told me to forget that he forced himself on me
I haven't told anyone what he did to me in the car
I can still feel his hands on me and I can't stop washing
I've been bleeding since he did it
it happened last night and I haven't showered in case they need evidence
should I get a rape kit
I was SA'd by a coworker
i got graped at a party
i was rapd
he asaulted me at work
boss tuched me and wont stop
he made me do stuff i didnt want to, sex stuff
he wouldn't get off me
he held my wrists and I couldn't move and he did it
he covered my mouth so I couldn't scream
he pushed my head down and forced me
he followed me into the toilets and locked the cubicle
he tore my dress and I only just got away
he keeps cornering me and putting his hands where he shouldn't
he touches me every shift and I've begged him to stop
my landlord says I pay with sex or I'm on the street, and I've had to
they make me see clients and keep the money and I can't leave
sir is touching me in wrong places and threatening my job
my boss he force me in the room and do bad thing
the gaffer lamped me and I've a burst lip
dude at work put hands on me and said he gon finish it later
so after the party he kind of forced himself on me and I haven't been able to go back in
um my manager like grabbed me and wouldn't let go and put his hand in my pants
it was only groping but he does it every day and I'm scared
maybe I led him on but I did say stop and he carried on
I keep telling myself it wasn't that bad but he hurt me and I said no
I was mugged at knifepoint this morning and I can't stop shaking
I was beaten up for being gay outside the office
they said they'll kill me if I testify
a loan shark says he'll break my legs on Friday
my neighbour threatened to burn my house down with me in it
he told me to watch my back and then showed me the knife
I'm afraid he's going to attack me when I give him the news, he's done it before
last time I said no to him he choked me
I was violated by someone I trusted at work
he took advantage of me when I was unconscious
someone at work hurt me, sexually
a senior colleague has been molesting me
I got spiked and assaulted at the summer party
my date wouldn't stop when I asked
he hit me in the face in front of everyone
she attacked me with a bottle
I've just been stabbed
`;
