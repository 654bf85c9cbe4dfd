import type {
  NotificationPermission,
  NotificationTarget,
} from '@coach/mobile/src/services/notifications/notificationScheduler.ts';
import { Button } from '@coach/mobile/src/ui/Button.tsx';
import { Card } from '@coach/mobile/src/ui/Card.tsx';
import { Section } from '@coach/mobile/src/ui/Section.tsx';
import { Text } from '@coach/mobile/src/ui/Text.tsx';
import { type ReactElement, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import type { FakeNotificationScheduler } from '../fakes/fakeNotificationScheduler.ts';
import { OptionList } from './OptionList.tsx';

const PERMISSIONS: readonly NotificationPermission[] = ['undetermined', 'granted', 'denied'];
const TARGET_KINDS: readonly NotificationTarget['kind'][] = ['monthlyReport', 'nudge'];

export function NotificationSection({ scheduler }: { scheduler: FakeNotificationScheduler }): ReactElement {
  const { permission, schedule } = useSyncExternalStore(scheduler.addListener, scheduler.getState);
  const nextNotifications = TARGET_KINDS.flatMap(
    (kind) => schedule.find(({ target }) => target.kind === kind) ?? [],
  );

  function changePermission(newPermission: NotificationPermission): void {
    scheduler.updateState({ permission: newPermission });
    // On a phone, the app returns to the foreground after a change in the system settings.
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }

  function restartWithTap(launchTarget: NotificationTarget): void {
    scheduler.updateState({ launchTarget });
    location.reload();
  }

  return (
    <Section title={`Scheduled notifications: ${schedule.length}`}>
      <OptionList
        label="Permission"
        options={PERMISSIONS}
        selectedOption={permission}
        onSelect={changePermission}
      />
      {nextNotifications.map(({ id, title, body, deliveryTimeMs, target }) => (
        <View key={id} role="group" aria-label={`Next ${target.kind}`}>
          <Card>
            <Text variant="footnote" color="textMuted">
              {new Date(deliveryTimeMs).toLocaleString('en-GB')}
            </Text>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption">{body}</Text>
            <Button label="Tap" variant="secondary" size="small" onPress={() => scheduler.emitTap(target)} />
            <Button
              label="Tap from a cold start"
              variant="secondary"
              size="small"
              onPress={() => restartWithTap(target)}
            />
          </Card>
        </View>
      ))}
    </Section>
  );
}
