import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { bubbleStyles } from '../../components/transcript/bubbleStyles.ts';
import { radii, spacing, useTheme } from '../../ui/theme.ts';

/** Negative delays start each dot part-way through the cycle. */
const DOT_DELAYS_MS = [-300, -150, 0];

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.3 }, to: { opacity: 1 } },
  animationDuration: 400,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function TypingIndicator({ characterName }: { characterName: string }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The animation mounts one frame later, so that it does not delay the user's bubble.
  const [isAnimated, setIsAnimated] = useState(false);
  const dotStyle = [styles.dot, { backgroundColor: colors.textMuted }];

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsAnimated(!isMotionReduced));
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);

  return (
    <View
      accessible
      role="img"
      aria-label={`${characterName} is replying`}
      style={[
        bubbleStyles.bubble,
        bubbleStyles.character,
        styles.dots,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {DOT_DELAYS_MS.map((animationDelay) =>
        isAnimated ? (
          <Animated.View key={animationDelay} style={[dotStyle, { ...PULSE_ANIMATION, animationDelay }]} />
        ) : (
          <View key={animationDelay} style={dotStyle} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row' },
  dot: { width: 7, height: 7, marginVertical: spacing.sm, borderRadius: radii.pill },
});
