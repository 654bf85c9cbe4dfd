import { FREE_SESSIONS_PER_MONTH } from '@coach/domain/quota';
import { routes } from '@coach/domain/routes';
import type { Session, SessionState, Turn } from '@coach/domain/session';
import {
  BASE_EXCHANGE_LIMIT,
  canExtend,
  canRewind,
  canSendMessage,
  EXTENSION_EXCHANGE_COUNT,
} from '@coach/domain/sessionRules';
import { type CallRoute, catchRefusal } from '../harness/apiClient.ts';
import type { Account } from '../harness/deployment.ts';
import { pickInteger, type Random } from '../harness/random.ts';
import { createOutgoingMessage, finishSession, startSession } from '../harness/sessionSteps.ts';
import type { FaultyCluster } from './faultyCluster.ts';

export const SESSIONS_PER_USER = FREE_SESSIONS_PER_MONTH;

/** The number of sessions that compete for the last unit of a free user's quota. */
const COMPETING_SESSION_COUNT = 3;
const REWIND_PROBABILITY = 0.1;

/** The responses that the client received for one activated session. */
export interface SessionLog {
  sessionId: string;
  /** For each message in order, the message and its reply as each successful response gave them. */
  exchanges: { acknowledgements: Turn[][]; isRewound: boolean }[];
}

/** Plays and scores `SESSIONS_PER_USER` sessions. A free user also tries to exceed the quota. */
export async function playUser(
  cluster: FaultyCluster,
  { accessToken, tier }: Account,
  random: Random,
): Promise<SessionLog[]> {
  const callRoute: CallRoute = (route, request) =>
    cluster.sendWithRetries(accessToken, (callOnce) => callOnce(route, request));
  const { rotation } = await callRoute(routes.getPracticeAccess);

  async function sendMessage(session: Session, log: SessionLog): Promise<Session> {
    const { sessionId } = log;
    const body = createOutgoingMessage(session, `I need item ${log.exchanges.length + 1} settled by Friday.`);
    const acknowledgements: Turn[][] = [];
    log.exchanges.push({ acknowledgements, isRewound: false });
    return cluster.sendWithRetries(accessToken, async (callOnce) => {
      const { safetyVerdict, state } = await callOnce(routes.sendMessage, { params: { sessionId }, body });
      if (safetyVerdict !== 'safe') throw new Error(`Expected safetyVerdict "safe", got "${safetyVerdict}"`);
      const messageIndex = state.turns.findIndex((turn) => turn.id === body.messageId);
      acknowledgements.push(state.turns.slice(messageIndex));
      return state.session;
    });
  }

  /** A repeated rewind or extension is refused with a conflict, after which the client reads the state. */
  async function resolveSession(sessionId: string, request: Promise<SessionState | null>): Promise<Session> {
    return ((await request) ?? (await callRoute(routes.getSession, { params: { sessionId } }))).session;
  }

  async function playSession(activeSession: Session): Promise<SessionLog> {
    let session = activeSession;
    const params = { sessionId: session.id };
    const log: SessionLog = { ...params, exchanges: [] };
    const messageCount = pickInteger(random, 1, BASE_EXCHANGE_LIMIT + EXTENSION_EXCHANGE_COUNT);

    while (log.exchanges.length < messageCount && canSendMessage(session)) {
      const lastExchange = log.exchanges.at(-1);
      if (lastExchange && canRewind(session) && random() < REWIND_PROBABILITY) {
        const rewind = callRoute(routes.rewindSession, {
          params,
          body: { expectedVersion: session.version },
        });
        session = await resolveSession(session.id, catchRefusal('version_conflict', rewind));
        lastExchange.isRewound = true;
      }
      session = await sendMessage(session, log);
      if (canExtend(session)) {
        const extension = callRoute(routes.extendSession, { params });
        session = await resolveSession(session.id, catchRefusal('extension_unavailable', extension));
      }
    }
    await finishSession(callRoute, session.id);
    return log;
  }

  const logs: SessionLog[] = [];
  for (let sessionNumber = 1; sessionNumber <= SESSIONS_PER_USER; sessionNumber += 1) {
    const startCount = tier === 'free' && sessionNumber === SESSIONS_PER_USER ? COMPETING_SESSION_COUNT : 1;
    const states = await Promise.all(
      Array.from({ length: startCount }, () =>
        catchRefusal('quota_exhausted', startSession(callRoute, rotation.originalScenarioId)),
      ),
    );
    for (const state of states) if (state) logs.push(await playSession(state.session));
  }
  return logs;
}
