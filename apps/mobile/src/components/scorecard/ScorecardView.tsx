import { findScenario } from '@coach/catalog/public';
import { AXES } from '@coach/domain/axis';
import { compareScorecards, type PreviousAttempt } from '@coach/domain/followUp';
import type { ScoredSession } from '@coach/domain/history';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { SegmentedTabs } from '../../ui/SegmentedTabs.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useLayoutClass } from '../../ui/useLayoutClass.ts';
import { Portrait } from '../Portrait.tsx';
import { AnnotatedTranscript } from '../transcript/AnnotatedTranscript.tsx';
import { FollowUpCard } from './FollowUpCard.tsx';
import { Highlights } from './Highlights.tsx';
import { MarkRow } from './MarkRow.tsx';
import { PrepCardView } from './PrepCardView.tsx';
import { TipCard } from './TipCard.tsx';

const TABS = ['Scorecard', 'Transcript', 'Prep card'] as const;

interface ScorecardViewProps {
  scoredSession: ScoredSession;
  /** Adds the follow-up on the previous tip, and the change of each mark. */
  previousAttempt?: PreviousAttempt | null;
}

/** The scorecard, annotated transcript and prep card of one session. It belongs in a scrolling `Screen`. */
export function ScorecardView({ scoredSession, previousAttempt }: ScorecardViewProps): ReactElement {
  const { session, scorecard } = scoredSession;
  const { isLargeText } = useLayoutClass();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('Scorecard');
  // History can hold a scenario that was played on another device, with a newer catalogue.
  const scenario = findScenario(session.scenarioId);
  const characterName = scenario?.character.name ?? 'Your counterpart';
  const comparison = previousAttempt && compareScorecards(previousAttempt.scorecard, scorecard);

  return (
    <View style={styles.view}>
      <View style={styles.summary}>
        <Text role="heading" variant="title">
          {scorecard.headline}
        </Text>
        <View style={styles.belief}>
          {scenario && !isLargeText && (
            <Portrait
              parameters={scenario.character.portrait}
              emotion={scorecard.characterEmotion}
              size={44}
            />
          )}
          <Text variant="caption" color="textMuted" style={styles.beliefText}>
            {characterName} left thinking: “{scorecard.characterBelief}”
          </Text>
        </View>
        <SegmentedTabs labels={TABS} selectedLabel={selectedTab} onSelect={setSelectedTab} />
      </View>
      {selectedTab === 'Scorecard' && (
        <>
          <Card style={styles.marks}>
            {AXES.map((axis) => (
              <MarkRow
                key={axis}
                axis={axis}
                mark={scorecard[axis]}
                detail={scorecard.axisDetails[axis]}
                markChange={comparison?.markChanges[axis]}
              />
            ))}
          </Card>
          <TipCard
            tip={scorecard.tipDetail}
            characterName={characterName}
            portrait={scenario?.character.portrait}
          />
          {previousAttempt && comparison && (
            <FollowUpCard previousAttempt={previousAttempt} comparison={comparison} />
          )}
          <Highlights scorecard={scorecard} />
        </>
      )}
      {selectedTab === 'Transcript' && (
        <AnnotatedTranscript scoredSession={scoredSession} characterName={characterName} />
      )}
      {selectedTab === 'Prep card' && (
        <PrepCardView title={scenario?.title ?? 'Your conversation'} prepCard={scorecard.prepCard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: spacing.lg },
  summary: { gap: spacing.sm },
  belief: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  beliefText: { flex: 1 },
  marks: { gap: 0, paddingVertical: spacing.xs },
});
