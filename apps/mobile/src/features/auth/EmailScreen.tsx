import { emailSchema } from '@coach/domain/auth';
import { PRIVACY_POLICY } from '@coach/domain/legal';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useRequestSignInMutation } from '../../api/auth.ts';
import { LegalText } from '../../components/LegalText.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { ExplainedField } from './ExplainedField.tsx';
import { getSignInErrorMessage, getSubmitLabel } from './signInErrors.ts';
import { useValidatedField } from './useValidatedField.ts';

interface EmailScreenProps {
  initialEmail: string;
  notice: ReactNode;
  onSubmit: () => void;
}

export function EmailScreen({ initialEmail, notice, onSubmit }: EmailScreenProps): ReactElement {
  const [isPrivacyVisible, setIsPrivacyVisible] = useState(false);
  const request = useRequestSignInMutation();
  const field = useValidatedField(emailSchema, initialEmail, (email) => {
    onSubmit();
    if (!request.isPending) request.mutate(email);
  });

  return (
    <Screen
      title="Sign in"
      action={
        <Button label="Privacy" variant="text" size="small" onPress={() => setIsPrivacyVisible(true)} />
      }
      footer={
        <Button
          label={getSubmitLabel('Email me a code', request.error)}
          isLoading={request.isPending}
          onPress={field.submitValue}
        />
      }
    >
      <ExplainedField explanation="There’s no password. We’ll email you a link and a six-digit code, and set up your account if you’re new.">
        {notice}
        <TextField
          label="Email address"
          placeholder="name@example.com"
          hint="A personal address keeps your practice out of your work inbox."
          value={field.value}
          error={field.error}
          onChangeText={field.setValue}
          onSubmitEditing={field.submitValue}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        {request.error && <Banner tone="error" message={getSignInErrorMessage(request.error)} />}
      </ExplainedField>
      <Sheet
        visible={isPrivacyVisible}
        title={PRIVACY_POLICY.title}
        onClose={() => setIsPrivacyVisible(false)}
      >
        <LegalText document={PRIVACY_POLICY} />
      </Sheet>
    </Screen>
  );
}
