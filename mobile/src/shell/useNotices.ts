import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useToast } from '../components/useToast';
import { BASE_CURRENCY } from '../domain/conversion';
import { useLocale } from '../i18n/useLocale';
import { useMarket } from '../queries/MarketProvider';
import { useUpdateSettings } from '../state/settings';
import { useUserData } from '../state/userData';

export function useStorageFailureNotice(): void {
  const { t } = useLocale();
  const showToast = useToast();
  const { pendingFailure } = useUserData();
  const failure = useStore(pendingFailure);

  useEffect(() => {
    if (failure === null) return;
    showToast({ message: t(failure === 'read' ? 'notices.storageRead' : 'notices.storageWrite') });
    pendingFailure.setState(null, true);
  }, [failure, pendingFailure, showToast, t]);
}

/** Switches to the euro when the selected currency has left the exchange rates. */
export function useWithdrawnCurrencyNotice(): void {
  const { t } = useLocale();
  const showToast = useToast();
  const updateSettings = useUpdateSettings();
  const { currency, rates } = useMarket().pricing;
  const isWithdrawn = rates !== null && !(currency in rates.rates);

  useEffect(() => {
    if (!isWithdrawn) return;
    updateSettings({ currency: BASE_CURRENCY });
    showToast({ message: t('notices.currencyWithdrawn', { currency }) });
  }, [isWithdrawn, currency, showToast, t, updateSettings]);
}
