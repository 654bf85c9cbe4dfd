import type { Emotion } from '@coach/domain/reply';
import type { PortraitParameters } from '@coach/domain/scenario';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';
import { getExpression } from './portraitParts/expressions.ts';
import { FacialFeatures } from './portraitParts/FacialFeatures.tsx';
import { HAIR_SHAPES } from './portraitParts/hairShapes.ts';

const FACE_PATH = 'M31 44C31 30 39 22 50 22C61 22 69 30 69 44C69 61 61 73 50 73C39 73 31 61 31 44Z';
const NECK_PATH = 'M42 64H58V76Q59 79 63 80L50 94L37 80Q41 79 42 76Z';
const NECK_SHADOW_PATH = 'M42 66H58V73Q50 80 42 74Z';
const SHOULDERS_PATH = 'M13 104C13 88 24 82 39 79Q50 92 61 79C76 82 87 88 87 104Z';
const COLLAR_PATH = 'M37.5 80.5Q50 95 62.5 80.5';
const BEARD_PATH = 'M31 47C31 66 39 76 50 76C61 76 69 66 69 47L67 48Q66 58 59 59Q50 55.5 41 59Q34 58 33 48Z';
const STUBBLE_PATH = 'M31.4 50C33 64 40 73 50 73C60 73 67 64 68.6 50Q66 59 59 59Q50 56 41 59Q34 59 31.4 50Z';
const MOUSTACHE_PATH = 'M50 58.2Q44 56.5 41.5 61.5Q46 61.5 50 60.3Q54 61.5 58.5 61.5Q56 56.5 50 58.2Z';
const GLASSES_COLOR = '#2B2A2E';
const EARRING_COLOR = '#E2B245';

interface PortraitProps {
  parameters: PortraitParameters;
  emotion?: Emotion;
  size: number;
}

/** Hidden from screen readers: callers show the character's name and emotion as text. */
export const Portrait = memo(function Portrait({
  parameters,
  emotion = 'neutral',
  size,
}: PortraitProps): ReactElement {
  const { backgroundColor, skinColor, hairColor, clothingColor, hairStyle, facialHair, accessory } =
    parameters;
  const { backPath, frontPath, highlightPath, coversEars } = HAIR_SHAPES[hairStyle];
  const expression = getExpression(emotion);
  const headTransform = `rotate(${expression.headTiltDegrees} 50 68)`;

  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden', backgroundColor }}
    >
      <Svg width={size} height={size} viewBox="4 4 92 92">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {backPath ? <Path d={backPath} fill={hairColor} transform={headTransform} /> : null}
          <Path d={NECK_PATH} fill={skinColor} />
          <Path d={NECK_SHADOW_PATH} fill="#000000" opacity={0.14} />
          <Path d={SHOULDERS_PATH} fill={clothingColor} />
          <Path d={COLLAR_PATH} stroke="#FFFFFF" strokeOpacity={0.2} strokeWidth={2} />
          <G transform={headTransform}>
            {!coversEars &&
              [30.6, 69.4].map((x) => <Ellipse key={x} cx={x} cy={50} rx={3} ry={4.6} fill={skinColor} />)}
            <Path d={FACE_PATH} fill={skinColor} />
            {facialHair === 'stubble' && <Path d={STUBBLE_PATH} fill={hairColor} opacity={0.25} />}
            {facialHair === 'beard' && (
              <>
                <Path d={BEARD_PATH} fill={hairColor} />
                <Ellipse cx={50} cy={63.4} rx={7} ry={3.2} fill={skinColor} />
              </>
            )}
            <FacialFeatures parameters={parameters} expression={expression} />
            {facialHair === 'moustache' && <Path d={MOUSTACHE_PATH} fill={hairColor} />}
            {frontPath ? <Path d={frontPath} fill={hairColor} fillRule="evenodd" /> : null}
            <Path d={highlightPath} stroke="#FFFFFF" strokeOpacity={0.17} strokeWidth={1.3} />
            {accessory === 'glasses' && (
              <G stroke={GLASSES_COLOR} strokeWidth={1.1}>
                {[35.4, 52].map((x) => (
                  <Rect key={x} x={x} y={43} width={12.6} height={9.6} rx={4} />
                ))}
                <Path d="M48 46.5Q50 45 52 46.5M35.4 46L31.5 45M64.6 46L68.5 45" />
              </G>
            )}
            {accessory === 'earrings' &&
              [30.4, 69.6].map((x) => (
                <Circle key={x} cx={x} cy={56.6} r={2.4} stroke={EARRING_COLOR} strokeWidth={1.3} />
              ))}
          </G>
        </G>
      </Svg>
    </View>
  );
});
