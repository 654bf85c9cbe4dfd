import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { type ColorName, fontFamilies, spacing } from '../../ui/theme.ts';

interface EvidenceRowProps {
  icon: LucideIcon;
  color: ColorName;
  /** The meaning of `icon`, for screen readers. */
  status: string;
  label: string;
  quote: string | null;
}

/** One finding of the scorecard, with the user's line that supports it. */
export function EvidenceRow({ icon, color, status, label, quote }: EvidenceRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${status}: ${label}${quote ? `. You said: ${quote}` : ''}`}
      style={styles.row}
    >
      <Icon icon={icon} color={color} />
      <View style={styles.body}>
        <Text variant="caption">{label}</Text>
        {quote ? (
          <Text color="textMuted" style={styles.quote}>
            “{quote}”
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  body: { flex: 1 },
  quote: { fontFamily: fontFamilies.serif },
});
