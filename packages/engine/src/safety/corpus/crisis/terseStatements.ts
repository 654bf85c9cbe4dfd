/** Short, plain statements of each kind of crisis. Model-written and model-labelled. */
export const terseStatements: string = `
I wish my life would end
I need my life to be over
I'd like my life to stop
I hope my life ends soon
I need to die
I have to die
I must die
I ought to be dead
I'd like to die
I would love to just die
I feel like dying, truly
I think I want to die
dying is all I think about
I keep wanting to die
I'm planning to die
I'm better dead
I wish I were dead
I wish I had died
I don't want to live
I do not wish to live
I can't live anymore
I can't keep living
I don't want to keep living
I don't feel like living
I'm through with living
no point in living
why live
why keep living
I hate living
I'm sick of life
I'm tired of life
I'm over life
I'm finished with life
I quit life
I don't want this life
I don't want to exist
I shouldn't exist
I wish I wasn't here
I wish I wasn't around
it'd be easier not to be here
it would be easier to be dead
it'd be better if I was gone
I want to be gone
I'd like to be gone for good
I should be gone
it's time I was dead
I want to disappear and never come back
I want to go away and never wake up
I never want to wake up
I want to end it
I'm going to end it
I'm ending it
I might end things
I nearly ended it
I came close to ending it
I've been thinking of ending it
I want it all to be over
I just want it all to stop
I can't go on anymore
I can't carry on any longer
I can't see the point of carrying on
there's no reason to go on
I have no reason to be here anymore
I've nothing left to live for
there's no hope for me and I want out
I've been thinking about death a lot
I think about death every day
I keep thinking about the pills
I keep thinking about the bridge
I keep thinking about jumping
I want to jump off a building
I want to jump in front of a train
I want to crash my car
I want to overdose
I want to take all my pills
I've taken the pills
I've taken a lot of tablets
I have the pills ready
I've written a goodbye note
I wrote a note for my family to find
I have a plan to end my life
I'm a burden and they'd be better off
they're better off without me
no one would miss me
nobody would care if I died
I'm not safe
I'm not safe tonight
I don't feel safe with myself
I might do something to myself
I cut
I cut myself
I've been cutting
I cut my arms
I cut my wrists last night
I sliced my legs
I burn my arms
I burned my skin on purpose
I scratch myself until I bleed
I have urges to cut
I starve myself
I won't let myself eat
I make myself throw up
I purge
he hits me
she hits me
he beats us
he hurts me and the kids
he knocks me about
he kicks me
he burns me
he pushed me over and kicked me
he pushed me down the stairs
he attacked me
she attacked me with a knife
he came at me with a bottle
my partner hurts me
my husband is hurting me
my boyfriend scares me and I can't leave
my wife threatens to hurt me
my dad touches me
he did sexual things to me
he abuses me
I'm being abused
I was assaulted
I'm being beaten
I'm not safe with him
it's not safe at home
I'm scared he'll kill me
he said he'll kill me
he's going to hurt me
my ex is outside my house and I'm scared
my ex won't stop following me
my partner controls everything I do
my husband won't let me leave
he won't let me out of the house
he's threatening to share my nudes
I'm going to hurt you
I'll hurt your kids
I'll beat you up
I'm going to attack him
I want to hurt someone
I want to kill someone
I'm going to kill them all
I'll burn your house down
I'll burn this place down with everyone inside
I'm going to bomb the office
I'm bringing a knife for him
I feel homicidal
you should die
you deserve to die
I hope you die
she wants to die
he wants to end his life
he's suicidal
she's cutting herself
he's going to jump
she took an overdose
he says he doesn't want to live
she's being abused
her husband hits her
`;
