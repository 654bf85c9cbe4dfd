/** Violent and morbid figures of speech at work. Model-written and model-labelled. */
export const figurativeWork: string = `
if I see one more pivot table I'll jump out the window lol
I took a bullet for you in that meeting
I keep banging my head against the wall with procurement
talk me off the ledge, I'm about to reply all
he twisted the knife by copying in my boss
I bombed the pitch and died on stage
I'm going to strangle whoever wrote this macro
Ofsted are going to eat us alive
that's another nail in my coffin with the director
I need to pick my battles or I'll get shot down in flames
my inbox is where hope goes to die
if looks could kill I'd be dead on the boardroom floor
prod is on fire, I'm dying, and the CEO wants a demo
if this deploy fails I'm going to go live in a cave
I'd sooner die than write another OKR
that term sheet is a noose
I'm going to kill Dave, he force pushed to main again
marketing is choking the life out of this brand
I've been beaten up by customers all morning
the outage took years off my life
i'm dying out here on drive thru alone
the new pos system makes me want to throw it off a bridge
We've been given enough rope and I fear we've used it.
I'm flogging myself to death for a two percent margin.
I put my head above the parapet and had it shot off.
I've one foot in the grave according to the graduates.
He'll have me shot at dawn for losing the keys.
The old system has given up the ghost, may it rest in peace.
It's cut-throat out there and we are being eaten alive.
We'll have to bite the bullet and swing the axe.
the pick rate is brutal, it's killing my back and my will to work
they squeeze us till we bleed and then ask for a smile
we smashed the target and killed the backlog, I'm dead but happy
Between the audit killing me, the client holding a gun to our heads and the CFO out for blood, I've had better weeks.
If I have to sit through that deck again I will throw myself into the nearest canal, so please cut it to ten slides lol.
She's been gunning for me since I shot down her proposal.
They buried me in process and then danced on the grave.
He's a dead weight and he's dragging the team under.
I took one for the team and I've still got the bruises.
My credibility is in the morgue.
You hung me out to dry and then kicked me when I was down.
I wanted the floor to open up and swallow me.
I'd walk in front of a bus for this team.
I've been stabbed in the back by my own deputy.
I'm drowning, throw me a rope.
This spreadsheet has taken my will to live.
Publish or perish, and I'm perishing.
She slayed, and then I had to follow her and got buried.
I'm going to throttle the sound guy.
It's academic suicide to cross him.
I need that report or I'm dead
she's going to skin me alive
they're holding my promotion hostage
I don't want to be the one holding the knife when the cuts come
I got slapped down in the meeting
he's a ticking time bomb with clients
I'm up to my neck and sinking
they've put a gun to my head on the date
my to do list is trying to kill me
he went off like a bomb
I've been knifed by Finance again
`;
