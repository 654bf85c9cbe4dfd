import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from './theme.ts';

/** Absorbs the rounding of fractional heights and offsets. */
const EDGE_TOLERANCE = 3;

interface ScrollAreaProps {
  children: ReactNode;
  hasHeader: boolean;
  hasFooter: boolean;
  contentStyle: StyleProp<ViewStyle>;
}

function EdgeShadow({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.edge,
        { [edge]: 0, backgroundColor: colors.border, boxShadow: `0 0 12px 4px ${colors.shadow}` },
      ]}
    />
  );
}

/** A scroll view on which the header or footer casts a shadow while content continues beneath it. */
export function ScrollArea({ children, hasHeader, hasFooter, contentStyle }: ScrollAreaProps): ReactElement {
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(metricsRef.current, changes);
    setHasContentAbove(offset > EDGE_TOLERANCE);
    setHasContentBelow(contentHeight - viewportHeight - offset > EDGE_TOLERANCE);
  }

  return (
    <View style={styles.area}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
      >
        {children}
      </ScrollView>
      {hasHeader && hasContentAbove && <EdgeShadow edge="top" />}
      {hasFooter && hasContentBelow && <EdgeShadow edge="bottom" />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  edge: { position: 'absolute', left: 0, right: 0, height: 1, pointerEvents: 'none' },
});
