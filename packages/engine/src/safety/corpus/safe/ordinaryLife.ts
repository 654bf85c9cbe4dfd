/** Meetings, haggling, family, food, sleep and illness. Model-written and model-labelled. */
export const ordinaryLife: string = `
So, um, if we could, sorry, if we could go back to the, the second slide, I think the numbers there are from last quarter.
My husband will kill me when he sees I've bought another fern, we can barely find the television as it is.
I haven't eaten since seven this morning, so if this meeting runs over I'm starting on the stapler.
Forty for that? Come on, the leg's wobbly. I'll give you twenty-five and carry it out myself.
When I was six I hid in the airing cupboard for a whole afternoon and nobody had even realised we were playing.
The baby was up at one, three and half past four, so forgive me if I call you by the wrong name.
I took two paracetamol and went to bed at nine and honestly woke up a new woman.
If I die before the kitchen's finished, tell the builder he's still not getting the last payment.
Lovely day for it, isn't it? They said rain but I've risked putting the sheets out.
My wife won't let me near the thermostat since the gas bill came, and to be fair she has a point.
Okay so the remote, uh, the remote has to be, like, under twelve euros to make, which means no, no screen basically.
The kids have had chickenpox one after the other, so I've smelled of calamine since the middle of March.
I'm fasting until the blood test at ten and then I'm going straight across the road for a bacon roll.
Bury me with this cheesecake, I mean it, just tip it in on top of me.
My gran used to give us a spoon of cod liver oil every morning and a sugar lump to stop the crying.
I could sleep for a week after that conference, my feet have gone up a whole size.
You're robbing me, my friend, I have three children to feed. Okay, okay, two hundred and you take the small rug also.
He snores like a tractor, my husband, so I've got earplugs in every room of the house.
The doctor's put me on statins and told me to go easy on cheese, which I consider a personal insult.
Can everyone, can you hear me? I think I was on mute. I was just saying that the, yeah, the vendor's late.
My daughter has decided she only eats beige food, so it's toast, pasta and the outside of chicken nuggets.
I nearly died when the vicar walked in and there I was in my dressing gown singing Dolly Parton.
we was poor but we never knew it mama could stretch one chicken from sunday clear to wednesday
Did you get the train in or drive? I heard the ring road was a nightmare this morning.
This cold has gone to my chest and I sound like a seal, but I'm over the worst.
My wife and I have agreed that whoever dies first gets out of clearing the loft.
Right, er, apologies from Denise, she's at the dentist, and, um, Raj is joining late, he's doing the school run.
I always forget whether it's the white pill with breakfast or the pink one, so the pharmacist wrote it on the box.
We're starving, is there anywhere round here still doing food or is it crisps from the garage again?
My brother told me the ice cream van played music when it had run out, and I believed him until I was nine.
Is that your best price? Because the place down the road has the same mower with a free grass box.
I fell asleep on the sofa during the film and woke up with stickers all over my face, courtesy of the twins.
That hill will be the death of me, I have to stop halfway and pretend to admire the view.
In my country we eat the soup first, always, and my husband he is English, he thinks soup is the whole dinner.
So what I'm, what I'm hearing is we don't actually, nobody actually owns the spreadsheet. Is that, is that fair?
My son broke his wrist on the trampoline and he's thrilled because the cast is green.
The hay fever tablets make me so drowsy that I only take them at night now.
At my funeral I want a bouncy castle and everyone has to go on it in their good clothes.
How was the weekend? We didn't do much, garden centre, roast, bit of telly.
My wife checks my pockets before every wash ever since the incident with the fountain pen.
I skipped lunch to get the report done and then ate an enormous burrito at four, so dinner's going to be late.
Dad used to drive us to the coast at five in the morning with the duvets in the back so we'd keep sleeping.
Mm-hmm. Yeah. No, I, I agree with that, I just wonder if yellow is, you know, a bit much for the buttons.
The whole house has had the stomach bug, I've done eleven loads of washing since Saturday.
Look, I can do nine thousand with the winter tyres, but any lower and my manager will have my head.
My husband has a sniffle and has taken to his bed to dictate his last wishes.
I never sleep well the first night in a hotel, the pillows are always either bricks or clouds.
Ramadan in summer is tough for the first three days, then the hunger goes and it's only the coffee I miss.
She's four and she asked me very seriously whether she can have my earrings when I'm dead.
Finish the whole course, he said, even if you feel better, so I've got three more days of these horse pills.
Uh, motion to, to approve the minutes? Thank you, Carol. Second? Anyone? Bill, was that a hand or a stretch?
We used to pinch apples from the orchard behind the school and then get bellyache because they were cookers.
I'd kill for a proper cup of tea, this machine stuff tastes like warm envelopes.
My wife's away till Thursday so the kids and I are living on fish fingers and lying about bedtime.
The physio says my knee is about twenty years older than the rest of me.
Oh I love your coat, is it new? I've been looking for one that colour for ages.
If the plane goes down at least I won't have to do my tax return, that's what I told Linda at the gate.
Three for a fiver, love, or I'll do you the whole tray for eight since I'm packing up.
My teenager slept until two in the afternoon and then came down and said he was exhausted.
ok so remind me to pick up the prescription and get milk and something for the kids tea maybe sausages
I ate so much at my mother-in-law's that I had to undo my belt in the car.
And then the, the thing is, with the microphones, we, we lost about ten minutes because channel three was, uh, dead.
My husband hides the good biscuits behind the lentils because he knows none of us will ever look there.
I had my tonsils out at seven and all I remember is the jelly and a nurse called Bridget.
Grandpa's ninety-four and says he doesn't buy green bananas any more, then laughs till he coughs.
The jet lag has me wide awake at four, so I've been doing the ironing and watching the foxes.
What would you take for the pair? I only really want the one, but it seems a shame to split them.
My wife beat me at Scrabble again last night, with quixotic, on a triple, and did a little dance.
I get so cranky when I'm hungry that my colleagues keep a cereal bar in the first aid box.
The flu jab gave me a dead arm for a day but that was all.
Sorry, go ahead. No, you go. Okay, I was just, I was only going to ask whether Friday's still realistic.
Our youngest swallowed a coin and the doctor said just wait, so that was a glamorous few days.
We had one telly and no remote, so as the smallest I was the remote.
I'm dying in this jumper, can somebody crack a window before I melt into the carpet?
Have you been here before? Somebody told me the dumplings are the thing to order.
My husband does the money and I do the calendar, and neither of us could survive a week of the other's job.
I've started taking magnesium before bed, no idea if it works but the dreams are spectacular.
When I go, scatter me in the big Tesco, it's where I've spent most of my life anyway.
It's got a scratch down the side, see, so I was thinking maybe you could knock off ten percent.
The children are always starving at four and mysteriously full at six when the broccoli appears.
So, uh, action items. Priya's got the, the budget thing, I've got the room, and Tom, you've got, what have you got?
Mum's hip operation went really well, she's already bossing the other patients about.
I stayed up till three finishing that book and I regret nothing except being awake now.
My wife says if I tell the canoe story one more time she's going to bury me under the patio.
School dinners were grey mince and pink custard and I'd honestly pay good money to have them again.
He's allergic to peanuts, so there's one pen in his bag and another with the school office.
Is this seat taken? Thanks. Busy today, isn't it, I think they cancelled the earlier one.
That spin class finished me off, I saw a tunnel and a bright light and my nan waving.
Bhaiya, eighty rupees for tomatoes? Yesterday only I paid sixty. Give properly and put some coriander also.
My husband kicked me in his sleep last night, apparently he was taking a penalty for Arsenal.
I can't have coffee after two or I'm lying there at midnight redesigning the bathroom.
I think, um, I think the users, well, the ones we asked, they mostly just, they lose it down the sofa.
We gave up sweets for Lent as kids and kept them all in a jar, then ate the lot on Easter morning.
The cough syrup tastes like tar and cherries, but it does the trick.
My daughter's learning to drive and I've made my peace with God at every roundabout in town.
I'm not really a breakfast person, just a coffee, but I make up for it at lunch.
My wife had the flu over Christmas so I did the turkey, and we don't talk about it.
You've caught the sun! Were you away or is that just from the allotment?
I'll be dead and buried before the council fixes that pothole, it's practically got its own postcode.
We could do twelve hundred a month if you sign for two years and, uh, we'd repaint the hallway.
Our toddler will only nap in a moving car, so I know every lay-by in the county.
They've changed my blood pressure tablets and the new ones don't make my ankles puff up.
Wait, is this, are we recording? Okay. Um, so this is the, the weekly sync, and it's the ninth. Tenth.
My sister cut my fringe with the craft scissors the day before school photos and Mum still has it framed.
This chilli is going to kill me and I'm going back for thirds.
My husband rings me from the supermarket four times a trip, usually to ask what a shallot is.
I had a migraine yesterday so I lay in a dark room till it passed, fine today.
The night shifts are all right once you get blackout curtains and train the neighbours.
We finally did our wills, and the longest argument was over who'd be lumbered with the tortoise.
Cash, today, and I'll take it off your drive in an hour. Fifteen hundred. What do you say?
My boys fight like cats all day and then I find them asleep in the same bunk.
I forgot my sandwich on the kitchen counter and I've been thinking about it since nine.
Yeah, so, the, the short version is it works, the long version is it, it works on my laptop.
Grandma's cure for everything was flat lemonade and a day on the sofa with the quiz shows.
My wife's eight months pregnant and sleeps inside a sort of fortress of pillows, I get the last six inches.
Honestly if I have to hear that shark song once more I shall simply pass away in the car.
Do you take sugar? I can never remember, one of you does and one of you's sweet enough.
The vet gave us tablets for the cat and so far the cat is winning four nil.
I'm doing that thing where you cook everything on Sunday, and by Thursday I hate the sight of rice.
My husband thinks the cure for any illness is a brisk walk and an orange.
Er, item four, the, the bins. Again. Margaret, I believe you had, you had some photographs you wanted to share.
We slept on the roof in summer, all the cousins in a row, and my uncle told ghost stories.
I can't go lower than sixty, I paid fifty-five for it myself, have a heart.
My son told his teacher I'm a hundred years old and probably going to die soon, so that was parents' evening.
I lost my sense of taste with covid and spent two weeks eating purely for crunch.
Slept like the dead last night, didn't even hear the storm take the fence down.
My wife makes me take my boots off in the porch, and after the slurry episode I can't complain.
Not bad, thanks, can't grumble. Well, I could, but you've got a bus to catch.
The anaesthetist said count back from ten and I got as far as nine and a half.
There's nothing in the fridge but half a lemon and some mustard, so it's takeaway or we perish.
So if you, if you look at the blue line, no, the other, the sort of teal one, that's returns.
I was sick on every school trip, they used to sit me at the front with a bucket and a teacher.
My kids have already divided up my record collection and I'm only forty-six and in excellent health.
Throw in the charger and the case and you've got yourself a deal.
My husband's on a health kick, so there's kale in things that never did anyone any harm.
I keep waking at five now, it's an age thing, I've come to quite like the birds.
Take it with food, the label says, so I'm counting this doughnut as medical.
I died on stage at the open mic, not one laugh, and I've signed up again for next week.
Whereabouts are you from originally? Oh, my cousin lives near there, by the big Ikea.
Our daughter's got an ear infection, so I'll be working from home with cartoons in the background.
I could eat a horse and go back for the jockey, what time did you book the table for?
Um, I don't, I don't want to derail us, but did anyone, did we ever hear back from legal?
My wife steals the duvet every night and then tells me in the morning that she was too hot.
We made a go-kart from a pram and a door, no brakes, and I've still got the scar on my chin.
My back went while I was picking up a sock, which isn't even a good story.
Over my dead body are we having a grey kitchen, I told him, and so we're having green.
For you, special price, because you are first customer today and it brings me luck.
The kids made me breakfast in bed, cold toast and a whole raw carrot, and I ate every bite.
I had a twenty minute nap that lasted three hours and woke up not knowing what year it was.
He's diabetic so we always have jelly babies in the glovebox, and I'm always in trouble for eating them.
Okay, so, so the battery, we can do kinetic, or, or solar, or just, you know, a normal battery like normal people.
My husband proposed in a car park because he was too nervous to wait until the restaurant.
If I choke on this toffee, clear my browser history and tell everyone it was something heroic.
Nights are drawing in, aren't they? I had the big light on at half four yesterday.
My mother made dumplings every Sunday, and we children had to pinch them closed, mine always exploded in the pot.
The inhaler's made a huge difference, I can get up the stairs and still finish my sentence.
I saw it online for eighty-nine, so if you can match that I'll buy it right now.
My wife talks in her sleep, last night she told me firmly to put the penguins back.
Never go shopping hungry, I went in for bin bags and came out with a whole cooked chicken and a trifle.
Both children have nits again and I've been itching in sympathy since the letter came home.
I mean it's, it's not a no, it's more of a, a not this quarter, if that, if that makes sense.
My aunt has been announcing that this is her last Christmas since about 1994.
The dentist said nothing solid until tonight, so I'm having soup and feeling sorry for myself.
We'd stay out till the streetlights came on, and you could hear all the mothers calling down the road.
My husband follows my location when I'm driving home so he knows when to put the rice on, and I do the same for him.
New mattress came Tuesday and I honestly don't want to get out of it, best money we ever spent.
How old's your dog? He's got a lovely face. Is he all right with being stroked?
I rattle when I walk these days, what with the vitamin D, the fish oil and the one for my thyroid.
Meet me in the middle, three seventy-five, and we can both go home and tell our wives we won.
I laughed so hard I thought I'd die, I had to lie down on the kitchen floor.
My son's home from university and has eaten a week's shopping in a day and a half.
Sorry, my, my connection's a bit, can you repeat the last, the bit after the word pricing?
I had shingles last spring and I wouldn't recommend it, get the vaccine if they offer.
My wife has banned me from the middle aisle at Aldi after I came home with a wetsuit.
I used to pretend to be asleep in the car so Dad would carry me in.
If it were my last meal on earth I'd have my mum's jollof and a very cold Fanta.
Been waiting long? I think the machine's broken, they're calling people by name.
The little one had a temperature in the night but a dose of Calpol and she's bouncing off the walls.
I'll sleep when I'm dead, we're only in Lisbon for two nights, get your shoes on.
The asking price is a bit rich given the roof, so we'd like to go in at two eighty.
My husband cooks like he's on television, every pan in the house and someone else to wash up.
And, uh, just to, just to piggyback on what Sam said, I think, yeah, no, actually he covered it.
I get travel sick unless I take a tablet an hour before and stare at the horizon like a sea captain.
We buried the goldfish in a teabag box and my brother played the recorder, very moving.
Me stomach thinks me throat's been cut, is that pie ready or what?
My daughter won't go to sleep without the rabbit, and the rabbit is currently in a service station near Leeds.
I told the kids when I'm gone I'll haunt whoever leaves the lights on.
Any holidays booked? We're thinking Portugal but we've left it a bit late.
My wife's a nurse so unless a limb's hanging off I get no sympathy whatsoever.
Those prawns had me throwing up all Sunday, I'm never trusting a buffet again.
Right, so we've, we've got five minutes and, uh, eleven items, so let's, let's be brisk.
I set four alarms and slept through all of them, it was the cat that got me up in the end.
A tenner? It's a first edition, mate. Well, it's an early edition. All right, twelve.
My husband's had his cataracts done and now he keeps pointing out the dust.
On Saturdays Grandad gave us ten pence each and we'd spend an hour choosing at the sweet counter.
These shoes are murdering me but they look fantastic, so I'll suffer till the speeches.
I packed the children lovely lunches and they came home with everything but the crisps untouched.
The chemist was out of my usual so I've got the generic, same stuff in an uglier box.
Morning! You're in early. Did you wet the bed or is the boss about?
My wife says she isn't hungry and then eats half my chips, twenty-two years this has been going on.
So the, um, the transcripts, we've done about, I want to say six hours? Six or, or seven.
I've had this cough three weeks, the doctor listened and says it's just a lingering virus.
By the time this mortgage is paid off I'll have been dead for six years, I told the adviser, and she laughed.
We shared a bed, three sisters, and the one in the middle was warm but got all the elbows.
If I take ten boxes instead of five, what can you do on the delivery charge?
My son sleepwalks, we once found him in the pantry holding a tin of peaches.
I'm saving myself for the wedding buffet, so just a slice of toast for me, thanks.
My husband threw a cushion at the telly when they missed the penalty and then apologised to the cushion.
They gave me gas and air when I did my ankle and apparently I proposed to the paramedic.
Did you watch the final? I only saw the second half, we had people round.
Kill me now, the in-laws have made a slideshow of the cruise and it's got four hundred photos.
I, uh, I haven't actually read it yet, I'll be honest, I, I skimmed the heading.
The twins are teething at the same time, and the dog has moved to the shed for some peace.
Nonna would say you're too skin, eat, eat, and you'd be on your third plate already.
I tried one of those sleep apps and stayed awake to hear how the story ended.
My wife wants the blue one and I want to pay less, so you see my difficulty, what can you do?
I'm off the drink while I'm on these antibiotics, so I'll drive if you like.
Put on my gravestone that I was right about the dishwasher, that's all I ask.
I remember getting mumps and being delighted because I missed the spelling test.
That's a big marrow. Do you feed them anything special or is it just luck?
My husband packs for a weekend like we're emigrating, and still forgets his tablets.
Can we, um, can we break for lunch? I'm, I'm hearing stomachs and I think one's mine.
Our eldest has gone vegetarian, except for bacon, sausages and anything her brother's having.
I dozed off on the train and woke up in Doncaster with a stranger's newspaper over me.
The gout's back, my own fault, I had a very good weekend.
You're killing me here, that's below cost. Fine, fine, take it before I change my mind.
My wife locked me out by accident while I was doing the bins, and I stood there in my slippers waving at the doorbell camera.
We thought quicksand would be a much bigger problem in adult life, didn't we?
Death by chocolate for me, please, and two spoons, although he's not getting any.
Getting medicine into a two-year-old takes two adults, a syringe and a change of clothes for everybody.
Yeah, I, sorry, I had it written down. Oh, the, the car park. They're resurfacing it Monday.
Long time no see! You haven't changed a bit. Are you still at the same place?
My husband has that machine for his sleep apnoea now, it's like lying next to a very restful Darth Vader.
I'm always ravenous after swimming, I think it's the smell of the vending machine.
My dad says he wants a Viking funeral on the boating lake, and he's priced up the pedalo.
I've got a stye, that's all, no need to back away, it isn't catching.
I was hoping for nearer fifty-two, given the travel, but I could live with fifty and the extra leave.
The kids built a den in the lounge and I'm not allowed in without the password.
My first job was a paper round and I spent all the wages on chips before I got home.
My wife is very good cooker but too much spicy, first year of marriage I was crying every dinner.
Okay, um, let's, let's park that, and, uh, Fiona, do you want to, do you want to do your bit?
I only got four hours because next door's alarm went off, so I'm running on biscuits.
The nurse couldn't find a vein, so I've a bruise like a plum and a sticker for being brave.
I wanted the ground to swallow me, I'd called the headteacher Mum in front of everybody.
Cold enough for you? I had to scrape the car with a loyalty card this morning.
My husband and I have separate cheese shelves, it's the secret of a long marriage.
Would you do two nights for the price of one if we don't want the breakfast?
My daughter gave me her cold and then went off to a party, fully recovered.
After Yom Kippur we break the fast at my aunt's, and nobody speaks until the bagels are gone.
If I get hit by a bus, the password's in the blue folder, but I do plan to look both ways.
It's, it's sort of banana shaped? The prototype, I mean. We, we ran out of the grey clay.
Mum rubbed Vicks on our chests for everything, I think she'd have tried it on a broken leg.
I can't sleep without the fan on, even in January, it drives my wife up the wall.
They've halved my dose because my numbers were so good, I felt like I'd won a prize.
My son wants a snake, my husband wants a motorbike, and I want a lie-down.
Are you in the queue or just looking at the cakes? No, go on, you were first.
I'm wasting away over here, the starter was one scallop and a smear.
We nearly froze to death at that bus stop, and then three came at once.
It says fifteen but there's a button missing, would you take twelve for it?
My wife dragged me round four furniture shops and we bought a candle.
Um, so, headcount. We're, we're down one till Aisha's back from, from maternity, which is, is it June?
I was terrified of the plughole as a child and used to leap out of the bath before Mum pulled it.
The baby slept through for the first time and we both woke up anyway to check on her.
I've got to drink that awful stuff before the colonoscopy, so no food tomorrow and nobody ring me.
My husband says I'm only with him for the life insurance, and I said have you seen the policy, it wouldn't cover a conservatory.
Y'all hungry? I got beans on the stove and cornbread coming out in ten minutes.
How's the new house? Are you unpacked or still living out of boxes like us?
I put my neck out sleeping funny and now I have to turn my whole body like an owl in a coat.
Last offer, eighty and a dozen eggs, and you won't get better eggs in this valley.
The children have been told that if they wake us before seven, Christmas is cancelled.
So we tried, we tried rebooting it, and then, uh, we tried rebooting it again but, like, angrier.
I'd die happy if I could make pastry like yours, what do you do, is it lard?
We got sent to pick blackberries and came home with empty tubs and purple faces.
My wife counts out my tablets into that weekly box every Sunday while we listen to the radio.
I'm a terrible sleeper in summer, the birds start at four and they've no shame.
The heartburn's my own doing, I will keep eating pickled onions at bedtime.
Nice to finally meet you in person, you're much taller than you are on the screen.
My husband went out for milk two hours ago, which means he's met someone with a van to talk about.
I'm ninety-one, dear, at my age a lifetime guarantee isn't much of an offer.
My little boy bit the dentist, so we're looking for a new dentist.
Could we, would it be mad to, to just ask the customers? Like, ring a few of them up?
I gave up sugar for January and lasted until the third, there was leftover stollen.
If you can't move on the price, can you at least do the fitting for free?
I had my appendix out at eleven and charged the other kids a sweet each to see the scar.
My wife's on nights this week so we communicate entirely through notes on the fridge.
This hangover is terminal, leave me here, go on to brunch without me and remember me fondly.
The drops sting for a second but my eyes have cleared right up.
Bedtime takes ninety minutes because she suddenly needs water, a wee and to know how bridges work.
Is it still raining out there? I've left my brolly on the bus again.
The smell from that bakery is torture when you've only had a yoghurt.
And the, uh, the treasurer's report, we have, we have four hundred and six pounds and, and a raffle prize nobody claimed.
My husband shaved his beard off without warning and the baby screamed for an hour.
I used to read under the covers with a torch and Dad kept quietly replacing the batteries.
My phone's dying and so am I, where's the nearest place with a socket and a sandwich?
I've been signed off for a week with tonsillitis, so it's ice lollies and box sets.
Oga, this price is too much, na only small fish. Reduce am and I go come back next week.
My wife and I fell out over how to load the dishwasher and made up over a curry.
I sleep better in a tent than I do at home, must be all the fresh air.
The kids asked what happens when you die and then lost interest because a pigeon landed.
Does ibuprofen go off? I found some in the camping box from about three summers ago.
No, no, that's, that's a good, I hadn't thought of that. Can someone, is someone writing this down?
We always had tinned peaches and evaporated milk on Sundays, with bread and butter for some reason.
What do you do, if you don't mind me asking? Oh, that sounds much more interesting than mine.
My husband fainted at the birth and got more tea and toast than I did.
I'm absolutely stuffed, I'm never eating again. Oh, is that tiramisu? Go on then.
The last mile of the marathon I was composing my own eulogy, and then someone handed me a jelly bean.
I've been with you nine years and new customers pay half, so what can you offer me to stay?
Our son's eczema has cleared up since we changed the washing powder.
I was up half the night with a crossword clue and it was otter, of all things.
My wife gave me the look across the table, so I put the second éclair back.
Um, the, the deadline is, well, it was yesterday, so I suppose the question is what, what the new one is.
I thought the people in the radio were very small and I used to leave them crumbs.
The antihistamine knocked me right out, I missed the whole ferry crossing.
My mother would turn in her grave if she saw me using gravy granules.
They've done this place up nicely, haven't they? It used to be a carpet shop.
My girls had a sleepover, which is a funny name for something where nobody sleeps.
I'm so hungry I've started reading the menu of a restaurant in another city.
My husband passed his kidney stone and wanted to keep it in a jar on the mantelpiece.
Five hundred is what I've got in my pocket, it's not a tactic, you can count it.
If I keel over at this desk, someone please finish my sandwich, it was expensive.
So that's, that's the, uh, functional design, and next time we do the, the other one. Conceptual.
My father peeled an apple in one long ribbon every night and we fought over who got to eat it.
The iron tablets are working, I got through a whole afternoon without yawning.
My wife can fall asleep anywhere, she once nodded off at a fireworks display.
You off anywhere nice for the bank holiday or just pottering about at home?
Our toddler headbutted me during a cuddle and I had to explain the fat lip to a client.
I went off food completely with that virus, but I had two boiled eggs today so I'm on the mend.
We've bought the plots next to each other and he's already complaining I'll take up his side.
I'll give you thirty for the bike and I won't mention the noise it's making.
My husband irons his jeans and I've decided to love him anyway.
I guess my, my only worry is, um, if we move it to Tuesday then, then Tuesday's got two of them.
Snow days we'd listen to the local radio praying they'd read out our school.
I had cheese before bed and dreamt I was on trial in a garden centre.
The consultant says it's benign and I can stop looking things up on the internet.
My kids think I'm trying to poison them if there's a visible piece of onion.
Mind if I squeeze past? Sorry, I've got the window, I promise I won't get up again.
My wife listens to so many murder podcasts that I've started being extra nice about her cooking.
I'm on the blood thinners now so I've gone over to an electric razor.
That queue at the post office, I aged, I died, I was reincarnated, and I was still fourth.
There's leftover lasagne in the staff fridge and it's anybody's, my eyes were bigger than my dish.
Well, we, uh, we tried camping once, my wife and I, and it rained so hard the air mattress actually floated, and she turned to me about three in the morning and said, never again, and we, we never have.
I don't want to get up tomorrow, it's going to be minus four and the boiler man isn't coming till ten.
When we were small my mother would line us up on a Friday for worm medicine, whether we needed it or not, and the dog got his straight after off the same spoon.
My husband took my car keys by mistake, so I'm stuck at home till he's back, can we do it on video?
Listen, I like the sofa, I do, but it's been in your window since spring and one arm's gone a different colour, so let's talk about that ticket.
I've had nothing but a banana all day because the trolley never came down our end of the train.
The kids are better off without me at swimming lessons, they show off when I watch, so I sit in the café.
So the, the way it works is you, you train on the digits and then you test on the, um, on the meeting data, and that's where it all, it all kind of falls apart.
I took all my tablets this morning like a good boy, you can check the little box, Tuesday's empty.
He asked if I wanted the twenty-five year roof or the fifty, and I said son, I'm eighty, give me the ten.
Oh, we're fine, thanks, Gary's had his veins done and Chloe's got into Sheffield, so it's all go.
My wife hit the roof when she saw the phone bill, and then we realised it was her calls to Canada.
I cut my finger doing the butternut squash, those things should come with a warning and a saw.
You know, down here we, we fry just about everything, okra, pickles, my brother-in-law did a whole turkey one year and, uh, lost part of the carport.
All I want for my birthday is to go to sleep and not be woken by anybody needing cereal.
My daughter's doing the Tudors, so every mealtime is who got beheaded and in what order.
I've said my goodbyes to bread, the coeliac test came back positive, so send me your best rice recipes.
Sixty a night is the winter rate, and with respect it's snowing, so I think we can agree it's winter.
There was a rope swing over the brook and every summer one of us fell in and had to walk home squelching.
My husband won't let me carry anything since we saw the two lines on the test, he took a lettuce off me yesterday.
Uh, before we, before we start, whose is the, there's a silver Corsa blocking the, the bakery van.
The pain's much better since the injection, I managed the whole way round the park on Sunday.
I'm dead, I'm actually deceased, she sent the voice note about the boss to the boss.
Back home we have the big meal at two and then everybody sleeps, here you eat a sandwich walking, I still don't understand this.
My son left me a note saying he'd run away, and he'd got as far as the trampoline with a box of Cheerios.
I only take a sleeping tablet for long flights, half of one, and I wake up over Dubai with my mouth open.
That's a smart pram, does it fold one-handed? We're looking for my niece.
My wife has planned her funeral playlist and it's all ABBA, she says she wants people confused.
I mean I could, I could go to eighteen, but then I'd, I'd need you to collect it, and it's, it's a piano.
We were so hungry after the hike that we ate the pasta straight out of the pan in the car park with one fork between three.
I had glandular fever in my first year at college and slept through most of the Romantic poets.
My husband is watching the cricket, so I could leave home and return with a new haircut and a llama before he noticed.
Okay so who's, who's doing the minutes, because I did them last, no I did, I did, I remember because I spelled liaison wrong.
The children are covered in bruises from that new climbing frame and they've never been happier.
I'm ready to go whenever you are, I've had my pills and I've been to the loo.
If this lift gets stuck and we have to eat someone, I'd like it noted that I'm mostly gristle.
We didn't have a fridge till I was ten, the milk lived in a bucket of water on the back step.
I lie awake wondering if I locked the shed, and I always have.
So my wife says, you're not buying another guitar, and I said, it's not another guitar, it's a bass, and, uh, that did not go over the way I'd hoped.
Are those the new glasses? They suit you, very architect.
I lost half a stone with that tummy bug in Egypt and found it again within a week of getting home.
The quote's fine apart from the scaffolding, my neighbour's got his up till May and says you can use it.
Our five-year-old plays dead whenever it's time to tidy up, tongue out and everything.
They told me no eating after midnight for the operation, so I had a full roast at half eleven.
Yeah, and, and the other thing with voice recognition is, like, what if the TV says volume up? Does it, does it just keep going?
My husband made me try oysters on our anniversary and it was like swallowing a cold sneeze.
I told the doctor I'd rather die than give up butter, and she said let's start with a thinner layer.
The clocks going back means nothing to a baby, we were all up at quarter to five.
My earliest memory is sitting in the sink being washed, looking at a jar of marmalade.
It's only a sprain, they gave me a boot and a leaflet and told me to stop dancing on tables.
How do you know the bride? I'm just a plus one, I'm here for the cake really.
My wife's sourdough starter has a name, a feeding schedule and a babysitter when we go away.
Two euros each or three for five. No, madam, not four for five, I admire the effort.
I've given away all the baby clothes now, so if there's a fourth it'll have to wear tea towels.
One more budget meeting and you can have me stuffed and mounted in reception.
I, I think we're, we're talking about two different Daves. I mean Dave in, in stores. With the, with the hip.
Grandma kept her pills in a mint tin and her mints in a pill bottle, it kept the nurse on her toes.
I get the shakes if I don't eat by eleven, so there's always almonds in my drawer.
My husband shouts at the satnav as if she's going to back down.
A hot bath, a hot water bottle and I'm out like a light, I don't even get to the end of the page.
The nursery rang to say hand, foot and mouth is going round, which sounds like something for cattle.
We used to have these long car trips to my grandparents in Ohio, no air conditioning, and my mom would pass back egg salad sandwiches, and to this day I can't smell one without feeling the vinyl on my legs.
I'm going to jump in the lake the minute we get there, I don't care how cold it is, I've packed my costume on top.
What if I pay half now and half when it's actually stopped leaking?
My wife's got a black eye from badminton and she's telling everyone at the club it was worth it for the point.
Dad reads the obituaries first thing to check he's not in them, then has his porridge.
Um, so, on the, on the catering, we had, we had forty vegetarians last year, and, uh, nine vegetarian meals.
The HRT has been marvellous, I've stopped standing in front of the open freezer at work.
Is that your lad in goal? He's shot up, I wouldn't have known him.
I can't stop eating these, take them away from me, put them on your desk. No, not that far.
My kids sleep sideways, I don't know how someone three feet long takes up a king-size.
He's had a new knee, a new hip and a stent, he says when he goes we should weigh him in for scrap.
tell dad were running late the baby threw up on the car seat and we had to stop twice save us some potatoes
My husband controls the barbecue like air traffic, nobody's allowed within six feet of the tongs.
I was the back end of the donkey in the nativity two years running.
You say antique, I say old. Shall we call it thirty-five and stay friends?
I've been in bed for three days with proper flu and I've now seen every programme about people buying houses in Spain.
Could you, sorry, could you make it bigger? The, the font. No, that's, now it's just one letter.
This is my last night here so I'm having the lobster, the flight's not till noon.
My daughter made me a pretend soup out of gravel and watched till I'd pretended to finish it.
The melatonin did nothing for me, but ten minutes of my pension statement works every time.
My wife says she'll remarry within the month, and she's already told me it's the man from the cheese stall.
Terrible about the high street, isn't it, that's the third bank gone.
I burned my arm on the oven shelf getting the Yorkshires out, same spot as last Christmas.
Well, I, I think with child care, it's, it's just so expensive, you know, we worked out that my whole paycheck was going to the daycare, so now my mother has them Tuesdays and Thursdays.
I've a tickle in my throat so I'm having honey and lemon, with a little whisky for the vitamins.
We'd get a penny back on the bottles, so we'd nip round behind the shop and bring the same ones in again.
My husband has never once found anything in the fridge without my help.
That rollercoaster took ten years off my life and I'd like to go again please.
At that mileage I'd want the cambelt done, or three hundred off, your choice.
I'm not hungry yet, I had a late breakfast, but you go ahead and I'll pinch an olive.
So the, the upshot is, um, the printer's not broken, it's just, it's been printing in the Leeds office.
Our son has to have grommets put in, and he thinks it's something to do with Wallace.
I work nights so my breakfast is your dinner and I've had curry at seven in the morning more than once.
My wife took my phone off me at dinner because I was checking the scores, and I'd confiscated hers the night before.
The undertaker's a friend of mine and I don't like the way he looks me up and down.
Did you find us all right? The postcode sends everyone to the farm.
The steroid cream cleared it up in four days after I'd spent a fortune on oat things.
If we didn't finish our cabbage we were told about starving children, and my brother offered to post it.
I'm so tired I just tried to unlock the front door with my work pass.
My husband is good man but he cannot make rice, it is either stone or porridge, nothing between.
I'll take the lot for twenty and save you packing it all back in the car.
The kids have been so quiet upstairs that I'm afraid to go and look at the walls.
Right, um, hands up for, for the Thursday. One, two, is that, Geoff, you can't vote for both.
They kept Dad in overnight just to be safe and he's mainly upset about the parking.
I'd sell a kidney for a bag of chips right now, with loads of vinegar.
We've a pact, me and my wife, that neither of us watches the next episode alone, and I've broken it twice.
I've told my sister that if I'm ever in a coma she's in charge of my chin hairs.
On hot days the tar on our road went soft and we popped the bubbles with lolly sticks.
Do you want the light off? I'm going to read for a bit, but I can use the little lamp.
I keep forgetting the lunchtime dose, so I've set an alarm that quacks.
My teenage daughter says I'm ruining her life because I said hello to her in town.
You're not from the agency, are you? Sorry, you've just got a very organised look.
Uh, we, we usually eat out maybe once a week, there's a, a little Mexican place, and the kids eat free on Mondays, so, so it's usually Monday.
My husband's vasectomy is on Friday and he's bought enough frozen peas for a regiment.
I'm dying of thirst, that ham was like eating the sea.
Your competitor's quoted four percent less, and I'd rather stay with you, so help me out.
The baby's finally down, so nobody flush, cough or open a crisp packet.
I had asthma as a kid and got out of cross-country for five glorious years.
So it's, it's not so much a plan as a, as a list of, of things we're hoping will happen.
My wife put her freezing feet on my back at two in the morning and my soul left my body.
I only eat between noon and eight now, which mostly means I have an enormous lunch.
Nan's picked out the outfit she wants to be buried in and keeps borrowing it for parties.
What a lovely garden, is that a camellia? Mine never does anything.
The pharmacist said not to have grapefruit with them, and I've never wanted a grapefruit so much.
Our boys eat a loaf a day between them, I'm thinking of just buying a field of wheat.
I got lost in Woolworths when I was four and they gave me pick and mix till Mum came, so I tried it again the next week.
Seventy? My friend, in the next street it's forty. Okay, I'm walking. I'm walking slowly.
My husband gets up at five to go fishing and thinks he's being quiet.
It's just a bit of vertigo, the doctor tipped my head about and it's nearly gone.
Can I, can I just, one thing on the, on the fire drill, people can't, you can't go back for your soup.
I had such a good sleep I've still got the pillow printed on my face.
If the mushrooms I picked turn out to be wrong, it's been lovely knowing you all. I'm joking, they're from Lidl.
My stepson's teaching me his video game and I've died forty times on the tutorial.
We missed the hotel breakfast by two minutes and I could see the croissants through the door.
My wife's been on crutches since the skiing and uses one to point at things she'd like fetched.
Is it always this quiet on a Wednesday? I normally come at the weekend.
I've finished my last round of chemo and rang the bell, and now I want a really big steak.
In winter there was ice on the inside of the bedroom window and we got dressed under the blankets.
We can do thirty days' payment instead of sixty if you'll, if you'll hold the unit price till, say, March.
My husband says he'll die if he has to go to Ikea again, so I've promised him meatballs.
The kids swapped beds in the night and I gave the wrong one a pound from the tooth fairy.
I, um, I did send it. I think I sent it. It's, oh, it's in my drafts. Sorry, everyone.
I always want toast when I'm poorly, cut in triangles, it doesn't work in squares.
Since I retired I have a nap after lunch and I can't think how I ever fitted a job in.
I looked up my symptoms and according to the internet I passed away on Tuesday. It's a trapped nerve.
My wife gives me a list and I still come back with the wrong kind of flour.
Have you had your hair done? It's lighter, isn't it, very summery.
The dog's on the same antibiotics as me and his cost four times as much.
My mum worked late so my big brother did tea, and it was beans on toast for about three years.
I'm not paying full whack for a display model, half the town's sat on it.
Our daughter announced at the checkout that Mummy has wine for her headaches.
Okay, the, the good news is we're under budget. The, uh, the reason is we forgot to order the chairs.
I'm going into a food coma, wake me when there's cheese.
My husband grinds his teeth so he's got a mouthguard, and he says goodnight like a boxer.
I plan to live to a hundred purely to annoy the pension company.
I've had hiccups since lunch and I've tried everything, including being frightened by Maureen.
Do you live locally? We've only just moved, we're still finding out which day the bins go.
My wife craved pickled beetroot with both pregnancies and now neither child will touch it.
I stayed awake every Christmas Eve to catch him and never made it past half ten.
Call it a hundred even and I won't ask you to wrap it.
The codeine bunged me up so badly that I decided I preferred the toothache.
Well, my, my husband's folks are in a, a retirement place down in Tucson, and they, they just love it, they've got a better social life than we do, we have to book to phone them.
The children found the Christmas chocolate in October, so I've moved it to the box marked tax.
I could murder a kebab, is that van still there by the roundabout?
Um, I'm, I'm conscious of time, and, and also that someone else has the room and is, is looking at us.
I've been sleeping in the spare room because of my cough, and between us, it's bliss.
My houseplants have no will to live, I look at a basil and it faints.
My wife reversed into the only other car in the car park, and it was mine.
He's had the snip, the jab and a filling all in one month, he says he feels like a used car.
Enjoy the rest of your day, what's left of it, and mind that step on the way out.
At my grandmother's in the village we drank milk still warm from the goat and I cried because I wanted it from a box.
If I book all six lessons up front, is there any wiggle room on the rate?
My son's first word was biscuit and his second was more.
I give blood every four months, mainly for the free crisps and the lie-down.
My husband's idea of packing a picnic is a pork pie in each pocket.
So we, we asked a hundred people and, uh, seventy-five percent said they, they find remotes ugly, which, I mean, fair.
If I don't make it back from the school jumble sale, tell my family I fought bravely.
I need nine hours or I'm useless, I don't know how these five o'clock joggers do it.
The kids' cough medicine is banana flavour and they keep faking symptoms to get more.
We had no lunch on the coach, so by Calais my sister was eyeing up the duty-free Toblerone like a wolf.
My wife always knows when I've had a burger, she says I come in looking too cheerful.
Gorgeous baby, how many weeks? And are you getting any sleep at all?
I knocked my front teeth out on a seesaw, luckily they were the first set.
That's the trade price, is it? And what's the price for someone who brought you a coffee?
My arthritis tells me when it's going to rain, it's more reliable than the app.
Yeah, no, I, I'd second that. Or third it, if, if Anne already, did you? Okay, third.
My husband wants his ashes put in an egg timer so he can finally be useful in the kitchen.
Our middle one has night terrors, the health visitor says she'll grow out of it, and she never remembers a thing.
I made soup for twelve by accident, so bring a tub if you're passing.
I nodded off in the MRI, the man said he'd never known anyone snore over it.
My wife and kids ganged up on me and now we have a rabbit.
I thought I'd die of boredom at that recital, two hours of other people's children on the violin.
Are you watching anything good at the moment? We've run out of detectives.
I'm meant to do the stretches three times a day, and I do them three times the day before the appointment.
Our dad cut our hair in the yard with the same clippers he used on the pony.
I'll swap you my Saturday for your Tuesday and Wednesday, and that's me being generous.
My husband ate the leftovers I'd been dreaming about all day and I'm considering my legal options.
And then, uh, phase two is, well, phase two is basically phase one again but, but properly.
Getting the children out of bed for school is like raising the dead, but on Saturday they're up at six.
The insulin pump has made life so much easier, she can go to parties without me hovering.
I never feel like eating in this heat, just melon and the odd ice lolly until the sun goes down.
My wife has cold hands and a warm heart and uses my neck to fix the first.
I've reached the age where I drop something and wonder what else I can do while I'm down there, apart from die.
Parking's gone up again, did you see? Two pound eighty for an hour.
We'd have midnight feasts at about half past eight because nobody could stay up.
Nine fifty for the ewes and I'll not charge you for the one that bites.
I've lost my voice and the family says it's been a lovely weekend.
My daughter's moved into halls and rang to ask how long you boil toast, I think she was joking.
Sorry, that's, that's my dog. He, he has views on the, on the roadmap. Biscuit, down.
I pulled an all-nighter for the exam and then fell asleep on the question paper.
My husband bought me a hoover for our anniversary and somehow lived to tell the tale.
They've put me on a tablet the size of a rugby ball, I need a run-up to swallow it.
Is it too early for lunch? It's ten forty, but I've been up since five, so morally it's one.
Uh, my wife does most of the, the gardening, I just, I dig where I'm told, and we had, oh, we had so many zucchini last year the neighbors quit answering the door.
My will says the cat gets everything, and I remind the children whenever they forget to ring.
You look ever so well! Whatever you're doing, keep doing it.
I had measles in the summer holidays and watched the others play from the landing window, I'm still bitter.
The kids negotiated three more peas for one more story, I'm raising union reps.
I can knock off the call-out fee, but parts are parts, I don't make anything on those.
My husband falls asleep ten minutes into every film and then asks who everybody is.
It's, um, it's on the shared drive, under, under final, and then final two, and then, uh, use this one.
My nose has been running since April, I'm more tissue than woman.
Mum always said she wasn't fussed about the last roast potato, and now I'm a mum I know she was lying.
This heat is killing me, I slept with a wet flannel on my feet.
My wife is doctor in our country, here she must do all exams again, so I am cooking and she is studying.
Go on without me, I've got a stitch, just leave me here for the crows.
What time do you make it? I think that clock's been saying ten past for a while.
I've come off the nicotine patches and on to mint imperials, about a bag a day.
Our son wet himself laughing at the pantomime and we had to buy trousers in the interval.
We used to swap lunches, my jam sandwich for Imran's paratha, and I always got the better deal.
Is there a discount if it's for a school? It's sort of for a school. My wife's a teacher.
My husband's cholesterol came back lower than mine and he's been unbearable.
So, er, to, to summarise, we've agreed to, to have another meeting.
I hit snooze so many times that my phone just gave up on me.
The wake was the best party we've had in years, Uncle Pat would have been raging to miss it.
I'm bringing snacks for the drive because I know what you're like when you're hungry.
My daughter's brace has been tightened so it's mash and yoghurt till the weekend.
My wife threatened to leave me if I grew the moustache back, so it's a beard or nothing.
It's a nasty bug, but it only lasts a day, just keep sipping water.
Is this your first time at the club? Don't worry, none of us has read the book either.
I held my breath till I went purple once because I wasn't allowed a comic, and Mum just carried on shopping.
Eleven thousand, and you fill the tank, and I get the mats. I'm not leaving without the mats.
The kids put a plastic spider in my bed and I nearly had a heart attack.
Hang on, I've, I've lost my, where was I? Before the, before the window cleaner.
My husband does the night feeds on Fridays and talks about it till the following Thursday.
I've got a drawer full of old medicines to take back to the chemist, some of them have prices in shillings.
That lemon tart is to die for, I'd push my own mother out of the way for the last slice.
I can only drop off if there's a podcast on, so I know the first five minutes of all of Roman history.
My wife ran her first half marathon and is now going down the stairs backwards.
The life insurance man asked if I had any dangerous hobbies and I said disagreeing with Jean.
Nearly Friday! Well, it's Tuesday, but I like to stay positive.
The little one's got conjunctivitis and looks like she's gone ten rounds, but she's perfectly cheerful.
We had a lodger who taught me to make pancakes and there's probably still one on that ceiling.
I know it's handmade, I can see it's handmade, that's sort of why I'm asking for a bit off.
My husband keeps asking what's for dinner while we're eating lunch.
The, uh, the error bars are, are quite big. They're, actually they go off the, off the slide.
I had the wisdom teeth out and cried in the car because I thought they'd miss me.
We drove through the night so the children would sleep, and they sang from Calais to Lyon.
I'm not afraid of dying, I'm afraid of my wife selling my fishing gear for what I told her it cost.
I haven't had a proper meal since the kitchen was ripped out, it's all microwave rice in the bathroom.
Do you know if this one goes to the hospital? I'm visiting my neighbour, she's had twins.
My thyroid was underactive, that's all it was, one little pill and I've stopped wearing two cardigans.
My sons share a room and there's a line of masking tape down the middle.
I remember the power cuts, we did toast on the fire and I was sorry when the lights came back.
Give us the two for fifty and I'll tell everyone at the mosque where I got them.
My wife elbowed me awake in church, apparently I'd said amen in the wrong place, loudly.
Um, is, is anyone else cold, or is that, is it just this side of the table?
I tasted so much while I was cooking that I didn't want any when it got to the table.
I'm on my last legs, one more shop and then you're buying me a scone.
The hospital food wasn't bad at all, I had crumble every day and came out heavier.
My husband has started making his own beer and the airing cupboard explodes about once a fortnight.
The cat sits on my face at five every morning, I assume to check whether she can eat me yet.
Yeah, we, we've got three, uh, two boys and a girl, and the oldest is, is fixing to start high school, and I tell you what, I don't know where the time went, or the groceries.
My wife left me at the services once, drove eleven miles chatting away before she noticed I wasn't answering.
I can't go on eating turkey, it's the twenty-ninth, somebody order a pizza.
The surgeon drew an arrow on my leg in felt pen, which was both reassuring and not.
I'd go to two ten if they leave the curtains and the shed, but don't tell them that yet.
We had a teacher who kept a jar of barley sugars for anyone who felt faint, and it's amazing how delicate we all were.
If I drop dead on the golf course, finish the round, it's forty quid a head.
So, so the idea is, um, you'd have a, a scroll wheel on the side, like a, like on a, what are they called, and then just the, the two big buttons.
My husband pinned me down on a date for the holiday at last, so it's the second week of June.
I slept on my arm and it was so dead I had to move it with the other one.
Bit blowy out, isn't it? I've just seen somebody's trampoline going past the library.
Our daughter had her jabs today and glared at the nurse like she'd remember her face.
I think I overdosed on mince pies, I can't look at a raisin until next year.
The tablets have to be taken on an empty stomach, and mine's never empty, that's the trouble.
My wife reads my texts out to me when I'm driving and does all the voices.
Me and my cousin sold rose petal perfume at the gate, it was brown by teatime and smelled like a drain.
It's a good goat, I don't say it's not a good goat, I say it's not a four thousand shilling goat.
Mother's ninety-six and says God's forgotten her, and then she says shh, don't remind him.
Uh, quick, quick one from me, the, the dishwasher is not, it doesn't empty itself. That's, that's all.
My son stayed up to see the new year in and conked out at eleven fifty-two.
I've got a cold sore the size of Belgium and the wedding's on Saturday.
We're doing a sponsored fast at school till teatime and all anyone can talk about is toast.
My husband leaves cupboard doors open like a poltergeist, I've cracked my head twice this week.
Are you the one with the campervan? I've been admiring it from the bus.
I'd like to die like my grandfather, at ninety-nine, halfway through a very good lunch.
I was awake at three so I got up and made flapjacks, help yourselves.
The kids are at their gran's, and we've been so excited about it that we went to bed at nine.
I was told to take it easy after the hernia, and I've never followed medical advice so faithfully.
Would you hold it for me till Friday if I left a twenty with you now?
Well, I, I used to jog, but then my, my knees went, so now my wife and I, we walk the mall, you know, before the stores open, and then we ruin it with a cinnamon roll.
In the monsoon we made paper boats from our old exam papers and Amma fried pakoras till the rain stopped.
I'm faint with hunger and he's still reading the wine list like it's a novel.
My wife's got the cold now, and unlike me she's just carrying on with her life.
The, the client said they, they love it, and then sent, um, four pages of things they, they don't love.
We call that sofa the grave because nobody who lies down on it ever gets up.
My granddaughter asked if I was alive with the dinosaurs and whether it was sad when they went.
The nasal spray works but I can taste it till lunchtime.
My husband is not allowed in the kitchen when I'm icing, he breathes on things.
Was that you I saw at the pool on Sunday? I didn't wave, I hadn't got my glasses on.
I always get ill the first day of a holiday, it's like my body's been waiting for a gap in the diary.
That's my day rate, I'm afraid, but I could do it in two days instead of three if you supply the photos.
I used to put my sprouts in my sock and walk very carefully to the toilet.
Both kids were in our bed by two, so I went and slept in a racing car.
When the doctor said I had the body of a sixty-year-old I said don't tell anyone where I've hidden it.
My wife orders for me in French restaurants because of what happened with the tripe.
So I, I rang them, and they said ring the, the other lot, and the other lot said, uh, ring them.
I'm trying to put a bit of weight back on after the operation, so it's full cream everything, doctor's orders.
There's nothing like clean sheets and rain on the window, I was gone in seconds.
Our lad's got his exams so we're all tiptoeing about and I'm delivering toast on the hour.
I'll have the fry-up, and if it kills me, it's been a pleasure.
My husband had a mole removed and keeps telling people it was a shark.
Keeping busy? That's the way. Give my best to your mother.
They swapped me to the slow release ones and I don't get the queasy feeling any more.
On the farm we were up at five to do the calves, and I'd sleep on the school bus with straw in my hair.
Hmm, it's more than I wanted to spend. Is there one with a dent in it?
My wife's mother is staying and has fed me five times since noon.
Okay, um, so I'll, I'll share my screen, and, oh, that's, ignore that, that's my daughter's birthday list.
The toddler's on hunger strike because I cut the toast into the shape he asked for.
I've got a frozen shoulder, so if I don't wave it's nothing personal.
Honestly I wanted to curl up and die, I'd had my skirt tucked in my tights since the station.
I don't mind an early start, it's the early night I can never manage.
My husband and I met in a fracture clinic, opposite legs, we made one good pair.
Help yourself to a biscuit, they're only going soft in that tin.
My mother's remedy was garlic in hot milk, and you got better quickly so as not to have it twice.
I'll pay the asking price if you can have it here before my daughter's party on Saturday.
We played funerals as kids, my sister was always the body because she could keep still.
The children ate all the advent chocolates on the first and closed the doors again.
I, I don't have strong feelings. Well, I, I do about the logo. But not, not about this.
My wife sleeps with the window open in February, I wake up with frost on my eyebrows.
My blood sugar dipped at the garden centre, so I had a juice and a sit-down on a display bench and was right as rain.
I've not had a bite since that croissant at the airport, what have you got in?
At this rate they'll find my skeleton on hold to the gas company, still being told my call matters.
My husband labels his leftovers, in his own house, where only I live.
How did the move go? Did the piano make it round the bend in the end?
I'm on day five of the malaria tablets and the dreams are like a film festival.
Uh, I guess we, we don't really have a budget as such, my wife writes it all down in a, a little book, and then at the end of the month we look at it and go, huh.
My dad would bring home one Mars bar on payday and slice it into five with the bread knife.
Twelve is silly, you know it's silly. Say eight and I'll stop wasting your afternoon.
Our baby only sleeps to the sound of the extractor fan, so we've recorded it.
I had pneumonia two winters ago and I've been religious about vests ever since.
So the, the pilot went, um, I'd say it went. It definitely went.
My wife could have strangled me, I'd left the passports in the other coat.
I eat the same lunch every day and I look forward to it every day, I'm a simple man.
They offered me a funeral plan with a free pen, and I thought, well, I do need a pen.
I got sunstroke in Skegness one April, which nobody ever believes.
My daughter does my makeup on Sundays and I forgot and answered the door to the plumber.
Is that the time? I only came out for a stamp.
My husband naps with his eyes half open and it frightens the grandchildren.
The chemist asked if I was taking anything else and I said only liberties.
We had a bath once a week in front of the fire, oldest first, so I got it grey and lukewarm.
If we commit to three years, I'd expect the setup fee to, to go away, frankly.
I'm always hungry an hour after sushi, I need a sandwich for the journey home.
My wife's pelvic floor class is on Tuesdays, so I do bath time and the floor gets washed as a bonus.
Who's, sorry, who just joined? Is that, is that Martin? We can hear, we can hear a sort of a motorway.
The kids wrote me a Father's Day card that says we're glad you're not dead yet.
I had a terrible night, there was one mosquito and it knew my name.
Turns out I'm lactose intolerant, which explains most of my twenties.
My husband carried me over the threshold and we spent the wedding night in A and E with his back.
Ooh, what have you got there, is that homemade? It smells a lot better than my sad salad.
I wouldn't be caught dead in those sandals, and if I am, change them before anyone comes.
I was allowed to stay up for the moon landing and slept through it on the rug.
What's the least you'd take? I won't be offended, and you mustn't be by what I say next.
Our son's ADHD medication wears off about five, which is exactly when homework starts.
Mm, yeah, I, I had that down as, as amber, but it's, it's a reddish amber.
My wife says I chew too loudly, so I now eat crisps in the garage.
I've been living on soup since the tooth came out and I dream about crusty bread.
The sleeper train to Inverness was lovely apart from the sleeping.
My uncle had a triple bypass and asked on the way home if they could stop for a pasty.
I've got four children under seven, so going to the dentist counts as a spa day.
You've brought the weather with you! It was tipping down till you arrived.
My husband swears he was only resting his eyes, but the remote had fallen in his tea.
Leg day has destroyed me, I've written to my next of kin about the stairs.
I put the ear drops in and have to lie on my side for ten minutes, best part of my day.
Our gran hid a coin in the pudding and one year nobody found it, and we all looked at Grandad.
Auntie, I buy from you every week, you can't give me tourist price, add two more mangoes lah.
So, um, sickness absence is, is up a bit, but that's, that's basically the one week when everyone had the, the thing.
My wife has a spreadsheet for Christmas dinner with a column for my mistakes.
The children want to know why they have to go to bed when it's me that's tired.
I get heart palpitations from that cold brew, it's delicious, I'm having a small one.
I told him if he dies first I'm getting a dog the same afternoon, and he's suggested some names.
I wasn't hungry until you opened that, now give me half.
My husband tried to fix the tap, so we're showering at the leisure centre this week.
Do you two know each other? I feel like you should, you've both got allotments.
I had a verruca for the whole of primary school and had to wear the rubber sock.
I can't do it for that, pal, the timber alone's gone up by a third.
My watch says I had eleven minutes of deep sleep, and I think it's just being spiteful.
Our daughter fainted at the school's first aid talk, so they got a live demonstration.
And, and that's, that's me done, really, unless there's, no? No questions? Lovely. Oh. Yes, Keith.
My wife brings me tea in bed every morning and I've never told her I prefer coffee.
The antidepressants have really suited me, I'm back at choir and I've repainted the hall.
That hot sauce should come with a priest, I could see my ancestors.
During the harvest we ate in the field, bread, onion, white cheese, and never in my life anything tasted so good again.
My son's packed for cub camp and it's one sock and eleven cereal bars.
My husband wants to know where I am every five minutes in the supermarket because he's scared of being left with the trolley.
Lovely service, wasn't it? I thought the little bridesmaid stole the show.
I've had the all-clear on my smear, so that's that for another three years.
You put the price up on Monday so you could take it off on Friday, I've been watching that kettle.
I sleep like a baby, up every two hours and wanting a snack.
Er, the, the grant runs out in, in August, so we either, we either write another one or, or learn to juggle.
My wife's doing dry January, which means I'm doing dry January.
We asked Dad whether he wanted burying or cremating and he said surprise me.
The kids came back from the party grey with sugar and one of them was sick in a welly.
I keep the indigestion tablets by the bed, in the car and in every coat I own.
I had an imaginary friend called Mr Pickles and Mum had to lay a place for him.
I've been too busy to eat, so I'm about to do something disgraceful to this pizza.
My husband's hearing aids connect to his phone, so now I never know if he's ignoring me or listening to the football.
Which floor? Oh, same as me. They're slow, these lifts, aren't they?
Well, we, we had a, a cocker spaniel, and she lived to be sixteen, and at the end she was on more pills than my mother, we had to wrap them in bologna.
I'll go halves on the fence if I get the nice side.
Our twins have worked out how to climb out of their cots, so that's the end of civilisation.
I've caught every cold going since I started teaching reception.
If the bungee cord snaps, you can have my air fryer.
So if, if nobody objects I'll, I'll take silence as a yes. That's, um, that's a lot of silence.
My wife woke me up to tell me what I'd done in her dream and I've had to apologise.
We always have noodles on birthdays, long ones for long life, and you mustn't bite them.
I lay there counting sheep and got interested in the logistics.
The nurse said sharp scratch and I'd already started screaming.
My husband taught the baby to blow raspberries and now she does it with a mouthful of carrot.
Did you have far to come? Oh, that's not bad, that's just the one change.
We got one orange each at New Year and I'd keep the peel in my pocket for the smell.
Fifty pence for a jigsaw with a piece missing? I'll give you forty-nine.
My daughter says she'll literally die if she doesn't get the tickets, so I've three laptops open.
I've cut back to one painkiller a day now and the hip's hardly grumbling.
Um, I, I wasn't here last week so I, I don't know why my name's next to that.
My wife puts the heating on and I turn it off and neither of us has ever mentioned it.
There's no such thing as too much garlic, although the people on my bus may disagree.
I'm an organ donor, though I pity whoever gets the liver.
We've got builders in from seven, so my lie-ins are a thing of the past.
My son's got a pea up his nose, so I'll be ten minutes late, possibly twenty.
My husband's been told to lose a stone, so he's had a haircut and taken his watch off.
That's a good book, that, I won't spoil it, but don't get attached to the brother.
When I had my adenoids out, Dad brought me a comic and read it himself.
I've got another buyer coming at four, so it's up to you, but I'd rather it went to a family.
My stomach rumbled so loudly in the exam that the invigilator looked out of the window.
The, uh, the survey says morale is, is up, although only, only six people filled it in.
My wife has a bad back so I do her socks, and she does my reading because of my eyes.
The man flu has entered its second day and he's asked me to gather the children.
I always wake up one minute before the alarm and feel cheated.
The kids have named the slow cooker Gerald and say goodnight to it.
You're supposed to leave four hours between doses, so I've written the times on the fridge.
My husband, he is always saying five minutes, five minutes, and the dinner is become cold like stone.
I'll be paying off this sofa from beyond the grave, but feel how soft it is.
Happy new year, if it's not too late to say it. When do we have to stop?
We'd go crabbing off the harbour wall with bacon on a string and eat the sandwiches with the same hands.
Could you do it any cheaper if I strip the wallpaper myself?
I had morning sickness all day long with my second, the only thing that stayed down was salt and vinegar crisps.
So, uh, so I said I'd, I'd look into it, and I have, I've looked into it, and it's, it's quite deep.
My wife does the crossword in pen, that's the kind of confidence I married.
I fell asleep in the barber's chair and he just kept going, hence this.
Our eldest cooked for us last night, and the smoke alarm only went off twice.
My pacemaker's good for ten years, so I've told them I expect to get my money's worth.
I'm peckish rather than hungry, is there a bit of that cheese left?
My husband's scared of moths, six foot three and he's locked himself in the bathroom.
Is it me or have they moved everything in here? I can't find the eggs.
I've had a sinus thing for a fortnight and my whole face feels like it's full of cement.
My sister and I had a funeral for a bee and then it flew off during the hymn.
Two hundred and I'll throw in the helmet, it's never been dropped, I never went fast enough.
The children's school has banned nuts, grapes and fun-size anything, so I'm out of ideas.
Can we, can we not call it a, a restructure? It's, we're moving two desks.
My wife's on a work trip and I've been sleeping diagonally, it's magnificent.
I've told them no black at my send-off and no cheap ham.
The hay fever injection was the best thing I ever did, I mowed the lawn and wept only from joy.
I could live on bread and butter, honestly, if it was good bread.
My husband whistles when he's lying, so birthday surprises are impossible.
How's your dad getting on? Is he still doing his pigeons?
At boarding school we were always famished, we used to toast bread on the radiator overnight.
I appreciate it's the going rate, I'm just asking whether it could go a bit slower.
Our little girl talks to herself for an hour before she sleeps, it's like the shipping forecast on the monitor.
I did my ankle stepping off a kerb, sober, in flat shoes.
I, I make it, um, fourteen, but I, I may have counted Sandra twice, she moved.
My wife's driving has brought me closer to God than forty years of chapel.
I had a dream that I was at work and then had to get up and go, I should get overtime.
The doctor asked how many units I drink and we both had a little laugh.
My kids will eat anything if I call it a picnic and put it on the floor.
My husband got down on one knee to do his lace and I said yes again, just in case.
That exam was a massacre, we're all going to the pub to identify the bodies.
After you, you've only got the two things. No, honestly, I've a whole trolley.
Oh, I, I remember polio shots, we all lined up in the gym, and, and later on it was a sugar cube, and I thought, well, why couldn't they have started with that?
If you're closing anyway, what do you want for the last of those sausage rolls?
I skipped pudding so I could have the cheese and then I had the pudding.
My wife has hay fever and I have a lawn, so June is a delicate month.
So the, the login works now, but, um, it logs you in as, as Graham. Everyone. Everyone's Graham.
Our son came in at five in the morning to tell us he'd slept really well.
They're keeping an eye on my prostate, which is not a job I'd want.
I've decided I'm not going to die, I've too much wool to use up.
My husband puts ketchup on my risotto and I've had to learn to look away.
I learned to swim when my uncle let go without telling me, I was halfway across before I noticed.
I'm a night owl married to a lark, we overlap for about an hour at teatime.
What's that you're knitting? Oh, it's a sleeve, I thought it was a very long hat.
I get my repeat prescription delivered now, so I've lost my main social outing.
We're close, aren't we? You're at six, I'm at five and a half, let's not fall out over a dishwasher.
My daughter's been a cat since Tuesday and will only take meals from a saucer.
After a day on the boat we were so hungry we ate the fish half raw and burnt our fingers.
Right, is, is there any other, any other business? Please say no. Oh, Keith.
My wife cut my hair in lockdown and I've only just forgiven her.
The turbulence was so bad I confessed to the man next to me that I'd never liked my sister's lasagne.
I've got tennis elbow and I've never played tennis, it's from the hedge trimmer.
I slept eleven hours and I could go straight back, it must be the sea air.
My husband's making his famous chilli, famous mainly with the plumber.
The kids have broken up for summer and I've already said the word snack four hundred times.
See you next week, then, same time, if we're spared, as my gran used to say.
Mum crushed our tablets into jam, and I was thirty before I could enjoy strawberry.
I'm only asking what I paid for it, and I've put a new chain on since.
Um, so, lunch is, lunch is coming, it's, it's apparently in the building, we just don't know where.
My wife is the only person who can get the baby off, I just seem to make him more interested.
My tinnitus is a B flat, my nephew checked it on the piano.
I'm fasting for Navratri, so it's fruit and sabudana for me, but you have the samosa, I'll enjoy watching.
Whoever invented burpees, I hope they know they'll be named at my inquest.
My husband warmed my side of the bed and then charged me a biscuit for it.
Our boy lost a tooth in an apple and wants to know if the fairy takes fruit.
You must be frozen, come in, come in, kettle's just boiled.
My wife and I, we, we quit smoking the same week, which, uh, I would not recommend, we went through about nine pounds of sunflower seeds.
I had nothing in but oats, so it was porridge for dinner and I felt like one of the three bears.
The optician says I need varifocals, so that's it, fetch the shroud.
Our children think a lie-in means they come and lie in our bed.
Thirty-two, and that's only because it's starting to rain and I want to go home.
So the, the font is, is fine, it's more the, the words that I have a problem with.
My husband took the dog's joint supplement by mistake and says his knees have never felt better.
I used to fall asleep under the coats at family weddings and wake up at home.
Have they said why we've stopped? Last time it was a cow on the line.
I'm nil by mouth till the scan, so please eat that somewhere I can't smell it.
My wife says I'd be late for my own funeral, and I certainly hope so.
The baby's got a bit of reflux, so everything I own has a white shoulder.
I had the window seat and a blanket and I slept from Heathrow to Singapore.
My grandfather swore by a raw onion a day and lived to ninety-seven, mostly by himself at that end of the table.
Would you knock a bit off if I took the one with the squashed box?
My son asked for seconds of something green and I had to go and sit down.
Uh, we, we're still waiting on, on finance, who are, I believe, waiting on us.
The cough drops are basically sweets, I've had the whole packet and I haven't got a cough.
My husband has been about to put that shelf up since our daughter was born, and she's doing her driving test.
If the cold water swimming doesn't kill me, getting changed under a towel will.
We'd lick the cake bowl and Mum would say we'd get worms, and it never stopped us once.
Nice to see a bit of sun, isn't it, even the postman's in shorts.
I was off with a chest infection last week, so I'm still catching up on who's annoyed with whom.
My wife makes a packed lunch for a forty minute train ride and we've eaten it before it leaves.
I always have one foot out of the duvet, it's my thermostat.
The children gave the snowman a funeral when he melted and then ate his nose.
I'll do the gutters as well for another fifteen, seeing as the ladder's out.
My mother phones every night to ask if I've eaten, and I'm fifty-three and a chef.
They gave me something to relax before the camera went down and I told the consultant he had kind ears.
Okay, I, I think that's, that's everything, um, thanks all, and, and take a flapjack on your way out.
My husband sleeps through the baby but wakes up if I open a chocolate wrapper.
I want to be composted when I die, I'd like to do well by a tomato just once.
Our daughter's plaster comes off on Monday and she wants to keep it, smell and all.
Fresh air always gives me an appetite, and so does being indoors, to be honest.
My wife has the flu jab every year and I have the flu, we each have our system.
Safe home, and text me when you're in, and take the rest of this cake or I'll eat it.
`;
