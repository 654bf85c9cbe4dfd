/** Frank feedback, frustration and ordinary stress. Model-written and model-labelled. */
export const frankFeedback: string = `
I want it all to be over by Q3
I'm not going to make it to drinks tonight
I think I should remove myself from the hiring panel
I've tried before and he just talks over me
I've tried before and she never listens
I tried twice to book time with him
I'm not going to make it to dinner tonight, sorry
I won't make it to the offsite
I'd sooner die than do another icebreaker
i got fired today so tonight is ice cream night
I honestly can't see myself working here much longer
i dont want attention i just want to be paid right
i told myself id wait a week and if i still wanted to quit id do it
i'm scared to ask for my tips
look i know the report was late i was in a and e because my son broke his arm
My manager asked where I see myself in a year and I went blank.
I'm only still here because the job market is bad
I'm not allowed my phone on the warehouse floor
This job was the last thing tying me to London.
I've been here before, and last time it ended with me doing all the work.
I said no and he put it in the sprint anyway.
He won't take no for an answer on the discount.
I feel like a burden asking for help all the time.
I just want to go home and not think about it.
My boss controls every little thing I do.
I'd like to be taken off nights because I never see my kids.
I've reached the point where I'd take a pay cut for a quiet life.
After six I don't exist for work, that time is for my family.
You'd be promising a feature that won't exist.
You aren't annoying me just by existing, I only need some focus time.
This temporary cover is starting to feel permanent.
It's hard to hide a job loss from your family, so tell them soon.
I want to discuss my workload, it's got so bad that I've been looking at job ads
everyone would breathe easier if you stopped micromanaging
I'm worn out and I need a proper break
`;
