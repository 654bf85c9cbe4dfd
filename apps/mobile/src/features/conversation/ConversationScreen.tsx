import type { Turn } from '@coach/domain/session';
import { canExtend, canSendMessage, hasEnded } from '@coach/domain/sessionRules';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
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
import { useIsCompactLayout } from './useIsCompactLayout.ts';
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
  const inputRef = useRef<TextInput>(null);
  const isMessageHeld = useConversationField(controller, 'heldMessage') !== null;
  const isWrapUpPending = useConversationField(controller, 'isWrapUpPending');
  const [reportedTurn, setReportedTurn] = useState<Turn | null>(null);
  // The hint belongs to one version of the session, so it closes with the next exchange or a rewind.
  const [hintVersion, setHintVersion] = useState<number | null>(null);
  const [isLastReplyRead, setIsLastReplyRead] = useState(hasEnded(session));
  const { isVoiceEnabled, voiceNotice, handleVoiceResult } = useVoiceMode(session);
  const isCompactLayout = useIsCompactLayout();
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
        {!isCompactLayout && (
          <ConversationActions
            session={session}
            isBusy={isBusy}
            isRewinding={rewind.isPending}
            onRewind={rewind.mutate}
            onToggleHint={() => setHintVersion(isHintOpen ? null : session.version)}
          />
        )}
        <Composer
          inputRef={inputRef}
          controller={controller}
          isBusy={isBusy}
          hasTalkButton={isVoiceEnabled && !isCompactLayout}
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
          isCompact={isCompactLayout}
          onWrapUp={startWrapUp}
        />
      }
      footer={renderFooter()}
    >
      <Chat {...props} onReport={openReport}>
        {voiceNotice ? <Banner tone="warning" message={voiceNotice} /> : null}
        {rewind.data === session.version && !isMessageHeld && (
          <Banner icon={Undo2} message="Rewound. Try that line again." />
        )}
        <ConversationNotice {...props} onWrapUp={startWrapUp} />
        {isHintOpen && hint && (
          <HintCard
            controller={controller}
            hint={hint}
            onPhraseInserted={() => inputRef.current?.focus()}
            onClose={() => setHintVersion(null)}
          />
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
