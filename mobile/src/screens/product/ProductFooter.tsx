import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Offer } from '../../domain/catalog';
import { isStoreVisible } from '../../domain/comparison';
import { useLocale } from '../../i18n/useLocale';
import { useMarket } from '../../queries/MarketProvider';
import { spacing } from '../../theme/geometry';

interface ProductFooterProps {
  offers: Offer[];
  isDelivered: boolean;
}

export function ProductFooter({ offers, isDelivered }: ProductFooterProps): ReactElement {
  const { t, formatAge, formatCalendarDate } = useLocale();
  const { pricing } = useMarket();
  const { rates, now } = pricing;
  const checkTimes = offers
    .filter(({ available, storeId }) => available && isStoreVisible(storeId, pricing))
    .map(({ fetchedAt }) => Date.parse(fetchedAt));

  const lines = [
    checkTimes.length > 0 && t('product.checked', { age: formatAge(Math.min(...checkTimes), now) }),
    rates && t('prices.ratesDate', { date: formatCalendarDate(rates.date) }),
    isDelivered && t('delivery.estimateNote'),
    t('product.commission'),
  ].filter((line) => typeof line === 'string');

  return (
    <View style={styles.footer}>
      {lines.map((line) => (
        <AppText key={line} variant="caption" color="secondaryText">
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xxs, padding: spacing.xs },
});
