import type { Turn } from '@coach/domain/session';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BubbleNote } from '../../components/transcript/BubbleNote.tsx';
import { TurnBubble } from '../../components/transcript/TurnBubble.tsx';
import { UserBubble } from '../../components/transcript/UserBubble.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';
import type { ConversationProps } from './ConversationLoader.tsx';
import { useConversationField } from './state/useConversationField.ts';
import { TypingIndicator } from './TypingIndicator.tsx';

interface ChatProps extends ConversationProps {
  onReport: (turn: Turn) => void;
  /** Notices and hints. They follow the last bubble and scroll with it, so they never cover the composer. */
  children: ReactNode;
}

/** A session has at most 31 turns, so the list is not virtualised. */
export function Chat({
  controller,
  state: { turns },
  scenario,
  onReport,
  children,
}: ChatProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const heldMessage = useConversationField(controller, 'heldMessage');
  const deliveryStatus = useConversationField(controller, 'deliveryStatus');
  const isAwaitingReply = heldMessage !== null && deliveryStatus === 'sending';
  const characterName = scenario.character.name;
  const lastReply = turns.at(-1);
  useAnnouncement(lastReply && `${characterName}: ${lastReply.text}`);

  function scrollToEnd(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="log"
      aria-label="Conversation"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
    >
      <Text variant="footnote" color="textMuted" align="center" style={styles.introduction}>
        {characterName} is fictional, and replies are generated automatically. Press and hold one to report
        it.
      </Text>
      {turns.map((turn) => (
        <TurnBubble key={turn.id} turn={turn} characterName={characterName} onReport={onReport} />
      ))}
      {heldMessage && (
        <View>
          <UserBubble text={heldMessage.text} />
          {deliveryStatus !== 'sending' && (
            <BubbleNote icon={Clock} color="textMuted" label="Waiting to send" />
          )}
        </View>
      )}
      {isAwaitingReply && <TypingIndicator characterName={characterName} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  // The automatic margin anchors a short conversation to the composer.
  introduction: { marginBottom: 'auto', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
