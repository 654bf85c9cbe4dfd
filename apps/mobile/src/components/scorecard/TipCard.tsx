import type { PortraitParameters } from '@coach/domain/scenario';
import type { TipDetail } from '@coach/domain/scorecard';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, useTheme } from '../../ui/theme.ts';
import { Portrait } from '../Portrait.tsx';
import { CharacterBubble } from '../transcript/CharacterBubble.tsx';
import { UserBubble } from '../transcript/UserBubble.tsx';

interface TipCardProps {
  tip: TipDetail;
  characterName: string;
  portrait?: PortraitParameters;
}

export function TipCard({ tip, characterName, portrait }: TipCardProps): ReactElement {
  const { colors } = useTheme();
  const [isDemonstrationOpen, setIsDemonstrationOpen] = useState(false);
  const { precedingLine, reply, emotion } = tip.demonstration;

  return (
    <Card tone="primaryContainer" style={styles.card}>
      <Text role="heading" variant="label" color="primary">
        {tip.kind === 'challenge' ? 'Your next challenge' : 'Try next time'}
      </Text>
      <Text variant="bodyStrong">{tip.rule}</Text>
      <Text variant="caption" color="textMuted">
        You said “{tip.userLine}”
      </Text>
      <View style={[styles.betterLine, { borderColor: colors.primary }]}>
        <Text variant="quote">“{tip.betterLine}”</Text>
      </View>
      <Button
        variant="text"
        size="small"
        icon={Play}
        label={`See how ${characterName} would reply`}
        onPress={() => setIsDemonstrationOpen(true)}
        style={styles.demonstrationButton}
      />
      <Sheet
        visible={isDemonstrationOpen}
        title="If you had said this"
        onClose={() => setIsDemonstrationOpen(false)}
      >
        <CharacterBubble characterName={characterName} text={precedingLine} />
        <UserBubble text={tip.betterLine} />
        <CharacterBubble characterName={characterName} text={reply} />
        <View style={styles.reaction}>
          {portrait && <Portrait parameters={portrait} emotion={emotion} size={44} />}
          <Text variant="caption" color="textMuted" style={styles.reactionText}>
            {characterName} is {emotion}. This is your conversation replayed, with that one line changed.
          </Text>
        </View>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  betterLine: { borderLeftWidth: 2, paddingLeft: spacing.md, marginTop: spacing.sm },
  demonstrationButton: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
  reaction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: spacing.sm },
  reactionText: { flex: 1 },
});
