import { MAX_MARK } from '@coach/domain/scorecard';

export const MIN_MARK = 1;

export type Domain = [minimum: number, maximum: number];

/** Shared by the points and the line, so that they coincide. The padding fits a point at any edge. */
export function getTrendDomain(markCount: number): { x: Domain; y: Domain } {
  const lastIndex = markCount - 1;
  return { x: [-0.05 * lastIndex, 1.05 * lastIndex], y: [MIN_MARK - 0.5, MAX_MARK + 0.5] };
}

export interface TrendChartProps {
  /** Oldest first. At least two. */
  marks: readonly number[];
  color: string;
}
