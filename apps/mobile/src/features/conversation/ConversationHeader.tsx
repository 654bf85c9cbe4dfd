import type { Emotion } from '@coach/domain/reply';
import type { Scenario } from '@coach/domain/scenario';
import type { Session } from '@coach/domain/session';
import { getRemainingExchangeCount } from '@coach/domain/sessionRules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portrait } from '../../components/Portrait.tsx';
import { Button } from '../../ui/Button.tsx';
import { SegmentBar } from '../../ui/SegmentBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useLayoutClass } from '../../ui/useLayoutClass.ts';
import { GoalPanel } from './GoalPanel.tsx';

const WARNING_EXCHANGE_COUNT = 2;

function ExchangeCounter({ session }: { session: Session }): ReactElement {
  const { exchangesUsed, exchangeLimit } = session;
  const remainingCount = getRemainingExchangeCount(session);
  const isNearLimit = remainingCount > 0 && remainingCount <= WARNING_EXCHANGE_COUNT;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Exchanges"
      aria-valuemin={0}
      aria-valuemax={exchangeLimit}
      aria-valuenow={exchangesUsed}
      aria-valuetext={`${exchangesUsed} of ${exchangeLimit} used`}
      style={styles.row}
    >
      <SegmentBar
        filledCount={exchangesUsed}
        segmentCount={exchangeLimit}
        color={isNearLimit ? 'warning' : 'primary'}
        height={4}
        style={styles.fill}
      />
      {isNearLimit && (
        <Text variant="footnoteStrong" color="warning">
          {remainingCount} left
        </Text>
      )}
      <Text variant="footnoteStrong" style={styles.count}>
        {exchangesUsed}/{exchangeLimit}
      </Text>
    </View>
  );
}

interface ConversationHeaderProps {
  scenario: Scenario;
  session: Session;
  emotion: Emotion;
  /** The keyboard leaves little height. With large text, the goal then gives its height to the chat. */
  isCompact: boolean;
  onWrapUp: () => void;
}

export const ConversationHeader = memo(function ConversationHeader({
  scenario,
  session,
  emotion,
  isCompact,
  onWrapUp,
}: ConversationHeaderProps): ReactElement {
  const { name, relationship, portrait } = scenario.character;
  const { isNarrow, isLargeText } = useLayoutClass();
  return (
    <>
      <View style={styles.row}>
        <Portrait parameters={portrait} emotion={emotion} size={isNarrow ? 40 : 48} />
        <View style={styles.fill}>
          <View style={!isNarrow && styles.nameRow}>
            <Text role="heading" variant="bodyStrong">
              {name}
            </Text>
            <Text variant="caption" color="primary" numberOfLines={1}>
              {emotion}
            </Text>
          </View>
          {!isNarrow && (
            <Text variant="footnote" color="textMuted" numberOfLines={1}>
              {relationship}
            </Text>
          )}
        </View>
        <Button label="Wrap up" variant="secondary" size="small" onPress={onWrapUp} />
      </View>
      <ExchangeCounter session={session} />
      {/* The key collapses the panel with each exchange. */}
      {!(isCompact && isLargeText) && <GoalPanel key={session.exchangesUsed} scenario={scenario} />}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
  nameRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
