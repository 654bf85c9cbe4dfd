import { findScenario } from '@coach/catalog/public';
import { isDifficultyLocked, isModeLocked } from '@coach/domain/access';
import type { SessionSetup } from '@coach/domain/session';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useTier } from '../../services/billing/useEntitlement.ts';
import { Screen } from '../../ui/Screen.tsx';
import { OptionGroup } from './OptionGroup.tsx';
import { ScenarioHeader } from './ScenarioHeader.tsx';
import { getDifficultyOptions, getModeOptions } from './setupOptions.ts';
import { StartPanel } from './StartPanel.tsx';
import { UnavailableScenario } from './UnavailableScenario.tsx';
import { useVoiceAccess } from './useVoiceAccess.ts';

/** The selection lives in the route parameters, so that the Paywall can apply the option that opened it. */
export function SetupScreen({ navigation, route: { params } }: ScreenProps<'Setup'>): ReactElement {
  const { scenarioId } = params;
  const tier = useTier();
  const difficulty =
    params.difficulty && !isDifficultyLocked(tier, params.difficulty) ? params.difficulty : 'realistic';
  const mode = params.mode && !isModeLocked(tier, params.mode) ? params.mode : 'text';
  const voiceAccess = useVoiceAccess(mode === 'voice', () => navigation.setParams({ mode: 'text' }));

  function selectOption(change: Partial<SessionSetup>, isLocked: boolean): void {
    if (isLocked) navigation.navigate('Paywall', { continueTo: { scenarioId, ...change } });
    else navigation.setParams(change);
  }

  const scenario = findScenario(scenarioId);
  if (!scenario || scenario.isRetired) return <UnavailableScenario onBack={() => navigation.goBack()} />;
  const { character } = scenario;

  return (
    <Screen
      onBack={() => navigation.goBack()}
      footer={<StartPanel setup={{ scenarioId, difficulty, mode }} voiceAccess={voiceAccess} />}
    >
      <ScenarioHeader
        portrait={character.portrait}
        title={scenario.title}
        description={`${character.name} ${scenario.counterpartType}`}
      />
      <OptionGroup
        title="Difficulty"
        options={getDifficultyOptions(tier)}
        selectedValue={difficulty}
        onSelect={({ value, isLocked }) => selectOption({ difficulty: value }, isLocked)}
      />
      <OptionGroup
        title="How you’ll reply"
        options={getModeOptions(tier)}
        selectedValue={mode}
        onSelect={({ value, isLocked }) => selectOption({ mode: value }, isLocked)}
      />
    </Screen>
  );
}
