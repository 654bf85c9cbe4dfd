import type { PortraitParameters } from '@coach/domain/scenario';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { Expression } from './expressions.ts';

const LINE_COLOR = '#241713';
const LIP_COLOR = '#451512';
const BLUSH_COLOR = '#D9483B';

interface FacialFeaturesProps {
  parameters: PortraitParameters;
  expression: Expression;
}

/** One eye with its brow and cheek, centred on the pupil. `side` is -1 on the left of the image. */
function Eye({ parameters, expression, side }: FacialFeaturesProps & { side: -1 | 1 }): ReactElement {
  const { eyeOpenness, gazeX, gazeY } = expression;
  const browY = -6 + (side === 1 ? expression.browAsymmetry : 0);
  const innerY = browY + expression.innerBrowOffset;
  const outerY = browY + expression.outerBrowOffset + 0.4;
  const browPath = `M${-3.8 * side} ${innerY}Q${side} ${(innerY + outerY) / 2 - 1.6} ${4.6 * side} ${outerY}`;
  const upperLidPath = `M-3.9 0.4Q0 ${eyeOpenness === 0 ? 3 : -4.6 * eyeOpenness} 3.9 0.4`;
  const outlinePath = `${upperLidPath}Q0 4 -3.9 0.4Z`;

  return (
    <G transform={`translate(${50 + 8.2 * side} 47.5)`}>
      {eyeOpenness > 0 && (
        <>
          <Path d={outlinePath} fill="#FFFFFF" />
          <Circle cx={gazeX} cy={gazeY - 0.1} r={2.05} fill={LINE_COLOR} />
          <Circle cx={gazeX + 0.7} cy={gazeY - 0.8} r={0.55} fill="#FFFFFF" />
          {/* Masks the part of the iris outside the eyelids. */}
          <Path d={`M-4.5 -3.8H4.5V3.6H-4.5Z${outlinePath}`} fillRule="evenodd" fill={parameters.skinColor} />
        </>
      )}
      <Path d={upperLidPath} stroke={LINE_COLOR} strokeWidth={0.95} />
      <Path
        d={browPath}
        stroke={parameters.hairStyle === 'headscarf' ? LINE_COLOR : parameters.hairColor}
        strokeWidth={1.7}
      />
      <Path d={browPath} stroke={LINE_COLOR} strokeOpacity={0.4} strokeWidth={1.7} />
      <Ellipse
        cx={3 * side}
        cy={7.6}
        rx={3.8}
        ry={2.5}
        fill={BLUSH_COLOR}
        opacity={expression.blushOpacity}
      />
    </G>
  );
}

function Mouth({ expression }: { expression: Expression }): ReactElement {
  const { mouthHalfWidth: halfWidth, mouthCurve: curve, mouthOpening: opening, mouthSkew: skew } = expression;
  const upperLipPath = `M${-halfWidth} ${-skew}Q0 ${curve} ${halfWidth} ${skew}`;

  function getOpenPath(depth: number): string {
    const controlY = (curve * 2) / 3 + depth;
    return `${upperLipPath}C${halfWidth * 0.7} ${controlY} ${-halfWidth * 0.7} ${controlY} ${-halfWidth} ${-skew}Z`;
  }

  return (
    <G transform={`translate(50 ${63 - curve / 3 - opening / 5})`}>
      {opening > 0 && <Path d={getOpenPath(opening)} fill={LIP_COLOR} />}
      {opening > 0 && <Path d={getOpenPath(Math.min(opening, halfWidth / 2))} fill="#FFFFFF" />}
      <Path
        d={opening > 0 ? getOpenPath(opening) : upperLipPath}
        stroke={LIP_COLOR}
        strokeWidth={opening > 0 ? 0.9 : 1.5}
      />
    </G>
  );
}

export function FacialFeatures(props: FacialFeaturesProps): ReactElement {
  return (
    <>
      <Eye {...props} side={-1} />
      <Eye {...props} side={1} />
      <Path d="M47.4 55.4Q50 57.6 52.6 55.4" stroke={LINE_COLOR} strokeOpacity={0.35} strokeWidth={1.2} />
      <Mouth expression={props.expression} />
    </>
  );
}
