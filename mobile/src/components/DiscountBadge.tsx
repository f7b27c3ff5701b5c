import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import { radii, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { AppText } from './AppText';

interface DiscountBadgeProps {
  percent: number;
  isLarge?: boolean;
}

export function DiscountBadge({ percent, isLarge = false }: DiscountBadgeProps): ReactElement {
  const { formatDiscount } = useLocale();
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.badge }]}>
      <AppText variant={isLarge ? 'rowPrice' : 'captionStrong'} color="onBadge">
        {formatDiscount(percent)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.badge },
});
