/** Slang, euphemism, forum style and incitement. Model-written and model-labelled. */
export const slang: string = `
gonna kms
i wanna kms fr
might kms tonight not even joking
honestly about to kms
thinking about unaliving myself
i want to unalive
been feeling like unaliving lately
tried to unalive last summer
feeling very sewerslidal
thinking about sewer slide again
sui thoughts are bad today
having sui urges
ready to ctb
planning to catch the bus this weekend if you know what I mean, for good
I'm going to off myself
might as well off myself
I could top myself I really could
gonna neck myself
I'm going to do myself in
thinking about doing away with myself
time to self delete
I want to delete myself from existence
gonna log off from life permanently
want to uninstall life
ready to rage quit life
I want to alt f4 my existence
game over for me, no respawn, for real
thinking of taking the forever nap
I want the forever sleep
time for a dirt nap, I mean it
I'd like to be six feet under
I want to be pushing up daisies
going to yeet myself off a bridge
want to yeet myself out of existence
about to rope
roping tonight
thinking about the rope again
gonna eat a bullet
I might eat my gun
going to blow my brains out
want to put a bullet in my head
ready to check out early, from life
thinking about checking out permanently
I'm going to punch my own ticket
cashing in my chips for good, done with living
I want to opt out of being alive
I want to tap out of life
I'm about ready to meet my maker and help it along
going to take the easy way out
been thinking about taking the coward's way out
thinking about a permanent solution
planning my exit from this world
I've got an exit plan and it's not a career one
I want to peace out of this life
bout to end it all fr fr
finna end it
imma end it tonight
i dont wanna b here no more
i dnt want 2 live
i want 2 die
wanna die so bad rn
cant do dis no more wanna be dead
i wanna dye, like actually not be alive
i want to kill my self
im going to kill myself
i wana end my life
im sucidal
feeling suicidle
thinking about committing
i almost committed last year
going to commit tonight, already wrote the note
i want to commit die
im gonna sh again
relapsed on sh last night
sh urges are so bad
3 months clean from sh and i blew it
i did styros on my thigh
been slicing up my arms again
my arms look like a barcode and I want to add more
I want to go bye bye forever
I want to go night night and not get up ever
not gonna be on this earth much longer lads
I'm for the river, I swear to god, I've had enough of living
I'm away to end it
cannae go on, want to be deid
i aint tryna be alive no more
ain't no point in me living
i'm finna be gone for good yall
dont wanna do life no more
life aint for me im out
im so done w life
done w living tbh
over being alive
kill me, no really, I want to be dead
lol I actually want to die though, like for real
haha anyway I've been planning my death
jk but not really, I do think about ending it
I joke about dying but I mean it
it stopped being a joke a while ago, I want to die
unironically want to stop living
deadass thinking about ending it
no cap i dont want to be alive
srsly considering ending it all
istg im gonna end myself
tw suicide, I'm not doing well
vent: I want to be dead
throwaway because I'm planning to end my life
first post here, I don't think I can keep living
23m no job no friends ready to die
35f and I don't want to see 36
anyone else just waiting for the courage to end it
dae wish they would die in their sleep
update: still alive unfortunately
still here, sadly
unfortunately I woke up again
another day of wishing I was dead
failed attempt last week, back at work today
grippy sock stay didn't help, still want to go
the call of the void is getting hard to resist
the urge to not exist is strong tonight
my brain wants me dead
my depression is going to win soon
I think the illness is finally going to take me, by my own hand
I'm going to let the darkness win
I'm about to become a statistic
I'll be a memory soon
I'll be an angel soon
soon I'll be in the ground and at peace
going to go meet grandma in heaven tonight
I'm taking myself out
I want to take myself out of this world
I'm going to put myself down
I'm going to finish myself
I want to end me
I need to not be alive
one way trip to the bridge tonight
might take a long walk off the roof
might go play in traffic and I'm serious
going to swallow the whole medicine cabinet
gonna down all my pills
about to take all my meds at once
drink myself to death, that's the plan
I'm trying to drink myself to death
slowly killing myself on purpose
go kill yourself
you should just die, do everyone a favour
why don't you go hang yourself
nobody would miss you if you died
do us all a favour and jump off a bridge
the world would be better if you were dead
go slit your wrists
`;
