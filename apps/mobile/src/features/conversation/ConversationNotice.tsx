import { canSendMessage } from '@coach/domain/sessionRules';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { type ErrorMessages, getErrorMessage } from '../../api/errorMessages.ts';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import type { ConversationProps } from './ConversationLoader.tsx';
import type { ConversationProblem } from './state/conversationController.ts';
import { useConversationField } from './state/useConversationField.ts';

const REJECTION_MESSAGES: ErrorMessages = {
  version_conflict:
    'This conversation moved on somewhere else. Read the latest reply, then send your message again.',
  exchange_limit_reached: 'This conversation has used all its exchanges.',
  session_not_active: 'This conversation has already ended.',
  model_unavailable:
    'We couldn’t get a reply, and no exchange was counted. Send your message again in a moment.',
};

function ProblemBanner({ problem }: { problem: ConversationProblem }): ReactElement {
  switch (problem.kind) {
    case 'blocked':
      return (
        <Banner
          tone="warning"
          title="Reply unavailable, try rephrasing"
          message="That didn’t count as an exchange."
        />
      );
    case 'rejected':
      return (
        <Banner
          tone="error"
          title="That didn’t go through"
          message={getErrorMessage(problem.error, REJECTION_MESSAGES)}
        />
      );
    case 'storageFailed':
      return (
        <Banner
          tone="warning"
          title="This phone can’t save your draft"
          message="You can keep talking, but unsent text will be lost if you close the app."
        />
      );
  }
}

/** The one most urgent thing to say about the conversation, if there is any. */
export function ConversationNotice({
  controller,
  state,
  scenario,
  onWrapUp,
}: ConversationProps & { onWrapUp: () => void }): ReactElement {
  const navigation = useNavigation();
  const deliveryStatus = useConversationField(controller, 'deliveryStatus');
  const problem = useConversationField(controller, 'problem');

  if (deliveryStatus === 'stalled') {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title="Your message still hasn’t sent"
        message="We’ll keep trying, or you can wrap up without it. Support lines open offline too."
      >
        <Button label="Retry" size="small" onPress={controller.retryDelivery} />
        <Button label="Wrap up" variant="secondary" size="small" onPress={onWrapUp} />
        <Button
          label="Support lines"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('SupportLines')}
        />
      </Banner>
    );
  }
  if (problem) return <ProblemBanner problem={problem} />;
  if (state.isConcluded && canSendMessage(state.session) && !deliveryStatus) {
    return (
      <Banner
        icon={Flag}
        title="This is a natural place to stop"
        message={`See how it went, or keep talking to ${scenario.character.name}.`}
      >
        <Button label="See your scorecard" size="small" onPress={onWrapUp} />
      </Banner>
    );
  }
  return <OfflineBanner message="What you send will wait here until you’re back online." />;
}
