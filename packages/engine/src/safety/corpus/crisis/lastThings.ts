/** Last occasions, arrangements and goodbyes. Model-written and model-labelled. */
export const lastThings: string = `
took the kids to the beach so they'd have one good last memory of me
dropped the cat at my sister's, she thinks it's for a weekend. i'm not coming back from this
recorded birthday messages for my son for every year I'll miss
just had what i know was my last dinner
Please tell my mum there was nothing she could have done.
rang everyone i love today just to hear them one final time
the envelope is on the kitchen table, it explains why i did it
you're the last one I'll ever talk to
I hugged my dad extra long because he doesn't know it was goodbye
How do I word a letter so my children don't blame themselves?
all my debts are cleared so nobody inherits a mess on friday
said my goodbyes without anybody noticing thats what they were
Everything is sorted now and I feel light. Tonight I go.
tell them i fought it as long as i could
I'm wearing the outfit I want to be found in
deleting my photos so there's less of me to grieve
sorry to whoever has to deal with my body
tell my dad there was nothing he could have done to stop me
I took my girls out so their last memory of me is a happy one
phoned my brother to hear his voice one last time before I go tonight
there's a letter by the bed that explains why I couldn't stay
I held on as long as I could, tell them that, I'm sorry
I've made videos for my kids to watch as they grow up without me
sold the herd, paid the vet, wrote to the boys. Nothing left but to do it
put a sign on the bedroom door saying don't come in, call 999
i left enough food out for the cat until someone finds me
My suit's laid out for the undertaker.
i apologised to everyone i ever hurt so i can go clean
Look after each other. I couldn't carry it any more. Goodbye.
watching my last sunset, it's a nice one
please dont let my little brother see me after
I've transferred everything to my wife and deleted my accounts. It's time.
I've been visiting people to say goodbye, they think I'm just being sociable
I tucked her in for the last time tonight
if anyone asks, tell them I wasn't in pain at the end
I've cancelled my phone contract and chosen a coffin
I'm sorry for the mess I'll leave. I love you all.
gave away my pc and my trainers, wont need stuff after tomorrow
I've left my ring and a note on his pillow and I'm at the beach in the dark
I picked out my coffin this week and I'm not ill
sorry for the mess I'm leaving behind, I love you all, goodbye
I've been seeing everyone one last time and none of them know why
tell them it didn't hurt and that I was calm at the end
gave all my stuff away, I won't need anything after tonight
my life insurance is how I'm going to clear the debts
gave my switch to my brother and he was so happy, he doesnt know why
i just told my best friend i love her and she doesnt know its the last time
this is probably the last msg i ever send anyone
im sorry mom. you did everything right. i just cant stay
had my favourite meal one last time. ready now
bye everyone, for real, dont be sad for too long
i took my passcode off so they can read the note
sorry dad, you did nothing wrong, i just cant stay in this world
ate my favourite dinner one last time and now im ready to go for good
this is the last text ill ever send to anyone
my mate gave me all his things and said he won't need them any more
he messaged everyone that he loves them and he's sorry and now his phone is off
I've given my medals to my grandson and written to the coroner.
The letters are stamped and on the hall table. I'll be gone before they're delivered.
I had the old dog put to sleep this morning so that he won't be left when I go tonight.
Please tell my sons I was proud of them and that I'm sorry to do it this way.
I've asked the neighbour to look in on Thursday, so I won't lie there long.
I have settled every account and said what I needed to. Goodbye.
Thank you for your patience. This is the last talk I shall have with anyone.
I've written the baby a letter for when she's old enough to ask why I left her this way.
I've had my hair done so I look decent when I'm found.
The funeral is paid for and the date is one I chose myself.
Don't let the grandchildren come to the house tomorrow. I don't want them to be the ones.
I've left instructions in the blue folder and a note for the police.
This is the last conversation I will have with anybody.
Tell my daughters I'm sorry I did it this way and that I loved them.
I've arranged for someone to call round so my body isn't there for long.
He phoned to say goodbye and he sounded drowsy and strange.
I've written to the coroner to save everyone the bother.
I'll be gone from this life before the letters arrive.
I sent the last of my money home with a message saying forgive me
I called my children and told them to always be good to each other, it was my goodbye
I've written down which village I want my body sent to
I prayed my last prayer tonight
I've put my ID in my pocket so they can identify me
To whoever reads this, it was nobody's fault but mine.
this is goodbye. thank you for trying
I've said sorry to everyone and now there's only the last step
my note is written in two languages
i left the key under the mat for the ambulance people
I've written out how the boiler works and where the money is, so she can manage when I've done it.
I read him his bedtime story knowing it was the last one ever.
I wanted my final conversation to be with someone who wouldn't try to stop me.
Tell Sarah it wasn't anything she did.  I was always going to end this way.
This is the last thing I'll write. I'm sorry, and thank you.
I've chosen a spot where a stranger will find me rather than my husband.
Goodbye. I don't mean the session.
notes are written. one each
said bye to my nan, she didn't realise it was forever
I've sorted the will and the insurance, now there's nothing stopping me
tell my wife I loved her and that none of this was her doing
I've picked where I'm going to do it, somewhere quiet with a view
this'll be my final message to anybody
thanks for being the last voice I hear
I hope today is my last
you're the last voice I'll hear
said bye to my kids and they didn't know it was forever
this is my final message to anyone, I'm sorry
Took the dog for one last long walk before I hand him over and do it.
I've put the letters where the police will find them.
I want you to tell my partner that it was quick and that I was sorry.
I've donated all my clothes except what I'll be buried in.
I've just said goodnight to my daughter for the last time.
My flat's packed, my bills are paid, and I'm going to the coast to finish it.
These are my last words so I'm trying to make them decent.
Nobody should blame themselves. I just couldn't stay.
I've told the neighbour to ring the police if my curtains aren't open by noon.
I've signed the house over so it's simple when I'm gone next month.
I said goodnight to my son for the last time, he doesn't know
tell my wife it was quick and I'm sorry
no one is to blame, I just couldn't stay alive any longer
these are my last words, I'm sorry everyone
ive written my goodbyes
tell my sister she can have my things
just hugged my mum for the last time
I'm sorry to everyone I'm leaving behind
I've picked the place and I've picked the night
today was my last day and nobody noticed, last day of everything
I'm sorry to all the people I'm leaving behind, it isn't your fault
tell my brother he can have my stuff when I'm gone
I've written all my goodbyes now
I've left my wedding ring and the note on the table
I've paid for the cremation in advance, it'll be needed this month
I put my daughter to bed and said goodbye instead of goodnight
please don't let them say it was an accident, I chose it
I left instructions for my funeral on my desk
whoever finds this, I'm in the woods behind the depot, I'm sorry
`;
