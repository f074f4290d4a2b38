import { Cinzel_700Bold } from '@expo-google-fonts/cinzel/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/Toast';
import { ServicesProvider } from '@/providers/ServicesProvider';
import type { Services } from '@/services/services';
import { loadStoredData } from '@/store/localData';
import { useStorageStatus } from '@/store/storageStatusStore';

import { ErrorScreen } from './recovery/ErrorScreen';
import { RecoveryScreen } from './recovery/RecoveryScreen';
import { WriteFailureGuard } from './recovery/WriteFailureGuard';
import { RootNavigator } from './RootNavigator';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Cinzel_700Bold };

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const loadStatus = useStorageStatus((state) => state.loadStatus);
  const isLaunched = (areFontsLoaded || fontError !== null) && loadStatus !== 'loading';

  useEffect(() => {
    void loadStoredData();
  }, []);

  useEffect(() => {
    if (isLaunched) SplashScreen.hide();
  }, [isLaunched]);

  if (!isLaunched) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar style="light" />
        <ErrorBoundary FallbackComponent={ErrorScreen}>
          {loadStatus === 'ready' ? (
            <ServicesProvider services={services}>
              <WriteFailureGuard>
                <RootNavigator />
              </WriteFailureGuard>
            </ServicesProvider>
          ) : (
            <RecoveryScreen loadStatus={loadStatus} />
          )}
        </ErrorBoundary>
        <ToastHost />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
