import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AuthGate } from './navigation/AuthGate.tsx';
import { type Services, ServicesContext } from './services/services.ts';
import { ErrorBoundary } from './ui/ErrorBoundary.tsx';
import { ThemeProvider } from './ui/ThemeProvider.tsx';
import { ToastProvider } from './ui/Toast.tsx';
import { useAppFonts } from './ui/useAppFonts.ts';

interface AppProps {
  services: Services;
  /** Called when the splash screen can be hidden. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps): ReactElement | null {
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) onReady?.();
  }, [areFontsReady, onReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ThemeProvider>
            <ErrorBoundary>
              <ServicesContext value={services}>
                <ToastProvider>
                  <AuthGate />
                </ToastProvider>
              </ServicesContext>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
