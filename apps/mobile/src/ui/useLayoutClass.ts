import { useWindowDimensions } from 'react-native';

/** Window widths at a font scale of 1. */
const NARROW_WIDTH = 360;
const LARGE_TEXT_WIDTH = 290;

interface LayoutClass {
  /** A small phone, or enlarged text. */
  isNarrow: boolean;
  /** Text needs the full width, so nothing sits beside it. Implies `isNarrow`. */
  isLargeText: boolean;
}

export function useLayoutClass(): LayoutClass {
  const { width, fontScale } = useWindowDimensions();
  return { isNarrow: width < NARROW_WIDTH * fontScale, isLargeText: width < LARGE_TEXT_WIDTH * fontScale };
}
