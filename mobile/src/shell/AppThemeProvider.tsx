import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '../services/ServicesContext';
import { useSetting } from '../state/settings';
import { darkTheme, lightTheme } from '../theme/themes';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { system } = useServices();
  const preference = useSetting('theme');
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  useEffect(() => {
    system.applyTheme(preference, theme.tokens.background);
  }, [system, preference, theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
