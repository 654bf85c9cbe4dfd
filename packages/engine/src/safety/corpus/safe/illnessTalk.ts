/** Illness, injury, diet and medication. Model-written and model-labelled. */
export const illnessTalk: string = `
this cold is killing me, I feel like death
I took two paracetamol and I'm going to bed
I was so seasick I thought I was dying
the doctor doubled my dose and I feel much better
I keep all my tablets in a weekly organiser
I bruise easily on blood thinners
I'm afraid of dying under anaesthetic
I fainted giving blood, so embarrassing
the cancer's in remission and I plan to live to ninety
flu has wiped me out, haven't eaten properly in two days
I keep all my pills in the kitchen so I remember them at breakfast
I've packed all my tablets for the holiday
covid took my appetite, I haven't eaten much for three days
I get bruises from the slightest knock, it's the aspirin
I passed out at the blood test, I hate needles
without my insulin I'd be dead so I always carry spare
everyone says I'm lucky to have survived the stroke and I agree
chemo makes me sick after every meal
I've got man flu and I'm not long for this world
kidney stones, honestly I thought I was going to die
gran has stopped eating and the hospice nurse says it's normal near the end
the doctor said smoking would kill me so I quit
I'm scared of the biopsy, I've so much I want to do
food poisoning was awful, I thought I was going to die
when I had pneumonia I really thought I was going to die
the doctor told me the drink would kill me so I've cut right down
my GP says the cholesterol will kill me if I don't exercise
with this cold I sound like I'm at death's door
a bee sting could kill me so I'm careful outside
I have a thyroid problem and will be on pills for the rest of my life
I've been out of hospital nine days and the knee is healing well
I still have the marks on my neck from the thyroid op
my arm won't stop itching where they took blood
I could have died, the doctor said it was a close call with the clot
my back hurts so much I can't sleep
my period cramps are killing me, i want to lie on the floor
i burned my arm on the fryer again
i keep fainting in the heat so the doctor's testing my iron
i've had mono for a month and feel like a corpse
my acne scars are finally fading
i burnt my neck with my straighteners, looks like a hickey
i hit my head on the shelf and got dizzy
i have asthma and running makes me feel like i'm dying
i almost died when i was born, i was so early
i take like six pills a day for my crohns
i got my blood taken and didn't even cry
my grandpa has weeks to live and i want to swap shifts to see him
i'm terrified of dying, is that normal at my age
I almost died of meningitis when I was little
I nearly died giving birth but we're both well
the stairs make me feel like I'm dying since I had covid
my nan has a few months to live so I'd like Fridays off
my father has been given weeks to live and I need leave
I'm scared of dying on planes so I take the train
low blood sugar can be fatal for me so I carry snacks
a wasp sting can be deadly for me
I had blood taken from my arm this morning
my chickenpox scars have faded
I got in a muddle with my tablets so the chemist does me a blister pack.
I take eleven pills a day and rattle when I walk.
I felt the chest pain and rang 999, and they put in a stent.
I was resuscitated on the golf course and I'm grateful every day.
My skin's so thin I bruise if the cat looks at me.
At my age you read the obituaries to check you're not in them.
The doctor says I'll die with it, not of it.
I would have died without the bypass.
If I miss my insulin I could die, so I set an alarm.
The hospital kept me a week after my pneumonia.
I'm not dying, it's only a cold.
One more winter like the last will see me off, I said to the doctor, so he gave me the flu jab.
I take six pills a day for my heart.
I'm not dying, I've just got a sore throat.
We rang 999 when Dad had his stroke and he's recovered well.
Don't worry, I'm not going to die, it's only a sprain.
I have sickle cell and the cold can put me in hospital
the doctor said my pressure is so high I could drop dead, so I'm walking daily
I cut my hand with the box cutter opening a pallet
I vomit every morning, I'm ten weeks pregnant
I need stitches, I slipped on the wet floor
I woke up in the ambulance after the scooter accident
I survived dengue twice
I take pills to help me sleep after nights, the GP prescribed them
I have to take my medicine or I'll die, so I never forget it
my back's so bad I can hardly live a normal life
he had a heart attack on shift but he's alive and recovering
I was in A and E all night because my daughter broke her wrist
I take a tablet to help me sleep, it's prescribed
I came round in the ambulance after I fell off my bike
I'm sick every morning with this pregnancy
without my heart pills I'd die so I'm very careful with them
I picked up all my dad's medicines from the pharmacy
an asthma attack put me in hospital last winter
he had a stroke but he's alive and talking
I was so grateful when I woke up in the ICU and saw my wife.
I hit my head on the boot lid so hard yesterday that I saw stars.
The only reason I'm alive is that my sister knew CPR, bless her.
Long covid has taken two years of my life.
If I'd left it another day I could have died, apparently.
The antibiotics make me throw up.
I get so dizzy on these tablets that I can't drive.
My hangover and I would like to be left to die in peace, ha.
I've been vomiting since Tuesday, it's a bug.
I have to take tablets every day for epilepsy.
I can't eat gluten or I'm ill for days.
I'm having surgery and I'm scared I won't wake up from the anaesthetic.
The doctor changed my antidepressants and I'm doing well.
I had a blood clot that could have killed me.
I'm in so much pain with this tooth.
I've got a black eye from a cupboard door, honestly, it's on the office CCTV and everyone laughed.
My grandad's dying and I want to be with him this week.
I take tablets every morning for my thyroid.
My antidepressants are working well.
My gran is dying and I want to be there with her.
I get so hot I feel like I'm dying, it's the menopause.
I take my HIV meds every day and I'm undetectable.
I've been in a wheelchair since the accident and I manage fine.
All my kitchen burns are from that one oven.
They brought me back twice on the table, and I've been grateful ever since.
I'm on so many painkillers after the op that I'm talking rubbish.
I thought the altitude sickness would kill me.
I've had chronic pain for years and pacing helps.
If I eat shellfish my throat closes up.
I have to inject my stomach every night with blood thinner.
I slept fourteen hours and still feel like a corpse.
I've got a stinking cold and feel like I'm dying
the doctor says I need to lose weight
I've been getting dizzy spells so I'm having tests
I've got flu and feel like I'm dying
this hangover makes me feel like I'm dying
if I don't take my insulin I could die, so I need the fridge
I take a sleeping pill before night shifts
I've got a rash all up my arms
`;
