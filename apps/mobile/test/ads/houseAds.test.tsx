import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { HouseAdHost } from '../../src/features/ads/HouseAdHost.tsx';
import { rejectWith } from '../support/fakeApi.ts';
import { pressButton } from '../support/pressButton.ts';
import { renderWithProviders } from '../support/render.tsx';

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

function showAd(methodName) {
  const view = renderWithProviders(<HouseAdHost />);
  const onClose = jest.fn();
  act(() => void view.services.houseAds[methodName]().then(onClose));
  return { ...view, onClose };
}

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

test('an interstitial is labelled and closes itself after five seconds', async () => {
  const { onClose } = showAd('showInterstitial');
  await advanceSeconds(4);
  expect(screen.getByText('Ad')).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
  await advanceSeconds(1);
  expect(onClose).toHaveBeenCalled();
  expect(screen.queryByText('Ad')).toBeNull();
});

test.each([
  ['active', 14, 'Close ad', 'dismissed'],
  ['active', 15, 'Close ad', 'rewarded'],
  ['active', 20, 'Keep talking', 'rewarded'],
  ['background', 20, 'Close ad', 'dismissed'],
])(
  'a rewarded ad in app state %s for %d seconds, closed with "%s", is %s',
  async (appState, seconds, buttonName, expectedOutcome) => {
    const { onClose } = showAd('showRewardedAd');
    AppState.currentState = appState;
    await advanceSeconds(seconds);
    await pressButton(buttonName);
    await advanceSeconds(0);
    expect(onClose).toHaveBeenCalledWith(expectedOutcome);
  },
);

test('reporting pauses the ad, and a failed report can be sent again', async () => {
  const { services, onClose } = showAd('showInterstitial');
  services.api.reportAd.mockImplementationOnce(rejectWith('network_error')).mockReturnValue(undefined);
  await pressButton('Report ad');
  await advanceSeconds(10);
  fireEvent.press(screen.getByRole('radio', { name: 'It’s misleading' }));
  await pressButton('Send report');
  await screen.findByText(/couldn’t reach the server/);
  await pressButton('Send report');

  expect(await screen.findByText('Report sent')).toBeVisible();
  expect(services.api.reportAd).toHaveBeenLastCalledWith({
    body: { creativeId: 'scenarios', reason: 'misleading' },
  });
  expect(onClose).not.toHaveBeenCalled();
});

test('an ad fails while another is open, when its host unmounts and without a host', async () => {
  const { services, onClose, unmount } = showAd('showRewardedAd');
  expect(await services.houseAds.showRewardedAd()).toBe('failed');
  unmount();
  expect(await services.houseAds.showRewardedAd()).toBe('failed');
  expect(onClose).toHaveBeenCalledWith('failed');
});
