import { useServices } from '@coach/mobile/src/services/services.ts';
import { Button } from '@coach/mobile/src/ui/Button.tsx';
import { Section } from '@coach/mobile/src/ui/Section.tsx';
import { Text } from '@coach/mobile/src/ui/Text.tsx';
import { focusManager, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

export function ProSection({ controlUrl }: { controlUrl: string }): ReactElement {
  const { authStore } = useServices();
  const {
    mutate: setPro,
    data: confirmation,
    error,
  } = useMutation({
    mutationFn: async (isPro: boolean) => {
      const email = authStore.getState().account?.user.email;
      if (!email) throw new Error('No user is signed in');
      const response = await fetch(`${controlUrl}/pro`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email, isPro }),
      });
      if (!response.ok) throw new Error(`POST /pro answered with status ${response.status}`);
      return `${isPro ? 'Granted to' : 'Removed from'} ${email}`;
    },
    // The app refreshes its entitlement when it returns to the foreground.
    onSuccess: () => focusManager.onFocus(),
  });

  return (
    <Section title="Entitlement">
      <Button label="Grant Pro" variant="secondary" size="small" onPress={() => setPro(true)} />
      <Button label="Remove Pro" variant="secondary" size="small" onPress={() => setPro(false)} />
      <Text variant="caption" color={error ? 'error' : 'textMuted'}>
        {error?.message ?? confirmation ?? 'Applies to the signed-in user.'}
      </Text>
    </Section>
  );
}
