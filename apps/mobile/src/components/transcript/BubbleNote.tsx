import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { type ColorName, spacing } from '../../ui/theme.ts';

interface BubbleNoteProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}

/** A caption below one of the user's bubbles. */
export function BubbleNote({ icon, color, label }: BubbleNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon icon={icon} color={color} size={15} />
      <Text variant="footnoteStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
    maxWidth: '84%',
    marginTop: spacing.xs,
  },
  label: { flexShrink: 1 },
});
