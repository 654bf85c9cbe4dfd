import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QueryProvider } from '../../src/api/QueryProvider.tsx';
import { UserContext } from '../../src/api/user.ts';
import { RootNavigator } from '../../src/navigation/RootNavigator.tsx';
import { ServicesContext } from '../../src/services/services.ts';
import { ToastProvider } from '../../src/ui/Toast.tsx';
import { createTestServices } from './createTestServices.ts';

/** Renders `element` for the signed-in user of `services`. */
export function renderWithProviders(element, services = createTestServices(), initialState = undefined) {
  const navigation = createNavigationContainerRef();
  const view = render(element, {
    wrapper: ({ children }) => (
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ToastProvider>
            <QueryProvider>
              <UserContext value={services.authStore.getState().account?.user}>
                <NavigationContainer ref={navigation} initialState={initialState}>
                  {children}
                </NavigationContainer>
              </UserContext>
            </QueryProvider>
          </ToastProvider>
        </ServicesContext>
      </SafeAreaProvider>
    ),
  });
  return { ...view, services, navigation };
}

/** Renders the real navigator with the route `name` open above the tabs. */
export function renderRoute(name, params, services = createTestServices()) {
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  return renderWithProviders(<RootNavigator />, services, { routes });
}
