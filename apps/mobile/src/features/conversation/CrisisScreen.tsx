import type { ReactElement } from 'react';
import { SupportLines } from '../../components/SupportLines.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';
import { ReturnHomeButton } from './ReturnHomeButton.tsx';

const TITLE = 'Let’s stop the practice here';

export function CrisisScreen(): ReactElement {
  useAnnouncement(TITLE);
  return (
    <Screen title={TITLE} footer={<ReturnHomeButton />}>
      <Text>
        It sounds like you, or someone you know, may be going through something hard. You don’t have to deal
        with it alone. The people below are there to listen.
      </Text>
      <SupportLines />
      <Text variant="caption" color="textMuted">
        If we misunderstood, we’re sorry. This session won’t be scored, and your message hasn’t been saved.
      </Text>
    </Screen>
  );
}
