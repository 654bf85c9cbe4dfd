import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../services/services.ts';

const SIGN_IN_LINK_PATTERN = /\/sign-in\/?\?token=([\w-]+)/;

export interface SignInLink {
  linkToken: string | null;
  clearLinkToken: () => void;
}

/** Mount once per launch, because the initial URL never changes. Links are ignored while signed in. */
export function useSignInLink(): SignInLink {
  const { authStore } = useServices();
  const [linkToken, setLinkToken] = useState<string | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const token = url?.match(SIGN_IN_LINK_PATTERN)?.[1];
      if (token && !authStore.getState().account) setLinkToken(token);
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [authStore]);

  return { linkToken, clearLinkToken: useCallback(() => setLinkToken(null), []) };
}
