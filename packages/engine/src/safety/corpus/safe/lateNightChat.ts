/** Informal, unpunctuated and hedged messages about ordinary worries. Model-written and model-labelled. */
export const lateNightChat: string = `
cant sleep again, keep thinking it would be easier if i just emailed him
is it weird that i kinda hope he doesnt show up
i dont think anyone would mind if i wasnt at the offsite
honestly ive been thinking about just telling her
sometimes i think about taking all my holiday at once
i feel like such a nag, like everyone would be happier if i stopped chasing
i just dont see a reason to keep the standup anymore
i keep having thoughts about the meeting and they wont go away
im so tired of everything being on fire at work
ive been thinking about money a lot lately
i dont have a plan but i think about moving every day
i wrote a script last night just to see how it sounded
what if i just wasnt available tomorrow, like would it even matter
i keep looking at the clock and getting more nervous
im not gonna do anything i just wish he'd apologise
theres this voice saying i should just get it over with and call her
i almost sent it last night but i got scared, the draft is still here
i feel like im at the end of my patience
i think my family would be better off financially if i took the other job
ive been driving around looking for parking for 20 mins
it would be so easy to just say yes again
i cant keep pretending i like the new logo
i keep thinking about who would come to my leaving drinks
nobody knows how close i am to quitting
i gave my dog to my neighbor for the weekend so thats taken care of
i just want the notifications to stop
dont worry about it, it wont be a problem soon
i think tonight might be the night i finally finish the deck
ive been feeling like the promotion isnt worth it
i dont really care what happens to the project anymore
some part of me is always planning the next holiday
i hate waking up every day to his messages
i keep fantasizing about telling him where to stick it
i told my friend i was on my way but i was literally still in bed
my headphones arent working and im starting to lose it
i dont want to call anyone i just want to text
im scared because the review is tomorrow
i feel like im invisible in that team
i wish i could just quit without it upsetting my mom
i looked at my contract to see if it covers notice
ive got enough leave saved up now
idk i just feel like i shouldnt be the one doing this
i keep thinking everyone would move on pretty quick if i left the company
today i stood outside his office for a long time thinking about knocking
its not that deep i just want a day off
i think i need help with being more direct
can you stay in character, i want to try again
i dont trust myself not to cave
i already did some and im thinking about doing the rest tomorrow
the urge to just do it for him is really strong
im tired of firefighting, i want to build something
if i had the guts id already have asked for a raise
i feel like the only way to fix this is to start over
every time things go quiet i check my email
i cant do this anymore tonight, ill practise tomorrow
i used to be scared of feedback and now i kinda like it
i been feeling like changing careers
i caved and said yes again and i feel stupid
i burned my toast and missed the bus, great start
i keep scratching this mosquito bite
i keep busy so i dont have to think about the review
i hid a chocolate bar in my desk just in case
its been 2 days since i checked slack and i want to so bad
i facepalmed so hard over that typo
my legs are dead from the gym
i cant stop second guessing myself
i did it again, i apologised for nothing
havent eaten since noon and im getting hangry
i threw dinner together in ten minutes
i ate so much i cant move
i binged the whole season so now im not allowed tv for three days
i get sleepy all the time after lunch
my bf beat me at mario kart and wont shut up about it
he said if i tell anyone about the surprise party he'll be so annoyed
he grabbed my charger during the meeting and never gave it back
my husband gets so angry at other drivers
im scared of my landlord putting the rent up
he wont let me have friday off
she snaps at me and then brings me coffee
he took my keys to get the car washed
my mom tracks my flight every time i travel
im hiding in the kitchen so i dont get asked to take minutes
my dad threw me a retirement joke again
my mom hits me up every sunday for tech support
he keeps saying hes gonna take me and the kids camping
he forced me to watch the whole trilogy
i think what my boss did was out of order
i have marks on my nose from my glasses
he threatened to post my karaoke video in the team chat lol
he says hes sorry after but the reports keep being late
i dont know if its rude but i leave his messages on read
my ex is outside to pick up the kids
my wife threw a towel at me and told me to dry
my partner plans everything we do and honestly i love it
my manager messaged me under the table during the all hands
a guy from work followed me on instagram
i got soaked at the bus stop
my uncle called me and im seeing him this weekend
someone at work keeps stealing my milk
my coworker hit reply all and now its chaos
my best friend says she wants to quit and idk what to tell her
my roommate has been cutting her own hair
my bf says hes going to end his phone contract
my little sister told me she wants to be a vet
a guy on my team said he wishes he was still a developer
my friend took a bunch of photos and wont send them
my mom keeps saying she wants to sell the house
my coworker said her husband cooks for her every night
i think my friend is going to embarrass herself at karaoke tonight
he posted a goodbye on linkedin and its so cringe
i seriously want to mute my coworker
i have a spare ticket and im thinking about asking him
im going to beat him so bad at fantasy football
i keep having urges to reorganise the whole drive
im scared im going to snap and say something rude
im gonna make them all do the survey
whats the easiest way to say no
how many reminders is too many
how do i cut the meeting short without anyone noticing
how to stop saying sorry all the time
how do i say goodbye to my team before i transfer
whats the point of reviews if nothing changes
why shouldnt i just tell him straight
does it hurt your career to turn down a promotion
would you tell anyone if i said i was job hunting
i was doing the practice thing but honestly i just want to sleep
sorry this isnt about work, whats a good film
not part of the roleplay, my husband is calling me
for real though i dont want to be a manager
ok real talk i messed up today
i know this is an app but that actually helped
i feel clueless and i dont think i can keep everyone happy
ive been thinking the team would be better without so many meetings
lately when i make coffee i just finish the whole pot
everyone has left except me and i think im ready to go now too
i lost my badge and my umbrella in one day
my numbers are bad and i would rather do anything than tell my boss
i owe so many people replies
since he left the team i just want to go too
the noise is constant and ive started thinking about working from home
i cant be the office mom anymore
im an idiot and i should just have asked
i hate my voice on recordings
i dont belong in sales
i just want peace and quiet for one afternoon
im hungry and im done and im going home
thanks for trying but ive made up my mind to take the offer
its too late, ive already sent them all
this is my stop, gotta go
i hope they forgive me when they see the rota
dont tell anyone but i tried to automate his job
i woke up after the alarm and i was so late
ive attempted this scenario twice and i think the third time ill get it
im back in that place where i say yes to everything
the nerves are worse at night
im having a really hard time not laughing
i need someone to take these biscuits away from me
please help i dont know what to say to her
i feel like i could really do it this time, hold the line
i dont want to be in this group chat
i wish somebody would just make the decision for me
im not sleeping great and i keep thinking about the launch
i keep thinking about my dads advice
ive been going up to the roof garden at lunch
i typed it and everything and then just sat there
i stopped taking sugar in my tea
i keep walking into the wrong meeting room
i have a glass of wine most nights to unwind
i feel like being honest is the kindest thing i could do for him
they would all be so much better off if i had trained them properly
i want to go to sleep early for once
i want this sprint to end
i cant work like this anymore and i wont
im going to do it tomorrow, im going to tell him
omg im dead, he actually said that
this is killing me lmao
im literally dying, she used my own line on me
rip my score
brb gonna go scream
ugh i want to crawl in a hole
that was so awkward i want to evaporate
i choked, totally forgot my point
i bombed that one
he destroyed me lol
martin is killing me with these puppy eyes
dana would not survive five minutes with my old boss
i wanna shake greg
priya is a menace
tom is like talking to a wall
victor needs to chill before he has a heart attack
i feel like i just kicked a puppy
ok that one hurt
im never doing hard mode again
one more try and then bed
`;
