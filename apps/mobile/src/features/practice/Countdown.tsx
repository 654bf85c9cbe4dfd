import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing, useTheme } from '../../ui/theme.ts';
import { useElapsedSeconds } from '../../ui/useElapsedSeconds.ts';

interface CountdownProps {
  durationSeconds: number;
  isRunning: boolean;
  onComplete: () => void;
}

/** Counts only the seconds that the app spends in the foreground, because completion uses up a session. */
export function Countdown({ durationSeconds, isRunning, onComplete }: CountdownProps): ReactElement {
  const { colors } = useTheme();
  const remainingSeconds = durationSeconds - useElapsedSeconds(durationSeconds, !isRunning);
  const isComplete = remainingSeconds === 0;
  const handleComplete = useEffectEvent(onComplete);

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
