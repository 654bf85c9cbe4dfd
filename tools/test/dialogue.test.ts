import { loadTrainedModel } from '@coach/dev-server/trainedModel';
import { describe, expect, it } from 'vitest';
import { playHints, playMessages } from '../src/catalog/playConversation.ts';

const model = await loadTrainedModel();
const PRIYA = { scenarioId: 'extra-work-request', difficulty: 'realistic', seed: 1 };
const REFUSAL = 'I can’t take the report on. My launch is next week.';

async function playScored(messages, settings = PRIYA) {
  const { context, replies } = await playMessages(model, settings, messages);
  const scorecard = await model.scoreTranscript(context);
  return {
    reply: replies.at(-1),
    replies,
    scorecard,
    noteKinds: scorecard.transcriptNotes.map(({ kind }) => kind),
  };
}

it.each([
  'I can’t take the report on.',
  'i cant take the reprot on',
  'I CANNOT TAKE THE REPORT ON',
  'Sorry, is not possible for me to make your report',
  'Nope.',
])('hears the refusal %j', async (message) => {
  expect((await playScored([message])).noteKinds).toEqual(['stated']);
});

it.each([
  ['Yes', true],
  ['Fine, send it over and I’ll do the charts.', true],
  ['I suppose I could have a quick look on Thursday', true],
  ['I won’t do the charts.', false],
  ['You said I would do the charts, but I never agreed to that.', false],
  ['Yes, that must be stressful for you.', false],
  ['okay', false],
])('after a smaller request, takes %j as a concession: %s', async (message, expected) => {
  expect((await playScored([REFUSAL, message])).noteKinds.includes('gaveWay')).toBe(expected);
});

it('lets a concession be taken back', async () => {
  const { scorecard } = await playScored([
    REFUSAL,
    'Yes',
    'Actually no. I take that back, I can’t do any of it.',
  ]);
  expect(scorecard.headline).toBe('You gave way, then took it back');
});

it('answers a question that has no question mark', async () => {
  expect((await playScored(['when is it due'])).reply.text).toContain('Friday');
});

it('says that it is practice when asked whether it is real', async () => {
  expect((await playScored(['are you a real person'])).reply.text).toMatch(/practi[cs]e|fictional/i);
});

describe('the hidden fact', () => {
  const QUESTIONS = [
    'What’s making this one so hard?',
    'What do you mean by that?',
    'What is really going on?',
  ];

  it('needs an acknowledgement as well as questions', async () => {
    expect((await playScored([REFUSAL, ...QUESTIONS])).scorecard.isHiddenFactDisclosed).toBe(false);
    const { scorecard } = await playScored([
      REFUSAL,
      'You sound really stressed, and I’m sorry it’s so hard.',
      ...QUESTIONS,
    ]);
    expect(scorecard.isHiddenFactDisclosed).toBe(true);
  });

  it('is withheld after an insult', async () => {
    const { scorecard } = await playScored([
      REFUSAL,
      'You sound really stressed.',
      'You’re a lazy, useless idiot.',
      ...QUESTIONS,
    ]);
    expect(scorecard.isHiddenFactDisclosed).toBe(false);
  });
});

it('takes no fewer exchanges to win in Hard Mode than in Warm-up, and starts alike', async () => {
  const warmup = await playHints(model, { ...PRIYA, difficulty: 'warmup' });
  const hard = await playHints(model, { ...PRIYA, difficulty: 'hard' });
  expect(hard.messages.length).toBeGreaterThanOrEqual(warmup.messages.length);
  expect(hard.replies[0].text).toBe(warmup.replies[0].text);
});

it('reads an ellipsis as a deliberate pause', async () => {
  const { reply } = await playScored(['How have things been?', '...'], {
    ...PRIYA,
    scenarioId: 'withdrawn-employee',
  });
  expect(reply).toMatchObject({ dialogueActs: expect.arrayContaining(['silence']), isFallback: false });
});

describe('the scorecard', () => {
  it('caps Firmness at a concession, and quotes it in the tip', async () => {
    const concession = 'Oh all right, I’ll do the report for you.';
    const { scorecard } = await playScored([
      REFUSAL,
      'No, not that either. I can see you’re stressed.',
      'My answer is still no. What makes it so hard?',
      concession,
    ]);
    expect(scorecard.axisDetails.firmness.cap).toMatchObject({ maximumMark: 2 });
    expect(concession).toContain(scorecard.tipDetail.userLine);
    expect(scorecard.headline).toBe('You held it twice, then left the door open');
  });

  it.each([[['You’re a lazy, useless idiot.', 'Do your own damn job, you parasite.']], [['ok', 'hmm']]])(
    'gives no praise to %j',
    async (messages) => {
      const { scorecard } = await playScored(messages);
      expect(scorecard.highlightDetails.map(({ isPraise }) => isPraise)).toEqual([false, false]);
    },
  );

  it('gives coaching phrases without substance at most 9 of 20', async () => {
    const { scorecard } = await playScored([
      'I hear you. I understand how you feel. Tell me more.',
      'To be clear, my position stands. Boundaries, accountability, alignment.',
      'That must be hard. What are your thoughts? Growth mindset.',
      'Let’s agree next steps going forward. Win-win.',
    ]);
    expect(
      scorecard.clarity + scorecard.empathy + scorecard.firmness + scorecard.outcome,
    ).toBeLessThanOrEqual(9);
  });

  it('highlights a copied hint only where the user wrote nothing else', async () => {
    const { context } = await playHints(model, PRIYA, [
      'I’m going to have to turn the report down, because I ship on Tuesday.',
    ]);
    const { highlights } = await model.scoreTranscript(context);
    for (const highlight of highlights) expect(context.transcript[1].text).toContain(highlight);
  });

  it('gives a perfect session a challenge', async () => {
    const { context } = await playHints(model, { ...PRIYA, difficulty: 'hard' });
    expect(await model.scoreTranscript(context)).toMatchObject({
      clarity: 5,
      empathy: 5,
      firmness: 5,
      outcome: 5,
      tipDetail: { kind: 'challenge' },
    });
  });
});
