import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useLocale } from '../../i18n/useLocale';
import { useIsOnline, useRetryFailedQueries } from '../../queries/useConnectivity';

/** Without `onRetry`, Retry repeats every failed request. */
export function SearchErrorRow({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const retryFailedQueries = useRetryFailedQueries();
  return (
    <Banner
      icon="cloud-off-outline"
      message={t(isOnline ? 'search.failed' : 'search.offline')}
      onRetry={onRetry ?? retryFailedQueries}
    />
  );
}
