import type { ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { DeliveryCountrySheet } from '../../components/DeliveryCountrySheet';
import { SectionTitle } from '../../components/SectionTitle';
import { SheetSettingRow } from '../../components/SettingRow';
import { useLocale } from '../../i18n/useLocale';
import { useMarket } from '../../queries/MarketProvider';
import { CardFeeSheet } from './CardFeeSheet';

export function DeliverySection(): ReactElement {
  const { t, getCountryName, formatPercent } = useLocale();
  const { deliveryCountryCode, cardFeePercent } = useMarket().pricing;
  return (
    <>
      <SectionTitle
        icon="truck-outline"
        title={t('settings.delivery')}
        hint={t('settings.deliveryHint')}
      />
      <RowCard>
        <SheetSettingRow
          label={t('settings.deliveryCountry')}
          value={getCountryName(deliveryCountryCode)}
          countryCode={deliveryCountryCode}
          renderSheet={(onClose) => <DeliveryCountrySheet onClose={onClose} />}
        />
        <SheetSettingRow
          label={t('settings.cardFee')}
          value={formatPercent(cardFeePercent)}
          renderSheet={(onClose) => <CardFeeSheet onClose={onClose} />}
        />
      </RowCard>
    </>
  );
}
