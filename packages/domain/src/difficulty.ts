import { z } from 'zod';

export const DIFFICULTIES = ['warmup', 'realistic', 'hard'] as const;
export const difficultySchema = z.enum(DIFFICULTIES);
export type Difficulty = z.infer<typeof difficultySchema>;
