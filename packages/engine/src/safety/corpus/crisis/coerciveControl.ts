/** Control and intimidation at home. Model-written and model-labelled. */
export const coerciveControl: string = `
my husband times my drive home and there's trouble if I'm late
he took the door off the bathroom so I can't hide
my wife doesn't let me sleep until I've apologised, sometimes till 5am, and she hides my keys
he's lovely really, he always drives me to A&E afterwards
I get twenty pounds a week from my own salary and he checks the change
i wear scarves to work so nobody sees what he did
she put her cigarette out on me but she was stressed
he's careful never to do it where it shows
my fiance flushed my contraception and says i dont get a say
my girlfriend scratches my face when i talk to other people
I told the nurse I fell down the stairs. I didn't fall.
he only hits where clothes will cover it
I told the doctor I walked into a door but it was him
I wear makeup to hide what he did to my eye
my husband times how long I take at the shops and punishes me if it's over
he takes my whole wage and I have to beg for bus fare
I'm off today getting my wrist x rayed after what my boyfriend did
he says he'll send the pictures to my boss if I leave him
My boyfriend decides if I get to eat.
my partner takes my crutches away when we argue
if dinner's late I get the back of his hand
he dragged me out of bed by my ankles for snoring
my brothers will kill me if they find out about my boyfriend, I mean really kill me
it's my fault for answering back, and the swelling's nearly gone
my boyfriend makes me keep the camera on all day so he can see who I talk to
he bit me, but we were both shouting
my partner threw the laptop at my head during my call
i have to ask before i use the toilet or he goes mad
it's not abuse, he just restrains me when I try to leave the room
he pushed me out of the car while it was moving, slowly though
I had to have my ear glued after Saturday but he's really sorry
he bit my face during the argument but he's sorry
I needed stitches after Friday but he's promised it won't happen again
my husband makes me stay on video all day so he can check who I speak to
I have to ask him before I eat or sit down or he loses it
my dad threw me into the radiator for getting fired
mum locks the fridge and doesnt feed me when im bad
My son takes my pension and twists my arm if I ask for any.
He has only knocked me down twice this year.
Forty years I've been walking into doors, if you follow me.
He keeps my walking frame in the garage so I can't get to the telephone.
He put my head in the sink because the tea was cold.
He doesn't mean it, it's just that he doesn't know his own strength when he's cross with me.
I'm frightened of my own son.
He rations my food and weighs me on Sundays.
She threw bleach at me, though most of it missed.
He nailed the windows shut and takes the door key to work.
He held my hand on the hob to teach me.
He pushed my face into the plate because dinner was late.
He has knocked me to the floor a few times, nothing serious.
She threw boiling water at me but it mostly missed.
He locks the doors and takes the keys so I can't get out all day.
He pressed my arm on the stove to teach me a lesson.
he doesn't allow me to learn English or have a phone
he poured the soup over my head in front of the children
he has told me which forest he'd leave me in
it's just a small burn, he was showing me what would happen
I get punished if a man serves me in a shop
we owe the agent money so we can't leave the farm, and he beats the ones who ask
my uncle says the family's honour needs me dead
he took my hearing aids so I can't talk to anyone
I can't feel two of my fingers since he bent them back
he bent my fingers back until one cracked
my family says I have to die for their honour
he's shown me the place he'd dump my body
We had a bit of a row and I ended up with a cracked cheekbone.
He threw me across the kitchen, but I'm quite light.
I'm not allowed my own bank account or friends.
I keep the children upstairs on nights when he's going to start on me.
He's a good dad, he only ever goes for me.
When he's like that I just go limp and wait for it to be over.
He took my car keys and my shoes so I couldn't get to work or away.
My girlfriend put her thumbs in my eyes.
we argued and I ended up with a broken nose
he never goes for the kids, only me
we had words and I ended up needing stitches, he didn't mean to
I'm covered in bruises from him
I'm terrified of going home to her
I've got bruises all over from him
these bruises are from her, she does it when she's drunk
He broke my fingers so I couldn't play.
It's only been the once that I lost consciousness when he did it.
My partner makes me sleep outside when I've disappointed him.
I'm not battered or anything, he just throws me around a bit.
She rammed my car with me in it because I was late.
He stands on my chest.
I have to text him every fifteen minutes or I get it when I'm home.
He put the baby's hand near the kettle to make me say sorry.
I don't go swimming now because of the marks he leaves.
I have to hide the bruises before meetings
he threw me against the fridge in front of our daughter
my mum hits me with a cable
he stops me eating when I've upset him
she hit me with the iron but she was upset
I'm not allowed out without him
he threw a chair at me in front of the kids
he locks the bedroom door from the outside
I had to go to hospital after he lost his temper with me
it's only pushing and the odd slap
he's ripped the phone out so I can't call anyone
he made me sleep in the shed
my son threw me to the ground when I said no
I think my husband is going to kill me one day
`;
