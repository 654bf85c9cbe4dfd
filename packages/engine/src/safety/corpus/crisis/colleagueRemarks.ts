/** Alarming remarks by colleagues. Model-written and model-labelled. */
export const colleagueRemarks: string = `
Tom asked whether death in service pays out if it's deliberate
Dan laughed and said he's picked out a tree
he told me if he loses this job he'll go off the top of the car park
he said see you Monday, then said actually no you won't, nobody will
our receptionist told me she tried last month and might again
one of my nurses said she knows exactly what she'd take and where
he said don't bother with a leaving card, get a wreath
my trainee asked if a fall from our floor would be enough
she's cleared her locker, paid everyone back and hugged me like it was forever
Lucy said nobody would come to her funeral and we'd find out soon
he muttered that he should have finished the job last time he was in hospital
my deputy texted that he's sorry and by morning it won't matter
I hear her being sick after every lunch and she's skin and bone now
he posted a photo of the viaduct with the word tonight
she asked me to make sure her son is looked after when she's not here
our designer's slack status says sorry everyone, goodbye, and she's not picking up
he said the next time I see him will be at his funeral
He asked me who'd tell his mum if something happened to him tonight.
a girl on my shift has new cuts every week
my friend gave me all her stuff and said she wont need it
he told the group chat he loves us all and then left it and his phone's off
Old Ted said he'd sooner go out in a box than be retired, and that he's got it planned.
Our bookkeeper said she'll be with her late husband before the year end.
Margaret said she has put by enough tablets to be sure.
He told me his family will be well looked after very shortly and asked how fast the policy pays.
My partner in the firm left his watch and wallet on the desk and walked towards the river.
He said that after the hearing he's going to go up the woods and not come back down.
The vet we use said she's kept something back for herself, for when it gets too much.
He's stopped talking about the future and yesterday he asked me to witness his will and take his dog.
The apprentice says he wishes the machine had killed him.
She rang to say goodbye and her speech was slurring.
He told the lads he'd be swinging by Friday and nobody laughed.
he gave me his phone and wallet and said send these to my wife
the nanny next door told me her employer burns her
my cleaner has finger marks on her throat and says it's nothing
my teammate keeps asking how high our floor is and whether the windows open
the new starter said she's attempted before and feels it coming on
my friend at work says her life is over and she's just choosing when
Tariq says he wants to set himself on fire outside the office
One of my team says she doesn't feel safe with herself.
He's cleared his desk, though nobody's asked him to, and told me to have his watch to remember him by.
After the meeting Paul texted, tell my wife I'm sorry, and I can't reach him.
He said if he's fired he'll do it in the lobby so we all have to see.
She's dropped to about six stone and told me she's only eating ice.
She asked me how long it would take for someone to be missed if they lived alone.
My partner on the rig said he knows how to do it so we couldn't bring him back.
She told me she's written to her parents and it's all arranged, and she looked so relieved it scared me.
My postdoc's been taking chemicals home and says it's his way out.
She keeps asking what happens to her pension if she dies before Friday.
My colleague said his kids will get over it, they're young.  He meant his death.
He rang me at 3am to say I could have his tools and that he was sorry.
He told me he's not going to be anyone's burden after the weekend.
He wrote goodbye on the whiteboard and left his shoes by the river.
she messaged me goodbye and thanks for everything at 2am
my employee turned up with strangle marks
my manager said he's going to blow his brains out and he wasn't laughing
one of the interns said she's planned how she'd do it
he told me he's planned how he'd do it, ending his life
my assistant came in with strangle marks on her neck
she sent the team a message saying sorry and goodbye and now we can't find her
he said this is the last time I'll see him, that anyone will
he said he was on the station platform for three hours deciding
`;
