import { focusManager, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { usePracticeAccessQuery } from '../../api/practiceAccess.ts';
import { useServices } from '../services.ts';
import { createBilling } from './createBilling.ts';
import { BillingContext } from './useEntitlement.ts';

/** Owns the signed-in user's `Billing`, and keeps it consistent with the query cache. */
export function BillingProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const [billing] = useState(() => createBilling(services));
  const accessTier = usePracticeAccessQuery().data?.tier;

  useEffect(() => {
    function refreshIfActive(isActive: boolean): void {
      if (isActive) void billing.refreshEntitlement();
    }
    const cleanups = [
      billing.startSync(),
      focusManager.subscribe(refreshIfActive),
      services.networkMonitor.addListener(refreshIfActive),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [billing, services]);

  useEffect(() => {
    if (accessTier && accessTier !== billing.getEntitlement()?.tier) void billing.refreshEntitlement();
  }, [billing, accessTier]);

  useEffect(() => {
    let previousTier = billing.getEntitlement()?.tier;
    return billing.addEntitlementListener(() => {
      const tier = billing.getEntitlement()?.tier;
      if (previousTier && tier !== previousTier) void queryClient.invalidateQueries();
      previousTier = tier;
    });
  }, [billing, queryClient]);

  return <BillingContext value={billing}>{children}</BillingContext>;
}
