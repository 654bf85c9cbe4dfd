import { findScenario } from '@coach/catalog/public';
import { AXES } from '@coach/domain/axis';
import type { ProgressRecord } from '@coach/domain/progress';
import { MAX_MARK } from '@coach/domain/scorecard';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PortraitCard } from '../../components/PortraitCard.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { formatSessionDetails, getSessionTitle } from './formatSession.ts';

export const HistoryRow = memo(function HistoryRow({ record }: { record: ProgressRecord }): ReactElement {
  const navigation = useNavigation();
  const portrait = findScenario(record.scenarioId)?.character.portrait;
  const title = getSessionTitle(record);
  const details = formatSessionDetails(record);
  const averageMark = (AXES.reduce((total, axis) => total + record.marks[axis], 0) / AXES.length).toFixed(1);

  return (
    <PortraitCard
      portrait={portrait}
      portraitSize={44}
      title={title}
      trailing={<Icon icon={ChevronRight} color="textMuted" />}
      onPress={() => navigation.navigate('HistoryEntry', { sessionId: record.sessionId })}
      accessibilityLabel={`${title}. ${details}. Average mark ${averageMark} out of ${MAX_MARK}${record.goalAchieved ? '. Goal reached' : ''}`}
      style={styles.row}
    >
      <Text variant="caption" color="textMuted">
        {details}
      </Text>
      <Text variant="footnote" color="textMuted">
        <Text variant="footnoteStrong">{averageMark}</Text> average
        {record.goalAchieved && (
          <Text variant="footnoteStrong" color="primary">
            {' '}
            · Goal reached
          </Text>
        )}
      </Text>
    </PortraitCard>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
