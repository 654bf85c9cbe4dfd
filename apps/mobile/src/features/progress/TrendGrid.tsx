import { AXES, type Axis } from '@coach/domain/axis';
import type { AxisValues, ProgressRecord } from '@coach/domain/progress';
import { MAX_MARK } from '@coach/domain/scorecard';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AXIS_LABELS } from '../../components/labels.ts';
import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, useTheme } from '../../ui/theme.ts';
import { useTrendChartQuery } from './useTrendChartQuery.ts';

const CHART_HEIGHT = 66;
/** Scaled with the text size, so that large text gets one column. */
const MIN_CARD_WIDTH = 124;

interface TrendCardProps {
  axis: Axis;
  marks: readonly number[];
  average: number;
}

function TrendCard({ axis, marks, average }: TrendCardProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { data: chartModule, isError } = useTrendChartQuery();
  const averageText = average.toFixed(1);
  const marksText = marks.join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${AXIS_LABELS[axis]} trend. Average ${averageText} out of ${MAX_MARK}. Marks, oldest first: ${marksText}.`}
      style={[styles.cell, { minWidth: MIN_CARD_WIDTH * Math.min(fontScale, 2) }]}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="footnoteStrong" color={axis}>
            {AXIS_LABELS[axis]}
          </Text>
          <Text variant="bodyStrong">{averageText}</Text>
        </View>
        {isError ? (
          <Text variant="caption" color="textMuted">
            {marksText}
          </Text>
        ) : (
          <View style={styles.chart}>
            {chartModule && (
              <chartModule.TrendChart marks={marks} lineColor={colors[axis]} gridColor={colors.border} />
            )}
          </View>
        )}
      </Card>
    </View>
  );
}

interface TrendGridProps {
  /** Oldest first. */
  records: readonly Pick<ProgressRecord, 'marks'>[];
  axisAverages: AxisValues;
}

export function TrendGrid({ records, axisAverages }: TrendGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {AXES.map((axis) => (
        <TrendCard
          key={axis}
          axis={axis}
          marks={records.map((record) => record.marks[axis])}
          average={axisAverages[axis]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { padding: spacing.md, paddingBottom: spacing.sm, gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
});
