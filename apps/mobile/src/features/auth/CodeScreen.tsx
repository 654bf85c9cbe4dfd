import { CHALLENGE_LIFETIME_MINUTES, signInCodeSchema } from '@coach/domain/auth';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useRequestSignInMutation, useSignInMutation } from '../../api/auth.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { fontFamilies, LIMITED_FONT_SCALE } from '../../ui/theme.ts';
import { useToast } from '../../ui/Toast.tsx';
import { ExplainedField } from './ExplainedField.tsx';
import { getSignInErrorMessage, getSubmitLabel } from './signInErrors.ts';
import { useValidatedField } from './useValidatedField.ts';

interface CodeScreenProps {
  email: string;
  notice: ReactNode;
  onSubmit: () => void;
  onBack: () => void;
}

export function CodeScreen({ email, notice, onSubmit, onBack }: CodeScreenProps): ReactElement {
  const showToast = useToast();
  const signIn = useSignInMutation();
  const resend = useRequestSignInMutation();
  const field = useValidatedField(signInCodeSchema, '', submitCode);

  function submitCode(code: string): void {
    onSubmit();
    if (!signIn.isPending) signIn.mutate({ code });
  }

  function handleChangeText(text: string): void {
    field.setValue(text);
    const code = signInCodeSchema.safeParse(text).data;
    // Adding a space to a wrong code must not use up another attempt.
    if (code === undefined && signIn.isError) signIn.reset();
    else if (code !== undefined && code !== signInCodeSchema.safeParse(field.value).data) submitCode(code);
  }

  function resendCode(): void {
    onSubmit();
    resend.mutate(email, {
      onSuccess: () => {
        field.setValue('');
        signIn.reset();
        showToast('A new code is on its way');
      },
    });
  }

  return (
    <Screen
      title="Check your email"
      onBack={onBack}
      footer={
        <Button
          label={getSubmitLabel('Sign in', signIn.error)}
          isLoading={signIn.isPending}
          onPress={field.submitValue}
        />
      }
    >
      <ExplainedField
        explanation={
          <>
            Open the link on this phone, or enter the code. We sent both to{' '}
            <Text variant="bodyStrong">{email}</Text>
          </>
        }
      >
        {notice}
        <TextField
          autoFocus
          label="Six-digit code"
          hint={`It works once, for ${CHALLENGE_LIFETIME_MINUTES} minutes.`}
          value={field.value}
          error={field.error ?? (signIn.error ? getSignInErrorMessage(signIn.error) : undefined)}
          onChangeText={handleChangeText}
          onSubmitEditing={field.submitValue}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.code}
        />
      </ExplainedField>
      {resend.error && <Banner tone="error" message={getSignInErrorMessage(resend.error)} />}
      <Button label="Send a new code" variant="text" isLoading={resend.isPending} onPress={resendCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.semibold, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});
