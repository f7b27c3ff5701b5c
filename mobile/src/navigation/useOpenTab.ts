import { useNavigation } from '@react-navigation/native';

import type { TabParamList } from './routes';

/** Returns a function that closes the screens above the tabs and shows a tab. */
export function useOpenTab(): (tab: keyof TabParamList) => void {
  const navigation = useNavigation();
  return (tab) => {
    const target =
      tab === 'Search' ? { screen: tab, params: { shouldFocusField: true } } : { screen: tab };
    navigation.navigate('Tabs', target, { pop: true });
  };
}
