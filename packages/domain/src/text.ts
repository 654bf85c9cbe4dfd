import { z } from 'zod';

export const MAX_MESSAGE_LENGTH = 500;

/** PostgreSQL rejects NUL in `text` and a lone surrogate in `jsonb`. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trimmed user text of at most `maxLength` code points. The issue messages are shown to users. */
export function createUserTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, `Keep it to ${maxLength} characters or fewer.`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'This contains a character that cannot be sent.');
}

export const messageTextSchema = createUserTextSchema(MAX_MESSAGE_LENGTH).min(1, 'Type a message first.');
