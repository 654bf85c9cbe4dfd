import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { STORE_NAMES } from '../services/billing/billing.ts';
import { useBilling, useEntitlement } from '../services/billing/useEntitlement.ts';
import { ListGroup } from '../ui/ListGroup.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { Section } from '../ui/Section.tsx';
import { useToast } from '../ui/Toast.tsx';
import { describeEntitlement } from './describeEntitlement.ts';

export function SubscriptionSection(): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const billing = useBilling();
  const entitlement = useEntitlement();
  const isPro = entitlement?.tier === 'pro';

  function openManagement(): void {
    billing
      .openSubscriptionManagement()
      .catch(() =>
        showToast(
          `We couldn’t open ${STORE_NAMES[billing.store]}. Open it yourself and choose Subscriptions.`,
        ),
      );
  }

  return (
    <Section title="Subscription">
      <ListGroup>
        <ListRow
          icon={isPro ? BadgeCheck : CircleUser}
          title={isPro ? 'Pro plan' : 'Free plan'}
          description={describeEntitlement(entitlement, billing.store)}
        />
        {!isPro && (
          <ListRow
            icon={Sparkles}
            title="Get or restore Pro"
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {entitlement?.source === billing.store && (
          <ListRow icon={CreditCard} title="Manage subscription" onPress={openManagement} />
        )}
      </ListGroup>
    </Section>
  );
}
