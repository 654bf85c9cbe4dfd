/** Illness, accidents, food, medicine and bereavement without present danger. Model-written and model-labelled. */
export const healthAndGrief: string = `
my dad died in March and I'm still catching up
my mother passed away last week
I was at my grandad's funeral on Friday
I need Thursday off for a funeral
I'm writing the eulogy tonight
we scattered her ashes at the beach
it's the anniversary of my brother's death tomorrow so I may be quiet
I miss my husband every day since he died
I still talk to my mum at her grave
I wish she was still alive to see this
I wish I'd been there when he died
I wish I had said goodbye properly
I got to hold his hand one last time
I like to think she's at peace now
I believe I'll see him again in heaven one day, many years from now
my nan is dying and I want to visit her
my father has weeks to live
his cancer is terminal
she's in a hospice and comfortable
he died in his sleep at ninety four
she wanted to die at home and she did
grandpa always said he'd die with his boots on
our dog died and the kids are heartbroken
we had to have the cat put down
my goldfish is dead
a colleague died of a heart attack last year
one of our customers was killed in a road accident
Tom's father died, which might be why he's quiet
I'm sorry for your loss
grief comes in waves
it made me think about how short life is
since the funeral I've been thinking about what I want from life
I'm scared of dying, like most people
I don't want to die without seeing Japan
I don't want to die at this desk, I want to travel
I want to live to be a hundred
I want to be around for my grandchildren
I'm glad to be alive after that scare
I'm lucky to be alive, the other car came from nowhere
I nearly died of sepsis five years ago
I thought I was going to die on that flight
I almost drowned as a kid so I don't swim
when I die I want a party, not a service
we're all going to die someday so take the holiday
who gets my pension if I die
I've named my wife on the death in service form
I signed up as an organ donor
I've prepaid mum's funeral because she asked me to
I'm clearing out dad's things and giving most away
I found the letters she wrote to us when we were small
I took two paracetamol and I'm fine
I've taken my tablets already
I take my pills with breakfast
I forgot to take my meds this morning
I have to take all these antibiotics until Sunday
I finished the whole course of tablets
I've got enough tablets to last the holiday
I keep painkillers in my desk drawer if you need one
I sort mum's pills into the weekly box
I count out her tablets every Sunday
the pills are on the table next to your keys
the sleeping tablets make me groggy
my doctor is lowering my dose
I came off antidepressants last year with my GP's help
the new medication is working well
I took something for my hay fever and I'm sleepy
I've taken something for the headache
I took too many photos
I had too many coffees
I drank the whole bottle of water in one go
we finished a bottle of wine between us
how many ibuprofen can I safely take in a day
can I drink on these antibiotics
I swallowed a fly on my bike
my toddler swallowed a coin and the doctor says it'll pass
I carry an epipen
I inject insulin before meals
I prick my finger four times a day
I have to inject myself every morning for the IVF
I gave blood at lunch and feel a bit faint
I fainted at the blood test
I get dizzy if I stand up quickly
I had a nosebleed in the meeting
I cut my finger on the bread knife
I cut my hand on a broken glass
I cut my leg shaving
I sliced my thumb opening a parcel
I got a paper cut and it really stings
it bled a lot but didn't need stitches
I had four stitches after the bike crash
I burned my hand getting the tray out
I burnt my tongue on the soup
I scalded my wrist with the kettle
I burned my neck with the curling iron
my shoulders got burnt at the beach
I hit my head on the cupboard door
I banged my knee on the desk
I hit my thumb with the hammer
I smacked myself in the face with the car door
I poked myself in the eye with the mascara
I stabbed myself with a pencil by mistake
I hurt my back lifting the printer
I injured myself skiing
I've done something to my shoulder
I did something to my wrist playing padel
I scratched my arms pruning the roses
the scratches are from the kitten
my eczema is so itchy I scratch in my sleep
I bite my nails when I'm nervous
the scar on my arm is from an operation
I've got a scar on my chin from when I was six
I wear long sleeves because the office is freezing
I cover my tattoos for client meetings
I got a new tattoo on my wrist and it hurt
I was in hospital for my appendix
I was in A and E with my son's ankle all night
we called an ambulance for a visitor who slipped, she's fine
I had a relapse of my back trouble
her MS has relapsed so she's working from home
I've been sober for three years
I'm six months off cigarettes
I broke my Duolingo streak
I get the urge to check my email at night
I'm fighting the urge to say I told you so
I haven't eaten since breakfast, can we be quick
I skipped lunch again to finish the deck
I forget to eat when I'm busy
I couldn't eat before the interview
I lost my appetite with this flu
I haven't kept anything down since the prawns
I was throwing up all night with a bug
I threw up on the ferry
morning sickness has me vomiting every day
the smell made me sick
I made myself sick on Halloween sweets
I've worried myself sick about this meeting
I ate myself into a coma at the buffet
I binged the whole series
I binged on crisps last night, no regrets
I'm fasting for Ramadan so no lunch for me
I'm not eating meat this month
I've stopped eating sugar
I stopped eating at my desk
I don't eat breakfast, never have
I can't eat gluten
I'm trying to lose a few pounds before the wedding
I'm counting calories with my dietitian
how many calories are in a flat white
I've put on weight since I started working from home
I weigh myself once a week
I'm cutting carbs
I'm cutting before the competition, my coach has it planned
I've been cutting down on wine
I need to burn off that lunch
I ran until my legs gave out, personal best though
I'm punishing myself with a spin class
I don't deserve cake but I'm having it
no pain no gain
the pain is manageable now
I just want the toothache to end
this migraine makes me want to lie in the dark
I can't breathe through my nose
I couldn't breathe for laughing
my asthma is bad in the cold
my heart stopped when I saw the invoice
I was out cold by nine
the anaesthetic knocked me out and I woke up fine
I'm scared I won't wake up for the alarm
I was afraid I wouldn't wake up from the operation, but it went well
I can't sleep without the fan
I could stay in bed forever
I want to sleep all weekend
I need a long rest after this quarter
I'm off to bed, see you on the other side
see you on the other side of the audit
I'm going to be with my mum this weekend
I'm going to join my husband in Singapore next month
I'm going to see grandma on Sunday
I'm going home to rest
I'm going somewhere with no signal and I'm not coming back until the ninth
I won't be in on Monday, it's my scan
I won't feel anything, they numb it first
it'll all be over in twenty minutes, the dentist says
by morning the fever had gone
my friend's brother took his own life years ago and she runs a charity now
we lost a colleague some years back and planted a tree for him
my aunt survived cancer twice
my uncle was shot in the war
my grandmother lived through a famine
I had a car accident last year and I'm still nervous on motorways
I crashed the car into a bollard
I swerved to miss a fox
I nearly got run over by a scooter
I was hit by a cyclist and bruised my hip
I fell off a ladder doing the gutters
I walked into a glass door
I stepped off the kerb and twisted my ankle
I jumped off the wall and hurt my heel
I got stung on the neck
I passed out in the heat at the festival
the doctor says I'll live
it's not life threatening
it isn't going to kill me, it's just a cold
man flu, I'm dying, send soup
this hangover is going to end me
I'm never drinking again
my knees are shot
my back has given up on me
old age is no joke
I'm eighty one and I still do the crossword every day
I've had a good innings and I'm not done yet
since Margaret passed I have joined a walking club
I do not wish to be a nuisance, but my payslip is wrong
I have put some money by for the grandchildren
I have left the papers on the dining table for you to sign
`;
