import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages.ts';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import type { TabScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ErrorState, LoadingState } from '../../ui/StateViews.tsx';
import { groupScenarios } from './groupScenarios.ts';
import { QuotaSummary } from './QuotaSummary.tsx';
import { ResumeCard } from './ResumeCard.tsx';
import { ScenarioSection } from './ScenarioSection.tsx';
import { usePracticeAccess } from './usePracticeAccess.ts';

export function PracticeScreen({ navigation }: TabScreenProps<'Practice'>): ReactElement {
  const { access, error, refreshAccess } = usePracticeAccess();
  const session = access?.resumableSession;
  return (
    <Screen hasTabBar title={'What do you need to\u00A0say?'}>
      {access?.tier === 'free' && <QuotaSummary quota={access.quota} />}
      <OfflineBanner message="You can look around, and start a session once you’re connected." />
      {session && (
        <ResumeCard
          session={session}
          onPress={() => navigation.navigate('Conversation', { sessionId: session.id })}
        />
      )}
      {access && groupScenarios(access).map((group) => <ScenarioSection key={group.title} {...group} />)}
      {!access && error && <ErrorState message={getErrorMessage(error)} onRetry={refreshAccess} />}
      {!access && !error && <LoadingState label="Loading your situations" />}
    </Screen>
  );
}
