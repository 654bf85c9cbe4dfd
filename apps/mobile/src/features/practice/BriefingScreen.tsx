import { findScenario } from '@coach/catalog/public';
import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActivateSessionMutation } from '../../api/sessions.ts';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useIsOnline } from '../../services/useIsOnline.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { BriefingDetails } from './BriefingDetails.tsx';
import { Countdown } from './Countdown.tsx';
import { getStartErrorMessage } from './startErrors.ts';
import { UnavailableScenario } from './UnavailableScenario.tsx';

const BRIEFING_SECONDS = 30;

export function BriefingScreen({ navigation, route }: ScreenProps<'Briefing'>): ReactElement {
  const { sessionId, scenarioId } = route.params;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(false);
  const activation = useActivateSessionMutation();

  function startConversation(): void {
    activation.mutate(sessionId, {
      // Setup and Briefing leave the stack, so that going back from the conversation reaches Practice.
      onSuccess: () => {
        navigation.popToTop();
        navigation.navigate('Conversation', { sessionId });
      },
    });
  }

  const scenario = findScenario(scenarioId);
  if (!scenario) return <UnavailableScenario onBack={() => navigation.goBack()} />;

  return (
    <Screen
      onBack={() => navigation.goBack()}
      footer={
        <>
          <OfflineBanner message="The countdown waits until you’re connected." />
          {isOnline && activation.error && (
            <Banner tone="error" message={getStartErrorMessage(activation.error)} />
          )}
          <View style={styles.countdownRow}>
            <Countdown
              durationSeconds={BRIEFING_SECONDS}
              isRunning={isOnline && isFocused && !isPaused && !activation.isError}
              onComplete={startConversation}
            />
            <IconButton
              variant="secondary"
              icon={isPaused ? Play : Pause}
              label={isPaused ? 'Resume countdown' : 'Pause countdown'}
              onPress={() => setIsPaused(!isPaused)}
            />
          </View>
          <Button
            label={activation.isError ? 'Retry' : 'Skip to the conversation'}
            disabled={!isOnline}
            isLoading={activation.isPending}
            onPress={startConversation}
          />
        </>
      }
    >
      <BriefingDetails scenario={scenario} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdownRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
