import { AXES, type Axis } from '@coach/domain/axis';
import type { AxisValues, ProgressRecord } from '@coach/domain/progress';
import { MAX_MARK } from '@coach/domain/scorecard';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AXIS_LABELS } from '../../components/labels.ts';
import { Card } from '../../ui/Card.tsx';
import { SegmentBar } from '../../ui/SegmentBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, useTheme } from '../../ui/theme.ts';
import { TrendPoints } from './TrendPoints.tsx';

import { useTrendChartQuery } from './useTrendChartQuery.ts';

const CHART_HEIGHT = 66;
/** Scaled with the text size, so that large text gets one column. */
const MIN_CARD_WIDTH = 124;

interface TrendCardProps {
  axis: Axis;
  marks: readonly number[];
  average: number;
}

function TrendPlot({ axis, marks }: Omit<TrendCardProps, 'average'>): ReactElement {
  const { colors } = useTheme();
  const TrendChart = useTrendChartQuery().data?.TrendChart;
  // A mounted chart redraws whenever any context changes, which would slow down every other screen.
  const isChartMounted = useDeferredValue(useIsFocused());
  const chartProps = { marks, color: colors[axis] };
  return (
    <View style={styles.chart}>
      <TrendPoints {...chartProps} />
      {TrendChart && isChartMounted && (
        <View style={StyleSheet.absoluteFill}>
          <TrendChart {...chartProps} />
        </View>
      )}
    </View>
  );
}

function TrendCard({ axis, marks, average }: TrendCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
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
        {marks.length > 1 ? (
          <TrendPlot axis={axis} marks={marks} />
        ) : (
          <SegmentBar filledCount={average} segmentCount={MAX_MARK} color={axis} style={styles.singleMark} />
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
      {records.length === 1 && (
        <Text variant="footnote" color="textMuted" style={styles.note}>
          Trend lines need two sessions.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { padding: spacing.md, paddingBottom: spacing.sm, gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  singleMark: { marginVertical: spacing.sm },
  note: { width: '100%' },
  chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
});
