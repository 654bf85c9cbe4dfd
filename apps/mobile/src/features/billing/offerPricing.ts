import { type Offer, PERIOD_LABELS } from '../../services/billing/billing.ts';

const MONTHS_PER_YEAR = 12;

export function formatRecurringPrice({ displayPrice, period }: Offer): string {
  return `${displayPrice} a ${PERIOD_LABELS[period].unit}`;
}

export function formatMonthlyEquivalent({ price, currency }: Offer): string {
  return (price / MONTHS_PER_YEAR).toLocaleString(undefined, { style: 'currency', currency });
}

/** The saving against twelve monthly payments, rounded down so that it is never overstated. */
export function calculateSavingPercent(annualOffer: Offer, monthlyOffer: Offer): number {
  const yearlyCost = monthlyOffer.price * MONTHS_PER_YEAR;
  return Math.floor((100 * (yearlyCost - annualOffer.price)) / yearlyCost);
}
