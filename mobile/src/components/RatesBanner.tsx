import type { ReactElement } from 'react';

import { areRatesOutdated } from '../domain/conversion';
import { useLocale } from '../i18n/useLocale';
import { useMarket } from '../queries/MarketProvider';
import { useIsOnline, useRetryFailedQueries } from '../queries/useConnectivity';
import { Banner } from './Banner';

interface RatesBannerProps {
  /** Also shows the date of recent rates that cannot be refreshed. */
  showsCachedDate?: boolean;
}

/** Says when there are no exchange rates, or how old they are. */
export function RatesBanner({ showsCachedDate = false }: RatesBannerProps): ReactElement | null {
  const { t, formatCalendarDate } = useLocale();
  const { pricing, hasRatesFailed } = useMarket();
  const isOnline = useIsOnline();
  const retry = useRetryFailedQueries();
  const { rates, now } = pricing;

  if (!rates) {
    return hasRatesFailed ? (
      <Banner icon="swap-horizontal" message={t('prices.conversionUnavailable')} onRetry={retry} />
    ) : null;
  }
  const isCached = hasRatesFailed || !isOnline;
  if (!areRatesOutdated(rates, now) && !(showsCachedDate && isCached)) return null;

  const message = t('prices.ratesDate', { date: formatCalendarDate(rates.date) });
  return <Banner icon="swap-horizontal" message={message} />;
}
