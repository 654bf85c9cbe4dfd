import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card.tsx';
import { useTheme } from './theme.ts';

/** A card of rows with a separator between each pair. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.group}>
      {Children.map(
        children,
        (row) => row && <View style={[styles.row, { borderColor: colors.border }]}>{row}</View>,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  // The negative margin clips the first row's separator.
  row: { borderTopWidth: 1, marginTop: -1 },
});
