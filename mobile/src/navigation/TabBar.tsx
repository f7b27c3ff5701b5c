import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { BORDER_WIDTH, TAB_BAR_HEIGHT } from '../theme/geometry';
import { darkTheme, useAppTheme } from '../theme/themes';
import type { TabParamList } from './routes';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const appTheme = useAppTheme();
  const theme = state.routes[state.index]?.name === 'Scan' ? darkTheme : appTheme;
  const barStyle = {
    backgroundColor: theme.tokens.tabBar,
    borderTopColor: theme.tokens.border,
    minHeight: TAB_BAR_HEIGHT + insets.bottom,
    paddingBottom: insets.bottom,
  };

  function selectTab(routeKey: string, routeName: string): void {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <ThemeProvider theme={theme}>
      <View role="tablist" style={[styles.bar, barStyle]}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            tab={name as keyof TabParamList}
            isSelected={index === state.index}
            onPress={() => selectTab(key, name)}
          />
        ))}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: BORDER_WIDTH },
});
