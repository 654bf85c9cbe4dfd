import { findScenario } from '@coach/catalog/public';
import type { ProgressRecord } from '@coach/domain/progress';
import { DIFFICULTY_LABELS } from '../../components/labels.ts';

const dateFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });

export function formatSessionDate(endedAt: string): string {
  return dateFormat.format(new Date(endedAt));
}

export function formatSessionDetails({
  endedAt,
  difficulty,
}: Pick<ProgressRecord, 'endedAt' | 'difficulty'>): string {
  return `${formatSessionDate(endedAt)} · ${DIFFICULTY_LABELS[difficulty]}`;
}

/** A session synced from a newer app version can have a scenario that this version lacks. */
export function getSessionTitle({ scenarioId }: Pick<ProgressRecord, 'scenarioId'>): string {
  return findScenario(scenarioId)?.title ?? 'Practice session';
}
