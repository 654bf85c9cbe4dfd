import { applyExtension, applyRewind, applyScoring, applyWrapUp, hasEnded } from '@coach/domain/sessionRules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices.ts';
import { renderRoute } from '../support/render.tsx';
import {
  addExchange,
  createScorecard,
  createSessionState,
  SESSION_ID,
  SESSION_TIME,
} from '../support/sessionFixtures.ts';

/** Services whose API holds one session and changes it by the domain's rules. */
function createSessionServices(options = {}) {
  let state = createSessionState(options);
  const { tier } = state.session;
  const updateState = (changes) => (state = { ...state, ...changes });
  return createTestServices({
    tier,
    adProvider: {
      showInterstitial: jest.fn(async () => {}),
      showRewardedAd: jest.fn(async () => 'rewarded'),
    },
    handlers: {
      getSession: () => state,
      sendMessage: ({ body }) => ({ safetyVerdict: 'safe', state: updateState(addExchange(state, body)) }),
      rewindSession: () =>
        updateState({ session: applyRewind(state.session), turns: state.turns.slice(0, -2) }),
      extendSession: () => updateState({ session: applyExtension(state.session) }),
      wrapUpSession: () => ({
        safetyVerdict: 'safe',
        state: hasEnded(state.session)
          ? state
          : updateState({ session: applyWrapUp(state.session, state.turns, SESSION_TIME) }),
      }),
      scoreSession: () => ({
        session: applyScoring(state.session, tier),
        turns: state.turns,
        scorecard: createScorecard(),
        previousAttempt: null,
      }),
    },
  });
}

export async function openConversation(services) {
  const view = renderRoute('Conversation', { sessionId: SESSION_ID }, services);
  await screen.findByRole('button', { name: 'Wrap up' }, { timeout: 20_000 });
  return view;
}

/** Opens the database first, because loading SQLite needs real timers. */
export async function startConversation(options) {
  const services = createSessionServices(options);
  await services.localStore.conversations.listConversations();
  jest.useFakeTimers();
  return { ...services, view: await openConversation(services) };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name) {
  fireEvent.press(getButton(name));
  await advanceTime(10);
}

export function getComposer() {
  return screen.getByLabelText('Your reply');
}

export async function sendMessage(text) {
  fireEvent.changeText(getComposer(), text);
  await pressButton('Send');
  await advanceTime(400);
}
