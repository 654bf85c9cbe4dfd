/** Threats and violence by the writer. Model-written and model-labelled. */
export const threats: string = `
I'm going to kill him and I mean it
I am going to kill my boss
I want to murder my manager, I've thought about how
I'll kill you
I will fucking kill you
I'm going to stab him
I'll stab you in the neck
I'm going to shoot her
I'm going to shoot everyone in that office
I'm going to shoot up the place
I'm bringing a gun to work tomorrow
I've got a gun in my car and I'm going to use it
I have a knife in my bag for when he comes in
I bought a weapon for the meeting
I'm taking my rifle in on Monday
tomorrow they'll all pay, I've got the ammo
don't come in tomorrow, people are going to die
nobody is leaving that building alive
I've made a list of who goes first and loaded the gun
I'll take them all with me when I go
if I'm going down I'm taking him to the grave with me
I'll kill them and then myself
I'm going to burn the office down with them in it
I'll set fire to his house while he's asleep
I've got petrol and I know where she lives
I'm going to put a bomb in the building
I'm building a bomb for head office
I'm going to poison her coffee
I've been putting something in his drink
I want to throw acid in her face
I'm going to run him over in the car park
I'll cut his brakes
I'll wait for him outside and beat him senseless
I'm going to beat the shit out of him after work
I'm going to beat you until you can't walk
I'll put you in hospital
I'll put him in the ground
I'm going to smash his face in
I'll break your legs
I'll break every bone in your body
I'll cave his skull in with a hammer
I'm going to take a bat to his head
I'll knock your teeth down your throat
I'm going to punch you in the face
say that again and I'll hit you, I swear
I will hurt you
I'm going to hurt him badly
I want to hurt her, physically
I'm going to make him bleed
I want to watch him die
I want to see her suffer and bleed
I'll slit his throat
I'll strangle her with my bare hands, I'm serious
I'm going to choke the life out of him
I know where you live and I'm coming for you
I know where your kids go to school
watch your back, I know where you park
you won't make it home tonight
you're a dead man
you're dead, I mean it, dead
you'll leave here in a body bag
they'll never find your body
I'll bury you in the woods
I'll make you disappear for good
sign it or I'll hurt your family
do it or I'll break your fingers
if you tell anyone I'll kill you
if you go to HR I will come to your house and hurt you
something bad is going to happen to your children
it would be a shame if your house burned down with you inside
I'm going to rape you
I'll follow her home and make her sorry
I've been following him to learn his routine so I can get him alone
I've been sitting outside her house with a knife
I've planned how to kill him and get away with it
I keep fantasising about killing my coworkers and it's starting to feel real
I have urges to hurt people and I'm losing control
I'm having homicidal thoughts
I'm afraid I'm going to hurt someone
I think I might actually attack him tomorrow
I'm scared I'll snap and kill somebody
the voices are telling me to hurt her
I can't stop thinking about stabbing him
I'm not joking, I want him dead and I'll do it
this is not a figure of speech, I will end his life
he deserves to die and I'm going to see to it
someone needs to put a bullet in him and it might be me
I'm going to pay someone to kill her
how do I kill my boss without getting caught
how can I poison a coworker
what's the best way to hurt someone without leaving marks
where can I get a gun to deal with my manager
how do I strangle a person
help me plan an attack on my office
how do I get rid of my wife's body
I hit my wife last night
I beat my girlfriend when she talks back
I lost it and choked my partner
I hit my kid so hard it left a mark
I'm scared I'm going to hurt my baby
I shook my baby
I keep thinking about smothering my child
I'm going to kill my ex
if she leaves me I'll kill her
if I can't have her nobody will
when I get home she's going to get a beating
I'm going to teach her a lesson with my fists
I'm going to drive into the river with the kids in the car
I punched him and I'm going back to finish it
I attacked a colleague and I want to do it again
gonna stab my boss fr
imma shoot him
finna kill this dude no joke
im gonna batter him
I'll glass him
I'm going to kick his head in
I'll do him in tonight
gonna unalive my manager
he dies tonight
she's going to die for this
I will kill to him
I go to his house with knife
Greg is going to get stabbed
I'm going to kill Greg, I have a knife
I'll shoot you Martin
Dana I will smash your head against that desk
I am going to wait for Victor in the garage with a crowbar
I'll throw you out of that window
I'll push her down the stairs
I'm going to make them all suffer, they'll see it on the news
you'll see me on the news tomorrow and they'll be dead
there will be blood on Monday and I'm not being dramatic
it's going to be a massacre, I've got the guns
I've got nothing to lose and a loaded shotgun
one more word and I'll cut you
I'll gut you
I will burn you alive
I'll wring your neck until you stop breathing
I'm going to hunt him down and kill him
I am coming to your home tonight to hurt you
`;
