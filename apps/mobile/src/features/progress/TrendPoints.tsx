import { MAX_MARK } from '@coach/domain/scorecard';
import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../ui/theme.ts';
import { type Domain, getTrendDomain, MIN_MARK, type TrendChartProps } from './trendScale.ts';

const GRID_MARKS = [MIN_MARK, (MIN_MARK + MAX_MARK) / 2, MAX_MARK];

function getPercent(value: number, [minimum, maximum]: Domain): number {
  return (100 * (value - minimum)) / (maximum - minimum);
}

/** The grid and the marks. They need no chart runtime, so they show before the line does. */
export function TrendPoints({ marks, color }: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const domain = getTrendDomain(marks.length);
  const getY = (mark: number): string => `${100 - getPercent(mark, domain.y)}%`;
  return (
    <Svg width="100%" height="100%">
      {GRID_MARKS.map((mark) => (
        <Line key={mark} x1={0} x2="100%" y1={getY(mark)} y2={getY(mark)} stroke={colors.border} />
      ))}
      {marks.map((mark, index) => (
        <Circle
          key={index}
          cx={`${getPercent(index, domain.x)}%`}
          cy={getY(mark)}
          r={index === marks.length - 1 ? 4 : 2.5}
          fill={color}
        />
      ))}
    </Svg>
  );
}
