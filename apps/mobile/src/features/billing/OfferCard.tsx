import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { type Offer, PERIOD_LABELS } from '../../services/billing/billing.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { getControlOpacity, LIMITED_FONT_SCALE, radii, spacing, useTheme } from '../../ui/theme.ts';
import { formatMonthlyEquivalent, formatRecurringPrice } from './offerPricing.ts';

interface OfferCardProps {
  offer: Offer;
  savingPercent: number;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** Both stores require the billed amount to be the most prominent price. */
export function OfferCard({
  offer,
  savingPercent,
  isSelected,
  disabled,
  onPress,
}: OfferCardProps): ReactElement {
  const { colors } = useTheme();
  const { name, unit } = PERIOD_LABELS[offer.period];
  const detail =
    offer.period === 'annual' ? `About ${formatMonthlyEquivalent(offer)} a month` : 'Pay month by month';
  const saving = savingPercent > 0 ? `Save ${savingPercent}%` : null;

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, formatRecurringPrice(offer), detail, saving].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.card,
        {
          backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
          opacity: getControlOpacity(pressed),
        },
      ]}
    >
      <View style={styles.header}>
        <Text variant="label">{name}</Text>
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'outline'} />
      </View>
      <Text variant="heading">
        {offer.displayPrice}
        <Text variant="footnote"> a&nbsp;{unit}</Text>
      </Text>
      <Text variant="footnote" color="textMuted">
        {detail}
      </Text>
      {saving && (
        <View style={[styles.saving, { backgroundColor: colors.primary }]}>
          <Text variant="footnoteStrong" color="onPrimary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {saving}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderWidth: 2, borderRadius: radii.card, padding: spacing.md, gap: 2 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  saving: {
    position: 'absolute',
    top: -spacing.md,
    left: spacing.sm,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
  },
});
