import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from './haptics.ts';

export function createNativeHaptics(): Haptics {
  return { playImpact: () => void impactAsync(ImpactFeedbackStyle.Light) };
}
