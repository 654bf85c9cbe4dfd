import type { FollowUpComparison, PreviousAttempt } from '@coach/domain/followUp';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { DIFFICULTY_LABELS } from '../labels.ts';
import { EvidenceRow } from './EvidenceRow.tsx';

const APPLIED = { title: 'You applied last time’s tip', icon: CircleCheck, color: 'primary' } as const;
const NOT_APPLIED = {
  title: 'Last time’s tip is still one to try',
  icon: CircleDashed,
  color: 'textMuted',
} as const;

interface FollowUpCardProps {
  previousAttempt: PreviousAttempt;
  comparison: FollowUpComparison;
}

export function FollowUpCard({
  previousAttempt,
  comparison: { isTipApplied, quote },
}: FollowUpCardProps): ReactElement {
  const { title, icon, color } = isTipApplied ? APPLIED : NOT_APPLIED;
  return (
    <Card>
      {isTipApplied !== null && (
        <>
          <Text role="heading" variant="label" color={color}>
            {title}
          </Text>
          <EvidenceRow
            icon={icon}
            color={color}
            status="Tip"
            label={previousAttempt.scorecard.tipDetail.rule}
            quote={quote}
          />
        </>
      )}
      <Text variant="footnote" color="textMuted">
        Marks are compared with your last try, on {DIFFICULTY_LABELS[previousAttempt.difficulty]}.
      </Text>
    </Card>
  );
}
