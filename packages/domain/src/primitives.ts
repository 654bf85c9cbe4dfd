import { z } from 'zod';

/** A record id, such as a nanoid. */
export const idSchema = z.string().regex(/^[\w-]{8,64}$/, 'Expected 8 to 64 URL-safe characters');

export const scenarioIdSchema = z.string().regex(/^[a-z-]{1,64}$/, 'Expected a kebab-case id');

/** A UTC instant in the format of `Date.prototype.toISOString`, so string order is time order. */
export const timestampSchema = z.iso.datetime();
