import type { PracticeAccess } from '@coach/domain/access';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePracticeAccessQuery, useStoredPracticeAccess } from '../../api/practiceAccess.ts';
import { useEntitlement, useTier } from '../../services/billing/useEntitlement.ts';

interface PracticeAccessResult {
  access: PracticeAccess | null;
  error: Error | null;
  refreshAccess: () => void;
}

/** The latest known access, refreshed whenever the calling screen gains focus. */
export function usePracticeAccess(): PracticeAccessResult {
  const { data, error, refetch } = usePracticeAccessQuery();
  const storedAccess = useStoredPracticeAccess();
  const isEntitlementKnown = useEntitlement() !== null;
  const billingTier = useTier();
  const refreshAccess = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(refreshAccess);

  const access = data ?? storedAccess;
  // Billing owns the tier, including its expiry offline. Until it has loaded, Pro users see no false locks.
  return {
    access: access && isEntitlementKnown ? { ...access, tier: billingTier } : access,
    error,
    refreshAccess,
  };
}
