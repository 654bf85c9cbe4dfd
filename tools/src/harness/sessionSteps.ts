import { randomUUID } from 'node:crypto';
import type { Difficulty } from '@coach/domain/difficulty';
import type { ScoringResult } from '@coach/domain/followUp';
import { routes } from '@coach/domain/routes';
import type { OutgoingMessage, Session, SessionState } from '@coach/domain/session';
import type { CallRoute } from './apiClient.ts';

export async function startSession(
  callRoute: CallRoute,
  scenarioId: string,
  difficulty: Difficulty = 'realistic',
): Promise<SessionState> {
  const sessionId = randomUUID();
  await callRoute(routes.createSession, { body: { id: sessionId, scenarioId, difficulty, mode: 'text' } });
  return callRoute(routes.activateSession, { params: { sessionId } });
}

export function createOutgoingMessage(session: Session, text: string): OutgoingMessage {
  return { messageId: randomUUID(), text, expectedVersion: session.version };
}

/** Throws unless every message gets a reply. */
export async function sendMessages(
  callRoute: CallRoute,
  initialState: SessionState,
  messages: readonly string[],
): Promise<SessionState> {
  let state = initialState;
  for (const text of messages) {
    const result = await callRoute(routes.sendMessage, {
      params: { sessionId: state.session.id },
      body: createOutgoingMessage(state.session, text),
    });
    if (result.safetyVerdict !== 'safe')
      throw new Error(`"${text}" got safetyVerdict "${result.safetyVerdict}"`);
    state = result.state;
  }
  return state;
}

export async function finishSession(callRoute: CallRoute, sessionId: string): Promise<ScoringResult> {
  await callRoute(routes.wrapUpSession, { params: { sessionId }, body: {} });
  return callRoute(routes.scoreSession, { params: { sessionId } });
}

export async function completeSession(
  callRoute: CallRoute,
  scenarioId: string,
  messages: readonly string[],
): Promise<ScoringResult> {
  const { session } = await sendMessages(callRoute, await startSession(callRoute, scenarioId), messages);
  return finishSession(callRoute, session.id);
}
