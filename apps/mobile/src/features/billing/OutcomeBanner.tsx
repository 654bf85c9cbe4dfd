import type { ComponentProps, ReactElement } from 'react';
import { type PurchaseOutcome, STORE_NAMES } from '../../services/billing/billing.ts';
import { useBilling } from '../../services/billing/useEntitlement.ts';
import { Banner } from '../../ui/Banner.tsx';

type UnsuccessfulOutcome = Exclude<PurchaseOutcome, 'entitled'>;

function getBanners(storeName: string): Record<UnsuccessfulOutcome, ComponentProps<typeof Banner>> {
  return {
    cancelled: { tone: 'info', title: 'Cancelled', message: 'You haven’t been charged.' },
    pending: {
      tone: 'warning',
      title: 'Your purchase is pending',
      message: `Pro starts by itself once ${storeName} has the approval or payment. You can leave this screen.`,
    },
    unverified: {
      tone: 'warning',
      title: 'We’re still confirming your purchase',
      message: 'It’s safe, and you don’t need to pay again. We’ll keep trying, and Pro starts by itself.',
    },
    noPurchases: {
      tone: 'warning',
      title: 'Nothing to restore',
      message: `Check that you’re signed in to ${storeName} with the account you subscribed with.`,
    },
    invalid: {
      tone: 'error',
      title: 'That purchase isn’t valid',
      message: `We couldn’t match it to a Pro subscription in ${storeName}. If you were charged, ask there for a refund.`,
    },
    expired: {
      tone: 'error',
      title: 'That subscription has ended',
      message: `Subscribe again, or check your payment details in ${storeName}.`,
    },
    refunded: {
      tone: 'error',
      title: 'That purchase was refunded',
      message: 'It no longer includes Pro. You can subscribe again.',
    },
    ownedByAnotherUser: {
      tone: 'error',
      title: 'That subscription belongs to another account',
      message: 'Sign out, then sign in with the email address you used when you subscribed.',
    },
    storeNotConfigured: {
      tone: 'error',
      title: 'We can’t accept purchases yet',
      message: 'Please try again later. If you’ve already paid, your purchase is safe.',
    },
    failed: {
      tone: 'error',
      title: 'That didn’t go through',
      message: `Check your connection and your account in ${storeName}, then try again.`,
    },
  };
}

export function OutcomeBanner({ outcome }: { outcome: UnsuccessfulOutcome }): ReactElement {
  const { store } = useBilling();
  return <Banner {...getBanners(STORE_NAMES[store])[outcome]} />;
}
