import type { Session } from '@coach/domain/session';
import { hasEnded } from '@coach/domain/sessionRules';
import { useNavigation } from '@react-navigation/native';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useEffect, useState } from 'react';
import { hasErrorCode } from '../../api/apiError.ts';
import { getErrorMessage } from '../../api/errorMessages.ts';
import { useScoringQuery } from '../../api/sessions.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useTier } from '../../services/billing/useEntitlement.ts';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState, ErrorState, LoadingState } from '../../ui/StateViews.tsx';
import { ConversationLoader, type ConversationProps } from './ConversationLoader.tsx';
import { ReturnHomeButton } from './ReturnHomeButton.tsx';
import { useConversationField } from './state/useConversationField.ts';
import { useRedirect } from './useRedirect.ts';

function ScoringFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  return (
    <Screen footer={<ReturnHomeButton variant="secondary" />}>
      {hasErrorCode(error, 'not_found') ? (
        <EmptyState
          icon={MessageSquareOff}
          title="Nothing to score"
          message="This conversation is no longer stored."
        />
      ) : (
        <ErrorState
          title="Scoring failed, retry"
          message={getErrorMessage(error, {
            scoring_failed: 'Your conversation is safe. Retry now, or come back to it from Practice.',
          })}
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}

/** Shows a free session's interstitial once `isScorable` is true. Returns true until the ad has closed. */
function useInterstitial(session: Session, isScorable: boolean): boolean {
  const { adProvider } = useServices();
  const tier = useTier();
  const [isAdPending, setIsAdPending] = useState(session.tier === 'free' && tier === 'free');

  useEffect(() => {
    if (isScorable && isAdPending) void adProvider.showInterstitial().then(() => setIsAdPending(false));
  }, [adProvider, isScorable, isAdPending]);

  return isAdPending;
}

/** Scoring and the ad wait for the wrap-up, whose safety check can still end in a crisis stop. */
function Scoring({ controller, state: { session }, scenario }: ConversationProps): ReactElement {
  const navigation = useNavigation();
  const isWrapUpPending = useConversationField(controller, 'isWrapUpPending');
  const deliveryStatus = useConversationField(controller, 'deliveryStatus');
  useRedirect(!isWrapUpPending && !hasEnded(session), 'Conversation', session.id);

  const isScorable = !deliveryStatus && (session.status === 'scoring' || session.status === 'scored');
  const isAdPending = useInterstitial(session, isScorable);
  // Scoring follows the ad, so a session whose ad is cut short stays in `scoring` and Practice still offers it.
  const { isSuccess, error, refetch } = useScoringQuery(session.id, isScorable && !isAdPending);
  useRedirect(isScorable && !isAdPending && isSuccess, 'Scorecard', session.id);

  if (deliveryStatus === 'held' || deliveryStatus === 'stalled') {
    return (
      <Screen footer={<ReturnHomeButton variant="secondary" />}>
        <EmptyState
          icon={WifiOff}
          title="Waiting for a connection"
          message="Your conversation is safe. We’ll wrap it up as soon as we can reach the server, even if you leave this screen."
        >
          <Button label="Retry" onPress={controller.retryDelivery} />
          <Button
            label="Support lines"
            variant="text"
            size="small"
            onPress={() => navigation.navigate('SupportLines')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (error) return <ScoringFailure error={error} onRetry={() => void refetch()} />;
  if (isScorable || deliveryStatus || !hasEnded(session)) {
    return (
      <Screen>
        <LoadingState label={`Scoring your conversation with ${scenario.character.name}`} />
      </Screen>
    );
  }
  return (
    <Screen footer={<ReturnHomeButton />}>
      <EmptyState
        icon={MessageSquareOff}
        title="Nothing to score"
        message="This session ended without a scorecard. Come back whenever you’re ready."
      />
    </Screen>
  );
}

export function ScoringScreen({ route }: ScreenProps<'Scoring'>): ReactElement {
  return <ConversationLoader sessionId={route.params.sessionId} component={Scoring} />;
}
