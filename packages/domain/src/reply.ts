import { z } from 'zod';

export const emotionSchema = z.enum([
  'neutral',
  'hopeful',
  'cheerful',
  'pleased',
  'warm',
  'relieved',
  'thoughtful',
  'puzzled',
  'surprised',
  'guarded',
  'defensive',
  'impatient',
  'angry',
  'anxious',
  'embarrassed',
  'hurt',
  'withdrawn',
  'resigned',
]);
export type Emotion = z.infer<typeof emotionSchema>;

/** Help for the user's next message, in the order in which the app reveals it. */
export const hintSchema = z.object({ aim: z.string(), openingPhrase: z.string(), fullLine: z.string() });
export type Hint = z.infer<typeof hintSchema>;

export interface ReplySegment {
  kind: 'speech' | 'stageDirection';
  text: string;
}

/** Splits a character's line at its stage directions, which are written in square brackets. */
export function splitReplySegments(replyText: string): ReplySegment[] {
  return replyText
    .split(/\[([^\]]*)\]/)
    .map((text, index): ReplySegment => ({
      kind: index % 2 === 0 ? 'speech' : 'stageDirection',
      text: text.trim(),
    }))
    .filter((segment) => segment.text !== '');
}

export function removeStageDirections(replyText: string): string {
  return splitReplySegments(replyText)
    .filter((segment) => segment.kind === 'speech')
    .map((segment) => segment.text)
    .join(' ');
}
