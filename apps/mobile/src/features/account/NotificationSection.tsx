import type { NotificationSettings } from '@coach/domain/user';
import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages.ts';
import { useNotificationSettingsMutation, useUser } from '../../api/user.ts';
import { ProBadge } from '../../components/ProBadge.tsx';
import { useTier } from '../../services/billing/useEntitlement.ts';
import { useNotificationPermission } from '../../services/notifications/useNotificationPermission.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListGroup } from '../../ui/ListGroup.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';

const SETTINGS = [
  { name: 'notifyMonthly', title: 'Monthly report', description: 'Your score and trends, on the 1st' },
  {
    name: 'notifyNudge',
    title: 'Fortnightly nudge',
    description: 'What to practise next',
  },
] as const;

/** Both notifications are computed from saved history, so they need Pro. */
export function NotificationSection(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const isPro = useTier() === 'pro';
  const { permission, requestPermission, openSettings } = useNotificationPermission();
  const update = useNotificationSettingsMutation();
  const values = update.isPending ? { ...user, ...update.variables } : user;

  async function changeSetting(name: keyof NotificationSettings, isEnabled: boolean): Promise<void> {
    if (isEnabled && (await requestPermission()) !== 'granted') return;
    update.mutate({ [name]: isEnabled });
  }

  return (
    <Section title="Notifications">
      <ListGroup>
        {SETTINGS.map(({ name, ...labels }) =>
          isPro ? (
            <SwitchRow
              key={name}
              {...labels}
              value={values[name] && permission === 'granted'}
              onValueChange={(isEnabled) => void changeSetting(name, isEnabled)}
            />
          ) : (
            <ListRow
              key={name}
              {...labels}
              trailing={<ProBadge />}
              onPress={() => navigation.navigate('Paywall')}
            />
          ),
        )}
      </ListGroup>
      {isPro && permission === 'denied' && (
        <Banner icon={BellOff} message="Notifications for this app are turned off in your phone’s settings.">
          <Button
            label="Open settings"
            variant="secondary"
            size="small"
            onPress={() => void openSettings()}
          />
        </Banner>
      )}
      {update.error && (
        <Banner tone="error" title="That change wasn’t saved" message={getErrorMessage(update.error)} />
      )}
    </Section>
  );
}
