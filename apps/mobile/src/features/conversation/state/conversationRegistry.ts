import {
  type ConversationController,
  type ConversationDependencies,
  createConversationController,
} from './conversationController.ts';

export interface ConversationRegistry {
  /** Returns the session's one controller, which is created on first use. */
  getController: (sessionId: string) => ConversationController;
  /** Resumes the deliveries of an earlier launch, and deletes the copies of sessions that have ended since. */
  restoreConversations: () => Promise<void>;
  disposeControllers: () => void;
}

export function createConversationRegistry(dependencies: ConversationDependencies): ConversationRegistry {
  const controllers = new Map<string, ConversationController>();

  function getController(sessionId: string): ConversationController {
    const controller = controllers.get(sessionId) ?? createConversationController(sessionId, dependencies);
    controllers.set(sessionId, controller);
    return controller;
  }

  return {
    getController,
    async restoreConversations() {
      const conversations = await dependencies.localStore.conversations.listConversations();
      await Promise.all(conversations.map(({ sessionId }) => getController(sessionId).refreshState()));
    },
    disposeControllers() {
      controllers.forEach((controller) => controller.dispose());
      controllers.clear();
    },
  };
}
