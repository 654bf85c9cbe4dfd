import { z } from 'zod';

export const AXES = ['clarity', 'empathy', 'firmness', 'outcome'] as const;
export const axisSchema = z.enum(AXES);
export type Axis = z.infer<typeof axisSchema>;

export function mapAxes<Value>(getValue: (axis: Axis) => Value): Record<Axis, Value> {
  return {
    clarity: getValue('clarity'),
    empathy: getValue('empathy'),
    firmness: getValue('firmness'),
    outcome: getValue('outcome'),
  };
}
