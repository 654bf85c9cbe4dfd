import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { useLayoutClass } from '../../ui/useLayoutClass.ts';
import { bubbleStyles } from './bubbleStyles.ts';

export const UserBubble = memo(function UserBubble({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useLayoutClass();
  return (
    <View
      accessible
      role="article"
      aria-label={`You: ${text}`}
      style={[
        bubbleStyles.bubble,
        isNarrow && bubbleStyles.wide,
        bubbleStyles.user,
        { backgroundColor: colors.primary, borderColor: colors.primary },
      ]}
    >
      <Text color="onPrimary">{text}</Text>
    </View>
  );
});
