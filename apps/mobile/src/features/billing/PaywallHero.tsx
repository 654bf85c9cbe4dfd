import { findScenario, playableScenarios } from '@coach/catalog/public';
import type { Scenario } from '@coach/domain/scenario';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePracticeAccessQuery } from '../../api/practiceAccess.ts';
import { Portrait } from '../../components/Portrait.tsx';
import type { RootStackParamList } from '../../navigation/routes.ts';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing, useTheme } from '../../ui/theme.ts';

type SetupChoice = RootStackParamList['Setup'];

const NO_BREAK_SPACE = '\u00A0';

/** From left to right. `scenarioIndex` 0 is the tapped scenario's character. */
const PORTRAIT_SLOTS = [
  { scenarioIndex: 3, size: 44 },
  { scenarioIndex: 1, size: 60 },
  { scenarioIndex: 0, size: 84 },
  { scenarioIndex: 2, size: 60 },
  { scenarioIndex: 4, size: 44 },
];

function getHeadline(choice: SetupChoice | undefined, scenario: Scenario | undefined): string {
  if (choice?.mode === 'voice') return 'Say it out loud with Pro';
  if (choice?.difficulty === 'hard') return 'Face Hard Mode with Pro';
  return scenario ? `Talk to ${scenario.character.name} with Pro` : 'Walk in ready with Pro';
}

function getSubheading(scenario: Scenario | undefined, nextFreeWeek: string | undefined): string {
  if (!scenario || !nextFreeWeek) return 'Rehearse any conversation, as often as you need.';
  const day = new Date(nextFreeWeek).toLocaleDateString('en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  return `“${scenario.title}” is next free from ${day.replaceAll(' ', NO_BREAK_SPACE)}.`;
}

export function PaywallHero({ continueTo }: { continueTo?: SetupChoice }): ReactElement {
  const { colors } = useTheme();
  const { data: access } = usePracticeAccessQuery();
  const scenario = continueTo && findScenario(continueTo.scenarioId);
  const isLockedCard =
    continueTo !== undefined && continueTo.difficulty !== 'hard' && continueTo.mode !== 'voice';
  const featuredScenarios = [...new Set(scenario ? [scenario, ...playableScenarios] : playableScenarios)];

  return (
    <View style={styles.hero}>
      <View style={styles.portraits}>
        {PORTRAIT_SLOTS.map(({ scenarioIndex, size }) => {
          const portrait = featuredScenarios[scenarioIndex]?.character.portrait;
          return (
            portrait && (
              <View
                key={scenarioIndex}
                style={[styles.portrait, { zIndex: size, backgroundColor: colors.background }]}
              >
                <Portrait parameters={portrait} size={size} />
              </View>
            )
          );
        })}
      </View>
      <Text role="heading" variant="title" align="center">
        {getHeadline(continueTo, scenario)}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {getSubheading(scenario, isLockedCard ? access?.nextFreeWeeks[continueTo.scenarioId] : undefined)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  portraits: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  portrait: { borderRadius: radii.pill, padding: 3, marginHorizontal: -spacing.sm },
});
