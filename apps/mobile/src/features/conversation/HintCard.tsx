import type { Hint } from '@coach/domain/reply';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';
import { appendText } from './state/appendText.ts';
import type { ConversationController } from './state/conversationController.ts';

interface HintCardProps {
  controller: ConversationController;
  hint: Hint;
  /** Called after an opening phrase, which the user has to complete, has gone into the draft. */
  onPhraseInserted: () => void;
  onClose: () => void;
}

/** Reveals the aim, then an opening phrase, then a full line. */
export function HintCard({ controller, hint, onPhraseInserted, onClose }: HintCardProps): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const openingWords = hint.openingPhrase.replace(/\s*(…|\.{3})$/, '');
  const steps = [
    { nextLabel: 'Help me start' },
    { quote: `${openingWords}…`, draftText: `${openingWords} `, nextLabel: 'Show a full line' },
    { quote: hint.fullLine, draftText: hint.fullLine },
  ];
  const { quote, draftText, nextLabel } = steps[stepIndex] ?? {};
  useAnnouncement(quote ?? hint.aim);

  /** The user's own words stay. A draft that only starts `text` is completed instead of repeated. */
  function insertIntoDraft(text: string): void {
    const { draft } = controller.getSnapshot();
    controller.setDraft(text.startsWith(draft.trim()) ? text : appendText(draft, text));
    if (nextLabel) onPhraseInserted();
    else onClose();
  }

  return (
    <View role="group" aria-label="Hint">
      <Card tone="primaryContainer">
        <Text variant="footnoteStrong" color="primary" style={styles.title}>
          Hint {stepIndex + 1} of {steps.length}
        </Text>
        <Text variant="bodyStrong">{hint.aim}</Text>
        {quote ? <Text variant="quote">“{quote}”</Text> : null}
        <View style={styles.actions}>
          {draftText ? (
            <Button label="Use this" size="small" onPress={() => insertIntoDraft(draftText)} />
          ) : null}
          {nextLabel ? (
            <Button
              label={nextLabel}
              variant="secondary"
              size="small"
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          ) : null}
        </View>
        <View style={styles.closeButton}>
          <IconButton icon={X} label="Close hint" onPress={onClose} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: spacing.xxxl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  closeButton: { position: 'absolute', top: 2, right: 2 },
});
