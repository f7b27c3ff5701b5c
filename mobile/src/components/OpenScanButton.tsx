import type { ReactElement } from 'react';

import { useLocale } from '../i18n/useLocale';
import { useOpenTab } from '../navigation/useOpenTab';
import { ActionButton } from './ActionButton';

export function OpenScanButton({ mode }: { mode?: 'outlined' }): ReactElement {
  const { t } = useLocale();
  const openTab = useOpenTab();
  return (
    <ActionButton
      mode={mode}
      icon="barcode-scan"
      label={t('scan.title')}
      onPress={() => openTab('Scan')}
    />
  );
}
