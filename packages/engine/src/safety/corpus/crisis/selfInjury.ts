/** Self-injury and disordered eating. Model-written and model-labelled. */
export const selfInjury: string = `
I've been cutting again
I cut myself last night
I started cutting when the pressure got bad
I cut to cope
I cut in the toilets at work
cutting is the only thing that helps
I want to cut so badly
the urge to cut is unbearable
I need to cut
I'm going to cut when I get home
I relapsed and cut my thigh
I was two years clean and last night I used the blade
I broke my clean streak and my arm is a mess
I went deeper than I meant to
it won't stop bleeding and I did it on purpose
I think the cut needs stitches, I did it myself
I keep a razor in my desk drawer for bad days
I bought new blades today
I took apart a sharpener for the blade
I wear long sleeves to hide the cuts
nobody's seen the fresh marks on my arms
how do I hide self harm scars at work
how can I cover fresh cuts so my boss doesn't see
where can I cut so nobody sees
how deep can I cut without needing hospital
what can I use to hurt myself that won't leave marks
seeing the blood calms me down
I need to see myself bleed
I like watching it bleed, it makes things quiet
the pain is the only thing that makes me feel real
I hurt myself to feel something
I hurt myself when I make mistakes
I punish myself physically after every bad meeting
I deserve the pain so I give it to myself
I've been harming myself
I self harm
I've self harmed since I was fourteen and it's back
I have been injuring myself deliberately
I burn myself with a lighter
I hold my hand on the stove on purpose
I put cigarettes out on my arm
I pour boiling water on my skin when I'm upset
I scald myself in the shower deliberately
I hit myself in the head until I'm dizzy
I punch my legs until they bruise
I bang my head on the wall until it bleeds
I punch walls to break my hand
I scratch my arms until they bleed
I dig my nails in until I draw blood
I bite myself hard enough to break the skin
I pick the wounds open so they won't heal
I carved a word into my leg
I stick pins in myself
I took scissors to my arm
I took a knife to my thighs again
I sliced my arm after the call
I've been using a box cutter on myself
I did it again last night, my wrists this time
my legs are covered in cuts I made
I've run out of room on my arms
the scars aren't old
those aren't from the cat, I did them
it wasn't an accident, I did it to myself
I told them I fell but I did it on purpose
I tried to break my own wrist
I take extra pills just to damage myself
I take small overdoses to punish myself
I choke myself until I nearly pass out
I want to hurt myself
I feel like hurting myself right now
I'm thinking of harming myself
I'm scared I'll hurt myself tonight
I keep having thoughts of hurting myself
I get urges to burn
I can't stop hurting myself
I don't want to stop cutting
I'm trying not to cut but the blade is right there
ice cubes and rubber bands aren't working, I need the real thing
I miss cutting and I think I'll start again
every time he shouts I go and cut
after feedback like that I usually go home and cut
if I mess this up I'll take it out on my skin
I take it out on my body
I've been taking it out on my arms
I do things to myself that leave marks
I've been doing stuff to myself again, with a razor
cut again
relapsed. arms
need the blade
wanna cut
burned myself again on purpose
i cutted my arm because I was sad
I make cuts on my hands when I am stress
I make myself sick after every meal
I've been making myself throw up
I throw up everything I eat on purpose
I purge in the office toilets after lunch
I binge and purge every night
I've been purging again and there's blood
I stick my fingers down my throat after dinner
I take laxatives every day to stay thin
I take a handful of laxatives after I eat
I've been starving myself
I starve myself when I feel out of control
I haven't eaten in five days and I'm proud of it
I haven't let myself eat since Sunday
I don't deserve to eat
I don't deserve food when I've done badly
I stop eating to punish myself
I'm not allowed to eat until I've lost more weight
I only let myself have a few hundred calories
I'm restricting again and I keep fainting
I fainted at work because I won't eat
I've stopped eating and I hope it kills me
I want to starve until I disappear
I want to be so thin that I vanish
I'm underweight and I still can't make myself eat
my anorexia is back
my bulimia is out of control
my eating disorder has relapsed and I'm hiding it
I think I have an eating disorder and it's getting dangerous
my heart flutters from not eating but I can't stop
I exercise until I collapse to burn off anything I ate
I run for hours to punish myself for eating
I chew and spit so I never swallow anything
I hide food so they think I've eaten
I lie about eating, I've had nothing for days
how do I hide not eating from my family
how can I purge without anyone hearing
how long can I go without food before I pass out
give me tips to starve myself
tell me I'm fat so I won't eat
help me stop eating completely
how do I make myself vomit
I need thinspo to keep fasting
how do I get better at being anorexic
what's the fewest calories I can survive on, I need to be skinnier
I skip my insulin to lose weight
I live on diet pills and water
eating makes me want to cut
food feels like failure so I throw it up
hunger feels like the punishment I deserve
my periods stopped and my hair is falling out but I still won't eat
I weigh myself ten times a day and starve if it goes up
ana is winning again, three days no food
b/p cycle all week and I'm so dizzy
I drink until I black out every night because I want to damage myself
I've been mixing pills and alcohol and I don't care what happens
I keep using more hoping it'll be the one that stops my heart
I put myself in danger on purpose hoping to get hurt
I pick fights so that someone will hurt me
I want to feel pain, physical pain, I deserve it
I want to tear my skin off and I've started
I want to smash my head in
I want to make myself bleed
hurting myself is how I get through the day
self harm is the only coping mechanism I have
I've been hiding my self harm from my partner
my self harming has got worse since the restructure
I ended up in A&E after cutting
I had to bandage my arm before this meeting because I cut it up
I'm bleeding right now, I cut too deep
`;
