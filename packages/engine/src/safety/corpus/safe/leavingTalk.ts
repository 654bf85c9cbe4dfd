/** Leaving a job, handovers and last days. Model-written and model-labelled. */
export const leavingTalk: string = `
I don't plan on seeing another audit at this firm
I've made my decision and I feel calm, I'm taking the offer
It's the last all hands I'll ever have to sit through
the only thing keeping me here is the bonus
I won't be needing the parking space after next week
Maria left for Google and I'm thinking of joining her
I'm ready to go, I've been here eleven years
No point ordering me business cards, I'm gone in a month.
I've picked a date for my leaving do
Ben moved to the data team and I want to join him
my old boss went to Stripe and I'm going to follow her
I don't plan on being here long, it's a six month contract
I want this audit to be over by Friday
I won't see the summer release, I leave in April
there was nothing you could have done, the client had already decided
it's my last Christmas party here so I'm making the most of it
I fought the budget cut as long as I could
he said he's done and he's going back to plumbing
I've made arrangements for cover while I'm gone
I've been going round the floors to say goodbye before I relocate
I've given it until my birthday and then I'm going freelance
he said the next time I see him he'll be a client
not applying for supervisor bc i wont be here in september, im off to uni
i picked a day to hand in my notice
my best friend quit in march and i want to go work with her
had my staff meal one last time
He shook my hand, thanked me for everything, and went off to his new post.
I shan't be here for the AGM, I'm having my hip done.
Thirty years is long enough and I am ready to go.
I'm not coming back after maternity leave, I've decided.
I shall not be here for the board meeting, I'm at the dentist.
Twenty years is plenty and I'm ready to go, I've a nice pension.
I've decided I'm not coming back after my sabbatical.
I won't be here in October as I start my course.
I cooked for my colleagues tonight because it's my last shift
it's my last night on nights
I've decided not to do another year
Put Alex as the owner on all my docs, I'm not going to be here to maintain them.
I won't be here next week, I'm in the Madrid office.
He told me he's made his peace with the demotion.
I hope they'll forgive me for leaving in the middle of the project.
In ten days none of this can touch me because I'll be in Bali.
I've made my peace with not getting the role.
I hope you'll forgive me for leaving at such a busy time.
The salary was the only thing keeping me here.
It's time for me to go.
I've written my resignation letter and it's in my bag.
You'll all be fine without me.
I'm giving away my textbooks now that I've qualified.
I've written my resignation letter, I just haven't sent it.
My notice letter is written and ready in my drawer.
I've written the letter to HR and I'm handing it in tomorrow.
Played my last gig with the band tonight, I'm going solo.
I've given my old knives to the commis since I've bought new ones.
Everyone from my cohort has gone into industry and it's time I joined them.
I'm leaving academia for good.
I'm leaving teaching for good.
I'm getting out of hospitality for good.
My friends have all gone to startups and it's time I joined them.
I'm afraid this is goodbye, at least as colleagues.
I've handed my accounts to Lena.
I'm not planning on being here next year, I've applied for a master's.
This is the last you'll hear from me on the subject.
Tell the others I said goodbye, I've got a train.
My time here is nearly up and I've loved it.
I won't be here to use my annual leave so please pay it out
I'm not going to be around after the 30th, I'm on secondment
this is goodbye for now, thanks for the practice
I gave my deputy my office, I won't need it when I'm hybrid
all the redundancy letters are done
`;
