import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { AppThemeProvider } from './shell/AppThemeProvider';
import { createRuntime, type Runtime } from './shell/runtime';
import { Shell } from './shell/Shell';
import { UserDataContext } from './state/userData';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    const pendingRuntime = createRuntime(services);
    void pendingRuntime.then(setRuntime);
    return () => void pendingRuntime.then(({ queryClient }) => queryClient.clear());
  }, [services]);

  if (!runtime) return null;

  return (
    <ServicesContext value={services}>
      <UserDataContext value={runtime.userData}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={runtime.i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <AppThemeProvider>
                  <Shell />
                </AppThemeProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </UserDataContext>
    </ServicesContext>
  );
}
