import '../global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';
import { loadAsync as loadFonts } from 'expo-font';
import { hideAsync as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { restoreAuthSession } from './api/authSession';
import { monitorConnectivity } from './api/connectivity';
import { configureHttp } from './api/http';
import { queryClient } from './api/queryClient';
import { CrashScreen } from './components/states/CrashScreen';
import { ToastHost } from './components/ToastHost';
import { DeviceProvider } from './device/DeviceContext';
import type { Device } from './device/types';
import { useColorSchemePreference, useLanguagePreference } from './hooks/usePreferences';
import { restoreState, store } from './redux/store';
import { AppNavigation, type AppNavigationProps } from './routes/AppNavigation';
import { palettes } from './theme/colors';
import { fontAssets } from './theme/fontAssets';
import { ThemeProvider } from './theme/ThemeProvider';

interface ThemedAppProps extends AppNavigationProps {
  /** Drawn over every screen, inside the app's providers. */
  overlay?: ReactNode;
}

interface AppOptions extends ThemedAppProps {
  device: Device;
  apiUrl: string;
  /** Replaces axios's network transport. */
  apiAdapter?: AxiosAdapter;
}

function ThemedApp({ overlay, ...navigationProps }: ThemedAppProps) {
  const scheme = useColorSchemePreference();
  useLanguagePreference();

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);
  useEffect(() => {
    void hideSplash();
  }, []);

  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppNavigation {...navigationProps} />
      </ErrorBoundary>
      <ToastHost />
      {overlay}
    </ThemeProvider>
  );
}

/** Returns the root component. The splash stays until fonts, state and cache are restored. */
export function createApp({ device, apiUrl, apiAdapter, ...props }: AppOptions): ComponentType {
  void preventAutoHideAsync();
  configureHttp(apiUrl, apiAdapter);
  // The app starts even if one part fails: with the system font, or signed out.
  const restoration = Promise.allSettled([
    loadFonts(fontAssets),
    restoreState().then(() => restoreAuthSession(device)),
  ]);

  return function App() {
    const [isRestored, setIsRestored] = useState(false);
    useEffect(() => void restoration.then(() => setIsRestored(true)), []);
    useEffect(() => monitorConnectivity(device.network), []);
    if (!isRestored) return null;

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DeviceProvider device={device}>
              <StoreProvider store={store}>
                <QueryClientProvider client={queryClient}>
                  <ThemedApp {...props} />
                </QueryClientProvider>
              </StoreProvider>
            </DeviceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
