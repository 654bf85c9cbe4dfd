import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useAuthState } from '../api/auth.ts';
import { INITIAL_AUTH_STATE } from '../api/authStore.ts';
import { QueryProvider } from '../api/QueryProvider.tsx';
import { UserContext } from '../api/user.ts';
import { AuthFlow } from '../features/auth/AuthFlow.tsx';
import { useSignInLink } from '../features/auth/useSignInLink.ts';
import { type Services, useServices } from '../services/services.ts';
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

async function restoreAuthState({ authStore, localStore }: Services): Promise<void> {
  // The iOS keychain outlives an uninstall, so a new installation discards what it holds.
  if (await localStore.isNewInstallation()) {
    await authStore.updateState(INITIAL_AUTH_STATE);
    // The gate remounts within one process, after an error or when Android recreates the activity.
    await localStore.acknowledgeInstallation();
  } else {
    await authStore.loadState();
  }
}

/** Reads the stored sign-in, then shows the app or the sign-in flow. A failure goes to the error boundary. */
export function AuthGate(): ReactElement | null {
  const services = useServices();
  const [result, setResult] = useState<PromiseSettledResult<void>>();

  useEffect(() => {
    void Promise.allSettled([restoreAuthState(services)]).then(([settledResult]) => setResult(settledResult));
  }, [services]);

  if (result?.status === 'rejected') throw result.reason;
  return result ? <AuthSwitch /> : null;
}
