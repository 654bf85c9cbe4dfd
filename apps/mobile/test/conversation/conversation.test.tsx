import { applyRewind } from '@coach/domain/sessionRules';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { rejectWith } from '../support/fakeApi.ts';
import { createScorecard, createSessionState, HINT } from '../support/sessionFixtures.ts';
import {
  advanceTime,
  getButton,
  getComposer,
  pressButton,
  sendMessage,
  startConversation,
} from './conversationDriver.ts';

const { headline } = createScorecard();
const WATCH_AD = 'Watch an ad for 3 more exchanges';

afterEach(() => jest.useRealTimers());

describe('sending', () => {
  it('shows the bubble and the typing indicator at once, and sends once for a double tap', async () => {
    const { api } = await startConversation();
    fireEvent.changeText(getComposer(), '  No, sorry. ');
    fireEvent.press(getButton('Send'));
    fireEvent.press(getButton('Send'));
    expect(screen.getByLabelText('You: No, sorry.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Priya is replying')).toBeOnTheScreen();

    await advanceTime(400);
    expect(screen.getByLabelText('Priya: Reply 1')).toBeOnTheScreen();
    expect(screen.getByText('1/12')).toBeOnTheScreen();
    expect(api.sendMessage).toHaveBeenCalledTimes(1);
  });

  it('does not re-render the chat while the user types', async () => {
    await startConversation({ exchangeCount: 2 });
    await advanceTime(100);
    const chatProps = screen.getByLabelText('Conversation').props;
    fireEvent.changeText(getComposer(), 'No');
    expect(screen.getByLabelText('Conversation').props).toBe(chatProps);
  });

  it('counts code points, and keeps an over-long message without sending it', async () => {
    await startConversation();
    fireEvent.changeText(getComposer(), '🙂'.repeat(500));
    expect(getButton('Send')).toBeEnabled();
    fireEvent.changeText(getComposer(), 'a'.repeat(501));
    expect(getButton('Send')).toBeDisabled();
    expect(screen.getByText('501/500 · Keep it to 500 characters or fewer.')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('a'.repeat(501));
  });

  it.each([
    ['blocked', () => ({ safetyVerdict: 'blocked', state: createSessionState() }), /try rephrasing/, '0/12'],
    ['model_unavailable', rejectWith('model_unavailable'), /couldn’t get a reply/, '0/12'],
    [
      'version_conflict',
      rejectWith('version_conflict', { state: createSessionState({ exchangeCount: 1 }) }),
      /moved on/,
      '1/12',
    ],
  ])('returns the message to the draft after %s', async (_name, handler, expectedNotice, expectedCount) => {
    const { api } = await startConversation();
    api.sendMessage.mockImplementation(handler);
    fireEvent.changeText(getComposer(), 'First thought.');
    fireEvent.press(getButton('Send'));
    fireEvent.changeText(getComposer(), 'Second thought.');
    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.getByText(expectedCount)).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('First thought. Second thought.');
  });

  it('stops on a crisis, with no ad and no copy left on the phone', async () => {
    const { api, adProvider, localStore } = await startConversation({ exchangeCount: 1 });
    api.sendMessage.mockReturnValue({ safetyVerdict: 'crisis', state: null });
    await sendMessage('A disclosure');
    expect(screen.getByRole('link', { name: /Samaritans. Call 116 123/ })).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toEqual([getButton('Return home')]);
    expect(await localStore.conversations.listConversations()).toEqual([]);
    expect(adProvider.showInterstitial).not.toHaveBeenCalled();
  });
});

it('treats a rewind whose first response was lost as a success', async () => {
  const { api } = await startConversation({ exchangeCount: 1 });
  const { session, turns, ...rest } = createSessionState({ exchangeCount: 1 });
  api.rewindSession.mockImplementation(
    rejectWith('version_conflict', { state: { ...rest, session: applyRewind(session), turns: [turns[0]] } }),
  );
  await pressButton('Rewind');
  expect(screen.getByText('Rewound. Try that line again.')).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).toBeNull();
  expect(getButton('Rewind')).toBeDisabled();
});

it('reveals a hint in three steps, and adds it to the user’s own words', async () => {
  await startConversation();
  fireEvent.changeText(getComposer(), 'Sorry.');
  await pressButton('I’m stuck');
  expect(screen.getByText(HINT.aim)).toBeOnTheScreen();
  expect(screen.queryByText(/I can’t take/)).toBeNull();
  await pressButton('Help me start');
  expect(screen.getByText(`“${HINT.openingPhrase}”`)).toBeOnTheScreen();
  await pressButton('Show a full line');
  await pressButton('Use this');
  expect(getComposer()).toHaveDisplayValue(`Sorry. ${HINT.fullLine}`);
});

it('hides the secondary controls when the keyboard leaves little room', async () => {
  const defaultImplementation = useKeyboardState.getMockImplementation();
  const keyboard = { isVisible: true, height: Dimensions.get('window').height - 400 };
  useKeyboardState.mockImplementation((selectValue) => selectValue(keyboard));
  await startConversation();
  useKeyboardState.mockImplementation(defaultImplementation);
  expect(screen.queryByRole('button', { name: 'Rewind' })).toBeNull();
  expect(getComposer()).toBeOnTheScreen();
});

describe('the exchange limit', () => {
  it.each(['dismissed', 'failed'])('grants nothing for a %s ad and offers Finish', async (outcome) => {
    const { api, adProvider } = await startConversation({ exchangeCount: 12 });
    adProvider.showRewardedAd.mockResolvedValue(outcome);
    await pressButton(WATCH_AD);
    expect(api.extendSession).not.toHaveBeenCalled();
    await pressButton('Finish');
    expect(await screen.findByText(headline)).toBeOnTheScreen();
  });

  it('keeps an earned reward when the extension request fails', async () => {
    const { api, adProvider } = await startConversation({ exchangeCount: 12 });
    api.extendSession.mockImplementationOnce(rejectWith('network_error'));
    await pressButton(WATCH_AD);
    await pressButton('Add 3 more exchanges');
    expect(screen.getByText('12/15')).toBeOnTheScreen();
    expect(adProvider.showRewardedAd).toHaveBeenCalledTimes(1);
  });

  it('warns a Pro user, then finishes without an ad once the last reply has been read', async () => {
    const { adProvider } = await startConversation({ tier: 'pro', exchangeCount: 10 });
    expect(screen.getByText('2 left')).toBeOnTheScreen();
    await sendMessage('Eleven');
    await sendMessage('Twelve');
    await advanceTime(1000);
    expect(screen.getByText('Reply 12')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(await screen.findByText('Saved to history')).toBeOnTheScreen();
    expect(adProvider.showInterstitial).not.toHaveBeenCalled();
  });
});

describe('wrapping up', () => {
  it('asks first when there is nothing to score, and says that the session counts', async () => {
    const { api, adProvider } = await startConversation();
    await pressButton('Wrap up');
    expect(screen.getByText(/still counts as one of this month’s free sessions/)).toBeOnTheScreen();
    expect(api.wrapUpSession).not.toHaveBeenCalled();
    await pressButton('End session');
    expect(await screen.findByText('Nothing to score')).toBeOnTheScreen();
    expect(adProvider.showInterstitial).not.toHaveBeenCalled();
  });

  it('asks before it drops a draft', async () => {
    await startConversation({ exchangeCount: 1 });
    fireEvent.changeText(getComposer(), 'One more thing');
    await pressButton('Wrap up');
    await pressButton('Keep talking');
    expect(getComposer()).toHaveDisplayValue('One more thing');
  });

  it('leaves the session resumable until the interstitial has closed', async () => {
    const { api, adProvider } = await startConversation({ exchangeCount: 2 });
    adProvider.showInterstitial.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));
    await pressButton('Wrap up');
    await advanceTime(4000);
    expect(api.scoreSession).not.toHaveBeenCalled();
    await advanceTime(2000);
    expect(await screen.findByText(headline)).toBeOnTheScreen();
  });

  it('offers a retry when scoring fails, without a second ad', async () => {
    const { api, adProvider, localStore } = await startConversation({ exchangeCount: 2 });
    api.scoreSession.mockImplementationOnce(rejectWith('scoring_failed'));
    await pressButton('Wrap up');
    await screen.findByText('Scoring failed, retry');
    await pressButton('Retry');
    expect(await screen.findByText(headline)).toBeOnTheScreen();
    expect(screen.queryByText('Saved to history')).toBeNull();
    expect(adProvider.showInterstitial).toHaveBeenCalledTimes(1);
    expect(await localStore.conversations.listConversations()).toEqual([]);
  });
});
