import { isDifficultyLocked, isModeLocked } from '@coach/domain/access';
import { DIFFICULTIES, type Difficulty } from '@coach/domain/difficulty';
import type { Tier } from '@coach/domain/entitlement';
import type { Mode } from '@coach/domain/session';
import { DIFFICULTY_LABELS } from '../../components/labels.ts';
import type { Option } from './OptionGroup.tsx';

const DIFFICULTY_DESCRIPTIONS: Record<Difficulty, string> = {
  warmup: 'Gives way sooner',
  realistic: 'Pushes back as most people would',
  hard: 'Makes you earn every step',
};

const MODE_OPTIONS = [
  { value: 'text', title: 'Text', description: 'Type, and take your time' },
  { value: 'voice', title: 'Voice', description: 'Your audio stays on this phone' },
] as const;

export function getDifficultyOptions(tier: Tier): Option<Difficulty>[] {
  return DIFFICULTIES.map((value) => ({
    value,
    title: DIFFICULTY_LABELS[value],
    description: DIFFICULTY_DESCRIPTIONS[value],
    isLocked: isDifficultyLocked(tier, value),
  }));
}

export function getModeOptions(tier: Tier): Option<Mode>[] {
  return MODE_OPTIONS.map((option) => ({ ...option, isLocked: isModeLocked(tier, option.value) }));
}
