import { playableScenarios } from '@coach/catalog/public';
import Drama from 'lucide-react-native/icons/drama';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portrait } from '../../components/Portrait.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListGroup } from '../../ui/ListGroup.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing, useTheme } from '../../ui/theme.ts';

const FEATURED_SCENARIOS = playableScenarios.slice(0, 4);

export function DisclaimerScreen({ onAccept }: { onAccept: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Screen footer={<Button label="Accept" onPress={onAccept} />} contentStyle={styles.content}>
      <View style={styles.portraits}>
        {FEATURED_SCENARIOS.map(({ id, character }) => (
          <View key={id} style={[styles.portrait, { backgroundColor: colors.background }]}>
            <Portrait parameters={character.portrait} emotion="warm" size={72} />
          </View>
        ))}
      </View>
      <Text role="heading" variant="display">
        Rehearse the hard conversation first
      </Text>
      <Text color="textMuted">
        Five minutes with someone who pushes back, then one thing to try next time.
      </Text>
      <ListGroup>
        <ListRow icon={Scale} title="This is practice only" description="It isn’t HR or legal advice." />
        <ListRow
          icon={Drama}
          title="The characters are fictional"
          description="The app’s own engine writes their replies automatically, with no outside AI provider."
        />
        <ListRow
          icon={EyeOff}
          title="Keep real people out of it"
          description="Don’t enter real names or identifying details."
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  portraits: { flexDirection: 'row' },
  portrait: { borderRadius: radii.pill, padding: 3, marginRight: -spacing.lg },
});
