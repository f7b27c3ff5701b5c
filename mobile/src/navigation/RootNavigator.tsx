import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { ConfirmMarketScreen } from '../screens/firstRun/ConfirmMarketScreen';
import { CountryPickerScreen } from '../screens/firstRun/CountryPickerScreen';
import { WelcomeScreen } from '../screens/firstRun/WelcomeScreen';
import { ProductScreen } from '../screens/product/ProductScreen';
import { useSetting } from '../state/settings';
import { useAppTheme } from '../theme/themes';
import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const isOnboarded = useSetting('onboarded');
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen
              name="Product"
              component={ProductScreen}
              // From iOS 26 a swipe anywhere goes back, which would take the chart's gesture.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="CountryPicker" component={CountryPickerScreen} />
            <Stack.Screen name="ConfirmMarket" component={ConfirmMarketScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
