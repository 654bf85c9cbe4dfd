import type { Entitlement, Tier } from '@coach/domain/entitlement';
import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../ui/useRequiredContext.ts';
import type { Billing } from './billing.ts';

export const BillingContext = createContext<Billing | null>(null);

export function useBilling(): Billing {
  return useRequiredContext(BillingContext, 'BillingProvider');
}

/** Null until the cache or the server has answered. */
export function useEntitlement(): Entitlement | null {
  const billing = useBilling();
  return useSyncExternalStore(billing.addEntitlementListener, billing.getEntitlement);
}

export function useTier(): Tier {
  return useEntitlement()?.tier ?? 'free';
}
