import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing, useTheme } from '../../ui/theme.ts';
import { exampleProgress } from './exampleProgress.ts';
import { ProgressFigures } from './ProgressFigures.tsx';

/** A user with saved sessions gets no example, which could be mistaken for their own figures. */
export function LockedProgress({ hasHistory }: { hasHistory: boolean }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <>
      <Card tone="primaryContainer">
        <Text role="heading" variant="heading">
          {hasHistory ? 'Pick up where you left off' : 'See yourself improve'}
        </Text>
        <Text variant="caption">
          {hasHistory
            ? 'Your saved sessions are still yours to read. Pro brings back your score, trends and reports, and saves new sessions.'
            : 'Pro saves every session and turns your marks into a leadership score, trends and a monthly report.'}
        </Text>
        <Button
          label="Unlock with Pro"
          icon={Lock}
          onPress={() => navigation.navigate('Paywall')}
          style={styles.button}
        />
      </Card>
      {!hasHistory && (
        <View style={[styles.example, { borderColor: colors.outline }]}>
          <Section title="Example, not your results">
            <ProgressFigures progress={exampleProgress} />
          </Section>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
  example: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.sheet,
    padding: spacing.md,
    marginHorizontal: -spacing.md,
  },
});
