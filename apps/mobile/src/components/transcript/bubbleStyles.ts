import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../ui/theme.ts';

const TAIL_RADIUS = 5;

export const bubbleStyles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    gap: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  wide: { maxWidth: '94%' },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  character: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS },
});
