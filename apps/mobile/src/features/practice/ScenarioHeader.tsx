import type { PortraitParameters } from '@coach/domain/scenario';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portrait } from '../../components/Portrait.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useLayoutClass } from '../../ui/useLayoutClass.ts';

/** The longest word of any title still fits a 320-point screen. */
const MAX_TITLE_FONT_SCALE = 1.6;

interface ScenarioHeaderProps {
  portrait: PortraitParameters;
  title: string;
  description: string;
}

export function ScenarioHeader({ portrait, title, description }: ScenarioHeaderProps): ReactElement {
  const { isNarrow, isLargeText } = useLayoutClass();
  return (
    <View style={[styles.header, !isLargeText && styles.row]}>
      <Portrait parameters={portrait} size={isNarrow ? 56 : 80} />
      <View style={[styles.body, !isLargeText && styles.fill]}>
        <Text
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { gap: spacing.xs },
  fill: { flex: 1 },
});
