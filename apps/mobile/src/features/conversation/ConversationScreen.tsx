import type { Turn } from '@coach/domain/session';
import { canExtend, canSendMessage, hasEnded } from '@coach/domain/sessionRules';
import { type ReactElement, useCallback, useState } from 'react';
import { ReportSheet } from '../../components/ReportSheet.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { AutoFinishPanel } from './AutoFinishPanel.tsx';
import { Chat } from './Chat.tsx';
import { Composer } from './Composer.tsx';
import { ConversationActions } from './ConversationActions.tsx';
import { ConversationHeader } from './ConversationHeader.tsx';
import { ConversationLoader, type ConversationProps } from './ConversationLoader.tsx';
import { ConversationNotice } from './ConversationNotice.tsx';
import { HintCard } from './HintCard.tsx';
import { LimitPanel } from './LimitPanel.tsx';
import { useConversationField } from './state/useConversationField.ts';
import { useRedirect } from './useRedirect.ts';
import { useRewindMutation } from './useRewindMutation.ts';
import { useWrapUp } from './useWrapUp.tsx';
import { useReplySpeech } from './voice/useReplySpeech.ts';
import { useVoiceMode } from './voice/useVoiceMode.ts';

function Conversation(props: ConversationProps): ReactElement {
  const { controller, state, scenario } = props;
  const { session, turns, hint } = state;
  const lastReply = turns.at(-1);
  const { haptics } = useServices();
  const isMessageHeld = useConversationField(controller, 'heldMessage') !== null;
  const isWrapUpPending = useConversationField(controller, 'isWrapUpPending');
  const [reportedTurn, setReportedTurn] = useState<Turn | null>(null);
  // The hint belongs to one version of the session, so it closes with the next exchange or a rewind.
  const [hintVersion, setHintVersion] = useState<number | null>(null);
  const [isLastReplyRead, setIsLastReplyRead] = useState(hasEnded(session));
  const { isVoiceEnabled, voiceNotice, handleVoiceResult } = useVoiceMode(session);
  const rewind = useRewindMutation(controller);
  const { startWrapUp, wrapUpDialog } = useWrapUp(controller, state);

  const isHintOpen = hintVersion === session.version && !isMessageHeld;
  const isSpeaking = useReplySpeech(
    lastReply,
    scenario.character.voice,
    isVoiceEnabled && !isMessageHeld && !rewind.isPending && !isLastReplyRead,
  );
  const isFinished = hasEnded(session) && (isLastReplyRead || session.endReason !== 'limit');
  useRedirect(isWrapUpPending || isFinished, 'Scoring', session.id);

  const finishReading = useCallback(() => setIsLastReplyRead(true), []);
  const openReport = useCallback(
    (turn: Turn) => {
      haptics.playImpact();
      setReportedTurn(turn);
    },
    [haptics],
  );

  function renderFooter(): ReactElement {
    if (canExtend(session))
      return <LimitPanel controller={controller} exchangeLimit={session.exchangeLimit} />;
    if (!canSendMessage(session)) {
      return (
        <AutoFinishPanel
          unreadText={isVoiceEnabled ? '' : (lastReply?.text ?? '')}
          isPaused={isSpeaking || reportedTurn !== null}
          onFinish={finishReading}
        />
      );
    }
    const isBusy = isMessageHeld || rewind.isPending;
    return (
      <>
        <ConversationActions
          session={session}
          isBusy={isBusy}
          isRewinding={rewind.isPending}
          onRewind={rewind.mutate}
          onToggleHint={() => setHintVersion(isHintOpen ? null : session.version)}
        />
        <Composer
          controller={controller}
          isBusy={isBusy}
          isVoiceEnabled={isVoiceEnabled}
          onVoiceResult={handleVoiceResult}
        />
      </>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <ConversationHeader
          scenario={scenario}
          session={session}
          emotion={lastReply?.emotion ?? 'neutral'}
          onWrapUp={startWrapUp}
        />
      }
      footer={renderFooter()}
    >
      <Chat {...props} onReport={openReport}>
        {voiceNotice ? <Banner tone="warning" message={voiceNotice} /> : null}
        <ConversationNotice {...props} onWrapUp={startWrapUp} />
        {isHintOpen && hint && (
          <HintCard controller={controller} hint={hint} onClose={() => setHintVersion(null)} />
        )}
      </Chat>
      {wrapUpDialog}
      {reportedTurn && (
        <ReportSheet sessionId={session.id} turn={reportedTurn} onClose={() => setReportedTurn(null)} />
      )}
    </Screen>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  return <ConversationLoader sessionId={route.params.sessionId} component={Conversation} />;
}
