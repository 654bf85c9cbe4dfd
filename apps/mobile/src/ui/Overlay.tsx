import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { MaxFontScaleContext } from './Text.tsx';
import { useTheme } from './theme.ts';

interface OverlayProps {
  visible: boolean;
  /** The dialog's accessible name. */
  label: string;
  onClose: () => void;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** A modal layer over the app. A tap on the scrim or Android's back gesture closes it. */
export function Overlay({ visible, label, onClose, children, style }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View onAccessibilityEscape={onClose} style={[styles.content, style]}>
          <MaxFontScaleContext value={Infinity}>{children}</MaxFontScaleContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
