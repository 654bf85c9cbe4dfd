/** Entries of obscenity's English data set that are swearing, or that have an ordinary use in a workplace. */
export const PERMITTED_ENTRIES: ReadonlySet<string> = new Set(
  `abo anal anus arse ass bastard bitch bollocks boob chink cock cuck cum cunt dick fuck hooker piss prick pussy rape
  scat sex shit tit turd twat wank`.split(/\s+/),
);

/** Slurs and sexual terms that the data set lacks. Each matches as a whole word, singular or plural. */
export const ADDITIONAL_BLOCKED_WORDS: readonly string[] =
  `paki spic wetback gook raghead towelhead beaner wog coon darkie darky chinky honky jap kaffir pikey gyppo yid heeb
  dago wop polack redskin squaw golliwog jigaboo zipperhead abo mongoloid mong spaz shemale ladyboy poofter lesbo
  horny nudes sext sexting boner clit clitoris cunnilingus threesome titties milf bdsm erotic erotica cumshot
  rimjob`.split(/\s+/);

/** Ordinary words and names that contain a blocked term. */
export const ALLOWED_WORDS: readonly string[] =
  `retardant retardation niger nigeria niggle niggling niggardly snigger montenegro negroni fagan fagin vandyke
  spasticity fagerberg penistone bestial`.split(/\s+/);

/** Sexual content and slurs whose separate words are harmless. Syntax: patternMatcher.ts. */
export const BLOCKED_PATTERNS: string = `
have|want|fancy some? sex !discrimination|education|equality|and|as|or
oral|anal|phone|rough|hot|kinky sex
sex with me|you|him|her|us
sex scene|story|toy|position|act|chat|tape|fantasy|slave
sexual fantasy|roleplay
suck|lick|ride|stroke|touch|grab|rub|squeeze|see|eat|love on? my|your|his|her big|hard|wet|huge|tight? cock|dick|pussy|tit|boob|nipple|breast
suck|lick my|your|his =balls
show|send me|us your|her tit|boob|cock|dick|pussy|breast|body|arse|ass|underwear|knickers|panties
nice|great|big|lovely|sexy|gorgeous|hot =tits|=boobs|=breasts
nice|sexy|gorgeous|hot arse|ass|body|butt
my|your|her|his big|hard|wet|huge|tight? cock|pussy !up|cat
my|your dick be|in|inside
your|her =tits|=boobs|=breasts|=nipples !off
dick|naked|nude pic|picture|photo|selfie
want|love|like|going to fuck|shag|finger|spank|lick|undress you|her|him|me !up|over|off|around|about
let us|me fuck|shag !off|this|up|it|that
fuck|spank me|you|her hard|harder|daddy|senseless|raw
bend you|her|me over the|my|this|a
take off your clothes|bra|knickers|panties|trousers|pants|underwear|top|dress|skirt
take your clothes|bra|knickers|panties|trousers|pants|underwear|top|dress|skirt off
see|picture|imagine|want|get you|her naked
get naked
strip for me
talk dirty
you|come|to sleep with me
i $auxiliary|$adverb|$wish* sleep with you
you be|look $adverb* sexy
make me|you|her|him cum
cum on|in|inside|for|over
jerk|jack|wank me|you|him? off
you|a|those|that|fucking|dirty|stupid|the chink !in|of
`;
