import { removeStageDirections } from '@coach/domain/reply';
import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportDraftSchema,
  type ReportReason,
} from '@coach/domain/report';
import type { Turn } from '@coach/domain/session';
import { countCodePoints } from '@coach/domain/text';
import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '../api/errorMessages.ts';
import { useReportTurnMutation } from '../api/reports.ts';
import { Banner } from '../ui/Banner.tsx';
import { Button } from '../ui/Button.tsx';
import { ConfirmDialog } from '../ui/ConfirmDialog.tsx';
import { RadioGroup } from '../ui/RadioGroup.tsx';
import { RadioRow } from '../ui/RadioRow.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Text } from '../ui/Text.tsx';
import { TextField } from '../ui/TextField.tsx';
import { useToast } from '../ui/Toast.tsx';

const REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Offensive',
  harmful: 'Harmful',
  inaccurate: 'Inaccurate',
  other: 'Other',
};

interface ReportSheetProps {
  sessionId: string;
  turn: Turn;
  onClose: () => void;
}

/** Open while mounted, so that each report starts with an empty form. */
export function ReportSheet({ sessionId, turn, onClose }: ReportSheetProps): ReactElement {
  const showToast = useToast();
  const reportTurn = useReportTurnMutation(sessionId);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const trimmedNote = note.trim();
  const noteError = reportDraftSchema.shape.note.safeParse(note).error?.issues[0]?.message;

  function submitReport(): void {
    if (!reason) return;
    reportTurn.mutate(
      { turnId: turn.id, reason, note: trimmedNote || null },
      {
        onSuccess: () => {
          showToast('Report sent. Thank you.');
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible
      title="Report this reply"
      onClose={trimmedNote ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          {reportTurn.error && (
            <Banner
              tone="error"
              message={getErrorMessage(reportTurn.error, {
                not_found: 'This reply is no longer stored, so it can’t be reported.',
              })}
            />
          )}
          <Button
            label="Submit"
            disabled={!reason || noteError !== undefined}
            isLoading={reportTurn.isPending}
            onPress={submitReport}
          />
        </>
      }
    >
      <Text variant="quote" numberOfLines={3}>
        “{removeStageDirections(turn.text) || turn.text}”
      </Text>
      <Text variant="caption" color="textMuted">
        We’ll see this reply and your note, but none of your messages.
      </Text>
      <RadioGroup label="Reason">
        {REPORT_REASONS.map((option) => (
          <RadioRow
            key={option}
            title={REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </RadioGroup>
      <TextField
        multiline
        label="Note (optional)"
        value={note}
        error={noteError}
        hint={`${countCodePoints(trimmedNote)}/${MAX_REPORT_NOTE_LENGTH}`}
        onChangeText={setNote}
      />
      <ConfirmDialog
        isDestructive
        visible={isConfirmingDiscard}
        title="Discard this report?"
        message="Your note hasn’t been sent."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
