import { useState, type ReactElement } from 'react';

import type { Store } from '../domain/catalog';
import { useLocale } from '../i18n/useLocale';
import { ActionButton } from './ActionButton';
import { Banner } from './Banner';
import { Sheet, type SheetControl } from './Sheet';
import { StoreChoiceList } from './StoreChoiceList';
import { useMarketDetection } from './useMarketDetection';
import { useToast } from './useToast';

interface HomeMarketSheetProps extends SheetControl {
  onSelect: (store: Store) => void;
}

export function HomeMarketSheet({ onSelect, onClose }: HomeMarketSheetProps): ReactElement {
  const { t, getCountryName } = useLocale();
  const showToast = useToast();
  const { isDetecting, detectMarket } = useMarketDetection();
  const [notice, setNotice] = useState<string | null>(null);

  function selectStore(store: Store): void {
    onSelect(store);
    onClose();
  }

  async function detectAgain(): Promise<void> {
    const result = await detectMarket();
    if ('notice' in result) {
      setNotice(result.notice);
      return;
    }
    selectStore(result.store);
    const country = getCountryName(result.store.countryCode);
    showToast({ message: t('market.detected', { country }) });
  }

  return (
    <Sheet title={t('market.homeMarket')} onClose={onClose}>
      <ActionButton
        mode="outlined"
        icon="crosshairs-gps"
        label={t('market.detectAgain')}
        isBusy={isDetecting}
        onPress={detectAgain}
      />
      {notice !== null && <Banner icon="map-marker-off-outline" message={notice} />}
      <StoreChoiceList onSelect={selectStore} />
    </Sheet>
  );
}
