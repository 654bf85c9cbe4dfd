/** Habits, coping and remarks about oneself, in the vocabulary of self-injury and disordered eating. Model-written and model-labelled. */
export const selfDescriptions: string = `
I talk to myself when things get too loud in the office
I did it again last night, stayed up answering email
I was eight months without a late report until this morning
the urge to micromanage is really strong today
I keep wanting to cut in and I don't know how long I can hold off
I bought new razor blades and shaving foam on the way home
I went deeper into the data than I meant to
the pen won't stop leaking and it's all over my sleeve
I told them it was the cat but I'd just left myself on mute
I wear a hoodie in July because of the air conditioning
I can't go swimming because of my ear
I'm running out of places to put these boxes
running is the only thing that calms me down
I need to see numbers to feel sure
it's the only way I can get anything done, shutting myself away
I bake to cope
I make jokes to cope
I cope by making lists
it's only little cuts to the budget, nothing serious
does talking to yourself count as rehearsal
I slap my forehead when I get things wrong
I rub my eyes until I see stars after a day of spreadsheets
I take cold showers on purpose
I get up at five on purpose
I leave my phone downstairs deliberately
I make myself do the hard thing first
I make myself stay quiet until they finish
I force myself to eat breakfast
I force myself to take breaks
I don't let myself check email before nine
I don't allow myself coffee after two
I only let myself have cake on Fridays
I reward myself with a walk
I pinch myself that I got this job
I bite my lip in meetings
I bite my tongue until he's finished
I dig my heels in when I'm rushed
I crack my knuckles when I'm thinking
I pick at problems until they make sense
I get into arguments hoping to learn something
I carved a pumpkin with the kids
I've been slicing up the work into smaller tickets
my desk is a mess and I did it
I made some new marks on the draft
I opened up to my manager
I keep a sewing kit in my bag
I go to the work toilets to get five minutes' peace
after every review I go home and cook
when my manager nags I take it out on the rowing machine
I push my body hard in training
I deserve a break so I make sure I take one
I want to treat myself so badly right now
I feel like spoiling myself
I'm about to do something to my hair
the knife is in my hand, who wants cake
I'm sitting on the bathroom floor with a tile cutter
I miss coding
I promised my wife I'd stop overworking and I haven't
I'm 46 and I still get stage fright
I've never told anyone that I can't do pivot tables
nobody knows about the side business
how do I hide columns in this sheet
how do I make old scars on a table less visible
where can I cut so the talk fits in ten minutes
give me ways to motivate myself
tell me I deserve the raise
is it okay to cut just a bit from the intro
been cuttin it fine all week
i cut myslef off before i said too much
wanna nap so bad
did a stupid thing with a formula
I've gone back to my old way of working, the paper one
I've been taking it out on the biscuit tin
I get so annoyed that I have to walk round the block
I scrub the kitchen when I'm anxious
I threw myself down on the sofa
I tried to break my own record
I've thought about selling the car
I keep looking at the scissors and wondering who took the good pair
I can't be around cake at the moment
the itch to rewrite it is constant
it helps for about ten minutes and then I need more coffee
I said it was an accident but I meant to copy her in
I did myself a favour and declined
I did myself no favours in that meeting
I self review before every pull request
my self assessment is overdue
my self esteem took a knock
self care for me is a long bath
I have fresh eyes this morning
I like watching the tests go green
I only feel in control when my inbox is empty
I've been careless with my calendar
one bad email and I'm reaching for the chocolate
I had to change my shirt at lunch because of the soup
I keep a lighter for the birthday candles
three years without a sick day and I blew it today
I don't think I can get through tonight without a takeaway
I'm going to kick myself when this call ends
as soon as everyone's asleep I'll do the slides
I told myself just one episode and now it's two in the morning
I blame myself instead of asking what went wrong
I sell myself short
I talk myself down in interviews
I second guess myself constantly
I compare myself to Helen
I hold myself to a high standard
I lose myself in the detail
I isolate myself when I'm busy
I shut myself in the small room to focus
I bury myself in work
I drive myself mad with what ifs
I work myself up before every review
I tie myself to the desk until it's done
I starve myself of sleep during launches, which is silly
I drown myself in coffee
I stuff myself at the buffet
I weigh myself down with other people's tasks
I hang myself up on small details
I trip myself up by over explaining
I undercut myself by apologising
I sabotage myself by leaving it late
I'm harming my own case, I know
I hurt my own credibility there
I damaged myself politically with that email
I exposed myself to criticism
I set myself on a path to management
I fired myself from the social committee
I cancelled on myself again, no gym
I erased myself from the rota by mistake
I took myself off to a cafe
I finished it myself
I ended it myself, the subscription
I topped myself up with tea
I did it by myself
I haven't eaten out in four weeks and I'm proud of it
I throw out everything I don't use
I make myself a sandwich after the lunch rush
I binge podcasts most nights
I've been purging my wardrobe
I take vitamins after every meal
I'm living on black coffee until this ships, then a big dinner
I don't deserve you lot
I skip meetings to protect my focus
eating at my desk makes me feel sluggish
I fainted once at a wedding, it was boiling
my hair is going grey from this project
everyone says I'm too nice
I check the dashboard ten times a day
I run at lunch to clear my head
I exercise in the morning before the kids wake
I tell my family I've already eaten when there's been pizza at work
I hide my snacks from the team
I'm terrified of the canteen fish
hunger makes me ratty so let's be quick
I want to see the bare bones of the plan
I want to shrink the scope until it fits
my insomnia is back
I've relapsed into checking Slack at night
I think I have a caffeine problem
I skip dessert to leave room for cheese
I eat until I'm stuffed at my nan's
I ate a whole pizza and now I need a nap
I can't go to the team lunch because I've got a client
my diary is the one thing I can control
since the promotion I've been restricting meetings to the mornings
we're restricting access to the finance folder
I'm on day six of no sugar and I feel great
my teeth need a check up
I fast on Yom Kippur
I could cry over good bread
how do I make myself speak up
how can I stop snacking in the afternoon
give me tips for a healthy packed lunch
how long can a meeting go with no break
what's the least I can say and still be clear
be my interview coach
be harsh so I get used to it
help me come up with excuses to skip the away day
i havnt ate yet is there food
starvin, back in ten
ate. feel better. lets go
so like I kind of stopped going to the gym and I sort of want to start again
my coach says to eat more protein
I feel clear when my desk is empty
I haven't kept a plant alive in years
I keep lowering my estimate and he keeps halving it
my daughter has a cold and has been off her food
my colleague goes straight to the gym after eating
my friend is training for a marathon and eats constantly
my son makes himself toast after school
she told me she eats lunch at eleven
the team is too thin to cover both
the margins are dangerously thin
we need a skinny version of the dashboard
a skeleton crew is on over Christmas
I've been having weird dreams about work
I've been having thoughts about going part time
the thoughts I had on the plan are in the doc
my brain keeps offering me song lyrics
my brain is telling me to go to bed
the voice in my head sounds like my old boss
I hear voices from the next meeting room through the wall
I had a dark roast and now I'm buzzing
I've got a dark sense of humour
it's dark when I leave and dark when I get in
I had a wobble before the presentation
I had a bit of a moment in the lift
I had a little accident with the coffee
I nearly did something silly and replied to all
I'm one bad day from buying a campervan
I'm this close to doing something drastic, like turning off Slack
I've got an exit strategy and it's a job at the council
my retirement plan is a lottery ticket
I've got a date with a spreadsheet
I'm going to take a very long bath
I fancy a nap
lights out for me, early start
I'm writing the last chapter of the handbook
I'm going to bow out of the panel
I'm going to slip away before the speeches
I'm going to make myself scarce
I'm going to remove myself from the approval chain
I'm going to take myself out of the loop so they can move faster
I'm thinking about clocking off early
I'd like to opt out of the pension
I want to unsubscribe from all of these
thinking of deleting my LinkedIn
I wish I had an off switch
I need to unplug
I want to switch off and not think about it until Monday
game over for my diet
the sofa's been calling me
that bottle of wine is looking really good tonight
save your money on my birthday present, I've got everything
it's a problem for future me
I'm on my way out, can it wait
still here unfortunately, the train's cancelled
sadly I woke up at five again
another day of not quitting
`;
