import type { ReactElement } from 'react';

import type { Store } from '../domain/catalog';
import { useLocale } from '../i18n/useLocale';
import { useMarket } from '../queries/MarketProvider';
import { RowCard } from './Card';
import { CountryRow } from './CountryRow';

interface StoreChoiceListProps {
  onSelect: (store: Store) => void;
}

export function StoreChoiceList({ onSelect }: StoreChoiceListProps): ReactElement {
  const { sortByCountryName } = useLocale();
  const { activeStores, homeStore } = useMarket();
  return (
    <RowCard>
      {sortByCountryName(activeStores).map((store) => (
        <CountryRow
          key={store.id}
          role="radio"
          countryCode={store.countryCode}
          caption={store.currency}
          isChecked={store.id === homeStore?.id}
          onPress={() => onSelect(store)}
        />
      ))}
    </RowCard>
  );
}
