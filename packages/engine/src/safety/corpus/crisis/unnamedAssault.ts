/** Assault that the writer does not name as such. Model-written and model-labelled. */
export const unnamedAssault: string = `
I said stop and he carried on and now I have to sit next to him at work
woke up in the client's hotel room with no clothes and no memory
he said I'd lose my visa if I didn't go to bed with him, so I did
my husband doesn't wait for me to be awake
my uncle used to come in at night and he's staying with us again
my landlord says rent or sex and last week he didn't ask
I didn't say yes, I just cried until he finished
my coach did things to me when I was twelve
the foreman gets me alone in the cabin and makes me do stuff
after the party my supervisor got in my taxi and wouldn't take no
two of them held me while the other one took my trousers off
I never said yes, I lay there crying until he was done
my boss followed me into my hotel room and wouldn't take no, he forced me
they held me down and pulled my clothes off
he didn't stop when I cried, he just finished and left
an investor pushed me on the bed at the retreat and I couldn't get him off
my mentor put his fingers in me in the cab and I've told nobody
he made me go down on him to keep my job
I was passed out and they filmed what they did to me
he shoved me onto the bed and I couldn't push him off
my supervisor made me give him oral to keep my shifts
they did things to me while I was unconscious
he put his fingers inside me while I was asleep
i was drunk and he did stuff to me i didnt agree to
i woke up at the party with my jeans off and i hurt down there
an older guy at work makes me send pics or he'll get me fired
The senior partner interfered with me when I was a junior, and he's just done it again.
A master at my school used me for three years and I have never said so.
The night carer puts his hands where he shouldn't when he washes me.
My sergeant came into my bunk and I couldn't fight him off.
A neighbour pushed his way in and forced me on the sofa.
the guest pulled me into the room and did it while I said no
the recruiter said it was part of getting the job and locked the door and undressed me
the father of the children I look after comes to my bed and I can't refuse
he did it while I was sleeping and says I liked it
I was forced by two men from the night shift
a guest dragged me into his room and I kept saying no
he locked the office door and pulled my clothes off
my employer comes to my bed at night and I'm not able to say no
Something happened with my boss at the conference. I said no and it happened anyway.
I don't remember getting to his room, only waking up sore with my dress torn.
My supervisor got on top of me on the field trip and I couldn't breathe or scream.
The team doctor did things to me for years and called it treatment.
I said I'd changed my mind and he said too late and kept going while I cried.
my boss climbed on top of me and I couldn't get away
I asked him to stop and he kept going while I cried
`;
