import type { Emotion } from '@coach/domain/reply';

/** Lengths are in the portrait's 100-unit view box; positive y points down. */
export interface Expression {
  innerBrowOffset: number;
  outerBrowOffset: number;
  /** Added to one brow only. */
  browAsymmetry: number;
  /** Multiplier of the upper eyelid's height. */
  eyeOpenness: number;
  gazeX: number;
  gazeY: number;
  mouthHalfWidth: number;
  /** Positive for a smile. */
  mouthCurve: number;
  mouthOpening: number;
  mouthSkew: number;
  blushOpacity: number;
  headTiltDegrees: number;
}

const NEUTRAL_EXPRESSION: Expression = {
  innerBrowOffset: 0,
  outerBrowOffset: 0,
  browAsymmetry: 0,
  eyeOpenness: 1,
  gazeX: 0,
  gazeY: 0,
  mouthHalfWidth: 5.2,
  mouthCurve: 2.2,
  mouthOpening: 0,
  mouthSkew: 0,
  blushOpacity: 0.12,
  headTiltDegrees: 0,
};

const EXPRESSION_OVERRIDES: Record<Emotion, Partial<Expression>> = {
  neutral: {},
  hopeful: {
    innerBrowOffset: -2.4,
    outerBrowOffset: -0.8,
    eyeOpenness: 1.2,
    mouthCurve: 3.6,
    headTiltDegrees: 4,
  },
  cheerful: {
    innerBrowOffset: -1.4,
    outerBrowOffset: -1.4,
    mouthHalfWidth: 7,
    mouthCurve: 1.8,
    mouthOpening: 7,
    blushOpacity: 0.22,
  },
  pleased: { outerBrowOffset: -0.8, eyeOpenness: 0.75, mouthHalfWidth: 6.6, mouthCurve: 5, mouthSkew: -0.6 },
  warm: {
    innerBrowOffset: -1,
    eyeOpenness: 0.85,
    mouthHalfWidth: 6,
    mouthCurve: 4.2,
    blushOpacity: 0.26,
    headTiltDegrees: -4,
  },
  relieved: { innerBrowOffset: -2, outerBrowOffset: 0.4, eyeOpenness: 0, mouthCurve: 3.6 },
  thoughtful: {
    browAsymmetry: -1,
    gazeX: 1.3,
    gazeY: -0.8,
    mouthHalfWidth: 3.8,
    mouthCurve: 0,
    mouthSkew: -0.5,
    headTiltDegrees: -3,
  },
  puzzled: {
    innerBrowOffset: 0.8,
    outerBrowOffset: 0.4,
    browAsymmetry: -3.4,
    mouthHalfWidth: 4,
    mouthCurve: -1.2,
    mouthSkew: 1,
    headTiltDegrees: 6,
  },
  surprised: {
    innerBrowOffset: -3.2,
    outerBrowOffset: -2.6,
    eyeOpenness: 1.5,
    mouthHalfWidth: 2.8,
    mouthCurve: -3.6,
    mouthOpening: 7,
  },
  guarded: {
    innerBrowOffset: 1.2,
    outerBrowOffset: 0.4,
    eyeOpenness: 0.6,
    gazeX: -1.2,
    mouthHalfWidth: 4.4,
    mouthCurve: 0,
  },
  defensive: {
    innerBrowOffset: 1.6,
    outerBrowOffset: -1.6,
    mouthHalfWidth: 4.6,
    mouthCurve: -1.8,
    headTiltDegrees: -3,
  },
  impatient: { innerBrowOffset: 1.4, browAsymmetry: -1.8, eyeOpenness: 0.5, mouthCurve: -0.6, mouthSkew: 1 },
  angry: {
    innerBrowOffset: 3.2,
    outerBrowOffset: -1.8,
    eyeOpenness: 0.7,
    mouthCurve: -3.6,
    mouthOpening: 2.6,
    blushOpacity: 0.3,
  },
  anxious: {
    innerBrowOffset: -3,
    outerBrowOffset: 0.4,
    eyeOpenness: 1.3,
    gazeX: -0.8,
    mouthHalfWidth: 4.6,
    mouthCurve: -2,
    mouthOpening: 2.2,
  },
  embarrassed: {
    innerBrowOffset: -1.8,
    outerBrowOffset: 0.6,
    eyeOpenness: 0.75,
    gazeX: 1.4,
    gazeY: 0.7,
    mouthHalfWidth: 4,
    mouthSkew: 0.8,
    blushOpacity: 0.45,
    headTiltDegrees: 4,
  },
  hurt: {
    innerBrowOffset: -2.8,
    outerBrowOffset: 1.4,
    eyeOpenness: 0.9,
    mouthHalfWidth: 4.6,
    mouthCurve: -3.6,
  },
  withdrawn: {
    outerBrowOffset: 1,
    eyeOpenness: 0.4,
    gazeX: -1.2,
    gazeY: 0.9,
    mouthHalfWidth: 3.6,
    mouthCurve: -0.6,
    headTiltDegrees: -5,
  },
  resigned: {
    innerBrowOffset: -1.6,
    outerBrowOffset: 1,
    eyeOpenness: 0.45,
    gazeY: 0.5,
    mouthCurve: -1.2,
    mouthSkew: -0.6,
    headTiltDegrees: 3,
  },
};

export function getExpression(emotion: Emotion): Expression {
  return { ...NEUTRAL_EXPRESSION, ...EXPRESSION_OVERRIDES[emotion] };
}
