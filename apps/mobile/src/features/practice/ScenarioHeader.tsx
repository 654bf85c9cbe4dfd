import type { PortraitParameters } from '@coach/domain/scenario';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portrait } from '../../components/Portrait.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

interface ScenarioHeaderProps {
  portrait: PortraitParameters;
  title: string;
  description: string;
}

export function ScenarioHeader({ portrait, title, description }: ScenarioHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Portrait parameters={portrait} size={80} />
      <View style={styles.body}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  // On a narrow screen the text wraps below the portrait.
  body: { flexGrow: 1, flexBasis: 220, gap: spacing.xs },
});
