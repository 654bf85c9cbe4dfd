import { useSyncExternalStore } from 'react';
import type { ConversationController, ConversationSnapshot } from './conversationController.ts';

/** Subscribes to one field, so that a change of the draft re-renders only the components that show it. */
export function useConversationField<Field extends keyof ConversationSnapshot>(
  controller: ConversationController,
  field: Field,
): ConversationSnapshot[Field] {
  return useSyncExternalStore(controller.addListener, () => controller.getSnapshot()[field]);
}
