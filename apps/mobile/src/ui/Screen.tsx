import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FixedBar } from './FixedBar.tsx';
import { IconButton } from './IconButton.tsx';
import { ScrollArea } from './ScrollArea.tsx';
import { Text } from './Text.tsx';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from './theme.ts';

interface ScreenProps {
  children: ReactNode;
  /** The page heading. It scrolls with the content. */
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** A control at the trailing edge of the navigation bar. */
  action?: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` holds its own list. The content then fills the screen without padding. */
  scrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Owns a screen's safe areas, margins, scrolling and keyboard avoidance. */
export function Screen({
  children,
  title,
  onBack,
  onClose,
  action,
  header,
  footer,
  scrollable = true,
  hasTabBar = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const hasNavigationBar = Boolean(onBack ?? onClose ?? action);
  const heading = title !== undefined && (
    <Text
      role="heading"
      variant={hasNavigationBar ? 'title' : 'display'}
      style={!scrollable && styles.margins}
    >
      {title}
    </Text>
  );

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {hasNavigationBar && (
          <FixedBar style={styles.navigationBar}>
            {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
            <View style={styles.fill} />
            {action}
            {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
          </FixedBar>
        )}
        {header ? <FixedBar style={[styles.margins, styles.header]}>{header}</FixedBar> : null}
        {scrollable ? (
          <ScrollArea
            hasHeader={hasNavigationBar || Boolean(header)}
            hasFooter={Boolean(footer)}
            contentStyle={[
              styles.margins,
              styles.content,
              { paddingTop: hasNavigationBar ? spacing.xs : spacing.xxl },
              contentStyle,
            ]}
          >
            {heading}
            {children}
          </ScrollArea>
        ) : (
          <View style={[styles.fill, contentStyle]}>
            {heading}
            {children}
          </View>
        )}
        {footer ? <FixedBar style={[styles.margins, styles.footer]}>{footer}</FixedBar> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  margins: { paddingHorizontal: spacing.xl },
  navigationBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  header: { paddingVertical: spacing.sm, gap: spacing.sm },
  content: { flexGrow: 1, paddingBottom: spacing.xxl, gap: spacing.lg },
  footer: { paddingVertical: spacing.md, gap: spacing.sm },
});
