import { type Entitlement, findBillingPeriod, type Store } from '@coach/domain/entitlement';
import { FREE_SESSIONS_PER_MONTH } from '@coach/domain/quota';
import { PERIOD_LABELS, STORE_NAMES } from '../services/billing/billing.ts';

const UNCONFIRMED_DESCRIPTION =
  'We haven’t been able to check your subscription. It will update when you’re back online.';

export function describeEntitlement(entitlement: Entitlement | null, deviceStore: Store): string {
  if (!entitlement) return UNCONFIRMED_DESCRIPTION;
  const { tier, source, expiresAt, productId, willRenew } = entitlement;
  if (source === null || expiresAt === null)
    return `Two situations a week and ${FREE_SESSIONS_PER_MONTH} sessions a month.`;

  const expiryDate = new Date(expiresAt);
  const day = expiryDate.toLocaleDateString('en-GB', { day: 'numeric', month: 'long', year: 'numeric' });
  if (tier === 'free')
    return expiryDate > new Date()
      ? UNCONFIRMED_DESCRIPTION
      : `Pro ended on ${day}. You can still read your history.`;
  if (source === 'operator') return `Complimentary until ${day}.`;

  const period = findBillingPeriod(productId);
  return [
    period && `${PERIOD_LABELS[period].name}.`,
    willRenew ? `Renews on ${day}.` : `Ends on ${day} and won’t renew.`,
    source !== deviceStore && `Manage it in ${STORE_NAMES[source]}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
