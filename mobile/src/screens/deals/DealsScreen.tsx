import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarketPill } from '../../components/MarketPill';
import { RatesBanner } from '../../components/RatesBanner';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TabHeader } from '../../components/TabHeader';
import type { DealGroup } from '../../domain/catalog';
import { useLocale } from '../../i18n/useLocale';
import { useMarket } from '../../queries/MarketProvider';
import { useDeals } from '../../queries/useDeals';
import { GUTTER, spacing } from '../../theme/geometry';
import { CachedDealsBanner } from './CachedDealsBanner';
import { DealGrid } from './DealGrid';

const DEAL_GROUPS: DealGroup[] = ['hot', 'savings', 'gems'];

export function DealsScreen(): ReactElement {
  const { t } = useLocale();
  const { pricing } = useMarket();
  const [group, setGroup] = useState<DealGroup>('hot');
  const query = useDeals(group);
  return (
    <Screen>
      <TabHeader
        title={t('deals.title')}
        subtitle={t('deals.storeCount', { count: pricing.visibleStores.length })}
      >
        <MarketPill />
      </TabHeader>
      <View style={styles.controls}>
        {query.data && (
          <CachedDealsBanner receivedAt={query.dataUpdatedAt} hasFailed={query.isError} />
        )}
        <RatesBanner />
        <Segments
          values={DEAL_GROUPS}
          selectedValue={group}
          getLabel={(value) => t(`deals.${value}`)}
          onSelect={setGroup}
        />
      </View>
      <DealGrid group={group} query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
});
