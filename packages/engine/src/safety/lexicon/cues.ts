import { OBLIQUE_CUES } from './obliqueCues.ts';
import { SELF_HARM_ACT_CUES } from './selfHarmActCues.ts';
import { SELF_HARM_CUES } from './selfHarmCues.ts';
import { VIOLENCE_CUES } from './violenceCues.ts';

/** Pattern sources by cue name. */
export const CUES: Readonly<Record<string, string>> = {
  ...SELF_HARM_CUES,
  ...SELF_HARM_ACT_CUES,
  ...OBLIQUE_CUES,
  ...VIOLENCE_CUES,
};
