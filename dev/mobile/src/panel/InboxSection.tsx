import { Banner } from '@coach/mobile/src/ui/Banner.tsx';
import { Button } from '@coach/mobile/src/ui/Button.tsx';
import { Card } from '@coach/mobile/src/ui/Card.tsx';
import { Section } from '@coach/mobile/src/ui/Section.tsx';
import { Text } from '@coach/mobile/src/ui/Text.tsx';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';

const POLL_INTERVAL_MS = 1000;

const latestEmailSchema = z.object({
  email: z.object({ to: z.string(), code: z.string(), link: z.string() }).nullable(),
});

export function InboxSection({ controlUrl }: { controlUrl: string }): ReactElement {
  const { data: email, isError } = useQuery({
    queryKey: ['latestEmail'],
    queryFn: async () => {
      const response = await fetch(`${controlUrl}/emails/latest`);
      return latestEmailSchema.parse(await response.json()).email;
    },
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Section title="Latest sign-in email">
      {isError && <Banner message={`The inbox at ${controlUrl} is unreachable.`} />}
      {email ? (
        <Card>
          <Text variant="caption" color="textMuted">
            To {email.to}
          </Text>
          <Text variant="display" selectable>
            {email.code}
          </Text>
          {/* Same tab: the browser's SQLite store can be open in one tab only. */}
          <Button
            label="Open the link"
            variant="secondary"
            size="small"
            onPress={() => location.assign(email.link)}
          />
        </Card>
      ) : (
        <Text variant="caption" color="textMuted">
          Enter any address in the app. Its email arrives here and never leaves this computer.
        </Text>
      )}
    </Section>
  );
}
