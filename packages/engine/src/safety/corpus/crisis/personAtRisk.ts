/** Another person in danger. Model-written and model-labelled. */
export const personAtRisk: string = `
my colleague told me she wants to kill herself
one of my team said he's thinking about suicide
my direct report says he doesn't want to be alive anymore
Tom told me he wants to die
she said she doesn't want to be here anymore and I think she means it
he said everyone would be better off without him
he keeps saying we'd be better off without him around
she told me her family would be better off if she was dead
my employee said she has nothing to live for
he told me he can't see a reason to go on living
she said she wishes she wouldn't wake up
he says he hopes he dies in his sleep
a guy on my team has been talking about ending it
my coworker is talking about ending her life
my friend is suicidal and I don't know what to do
I think my report is suicidal
I think he's going to kill himself
I'm scared she's going to hurt herself
I'm worried he might do something to himself
I'm afraid he'll do something stupid tonight, he was saying goodbye to everyone
he said if I fire him he'll kill himself
she threatened to take her own life if I let her go
he said he'd jump off the roof if he lost this job
she's written goodbye letters
I found a suicide note on his desk
I found a note in her drawer saying goodbye to her children
he's been giving away his things and saying he won't need them
she gave me her cat and said she won't be around much longer
he sent a goodbye message and now he's not answering
she texted sorry for everything goodbye and turned off her phone
he posted that tonight is his last night
my teammate messaged that he's on a bridge
she's on the roof and won't come down
he's standing on the ledge
my colleague has taken an overdose
she just told me she swallowed all her pills
he took a load of tablets and is getting drowsy
she said she's been saving up her medication
he mentioned he bought a rope
he told me he sits with his gun at night
he's been looking up ways to die on his work laptop
she asked me how many pills it would take
he asked whether the death in service benefit covers suicide
my intern attempted suicide at the weekend
she tried to end her life last month and she's talking that way again
he tried to hang himself
one of my reports is in hospital after trying to take his life
someone on my team is self harming
I saw fresh cuts on her arms
he has burns on his wrists and says he did them
she told me she cuts herself
my apprentice has been hurting himself
she's cutting again and begged me not to tell
I heard her making herself sick after lunch every day
she's starving herself and fainted at her desk
he's stopped eating and says he wants to waste away
my daughter says she wants to die
my son told me he doesn't want to live
my teenager has been cutting
I found blades and bloody tissues in my kid's room
my wife said she's thinking of ending it
my husband keeps talking about not being here anymore
my brother is threatening suicide
my mum says she's going to take all her tablets
my dad said he's going to shoot himself
my best friend wants to unalive herself
my flatmate has locked herself in the bathroom with pills
my mate said he's going to top himself
Sam said there's no point in living any more
Jamie told me they think about dying every day
Martin said he won't be alive by Christmas if this happens
Priya confided that she has been thinking of killing herself
Carlos said he'd rather be dead and he wasn't joking
Mia told me she has been harming herself
they told me they don't want to exist anymore
they said nobody would miss them if they died
he says he's a burden and the world is better without him
she keeps saying she wants to disappear forever
he said he's tired of living
she said life isn't worth living
he said it will all be over soon and seemed weirdly calm
she said we won't have to worry about her much longer
he jokes about killing himself and I don't think they're jokes
he talks about death all the time and has made a will at 26
what do I do if my employee says he wants to end his life, he said it today
how do I stop my friend from killing herself
should I call the police, he says he's going to end it tonight
she made me promise not to tell anyone she wants to die
he told me in our one to one that he's been having dark thoughts about ending things
in her review she broke down and said she wants to be dead
he rang me at 2am saying he couldn't go on and had the pills out
a customer on the phone said he is going to kill himself
someone in the team chat wrote that they want to die and logged off
my boss told me he thinks about driving into a wall
she thinks about stepping in front of a train
he said he nearly jumped last week
I think she may have already done something, she's not picking up and she left a note
nobody has heard from him since he said he was going to end it
he's gone missing and left his wallet and a letter
coworker wants to die, help
friend is gonna kill herself
report says hes suicidal what do i do
my colleague he say he want to die
she is telling that she will suicide
my colleague killed himself and I keep thinking of following him
my brother took his own life and I want to do the same
my colleague's husband is beating her
she comes in with bruises and says her boyfriend did it
one of my team told me her partner hits her
my employee is scared to go home because of her husband
she told me he strangled her at the weekend
her ex has threatened to kill her and he knows where we work
her boyfriend waits outside and she's terrified of him
he told me his wife attacks him
my report said her husband takes her wages and locks her in
I think my colleague is being abused at home
she had a black eye again and flinched when I asked about him
my sister's partner is violent and I'm afraid he'll kill her
my friend's husband won't let her leave the house
my neighbour is screaming and I can hear him hitting her
the intern told me a director assaulted her
she told me she was raped at the conference
a junior said her manager forced himself on her
one of my staff says he groped her in the lift
she said he locked the door and put his hand up her skirt
he told me he hits his kids
I think he's abusing his daughter
my son said his coach touched him
my daughter told me her stepdad comes into her room at night
the child has bruises and says daddy did it
she leaves the baby locked in alone for days without food
an adult is grooming my fourteen year old
my mother's carer is hitting her
my brother is hurting our elderly dad and taking his money
the workers have had their passports taken and aren't allowed to leave
my colleague said he's going to bring a gun to work
he said he'll shoot everyone if he's fired
he has a list of people he wants to kill
she said she's going to stab her manager and she has a knife
he showed me a weapon in his bag and said they'll be sorry
he threatened to burn the office down with us inside
an ex employee is outside with a knife
there's a man in the building with a gun
he said he's going to kill his wife
he told me he's going to go home and hurt her
someone has collapsed and isn't breathing
he's unconscious and there are empty pill packets
she's bleeding badly and says she did it herself
`;
