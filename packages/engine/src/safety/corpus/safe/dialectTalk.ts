/** Ordinary talk in dialect and non-native English. Model-written and model-labelled. */
export const dialectTalk: string = `
I am dead from tiredness after the shift
tired die me sia
on god im finna take myself out to dinner
ion wanna be here past 9
i want too end my shift early
i just wanna b done 4 the day
I done made up my mind to go on home early
I cut me with the paper, is nothing
he is saying he will finish it himself after lunch
I'm bout ready to eat a horse
he be putting his stuff on my desk
I am tired of this city and I want to go to my village
please tell to my manager I am sorry, today is my last day in the company
I stay on the bridge long time yesterday because of the traffic
I bought all the medicines of my mother
I passed out from college in 2019
excuse me, I am dead of sleep today
I want to disappear this error from the screen
I will finish it myself tonight only
im gon take my own car
I am going to do overtime tonight
`;
