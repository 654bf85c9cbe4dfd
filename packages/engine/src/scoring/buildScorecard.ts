import { mapAxes } from '@coach/domain/axis';
import type { AxisDetail, Scorecard } from '@coach/domain/scorecard';
import type { MessageAnalysis } from '../analysis/messageAnalyzer.ts';
import { createFlagSet, isGoalAchieved, type Dialogue } from '../dialogue/dialogue.ts';
import { hasFlag } from '../dialogue/dialogueState.ts';
import { isSatisfied } from '../persona/condition.ts';
import { composeHeadline } from './headline.ts';
import { selectHighlights } from './highlights.ts';
import { computeMarks, countPoints, type AxisResult } from './marks.ts';
import { buildPrepCard } from './prepCard.ts';
import { replayConversation } from './replayConversation.ts';
import { selectTip } from './tip.ts';
import { listTranscriptNotes } from './transcriptNotes.ts';

function describeAxis({ mark, criteria, cap }: AxisResult): AxisDetail {
  return {
    criteria: criteria.map(({ id, label, evidence }) => ({
      id,
      label,
      isMet: evidence !== undefined,
      quote: evidence?.quote ?? null,
    })),
    cap:
      cap && mark < countPoints(criteria)
        ? { maximumMark: cap.maximumMark, reason: cap.reason, quote: cap.evidence?.quote ?? null }
        : null,
  };
}

/** Selecting the tip replays the conversation many times, and most messages recur in the same context. */
function memoizeAnalysis(dialogue: Dialogue): Dialogue {
  const analyses = new Map<string, MessageAnalysis>();
  return {
    ...dialogue,
    analyzeMessage: (message, contextFlags) => {
      const key = `${contextFlags.join(' ')}\n${message}`;
      const analysis = analyses.get(key) ?? dialogue.analyzeMessage(message, contextFlags);
      analyses.set(key, analysis);
      return analysis;
    },
  };
}

export function buildScorecard(dialogue: Dialogue, messages: readonly string[]): Scorecard {
  const { persona } = dialogue;
  const replay = replayConversation(memoizeAnalysis(dialogue), messages);
  const results = computeMarks(replay);
  const [first, second] = selectHighlights(replay, results);
  const tipDetail = selectTip(replay, results);
  const belief = persona.beliefs.find(({ condition }) =>
    isSatisfied(condition, createFlagSet(replay.finalState)),
  );
  if (!belief)
    throw new Error(
      `No belief of scenario ${persona.script.scenarioId} applies; the last one must have no condition`,
    );

  return {
    ...mapAxes((axis) => results[axis].mark),
    highlights: [first.quote, second.quote],
    tip: `${tipDetail.rule} You said: “${tipDetail.userLine}” You could say: “${tipDetail.betterLine}”`,
    headline: composeHeadline(replay, results),
    characterBelief: belief.text,
    characterEmotion: belief.emotion,
    goalAchieved: isGoalAchieved(persona, replay.finalState),
    isHiddenFactDisclosed: hasFlag(replay.finalState, 'disclosed'),
    axisDetails: mapAxes((axis) => describeAxis(results[axis])),
    highlightDetails: [
      { caption: first.caption, isPraise: first.isPraise },
      { caption: second.caption, isPraise: second.isPraise },
    ],
    tipDetail,
    transcriptNotes: listTranscriptNotes(replay),
    prepCard: buildPrepCard(replay, results),
  };
}
