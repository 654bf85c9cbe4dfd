import { findScenario } from '@coach/catalog/public';
import type { Scenario } from '@coach/domain/scenario';
import type { SessionState } from '@coach/domain/session';
import { useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ComponentType, ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages.ts';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState, ErrorState, LoadingState } from '../../ui/StateViews.tsx';
import { useConversationController } from './ConversationProvider.tsx';
import { ReturnHomeButton } from './ReturnHomeButton.tsx';
import type { ConversationController } from './state/conversationController.ts';
import { useConversationField } from './state/useConversationField.ts';

export interface ConversationProps {
  controller: ConversationController;
  state: SessionState;
  scenario: Scenario;
}

interface ConversationLoaderProps {
  sessionId: string;
  component: ComponentType<ConversationProps>;
}

/** Renders `component` from the phone's copy of the session, which it refreshes from the server. */
export function ConversationLoader({
  sessionId,
  component: Component,
}: ConversationLoaderProps): ReactElement {
  const controller = useConversationController(sessionId);
  const lifecycle = useConversationField(controller, 'lifecycle');
  const state = useConversationField(controller, 'state');
  const scenario = state && findScenario(state.session.scenarioId);
  const { error, refetch } = useQuery({
    queryKey: ['conversations', 'refresh', sessionId],
    queryFn: () => controller.refreshState().then(() => null),
  });

  if (state && scenario) return <Component controller={controller} state={state} scenario={scenario} />;

  function renderPlaceholder(): ReactElement {
    if (lifecycle === 'discarded') {
      return (
        <EmptyState
          icon={MessageSquareOff}
          title="This conversation has ended"
          message="It’s no longer stored. You can start a new one from Practice."
        />
      );
    }
    if (state)
      return (
        <EmptyState
          icon={Download}
          title="Update the app"
          message="This situation needs a newer version of the app."
        />
      );
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
    return <LoadingState label="Opening your conversation" />;
  }

  // Reading the local copy takes a few milliseconds, which is too short for a spinner.
  if (lifecycle === 'restoring') return <Screen>{null}</Screen>;
  return <Screen footer={<ReturnHomeButton variant="secondary" />}>{renderPlaceholder()}</Screen>;
}
