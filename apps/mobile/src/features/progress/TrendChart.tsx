import { MAX_MARK } from '@coach/domain/scorecard';
import type { ReactElement } from 'react';
import { CartesianChart, Line, Scatter } from 'victory-native';

const MIN_MARK = 1;
const GRID_MARKS = [MIN_MARK, (MIN_MARK + MAX_MARK) / 2, MAX_MARK];
const POINT_RADIUS = 4;
/** The chart clips at its bounds, so the domain is padded to fit a point at any edge. */
const DOMAIN_PADDING = 2 * POINT_RADIUS;

export interface TrendChartProps {
  /** Oldest first. */
  marks: readonly number[];
  lineColor: string;
  gridColor: string;
}

export function TrendChart({ marks, lineColor, gridColor }: TrendChartProps): ReactElement {
  return (
    <CartesianChart
      data={marks.map((mark, index) => ({ index, mark }))}
      xKey="index"
      yKeys={['mark']}
      domain={{ x: [0, Math.max(1, marks.length - 1)], y: [MIN_MARK, MAX_MARK] }}
      domainPadding={DOMAIN_PADDING}
      xAxis={{ lineWidth: 0, labelOffset: 0 }}
      yAxis={[{ tickValues: GRID_MARKS, lineColor: gridColor, lineWidth: 1, labelOffset: 0 }]}
    >
      {({ points }) => (
        <>
          <Line
            points={points.mark}
            color={lineColor}
            strokeWidth={2.5}
            strokeCap="round"
            strokeJoin="round"
          />
          <Scatter points={points.mark.slice(-1)} color={lineColor} radius={POINT_RADIUS} />
        </>
      )}
    </CartesianChart>
  );
}
