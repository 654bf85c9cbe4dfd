import type { ReactElement, ReactNode } from 'react';
import { useHistorySync } from '../api/history.ts';
import { useUserSync } from '../api/user.ts';
import { ConversationProvider } from '../features/conversation/ConversationProvider.tsx';
import { HouseAdHost } from '../features/ads/HouseAdHost.tsx';
import { BillingProvider } from '../services/billing/BillingProvider.tsx';

/** Providers and background work that live while a user is signed in, inside the navigation container. */
export function SignedInProviders({ children }: { children: ReactNode }): ReactElement {
  useUserSync();
  useHistorySync();
  return (
    <BillingProvider>
      <ConversationProvider>{children}</ConversationProvider>
      <HouseAdHost />
    </BillingProvider>
  );
}
