import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Counts up to `durationSeconds`, except while `isPaused` or while the app is in the background. */
export function useViewedSeconds(durationSeconds: number, isPaused: boolean): number {
  const [viewedSeconds, setViewedSeconds] = useState(0);
  const isRunning = !isPaused && viewedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background')
        setViewedSeconds((seconds) => Math.min(seconds + 1, durationSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [isRunning, durationSeconds]);

  return viewedSeconds;
}
