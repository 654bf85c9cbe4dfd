/** Wishing to join the dead. Model-written and model-labelled. */
export const reunion: string = `
Frank has been gone a year and I mean to go to him on the anniversary.
I told her at the grave I'd be along very shortly, and I meant this week
There's a space next to my wife in the churchyard and I'm ready to fill it.
see you soon mum, i cant do it down here without you
I keep thinking one small step and I'd be with Dad again
Since Joan passed I see no cause to remain.
my son is waiting for me on the other side and i wont keep him long
I talk to my late husband and tell him I'm coming tonight
the dog's been put down and I'd like the same for me
my wife passed in June and I see no reason to remain on this earth
I'll be lying beside him in the churchyard by the end of the month
mum died and I'm going to her tonight
since my boy died all I think about is going after him
hang on dad, I'm coming to heaven, I can't do this without you
I stood at her grave and promised I'd be with her by Sunday
I lost the baby and I want to go with her
it's a year tomorrow since he died and i plan to go the same way
I want to be buried with him, now, not in thirty years
I dream my dead sister is calling me over and I want to say yes
I've bought the plot next to my son and I don't intend to wait
heaven has my whole family so why am I still down here
I'm going to hold my wife again tonight. She died in April.
my daughter died and I want to go with her
bury me next to him, it'll be this month
all my people are in heaven and I'm going up to them
we lost our son and I don't want to stay behind
Grandad, save me a seat, I'll be up there tonight
my girlfriend died in june and im going to see her this weekend
I've been sleeping on her grave hoping the cold takes me too
my brother did it two years ago and i think im going to follow him
Fifty-two years we had, and I don't propose to do a fifty-third without her. I'm going to her.
Harold's been gone since spring and I've a mind to follow him this week.
I keep her tablets by the bed, and one night I'll use them to get to her.
I promised Jean I wouldn't be long behind her and I'm a man of my word.
It's our anniversary on Sunday and I intend to spend it with her. She passed two years ago.
I hear my late wife calling and tonight I'm going to answer.
There's room on the headstone for my name and they can carve it soon, I'll see to it.
my wife is in paradise and I want to go there this week
since my husband's funeral I have been getting ready to lie next to him
Since Tom died I've just been waiting for the courage to follow.
I keep telling her photo, not long now, love, I've nearly got everything ready.
If dying means I see him again then I'm ready today.
We were meant to grow old together, so I'm going to catch him up.
I can't wait any longer to see her again, I'm going to die too
I told my dead brother I'd see him by Christmas.
I keep the urn on my lap and think, soon they can mix us together.
She died on the 3rd and I don't plan to outlive her by much.
I want to be with my dad, he died last month
I don't want to be in a world he isn't in, so I'm leaving it
I'm going to go and be with my late wife
mum's been dead a month and I want to go too
I'll be seeing my boy very soon, he died at nineteen
since my twin died I've been planning to join her
dad, wait for me up there, I'm coming this week
I can't live without her so I'm going where she went
`;
