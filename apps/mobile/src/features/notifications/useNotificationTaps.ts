import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../services/services.ts';

/** Call it from a screen of the root stack, so that a tap that launched the app is handled once navigation is ready. */
export function useNotificationTaps(): void {
  const { notificationScheduler } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      notificationScheduler.addTapListener((target) => {
        if (target.kind === 'monthlyReport') navigation.navigate('MonthlyReport', { month: target.month });
        else navigation.navigate('Setup', { scenarioId: target.scenarioId });
      }),
    [navigation, notificationScheduler],
  );
}
