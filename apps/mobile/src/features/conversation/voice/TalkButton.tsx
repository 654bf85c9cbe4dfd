import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { getControlOpacity, radii, spacing, useTheme } from '../../../ui/theme.ts';
import type { Dictation } from './useDictation.ts';

/** A thumb drifts while its owner talks; the press lasts until it is this far from the button. */
const PRESS_RETENTION_OFFSET = 200;

/** With a screen reader, which cannot hold a button, a double tap starts and stops listening. */
export function TalkButton({
  dictation,
  disabled,
}: {
  dictation: Dictation;
  disabled: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { isListening, startListening, stopListening } = dictation;
  const foreground = isListening ? 'onPrimary' : 'primary';
  return (
    <Pressable
      role="button"
      aria-label="Hold to talk"
      aria-busy={isListening}
      accessibilityHint="Double tap to start listening, and again to stop."
      accessibilityActions={[{ name: 'activate', label: isListening ? 'Stop listening' : 'Start listening' }]}
      onAccessibilityAction={isListening ? stopListening : startListening}
      disabled={disabled}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={startListening}
      onPressOut={stopListening}
      style={[
        styles.button,
        {
          backgroundColor: isListening ? colors.primary : colors.primaryContainer,
          borderColor: colors.primary,
          opacity: getControlOpacity(false, disabled),
        },
      ]}
    >
      <View style={styles.content}>
        <Icon icon={isListening ? AudioLines : Mic} color={foreground} size={22} />
        <Text variant="bodyStrong" color={foreground} style={styles.label}>
          {isListening ? 'Release when done' : 'Hold to talk'}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: 56,
    borderWidth: 1,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
  },
  // The icon is replaced during the press, so it must not be the touch target.
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1, userSelect: 'none' },
});
