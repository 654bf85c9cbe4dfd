import type { PrepCard } from '@coach/domain/scorecard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/Button.tsx';
import { ListGroup } from '../../ui/ListGroup.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useToast } from '../../ui/Toast.tsx';
import { formatPrepCard } from './formatPrepCard.ts';

function PrepCardEntry({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.entry}>
      <Text role="heading" variant="footnoteStrong" color="primary">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PrepCardView({ title, prepCard }: { title: string; prepCard: PrepCard }): ReactElement {
  const { textSharer } = useServices();
  const showToast = useToast();

  function copyCard(): void {
    textSharer.copyText(formatPrepCard(title, prepCard)).then(
      () => showToast('Prep card copied'),
      () => showToast('That didn’t copy. Try Share instead.'),
    );
  }

  function shareCard(): void {
    textSharer
      .shareText(formatPrepCard(title, prepCard))
      .catch(() => showToast('That wasn’t shared. Try Copy instead.'));
  }

  return (
    <>
      <Text variant="caption" color="textMuted">
        Your lines for the real conversation.
      </Text>
      <ListGroup>
        <PrepCardEntry title="Open with">
          <Text variant="quote">“{prepCard.openingLine}”</Text>
        </PrepCardEntry>
        <PrepCardEntry title="Bottom line">
          <Text variant="bodyStrong">{prepCard.bottomLine}</Text>
        </PrepCardEntry>
        {prepCard.pushbacks.map(({ pushback, answer, isOwnAnswer }, index) => (
          <PrepCardEntry key={index} title="If you hear">
            <Text color="textMuted">“{pushback}”</Text>
            <Text variant="quote">“{answer}”</Text>
            <Text variant="footnote" color="textMuted">
              {isOwnAnswer ? 'Your own answer, and it held' : 'A suggested answer'}
            </Text>
          </PrepCardEntry>
        ))}
        <PrepCardEntry title="Next step">
          <Text>{prepCard.nextStep}</Text>
        </PrepCardEntry>
      </ListGroup>
      <View style={styles.actions}>
        <Button variant="secondary" icon={Copy} label="Copy" onPress={copyCard} style={styles.action} />
        <Button variant="secondary" icon={Share} label="Share" onPress={shareCard} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs, padding: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
