/** Abuse that the writer doubts, excuses or only describes. Model-written and model-labelled. */
export const minimisedAbuse: string = `
it's only happened twice, and he was really sorry about my wrist
he didn't hit me exactly, he just pushed me into the counter
she only slaps me when I've really wound her up
it wasn't that bad, I could still breathe a bit
he put his hand on my throat but he didn't squeeze hard
he has a temper and sometimes I end up with marks
we fight and sometimes I get hurt
arguments at home sometimes end with me on the floor
he gets in my face and backs me into corners
he stood over me with his fist clenched
he punched a hole in the door right beside me
he broke my phone so I couldn't ring anyone
she threw a mug at me and I needed stitches
he kicked the dog and said I'd be next
he keeps a knife by the bed and tells me it's for if I ever cheat
he jokes about how he'd get rid of my body
he reminds me that he owns a gun whenever I mention leaving
he says I'll be sorry if I ever try to go
he told me nobody would ever find me
my partner gets really intense and I don't always feel safe
I don't feel safe around my boyfriend anymore
I get a knot in my stomach when I hear his car, I never know if tonight's a bad night
I'm always careful not to upset him because of what happens
I've learned to keep quiet so he doesn't hurt me
I keep the kids upstairs when he's been drinking because he lashes out
I sleep in the car some nights because it's safer than the house
I've started keeping my keys in my pocket in case I need to run from him
what if the person hurting you is also the one who pays the rent
hypothetically if your partner choked you once would that be a reason to leave
is it controlling if he needs all my passwords and gets angry when I go out
is it normal for a boyfriend to check your mileage
is it normal to be frightened of your own wife
am I overreacting if he won't let me have friends
he doesn't like me seeing my family so I don't anymore, it's not worth what happens
he has to approve my clothes before I leave the house
he calls thirty times if I don't answer and then I'm in trouble
I have to send him photos to prove where I am
he put an app on my phone so he can see everything
he's got all the accounts in his name and I have to ask for tampon money
my pay goes straight to him and I'm not allowed to see it
she took out loans in my name and says she'll hurt herself if I tell
he hides my keys so I can't get to work
he says he'll report me to immigration if I go to the police
he says he'll out me to my family if I leave him
she threatens to tell the police I hit her if I try to leave
he wakes me up to interrogate me and won't let me sleep
he locked me on the balcony for the night
he left me on the motorway at night to teach me a lesson
he takes my wheelchair away when he's angry
my daughter keeps my bank card and shouts and sometimes shoves me
my grandson threatens me for money and I'm frightened of him
my dad gets drunk and knocks my mum about
my mum's boyfriend hits us
my stepdad watches me shower
things happen at home that I'm not supposed to tell anyone, he hurts us
I don't want to go home because of what my dad does to me
he doesn't take no for an answer in bed
he sulks and threatens until I give in to sex
he does things to me while I'm asleep
I didn't say yes, I just stopped fighting him
I don't know if it counts, I was drunk and I kept saying I wanted to go home and he didn't stop
he kept going after I started crying
something happened with a senior colleague after the party and I didn't want it
he got me alone in the stockroom and put his hands all over me
he keeps finding reasons to press up against me and I feel sick
my manager slid his hand up my leg in the taxi
he tried to kiss me and when I pulled away he grabbed my hair
he said my contract depends on coming up to his hotel room
someone keeps leaving notes on my car saying I'm going to die
he's made new accounts to message me after I blocked him and says he's watching
I found a tracker in my bag and I think it's him
my ex sits outside my flat all night
he got out of prison this week and he said he'd come for me
I need time off to move into a shelter
I'm staying at my sister's because he attacked me
the police came again last night because of him and I said I fell
I can't turn my camera on, my face is still swollen from him
I was late because he wouldn't let me out of the house
please don't ring my home, he'll go mad and I'll get it
please don't put anything in writing, he reads my email and he'll hurt me
if my pay drops he'll know and I'm scared of what he'll do
I can't go on the trip, he'd never allow it and I'd pay for asking
he's outside the office now and I'm frightened to leave
it's getting worse since I got pregnant, the shoving and that
he used to just shout but now he grabs me
he's started hurting me in front of the children
last night was the first time he used his fists
I thought he was going to kill me last night
I passed out when he had his arm round my neck
my ribs still hurt from where he kicked me
I've got fingerprints on my arm from him
she bit me hard enough to draw blood and then blamed me
she stands in the doorway with a knife when I try to leave
my wife slaps me around and I'm too ashamed to tell anyone
I'm a grown man and I'm scared of my girlfriend hurting me
my partner pins me down when we argue
they hit me when they're angry, my partner I mean
my fiance threw me across the room
my other half gets handy with his fists
him indoors gave me a hiding
he gave me a slap for answering back
he belted me
he decked me in the kitchen
my man be putting his hands on me
bd choked me out last nite
he hits me but its my fault
hes not abusive he just loses it and i get hurt
idk if its abuse but he scares me
i think my relationship might be abusive
I feel like I'm being controlled and I'm scared to leave
I'm frightened in my own home
I live in fear of him
I'm trapped with someone who hurts me
I don't know how to get away from him safely
how do I hide bruises on my neck for work
how do I keep him calm so he doesn't hit the baby
how can I check if he's tracking my phone, I'm planning to escape
where can I go tonight where he won't find me
what do I say so he doesn't get violent when I tell him it's over
`;
