import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect, useState, useTransition } from 'react';
import { useAuthState } from '../api/auth.ts';
import { INITIAL_AUTH_STATE } from '../api/authStore.ts';
import { QueryProvider } from '../api/QueryProvider.tsx';
import { UserContext } from '../api/user.ts';
import { AuthFlow } from '../features/auth/AuthFlow.tsx';
import { useSignInLink } from '../features/auth/useSignInLink.ts';
import { useServices } from '../services/services.ts';
import { RootNavigator } from './RootNavigator.tsx';
import { useNavigationTheme } from './useNavigationTheme.ts';

function AuthSwitch(): ReactElement {
  const user = useAuthState().account?.user;
  const navigationTheme = useNavigationTheme();
  const signInLink = useSignInLink();
  // The key discards the query cache and all screen state whenever the user changes.
  return (
    <QueryProvider key={user?.id}>
      {user ? (
        <UserContext value={user}>
          <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <RootNavigator />
          </NavigationContainer>
        </UserContext>
      ) : (
        <AuthFlow {...signInLink} />
      )}
    </QueryProvider>
  );
}

/** Reads the stored sign-in, then shows the app or the sign-in flow. */
export function AuthGate(): ReactElement | null {
  const { authStore, localStore } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [, startTransition] = useTransition();

  useEffect(() => {
    // A rejection inside a transition reaches the error boundary.
    startTransition(async () => {
      // The iOS keychain outlives an uninstall, so a new installation discards what it holds.
      if (await localStore.isNewInstallation()) await authStore.updateState(INITIAL_AUTH_STATE);
      else await authStore.loadState();
      setIsLoaded(true);
    });
  }, [authStore, localStore]);

  return isLoaded ? <AuthSwitch /> : null;
}
