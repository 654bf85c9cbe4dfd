import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { getControlOpacity, spacing } from './theme.ts';
import { useLayoutClass } from './useLayoutClass.ts';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Defaults to a chevron when the row is pressable. Pass null for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  isDestructive = false,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textMuted" />,
}: ListRowProps): ReactElement {
  const { isLargeText } = useLayoutClass();
  const content = (
    <View style={styles.row}>
      {icon && !isLargeText && <Icon icon={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.body}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => ({ opacity: getControlOpacity(pressed) })}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
});
