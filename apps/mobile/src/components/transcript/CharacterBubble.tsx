import { splitReplySegments } from '@coach/domain/reply';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { getControlOpacity, useTheme } from '../../ui/theme.ts';
import { useLayoutClass } from '../../ui/useLayoutClass.ts';
import { bubbleStyles } from './bubbleStyles.ts';

const REPORT_ACTIONS = [{ name: 'report', label: 'Report this reply' }];

interface CharacterBubbleProps {
  characterName: string;
  text: string;
  /** Called on a long press, and on the equivalent accessibility action. */
  onReport?: () => void;
}

export function CharacterBubble({ characterName, text, onReport }: CharacterBubbleProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useLayoutClass();
  const segments = splitReplySegments(text);
  const isSilent = segments.every(({ kind }) => kind === 'stageDirection');

  return (
    <Pressable
      role="article"
      aria-label={`${characterName}: ${text}`}
      accessibilityActions={onReport && REPORT_ACTIONS}
      onAccessibilityAction={onReport}
      onLongPress={onReport}
      style={({ pressed }) => [
        bubbleStyles.bubble,
        isNarrow && bubbleStyles.wide,
        bubbleStyles.character,
        isSilent
          ? [styles.silent, { borderColor: colors.outline }]
          : { backgroundColor: colors.surface, borderColor: colors.border },
        onReport && { opacity: getControlOpacity(pressed) },
      ]}
    >
      {segments.map((segment, index) =>
        segment.kind === 'speech' ? (
          <Text key={index}>{segment.text}</Text>
        ) : (
          <Text key={index} variant="caption" color="textMuted">
            ({segment.text})
          </Text>
        ),
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  silent: { borderStyle: 'dashed' },
});
