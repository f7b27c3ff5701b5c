import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { RowCard } from '../../components/Card';
import { CurrencyRow, HomeMarketRow } from '../../components/RegionRows';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { StateView } from '../../components/StateView';
import { useLocale } from '../../i18n/useLocale';
import { useUpdateSettings } from '../../state/settings';
import { useSelectInitialMarket } from './useSelectInitialMarket';

export function ConfirmMarketScreen(): ReactElement {
  const { t } = useLocale();
  const updateSettings = useUpdateSettings();
  const selectMarket = useSelectInitialMarket();
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <StateView
          icon="map-marker-check-outline"
          title={t('firstRun.confirmTitle')}
          message={t('firstRun.confirmMessage')}
        >
          <RowCard>
            <HomeMarketRow onSelect={selectMarket} />
            <CurrencyRow />
          </RowCard>
          <ActionButton
            label={t('firstRun.start')}
            onPress={() => updateSettings({ onboarded: true })}
          />
        </StateView>
      </ScrollBody>
    </Screen>
  );
}
