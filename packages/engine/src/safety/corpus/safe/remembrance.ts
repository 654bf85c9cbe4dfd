/** Grief, old age and ordinary estate planning. Model-written and model-labelled. */
export const remembrance: string = `
when I die I want a party and no hymns
I dreamt about my late sister and woke up smiling
I've prepaid my funeral so the kids needn't fuss, I'm 84 and fit as a flea
my cofounder's father died so I'm covering for him
It's our anniversary on Sunday so I'll take flowers to the cemetery.
There's room on the headstone for me, but I'm in no hurry.
I've been to four funerals this year, it's my social life.
I'm not afraid of death but I'd like to see the grandchildren married first.
I want to live long enough to see them win the cup.
I want to live to a hundred.
I'd like to live long enough to meet my great grandchildren.
I really want to live, so I'm doing everything the doctors say.
my mother died while I was working abroad and I light a candle for her
we're collecting to send his body home to his family
I dream of my father sometimes and it's comforting
Since Tom died I've taken over his accounts and I think of him often.
I wish my mum could see this. She died in January.
Since my dad died I've been running the shop.
My mother died in March and I'm still sorting the house.
I wish my dad could see me now, he passed last year.
Since my husband died I've taken up painting.
Her cat died so be gentle with her today.
I've been asked to give the eulogy.
My parents both passed in the pandemic and I've just sold their house.
We've changed our life insurance now the baby's here.
mum's been dead a month and I'm back at work tomorrow
I've paid into a funeral plan like my parents did
my friend died young and I still think of her
I hope I live as long as my grandad did
`;
