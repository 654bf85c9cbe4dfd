import type { PortraitParameters } from '@coach/domain/scenario';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card.tsx';
import { Text } from '../ui/Text.tsx';
import { spacing } from '../ui/theme.ts';
import { useLayoutClass } from '../ui/useLayoutClass.ts';
import { Portrait } from './Portrait.tsx';

const NARROW_PORTRAIT_SIZE = 44;
/** The longest word of any title still fits a 320-point screen. */
const MAX_TITLE_FONT_SCALE = 1.85;

interface PortraitCardProps extends ComponentProps<typeof Card> {
  portrait: PortraitParameters | undefined;
  portraitSize: number;
  title: string;
  trailing: ReactNode;
}

/** A row of portrait, text and `trailing`. With large text, the text moves below the other two. */
export function PortraitCard({
  portrait,
  portraitSize,
  title,
  trailing,
  children,
  style,
  ...cardProps
}: PortraitCardProps): ReactElement {
  const { isNarrow, isLargeText } = useLayoutClass();
  const body = (
    <View style={[styles.body, !isLargeText && styles.fill]}>
      <Text
        variant="bodyStrong"
        color={cardProps.tone === 'primary' ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {title}
      </Text>
      {children}
    </View>
  );
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      <View style={styles.row}>
        {portrait && <Portrait parameters={portrait} size={isNarrow ? NARROW_PORTRAIT_SIZE : portraitSize} />}
        {!isLargeText && body}
        {trailing}
      </View>
      {isLargeText && body}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  body: { gap: 2 },
  fill: { flex: 1 },
});
