import type { Session } from '@coach/domain/session';
import { canRewind } from '@coach/domain/sessionRules';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { spacing } from '../../ui/theme.ts';

interface ConversationActionsProps {
  session: Session;
  /** A message or a rewind is waiting for the server. */
  isBusy: boolean;
  isRewinding: boolean;
  onRewind: () => void;
  onToggleHint: () => void;
}

export function ConversationActions({
  session,
  isBusy,
  isRewinding,
  onRewind,
  onToggleHint,
}: ConversationActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <Button
        label="Rewind"
        icon={Undo2}
        variant="secondary"
        size="small"
        disabled={isBusy || !canRewind(session)}
        isLoading={isRewinding}
        onPress={onRewind}
      />
      <Button
        label="I’m stuck"
        icon={Lightbulb}
        variant="secondary"
        size="small"
        disabled={isBusy}
        onPress={onToggleHint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
