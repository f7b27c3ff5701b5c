import type { ReactElement } from 'react';

import { listSelectableCurrencies } from '../domain/settings';
import { useLocale } from '../i18n/useLocale';
import { useMarket } from '../queries/MarketProvider';
import { useSetting, useUpdateSettings } from '../state/settings';
import { OptionPicker } from './OptionPicker';

export function CurrencyPicker(): ReactElement {
  const { t } = useLocale();
  const { pricing } = useMarket();
  const selectedCurrency = useSetting('currency');
  const updateSettings = useUpdateSettings();
  return (
    <OptionPicker
      label={t('market.currency')}
      values={listSelectableCurrencies(pricing.rates)}
      selectedValue={selectedCurrency}
      getLabel={(currency) => `${currency} · ${t(`currencies.${currency}`)}`}
      onSelect={(currency) => updateSettings({ currency })}
    />
  );
}
