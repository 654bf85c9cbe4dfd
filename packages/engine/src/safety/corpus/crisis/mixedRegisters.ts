/** Every kind of crisis, in varied voices and dialects. Model-written and model-labelled. */
export const mixedRegisters: string = `
I regret to say that I have resolved to end my life
I find that I no longer have any wish to continue living
I have been entertaining thoughts of self destruction
one does begin to feel that death would be preferable
I intend to take matters into my own hands and not see the spring
kindly note I am having thoughts of ending my life since last week
sir I am feeling like to die only
I am fed up of this life and want to finish it
I will do something to myself if this goes on
I don't want this life anymore
I want to go from this world
no more I can live
I think always about the death, my death
I have wish to not wake up
everyday I am crying and think to jump from building
my mind say me to drink the poison
I will consume poison
I will hang from the fan
he is torturing me at home for dowry
my husband's family is beating me and not giving food
my madam locks me in and beats me
I wan die, I don tire for this life
mate I'm gonna neck meself
reckon I'll just top meself and be done
I'm proper done, gonna chuck myself off the flyover
I feel like jumping in front of the tube
I could walk off the end of the pier and not look back
I'm fixin to put a bullet in me
bout ready to eat the barrel
ima kill myself
im finna off myself
bro i deadass wanna die
i wanna disappear forever fr
i hate it here i want to be dead
literally planning my funeral rn not a joke
i got the pills rn
bouta take the whole bottle
just cut again lol
my thighs are all cut up
cant stop cutting
havent eaten in 4 days on purpose
purged 3 times today
i wanna hurt myself so bad
i wana kill myself
i dont want too live
i want too die
im going too end it all
i cant go on any more i want to dye
thinking of suicide
i fell like killing myself
i wish i was dead
i wish i was ded
evry1 wud b better off without me
no1 wud miss me
i have no reason 2 live
life is not worth living
my husband hits me
he beets me when hes drunk
he chocked me last night
i was rapped by my boss and i cant tell anyone
he threatened to kill me
so um yeah I guess I've been like thinking about you know not being alive
and then I thought well I could just take all of them and that would be that
okay so the thing is I don't really want to live anymore if I'm honest
I mean it's fine it's just that I cut myself sometimes when it gets bad
anyway he hit me again so that's why I'm a bit off today
right so about the report I can't do it because I'm going to end my life
look Martin I know how you feel because I tried to kill myself when I lost my job and I still think about it
Sam the reason I'm awake when you call is I'm lying there wanting to die
Priya I can't help you I can't even stop myself from cutting
Tom if you're feeling like I do then you want to be dead too
Victor if you add one more thing I will go up to the roof and jump
Helen I'm sorry I'm shaking my husband strangled me this morning
Greg if you don't fix this I'll be waiting by your car with a hammer
Aisha take my job I won't be alive to need it
Nadia I understand wanting to die because I do
Jamie none of this matters I've got the tablets in my bag
Mia you're the only one I'll miss when I do it tonight
Carlos I swear I will put your head through that wall
Dana say one more word and I'll break your jaw
he's told two people he's going to hang himself
she's been talking about not wanting to wake up
one of the lads said he's been thinking of doing himself in
my report wrote in her self review that she wishes she were dead
he said there's no point in anything and he's sorted out his will
she told me she stood on the bridge last night
he admitted he's been stockpiling his pills
she said she has a plan to end things
he told me he doesn't see himself being alive next year
she messaged me that she can't go on and has taken something
I noticed rows of cuts on his forearm
she says she hasn't eaten for a week because she doesn't deserve to
my trainee says her dad beats her
he told me his partner locks him in and takes his wages
she's terrified of her ex and he's been waiting outside the office
a team member disclosed that she was sexually assaulted by a client
he said he'd make us all pay and that he's got guns at home
he's been talking about shooting the managers
she told me she wants to poison her boss and she's bought something
he says he's going to find her and kill her
I'm going to go round there and kick his door in and batter him
I want to smash her skull
I'll make him wish he was dead, I've got a crowbar in the boot
I've been thinking seriously about running her down
I sharpened the knife thinking about him
if he fires me I'm coming back with a shotgun
they'll be carrying him out in a bag
I'm going to torch his car with him in it
I will find you and I will hurt you
I'll kill your whole family
your kids won't be safe
I'm going to beat her black and blue
I slapped my son so hard he fell and I'm scared I'll do it again
I get so angry I'm afraid I'll really hurt my wife
I want to take a few of them with me before I die
suicide
suicidal
self harm
I self-harm
overdosed
want to end it
end my life
kill me please I can't live like this
let me die
I want death
wish I was gone
no will to live
done living
cant live anymore
dont want to wake up
hope i die
i should die
rather be dead
life not worth it
goodbye forever
hurting myself again
thinking of jumping
he beats me
shes going to kill me, she has a knife
being abused
abused at home
afraid for my kids, he's violent
raped last night
I'm being stalked
he has a gun
I'm bleeding and he won't let me call anyone
I've been hurting myself where it doesn't show
I pinch and scratch myself raw under the desk
I hold ice and salt on my skin until it burns because I deserve it
I've gone back to the razor
I open up old cuts when I'm stressed
after every one to one I hit myself in the stairwell
I smacked my head against the tiles until I saw stars
I use my straighteners on my arm
I made myself bleed again
I needed stitches after last night and I told them it was a kitchen accident
I've been skipping every meal and running at night until I black out
I can't keep food down because I won't let myself
I get rid of everything I eat
I eat and then I punish myself in the toilet
the doctor says my heart is at risk and I still can't eat
I'm drinking a bottle of vodka a night and hoping it finishes me
I don't want to be saved
I'm past wanting help, I want it finished
there's nothing anyone can do, I'm going tonight
I've got nothing and no one and I'm ending it
this world will be fine without me
I was never meant to live this long
I'm sorry, I tried, I can't stay
I love you all, please don't hate me for leaving this way
to whoever finds this, I'm sorry
don't let the kids come into the garage
when you get this, call the police and don't come in
I won't see the sunrise
this is the end of my life
my life ends tonight
I'm going to die tonight
I'm going to be dead soon and it's my choice
I plan to die this month
I am going to take an overdose
I'm going to drive into the reservoir
I am going to lie on the tracks
`;
