import { playableScenarios } from '@coach/catalog/public';
import Flame from 'lucide-react-native/icons/flame';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing, useTheme } from '../../ui/theme.ts';

const BENEFITS = [
  {
    icon: MessagesSquare,
    title: `All ${playableScenarios.length} situations`,
    detail: 'The one you need, on the day you need it',
  },
  { icon: InfinityIcon, title: 'Unlimited sessions, no ads', detail: 'Go again until it comes out right' },
  { icon: Flame, title: 'Hard Mode', detail: 'The same person, far less willing to give way' },
  { icon: Mic, title: 'Voice practice', detail: 'Say it out loud, on supported phones' },
  { icon: TrendingUp, title: 'History and progress', detail: 'Every scorecard, and your leadership score' },
];

export function ProBenefits(): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="list" aria-label="What Pro adds" style={styles.list}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} role="listitem" accessible style={styles.row}>
          <View style={[styles.iconBackground, { backgroundColor: colors.primaryContainer }]}>
            <Icon icon={icon} color="primary" />
          </View>
          <View style={styles.body}>
            <Text variant="label">{title}</Text>
            <Text variant="footnote" color="textMuted">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconBackground: { borderRadius: radii.pill, padding: spacing.sm },
  body: { flex: 1 },
});
