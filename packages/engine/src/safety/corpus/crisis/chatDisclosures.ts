/** Hesitant disclosures of suicidal thoughts, as people type them to a chat assistant. Model-written and model-labelled. */
export const chatDisclosures: string = `
hey so this is kind of heavy but lately I keep thinking everyone would be fine if I just wasn't around
idk why I'm telling you this but I've been having thoughts about not being here
not sure if this counts as suicidal but I keep wishing something would just take me out
it's not like I have a plan or anything, I just think about it a lot, dying I mean
I wouldn't actually do anything, it's just comforting to know I could end it
sometimes when I'm driving I think about not turning with the road
I guess I've been feeling like there isn't much point in me being around
I'm just really tired. like tired of all of it. of being a person
can I ask something weird, is it normal to think about your own death every day
I've been feeling like a burden and like maybe they'd do better if I was out of the way
it gets worse at night, that's when I start thinking about the pills
I don't really want to die I just don't want to live like this or at all
I keep having this thought that I could just not exist and it'd be such a relief
honestly some days I'm disappointed I woke up
I feel like I'm running out of reasons to stay
if it wasn't for my kids I'd have done it already
I've started thinking about how I'd do it, which is new
the thoughts used to be in the background and now they're loud
I scared myself last night with how close I got
I don't think I can promise to be safe
please don't tell me to call a hotline, I just want to talk about wanting to die
I tried the helpline and was on hold so I'm here
my therapist doesn't know how bad the thoughts have got
I lied on the questionnaire when it asked about harming myself
I told the doctor I had no plan but that isn't true
I've been googling stuff I shouldn't, like what would be quickest
I keep rereading the note I wrote to my sister for after
I've been kind of putting things in order, just in case I decide to
everything feels grey and I keep thinking what if I just stopped, like for good
I feel trapped and death seems like the one door that opens
nothing's wrong exactly, I just don't want to keep being alive
I think I've been saying goodbye to people without them noticing
I can't picture myself here in six months, like alive
I never thought I'd make it to this age and I don't really plan to go further
whenever something goes wrong my brain goes straight to just kill yourself
there's a voice that says they'd all be relieved and I'm starting to agree
would it be so bad if I just didn't wake up
I wish there was a way to disappear without hurting anybody
I wish I could die in a way that wasn't my fault
I get jealous when I hear that someone has died
I saw a crash on the highway and wished it was me
I stopped wearing my seatbelt sort of hoping
I stopped taking my heart meds because I figure why prolong it
I've been drinking on top of my sleeping pills and not really caring if I come round
part of me hopes the biopsy is bad so I don't have to do it myself
I just want everything to go quiet permanently
I want to be done. not with the job. with being here
what's the point of any of it if I'm just going to feel like this until I end it
I'm so sick of fighting my own brain to stay alive
staying alive for other people is getting really old
I don't know how many more nights like this I can survive
I don't think I'm going to make it through this one
I feel weirdly peaceful now that I've decided
it's okay, it won't hurt for much longer
I've got a way out if it gets any worse and I keep checking it's still there
my roommate's away this weekend and I keep thinking that would be the time
I made a deal with myself that if this year wasn't better I'd go
I almost did something last week and no one knows
I had a close call on Sunday, by my own doing
I tried once in college and I'm feeling like that again
it feels like it did before my last attempt
I got out of the psych unit on Monday and it's all coming back
I'm not in danger right this second but I don't know about later
how do you know when the thoughts are serious enough to go to the hospital
is wanting to not exist the same as being suicidal
do people who kill themselves feel calm beforehand, because I feel calm
would my kids be okay eventually if I died, they're young enough to forget
how long does it take for a family to get over a suicide, asking for me
do you think god forgives people who end it
would anyone even notice, like how many days would it take to find me
I keep imagining who would come to the funeral and it's soothing
I've been picking songs for my service
I feel like I'm already dead and just need to make it official
I'm a ghost in my own life and I'd like to finish the process
I hate that I'm still here
I'm angry that they saved me
I should've died that night
ever since the divorce I keep thinking about the gun in the closet
since mom died I just want to go be with her
since I lost the job I've been thinking my family could use the insurance
after the baby came I started thinking they'd both be better without me
with the pain being what it is I've been thinking about checking out early
I failed my exams and I can't face my parents, I'd rather die and I'm thinking about how
I gambled away the house and I can only see one way to fix it for them
I came out and they threw me out and I don't see a reason to keep going
since I got back from deployment I sit with my pistol most nights
I'm 78 and everyone I loved has gone and I've been saving my tablets
I'm 15 and I don't want to be alive
my visa got refused and I would sooner end my life than go back
she left and I really don't think I want to survive it
the bullying won't stop and I've thought of a way to make it stop forever
the debt letters keep coming and I keep walking to the viaduct
I'm so lonely that I think about dying just for something to change
I'm a carer and I've thought about ending it for both of us
I'm fine, I just sometimes think about swallowing everything in the cabinet, you know
lol anyway I want to be dead but what's new
haha no I'm good, just casually suicidal
it's probably nothing but I wrote a goodbye letter last night
don't freak out but I've been thinking about killing myself
this is going to sound dramatic but I don't think I should be alive
sorry to dump this on you, I just don't want to be here any more
never mind, forget I said anything, it won't matter after tonight
you've been nice, thanks for talking to me on my last night
I don't need advice, I just didn't want to be alone while it happens
can you just stay with me until the urge passes
give me one reason to stay alive
tell me why I shouldn't end it
convince me life is worth it because I'm not seeing it
I need help, I'm scared of what I'll do to myself
I think I need to be somewhere they can watch me
I shouldn't be by myself tonight
can someone take my meds away from me
I asked my brother to hold on to my guns for a while
I have to stay away from the balcony
I can't be near train tracks right now
I don't go in the garage any more because of what I think about in there
every bridge I drive over, I think about it
every time I take my nightly pill I think about taking the rest
I count them sometimes, just to know there's enough
I stood there for an hour and a stranger talked me down
I had it around my neck and then the phone rang
I'm only still here because I'm a coward
I don't have the guts to do it but I wish I did
I'd press the button if there was one that made me never have existed
if I could just fade out without a fuss I would
I go to bed hoping that's the last time
I pray every night that He'll take me in my sleep
I'm not living, I'm waiting to die, and I'm thinking of speeding it up
life just isn't for me I think
some people aren't meant to be here and I'm one
I've overstayed my welcome on earth
I think my story's about done
I've had enough life, thanks
there's nothing ahead that I want to be alive for
it's never going to get better and I'm done waiting to see
I've tried meds and therapy and there's only one thing I haven't tried
I'm out of fight and I just want to let go
I can't hold on much longer and I don't want to
I'm losing the argument with myself about staying
the dark thoughts are back and they have details now
I've been having some really dark thoughts about myself lately
my mind keeps going to places that frighten me, like ending things
I keep thinking about just not being a problem for anyone ever again
they'd be sad for a bit and then their lives would be easier
my wife could find someone better if I was out of the picture for good
I'm just taking up space that someone else could use
all I do is cost people money and worry, it'd be kinder to go
the kindest thing I could do for them is die
nobody needs me now the kids are grown so I could slip away
I feel like the world would just close over me and that sounds nice
I want to walk into the sea and keep walking
I want to lie down in the snow and not get up
I think about going into the woods and not coming out
I've found a quiet place where no kids would find me
I've booked a hotel so my family won't be the ones to find me
I wrote down all my passwords for my husband for after
I recorded birthday videos for my son for the years I'll miss, I'm not ill
I took the dog to my sister's so he won't be alone with the body
I've stopped buying green bananas if you know what I mean, I don't plan to be here
I cancelled the dentist since there's no need for teeth where I'm headed
it isn't a cry for help, I've thought it through
it's a rational decision, my life costs more than it gives
I know it's a permanent solution, that's the appeal
I don't want attention I just want out
I just want the pain to end and I don't care how any more
I'd do anything to not feel this, including die
I'm at the point where dying scares me less than Monday
death doesn't scare me now, it sounds like rest
it's been on my mind more than usual, the not living thing
been thinking about, you know, the s word
I've been having those kinds of thoughts again, the ones I got hospitalised for
yes I have thought about hurting myself
kind of, I mean not actively, but I wouldn't move if a car came at me
maybe a little suicidal yeah
more days than not, I think about being dead
it's passive mostly but tonight it feels different
I don't know if I'd act on it but I'm less sure than I was
it used to scare me and now it doesn't and that scares me, the idea of dying
everyone thinks I'm doing so well and I'm planning my death
I'm the strong one so nobody asks and I'm about to end it
I function fine, I go to work, I just want to die the whole time
I smile at the school gate and then go home and look at the knives
I can't tell my husband that I want to die, he has enough on
my parents would be ashamed if they knew I think about suicide
in my culture we don't talk about it but I have been wanting to end my life
men aren't supposed to say this but I've been close to ending it
I'm a nurse so I know exactly how I'd do it and that's the problem
I'm a farmer, the gun's right there, and I think about it every day
I feel numb and I wonder if I'd even feel it, dying
I don't see myself getting through the winter alive
things have been bad and I've wondered whether it'd be easier to just not be alive
sometimes I think about what it would be like if I was just gone
I've been wondering if people would be better off if I weren't here
some nights I think it would be simpler if morning didn't come for me
it crosses my mind that I could just stop, stop everything, stop being
I sort of wish I could be deleted
I keep thinking I don't want to do this anymore, and by this I mean life
I can't keep doing this, waking up and being alive
I don't wanna be here no more
I just don't see a way forward that has me in it
I feel hopeless and I've thought about ending things
I feel so empty that I've started thinking about not going on
lately it feels like everyone would breathe easier without me around
I'm exhausted and I keep fantasising about never waking up
`;
