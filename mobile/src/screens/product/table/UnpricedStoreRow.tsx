import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Flag } from '../../../components/Flag';
import type { UnpricedRow } from '../../../domain/priceRows';
import { useLocale } from '../../../i18n/useLocale';
import { useMarket } from '../../../queries/MarketProvider';
import { spacing } from '../../../theme/geometry';
import { FLAG_GAP, FLAG_SIZE, ROW_PADDING } from './tableGeometry';

export function UnpricedStoreRow({ row }: { row: UnpricedRow }): ReactElement {
  const { t, getCountryName } = useLocale();
  const { deliveryCountryCode } = useMarket().pricing;
  const name = getCountryName(row.store.countryCode);
  const reason =
    row.reason === 'unavailable'
      ? t('prices.notAvailable')
      : t('delivery.doesNotDeliver', { toCountry: getCountryName(deliveryCountryCode, 'to') });
  return (
    <View accessible aria-label={`${name}, ${reason}`} style={styles.row}>
      <View style={styles.flag}>
        <Flag countryCode={row.store.countryCode} size={FLAG_SIZE} />
      </View>
      <View style={styles.texts}>
        <AppText color="secondaryText">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {reason}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: FLAG_GAP,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.md,
  },
  flag: { opacity: 0.55 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
