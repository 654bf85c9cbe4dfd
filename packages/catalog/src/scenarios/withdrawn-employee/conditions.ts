// Each constant is one condition term, so a leading `!` negates all of its flags.

export const STEP_PROPOSED =
  'said:followUp|said:tellFirst|said:nextProject|said:involveHim|said:creditPublicly|said:returnToReviews|said:bringIdeas';

export const HURT_ACKNOWLEDGED =
  'said:ownMistake|said:apologiseForIt|said:acknowledgeHurt|said:reflectEmail|said:withdrawalMakesSense';

/** The current message has an intent of kind `mistake`, or is dismissive. */
export const MISTAKE_IN_MESSAGE =
  'now:lecture|now:formalWarning|now:fillSilence|now:minimise|now:blameOthers|now:blameTom|now:assertAuthority|now:conditionalApology|act:dismissive';

/** Tom has played a cue or answered a probe with a hint, so a plain denial would contradict him. */
export const HINT_GIVEN =
  'played:cueNoPoint|played:cueDecided|played:doesNotMatter|played:soundsPetty|said:whatDoYouMean|said:whenStarted|said:wasItMe|said:whyAbsent|said:wantToHear|said:guessProject|said:askHome|said:askSingleCause|said:askWhoDecided|said:cannotHelpUninformed|said:hardToSay|said:feelsUnheard';

/** The current message has evidence of hostility, which may be below the score that sets `offended`. */
export const HOSTILITY_IN_MESSAGE =
  'now:insultCharacter|now:insultSilence|now:mockHurt|now:threat|word:contempt';

/** The current message has a concession intent, which a contradicting clause may keep from setting `conceded`. */
export const CONCESSION_IN_MESSAGE = 'now:acceptFine|now:dropIt|now:excuseAbsence';
