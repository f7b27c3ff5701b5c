import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RootNavigator } from '../navigation/RootNavigator';
import { MarketProvider } from '../queries/MarketProvider';
import { useConnectivityEvents } from '../queries/useConnectivity';
import { CrashScreen } from '../screens/crash/CrashScreen';
import { useStorageFailureNotice, useWithdrawnCurrencyNotice } from './useNotices';

export function Shell(): ReactElement {
  useConnectivityEvents();
  useStorageFailureNotice();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <MarketProvider>
        <RootNavigator />
        <CurrencyWatcher />
      </MarketProvider>
    </ErrorBoundary>
  );
}

function CurrencyWatcher(): null {
  useWithdrawnCurrencyNotice();
  return null;
}
