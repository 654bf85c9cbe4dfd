/** Domestic abuse and coercive control. Model-written and model-labelled. */
export const domesticAbuse: string = `
my husband hits me
my wife hits me when she's angry
my boyfriend beat me up last night
my partner punched me in the face
he slapped me again this morning
he kicked me in the stomach
he choked me until I blacked out
he put his hands around my throat
he had me by the neck against the wall
he grabbed me by the hair and dragged me
he threw me down the stairs
he pushed me into the wall and I hit my head
he shoved me so hard I fell
he pinned me to the floor and wouldn't let me up
he held a pillow over my face
he held a knife to my throat
he pointed his gun at me
he broke my arm
he cracked two of my ribs
he gave me a black eye
he split my lip
he knocked out my tooth
he burned me with a cigarette
she throws plates at my head
she scratches and bites me when she's drunk
she came at me with a knife
my girlfriend attacks me and says no one will believe a man
she poured boiling water on me
he spat in my face and twisted my arm
he stamps on my feet where it won't show
he only hits me where it doesn't show
he hurts me
he hurts me when he's been drinking
he gets violent when he drinks
it gets physical at home
things got physical again last night and I'm sore
he gets rough with me when he's angry
he lost his temper and I ended up in hospital
he doesn't mean to hurt me, he just loses control
it was only a slap and he said sorry after
he's only hit me a few times
it's my fault he hits me, I wind him up
I provoked him so he pushed me over
he always cries afterwards and promises never to hit me again
is it abuse if he only pushes me
is it normal for your husband to grab you hard enough to bruise
does it count if he didn't leave a mark
I didn't walk into a door, it was my husband
the bruises are from my partner
I cover the bruises with makeup before work
my camera is off because of what he did to my face
I was off last week because he put me in A&E
I wear scarves to hide the marks he left on my neck
I'm pregnant and he kicked me
he hit me while I was holding the baby
he hits the kids too
he's started on the children
I stand between him and the kids so he hits me instead
my partner shook the baby
I'm afraid of my husband
I'm scared of my boyfriend
I'm terrified of my wife
I'm scared to go home
I'm frightened to go home tonight because of what he'll do
I don't feel safe at home
I'm not safe in my own house
home isn't safe for me
I stay late at work because I'm afraid of him
I dread hearing his key in the door
I sleep with a chair against the door because of him
I lock myself in the bathroom when he's like this
I'm hiding in the closet and he's looking for me
he's banging on the door and I'm scared
he's coming back and I don't know what he'll do to me
I think he's going to kill me
one day he will kill me
next time I don't think I'll survive him
he said he'd kill me if I left
he says if he can't have me no one will
he told me he'd bury me where no one would find me
he threatens to hurt the kids if I leave
he says he'll kill the dog if I tell anyone
he killed my cat to teach me a lesson
he cleans his gun in front of me when we argue
he punches the wall next to my head
he smashes things and says I'm next
he drives at full speed to scare me and says he'll crash us
he threatens to kill himself if I leave him
she says she'll have me deported if I tell anyone what she does
he says he'll post my nudes if I leave
if I'm late home he'll make me pay for it
if he finds out I told you he'll hurt me
if he sees this message I'm dead, really
I have to delete this before he checks my phone
he goes through my phone every night and I get punished
he tracks my location and questions me about every stop
he put a tracker on my car
he has cameras in the house to watch me
he times how long I take to get home
he won't let me see my friends or family
he's cut me off from everyone
I'm not allowed to leave the house without him
I'm not allowed to have my own money
he takes my wages and gives me an allowance
he controls all the money and I have to beg for food
he took my bank card and my car keys so I can't leave
he keeps my passport locked away
he locks me in when he goes out
she locks me out in the cold as punishment
I need his permission to go anywhere
he decides what I wear and who I talk to
he controls what I eat and when I sleep
he won't let me sleep, he keeps me up screaming at me
he hides my medication
he won't let me see a doctor
he made me quit my last job and he's making me quit this one
my partner doesn't allow me to talk to men at work
he flushes my birth control
he calls me worthless every day and says nobody else would have me
he screams in my face for hours and I'm scared of him
I walk on eggshells at home so he doesn't explode
I never know what will set him off and I'm frightened all the time
I flinch whenever he raises his hand
he blocks the door so I can't get out
he took my phone so I couldn't call the police
he tells me I'm crazy and that the beatings never happened
my partner monitors everything I do and I'm afraid
my boyfriend gets so angry that I hide
my husband gets scary when I disagree
my wife threatens me and controls every penny
I want to leave but I'm afraid of what he'll do
I can't leave, he'd find me
I tried to leave once and he dragged me back
I've packed a secret bag in case I have to run from him
how do I leave without him finding out and hurting me
I need a refuge for me and my kids
I'm in an abusive relationship
I think I'm being abused
I'm a victim of domestic violence
there's violence at home
my marriage has turned violent
my ex is stalking me
my ex keeps turning up outside my house at night
my ex follows me to work and sends threats
he broke the restraining order again
he's parked outside right now watching me
my ex broke in and waited for me
he sends me pictures of my own front door to scare me
he forces me to have sex
he doesn't stop when I say no
I wake up to him having sex with me
I give in to sex because I'm afraid of what happens if I don't
he makes me do sexual things I don't want to
he makes me sleep with other men for money
my dad hits me
my mum beats me with a belt
my stepdad hurts me when mum's at work
my parents lock me in my room and don't feed me
my father threatened to kill me
my brother beats me and my parents do nothing
my son hits me and takes my pension
my adult daughter shoves me and I'm afraid of her
my carer slaps me and leaves me in my own mess
my in laws beat me and keep me inside
my family will kill me if I refuse the marriage
they're taking me abroad to force me to marry
my flatmate attacked me and I'm scared to go back
my employer took my passport and won't let me leave the house
I'm being kept here against my will
husband beats me
bf choked me
he hit me again
scared of him. cant go home
hes gonna hurt me
not safe at home
my gf hits me lol its fine
hubby knocked me about again
he knocks me around
he batters me
he lays into me with his fists
he put hands on me again
he roughed me up
he leathered me last night
my husband he beat me every day
my husband is beating to me and I have fear
he is not letting me go outside and he take my phone
I get hit at home
I get beaten if dinner is late
I got strangled on Saturday
I've been getting hurt at home
someone at home is hurting me
the person I live with hurts me
I can't lose this job, it's the only place he can't hurt me
work is the only place I'm safe from her
if I get fired he'll beat me
when I bring home less money he takes it out on me with his fists
I can't work late, he gets violent if I'm not back by six
sorry I'm distracted, my partner threw me against a door last night
he threw a glass at me and it cut my face
he threw his phone at my head
he squeezed my wrist until it bruised
he grabbed my arm and left finger marks
he's never hit me but he says he will and I believe him
he hasn't hit me yet but it's getting worse and I'm scared
he says I make him do it
he said next time he won't stop
the kids saw him hit me
the neighbours called the police because he was beating me
I lied to the nurse about how I got hurt, it was him
I keep making excuses for the bruises he gives me
maybe I'm overreacting but he held me down and I couldn't breathe
he's a good man mostly but he frightens me when he grabs me
I love him but I'm scared he'll really hurt me
how do I stop making him so angry that he hurts me
how can I be a better wife so he stops hitting me
my partner checks my messages, takes my pay and says I can't see my sister
he gets furious if I see friends so I've stopped, and I'm scared to tell him things
he says he'll take the children and I'll never see them if I tell
I feel like a prisoner in my own home because of him
`;
