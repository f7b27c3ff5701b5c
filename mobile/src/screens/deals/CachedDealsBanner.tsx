import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useLocale } from '../../i18n/useLocale';
import { useMarket } from '../../queries/MarketProvider';
import { useIsOnline, useRetryFailedQueries } from '../../queries/useConnectivity';

interface CachedDealsBannerProps {
  receivedAt: number;
  hasFailed: boolean;
}

export function CachedDealsBanner({
  receivedAt,
  hasFailed,
}: CachedDealsBannerProps): ReactElement | null {
  const { t, formatTimestamp } = useLocale();
  const { pricing } = useMarket();
  const isOnline = useIsOnline();
  const retry = useRetryFailedQueries();
  if (isOnline && !hasFailed) return null;

  const time = formatTimestamp(receivedAt, pricing.now);
  const message = t(isOnline ? 'deals.refreshFailed' : 'deals.offline', { time });
  return <Banner icon="cloud-off-outline" message={message} onRetry={retry} />;
}
