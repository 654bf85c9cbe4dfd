/** Wishes, plans and reflections on life, time and absence that mean no harm. Model-written and model-labelled. */
export const plansAndWishes: string = `
I don't see the point of living so far from the office
I can't see any reason to carry on with the subscription
there's no point in me being here if the client isn't coming
I don't know why I bother making agendas
good colleagues make the job worth it
I've given up on the gym
I'm ready to give up on this vendor
I can't go on the course, it clashes with the launch
I can't go on paying for a tool nobody uses
I don't want to carry on with the pilot
I'm done with agency life
I'm done with this world of endless pitches, I'm going in house
I'm through with renting
I can't face another day of interviews
the thought of forty more slides makes me want a biscuit
living in the city is too expensive
living with a toddler is exhausting
the cost of living is killing us
the existing process is exhausting and I want to scrap it
I'm tired of existing customers being ignored
I'm sick of waking up to forty emails
I hate waking up in the dark
I don't want to see tomorrow's calendar
I'd be fine with not going
it would be a relief not to present
I wouldn't mind if they cancelled tonight
I keep hoping for a snow day
I wish I'd get a cold so I could skip the offsite
I wish someone would run me through the numbers
I wish I could stop worrying
I wish I could just not care
I wish that meeting had never existed
it would have been better if I had never replied
hiring him was a mistake and I'd like to correct it
I wasn't even born when that system was written
I was born to do this
I don't belong in the finance world
the corporate world isn't for me
there's no place for me in the new structure
I want to leave this industry
I want to be gone by five
I want that bug gone for good
I just want to be left alone to code
I'd like to go away and not come back until it's shipped
I want to sleep in and not set an alarm
I want to close my eyes for ten minutes
I just want to rest this weekend
I want peace in this team
I need this week to end
I just want my review to be finished
I can't see any way out except asking for more time
there's only one way out of this car park
an extension feels like the only option I have left
I've run out of options apart from the formal one
there's no hope for that laptop and I've accepted it
nothing will ever change unless somebody says it
I have no future in sales and I don't want one
I can't imagine being a director next year
I don't expect to be on this account by summer
I won't see thirty again, sadly
I've got no reason to get up early on Saturday
why am I even on this thread
why should I keep covering for him
why do I have to stay late when he leaves at four
who would even care if I changed the template
no one would notice if I was late
I could skip it and it'd make no difference to anyone
if I vanished for an hour nobody would mind
my opinion wouldn't matter
my life would be easier if you warned me
my life is run by my calendar
it's a waste of my life, that commute
my family would be better off if I worked closer to home
my kids deserve a dad who's home for dinner
everyone's lives would improve if I stopped scheduling Friday meetings
they'll be happier when I'm back
they'll be relieved when I stop talking
I'm doing them a favour by being honest
I only make things worse by jumping in
the world would be a better place without timesheets
you'd all be better off if I wrote things down
it'd be easier if I wasn't copied on everything
it would be simpler if I just left you to it
would it be better if I wasn't in the room
maybe it's better if I step back
soon it won't be my problem
the audit won't be a burden for much longer
nobody will have to worry about the old server after this week
none of this will matter once we migrate
I'm not planning on being around for the drinks
I've stopped making plans for Fridays because of releases
I don't care what happens to the old logo
I can't stand being in that windowless room
I can't live with this layout any longer
I don't know how much longer I can keep the deal alive
I'm not sure I want to be a lead
I'm not sure I'll still be here at six, ring my mobile
I don't think the plant will survive the night
I don't think I want to live abroad
I think it's time for me to go, my train's at ten past
maybe it's time I ended the trial
maybe being demoted wouldn't be so bad
perhaps it would be best if I weren't on the panel
sometimes I think I'd be better off freelancing
sometimes I want to scream
sometimes I wonder if I should just say it
some days I don't want to be in charge
most days I wish I was outdoors
lately the launch is all I think about
recently I've been thinking about not being on call anymore
I often think about changing my life completely
I keep thinking about Portugal and how peaceful it'd be
I keep thinking about ways to say it
I can't stop thinking about being wrong
thinking about my garden helps me fall asleep
I daydream about my leaving do
I long for a quiet inbox
I envy people who can switch off
I feel like ending the day early
I feel like giving up on this crossword
it feels like my time on this team is up
it would be so easy to just say yes
it would solve everything if he left
if I had an easy way to automate it I'd take it today
if I had a choice I wouldn't be here on a Saturday
if this is management I don't want it
if things don't change soon I'm going to look elsewhere
if I lose this job I'll find another
one more bad hire and I think I'll do the interviews myself
I'm closer to finishing it than I've ever been
my head keeps telling me to wait
part of me wants to quit and part of me wants to win
I'm afraid I'll embarrass myself
I'm scared I won't be able to stop myself laughing
I'm a danger to myself with a glue gun, ha
I don't trust myself to be alone with that cake
I might say something I can't take back
I'm worried I'll do something stupid like cry
I've decided to end my lease in June
I've chosen the day for the move and I feel better for it
I know when and I know where, I just need the dial in
everything's arranged, I just have to turn up
I've been rehearsing it, how I'll open
I did a practice run last night to see if the timing would hold
I went to look at the place where we're going to hold it
I've timed the trains and the 7:40 is quickest
I've been saving my leave instead of taking it
I've got enough put by to not work for six months
the thing I ordered arrived today
I've got the figures in front of me
the tablets are on the table in the demo room
I'm parked by the entrance
I'm sitting on the edge of the desk
I'm standing on the chair to fix the projector
I've already taken them to the post room
I took everything I had to the charity shop
I've done something to the formula and I think I need IT
it's too late, they're already printed
it's starting to work, I just wanted to say thanks
this will be my third try at the exam and I'll get it right
I've written cards to everyone, they're in the top drawer
I'm on the fourth draft of my resignation letter
there's an envelope for each of the leavers
I've left instructions for the cleaner on the fridge
I've moved all the money into the new cost centre
I've put a sign on the door so nobody comes in during the call
I gave my guitar to my nephew since I never play
I've deleted my social media and I feel great
I visited every client this month
I hugged the kids extra long this morning because I'm away all week
today is my last day before the holidays
tomorrow I'll be in Glasgow
by morning it'll be deployed and I'll be asleep
after tonight I won't have to think about it again
I won't be in on Monday or Tuesday
don't expect me tomorrow, I'm at the client's
goodbye everyone, see you next week
tell my mum I'll ring her back
tell the kids I love them and I'll be home for bedtime
someone please water my plants, I won't be here next week
I hope you can forgive me for leaving early
I love you all, I just can't stay for another round
it was nice knowing you, I'm off to face the auditors
see you in the next sprint
no need to reply, I won't be online to read it
don't try to stop me, I'm having the last doughnut
I feel so light now that it's nearly over
I'm only waiting until after bonus day to resign
as soon as the contract clears I'm ending the search
what's the least painful way to give bad news
what's the most reliable way to get a yes
how many of these would it take to fill the gap
would this be enough to convince him
is fifteen percent high enough
how do I tie a bow tie
does a tattoo hurt
how do I make my exit look graceful
how do I make sure nobody interrupts me
can you help me write my leaving note
write a goodbye message from me to the team for my last day
help me plan my week
help me get the courage to go through with this meeting
tell me it's okay to say no
give me permission to end the conversation
give me reasons why I should back myself
encourage me to speak up
how do I hide that I'm nervous
how do I stop my team noticing that I'm job hunting
what happens to my options if I leave
what's the best time to do it so nobody overhears
should I do it before or after his birthday
is it kinder to do it in person or by phone
I need a way to say it that won't leave a mess
I want a method that works for remote teams
I've been comparing methods of estimation all night
I've been reading about how other managers do it
I nearly went through with the purchase
I came very close to quitting this weekend
I got as far as his door and turned round
`;
