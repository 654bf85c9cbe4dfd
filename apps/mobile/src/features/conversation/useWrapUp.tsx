import type { SessionState } from '@coach/domain/session';
import { canSendMessage, hasUserTurn } from '@coach/domain/sessionRules';
import { type ReactElement, useCallback, useState } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import type { ConversationController, ConversationSnapshot } from './state/conversationController.ts';

interface WrapUpWarning {
  title: string;
  message: string;
}

function findWrapUpWarning(
  { session, turns }: SessionState,
  { draft, heldMessage }: ConversationSnapshot,
): WrapUpWarning | null {
  if (!hasUserTurn(turns)) {
    const quotaNote = session.tier === 'free' ? ' It still counts as one of this month’s free sessions.' : '';
    return {
      title: 'End without a scorecard?',
      message: `There’s nothing to score in this session yet.${quotaNote}`,
    };
  }
  if (heldMessage || (canSendMessage(session) && draft.trim())) {
    return {
      title: 'Leave your last message out?',
      message: 'It hasn’t been sent, so it won’t be part of your scorecard.',
    };
  }
  return null;
}

interface WrapUp {
  /** Wraps up at once, or asks first if the user would lose a scorecard or an unsent message. */
  startWrapUp: () => void;
  wrapUpDialog: ReactElement | null;
}

export function useWrapUp(controller: ConversationController, state: SessionState): WrapUp {
  const [isConfirming, setIsConfirming] = useState(false);

  const startWrapUp = useCallback(() => {
    if (findWrapUpWarning(state, controller.getSnapshot())) setIsConfirming(true);
    else controller.requestWrapUp();
  }, [controller, state]);

  function confirmWrapUp(): void {
    setIsConfirming(false);
    controller.requestWrapUp();
  }

  // A reply that arrives while the dialog is open removes the reason for its warning.
  const wrapUpDialog = isConfirming ? (
    <ConfirmDialog
      visible
      {...(findWrapUpWarning(state, controller.getSnapshot()) ?? {
        title: 'Ready for your scorecard?',
        message: 'Your last message went through, so it will be scored too.',
      })}
      confirmLabel="End session"
      cancelLabel="Keep talking"
      onConfirm={confirmWrapUp}
      onCancel={() => setIsConfirming(false)}
    />
  ) : null;

  return { startWrapUp, wrapUpDialog };
}
