import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { DeliveryCountrySheet } from '../../components/DeliveryCountrySheet';
import { Segments } from '../../components/Segments';
import { TextButton } from '../../components/TextButton';
import type { ComparableListing } from '../../domain/catalog';
import { findDeliveredWinner, type Comparison } from '../../domain/comparison';
import { PRICE_MODES, type PriceMode } from '../../domain/settings';
import { useLocale } from '../../i18n/useLocale';
import { useMarket } from '../../queries/MarketProvider';
import { useSetting, useUpdateSettings } from '../../state/settings';
import { spacing } from '../../theme/geometry';

interface PriceModeSwitchProps {
  listing: ComparableListing;
  comparison: Comparison;
}

/** The switch between store and delivered prices, with the notes that sit above the table. */
export function PriceModeSwitch({ listing, comparison }: PriceModeSwitchProps): ReactElement {
  const { t, getCountryName } = useLocale();
  const { pricing } = useMarket();
  const selectedMode = useSetting('priceMode');
  const updateSettings = useUpdateSettings();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const isDeliveredSelected = selectedMode === 'delivered';
  const canHintWinner = !isDeliveredSelected && !comparison.isExpired;
  const winner = canHintWinner ? findDeliveredWinner(listing, pricing) : null;

  function getModeLabel(mode: PriceMode): string {
    if (mode === 'store') return t('delivery.storePrice');
    return t('delivery.deliveredTo', {
      toCountry: getCountryName(pricing.deliveryCountryCode, 'to'),
    });
  }

  return (
    <>
      <Segments
        values={PRICE_MODES}
        selectedValue={selectedMode}
        getLabel={getModeLabel}
        onSelect={(priceMode) => updateSettings({ priceMode })}
      />
      {winner && (
        <Banner
          icon="truck-outline"
          message={t('delivery.winner', { country: getCountryName(winner.countryCode) })}
          onPress={() => updateSettings({ priceMode: 'delivered' })}
        />
      )}
      {isDeliveredSelected && comparison.priceMode === 'store' && (
        <Banner icon="truck-alert-outline" message={t('delivery.noEstimate')} />
      )}
      <View style={styles.noteLine}>
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {t('product.commissionShort')}
        </AppText>
        {isDeliveredSelected && (
          <TextButton
            label={t('delivery.changeCountry')}
            onPress={() => setIsChoosingCountry(true)}
          />
        )}
      </View>
      {isChoosingCountry && <DeliveryCountrySheet onClose={() => setIsChoosingCountry(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  noteLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
  note: { flex: 1 },
});
