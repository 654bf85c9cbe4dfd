import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from './Banner.tsx';
import { Button } from './Button.tsx';
import { Overlay } from './Overlay.tsx';
import { Text } from './Text.tsx';
import { radii, spacing, useTheme } from './theme.ts';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The confirmed action is running; the dialog cannot be dismissed meanwhile. */
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useTheme();

  function handleClose(): void {
    if (!isLoading) onCancel();
  }

  return (
    <Overlay visible={visible} label={title} onClose={handleClose} style={styles.overlay}>
      <ScrollView
        style={[styles.dialog, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
        {error ? <Banner tone="error" message={error} /> : null}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" disabled={isLoading} onPress={onCancel} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: spacing.xl, paddingVertical: 2 * spacing.xxxl },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 400, borderRadius: radii.sheet },
  content: { padding: spacing.xxl, gap: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
