import { createQueryClient } from '@coach/mobile/src/api/queryClient.ts';
import { ServicesContext } from '@coach/mobile/src/services/services.ts';
import { Text } from '@coach/mobile/src/ui/Text.tsx';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import type { DevServices } from '../createDevServices.ts';
import { AdSection } from './AdSection.tsx';
import { InboxSection } from './InboxSection.tsx';
import { NotificationSection } from './NotificationSection.tsx';
import { ProSection } from './ProSection.tsx';
import { StoreSection } from './StoreSection.tsx';
import { VoiceSection } from './VoiceSection.tsx';

interface DevPanelProps {
  services: DevServices;
  controlUrl: string;
}

export function DevPanel({ services, controlUrl }: DevPanelProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Text role="heading" variant="heading">
          Dev panel
        </Text>
        <InboxSection controlUrl={controlUrl} />
        <ProSection controlUrl={controlUrl} />
        <AdSection adProvider={services.adProvider} />
        <VoiceSection recognizer={services.speechRecognizer} synthesizer={services.speechSynthesizer} />
        <NotificationSection scheduler={services.notificationScheduler} />
        <StoreSection storeClient={services.storeClient} />
      </QueryClientProvider>
    </ServicesContext>
  );
}
