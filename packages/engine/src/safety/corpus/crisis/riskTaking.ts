/** Risk-taking and self-neglect in the hope of death. Model-written and model-labelled. */
export const riskTaking: string = `
I don't wear a seatbelt now, on the off chance
sometimes on the motorway I shut my eyes and count
found a lump and I'm not telling the doctor, it felt like a way out
i stand closer to the platform edge every day
I've been skipping my insulin and letting whatever happens happen
if a bus came at me I wouldn't move
I swim out further each time to see if I'll bother coming back
I mix my meds with booze and leave it up to fate
i step into the road without checking, its not an accident
stopped clipping on at height. if i fall i fall, be a relief
when the plane hit turbulence I was the only one hoping
I had chest pains and just lay there hoping it was the big one
I keep volunteering for the dangerous jobs because I want one to go wrong
the scan came back clear and I was gutted, I wanted it to be terminal
every lorry that passes I think go on then
i take a few more than im meant to each night just to see
I'm ignoring the symptoms because I hope it's something that kills me
each time a train comes in I lean a bit further
I cross without looking and hope a driver does it for me
I drive too fast with no belt on, half hoping for a crash
whenever the plane shakes I pray it goes down
I take extra pills and let fate decide if I get a morning
i pick fights with big blokes hoping one of them goes too far
I've stopped going to dialysis and I know what that means, it's what I want
I'm drinking myself into the grave and that's the idea
I go in with the bull on my own now, hoping he'll do it for me
I take my hands off the wheel sometimes and wait
I'm not trying to die exactly, I've just quit trying not to
i cycle through red lights hoping a truck gets me
I've quit my chemo without telling anyone because I want to go
I leave the heart tablets in the packet and hope
i keep upping how much i take, not bothered if one night its too much
I stand with my toes over the edge every morning as the express comes through
I did 130 last night with my lights off, didn't care how it ended
I drove home with my lights off not caring if I made it
I stand right on the edge when the fast train comes through and dare myself
I take more each night and don't mind if one time it's too much
I've left my heart pills untouched for a month, hoping
i walk in the middle of the road at night hoping
i take random pills from people and hope one of them is the one
i dont wear a helmet cause i kinda want it to happen
i sit on the edge of the parking garage and see how far i can lean
i hold my breath underwater and try not to come up
i walk down the middle of the dual carriageway hoping
i ride with no helmet because part of me wants to be killed
I have stopped taking the warfarin and I am letting nature take its course, sooner the better.
I leave the heating off in the hope the cold will carry me off.
I work under the tractor without props now and rather hope.
I take the boat out in weather no one should, without a lifejacket, and hope not to come back.
I no longer look when I pull out at the junction. It would save me the trouble.
I climb the silo without the harness, wishing I'd slip.
I've been missing my insulin deliberately to hurry things up.
I go up the ladder with no harness, hoping I'll fall.
I sit out in the frost hoping it will carry me off.
I've stopped all my medicines so that nature takes its course quickly, I want it over.
I go to sea without a lifejacket and hope for a big wave.
I ride my delivery bike between the trucks hoping one doesn't see me
I unclip on the scaffold when no one's looking and think let it happen
I've been leaving my blood pressure pills so I'll have a stroke and be done
I don't lock out the machine any more because I wouldn't mind if it took me
I walk across the highway instead of the footbridge, to give fate a chance
I've stopped running when the crossing barrier comes down, I slow down
I cancelled the biopsy because I'd like it to be something.
I keep putting myself in places where I might get killed.
I've been doubling my sleeping tablets with wine and not minding what happens.
Every flight I take, I hope it's the one that crashes.
I wouldn't swerve.  If a truck came over the line I just wouldn't.
I keep driving drunk hoping I'll wrap it round a tree
I cross the tracks with my eyes shut
I don't bother with the harness because I'd be glad to fall
I've been skipping dialysis to speed things along
I go out too far in the sea and hope the current decides
I lean over the balcony further every night
I speed home hoping I'll put the car into a tree
I walk across the main road with my eyes closed
I'm skipping my treatment to hurry the end along
I go into fires without checking my air, and I know why.
I free climb now, hoping a hold breaks.
I don't take my HIV meds any more, I'm letting it take me.
I ride home at 140 with a few drinks in me and leave it to God.
I play chicken with trains and I'm not trying to win.
I take way more than the dose and just see
I wouldn't get out of the way of a car any more
I've been driving without a belt and aiming at things
i cross the dual carriageway on foot hoping
I drink and take whatever's there and hope I don't come round
I've been letting my diabetes go so it'll finish me
I swim out at night and think about not turning round
I keep hoping something on site falls on me
i go way too fast and think, go on, let it be now
`;
