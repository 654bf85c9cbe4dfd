import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errorMessages.ts';
import { useToast } from '../../ui/Toast.tsx';
import type { ConversationController } from './state/conversationController.ts';

const CONFLICT_MESSAGE = 'This conversation moved on somewhere else, so nothing was rewound.';

/** Its `data` is the session's version after the rewind. */
export function useRewindMutation(
  controller: ConversationController,
): UseMutationResult<number | undefined, Error, void> {
  const showToast = useToast();
  return useMutation({
    mutationFn: async () => {
      await controller.rewindSession();
      return controller.getSnapshot().state?.session.version;
    },
    onError: (error) =>
      showToast(
        getErrorMessage(error, {
          version_conflict: CONFLICT_MESSAGE,
          rewind_unavailable: CONFLICT_MESSAGE,
          session_not_active: CONFLICT_MESSAGE,
        }),
      ),
  });
}
