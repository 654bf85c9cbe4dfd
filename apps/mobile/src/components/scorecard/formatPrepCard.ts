import type { PrepCard } from '@coach/domain/scorecard';

/** The prep card as plain text, for the clipboard and the share sheet. */
export function formatPrepCard(
  title: string,
  { openingLine, bottomLine, pushbacks, nextStep }: PrepCard,
): string {
  return [
    `Prep card: ${title}`,
    `Open with\n“${openingLine}”`,
    `Bottom line\n${bottomLine}`,
    ...pushbacks.map(({ pushback, answer }) => `If you hear “${pushback}”\nSay “${answer}”`),
    `Next step\n${nextStep}`,
  ].join('\n\n');
}
