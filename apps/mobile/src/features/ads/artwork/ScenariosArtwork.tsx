import { playableScenarios } from '@coach/catalog/public';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { Portrait } from '../../../components/Portrait.tsx';
import { useTheme } from '../../../ui/theme.ts';
import { ARTWORK_GRID_SIZE, ARTWORK_VIEW_BOX, type ArtworkProps } from './artworkProps.ts';

const RING_RADIUS = 106;
const PORTRAIT_SIZE = 66;
const CAST = playableScenarios.slice(0, 8);
const BUBBLE_PATH =
  'M116 108H164A22 22 0 0 1 186 130V144A22 22 0 0 1 164 166H134L114 182V166A22 22 0 0 1 94 144V130A22 22 0 0 1 116 108Z';

export function ScenariosArtwork({ size }: ArtworkProps): ReactElement {
  const { colors } = useTheme();
  const scale = size / ARTWORK_GRID_SIZE;

  function getPosition(index: number): { left: number; top: number } {
    const angle = (2 * Math.PI * index) / CAST.length;
    const origin = (ARTWORK_GRID_SIZE - PORTRAIT_SIZE) / 2;
    return {
      left: scale * (origin + RING_RADIUS * Math.sin(angle)),
      top: scale * (origin - RING_RADIUS * Math.cos(angle)),
    };
  }

  return (
    <View>
      <Svg width={size} height={size} viewBox={ARTWORK_VIEW_BOX}>
        <Circle cx={140} cy={140} r={RING_RADIUS} fill={colors.primaryContainer} />
        <Path d={BUBBLE_PATH} fill={colors.primary} />
        {[120, 140, 160].map((x) => (
          <Circle key={x} cx={x} cy={137} r={6} fill={colors.onPrimary} />
        ))}
      </Svg>
      {CAST.map(({ id, character }, index) => (
        <View key={id} style={{ position: 'absolute', ...getPosition(index) }}>
          <Portrait parameters={character.portrait} size={scale * PORTRAIT_SIZE} />
        </View>
      ))}
    </View>
  );
}
