import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Counts up to `durationSeconds`, except while `isPaused` or while the app is in the background. */
export function useElapsedSeconds(durationSeconds: number, isPaused: boolean): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = !isPaused && elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background')
        setElapsedSeconds((seconds) => Math.min(seconds + 1, durationSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [isRunning, durationSeconds]);

  return elapsedSeconds;
}
