import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { StateView } from '../../components/StateView';
import { isShopInternalBarcode } from '../../domain/barcode';
import type { ProductReference } from '../../domain/catalog';
import { useLocale } from '../../i18n/useLocale';
import { useOpenTab } from '../../navigation/useOpenTab';

export function NotFoundView({ reference }: { reference: ProductReference }): ReactElement {
  const { t } = useLocale();
  const openTab = useOpenTab();

  function getMessage(): string {
    if (!('barcode' in reference)) return t('product.notFoundProduct');

    const { barcode } = reference;
    return isShopInternalBarcode(barcode)
      ? t('product.notFoundShopLabel', { barcode })
      : t('product.notFoundBarcode', { barcode });
  }

  return (
    <StateView icon="barcode-off" title={t('product.notFoundTitle')} message={getMessage()}>
      <ActionButton
        icon="magnify"
        label={t('product.searchByName')}
        onPress={() => openTab('Search')}
      />
      <ActionButton
        mode="outlined"
        label={t('product.scanAgain')}
        onPress={() => openTab('Scan')}
      />
    </StateView>
  );
}
