import { playableScenarios } from '@coach/catalog/public';
import type { CreativeId } from '@coach/domain/adReport';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { ARTWORK_GRID_SIZE, type ArtworkProps } from './artwork/artworkProps.ts';
import { ProgressArtwork } from './artwork/ProgressArtwork.tsx';
import { ScenariosArtwork } from './artwork/ScenariosArtwork.tsx';
import { VoiceArtwork } from './artwork/VoiceArtwork.tsx';

const MAX_ARTWORK_HEIGHT_RATIO = 0.28;

const CREATIVES: Record<
  CreativeId,
  { Artwork: ComponentType<ArtworkProps>; headline: string; body: string }
> = {
  scenarios: {
    Artwork: ScenariosArtwork,
    headline: 'Some talks can’t wait for next week',
    body: `Pro opens all ${playableScenarios.length} situations, as often as you need them.`,
  },
  voice: {
    Artwork: VoiceArtwork,
    headline: 'It sounds different out\u00A0loud',
    body: 'With Pro you speak your lines and hear the answer, before it counts.',
  },
  progress: {
    Artwork: ProgressArtwork,
    headline: 'See what’s getting\u00A0easier',
    body: 'Pro keeps every scorecard and shows you what to work on next.',
  },
};

export function Creative({ creativeId }: { creativeId: CreativeId }): ReactElement {
  const { height } = useWindowDimensions();
  const { Artwork, headline, body } = CREATIVES[creativeId];
  return (
    <View style={styles.creative}>
      <View aria-hidden style={styles.artwork}>
        <Artwork size={Math.min(ARTWORK_GRID_SIZE, MAX_ARTWORK_HEIGHT_RATIO * height)} />
      </View>
      <Text variant="label" color="primary" align="center">
        Conversation Practice Coach Pro
      </Text>
      <Text role="heading" variant="display" align="center">
        {headline}
      </Text>
      <Text color="textMuted" align="center">
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  creative: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  artwork: { alignSelf: 'center', marginBottom: spacing.lg },
});
