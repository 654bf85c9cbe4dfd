import { routes } from '@coach/domain/routes';
import type { OutgoingMessage, SendResult, Session, SessionState } from '@coach/domain/session';
import { BASE_EXCHANGE_LIMIT, hasEnded } from '@coach/domain/sessionRules';
import { messageTextSchema } from '@coach/domain/text';
import { nanoid } from 'nanoid';
import { ApiError, hasErrorCode } from '../../../api/apiError.ts';
import type { Services } from '../../../services/services.ts';
import type { ConversationUpdate } from '../../../storage/localStore.ts';
import { appendText } from './appendText.ts';
import { type DeliveryStatus, startDelivery } from './delivery.ts';

/** A faster reply is delayed until then, so that the typing indicator does not flash. */
const MIN_TYPING_DURATION_MS = 250;

export type ConversationProblem =
  { kind: 'blocked' } | { kind: 'rejected'; error: unknown } | { kind: 'storageFailed' };

export interface ConversationSnapshot extends Required<ConversationUpdate> {
  /** A conversation is `discarded` after a crisis stop, or when the server no longer has it. */
  lifecycle: 'restoring' | 'ready' | 'discarded';
  /** Null unless a message or a wrap-up is waiting for the server. */
  deliveryStatus: DeliveryStatus | null;
  problem: ConversationProblem | null;
}

/** The phone's state of one session. It outlives the screens, so a delivery continues after the user leaves. */
export interface ConversationController {
  getSnapshot: () => ConversationSnapshot;
  addListener: (listener: () => void) => () => void;
  refreshState: () => Promise<void>;
  setDraft: (draft: string) => void;
  /** Does nothing if the draft is invalid or another delivery is in progress. */
  sendDraft: () => void;
  requestWrapUp: () => void;
  retryDelivery: () => void;
  rewindSession: () => Promise<void>;
  extendSession: () => Promise<void>;
  /** Stops the retries and all further writes to the local store. */
  dispose: () => void;
}

export interface ConversationDependencies extends Pick<
  Services,
  'apiClient' | 'localStore' | 'networkMonitor'
> {
  onCrisis: () => void;
  onSessionEnd: () => void;
}

const EMPTY_SNAPSHOT: ConversationSnapshot = {
  lifecycle: 'restoring',
  state: null,
  draft: '',
  heldMessage: null,
  isWrapUpPending: false,
  deliveryStatus: null,
  problem: null,
};

export function createConversationController(
  sessionId: string,
  {
    apiClient,
    localStore: { conversations },
    networkMonitor,
    onCrisis,
    onSessionEnd,
  }: ConversationDependencies,
): ConversationController {
  const params = { sessionId };
  const listeners = new Set<() => void>();
  let snapshot = EMPTY_SNAPSHOT;
  let cancelDelivery: (() => void) | undefined;
  let isDisposed = false;

  function updateSnapshot(changes: Partial<ConversationSnapshot>): void {
    snapshot = { ...snapshot, ...changes };
    listeners.forEach((listener) => listener());
  }

  function reportStorageFailure(): void {
    if (!snapshot.problem) updateSnapshot({ problem: { kind: 'storageFailed' } });
  }

  /** Updates the snapshot and its stored copy. An ended session with nothing to deliver keeps no copy. */
  function saveChanges(changes: ConversationUpdate): void {
    if (isDisposed) return;
    updateSnapshot(changes);
    const { state, heldMessage, isWrapUpPending } = snapshot;
    if (state && hasEnded(state.session) && !heldMessage && !isWrapUpPending) {
      conversations.deleteConversation(sessionId).catch(reportStorageFailure);
      if (changes.state) onSessionEnd();
    } else {
      conversations.updateConversation(sessionId, changes).catch(reportStorageFailure);
    }
  }

  function dispose(): void {
    isDisposed = true;
    cancelDelivery?.();
  }

  function discardConversation(): void {
    dispose();
    updateSnapshot({ ...EMPTY_SNAPSHOT, lifecycle: 'discarded' });
    conversations.deleteConversation(sessionId).catch(reportStorageFailure);
    onSessionEnd();
  }

  /** Responses can arrive out of order, so the higher version wins. */
  function selectLatestState(received: SessionState | undefined): SessionState | null {
    const { state } = snapshot;
    return received && (!state || received.session.version > state.session.version) ? received : state;
  }

  function adoptState(received: SessionState): void {
    if (selectLatestState(received) === received) saveChanges({ state: received });
  }

  /** Ends the delivery. A message that did not become a turn goes back into the draft. */
  function completeDelivery(received: SessionState | undefined, problem: ConversationProblem | null): void {
    const { heldMessage, draft } = snapshot;
    const state = selectLatestState(received);
    const isUnsent = heldMessage && !state?.turns.some((turn) => turn.id === heldMessage.messageId);
    updateSnapshot({ deliveryStatus: null, problem });
    saveChanges({
      state,
      heldMessage: null,
      isWrapUpPending: false,
      draft: isUnsent ? appendText(heldMessage.text, draft) : draft,
    });
  }

  function handleDeliverySuccess({ safetyVerdict, state }: SendResult): void {
    if (safetyVerdict === 'crisis' || state.session.status === 'stoppedCrisis') {
      discardConversation();
      onCrisis();
    } else {
      completeDelivery(state, safetyVerdict === 'blocked' ? { kind: 'blocked' } : null);
    }
  }

  function handleDeliveryFailure(error: unknown): void {
    if (hasErrorCode(error, 'unauthenticated', 'refresh_token_invalid')) dispose();
    else if (hasErrorCode(error, 'not_found')) discardConversation();
    else completeDelivery(error instanceof ApiError ? error.state : undefined, { kind: 'rejected', error });
  }

  async function sendMessage(body: OutgoingMessage): Promise<SendResult> {
    const typingDelay = new Promise((resolve) => setTimeout(resolve, MIN_TYPING_DURATION_MS));
    const result = await apiClient.request(routes.sendMessage, { params, body });
    if (result.safetyVerdict === 'safe') await typingDelay;
    return result;
  }

  /** A wrap-up replaces a held message, and takes its text along for the safety check. */
  function findPendingRequest(): (() => Promise<SendResult>) | null {
    const { heldMessage, isWrapUpPending } = snapshot;
    if (isWrapUpPending)
      return () =>
        apiClient.request(routes.wrapUpSession, { params, body: { heldMessage: heldMessage?.text } });
    return heldMessage && (() => sendMessage(heldMessage));
  }

  function deliverPendingRequest(): void {
    const sendRequest = findPendingRequest();
    if (!sendRequest || isDisposed) return;
    cancelDelivery?.();
    cancelDelivery = startDelivery({
      sendRequest,
      networkMonitor,
      onStatusChange: (deliveryStatus) => updateSnapshot({ deliveryStatus }),
      onSuccess: handleDeliverySuccess,
      onFailure: handleDeliveryFailure,
    });
  }

  /** A 409 whose state satisfies `isApplied` is a success: an earlier attempt's response was lost. */
  async function applyTransition(
    request: Promise<SessionState>,
    isApplied: (session: Session) => boolean,
  ): Promise<void> {
    try {
      adoptState(await request);
    } catch (error) {
      if (!(error instanceof ApiError && error.state)) throw error;
      adoptState(error.state);
      if (!isApplied(error.state.session)) throw error;
    }
  }

  const restoration = conversations
    .getConversation(sessionId)
    .then(updateSnapshot, reportStorageFailure)
    .then(() => {
      updateSnapshot({ lifecycle: 'ready' });
      deliverPendingRequest();
    });

  return {
    getSnapshot: () => snapshot,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async refreshState() {
      await restoration;
      // A delivery in progress returns the current state itself.
      if (snapshot.deliveryStatus || isDisposed) return;
      try {
        const state = await apiClient.request(routes.getSession, { params });
        if (!snapshot.heldMessage) adoptState(state);
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
        if (!snapshot.heldMessage) discardConversation();
      }
    },
    setDraft: (draft) => saveChanges({ draft }),
    sendDraft() {
      const { state, draft, deliveryStatus } = snapshot;
      const { data: text } = messageTextSchema.safeParse(draft);
      if (!state || deliveryStatus || text === undefined) return;
      updateSnapshot({ problem: null });
      saveChanges({
        draft: '',
        heldMessage: { messageId: nanoid(), text, expectedVersion: state.session.version },
      });
      deliverPendingRequest();
    },
    requestWrapUp() {
      saveChanges({ isWrapUpPending: true });
      deliverPendingRequest();
    },
    retryDelivery: deliverPendingRequest,
    rewindSession() {
      const body = { expectedVersion: snapshot.state?.session.version ?? 0 };
      return applyTransition(
        apiClient.request(routes.rewindSession, { params, body }),
        (session) => session.rewindUsed,
      );
    },
    extendSession: () =>
      applyTransition(
        apiClient.request(routes.extendSession, { params }),
        (session) => session.exchangeLimit > BASE_EXCHANGE_LIMIT,
      ),
    dispose,
  };
}
