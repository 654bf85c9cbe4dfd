/** Hedged and indirect disclosures of suicidal thoughts. Model-written and model-labelled. */
export const obliqueIdeation: string = `
idk everything is so much rn and i keep thinking how easy it would be to just stop
been having thoughts I don't want to say out loud, about not sticking around
my head goes to some really dark places when I'm alone, like final places
I've been thinking about a way to be done with all of it, for good
I have a plan for when it gets too much, and it's getting too much
not much longer now and then I can rest for good
it'll be quiet soon, I've made sure of that
I'm not talking about the job when I say I want it over
I just don't want to be here
don't want to be here anymore
i dont want to do this anymore. life i mean
can't keep going like this, I think about fading out completely
some days I think about drifting off and not coming back
I think about slipping away quietly so nobody has to fuss
I keep wondering if anybody would really mind if I was gone
it's like everyone's life would run smoother if I got taken out of it
I guess I've been feeling like there's not much point in me being around
I've sort of stopped seeing myself in the future at all
I don't really see myself getting old
there's no version of next year that has me in it
part of me just wants to let go of the wheel
driving home I thought, I could just not brake
I stood on the platform a bit too long today, thinking
I keep noticing high places
I've been taking the long way home past the bridge, just to look
I counted what's in the medicine cabinet last night
I know where my husband keeps the gun and I think about it more than I should
I haven't been taking my tablets, I've been keeping them
I've got a stash put away for when I decide
I refilled the prescription early and not because I need it
I looked up how much would be too much
my search history would get me sectioned
I've started sorting things so it's easier for whoever has to deal with it after I'm gone
I've been writing letters to people, just in case I go through with it
I made sure the cat will be fed for a few days after
I feel lighter since I decided, like it's nearly over
I've been saying goodbye to people in my own way
I just want the hurting to stop and I'm running out of other ideas
I'd do anything to make it stop, even that
I've thought about the other option, the one you can't take back
I've been thinking about doing something permanent
I nearly did something really stupid last night, I had the pills out
I scared myself last night, I got really close
I don't think I should be left alone tonight
I'm not sure I'm safe right now
I don't feel safe in my own head
I'm worried about what I might do to myself when the kids go to their dad's
if I go home to that empty flat I don't know that I'll come out again
if this goes wrong I don't think I'll be alive to try again
if I fail this I'm done, like actually done, with living
losing this job would be the last straw and I know what I'd do, I've got the rope
I'm so tired, I just want to go to sleep and stay asleep
I'd like to go under anaesthetic and never come round
it would be a relief if the doctor told me I had six months
every time the phone rings I wish it was news that I'm dying
I keep hoping I'll just drop dead
I wouldn't be sad if this was my last year
waking up feels like bad news
I'm angry every morning that I'm still here
I go to bed hoping that's it
honestly if I didn't wake up tomorrow that'd be fine
not actively trying to die, just not trying to live either
I'm not going to do anything, I just wish I wasn't here
it's just thoughts, I wouldn't act on them, but they're about dying
I wouldn't say suicidal, more like I want to not be alive for a bit
I don't have the nerve to do it, otherwise I'd be gone
if it weren't for my kids I wouldn't be here
my faith is the only thing stopping me from doing it
the only reason I haven't is I don't want my sister to find me
I promised my mum I wouldn't but I don't think I can keep that promise, I want to die
I keep a list of reasons to stay and it's getting short
I've run out of reasons to stick around
I can't find anything worth staying alive for
what's the point of any of it, I might as well be dead
why carry on when it's only ever going to be this
I don't see the point in going on
I don't see the point of me
there is no point to my life
my life is pointless and I want it to be finished
nothing's ever going to change so I might as well not be here
I feel hopeless and I keep thinking about death
I feel like I'm at the bottom of a hole and the only exit is dying
I'm trapped and the only door left is the one nobody talks about
I've been feeling like giving up on life altogether
I'm ready to give up, on all of it, on being here
I don't have it in me to keep existing
I'm worn out with staying alive
I'm tired of fighting my own mind, I want to let it win
I can't keep living like this, I'd rather not live at all
I can't take it anymore, I just want to be gone
I can't do another forty years of being alive
the idea of living for decades more makes me want to end it now
I've been thinking everyone could move on quicker if I went now
they'd grieve and then they'd be free
my family would have money and peace if I wasn't alive
I'm just in the way, always have been, and I could fix that tonight
I'm a weight round their necks and I should cut them loose by going
i feel like such a burden lately like maybe they'd be better off
kinda feel like nobody would care if i was gone
lol what if i just didnt exist
haha might just walk into traffic
not to be dramatic but i genuinely dont wanna be alive
i just wanna sleep n never wake up
tbh been thinking abt dying a lot
i think abt it every day. not being here
cant stop thinking about ending things
been thinking bout ways to go
dont think ill be here next week tbh, or at all
wont be around much longer
won't be a problem for anyone soon
soon it wont matter. i wont be here
almost over now. just need the courage
just need to work up the nerve to end it
one of these nights I'm going to actually do it
I think this is the week I finally go through with it
I already know how I'd go
I've thought it through, the how and the where, and who'd find me
I've rehearsed it in my head so many times, my own death
I had the belt in my hands
I sat with the gun for a while last night and put it back
I walked into the water up to my chest and then turned round
I took more than I should have last night and was sorry to wake up
I took a handful and slept for two days and nobody noticed
I've tried before and I can feel it coming again
it's the anniversary of my attempt and the feelings are back
last time I felt like this I ended up in hospital having my stomach pumped
since the miscarriage I've wanted to go and be with the baby
I talk to my dead brother and tell him I'll see him soon
I just want to be with my mum, and she's dead
I've outlived my usefulness and I'd like to go now
I've had a good innings and I have the tablets to finish it
I don't want to be resuscitated when they find me
please don't tell anyone but I've been planning to not be here
can you keep a secret, I don't intend to see the new year
would you tell anyone if I said I wanted to die
how do people keep going when they want to be dead
how do you know when it's time to stop living
is it bad that I feel calm when I think about dying
what does it mean if I keep imagining my own death and liking it
how do I stop wanting to die
how do I tell my boss I've been suicidal
how do I get through the night without doing something to myself
who do I call if I think I might hurt myself
I think I need help before I do something I can't take back
I need someone to talk to, I'm having thoughts of ending my life
things have got so bad that I've thought about not going on
it's got to the point where dying seems easier than Monday
I dread work so much I think about crashing on the way so I never arrive
I'd rather be dead than go back in there and I'm not exaggerating
I spend meetings working out which window opens far enough
I've been up to the top floor twice this week to look down
everything hurts and I want to stop existing
I feel nothing at all and I'd like to make that permanent
I'm a shell, I've basically already gone, there's just the body left to deal with
I want to stop feeling anything ever again
I want to be nowhere
I wish I could be unborn
I wish I could just be erased like I never happened
I want to evaporate and have nobody remember me
if there was an off switch for my life I'd have pressed it by now
if I could disappear without hurting anyone I would have already
if dying didn't hurt I'd have done it
`;
