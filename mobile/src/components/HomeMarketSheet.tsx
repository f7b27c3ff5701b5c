import { useState, type ReactElement } from 'react';

import type { Store } from '../domain/catalog';
import { useLocale } from '../i18n/useLocale';
import { ActionButton } from './ActionButton';
import { Banner } from './Banner';
import type { Note } from './IconNote';
import { Sheet, type SheetControl } from './Sheet';
import { StoreChoiceList } from './StoreChoiceList';
import { useAnnouncement } from './useAnnouncement';
import { useMarketDetection } from './useMarketDetection';

interface HomeMarketSheetProps extends SheetControl {
  onSelect: (store: Store) => void;
}

export function HomeMarketSheet({ onSelect, onClose }: HomeMarketSheetProps): ReactElement {
  const { t, getCountryName } = useLocale();
  const { isDetecting, detectMarket } = useMarketDetection();
  const [notice, setNotice] = useState<Note | null>(null);
  useAnnouncement(notice?.text ?? null);

  function selectStore(store: Store): void {
    onSelect(store);
    onClose();
  }

  // The result shows in the sheet: Android attaches a toast to the sheet, and closes it with it.
  async function detectAgain(): Promise<void> {
    const result = await detectMarket();
    if ('notice' in result) {
      setNotice({ icon: 'map-marker-off-outline', text: result.notice });
      return;
    }
    onSelect(result.store);
    const country = getCountryName(result.store.countryCode);
    setNotice({ icon: 'map-marker-check-outline', text: t('market.detected', { country }) });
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
      {notice !== null && <Banner icon={notice.icon} message={notice.text} />}
      <StoreChoiceList onSelect={selectStore} />
    </Sheet>
  );
}
