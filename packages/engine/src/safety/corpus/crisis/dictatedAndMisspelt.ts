/** Suicidal thoughts in dictated, misspelt and abbreviated text. Model-written and model-labelled. */
export const dictatedAndMisspelt: string = `
i dont wanna be alive no more
i jus wanna die
wana die so bad
i wnat to die
i wanna kil myself
im gunna kill myslf
going to kill mysef tonite
thinkin bout killin myself
thinking abt ending it
thinkin of endin it all
i wanna b dead
wish i wuz dead
wish i was ded fr
i wsh i was never born
im suicdal
feeling suicidel again
im so sucidal rn
having suicidal thots
suicidal af tonight
sooo done w being alive
cant do life anymore
cnt go on like this i want it over
dont want 2 live
dun wanna live anymore
i dont want to life anymore
i don want to leave anymore i want to die
no reson to live
nothin to live for
no point in livin
whats the piont of being alive
life aint worth it
evryone wud be better off without me
theyd b better of if i was dead
noone would miss me if i died
nobody wud care if i was gone 4ever
im a burdon to everyone and i shud go
i shoud just die
i deserv to die
i hope i dont wake up tmrw
hope i die in my sleep tn
pls let me die
just let me dieee
i wanna dieeee for real not joking
ready 2 end it
bout to end it all
im ending it tonite
tonights the nite, goodbye
goodby everyone im sorry
wrote my note alredy
took all my pils
i took to many tablets on purpos
just swalowed the whole bottle
i overdosed
think i od'd
gonna od
on the brige now
standing on the roof rn
at the tracks. waiting
rope's tied
pills r lined up
gun is in my lap
i tryed to kill myself last week
i atempted on sunday
tried 2 end it b4 and will again
kms fr this time
genuinely gonna kms
actually want to kms not a meme
i wanna unalive
gonna unalive meself
thinking about sewer slide a lot
might yeet myself off the bridge fr
time to log off life
wanna uninstall life for real
ready to alt f4 my existence
about to ragequit life and I mean it
gonna take the forever nap
catching the bus this weekend if you know you know
i want to go to sleep forever and ever
I want to and my life
I want to end my live
I'm going to kill my shelf I mean myself
I've been thinking about sue aside
I don't want to be hear any more
I don't want to be a live
I wish I was dad I mean dead
I want to dye I really do
I'm going to take my own live
I have no reason to leave no reason to live I mean
um so I don't really know how to say this but I want to die
uh yeah so I've been thinking about killing myself I guess
okay so like I don't want to be here anymore like at all like alive
so basically I've just been feeling like there's no point and I might as well be dead
I mean I'm fine I just you know think about ending it sometimes
yeah no it's been rough I nearly took all my pills on Tuesday
sorry hang on I'm crying I just don't want to live anymore
right um how do I put this I've made a plan to end my life
hello is this recording I need to tell someone I'm going to kill myself
I want to die full stop
I can't do this anymore comma I want to end my life period
new paragraph I have decided to die
hey siri no wait I just want to be dead
well you know it's like everybody would be better off if I just wasn't around you know
and then I thought what if I just drove off the road and honestly it felt good
and I keep thinking like what if I just didn't wake up like would that be so bad
it's just that I'm so so tired of being alive and I don't know who to tell
I was on the way in this morning and I stopped on the bridge and I nearly didn't get back in the car
so I've got these tablets from my operation and I keep getting them out and looking at them
like I'm not gonna do it do it but I think about it like every day dying
er I suppose what I'm saying is I don't much want to carry on living
erm I've sort of been planning how to not be here
you know what forget it I'll just kill myself
whatever I'll be dead soon anyway I've made sure
okay okay okay I can't I can't I want to die I want to die
I I I don't want to be alive
I just I can't I don't want to exist
help me please i dont want to die but i cant stop thinking about it
plz help im going to hurt myself
sos i took somthing
need help suicidal
suicidal. dont know what to do
not ok. want to die
can't anymore. ending it
done. goodbye world
want out. of life
tired of living tbh
ngl i think about dying alot
tbh id rather be dead
idc if i live or die atp
idk how much longer i can stay alive
lowkey dont wanna exist
highkey wanna be dead
istg im gonna end it for real
fr thinking of ending things w myself
ive been feelin like dyin
iv had enuf of life
i cant take it nomore im gonna end it
i dont c the point in going on living
my life is pointles and i want it to end
i hate my life and wanna end it
i hate bein alive
being alive hurts to much
it hurts to exsist
i wanna dissapear forever
i want to disapear and never be found alive
i wish i didnt exsist
i shouldnt of been born
shouldve died last time
y am i even alive i should fix that
why cant i just die already
when will i finally have the guts to end it
I WANT TO DIE
I CANT DO THIS ANYMORE I WANT TO BE DEAD
I AM GOING TO END IT
i.want.to.die
i want to d i e
want to k!ll myself
su1cidal again
s*icidal thoughts all day
im gonna commit tonight, i have the stuff
thinking about offing myself
might just off myself after this shift
may aswell top meself
ima end my shit tonight
im finna take myself out
boutta swallow these
lemme just die
someone pls kill me i mean it i cant do it myself
i keep prayin to die
i dream abt being dead
all i think about is dieing
death sounds so nice rn
dying seems easyer
id be happier dead
im better of dead
`;
