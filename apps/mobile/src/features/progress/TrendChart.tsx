import type { ReactElement } from 'react';
import { CartesianChart, Line } from 'victory-native';
import { getTrendDomain, type TrendChartProps } from './trendScale.ts';

const HIDDEN_AXIS = { lineWidth: 0, labelOffset: 0 };

export function TrendChart({ marks, color }: TrendChartProps): ReactElement {
  return (
    <CartesianChart
      data={marks.map((mark, index) => ({ index, mark }))}
      xKey="index"
      yKeys={['mark']}
      domain={getTrendDomain(marks.length)}
      xAxis={HIDDEN_AXIS}
      yAxis={[HIDDEN_AXIS]}
    >
      {({ points }) => (
        <Line points={points.mark} color={color} strokeWidth={2.5} strokeCap="round" strokeJoin="round" />
      )}
    </CartesianChart>
  );
}
