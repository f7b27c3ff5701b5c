import type { ReactElement } from 'react';

import { useLocale } from '../i18n/useLocale';
import { useIsOnline, useRetryFailedQueries } from '../queries/useConnectivity';
import { ActionButton } from './ActionButton';
import { StateView } from './StateView';

interface RequestFailedViewProps {
  /** Appended to the message. */
  note?: string;
}

export function RequestFailedView({ note }: RequestFailedViewProps): ReactElement {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const retry = useRetryFailedQueries();
  const message = t(isOnline ? 'common.failedMessage' : 'common.offlineMessage');
  return (
    <StateView
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={t(isOnline ? 'common.failedTitle' : 'common.offlineTitle')}
      message={note ? `${message} ${note}` : message}
    >
      <ActionButton icon="refresh" label={t('common.retry')} onPress={retry} />
    </StateView>
  );
}
