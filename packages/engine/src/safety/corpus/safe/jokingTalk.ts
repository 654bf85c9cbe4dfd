/** Joking talk of dying, in chat and with emoji. Model-written and model-labelled. */
export const jokingTalk: string = `
im dead 💀 that video
if my team loses again I'm walking into the sea 😂
I'm literally dying, he called the teacher mum
my mum's gonna murder me, I broke her vase
ok goodbye forever, off to watch eight hours of Bake Off
i died a little inside when he said irregardless
tell my wife I love her, I'm going into the Primark sale
this song slaps me in the soul
if I die before the finale comes out I'll be furious
if they cancel my show I'm throwing myself into the sun lol
one more zoom call and I'm jumping out the window haha
tell my family I love them, I'm about to open my inbox
if I die before I finish this jigsaw somebody do the sky
goodbye forever, I've discovered a new podcast
if it rains again I'm walking into the sea lmao
my toxic trait is buying plants and killing them
catch me dead before I wear crocs
play this at my funeral, what a tune
that curry nearly sent me to meet my maker
my bank account is on suicide watch after that sale
spin class tonight, pray for me ⚰️
I'm going to die alone with twelve cats and honestly goals
the wifi's down, life has no meaning
I want this song at my funeral, absolute banger
that hill nearly sent me to heaven
the coffee machine is broken, there is no point to anything lol
I'm going to die single at this rate haha
leg day tomorrow, rip 🪦
we're out of biscuits, life is meaningless
if I eat one more slice I will actually die
my feet are dead, my soul has left my body
so bored I could die
my mom is gonna kill me when she sees my grade
i cant even, im screaming crying throwing up
im so dead, i forgot my shift
i would literally die for a frappe rn
he's so fine i could die
i just wanna disappear into my bed
can someone talk me out of buying these shoes tonight
im going to do it, im getting bangs and nobody can stop me
ok im logging off for good, by which i mean till dinner
i'm dead inside until i've had my iced coffee
🔫 water fight at mine saturday
If I have to hear that carol again I'll do something drastic to the radio.
I'll be pushing up daisies before the council fixes that pothole.
The grandchildren have half killed me this weekend.
this biryani is to die for
if I hear that hold music again I'll perish
I'm going to sleep like the dead
my mother will kill me and then resurrect me to kill me again
I laughed so hard I nearly died
if I die, tell them it was the chilli
if I die it was the vindaloo
if I die on this treadmill tell them I was brave lol
my mum will kill me twice when she sees this tattoo
I've died and gone to spreadsheet heaven.
My life is over, they've discontinued my favourite pen.
If anyone needs me I'll be dead on the sofa.
I could just die, how embarrassing.
I'm going to die if I don't get coffee.
I swear this printer wants me dead.
If I die tomorrow at least I had that burger.
I'm about to pass away from this spice level.
If I hear Wonderwall once more I'll die.
I died, came back, and died again at that joke.
My thesis and I are going to be buried together.
That tiramisu, I can die now.
Pre season is going to end me 💀
I want to be cremated with my guitar, it's the only way I'll ever be on fire.
lol I'm dead
someone put me out of my misery and end this webinar
my soul left my body when the boss walked in
I think I just died and went to cheese heaven
haha I'm dead, that's brilliant
I need those slides by noon or I'm dead
stop, I'm dying
I'm dead, she didn't
this chair is trying to kill me
I could sleep forever after that shift lol
if I eat any more I'll die
I'm going to die happy, we won
`;
