import type { ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { useIsOnline } from '../../services/useIsOnline.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';

interface SyncBannerProps {
  hasSyncFailed: boolean;
  isRetrying: boolean;
  onRetry: () => void;
}

export function SyncBanner({ hasSyncFailed, isRetrying, onRetry }: SyncBannerProps): ReactElement {
  const isOnline = useIsOnline();
  const message = 'Showing the sessions saved on this phone.';
  if (!isOnline || !hasSyncFailed) return <OfflineBanner message={message} />;
  return (
    <Banner tone="warning" title="Your history didn’t update" message={message}>
      <Button label="Retry" variant="secondary" size="small" isLoading={isRetrying} onPress={onRetry} />
    </Banner>
  );
}
