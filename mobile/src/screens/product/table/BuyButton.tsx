import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SpringPressable } from '../../../components/SpringPressable';
import { useToast } from '../../../components/useToast';
import type { PricedRow } from '../../../domain/priceRows';
import { useLocale } from '../../../i18n/useLocale';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/geometry';
import { useColors } from '../../../theme/themes';

interface BuyButtonProps {
  row: PricedRow;
  price: string;
  isBest: boolean;
}

/** Renders nothing for an offer from a snapshot, which has no link. */
export function BuyButton({ row, price, isBest }: BuyButtonProps): ReactElement | null {
  const { t, getCountryName } = useLocale();
  const colors = useColors();
  const { links } = useServices();
  const showToast = useToast();
  const { url } = row.offer;
  if (url === undefined) return null;

  const inCountry = getCountryName(row.store.countryCode, 'in');
  return (
    <SpringPressable
      role="link"
      aria-label={t('product.buyLabel', { inCountry, price })}
      hitSlop={6}
      onPress={() =>
        links.openUrl(url).catch(() => showToast({ message: t('notices.linkFailed') }))
      }
      style={[styles.button, { backgroundColor: isBest ? colors.primary : colors.inset }]}
    >
      <AppText variant="label" color={isBest ? 'onPrimary' : 'text'}>
        {t('product.buy')}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 50,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.md,
  },
});
