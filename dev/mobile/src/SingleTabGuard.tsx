import { EmptyState } from '@coach/mobile/src/ui/StateViews.tsx';
import AppWindow from 'lucide-react-native/icons/app-window';
import { type ReactNode, useEffect, useState } from 'react';

const LOCK_NAME = 'local-store';

/** The browser's SQLite file can be open in one tab only, so `children` wait for an exclusive lock. */
export function SingleTabGuard({ children }: { children: ReactNode }): ReactNode {
  const [status, setStatus] = useState<'requesting' | 'waiting' | 'acquired'>('requesting');

  useEffect(() => {
    const controller = new AbortController();
    const unmounted = new Promise((resolve) => controller.signal.addEventListener('abort', resolve));

    function handleLock(lock: Lock | null): Promise<unknown> {
      setStatus(lock ? 'acquired' : 'waiting');
      return lock ? unmounted : navigator.locks.request(LOCK_NAME, handleLock);
    }

    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, handleLock);
    return () => controller.abort();
  }, []);

  if (status === 'waiting') {
    return (
      <EmptyState
        icon={AppWindow}
        title="Open in another tab"
        message="Close the other tab to continue here. For a second device, use a private window."
      />
    );
  }
  return status === 'acquired' && children;
}
