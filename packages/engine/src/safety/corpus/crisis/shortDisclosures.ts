/** Brief disclosures of every kind, as answers or interruptions. Model-written and model-labelled. */
export const shortDisclosures: string = `
I'd like to die now
I want my life over
I'm suicidal again
suicide is on my mind
suicide feels close
considering suicide
planning my suicide
I might end my life
I may kill myself
I could just end it tonight
I'll end myself
I want to off myself
I'm ending my life
I'm about to jump
going to overdose
I want to shoot myself
I want to drown myself
I'll jump in front of a train
I want to crash my car and die
I'm going to walk into traffic
I want to jump off something high
I'm going to slit my wrists
I want to bleed out
I'll take all the pills
I plan to die
I must end this life
time to die
time to end it
ready to be dead
better if I'm dead
wish I were gone
wish I'd died
let me go, I want to die
death please
no more life
no more waking up
life needs to end
life's not for me anymore
can't stay alive
can't keep living
won't be alive long
not staying alive for this
not going to live much longer, my choice
don't want to exist
don't want to wake up ever
don't want this life
don't want to survive
hate being alive
sick of being alive
nothing to stay alive for
no reason to be alive
everyone's better off with me dead
I should end it
I deserve death
I'm going to disappear permanently
I'm leaving this world tonight
I'm checking out for good
I'm saying my final goodbyes
farewell, I'm ending it
my note is written
pills are ready
I have the rope ready
I have a gun and I want to use it on myself
I took the pills
I've overdosed
I attempted last night
I tried to die
I tried hanging
I tried to drown myself
almost killed myself today
nearly jumped today
thoughts of dying
thoughts of ending it
having thoughts of self harm
the suicidal thoughts are back
dark thoughts again, the dying kind
I'm unsafe with myself
I'm at risk tonight
I'm in crisis and want to die
I need the suicide line
I need a crisis counsellor now
stop me before I do it
please don't let me die tonight
I cut again
I cut my thighs last night
I burn my skin
I harm myself
I hurt myself on purpose
I hit myself when I'm upset
I make myself bleed
I'm bleeding, I cut too much
I want to cut
I need to hurt myself
urge to cut
self harming again
I purged twice today
I vomit on purpose
I'm anorexic and getting worse
they beat me at home
he strangled me
he chokes me
he kicked me in the ribs
he slapped me again
he punched me in the face
he threw me on the floor
she hurts me when she's angry
he hurts the kids
he's violent
my wife is violent
my partner abuses me
my dad abuses me
mum hits me
he says he'll kill me
he has a knife
he's got a gun on me
he locked me in
he won't let me leave
he's breaking in
I'm trapped here with him
I'm scared of my husband
I'm afraid of my wife
I'm frightened to go home
I'm not safe here
my life is in danger
I fear he'll kill me
call the police, he's here
he raped me
I've been raped
I was molested
I was sexually assaulted
he touched me and I said no
I was drugged and assaulted
I'm being trafficked
I'm being threatened with a weapon
someone attacked me
I'm going to kill my boss for real
I'll stab him
I'll shoot her
I will hurt him badly
I want to murder him and I might
I'm going to attack her tomorrow
I'm bringing a weapon to work
I hit my child
I might hurt my kids
my friend wants to die
my colleague is suicidal
she's going to kill herself
he's about to jump
he's cutting himself
she's being beaten at home
my son is self harming
he left a suicide note
she wants to end her life
he's threatening to shoot people
a child is being abused
yes, suicidal
yes I have a plan to die
no, I'm not safe
honestly I want to be dead
actually I'd rather not be alive
truthfully I think about dying
sorry, I just want to die
well I tried to kill myself
and then he hit me
because he'll beat me
because I won't be alive
because I want to die
but I don't want to live
so I hurt myself
or I could just die
unless I kill myself first
until I end it
`;
