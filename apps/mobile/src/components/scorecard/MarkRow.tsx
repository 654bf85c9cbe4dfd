import type { Axis } from '@coach/domain/axis';
import { type AxisDetail, MAX_MARK } from '@coach/domain/scorecard';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { SegmentBar } from '../../ui/SegmentBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { getControlOpacity, MIN_TOUCH_SIZE, spacing } from '../../ui/theme.ts';
import { useLayoutClass } from '../../ui/useLayoutClass.ts';
import { AXIS_LABELS } from '../labels.ts';
import { EvidenceRow } from './EvidenceRow.tsx';

/** Column widths at a font scale of 1, which keep the four bars aligned. */
const LABEL_WIDTH = 76;
const CHANGE_WIDTH = 20;

const MET = { icon: CircleCheck, color: 'primary', status: 'Met' } as const;
const NOT_MET = { icon: CircleX, color: 'textMuted', status: 'Not met' } as const;

interface MarkRowProps {
  axis: Axis;
  mark: number;
  detail: AxisDetail;
  /** The difference from the previous attempt, if there is one. */
  markChange?: number;
}

function describeMarkChange(markChange: number): {
  symbol: string;
  description: string;
  color: 'primary' | 'textMuted';
} {
  if (markChange > 0) return { symbol: `+${markChange}`, description: `up ${markChange}`, color: 'primary' };
  if (markChange < 0)
    return { symbol: `−${-markChange}`, description: `down ${-markChange}`, color: 'textMuted' };
  return { symbol: '=', description: 'unchanged', color: 'textMuted' };
}

export function MarkRow({ axis, mark, detail: { criteria, cap }, markChange }: MarkRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { isLargeText } = useLayoutClass();
  const [isExpanded, setIsExpanded] = useState(false);
  const change = markChange === undefined ? null : describeMarkChange(markChange);
  const barProps = { filledCount: mark, segmentCount: MAX_MARK, color: axis };

  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${AXIS_LABELS[axis]}, ${mark} out of ${MAX_MARK}${change ? `, ${change.description} since last time` : ''}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.summary, { opacity: getControlOpacity(pressed) }]}
      >
        <Text style={isLargeText ? styles.fill : { minWidth: LABEL_WIDTH * fontScale }}>
          {AXIS_LABELS[axis]}
        </Text>
        {!isLargeText && <SegmentBar {...barProps} style={styles.fill} />}
        <Text variant="bodyStrong" style={styles.mark}>
          {mark}
        </Text>
        {change && (
          <Text
            variant="footnoteStrong"
            color={change.color}
            align="center"
            style={{ minWidth: CHANGE_WIDTH * fontScale }}
          >
            {change.symbol}
          </Text>
        )}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
      </Pressable>
      {isLargeText && <SegmentBar {...barProps} style={styles.fullWidthBar} />}
      {isExpanded && (
        <View style={styles.criteria}>
          {criteria.map(({ id, isMet, label, quote }) => (
            <EvidenceRow key={id} {...(isMet ? MET : NOT_MET)} label={label} quote={quote} />
          ))}
          {cap && (
            <EvidenceRow
              icon={TriangleAlert}
              color="warning"
              status="Limit"
              label={`Capped at ${cap.maximumMark}. ${cap.reason}`}
              quote={cap.quote}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  fill: { flex: 1 },
  fullWidthBar: { marginBottom: spacing.lg },
  mark: { marginHorizontal: spacing.xs, fontVariant: ['tabular-nums'] },
  criteria: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
