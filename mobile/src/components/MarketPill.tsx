import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Store } from '../domain/catalog';
import { useLocale } from '../i18n/useLocale';
import { useMarket } from '../queries/MarketProvider';
import { useUpdateSettings } from '../state/settings';
import { radii, spacing } from '../theme/geometry';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useSurfaceStyle } from './Card';
import { CurrencyPicker } from './CurrencyPicker';
import { Flag } from './Flag';
import { SectionTitle } from './SectionTitle';
import { Sheet } from './Sheet';
import { SpringPressable } from './SpringPressable';
import { StoreChoiceList } from './StoreChoiceList';

export function MarketPill(): ReactElement {
  const { t, getCountryName } = useLocale();
  const { homeStore, pricing } = useMarket();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countryCode = homeStore?.countryCode ?? '';
  const { currency } = pricing;

  function selectStore(store: Store): void {
    updateSettings({ homeStoreId: store.id });
    setIsSheetOpen(false);
  }

  return (
    <>
      <SpringPressable
        aria-label={t('market.pillLabel', { country: getCountryName(countryCode), currency })}
        hitSlop={spacing.xs}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.pill, useSurfaceStyle()]}
      >
        <Flag countryCode={countryCode} size={22} />
        <AppText variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {currency}
        </AppText>
        <AppIcon name="chevron-down" size={18} />
      </SpringPressable>
      {isSheetOpen && (
        <Sheet title={t('market.sheetTitle')} onClose={() => setIsSheetOpen(false)}>
          <SectionTitle icon="cash-multiple" title={t('market.currency')} />
          <CurrencyPicker />
          <SectionTitle icon="earth" title={t('market.homeMarket')} />
          <StoreChoiceList onSelect={selectStore} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
});
