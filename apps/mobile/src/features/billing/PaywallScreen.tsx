import type { BillingPeriod } from '@coach/domain/entitlement';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { type Offer, STORE_NAMES } from '../../services/billing/billing.ts';
import { useBilling } from '../../services/billing/useEntitlement.ts';
import { useIsOnline } from '../../services/useIsOnline.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { LoadingState } from '../../ui/StateViews.tsx';
import { Text } from '../../ui/Text.tsx';
import { OfferPicker } from './OfferPicker.tsx';
import { formatRecurringPrice } from './offerPricing.ts';
import { OutcomeBanner } from './OutcomeBanner.tsx';
import { PaywallHero } from './PaywallHero.tsx';
import { ProBenefits } from './ProBenefits.tsx';
import { SubscriptionTerms } from './SubscriptionTerms.tsx';
import { useContinueWhenEntitled } from './useContinueWhenEntitled.ts';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  useContinueWhenEntitled({ navigation, route });
  const billing = useBilling();
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<BillingPeriod>('annual');
  const {
    data: offers = [],
    isFetching,
    refetch,
  } = useQuery({ queryKey: ['offers'], queryFn: billing.getOffers });
  const transaction = useMutation({
    mutationFn: (request: Offer | 'restore') =>
      request === 'restore' ? billing.restorePurchases() : billing.purchaseSubscription(request),
  });

  const selectedOffer = offers.find((offer) => offer.period === period) ?? offers[0];
  const outcome = transaction.data;
  const isRestoring = transaction.isPending && transaction.variables === 'restore';
  const hasOpenPurchase = outcome === 'pending' || outcome === 'unverified';
  const isPurchasing = transaction.isPending && !isRestoring;

  const restoreButton = (
    <Button
      label="Restore"
      accessibilityLabel="Restore purchases"
      variant="text"
      size="small"
      isLoading={isRestoring}
      disabled={!isOnline || isPurchasing}
      onPress={() => transaction.mutate('restore')}
    />
  );

  const footer = (
    <>
      {outcome && outcome !== 'entitled' && (isOnline || hasOpenPurchase) ? (
        <OutcomeBanner outcome={outcome} />
      ) : (
        <OfflineBanner message="Reconnect to subscribe or restore a purchase." />
      )}
      <Button
        label={selectedOffer ? `Subscribe for ${formatRecurringPrice(selectedOffer)}` : 'Subscribe'}
        isLoading={isPurchasing}
        disabled={!selectedOffer || !isOnline || isRestoring || hasOpenPurchase}
        onPress={() => selectedOffer && transaction.mutate(selectedOffer)}
      />
      <Text variant="footnote" color="textMuted" align="center">
        Renews automatically. Cancel at any time.
      </Text>
    </>
  );

  return (
    <Screen action={restoreButton} onClose={() => navigation.goBack()} footer={footer}>
      <PaywallHero continueTo={route.params?.continueTo} />
      <ProBenefits />
      {selectedOffer && (
        <OfferPicker
          offers={offers}
          selectedOffer={selectedOffer}
          disabled={transaction.isPending}
          onSelect={(offer) => setPeriod(offer.period)}
        />
      )}
      {!selectedOffer && isFetching && <LoadingState label="Loading prices" />}
      {!selectedOffer && !isFetching && isOnline && (
        <Banner
          tone="error"
          title="Prices didn’t load"
          message={`Check that you’re signed in to ${STORE_NAMES[billing.store]}, then try again.`}
        >
          <Button label="Retry" variant="secondary" size="small" onPress={() => void refetch()} />
        </Banner>
      )}
      <SubscriptionTerms />
    </Screen>
  );
}
