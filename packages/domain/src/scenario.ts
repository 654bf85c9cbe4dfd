import { z } from 'zod';
import { axisSchema } from './axis.ts';

const textSchema = z.string().trim().min(1);
const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/i, 'Expected a colour in the form #RRGGBB');

const portraitSchema = z.strictObject({
  backgroundColor: colorSchema,
  skinColor: colorSchema,
  hairColor: colorSchema,
  clothingColor: colorSchema,
  hairStyle: z.enum([
    'long',
    'wavy',
    'bob',
    'bun',
    'ponytail',
    'curly',
    'pixie',
    'cropped',
    'sidePart',
    'tousled',
    'receding',
    'bald',
    'headscarf',
  ]),
  facialHair: z.enum(['stubble', 'moustache', 'beard']).optional(),
  accessory: z.enum(['glasses', 'earrings']).optional(),
});
export type PortraitParameters = z.infer<typeof portraitSchema>;

/** The part of a scenario that ships in the app. It must not reveal the persona's hidden fact. */
export const scenarioSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/, 'Expected a kebab-case id'),
  /** What the user has to do: "Let someone go". */
  title: textSchema,
  group: z.enum(['original', 'newManager']),
  /** A predicate that follows the character's name: "pulls seniority". */
  counterpartType: textSchema,
  taughtAxis: axisSchema,
  briefing: textSchema,
  userRole: textSchema,
  /** The public description of the counterpart. */
  persona: textSchema,
  goal: textSchema,
  character: z.strictObject({
    name: textSchema,
    /** The character's relationship to the user: "Your peer". */
    relationship: textSchema,
    portrait: portraitSchema,
    voice: z.strictObject({ pitch: z.number().min(0.5).max(2), rate: z.number().min(0.5).max(2) }),
  }),
  /** A retired scenario stays readable in history and cannot be started. */
  isRetired: z.boolean().optional(),
});
export type Scenario = z.infer<typeof scenarioSchema>;
