import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../../ui/theme.ts';
import { ARTWORK_VIEW_BOX, type ArtworkProps } from './artworkProps.ts';

/** From the microphone outwards, mirrored on both sides. */
const BAR_HEIGHTS = [40, 76, 30, 54, 14];
const WAVEFORM_PATH = BAR_HEIGHTS.flatMap((height, index) =>
  [-1, 1].map((direction) => `M${140 + direction * (68 + 14 * index)} ${140 - height / 2}v${height}`),
).join('');

export function VoiceArtwork({ size }: ArtworkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={ARTWORK_VIEW_BOX}>
      {[138, 104, 74].map((radius) => (
        <Circle key={radius} cx={140} cy={140} r={radius} fill={colors.firmness} opacity={0.09} />
      ))}
      <Path d={WAVEFORM_PATH} stroke={colors.firmness} strokeWidth={7} strokeLinecap="round" />
      <Circle cx={140} cy={140} r={52} fill={colors.firmness} />
      <Rect x={129} y={110} width={22} height={38} rx={11} fill={colors.background} />
      <Path
        d="M119 136a21 21 0 0 0 42 0M140 158v11"
        fill="none"
        stroke={colors.background}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
