import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Sheet, type SheetControl } from '../../components/Sheet';
import { useLocale } from '../../i18n/useLocale';
import { clearRecords } from '../../state/collection';
import { useUserData } from '../../state/userData';

export function ClearHistorySheet({ onClose }: SheetControl): ReactElement {
  const { t } = useLocale();
  const { scans } = useUserData();

  function clearHistory(): void {
    onClose();
    clearRecords(scans);
  }

  return (
    <Sheet title={t('saved.clearTitle')} onClose={onClose}>
      <AppText color="secondaryText">{t('saved.clearMessage')}</AppText>
      <ActionButton
        isDestructive
        icon="trash-can-outline"
        label={t('saved.clearConfirm')}
        onPress={clearHistory}
      />
      <ActionButton mode="outlined" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
