import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { CountryRow } from '../../components/CountryRow';
import { SectionTitle } from '../../components/SectionTitle';
import type { Store } from '../../domain/catalog';
import { useLocale } from '../../i18n/useLocale';
import { useMarket } from '../../queries/MarketProvider';
import { useUpdateSettings } from '../../state/settings';

export function StoresSection(): ReactElement {
  const { t, sortByCountryName } = useLocale();
  const { activeStores, pricing } = useMarket();
  const updateSettings = useUpdateSettings();
  const { visibleStores, homeStoreId } = pricing;
  const hiddenIds = activeStores.flatMap((store) =>
    visibleStores.includes(store) ? [] : store.id,
  );

  function renderRow(store: Store): ReactElement {
    const isVisible = visibleStores.includes(store);
    const isLastVisible = isVisible && visibleStores.length === 1;
    const description =
      store.id === homeStoreId ? `${store.currency} · ${t('market.yourMarket')}` : store.currency;
    return (
      <CountryRow
        key={store.id}
        role="switch"
        countryCode={store.countryCode}
        caption={isLastVisible ? t('settings.lastStoreHint') : description}
        isChecked={isVisible}
        isDisabled={isLastVisible}
        onPress={() => updateSettings({ hiddenStoreIds: xor(hiddenIds, [store.id]) })}
      />
    );
  }

  return (
    <>
      <SectionTitle
        icon="storefront-outline"
        title={t('settings.stores')}
        hint={t('settings.storesHint')}
      />
      <RowCard>{sortByCountryName(activeStores).map(renderRow)}</RowCard>
    </>
  );
}
