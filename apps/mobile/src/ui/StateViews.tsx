import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { radii, spacing, useTheme } from './theme.ts';
import { useAnnouncement } from './useAnnouncement.ts';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
      <Text color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconBackground, { backgroundColor: colors.primaryContainer }]}>
        <Icon icon={icon} color="primary" size={28} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'That didn’t load', message, onRetry }: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState icon={CircleAlert} title={title} message={message}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    paddingVertical: spacing.xl,
  },
  iconBackground: { borderRadius: radii.pill, padding: spacing.lg },
  actions: { minWidth: 160, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
});
