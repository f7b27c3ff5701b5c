import type { ReactElement } from 'react';

import type { Store } from '../domain/catalog';
import { useLocale } from '../i18n/useLocale';
import { useMarket } from '../queries/MarketProvider';
import { ActionButton } from './ActionButton';
import { CurrencyPicker } from './CurrencyPicker';
import { HomeMarketSheet } from './HomeMarketSheet';
import { SheetSettingRow } from './SettingRow';
import { Sheet } from './Sheet';

interface HomeMarketRowProps {
  onSelect: (store: Store) => void;
}

export function HomeMarketRow({ onSelect }: HomeMarketRowProps): ReactElement {
  const { t, getCountryName } = useLocale();
  const countryCode = useMarket().homeStore?.countryCode;
  return (
    <SheetSettingRow
      label={t('market.homeMarket')}
      value={countryCode && getCountryName(countryCode)}
      countryCode={countryCode}
      renderSheet={(onClose) => <HomeMarketSheet onSelect={onSelect} onClose={onClose} />}
    />
  );
}

export function CurrencyRow(): ReactElement {
  const { t } = useLocale();
  const { pricing } = useMarket();
  return (
    <SheetSettingRow
      label={t('market.currency')}
      value={pricing.currency}
      renderSheet={(onClose) => (
        <Sheet title={t('market.currency')} onClose={onClose}>
          <CurrencyPicker />
          <ActionButton label={t('common.done')} onPress={onClose} />
        </Sheet>
      )}
    />
  );
}
