import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { RequestFailedView } from '../components/RequestFailedView';
import { Screen } from '../components/Screen';
import { useLocale } from '../i18n/useLocale';
import { useMarket } from '../queries/MarketProvider';
import { DealsScreen } from '../screens/deals/DealsScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
  const { t } = useLocale();
  const { storesStatus } = useMarket();

  // The stores are cached during the first run, so they are missing only if that cache was lost.
  if (storesStatus !== 'success') {
    return (
      <Screen>
        {storesStatus === 'error' ? (
          <RequestFailedView />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
        )}
      </Screen>
    );
  }

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Deals" component={DealsScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
