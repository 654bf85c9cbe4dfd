import { BILLING_PERIODS } from '@coach/domain/entitlement';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Offer } from '../../services/billing/billing.ts';
import { spacing } from '../../ui/theme.ts';
import { OfferCard } from './OfferCard.tsx';
import { calculateSavingPercent } from './offerPricing.ts';

/** At the default text size. The cards stack when two do not fit. */
const MIN_CARD_WIDTH = 150;

interface OfferPickerProps {
  offers: Offer[];
  selectedOffer: Offer;
  disabled: boolean;
  onSelect: (offer: Offer) => void;
}

export function OfferPicker({ offers, selectedOffer, disabled, onSelect }: OfferPickerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const orderedOffers = BILLING_PERIODS.flatMap((period) =>
    offers.filter((offer) => offer.period === period),
  );
  const monthlyOffer = offers.find((offer) => offer.period === 'monthly');
  return (
    <View role="radiogroup" aria-label="Pro plans" style={styles.group}>
      {orderedOffers.map((offer) => (
        <View key={offer.productId} style={[styles.cell, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
          <OfferCard
            offer={offer}
            savingPercent={
              offer.period === 'annual' && monthlyOffer ? calculateSavingPercent(offer, monthlyOffer) : 0
            }
            isSelected={offer === selectedOffer}
            disabled={disabled}
            onPress={() => onSelect(offer)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
