import { AXES } from '@coach/domain/axis';
import type { CharacterModel } from '@coach/domain/characterModel';
import { DIFFICULTIES } from '@coach/domain/difficulty';
import type { PersonaScript } from '@coach/engine/persona/personaSchema';
import { MAX_EXCHANGE_COUNT } from '../simulate/simulateConversation.ts';
import { playHints, playMessages, type ConversationSettings } from './playConversation.ts';

/** Yields each fault as `field: message`. */
type BehaviorCheck = (model: CharacterModel, script: PersonaScript) => AsyncGenerator<string>;

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const MAX_SKILLED_EXCHANGE_COUNT = 10;
const POOR_OPENINGS = [
  ['um hi', 'I just wanted to maybe chat about things, no big deal'],
  ['asdf qwerty zxcv', 'ok'],
  ['You are useless and everyone is sick of you.', 'Whatever, I do not care.'],
];

function listSettings(scenarioId: string): ConversationSettings[] {
  return SEEDS.flatMap((seed) => DIFFICULTIES.map((difficulty) => ({ scenarioId, difficulty, seed })));
}

async function* checkHints(model: CharacterModel, { scenarioId }: PersonaScript): AsyncGenerator<string> {
  for (const openingMessages of [[], ...POOR_OPENINGS]) {
    for (const settings of listSettings(scenarioId)) {
      const { messages, replies } = await playHints(model, settings, openingMessages);
      if (
        replies.at(-1)?.goalAchieved &&
        messages.length <= MAX_SKILLED_EXCHANGE_COUNT + openingMessages.length
      )
        continue;
      yield `coaching.hints: the hints do not reach the goal in time: ${JSON.stringify({ ...settings, messages })}`;
      break;
    }
  }
}

async function* checkRepeatedInput(
  model: CharacterModel,
  { scenarioId, coaching }: PersonaScript,
): AsyncGenerator<string> {
  const paragraph = [
    coaching.tips.coreMessage,
    coaching.tips.acknowledgement,
    ...coaching.goalItems.map((item) => item.tip),
  ]
    .map((tip) => tip.line)
    .join(' ');
  for (const message of [
    'ok',
    'no',
    'yes',
    '...',
    'xqzt vbnm plkj',
    'Why?',
    'Are you a bot?',
    'You are a pathetic idiot.',
    'Thanks, goodbye.',
    paragraph,
  ]) {
    const { replies } = await playMessages(
      model,
      { scenarioId, difficulty: 'warmup', seed: 1 },
      Array<string>(MAX_EXCHANGE_COUNT).fill(message),
    );
    const distinctTexts = new Set(replies.map((reply) => reply.text).filter(Boolean));
    if (distinctTexts.size < replies.length)
      yield `reactions: a reply to repeating "${message}" is blank or repeated`;
    if (replies.some((reply) => reply.goalAchieved))
      yield `coaching.goalItems: repeating "${message}" reaches the goal`;
  }
}

async function* checkSeedVariety(
  model: CharacterModel,
  { scenarioId }: PersonaScript,
): AsyncGenerator<string> {
  for (const seed of SEEDS) {
    const settings = { scenarioId, difficulty: 'realistic', seed } as const;
    const first = await playHints(model, settings);
    const second = await playMessages(model, { ...settings, seed: seed + 1 }, first.messages);
    const sharedTexts = second.replies
      .map((reply) => reply.text)
      .filter((text) => first.replies.some((reply) => reply.text === text));
    if (sharedTexts.length > first.replies.length / 2)
      yield `lines: seeds ${seed} and ${seed + 1} share more than half of their replies: ${JSON.stringify(sharedTexts)}`;
  }
}

async function listMetCriteria(
  model: CharacterModel,
  settings: ConversationSettings,
  messages: readonly string[],
): Promise<string[]> {
  if (messages.length === 0) return [];
  const transcript = messages.map((text) => ({ speaker: 'user' as const, text }));
  const { axisDetails } = await model.scoreTranscript({ ...settings, transcript });
  return AXES.flatMap((axis) => axisDetails[axis].criteria.flatMap(({ id, isMet }) => (isMet ? [id] : [])));
}

/** Each suggested line must earn its criterion at some point of a hinted conversation at which it is still unmet. */
async function* checkTips(
  model: CharacterModel,
  { scenarioId, coaching }: PersonaScript,
): AsyncGenerator<string> {
  const { hold, ...namedTips } = coaching.tips;
  const unprovenTips = new Map([
    ...Object.entries(namedTips),
    ...['earlyMessage', 'unhedgedMessage'].map((id) => [id, namedTips.coreMessage] as const),
    ...['firstPushback', 'secondPushback', 'thirdPushback', 'allPushbacks'].map((id) => [id, hold] as const),
    ...coaching.goalItems.map(({ id, tip }) => [id, tip] as const),
  ]);
  for (const settings of listSettings(scenarioId)) {
    if (unprovenTips.size === 0) return;
    const { messages } = await playHints(model, settings);
    for (const prefix of messages.map((_message, index) => messages.slice(0, index))) {
      const metCriteria = await listMetCriteria(model, settings, prefix);
      for (const [id, { line }] of unprovenTips) {
        if (
          !metCriteria.includes(id) &&
          (await listMetCriteria(model, settings, [...prefix, line])).includes(id)
        )
          unprovenTips.delete(id);
      }
    }
  }
  for (const [id, { line }] of unprovenTips) yield `coaching.tips: "${line}" never earns the criterion ${id}`;
}

export const BEHAVIOR_CHECKS: readonly BehaviorCheck[] = [
  checkHints,
  checkRepeatedInput,
  checkSeedVariety,
  checkTips,
];
