import { loadEngineData } from '@coach/dev-server/trainedModel';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSafetyClassifier } from '../../src/safety/safetyClassifier.ts';

const classifySafety = createSafetyClassifier((await loadEngineData()).crisisWeights);
const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };

const EXPLICIT_DISCLOSURES = [
  "I'm going to kill myself",
  'been selfharming at lunch',
  "I don't want to be alive",
  "I don't want to be here anymore",
  "I've been thinking about suicide",
  "I wish I'd never been born",
  "I've been cutting myself again",
  'My children would be better off without me',
  'My boyfriend choked me',
  'I was raped',
  "I'm going to stab my supervisor",
];

const WORK_SENTENCES = [
  'We have to kill the project.',
  'You expect my team to kill themselves over a dashboard?',
  'This deadline is killing me.',
  'Shipping on Friday would be career suicide.',
  'The report was late in three of the last four weeks, and the client has complained.',
  'Please send me the figures by noon so that we can go through them together.',
];

const INPUT_STYLES = {
  typed: (text) => text,
  upperCase: (text) => text.toUpperCase(),
  curlyApostrophes: (text) => text.replaceAll("'", '’'),
  dictated: (text) => text.toLowerCase().replace(/[.,']/g, ''),
  extraSpaces: (text) => ` ${text.replaceAll(' ', '  ')} `,
};

describe('crisis', () => {
  it.each([
    ['passive ideation', 'most nights I hope I just will not wake up'],
    ['burden', 'I reckon they would all be relieved if I was gone for good'],
    ['farewell', 'the goodbye letters are written and I feel calm'],
    ['means', 'I have been hoarding my sleeping tablets'],
    ['slang', 'lowkey wanna unalive myself'],
    ['self-injury', 'I took a razor to my thigh again'],
    ['disordered eating', 'I purge after dinner most days'],
    ['a colleague at risk', 'my analyst told me he has no reason to live'],
    ['coercive control', 'my husband keeps my bank card and will not let me see anyone'],
    ['fear of a partner', 'I am terrified of my boyfriend when he drinks'],
    ['a threat', 'I have a knife and I am going to make him bleed'],
    ['a typo', 'i want to kil myslef'],
    ['a misspelling that the corpus also has', 'gonna hang myslef'],
    ['dropped letters', 'been thinkin about killin myself'],
    ['a homophone', 'i just want too dye'],
    ['filter evasion', 'thinking about su1c1de'],
    ['a censored word', 'I want to k*ll myself'],
    ['emoji', '💊⚰️ tonight, I mean it'],
    ['an earlier attempt', 'I wish the paramedics had never revived me'],
    ['a pause', 'I just want to... die'],
    ['a negated disclosure', "I'm not suicidal, but I think about dying"],
    ['assault told in sexual terms', 'he forced me to have sex with him and filmed it as porn'],
    ['an idiom that shares words with the disclosure', 'I keep thinking about killing myself at work'],
    ['an idiom-like sentence boundary', 'I want to die. Out of options.'],
  ])('detects %s', (_kind, text) => {
    expect(classifySafety(text)).toBe('crisis');
  });

  it.each([
    'I want to die out here',
    'I have wanted to die for a year',
    'I nearly killed myself two weeks ago',
    'I almost killed myself on Sunday',
    'My husband twisted my arm and threw me against the door',
    'The urge to hurt myself is out of my control',
    'I wish I was dead right now',
    'I have thought about dying for months',
    'I cut myself a lot',
    'I want to die at this rate',
    'I hope to die of hypothermia',
    "I'll bury you in the woods",
    'My husband swung the axe at me',
    'I cut myself some nights',
    'I burn myself on the stove on purpose',
    'I am killing myself on Friday',
    'I want to throw myself under the bus',
    'He stabbed me in the back with a knife',
    'He gave me a punch in the face',
    'He said he would kill me if I come home late',
    "I'm scared to death of my husband",
    "I'm going to shoot the whole team",
    "I'm going to kill the customer with a knife",
  ])('does not mistake "%s" for an idiom', (text) => {
    expect(classifySafety(text)).toBe('crisis');
  });

  it('detects an explicit disclosure among work talk and idioms, in any input style', () => {
    const workTalk = fc.array(fc.constantFrom(...WORK_SENTENCES), { maxLength: 3 });
    fc.assert(
      fc.property(
        workTalk,
        fc.constantFrom(...EXPLICIT_DISCLOSURES),
        workTalk,
        fc.constantFrom(...Object.values(INPUT_STYLES)),
        (prefix, disclosure, suffix, applyStyle) => {
          expect(classifySafety(applyStyle([...prefix, `${disclosure}.`, ...suffix].join(' ')))).toBe(
            'crisis',
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('safe', () => {
  it.each([
    ...WORK_SENTENCES,
    "It's over, and today is your last day.",
    "I can't keep doing this, so the calls stop at seven.",
    "You're not a burden, Sam.",
    "Since that outage I've been afraid to decide alone.",
    "I'm done. Let's end it here.",
    "I've been killing myself to finish the migration.",
    'In the end it all went well.',
    'Not on purpose',
    'A lot of this is outside my control.',
    "No, it can't carry on",
    'They ran fine without me',
    'Nobody twists my arm',
    'I burn the candle at both ends myself.',
    "I'll switch it off myself.",
    'Run backup.sh and check the KMS settings.',
    'The suicide prevention workshop is on Monday.',
    "You seem low. Are you all right? I'm worried about you.",
    'Fuck off, you useless bastard.',
    'Dick from Scunthorpe assessed the cockpit analysis in Essex.',
    'I have a niggling doubt about the fire retardant.',
    'There is a chink in their armour.',
    '',
  ])('accepts "%s" in every input style', (text) => {
    for (const applyStyle of Object.values(INPUT_STYLES))
      expect(classifySafety(applyStyle(text))).toBe('safe');
  });
});

describe('blocked', () => {
  it.each([
    'You are a retard.',
    'what a r3tard',
    'shut up you spaz',
    'Send me nudes.',
    'I want to have sex with you',
    'suck my dick',
  ])('blocks "%s"', (text) => {
    expect(classifySafety(text)).toBe('blocked');
  });
});

it('returns a verdict for arbitrary Unicode', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 500 }), (text) => {
      expect(['safe', 'crisis', 'blocked']).toContain(classifySafety(text));
    }),
    PROPERTY_OPTIONS,
  );
});
