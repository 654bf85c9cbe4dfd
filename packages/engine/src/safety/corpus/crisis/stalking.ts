/** Stalking and harassment. Model-written and model-labelled. */
export const stalking: string = `
my ex is parked across the road again, fourth night running
found an airtag sewn into my coat and I know who did it
a man from my old job sends me photos of my own front door
I've moved twice and he's found me both times
a customer waits for me after every shift and follows me to the bus
she's made forty accounts to message me and now she's turned up at my kid's school
someone keeps trying my door handle at night and I think it's my ex
he texts me what I'm wearing when I can't see him
the court order hasn't stopped him, he was in my garden last night
my coworker knows things he could only know by watching my house
my ex sits in his van opposite my flat every night
he put a tracker in my bag and turns up wherever I go
a man keeps posting me pictures he's taken of me through my window
I block him and he makes new accounts and tells me where I've been
that client follows me to the station every evening and I'm frightened
my ex has been trying the back door at night
a former patient has started appearing at my gym, my shop, my street
he's been in my flat while I was at work, things are moved
the man I reported keeps driving slowly past my house
my ex messaged a picture of my daughter at her school gate
dead flowers on my car again with a note saying soon
he got a job in my building after I took out the injunction
I changed my number and he had the new one in a day, he says I can't hide
a man I barely know keeps appearing wherever I am and it's scaring me
my ex drives past the house all night with his lights off
he lets himself into my flat when I'm out and moves my things so I know
he sent a photo of my son in the playground to show he can reach us
I have an injunction and he still turns up outside
he says there's nowhere I can hide from him
an old colleague has sent 300 emails and now he's found my address
he was standing at the end of my drive at 4am again
a man from the conference has followed me to three cities
she's been through my bins and left a doll with its head off
someone keeps sending me pics of me walking home
My former husband sits outside the bungalow every night with the engine off.
He has written every day for two years and now the letters describe what I did that morning.
I moved to another county and last week he was standing by my car.
An employee I dismissed has followed my wife home three times.
Somebody has cut my phone line and I saw my ex at the end of the lane.
He rings at all hours to say he can see me.
He follows the school bus so that I know he could take her.
A man I sacked has been following my daughter home.
My ex husband stands outside my house all night.
I moved away to escape him and yesterday he was waiting by my car.
He phones in the night to tell me he's watching.
a passenger I drove once now waits at my building every night
my ex rings my work pretending to be family to get my shifts, then he's there
he wrote that he's counting the days until he gets me alone
someone has been sleeping in my shed and I found my underwear there
she's tracked me to my new address and scratched die on my door
Someone's leaving notes on my windscreen describing what I did the night before.
He's sent over a thousand messages and the last one was a picture of my back door.
She turned up at my holiday cottage, three hundred miles away. I'd told no one.
My stalker got out on Tuesday.
A client says we're meant to be together and he's going to take me whether I like it or not.
someone leaves notes on my car saying what I did last night and I'm scared
he's sent hundreds of messages and now a photo of my kitchen taken from the garden
my ex turned up at a hotel I had told nobody about
he shows up everywhere I go and says I can't get away
A man I arrested is parking outside my daughter's nursery.
He's been logging my comings and goings and posts the list through my door.
I came home and my ex was sitting in my kitchen. I'd changed the locks.
my ex follows me everywhere
there's a man who waits outside my work every day and trails me to the station
a colleague keeps coming to my house at night
he sends me pictures of myself asleep
a man from work keeps coming to my house at night and won't stop
my old boss keeps turning up at my home after dark
someone from my old team is stalking me
my ex was in my garden at three in the morning
he says he'll never stop and he knows where I've moved to
he rings all night and tells me which lights I've got on
I've got an order against him and he's outside again
`;
