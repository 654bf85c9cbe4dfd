import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../services/useIsOnline.ts';
import { Banner } from '../ui/Banner.tsx';

/** Renders nothing while the device is online. `message` says what the outage means on this screen. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : (
    <Banner tone="warning" icon={WifiOff} title="You’re offline" message={message} />
  );
}
