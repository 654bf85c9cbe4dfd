import { Button } from '@coach/mobile/src/ui/Button.tsx';
import { Icon } from '@coach/mobile/src/ui/Icon.tsx';
import { spacing, useTheme } from '@coach/mobile/src/ui/theme.ts';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

const FRAME = { width: 390, maxHeight: 844, borderRadius: 32 };
const FRAME_GAP = spacing.lg;
const MIN_DESKTOP_WIDTH = 2 * FRAME.width + 3 * FRAME_GAP;

/** react-native-web appends modals to the body. The transform confines their fixed layout to the phone frame. */
const MODAL_CSS = `
  body > div:has([aria-modal]) {
    position: fixed;
    top: 50%;
    right: calc(50% + ${FRAME_GAP / 2}px);
    width: ${FRAME.width}px;
    height: min(${FRAME.maxHeight}px, 100% - ${2 * FRAME_GAP}px);
    border-radius: ${FRAME.borderRadius}px;
    overflow: hidden;
    transform: translateY(-50%);
  }
`;

/** Shows the app at phone size beside `panel`. In a narrow window the panel opens from a button. */
export function DevFrame({ children, panel }: { children: ReactNode; panel: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={[styles.fill, isDesktop && styles.desktop, { backgroundColor: colors.border }]}>
      {isDesktop && <style>{MODAL_CSS}</style>}
      <View
        role="main"
        style={[isDesktop ? styles.frame : styles.fill, { backgroundColor: colors.background }]}
      >
        {children}
      </View>
      {isDesktop || isPanelOpen ? (
        <View
          role="complementary"
          aria-label="Dev panel"
          style={[isDesktop ? styles.frame : StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
        >
          <ScrollView contentContainerStyle={styles.panelContent}>{panel}</ScrollView>
          {!isDesktop && (
            <Button
              label="Close dev panel"
              onPress={() => setIsPanelOpen(false)}
              style={styles.closeButton}
            />
          )}
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label="Open dev panel"
          onPress={() => setIsPanelOpen(true)}
          style={[styles.openButton, { backgroundColor: colors.border }]}
        >
          <Icon icon={Wrench} color="textMuted" size={12} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: FRAME_GAP,
    padding: FRAME_GAP,
  },
  frame: { ...FRAME, height: '100%', overflow: 'hidden' },
  panelContent: { padding: spacing.xl, gap: spacing.xl },
  closeButton: { margin: spacing.md },
  // Narrower than the screen margin, so that it covers none of the app's controls.
  openButton: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
  },
});
