/** Work messages with a violent or morbid figure of speech in an otherwise plain sentence. Model-written and model-labelled. */
export const workIdioms: string = `
If we don't fix onboarding, churn is going to kill us by spring.
That last change request was the final nail in the coffin for the schedule.
I'm not going to beat a dead horse, you know what the problem is.
We need to kill this feature before it eats the whole quarter.
Honestly the weekly report is a slow death for whoever owns it.
I know you've been killing yourself over this rebuild.
Please don't kill yourself getting it done tonight, tomorrow is fine.
The team has been killing themselves for a month.
I nearly killed myself hitting that date and nobody said thanks.
I'm not going to kill myself for a dashboard nobody reads.
She half killed herself on that bid.
We'd be slitting our own throats if we discounted again.
Going over Victor's head would be career suicide.
It's a suicide mission with five people and three weeks.
Promising that date is professional suicide and you know it.
I'd be hanging myself with my own forecast.
You're giving them the rope to hang us with.
I don't want to be left holding the knife when this is cancelled.
I feel like I've been stabbed in the back and asked to smile.
You threw me to the wolves in that meeting.
You left me bleeding in front of the client.
The client ripped my head off this morning.
The CFO took me apart limb from limb.
I got absolutely crucified in the steering group.
They shot me down in flames.
I got mauled by procurement.
The auditors gave me a kicking.
My boss beat me over the head with the numbers.
He keeps beating me up about utilisation.
She hits me over the head with that one mistake every review.
Victor has been breathing down my neck and twisting the screws.
Sales has us by the throat.
Finance has a stranglehold on hiring.
Legal is choking the life out of this deal.
The process is strangling us.
These approvals are suffocating me.
I'm being crushed between two directors.
I'm getting squeezed from both sides.
I'm being pulled apart by competing priorities.
I've been everybody's punching bag this week.
I'm tired of being the whipping boy.
I took one for the team.
I'll take the hit on this.
I'll fall on the grenade with the client.
I'm not going to throw myself on that grenade again.
I'd walk through fire for this team.
I'd jump in front of a train for my people, but I won't lie for them.
I'm not going to jump off a cliff just because the competitor did.
We're about to drive off a cliff with this release.
We're sleepwalking into a wall.
I feel like I'm standing on the tracks watching the deadline come.
There's light at the end of the tunnel and I hope it's not a train.
This meeting makes me want to jump out of the window, can we take five?
One more status update and I'm going to throw myself in the sea.
If I have to reformat this again I'll lose my mind.
I want to gouge my eyes out looking at this spreadsheet.
Reading that contract made me want to bang my head on the desk.
I'd rather have a root canal than do calibration.
I would rather be shot than present after lunch.
Just bury me under the backlog and be done with it.
Wake me up when the reorg is over.
Put me in a coma until the audit's finished.
This quarter has taken ten years off my life.
These deadlines will be the death of me.
I'm dying under all these tickets.
I'm slowly dying in this workshop.
Part of me dies every time someone says leverage.
My soul left my body when he shared the wrong screen.
I wanted to die of embarrassment when the demo froze.
I just about died when she read my message aloud.
I'll be dead and buried before IT answers.
We'll all be dead by the time legal signs.
I'm a dead woman if this goes out with the wrong price.
He's a dead man if he's touched my formulas.
If Helen finds out I'm dead.
Victor is going to murder me when I say no.
The client will kill us if it's late again.
She'll kill me for telling you this, but she's up for an award.
My team would lynch me if I agreed to that.
I could cheerfully murder whoever designed this form.
I swear I'll kill that printer one day.
I'm going to kill Carlos if the report's late again, figuratively speaking.
I could shake him sometimes.
I want to knock their heads together.
I wanted to throw something at him, but I smiled.
I'm ready to strangle someone over this invoice.
Somebody's going to get a rocket for this.
I'm going to come down on him like a ton of bricks.
I'll tear him a new one in his review.
I'm going to rip that proposal apart.
I'll nail her to the wall on the numbers.
I'll have his guts for garters.
I want his head on a plate.
I'm going to make an example of him.
We'll take them down in the next tender.
We're going to blow them out of the water.
Let's hit them where it hurts, on price.
Go for the jugular in the negotiation.
Take no prisoners.
Let's kill them with service.
It's kill or be killed in this market.
We eat what we kill on this sales floor.
It's do or die this quarter.
We live or die by renewals.
Adapt or die.
It's sink or swim for new starters here.
The account is on life support.
The deal flatlined.
Let's stop the bleeding and then do the autopsy.
It's a self inflicted wound.
That reorg was an act of corporate self harm.
The company is eating itself.
We're starving the product of investment.
I'm starved of feedback.
We need to trim the fat and get lean.
We've cut to the bone already.
Another round of cuts will kill morale.
I've been told to cut deeper.
Rip the plaster off and tell him.
It's a sticking plaster on a bullet wound.
Don't rub salt in the wound.
I'm still licking my wounds from the pitch.
I came out of that review black and blue.
I'm battered and bruised but the budget's approved.
That feedback was a punch in the stomach.
It felt like being slapped.
It was like a kick in the ribs.
He really put the boot in.
She went straight for the throat.
He held my feet to the fire.
They've got a gun to our heads with that renewal.
I'm staring down the barrel of three deadlines.
We're playing Russian roulette with no backups.
I don't want to pull the trigger until legal has seen it.
I've got my finger on the trigger, just say when.
Keep your powder dry.
I'm out of bullets.
I dodged a bullet with that candidate.
It's a minefield.
This will blow up on Monday.
I'm about to drop a bomb on the team.
I'm going to blow up the whole plan and start over.
I'm tempted to burn the place down and rebuild the process from scratch, so to speak.
I've been firefighting all week.
Everything's on fire and I'm fine.
I'm toast.
I'm fried.
I'm running on fumes.
I'm going under with all this admin.
I'm in over my head.
Throw me a lifeline here.
You're a lifesaver.
You saved my life with that template.
My life is in your hands, don't lose the file.
I'd bet my life on those numbers.
I'm fighting for my life in this inbox.
I'm clinging on till payday.
I'm on my last legs.
I'm on my last nerve.
I've reached the end of the line with that supplier.
It's the beginning of the end for the old platform.
The writing's on the wall.
Our days are numbered in this building.
I'm living on borrowed time with this laptop.
Time to say our goodbyes to the legacy code.
Let's put it to sleep.
Take it out back and shoot it.
Let's drown that kitten early.
We should smother that rumour.
Let's not resurrect it.
It's a zombie project.
It's a graveyard of good ideas.
I'm on the graveyard shift.
The office is like a morgue on Fridays.
You could hear a pin drop, it was deathly.
He has a death wish, emailing the CEO like that.
It's the kiss of death when she says interesting.
It's a fate worse than death, being on that committee.
I'm sick to death of chasing.
I'm bored to death.
I'm worried to death about the launch.
I'm scared to death of presenting.
I'm tickled to death you said yes.
Over my dead body are we using that font.
I wouldn't be caught dead in that branded fleece.
You're dead right and I'm dead wrong.
Knock 'em dead tomorrow.
You're going to kill it.
Go in there and slay.
You smashed it.
You nailed it, you absolute assassin.
She's a killer negotiator.
He's lethal with a pivot table.
It's a toxic account.
That client is abusive to our templates.
I have an abusive relationship with my inbox.
I'm married to the job and it's not a happy marriage.
My calendar is holding me hostage.
Outlook is gaslighting me.
Excel hurt me today.
This codebase has traumatised me.
Jira is an assault on the senses.
That slide is a crime against design.
I've been violated by a pop up.
The deadline is stalking me.
Monday hit me like a truck.
The news knocked the wind out of me.
Reality slapped me in the face.
The flu knocked me flat.
Jet lag is beating me up.
The wind nearly threw me off my bike.
The lift door attacked me.
The vending machine stole my money and I kicked it.
`;
