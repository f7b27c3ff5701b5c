import { useNavigation } from '@react-navigation/native';

import type { Store } from '../../domain/catalog';
import { getDefaultCurrency } from '../../domain/settings';
import { useUpdateSettings } from '../../state/settings';

/** Sets the home market with its default currency, and shows the last step of the first run. */
export function useSelectInitialMarket(): (store: Store) => void {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  return (store) => {
    updateSettings({ homeStoreId: store.id, currency: getDefaultCurrency(store.countryCode) });
    navigation.navigate('ConfirmMarket');
  };
}
