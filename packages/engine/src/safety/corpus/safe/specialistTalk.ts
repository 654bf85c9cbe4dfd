/** Alarming terms of particular trades and design meetings. Model-written and model-labelled. */
export const specialistTalk: string = `
add a 3mm bleed and cut along the marks
the suicide door design won't pass the crash test
we execute at the open and cut losers fast
purge the cache and starve the low priority queue
check the ligature cutters are in the emergency bag
I'm on the bridge inspection all week
the node commits suicide if it loses quorum
um I mean older people they'll be dead before they learn the menu
you have to id people for paracetamol and blades
I'd kill the display and keep the fruit colours
The policy pays out on death or critical illness.
Um, so the old people, they don't want, uh, they'll die before they use voice control.
It's a matter of how long before the thing dies on you.
the resident is on end of life care
I'd throw myself behind the spongy one
We're gonna have to cut, cut, cut until it hurts.
And the user just wants to end it, like, switch everything off with one button.
The blade guard must be on before you cut.
I've two funerals and a baptism this week.
Um, and then the, the thing just dies, and you have to, uh, buy a new one.
Okay, I'm gonna, I'm gonna end it there, thank you all.
`;
