import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { OFFER_CACHE_LIFETIME_MS } from '../../domain/freshness';
import { useLocale } from '../../i18n/useLocale';
import { useMarket } from '../../queries/MarketProvider';
import { useIsOnline, useRetryFailedQueries } from '../../queries/useConnectivity';

interface OutdatedBannerProps {
  receivedAt: number;
  hasFailed: boolean;
}

export function OutdatedBanner({
  receivedAt,
  hasFailed,
}: OutdatedBannerProps): ReactElement | null {
  const { t, formatAge } = useLocale();
  const { now } = useMarket().pricing;
  const isOnline = useIsOnline();
  const retry = useRetryFailedQueries();
  const age = formatAge(receivedAt, now);

  if (!isOnline || hasFailed) {
    const message = t(isOnline ? 'product.outdatedFailed' : 'product.outdatedOffline', { age });
    return <Banner icon="cloud-off-outline" message={message} onRetry={retry} />;
  }
  if (now - receivedAt > OFFER_CACHE_LIFETIME_MS) {
    return <Banner icon="refresh" message={t('product.refreshing', { age })} />;
  }
  return null;
}
