import { findScenario } from '@coach/catalog/public';
import type { Session } from '@coach/domain/session';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portrait } from '../../components/Portrait.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

export function ResumeCard({
  session,
  onPress,
}: {
  session: Session;
  onPress: () => void;
}): ReactElement | null {
  const character = findScenario(session.scenarioId)?.character;
  if (!character) return null;
  const isActive = session.status === 'active';
  return (
    <Card tone="primary" onPress={onPress} style={styles.card}>
      <Portrait parameters={character.portrait} size={48} />
      <View style={styles.body}>
        <Text variant="bodyStrong" color="onPrimary">
          {isActive ? `Resume with ${character.name}` : 'See your scorecard'}
        </Text>
        <Text variant="caption" color="onPrimary">
          {isActive
            ? `${session.exchangesUsed} of ${session.exchangeLimit} exchanges used`
            : `Your conversation with ${character.name} has ended`}
        </Text>
      </View>
      <Icon icon={ArrowRight} color="onPrimary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
});
