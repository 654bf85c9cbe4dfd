import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useAuthState, useSignInMutation } from '../../api/auth.ts';
import { clearLocalData } from '../../services/clearLocalData.ts';
import { useServices } from '../../services/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { LoadingState } from '../../ui/StateViews.tsx';
import { CodeScreen } from './CodeScreen.tsx';
import { DisclaimerScreen } from './DisclaimerScreen.tsx';
import { EmailScreen } from './EmailScreen.tsx';
import { getSignInErrorMessage } from './signInErrors.ts';
import type { SignInLink } from './useSignInLink.ts';

/** The signed-out screens. The persisted auth state selects one, so the flow survives a restart. */
export function AuthFlow({ linkToken, clearLinkToken }: SignInLink): ReactElement {
  const services = useServices();
  const { isDisclaimerAccepted, pendingSignIn } = useAuthState();
  const [previousEmail, setPreviousEmail] = useState('');
  const {
    mutate: signIn,
    isPending: isRedeemingLink,
    error: linkError,
    reset: clearLinkError,
  } = useSignInMutation();
  const { mutate: updateAuthState } = useMutation({ mutationFn: services.authStore.updateState });
  const { mutate: clearUserData } = useMutation({ mutationFn: clearLocalData, retry: 2 });

  // Sign-out, account deletion and a revoked refresh token all end here.
  useEffect(() => clearUserData(services), [clearUserData, services]);

  useEffect(() => {
    if (linkToken === null) return;
    clearLinkToken();
    signIn({ linkToken });
  }, [linkToken, clearLinkToken, signIn]);

  if (!isDisclaimerAccepted)
    return <DisclaimerScreen onAccept={() => updateAuthState({ isDisclaimerAccepted: true })} />;
  if (isRedeemingLink) {
    return (
      <Screen>
        <LoadingState label="Signing you in" />
      </Screen>
    );
  }

  const notice = linkError && <Banner tone="error" message={getSignInErrorMessage(linkError)} />;
  if (!pendingSignIn)
    return <EmailScreen initialEmail={previousEmail} notice={notice} onSubmit={clearLinkError} />;
  return (
    <CodeScreen
      email={pendingSignIn.email}
      notice={notice}
      onSubmit={clearLinkError}
      onBack={() => {
        clearLinkError();
        setPreviousEmail(pendingSignIn.email);
        updateAuthState({ pendingSignIn: null });
      }}
    />
  );
}
