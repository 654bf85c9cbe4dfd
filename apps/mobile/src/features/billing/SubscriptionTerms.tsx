import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STORE_NAMES } from '../../services/billing/billing.ts';
import { useBilling } from '../../services/billing/useEntitlement.ts';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';

export function SubscriptionTerms(): ReactElement {
  const navigation = useNavigation();
  const storeName = STORE_NAMES[useBilling().store];
  return (
    <View>
      <Text variant="footnote" color="textMuted" align="center">
        Billed through {storeName}. To avoid the next charge, cancel there at least 24 hours before it renews.
        The free plan needs no subscription.
      </Text>
      <View style={styles.links}>
        <Button
          label="Terms of use"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          label="Privacy policy"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
