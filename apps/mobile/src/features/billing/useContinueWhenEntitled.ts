import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBilling, useTier } from '../../services/billing/useEntitlement.ts';
import { useToast } from '../../ui/Toast.tsx';

/** Leaves the Paywall for what the user tapped, whether Pro comes from a purchase, a restore or a late approval. */
export function useContinueWhenEntitled({ navigation, route }: ScreenProps<'Paywall'>): void {
  const billing = useBilling();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const isPro = useTier() === 'pro';
  // The server may have refused an action while the cached tier is still Pro.
  const [hasRefreshed, setHasRefreshed] = useState(false);
  const continueTo = route.params?.continueTo;
  const shouldContinue = isPro && hasRefreshed && isFocused;

  useEffect(() => {
    void billing.refreshEntitlement().then(() => setHasRefreshed(true));
  }, [billing]);

  useEffect(() => {
    if (!shouldContinue) return;
    showToast('Pro is active');
    if (continueTo) navigation.popTo('Setup', continueTo, { merge: true });
    else navigation.goBack();
  }, [shouldContinue, continueTo, navigation, showToast]);
}
