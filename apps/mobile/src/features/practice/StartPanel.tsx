import { findAccessDenial } from '@coach/domain/access';
import type { SessionSetup } from '@coach/domain/session';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid';
import type { ReactElement } from 'react';
import { useCreateSessionMutation } from '../../api/sessions.ts';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { useIsOnline } from '../../services/useIsOnline.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { formatResetTime } from './formatResetTime.ts';
import { getStartErrorMessage } from './startErrors.ts';
import { usePracticeAccess } from './usePracticeAccess.ts';
import type { VoiceAccess } from './useVoiceAccess.ts';

interface StartPanelProps {
  setup: SessionSetup;
  voiceAccess: VoiceAccess;
}

/** The Start button, with the one notice that matters most above it. */
export function StartPanel({ setup, voiceAccess }: StartPanelProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { access } = usePracticeAccess();
  const createSession = useCreateSessionMutation();
  const denial = access && findAccessDenial(access, setup);

  function startSession(): void {
    const sessionId = nanoid();
    createSession.mutate(
      { id: sessionId, ...setup },
      {
        onSuccess: () => navigation.navigate('Briefing', { sessionId, scenarioId: setup.scenarioId }),
      },
    );
  }

  function renderNotice(): ReactElement | null {
    const upgradeButton = (
      <Button
        label="See Pro"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Paywall')}
      />
    );
    if (!isOnline) return <OfflineBanner message="Reconnect to start this session." />;
    if (access && denial === 'quota_exhausted') {
      return (
        <Banner
          title="You’ve used this month’s free sessions"
          message={`They reset on ${formatResetTime(access.quota.resetsAt)}.`}
        >
          {upgradeButton}
        </Banner>
      );
    }
    if (denial) return <Banner message="This situation isn’t free this week.">{upgradeButton}</Banner>;
    if (createSession.error)
      return <Banner tone="error" message={getStartErrorMessage(createSession.error)} />;
    if (voiceAccess.failureMessage) return <Banner tone="warning" message={voiceAccess.failureMessage} />;
    if (access?.resumableSession?.status === 'active')
      return <Banner message="Starting this wraps up your unfinished conversation." />;
    return null;
  }

  return (
    <>
      {renderNotice()}
      <Text variant="footnote" color="textMuted" align="center">
        Don’t use real names or identifying details.
      </Text>
      <Button
        label="Start"
        disabled={voiceAccess.isRequesting || !isOnline || denial !== null}
        isLoading={createSession.isPending}
        onPress={startSession}
      />
    </>
  );
}
