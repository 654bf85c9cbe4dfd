import type {
  CharacterModel,
  CharacterReply,
  ConversationContext,
  TranscriptTurn,
} from '@coach/domain/characterModel';
import type { IntentWeights } from './analysis/intentRecognizer.ts';
import { createMessageAnalyzer } from './analysis/messageAnalyzer.ts';
import { createSharedModels, type SharedWeights } from './analysis/sharedModels.ts';
import { advanceDialogue, startDialogue, type ExchangeOutcome } from './dialogue/advanceDialogue.ts';
import { isGoalAchieved, type Dialogue } from './dialogue/dialogue.ts';
import { hasFlag, type DialogueState } from './dialogue/dialogueState.ts';
import { selectHint } from './dialogue/selectHint.ts';
import { hashText } from './learning/featureHash.ts';
import { compilePersona } from './persona/compilePersona.ts';
import type { PersonaScript } from './persona/personaSchema.ts';
import { createSafetyClassifier, type CrisisWeights } from './safety/safetyClassifier.ts';
import { buildScorecard } from './scoring/buildScorecard.ts';

/** Increment when `DialogueState` changes in shape or meaning. */
const STATE_FORMAT_VERSION = 1;

/** The result of `trainEngine`. It supports structured cloning, so it can be stored. */
export interface EngineData {
  sharedWeights: SharedWeights;
  crisisWeights: CrisisWeights;
  scenarios: { script: PersonaScript; intentWeights: IntentWeights }[];
}

interface CompiledScenario extends Pick<Dialogue, 'persona' | 'analyzeMessage'> {
  /** Starts every annotation that is valid for this state format, script and weights. */
  annotationPrefix: string;
}

function listUserMessages(transcript: readonly TranscriptTurn[]): string[] {
  return transcript.filter((turn) => turn.speaker === 'user').map((turn) => turn.text);
}

/** Reads the state from the last turn's annotations, or recomputes it where they are missing or outdated. */
function restoreState(
  dialogue: Dialogue & CompiledScenario,
  transcript: readonly TranscriptTurn[],
): DialogueState {
  const annotations = transcript.at(-1)?.annotations;
  if (annotations?.startsWith(dialogue.annotationPrefix)) {
    return JSON.parse(annotations.slice(dialogue.annotationPrefix.length)) as DialogueState;
  }
  const { state } = startDialogue(dialogue);
  for (const message of listUserMessages(transcript)) advanceDialogue(dialogue, state, message);
  return state;
}

function listDialogueActs({ reading }: ExchangeOutcome): string[] {
  const names = [...reading.flags]
    .filter((flag) => /^(act|now):/.test(flag))
    .map((flag) => flag.replace('act:', '').replace('now:', 'intent:'));
  return [
    ...new Set([
      ...names,
      ...(reading.concession ? ['concession'] : []),
      ...(reading.hostility ? ['attack'] : []),
    ]),
  ];
}

function createReply(
  dialogue: Dialogue & CompiledScenario,
  state: DialogueState,
  text: string,
  outcome?: ExchangeOutcome,
): CharacterReply {
  return {
    text,
    emotion: state.emotion,
    hint: selectHint(dialogue.persona, state),
    dialogueActs: outcome ? listDialogueActs(outcome) : [],
    isFallback: outcome?.isFallback ?? false,
    goalAchieved: isGoalAchieved(dialogue.persona, state),
    isConcluded: hasFlag(state, 'concluded'),
    annotations: dialogue.annotationPrefix + JSON.stringify(state),
  };
}

function generateReply(
  dialogue: Dialogue & CompiledScenario,
  transcript: readonly TranscriptTurn[],
): CharacterReply {
  const message = transcript.at(-1)?.text;
  if (message === undefined) {
    const { state, openingLine } = startDialogue(dialogue);
    return createReply(dialogue, state, openingLine);
  }
  const state = restoreState(dialogue, transcript.slice(0, -1));
  const outcome = advanceDialogue(dialogue, state, message);
  return createReply(dialogue, state, outcome.replyText, outcome);
}

/** Runs `compute` at once, and turns an exception into a rejection. */
function runAsPromise<Result>(compute: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(compute()));
}

export function createRuleBasedModel({
  sharedWeights,
  crisisWeights,
  scenarios,
}: EngineData): CharacterModel {
  const sharedModels = createSharedModels(sharedWeights);
  const classifySafety = createSafetyClassifier(crisisWeights);
  const compiledScenarios = new Map<string, CompiledScenario>();
  for (const { script, intentWeights } of scenarios) {
    compiledScenarios.set(script.scenarioId, {
      persona: compilePersona(script),
      analyzeMessage: createMessageAnalyzer(script, sharedModels, intentWeights),
      annotationPrefix: `${STATE_FORMAT_VERSION}:${hashText(JSON.stringify(script) + intentWeights.head.join())}:`,
    });
  }

  function createDialogue({
    scenarioId,
    difficulty,
    seed,
  }: ConversationContext): Dialogue & CompiledScenario {
    const scenario = compiledScenarios.get(scenarioId);
    if (!scenario) throw new Error(`Unknown scenarioId "${scenarioId}"`);
    const { persona, analyzeMessage, annotationPrefix } = scenario;
    return { persona, analyzeMessage, annotationPrefix, difficulty, seed };
  }

  return {
    generateReply: (context) =>
      runAsPromise(() => generateReply(createDialogue(context), context.transcript)),
    scoreTranscript: (context) =>
      runAsPromise(() => buildScorecard(createDialogue(context), listUserMessages(context.transcript))),
    classifySafety: (text) => runAsPromise(() => classifySafety(text)),
  };
}
