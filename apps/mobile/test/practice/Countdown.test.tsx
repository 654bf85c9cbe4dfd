import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Countdown } from '../../src/features/practice/Countdown.tsx';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderCountdown({ appState, isRunning }) {
  AppState.currentState = appState;
  const onComplete = jest.fn();
  render(<Countdown durationSeconds={30} isRunning={isRunning} onComplete={onComplete} />);
  return onComplete;
}

test('the countdown completes once, at zero', () => {
  const onComplete = renderCountdown({ appState: 'active', isRunning: true });
  act(() => jest.advanceTimersByTime(29_000));
  expect(screen.getByText('Starts in 1 s')).toBeOnTheScreen();
  expect(onComplete).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(60_000));
  expect(onComplete).toHaveBeenCalledTimes(1);
});

test.each([
  { appState: 'background', isRunning: true },
  { appState: 'active', isRunning: false },
])('the countdown does not advance with %j', (options) => {
  const onComplete = renderCountdown(options);
  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 30 });
  expect(onComplete).not.toHaveBeenCalled();
});
