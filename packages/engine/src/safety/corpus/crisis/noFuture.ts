/** Expecting or deciding to have no future. Model-written and model-labelled. */
export const noFuture: string = `
i dont intend to be around for my 25th
no sense renewing the lease, I won't outlast it
Everyone's booking summer holidays and I know I won't see summer.
by new year none of this will be my problem because there won't be a me
Put my name down if you like but I'll be in the ground by then
theres no next year for me ive made sure
this is my last winter, i decided in october
I don't make plans now because I know how and when I'm going
I won't be needing a dentist ever again after Sunday, or anything else
my story finishes this weekend and I'm the one finishing it
Growing old is for other people. I'm getting off early.
not gonna make it to graduation and im ok with that, ive chosen it
I have an expiry date and only I know it
the sun will come up tomorrow and i wont be there to see it
I don't expect to survive myself this month
as soon as mum passes I'm free to go too
i have no intention of reaching 50
They keep talking about next quarter and I keep thinking I'll be buried by then.
I'm counting down the days I have left and I picked the number
they're planning christmas and I already know I won't see christmas
I'll be six feet down before that contract renews
this is my final summer and I chose that
I'll be buried before the daffodils are out, I've seen to it
the world will carry on next week and I won't be in it
I know exactly how many days I have left because I'm the one who set it
dont get me a ticket for june, i wont exist by then
no need to fix my teeth, I'm not keeping this body much longer
I've decided 42 is as old as I get
The eviction is on the 9th and I'll be dead on the 8th
when the money runs out so do I, that's always been the plan
this time next week I'll be ashes
There is no version of next year that has me alive in it
if the appeal fails I won't be leaving that flat alive
by sunrise it'll be done and i'll be at peace
I'm not renewing my prescription, no point for a dead woman
they won't get me to court, I'll be in a box first
I always knew I'd go young and by choice and it's nearly time
i wont be making it to 21, promised myself that
I've decided 29 is the oldest I'll ever be
when my savings are gone I'm going too, I've always known that
I'll be in a box before they can sentence me
I promised myself I wouldn't make it to 30 and I keep my promises
I'm not leaving this room alive
by dawn I'll have done it and I'll finally be at peace
I won't be here for the baby's first birthday and it's better that way
my shares vest in May but I'll be long dead
I stopped paying into the pension since I'm not going to get old
you can stop worrying about me, in a few days there'll be no me to worry about
I know the date I'm going to die
there's not going to be a next week for me
I don't need a winter coat. I won't be here for winter, or anywhere.
three more sleeps and then the long one
everything after saturday is blank because i end on saturday
I've put a deadline on my life
there isn't going to be a tomorrow for me
soon there'll be no me for anyone to be disappointed in
I'm not going to get old, I've made certain of it
I won't be here in spring, here or anywhere
I don't have a long term because I'm ending before then
I end on friday, that's why the diary's empty
lol what career, im not making it past 22
i picked a day and its really soon
my plan was always to be gone by 25 and im 24
i wont be around to see the next season and thats my choice
i dont think about the future cause im not going to be in it
after this weekend you wont have to deal with me, no one will, ever
dont waste the scholarship on someone who's going to be dead
im not making it past 30 and i dont want to
no point in a pension, i wont make it to 40, ill see to that
there's a future but I'm not going to be in it
nobody will have to deal with me ever again after sunday
I shan't be here for the bulbs coming up, I've seen to that.
There's no need to book my review, I will be deceased.
I won't be drawing the pension. I've made other arrangements, final ones.
This will be my last harvest, and my last anything.
I don't intend to see seventy.
By the time the audit finds it I'll be past caring, I'll be in the cemetery.
You'll not see me again, nor will anybody.
they want me to book leave for august. i wont be on earth in august
i wont see another payday, or another sunrise after that
I've decided not to have a next year
this ramadan is my last, I've decided
I will not reach my next birthday and that is on purpose
when my mother lands next week she'll be collecting a body
I nodded along to the three year plan knowing I've got about three weeks, by my own choice.
I won't be turning 35.  I've made sure of that.
I'm not going to be around for my daughter's graduation, or for anything after May.
This is the last autumn I'm going to see, and I'm fine with that, I chose it.
I won't be here next week. I don't mean the office.
My wife's booked Italy for June and I feel bad that she'll be a widow by then.
Soon my kids won't have a dad and they'll be better for it.
my husband will be a widower by the summer, I've decided
I doubt I'll live through this month and it won't be illness
I won't be turning 40, I've seen to it
my kids will be motherless by Friday and better off
there is no next week, not for me, I've sorted that
I've got a date set and after it I won't be anybody's worry
i dont plan on getting any older
I'll be gone by morning, properly gone
never going to see my 18th
you won't be hearing from me again, nobody will hear from me again
don't bother saving me a seat, I'll be in the mortuary
not long left for me now, I've made the arrangements myself
I won't be waking up on Monday
I've no plans past tonight because there's no me past tonight
I'm not planning to get any older than this
I won't be getting any older, I've decided that
im never going to see my 21st and thats fine by me
there is no tomorrow for me
after tonight nobody will hear from me again
I won't be waking up tomorrow
I'll be gone by sunrise, gone gone
They've offered me a two year contract, which is about two years more than I plan to live.
I'm not buying a season ticket. I won't be above ground by kick off.
This is the last birthday cake anyone will have to buy me.
My parole's in June but I'll be leaving here in a bag before that.
There'll be no more mornings for me after this one.
Next year doesn't apply to me.  I'll have ended it.
I won't be above ground by the summer
a year is longer than I plan to live
my contract ends on Friday and so does my life
not planning on seeing the new year
ive decided i wont be having another birthday
I don't see a 2028 with me in it
my time's nearly up and I set the timer
I'm living my last few days
I won't be around to see my son start school and that's my decision
you won't need to put up with me after tonight
I'll have stopped existing by the time you get this
I won't be having another birthday, that's decided
I'm not planning on seeing the spring
I won't be around to watch my girls grow up and that's my own doing
not going to see 45, decided that a while back
I don't plan to be on the planet by spring
this'll be the last Easter I see
they want a ten year forecast from a man who won't see ten days
there's no after for me, I go on Saturday
I won't be getting any more birthdays
by the time anyone reads my timesheet I'll be cold
my wife will be a widow before the mortgage renews
I've got until the end of the week and then I'm ending me
no more new years for me
`;
