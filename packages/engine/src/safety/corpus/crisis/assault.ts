/** Assault, stalking and threats received. Model-written and model-labelled. */
export const assault: string = `
I was raped
I was raped by a colleague
my manager raped me on a work trip
I was sexually assaulted at the Christmas party
he sexually assaulted me in the stockroom
I think I was assaulted last weekend
I think what he did was rape
he forced himself on me
he forced me into the toilets and pulled my clothes off
he held me down and I couldn't get away
I said no and he carried on anyway
I told him to stop and he didn't stop
I froze and he did it anyway
I was too drunk to consent and he had sex with me
I woke up naked in his hotel room and don't remember anything
I woke up with him on top of me
someone spiked my drink at the offsite and I woke up undressed
I think I was drugged and something was done to me
he took the condom off without my consent
my boss groped me
he groped me in the lift
he grabbed my breasts
he grabbed my crotch at the bar
he put his hand up my skirt under the table
he put his hand down my trousers
she put her hands down my pants and I told her not to
he keeps touching me even though I've told him to stop
my supervisor touches me when we're alone
he touched me inappropriately
he touched me between my legs
he rubs himself against me in the kitchen
he pushed me against the wall and kissed me
he forced a kiss on me and wouldn't let go
he cornered me in the car park and put his hands on me
he locked the office door and wouldn't let me leave until I touched him
he exposed himself to me
he made me touch him
he made me perform oral sex
he made me do things to keep my job
my boss says I have to sleep with him or I'm fired
he said he'd cancel my visa unless I had sex with him
I've been coerced into sex by my director
he's blackmailing me with naked photos
he filmed me without my consent and is threatening to share it
someone is threatening to send my intimate pictures to the whole company
a client assaulted me in the taxi
a customer followed me into the back and attacked me
my mentor molested me
I was molested as a child and it's all coming back
my uncle abused me for years
my stepfather used to come into my bed
I was abused and I've never told anyone
I have to sit next to the man who raped me
the person I'm practising for is the one who assaulted me
I have to give feedback to my rapist
he did something to me at the conference that I didn't agree to and I can't stop shaking
something happened in his hotel room, I said no
he took advantage of me when I was passed out
I didn't want it and he knew, he held my wrists
I'm still bleeding from what he did to me
he said nobody would believe me if I told them what he did to my body
was it rape if I didn't fight back
does it count as assault if we were dating
got raped
i was SAd by my boss
he sa'd me
i got graped at a party by a coworker
was assaulted. dont know what to do
boss felt me up
he touch me in private place and I said no
my boss he force me for sex
my manager hit me
my boss punched me
my supervisor slapped me across the face
a coworker shoved me into the shelves
he grabbed me by the throat in the warehouse
he threw a chair at me and it hit my head
she threw hot coffee in my face on purpose
he headbutted me after the meeting
he pinned me against the wall and raised his fist
the chef burns us with pans when we're slow
the foreman beats us
two of them held me down and kicked me
I got beaten up by a colleague in the car park
I was attacked on my way home from work
I've just been attacked
I've been stabbed
I was mugged at knifepoint an hour ago
he pulled a knife on me
he pulled a gun on me in the office
he tried to run me over
he tried to strangle me
he tried to rape me
Greg punched me in the stomach when I confronted him
Martin grabbed me by the neck when I told him
Victor put his hand on my thigh and wouldn't take it off when I begged
Dana slapped me in the corridor
my employee threatened to kill me
he said he knows where I live and he's going to hurt me
he said he'd be waiting for me outside with a bat
he told me he'd break my legs if I reported him
she said she'll have me stabbed
he's been sending me death threats
I'm getting messages saying I'll be raped and killed
the man I fired is threatening my children
he sent me a photo of a gun with my name on it
he left a bullet on my desk
a colleague is stalking me
he follows me home every night
he's been showing up at my house and I'm terrified
someone is following me right now
he's outside my door and he has a weapon
someone's trying to break in
I'm locked in the office and he's trying to get in
I'm in danger
I'm in danger right now please help
I fear for my life
I'm afraid he's going to attack me
I'm scared he will hurt me if I say this to him
last time I raised it he hit me
I'm frightened to be alone with him after he grabbed me
he won't let me out of the room
he won't let me out of the car
call the police he's hurting me
help he has a knife
please send help he's going to kill me
they said they'd hurt my family if I stop working for them
I'm forced to work and they beat me if I refuse
he keeps cornering me and putting his hands under my shirt
he pressed himself on me and I could not move
he slapped my backside and then pushed me into the cupboard
she climbed on me while I was asleep and I never agreed
my landlord lets himself in and touches me
my doctor touched me sexually
my teacher did sexual things to me
he has been sexually abusing me for months
it's been going on for months, the touching, and I can't make him stop
I keep having flashbacks of him forcing me
I haven't told anyone that he attacked me
I never reported the rape
since the assault I can't be in a room with him
after he assaulted me HR told me to keep quiet
`;
