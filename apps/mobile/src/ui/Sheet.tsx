import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FixedBar } from './FixedBar.tsx';
import { IconButton } from './IconButton.tsx';
import { Overlay } from './Overlay.tsx';
import { ScrollArea } from './ScrollArea.tsx';
import { Text } from './Text.tsx';
import { MAX_CONTENT_WIDTH, radii, spacing, useTheme } from './theme.ts';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({ visible, title, onClose, children, footer }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}
    >
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <FixedBar style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </FixedBar>
        <ScrollArea hasHeader hasFooter={Boolean(footer)} contentStyle={styles.content}>
          {children}
        </ScrollArea>
        {footer ? <FixedBar style={styles.content}>{footer}</FixedBar> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm, gap: spacing.md },
});
