import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../../ui/theme.ts';
import { ARTWORK_VIEW_BOX, type ArtworkProps } from './artworkProps.ts';

const TREND_PATH = 'M42 146L72 130L102 136L132 106L162 100L196 68';
const SEGMENT_INDEXES = [0, 1, 2, 3, 4];
const MARKS = [
  { axis: 'clarity', mark: 5 },
  { axis: 'empathy', mark: 4 },
  { axis: 'firmness', mark: 3 },
  { axis: 'outcome', mark: 4 },
] as const;

export function ProgressArtwork({ size }: ArtworkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={ARTWORK_VIEW_BOX}>
      <Circle cx={140} cy={140} r={132} fill={colors.clarity} opacity={0.14} />
      <G transform="rotate(-5 120 106)">
        <Rect x={20} y={40} width={200} height={132} rx={20} fill={colors.primary} />
        <Path d="M42 68H198M42 108H198M42 148H198" stroke={colors.onPrimary} opacity={0.2} />
        <Path
          d={TREND_PATH}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={196} cy={68} r={8} fill={colors.onPrimary} />
      </G>
      <G transform="rotate(4 180 196)">
        <Rect x={98} y={144} width={164} height={104} rx={18} fill={colors.surface} stroke={colors.border} />
        {MARKS.flatMap(({ axis, mark }, rowIndex) =>
          SEGMENT_INDEXES.map((index) => (
            <Rect
              key={`${axis}${index}`}
              x={114 + 27 * index}
              y={162 + 20 * rowIndex}
              width={24}
              height={8}
              rx={4}
              fill={index < mark ? colors[axis] : colors.border}
            />
          )),
        )}
      </G>
    </Svg>
  );
}
