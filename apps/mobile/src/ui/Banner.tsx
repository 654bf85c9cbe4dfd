import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { radii, spacing, useTheme } from './theme.ts';
import { useAnnouncement } from './useAnnouncement.ts';

const TONES = {
  info: { foreground: 'primary', background: 'primaryContainer', defaultIcon: Info },
  warning: { foreground: 'warning', background: 'warningContainer', defaultIcon: CircleAlert },
  error: { foreground: 'error', background: 'errorContainer', defaultIcon: CircleAlert },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  /** Warnings and errors are announced to screen readers. */
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  /** Small buttons, laid out in a row below the message. */
  children?: ReactNode;
}

export function Banner({ message, title, tone = 'info', icon, children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, defaultIcon } = TONES[tone];
  const isAlert = tone !== 'info';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon ?? defaultIcon} color={foreground} />
      <View style={styles.body}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="caption">{message}</Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, borderRadius: radii.control, padding: spacing.md },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
