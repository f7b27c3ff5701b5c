import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import { useToast } from '../../components/useToast';
import { useLocale } from '../../i18n/useLocale';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useServices } from '../../services/ServicesContext';

interface CameraStateProps {
  onTypeCode: () => void;
}

export function CameraDeniedView({ onTypeCode }: CameraStateProps): ReactElement {
  const { t } = useLocale();
  const { links } = useServices();
  const openTab = useOpenTab();
  const showToast = useToast();

  function openSettings(): void {
    links.openSystemSettings().catch(() => showToast({ message: t('notices.linkFailed') }));
  }

  return (
    <Screen>
      <ScrollBody>
        <StateView
          icon="camera-off-outline"
          title={t('scan.deniedTitle')}
          message={t('scan.deniedMessage')}
        >
          <ActionButton icon="cog-outline" label={t('scan.openSettings')} onPress={openSettings} />
          <ActionButton
            mode="outlined"
            label={t('scan.searchInstead')}
            onPress={() => openTab('Search')}
          />
          <ActionButton mode="text" label={t('scan.typeCode')} onPress={onTypeCode} />
        </StateView>
      </ScrollBody>
    </Screen>
  );
}

export function CameraFailedView({
  onRetry,
  onTypeCode,
}: CameraStateProps & { onRetry: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Screen>
      <ScrollBody>
        <StateView
          icon="camera-off-outline"
          title={t('scan.failedTitle')}
          message={t('scan.failedMessage')}
        >
          <ActionButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
          <ActionButton mode="outlined" label={t('scan.typeCode')} onPress={onTypeCode} />
        </StateView>
      </ScrollBody>
    </Screen>
  );
}
