import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';

import { useLocale } from '../i18n/useLocale';
import { useMarket } from '../queries/MarketProvider';
import { useUpdateSettings } from '../state/settings';
import { RowCard } from './Card';
import { CountryRow } from './CountryRow';
import { Sheet, type SheetControl } from './Sheet';

export function DeliveryCountrySheet({ onClose }: SheetControl): ReactElement {
  const { t, sortByCountryName } = useLocale();
  const { activeStores, homeStore, pricing } = useMarket();
  const updateSettings = useUpdateSettings();
  const countries = uniqBy(
    activeStores.flatMap((store) => [store, ...store.destinations]),
    ({ countryCode }) => countryCode,
  );

  function selectCountry(countryCode: string): void {
    const isHome = countryCode === homeStore?.countryCode;
    updateSettings({ deliveryCountryCode: isHome ? null : countryCode });
    onClose();
  }

  return (
    <Sheet title={t('settings.deliveryCountry')} onClose={onClose}>
      <RowCard>
        {sortByCountryName(countries).map(({ countryCode }) => (
          <CountryRow
            key={countryCode}
            role="radio"
            countryCode={countryCode}
            caption={countryCode === homeStore?.countryCode ? t('market.yourMarket') : undefined}
            isChecked={countryCode === pricing.deliveryCountryCode}
            onPress={() => selectCountry(countryCode)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
