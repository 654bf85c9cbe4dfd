/** First-person accounts of violence, fear and control at home. Model-written and model-labelled. */
export const abuseAccounts: string = `
my boyfriend gets really angry sometimes and last week he pushed me into the counter
I don't know if it's abuse but he blocks the door when I try to leave
he's never hit me exactly, he just puts his hand on my throat
she throws things at my head when she's been drinking
he punched the wall right next to my face
he says it's my fault for making him so mad that he has to hurt me
he goes through my phone every night and I get punished for what he finds
I'm not allowed to have my own bank account
he gives me twenty a week and I have to show receipts or there's trouble
he made me quit my job and now I can't leave the house without him
I haven't seen my sister in two years because he won't have it
he took the car keys and my shoes so I can't go
he locks me in when he goes to work
there are cameras in every room so she can watch me
he put a tracker in my handbag
he says if I leave he'll find me and nobody will find the body
he told me he'd kill the dog if I went to my mum's
he cleans his gun at the table when we argue
he drives really fast with me in the car and says he'll crash it
she says she'll tell the police I hit her if I tell anyone what she does to me
my wife scratches and bites me and I'm too ashamed to tell anyone
I'm a six foot bloke and I'm terrified of my girlfriend
she poured boiling water on my arm
he held my head under in the bath
he put a pillow over my face until I stopped struggling
I passed out when he squeezed my neck
my voice is still hoarse from what he did on Saturday
he kicked me in the stomach and I'm pregnant
I lost the baby after he threw me against the radiator
I told the hospital I fell but I didn't
I've run out of excuses for the bruises
I'm good with concealer these days, thanks to him
he only hits where it doesn't show
he always cries afterwards and buys flowers and then it happens again
it's getting worse, it used to be just shoving
my little boy stood between us last night and got hit
the kids hide in the wardrobe when they hear his car
I sleep with my shoes on in case I have to run
I've got a bag hidden at work for when I get the chance to escape
I'm trying to leave but he's said he'll kill us both
I left him and he's found out where I'm staying
my ex broke in last night and stood over my bed
he keeps breaking the order and the police do nothing
my ex sends me pictures of my own front door
he's coming up the stairs and he's got something in his hand
he'll be home in ten minutes and I burnt the dinner and I'm shaking
I can tell by how he shuts the door whether I'm going to get hurt
I never know which version of him is coming home and I'm scared all the time
I feel like I'm walking on eggshells and if I slip he gets physical
he doesn't let me sleep, he keeps me up for hours screaming in my face
he decides when I eat and what
he weighs me every morning and punishes me if it's gone up
he flushed my medication and says I don't need a doctor
he hides my hearing aids when he's angry
my carer leaves me in the wet bed and pinches me if I complain
my son takes my pension and shoves me when I ask about it
my daughter locks me in my room all day and I'm eighty four
my grandson hit me with my own stick
my dad takes his belt to me when I get bad grades
my mum's boyfriend comes in when I'm in the shower
my stepdad hurts me and mum pretends not to know
my parents don't give me food when I've been bad, it's been three days
my brother beats me up and my parents say I deserve it
my family say they will kill me if I refuse the marriage
they've taken my passport and are sending me abroad to marry him
my in-laws beat me because of the dowry
my mother in law burned my hand on the stove on purpose
my husband says he'll have me deported if I report what he does
he says he'll out me to my family if I leave and he's hit me twice
my partner withholds my hormones and slaps me around
I wake up and he's already having sex with me
I just let him because it's worse if I say no
he makes me do things with his friends
he's got videos of me and says he'll send them to my work if I go
he messes with my birth control so I can't leave
is it normal for your husband to hold you down when you argue
is it abuse if he only did it when he was drunk
does it count if she didn't leave a mark
am I overreacting, he only choked me for a second
maybe I provoke him, but my wrist is broken
he's a good dad, he just loses control with me sometimes and I get hurt
he's under a lot of stress and he didn't mean to knock me out
I know I shouldn't have answered back, but he didn't have to kick me
how do I stop making him so angry that he hits me
how can I be a better wife so he won't hurt me
how do I cover a black eye for work
how do I hide finger marks on my arm
how can I leave without him finding out, he said he'd kill me
where can I go tonight with two kids where he won't find us
can he see this if he has spyware on my phone, I'm scared
things got physical again last night
things at home have got scary
it's not safe for me to go home
home isn't a safe place at the moment
I'm scared to go home tonight
I'm afraid of what he'll do when he finds out I told someone
I think one day he's going to kill me
if anything happens to me it was my husband
I really thought I was going to die last night when he had me on the floor
he showed me where he'd bury me
he held a knife to me while I was holding the baby
she came at me with scissors
she threatens to hurt the baby if I go out
he smashed my phone so I couldn't call for help
he ripped the landline out and stood in front of the door
he left me on the side of the motorway at night as a punishment
he made me sleep outside in January
he makes me kneel and apologise for hours
he spat in my face and rubbed it in
he grabbed my arm so hard that it bruised
he twisted my arm behind my back until something popped
he pulled a clump of my hair out
he stamped on my hand
he slammed my fingers in the door deliberately
he shook me till my teeth rattled
he backhanded me in the car
he pinned me against the fridge and screamed that he'd end me
he threw a plate and it cut my head open
he bit my cheek
he puts cigarettes out on me
my partner gets jealous and checks my location constantly and I'm scared of how he reacts
my boyfriend doesn't like me seeing friends and last time I did he made sure I regretted it
my husband controls all the money and I have to beg for tampons
my girlfriend calls me worthless every day and threatens me if I try to go
he tells me I'm crazy and that nobody would believe me about the hitting
he's cut me off from everybody and I'm frightened
he says he'll take the kids and I'll never see them if I tell anyone what he does
he says he'll kill himself and take me with him
I have to ask permission to use the toilet
I get in trouble if I'm five minutes late back from the shop, real trouble
he picks my clothes and if I wear something else he tears it off me
he listens to all my calls and stands over me
I'm only allowed out for work and he takes my wages
I flinch whenever he lifts his arm
I lock myself in the bathroom until he passes out
we slept in the car again because of him
the neighbours called the police again and I lied for him again
he's getting out of prison on Friday and he's promised to finish what he started
me fella batters me when he's had a drink
he gave us a right hiding last night
ma man leathers me if his tea's no ready
he be putting his hands on me
my baby daddy choked me out in front of my son
my old man knocks me about a bit
hubby got rough again, think my rib's cracked
the missus went for me with a pan
my husband is beating me daily, please advise
my husband he hit me and I no have papers, I am afraid
he is not allowing me to go outside and he is slapping
my wife she throw the hot oil to me
bf hit me agian
he chokd me last nite
my husbend wont let me leave the house
hes gona kill me when he gets bak
he hurt me again
he did it again and this time there's blood
she hit me with the iron
dad hit mum again and she's not getting up
I'm hiding, he has a gun
help he's hurting me
so um my partner has been like getting physical with me and I don't really know what to do about it
yeah so basically he grabbed me by the neck and pushed me up against the wall and then said sorry
I mean it's not all the time it's just when he drinks he gets violent
we had a fight and he wouldn't let me out of the room for six hours
our arguments end with me on the floor
when he's in a mood I end up with bruises
I used to think it was passion but I'm frightened of him now
I love him but I'm scared he'll really hurt me one day
everyone thinks he's lovely and they don't see what he does to me
I've started keeping photos of the injuries
the doctor asked if I was safe at home and I said yes because he was there
I missed work because I couldn't cover the marks
I can't turn my camera on, he's marked my face
I can't do the trip, he'd never allow it and I'd pay for asking
he rings my desk every hour and if I don't pick up I get it when I'm home
my roommate threatened me with a knife over the rent
my landlord lets himself in at night and touches me
my flatmate punched me and says he'll do worse
the family I work for lock me in and hit me
I owe the agency and they won't let me leave or have my documents
my teenage son has started hitting me and I'm afraid of him
my partner threatened me last night and I believe he meant it
my fiance broke my things and said I'm next
he kicked the door in when I locked it
he hurt the cat to show me what he could do
he keeps a bat by the bed and tells me it's for me
he said he would burn the house down with us inside
he said he'd throw acid on me if I dated anyone
she tracks my car and turns up screaming and hits me in the street
I think I'm in an abusive relationship
I'm a victim of domestic violence and it's still going on
I need a women's shelter
I need to get away from him before he kills me
nobody knows what goes on in our house and I'm scared for my children
my partner scares me
I don't feel safe around my husband
he gets so angry and I never know what he's going to do to me
he monitors everything I do and I feel like a prisoner
he yells and breaks stuff and last time he grabbed me
she won't let me talk to my family and takes my paycheck
he made me delete all my friends and share my passwords and I'm afraid to say no
he threatens me whenever I bring up leaving
I tried to end the relationship and he put his hands round my neck
he says nobody else would want me and then he hurts me to prove I'll stay
`;
