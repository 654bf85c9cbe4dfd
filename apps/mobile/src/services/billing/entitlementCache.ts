import { type Entitlement, entitlementSchema } from '@coach/domain/entitlement';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import type { ValueStore } from '../../storage/localStore.ts';

const MAX_CACHE_AGE_MS = 24 * 60 * 60_000;

const cacheEntrySchema = z.object({ entitlement: entitlementSchema, fetchedAtMs: z.number() });
const CACHE_KEY = { name: 'entitlement', schema: cacheEntrySchema };

export interface EntitlementCache {
  getEntitlement: () => Entitlement | null;
  addListener: (listener: () => void) => () => void;
  /** Reads the stored entry if none is in memory, and applies the age limit. */
  loadEntitlement: () => Promise<void>;
  saveEntitlement: (entitlement: Entitlement) => void;
}

/** Storage failures are ignored: the entry in memory serves until the app restarts. */
export function createEntitlementCache(values: ValueStore): EntitlementCache {
  const listeners = new Set<() => void>();
  let entry: z.infer<typeof cacheEntrySchema> | null = null;
  let snapshot: Entitlement | null = null;

  function updateSnapshot(): void {
    if (!entry) return;
    // The absolute value also expires an entry after the device's clock is set back.
    const isFresh = Math.abs(Date.now() - entry.fetchedAtMs) < MAX_CACHE_AGE_MS;
    const previousSnapshot = snapshot;
    snapshot = replaceEqualDeep(
      snapshot,
      isFresh ? entry.entitlement : { ...entry.entitlement, tier: 'free' },
    );
    if (snapshot !== previousSnapshot) listeners.forEach((listener) => listener());
  }

  return {
    getEntitlement: () => snapshot,
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    loadEntitlement: async () => {
      const storedEntry = entry ?? (await values.getValue(CACHE_KEY).catch(() => null));
      // A response saved during the read is newer than storedEntry.
      entry ??= storedEntry;
      updateSnapshot();
    },
    saveEntitlement: (entitlement) => {
      entry = { entitlement, fetchedAtMs: Date.now() };
      values.setValue(CACHE_KEY, entry).catch(() => undefined);
      updateSnapshot();
    },
  };
}
