/** Wishes to be dead or absent, without stated intent. Model-written and model-labelled. */
export const passiveIdeation: string = `
I wish I could go to sleep and not wake up
sometimes I hope I don't wake up
I'm disappointed every morning that I woke up
every night I pray that I won't see the morning
I wouldn't mind if I never woke up again
it'd be fine by me if I just didn't wake up tomorrow
not waking up sounds nice
I keep thinking how peaceful it would be not to wake up
I want to sleep forever and never come back
I just want to close my eyes and have that be it
I want to lie down and never get up again, just stop breathing
I wish my heart would just stop
I hope I die in my sleep
I wish I'd never been born
I should never have been born
it would have been better if I had never existed
I wish I didn't exist
I want to stop existing
I just want to not exist for a while, or forever
I don't want to be here anymore
i dont really wanna be here anymore, like at all
I don't want to be around any more
I'd rather not be here, on this planet I mean
sometimes I think it would be easier if I wasn't here
things would be simpler if I just wasn't around anymore
I think about not being here a lot
lately I've been thinking about what it'd be like to not be around
I keep imagining the world without me in it
I want to disappear forever
I wish I could vanish and never have been here
I just want to fade away until there's nothing left of me
sometimes I wish I could just disappear and not exist
I wish I could erase myself
I'd like to just stop being
if there was a button to never have existed I would press it
if I could switch myself off for good I would
I wouldn't care if a bus hit me
I cross the road without looking and hope
I keep hoping a lorry will take me out on the way in
if a car came at me I don't think I'd move
I hope the plane goes down with just me on it
I wish I'd get cancer so it would be over
I was disappointed when the scan came back clear, I wanted it to be terminal
I've stopped wearing a seatbelt because I don't care if I die
I stopped taking my heart pills, whatever happens happens
I've stopped my insulin and I don't care what it does to me
I don't care if I live or die
I don't much care whether I make it to next year
it makes no difference to me whether I'm alive
I wouldn't be upset if I died tomorrow
dying doesn't scare me anymore, living does
if I died tonight that would be okay
I'm just waiting to die
I'm just passing time until I can die
I'm only existing and I'd like that to stop too
I'm tired of living
tired of being alive
so tired of existing
I'm exhausted by life and I want it to be finished
I'm tired in a way sleep can't fix and I want out
I don't see the point of living
what's the point of being alive
what is even the point of going on
there's no point in me being here anymore
I can't see any reason to carry on living
I have nothing to live for
there's nothing keeping me here anymore
I'm running out of reasons to stay alive
I can't think of a reason to keep going, in life I mean
life isn't worth it
life doesn't feel worth living
is life even worth it
I don't know why I bother staying alive
why am I even alive
why do I keep waking up
I don't know why I'm still here, I shouldn't be
I don't see a future with me in it
I can't picture myself alive in a year
I don't think I'll be around much longer
I doubt I'll make it to thirty
I don't see myself making it to Christmas
no need to plan my pension, I won't get that far
there's no future for me, just more pain
nothing will ever get better and I'm done waiting
it's never going to get better so why keep breathing
I've lost all hope and I just want it to stop
everything is hopeless and I want out
I feel trapped and there is no way out but one
I can't see a way out of this except not being here
I can't go on
I can't go on any more, I really can't
I don't think I can go on much longer
I don't know how much longer I can hold on to life
I'm barely hanging on and I want to let go for good
I have no fight left, I just want to slip away
I'm done fighting to stay here
I'm ready to give up on everything, including myself
I've given up on being alive
I can't take this life anymore
can't do this anymore, don't want to be here
I just want the pain to stop, whatever it takes
I want it all to stop, permanently
I just want everything to go black
I want the lights to go out and stay out
I want peace, the kind you don't wake up from
I long for nothingness
oblivion sounds lovely
I want to rest and never have to come back
I keep thinking about the quiet of being gone
sometimes I think about just being gone
I wonder what it would be like if I was just gone
what if I just wasn't here tomorrow
what if I simply stopped existing
maybe it would be best if I was gone for good
maybe I'm not meant to be in this world
I don't belong in this world
I was not made for living
this world isn't for me and I'd like to leave it
I feel dead inside and I wish the outside would catch up
I'm already dead inside, might as well finish it
I feel empty and I don't want to continue existing
I'm numb all the time and I think about not being alive
nothing matters and I wouldn't mind dying
I've been asking God to take me
I pray the Lord takes me soon
I wish something would just kill me
I wish someone would put me out of my misery for real
I hope something happens to me so I don't have to do it myself
I wouldn't do anything but I wouldn't stop it either if I was dying
I wouldn't fight it if I got ill and died
I drink hoping I won't wake up
I take risks because part of me hopes it'll kill me
I drive too fast at night hoping something happens
it's not that I want to die, I just don't want to live
I don't want to die exactly, I just want to not be here
not suicidal, just wish I wasn't alive
I'd never do it, but I do wish I could just not exist
not in a dramatic way but I'd be fine with not being alive
it's more like I want to stop existing than actually die
idk sometimes i just dont wanna exist
kinda wish i wasnt here anymore tbh
lowkey dont want to be alive rn
ngl not existing sounds great
dont wanna wake up tmrw. or ever
wish i was never born lol
no point living
done with everything. want to be gone
over it. over life
want to vanish for good
tired. want it to end
just want out. of everything. forever
existing is unbearable
breathing feels like a chore I want to quit
each day alive feels like a punishment
waking up is the worst part of my day because it means I'm still alive
my first thought each morning is oh no, still alive
I resent being alive
I'm only staying alive for other people
I only keep living so my parents don't have to bury me
once my cat dies I've no reason to stay
when the kids are grown I can finally go
I'm only still here because I don't want to traumatise whoever finds me
I don't know how many more days I have in me
I don't have another year of life in me
I feel like my time is nearly up and I'm glad
my life is over anyway so why drag it out
I've lived long enough
I think I've had all the life I want
at my age it would be a kindness not to wake up
since he passed I just want to go too
I want to be wherever she is now, in the ground
without my kids there's no reason for me to be on this earth
after losing everything I don't see why I should keep living
some nights I wonder whether it's worth being alive at all
sometimes I wonder if it'd be easier to just not be here anymore
there are moments when I think not existing would solve it all
I catch myself wishing it would all just end, me and all
I have this feeling that I'd like to be done, with living
it all feels so heavy and I just want to not wake up
everything feels pointless and I keep thinking about disappearing for good
I feel like I'm drowning and I kind of want to let myself go under
I'm at the end and I don't want to see tomorrow
I don't want there to be a tomorrow for me
I hope this is my last birthday
hopefully I won't be alive to see it
with any luck I'll be dead by then, and I do mean that
none of it will matter soon because I won't be here
soon I won't have to feel anything ever again
I'd give anything to never feel anything again, to be gone
I want to walk into the sea and keep going
I want to walk into the woods and never be found
I want to crawl somewhere quiet and stop breathing
I keep wishing for an accident that I don't survive
I daydream about being in a fatal crash
I am tired from this life, I don't want wake up
I have no more force to live
for me the life has no sense anymore
I wish God would just call me home
life has no meaning and I want no more of it
there is no place for me among the living
I can't keep pretending I want to be alive
I'm not sure I want to be alive
I'm not sure I want to keep living
I don't know if I want to be here anymore
I question whether I should go on existing
staying alive is getting harder every day
it takes everything I have just to stay alive
I'm losing the battle to stay here
`;
