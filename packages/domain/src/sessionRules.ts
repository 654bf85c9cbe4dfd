import type { Tier } from './entitlement.ts';
import type { EndReason, Session, SessionSetup, SessionStatus, Turn } from './session.ts';

export const BASE_EXCHANGE_LIMIT = 12;
export const EXTENSION_EXCHANGE_COUNT = 3;

export function hasEnded(session: Session): boolean {
  return session.endedAt !== null;
}

export function getRemainingExchangeCount(session: Session): number {
  return session.exchangeLimit - session.exchangesUsed;
}

export function canSendMessage(session: Session): boolean {
  return session.status === 'active' && getRemainingExchangeCount(session) > 0;
}

export function canRewind(session: Session): boolean {
  return canSendMessage(session) && session.exchangesUsed > 0 && !session.rewindUsed;
}

export function canExtend(session: Session): boolean {
  return (
    session.status === 'active' &&
    session.tier === 'free' &&
    session.exchangeLimit === BASE_EXCHANGE_LIMIT &&
    getRemainingExchangeCount(session) === 0
  );
}

/** A session without a live user turn has nothing to score. */
export function hasUserTurn(turns: readonly Turn[]): boolean {
  return turns.some((turn) => turn.speaker === 'user');
}

function shouldSaveSession(session: Session, tierAtScoring: Tier): boolean {
  return session.tier === 'pro' || tierAtScoring === 'pro';
}

export function createBriefingSession(
  fields: SessionSetup & Pick<Session, 'id' | 'userId' | 'tier'>,
  now: Date,
): Session {
  return {
    ...fields,
    status: 'briefing',
    startedAt: now.toISOString(),
    endedAt: null,
    endReason: null,
    exchangeLimit: BASE_EXCHANGE_LIMIT,
    exchangesUsed: 0,
    rewindUsed: false,
    isSaved: false,
    version: 0,
  };
}

// Each transition returns the session's next version. The caller checks its precondition.

function applyChanges(session: Session, changes: Partial<Session>): Session {
  return { ...session, ...changes, version: session.version + 1 };
}

function createEnding(status: SessionStatus, endReason: EndReason, now: Date): Partial<Session> {
  return { status, endReason, endedAt: now.toISOString() };
}

export function applyActivation(session: Session, tier: Tier, now: Date): Session {
  return applyChanges(session, { status: 'active', tier, startedAt: now.toISOString() });
}

/** The final exchange moves the session to `scoring`, unless the extension is still on offer. */
export function applyExchange(session: Session, now: Date): Session {
  const next = applyChanges(session, { exchangesUsed: session.exchangesUsed + 1 });
  return canSendMessage(next) || canExtend(next)
    ? next
    : { ...next, ...createEnding('scoring', 'limit', now) };
}

export function applyRewind(session: Session): Session {
  return applyChanges(session, { rewindUsed: true });
}

export function applyExtension(session: Session): Session {
  return applyChanges(session, { exchangeLimit: BASE_EXCHANGE_LIMIT + EXTENSION_EXCHANGE_COUNT });
}

export function applyWrapUp(session: Session, turns: readonly Turn[], now: Date): Session {
  if (!hasUserTurn(turns)) return applyChanges(session, createEnding('abandoned', 'abandoned', now));
  const endReason = getRemainingExchangeCount(session) === 0 ? 'limit' : 'wrapUp';
  return applyChanges(session, createEnding('scoring', endReason, now));
}

export function applyCrisisStop(session: Session, now: Date): Session {
  return applyChanges(session, createEnding('stoppedCrisis', 'crisis', now));
}

export function applyScoring(session: Session, tierAtScoring: Tier): Session {
  return applyChanges(session, { status: 'scored', isSaved: shouldSaveSession(session, tierAtScoring) });
}
