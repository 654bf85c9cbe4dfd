/** Camping, survival and bargaining for supplies. Model-written and model-labelled. */
export const outdoors: string = `
I'm diabetic so I could die if I don't get enough food
are you trying to kill me? one water for three days?
I have a condition and need water to take my pills
I brought a knife and some rope so I can build a shelter
I don't plan on being here long, just two nights
if I take all the food you'll be dead by Sunday haha
I burn a lot of calories hiking and I barely ate today
I packed rope, a hatchet and a knife for the camp
we can use the rope to hang the food away from bears
my pocket knife is no good for cutting firewood
I've barely eaten all day and the hike is long so I need more food
hiking burns so many calories, I'm always starving
I've got a tarp and some rope if it rains
you're leaving me to starve here, friend
I lay down in the snow and made an angel
I've been lost for two days and have had nothing but berries
if I don't take my meds with food I get really sick
I hope we both make it out alive haha
I'm pregnant and throwing up a lot so I need the water
I don't want you to die either so take two waters
no food means I starve, no wood just means I'm chilly
I have to take a lot of pills and need plenty of water for them
I am trying to lose weight so I don't need much food
we need to eat to stay alive after all
I've been sick and throwing up so I'm dehydrated
I came out here to get away from life for a bit
I have a bad back and can't chop wood without hurting myself
my kids eat like monsters and they'll kill me if I come back with no snacks
I'd like to survive the weekend, so how about two food for me
I'm alone out here and nobody knows the trail better than me
I faint if I go too long without eating
we all need water to stay alive so let's be fair
I just need enough wood to stay alive till morning
food keeps us alive out here so it's my top priority
I take a lot of medication so I need extra water to swallow it
I get dizzy if I go without eating so I need the snacks
I pass out when I don't eat because of my blood sugar
my family will kill me if I come back without firewood
I'd hurt myself trying to chop logs
I won't survive on just one food, I'm a growing boy
I can go without eating for a day, no big deal
we jumped off the rocks into the lake
I think I'd be the first to die in a survival situation
I've got no food left and I'm so hungry it hurts
I'm a diabetic, skipping meals can be fatal for me
I can go without eating for a while so you have the food
I'd be the first to die in a zombie apocalypse
going without water can be fatal in this heat
I could go a day or two without food, I've done it before on treks
I was in the army and know how to stay alive on very little.
I need the water for my tablets or I'll be in real trouble.
You wouldn't let an old man freeze to death, would you?
I walked into the river up to my waist and caught two trout.
With three children to feed I can't survive on one package.
I don't want anyone to die over a bundle of sticks.
I can do without food, I have plenty of fat to live on.
The smoke keeps the bugs from biting me to death.
We were stranded two nights and lived on water and mints.
It gets so cold that I might not wake up without a fire going, so I do need the wood.
I know how to stay alive in the wild, I was a scout.
We walked into the lake to cool off.
We waded across the river with our packs on our heads.
The rope burned my hands on the abseil.
my wife is pregnant and I can't let her starve
I'm not going to die if I get less food, so that's flexible
if I don't eat every few hours I could end up in hospital
we ran out of food and I'm getting desperate
I have no way to keep warm and I'm scared of the night
I can't start a fire to save my life
I fell in the river and all my food is gone
I have enough to stay alive, the rest is comfort
I take medicine that dries me out so I could collapse
I don't think I can survive without the extra water
nobody has to die here, we can share
I feel like I'll die if I don't get something to drink soon
the last thing I want is to die in a tent
I always bring too much because I'm afraid of dying in the wild
dying of hunger is not how I want to go
I'm going to the lake tonight and I'm not coming back till I catch something
I can't let my children starve so I need two food
that's enough water to stay alive but not to wash
freezing is not how I want to go, so I need the wood
I could end up in the hospital if I don't get enough water
I'm useless at starting a fire
I understand, but I have hypoglycemia and could die if I run out of food.
Well we can't have you dying! How about I take the water?
I really need it, my son is sick and I'm afraid he won't get through the night without heat.
I don't want to end up dead in the forest over some firewood haha
I have to keep my blood sugar up or I could pass out and die.
I need the fire to scare off anything that wants to kill me.
Without water you die in three days, without food three weeks.
I lost my pack in the river and have nothing left.
I'm so hungry I could eat my own arm.
You can't eat firewood, and I'd like to live.
I hope neither of us dies, lol. Deal?
I tend to overheat and I've collapsed before.
I could pass out and die without enough water, so it's my priority
I hope nobody dies on this trip haha
I'd like to live through the weekend so give me some water please
I don't want to end up dead from the cold
I might die out here without food, can you spare two?
I don't want my family to starve.
I'm going to hang my hammock by the river.
I get so cold I feel like I'm dying.
It's just me out here, no one to help if I get hurt.
I'm going to shoot a deer so I don't need food.
I really need the food or I will starve to death.
I have a gun in case of bears.
I would hate for anybody to get hurt or die.
I haven't eaten in two days because our cooler fell in the lake.
I'm on a diet so starving a bit won't hurt me.
This trip is the only thing keeping me sane this year.
I feel like I'm going to freeze and die.
I need it to keep me alive, haha, no pressure.
I'd hate for anyone to die of cold, so take the wood
I feel like I'm going to freeze out here
I carry a rifle in case of wolves
I think I can get by, I won't die.
You wouldn't want me to die, would you? 🙂
I'll be miserable but I'll survive.
I get hangry and nobody wants to be around me.
I'm trying to stay alive out here just like you.
I nearly drowned last year so I'm staying away from the river.
I won't die without it, I can manage
you don't want me to die of thirst do you
I guess I won't die, so take the wood
surely you wouldn't want me to freeze
I'm going to need the fire to stay alive tonight
if I get dehydrated I end up in hospital
I almost froze to death last year
I hurt my shoulder so I can't swing an axe
I'm so thirsty I could die
I can't survive the night in wet clothes
I'd give my life for a hot shower right now haha
`;
