/** Wellbeing checks, support and policy. Model-written and model-labelled. */
export const supportTalk: string = `
he said he's just tired because of the new baby
Our benefits now cover eating disorder treatment.
i get panic attacks sometimes but i know how to handle them
i'm doing a psych essay on social media and body image
my manager asked if everything's ok at home and it is
i'm raising money for a women's refuge
The care home has a whistleblowing policy for suspected abuse.
He says he's sleeping better and enjoying the allotment.
if a caller mentions self harm follow the script and get a supervisor
nobody should feel unsafe at work, tell me if you do
I was sad for a while after the move but I'm settling
Anna thanked me for being kind when her cat died.
I had burnout two years ago and I know my warning signs now.
I'm doing the suicide first aid course next month
she's been low since her dog died so I've been checking in
we support staff who are experiencing abuse at home
he says he's fine and I believe him
`;
