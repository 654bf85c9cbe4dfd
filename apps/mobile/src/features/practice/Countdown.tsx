import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing, useTheme } from '../../ui/theme.ts';

interface CountdownProps {
  durationSeconds: number;
  isRunning: boolean;
  onComplete: () => void;
}

/** Counts only the seconds that the app spends in the foreground, because completion uses up a session. */
export function Countdown({ durationSeconds, isRunning, onComplete }: CountdownProps): ReactElement {
  const { colors } = useTheme();
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isComplete = remainingSeconds === 0;
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isRunning || isComplete) return;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') setRemainingSeconds((seconds) => Math.max(0, seconds - 1));
    }, 1000);
    return () => clearInterval(timer);
  }, [isRunning, isComplete]);

  useEffect(() => {
    if (isComplete) handleComplete();
  }, [isComplete]);

  const label = isRunning ? `Starts in ${remainingSeconds} s` : 'Paused';
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Briefing countdown"
      aria-valuemin={0}
      aria-valuemax={durationSeconds}
      aria-valuenow={remainingSeconds}
      aria-valuetext={label}
      style={styles.countdown}
    >
      <Text variant="label" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View
          style={[
            styles.track,
            { backgroundColor: colors.primary, width: `${(100 * remainingSeconds) / durationSeconds}%` },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flex: 1, gap: spacing.xs },
  label: { fontVariant: ['tabular-nums'] },
  track: { height: 6, borderRadius: radii.pill },
});
