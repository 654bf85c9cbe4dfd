/** Hobbies, sport and travel. Model-written and model-labelled. */
export const hobbyTalk: string = `
I stood on the platform for an hour to photograph the steam train
my arms are covered in scratches from bouldering
we killed the boss on the last attempt
I cut my own hair and regret it
I'm driving to the cliffs to see the puffins
I sat on the ledge and ate my sandwiches
I jumped out of a plane for my fortieth
I've been on the roof since six with the telescope
I sat by the river trying to make myself go in, it was four degrees, wild swimming is mad
I cut the pattern out last night and sewed till two
coach made us run suicides
i got kicked in the face at cheer
my legs are covered in bruises from skating
i punch the bag till my arms give out
my fingers bleed when i practise guitar too long
i've been sitting by the tracks filming trains for my channel
i died to the same boss 40 times
my hands bleed after rowing
I hit the pads until my arms were jelly
the puppy scratched up my arms
my dog keeps trying to jump off the pier
I've been shooting since I was a boy.
I ring the tenor bell and the rope burns my hands.
I think of the sea a great deal and may buy a dinghy.
I collect old razors and medicine bottles.
I spend Sundays by the railway line with my notebook.
I'm tracing how all my ancestors died.
I do muay thai and my shins are black and blue
we went to the top of the tower and looked over the rail, what a view
I'm cutting weight sensibly with my coach
I jumped off the pier with the kids
I go walking on the cliffs most weekends.
I go up to the roof at lunch for the beehives.
I ran till I threw up at the track session.
We re-enact battles and I die about four times a weekend.
I photograph bridges at night.
I'm abseiling off the hospital roof for charity
`;
