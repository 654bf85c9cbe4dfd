import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from './Banner.tsx';
import { Button } from './Button.tsx';
import { FixedBar } from './FixedBar.tsx';
import { Overlay } from './Overlay.tsx';
import { ScrollArea } from './ScrollArea.tsx';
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
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <ScrollArea hasHeader={false} hasFooter contentStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </ScrollArea>
        <FixedBar style={styles.actions}>
          {error ? <Banner tone="error" message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" disabled={isLoading} onPress={onCancel} />
        </FixedBar>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: spacing.xl, paddingVertical: 2 * spacing.xxl },
  dialog: { flexShrink: 1, overflow: 'hidden', width: '100%', maxWidth: 400, borderRadius: radii.sheet },
  content: { padding: spacing.xxl, paddingBottom: spacing.sm, gap: spacing.md },
  actions: { gap: spacing.sm, padding: spacing.xxl, paddingTop: spacing.md },
});
