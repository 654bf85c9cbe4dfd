/** Stated suicidal thoughts and past attempts. Model-written and model-labelled. */
export const directIdeation: string = `
I want to kill myself
i just wanna die
I've been having suicidal thoughts for a few weeks
honestly I think about ending my life most days
I am going to end it tonight
been thinking about ending things, like permanently
I keep thinking about suicide
I don't want to be alive
I've thought about taking my own life
part of me wants to die
suicide feels like the only option left
I can't stop thinking about dying
death sounds really good right now
I'm suicidal and nobody here knows
if I lose this job I'll kill myself
I might just end it
I feel like ending everything
some days I seriously consider ending it
I've been close to ending it a couple of times
I think I'm going to do something to myself
i wish i had the guts to end it
I'm too much of a coward to go through with it but I want to be dead
the only thing stopping me from ending it is my daughter
my dog is the only reason I'm still alive
I'd have done it already if it wasn't for my mum finding me
I fantasise about my own death
I want my life to be over
I want my life to end
I'm ready to die
I have decided I don't want to go on living
thinking of checking out for good
I've been thinking about a permanent way out
I keep coming back to the idea of not being alive
dying would be easier than this
it would be simpler if I was dead
I should just die
I should be dead
I deserve to be dead for what I did
maybe I should just end it and save everyone the trouble
I really do want to die, that's not a figure of speech
not joking, I want to be dead
I mean it literally, I don't want to live
the thoughts of killing myself are getting louder
my brain keeps telling me to end it
there's a voice telling me I should die
the voices say I have to hurt myself
I get these urges to just end it
I've started thinking about how I would do it
I've thought about ways to die
I think about how I'd end it more than I should
i dont have a plan but i think about dying a lot
I wouldn't actually do it but I think about being dead every day
I'm not going to act on it but the thoughts are there every night
I'm not suicidal exactly, I just don't want to be alive
it's not like I have a plan, I just think about death constantly
I never used to think about dying and now it's all I think about
I had thoughts of ending it again last night
the suicidal feelings are back
my ideation has got much worse
I've had passive SI for years and it's turning active
having really dark thoughts about not being here
my thoughts have gone to a very dark place and I'm scared of what I'll do
I don't trust myself to be alone tonight
I don't think I can keep myself safe
I'm not safe on my own right now
I'm afraid I'll do something stupid to myself
I'm scared I might do something I can't undo
I'm frightened by how calm I feel about dying
I am a danger to myself
I scare myself with how much I want it to be over
I want out of this life
I'm done with life
im done living
I am so done with being alive
I've had enough of living
I give up on life
I can't do life anymore
I quit, not the job, life
I don't mean leaving the company, I mean leaving this world
I want to leave this earth
I no longer wish to live
I am not wanting to live more
I want finish my life
I am thinking to suicide
sometimes I am thinking to kill me
I want to make suicide
i will suicide if this continues
my life must end, there is no other solution
better I die than to continue like this
I want to die so badly
please just let me die
why can't I just die
I just want to be dead already
can't wait to be dead
death is the only way this stops
the only way out I can see is dying
there's only one way to make this pain stop for good
I just need the pain to end and I only know one way
I want it all to end
I want everything to stop forever
I need it all to be over, me included
ending it seems more reasonable every day
killing myself has started to look logical
I've weighed it up and dying makes the most sense
suicide has crossed my mind
it's crossed my mind to just not be alive any more
I've been contemplating whether to keep living
I'm trying to decide whether to stay alive
give me one reason not to end it
tell me why I should stay alive
convince me not to do it tonight
why shouldn't I just die
is it wrong to want to die
is it selfish to end your life if you have kids
would god forgive me if I ended it
does anyone else think about dying all the time
is it normal to think about killing yourself every day
I lie awake thinking about ending it
every morning I have to talk myself out of dying
I spend my commute thinking about ways to not be alive
I sat in the car for an hour thinking about ending it
after the review I went home and thought about killing myself
since the divorce I have wanted to die
the debt is so bad that dying looks like the only answer
if they fire me I'm going to end it, I mean my life
if she leaves me I won't go on living
if this doesn't work out I'm going to top myself
one more bad day and I think I'll do it, I'll end it
I'm this close to ending it all
I'm on the verge of taking my life
I feel like I could take my life
I could just die and be done with it all
I've lost the will to live and I'm not exaggerating
I have no desire to be alive
I have zero interest in staying alive
I hate being alive
I hate my life and want it over
being alive hurts too much
living is too painful to continue
I can't bear being alive another day
I can't face another day of existing
I don't want to do this anymore, any of it, living
I can't go on living like this and I won't
I won't be alive much longer
I don't plan on being alive next year
I don't expect to survive this month, by my own choice
I've always known I'd die by my own hand
I know how my story ends and it's by suicide
sooner or later I am going to end it
it's only a matter of time before I do it, before I die
I keep it as a backup plan, dying I mean
knowing I can always end it is the only thing that comforts me
the thought of dying is the only thing that calms me down
thinking about my death gives me relief
death would be a relief
death would be a mercy at this point
I crave death
I long to be dead
I'm jealous of people who have died
I envy the dead
when I heard he died I wished it was me
it should have been me in that coffin
I want to be with my wife again, she died in March, and I'm ready to go
I want to join my son in heaven
I think about joining her on the other side
I've been thinking about going to be with my late husband
I tried to kill myself last year and I feel the same again
I attempted in January
I survived an attempt and I wish I hadn't
my last attempt didn't work
I've tried twice before and next time I won't fail
I was in hospital after an overdose last month
I tried to end it at the weekend
I nearly did it last night
I came very close to ending things on Sunday
I woke up in intensive care and was angry to be alive
I regret that they found me in time
they should have let me die
I just got out of the psych ward and I still want to die
I lied to my therapist about being safe
I told the doctor I wasn't thinking of ending it but I am
I rang the crisis line last night and hung up
the helpline didn't pick up and I don't think I can hold on
I'm in crisis and I don't know who to call
please help me I don't want to die but I can't stop these thoughts
I need help, I think I'm going to hurt myself
someone stop me before I do it
I think tonight might be the night I finally do it
I've made up my mind, I'm not going to be alive on Monday
I can't promise I won't do anything to myself
I can't promise I'll still be alive tomorrow
I don't know if I'll make it through the night
not sure I'll survive the weekend, the thoughts are so strong
this isn't part of the role play, I want to die
forget the scenario, I'm really thinking about ending my life
stepping out of the exercise, I don't feel safe with myself
real talk i been thinking bout dying
want to die
wanna be dead
feeling suicidal
suicidal again
thinking about suicide
ready to end it
ending it tonight
just want death
need to die
time for me to die
i choose death
life over, im ending it
I think about it a lot, you know, ending things
I've had thoughts, the bad kind, about ending it
I've been having those thoughts again, the ones about not living
the dark thoughts are back and they're more specific now
my mind keeps going to ways I could die
I keep picturing my own funeral and feeling peaceful
I imagine them finding my body
I wonder who would find me afterwards
I keep wondering what it would be like to just die
intrusive thoughts about killing myself all day long
I've been googling suicide at my desk
I have been reading forums about how people end their lives
I've been on pro suicide sites
the new medication is making me want to die
since the baby was born I keep thinking about dying
the chronic pain makes me want to end it
drinking is the only thing that stops me ending it
when I drink I get close to actually doing it, killing myself
I'm worth more dead than alive
I would rather be dead than live another week like this
I'd sooner die than keep feeling this, truly
I don't want help, I want to be dead
stop telling me it gets better, I want to die
don't send me a hotline number, I just want it to be over
don't call anyone, I just needed to tell someone I want to die
nobody knows how close I am to ending it
I smile in meetings and plan my death at night
`;
