import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BookmarkButton } from '../../components/BookmarkButton';
import { useSurfaceStyle } from '../../components/Card';
import { DiscountBadge } from '../../components/DiscountBadge';
import { Flag } from '../../components/Flag';
import { IconNote } from '../../components/IconNote';
import { ImageTile } from '../../components/ImageTile';
import { SpringPressable } from '../../components/SpringPressable';
import { usePriceSummary } from '../../components/usePriceSummary';
import { useProductTitle } from '../../components/useProductTitle';
import type { RankedDeal } from '../../domain/dealRanking';
import { useLocale } from '../../i18n/useLocale';
import { useOpenProduct } from '../../navigation/useOpenProduct';
import { radii, spacing } from '../../theme/geometry';
import { CARD_IMAGE_HEIGHT, CELL_PADDING } from './gridGeometry';

interface DealCardProps {
  deal: RankedDeal;
  receivedAt: number;
}

export const DealCard = memo(function DealCard({ deal, receivedAt }: DealCardProps): ReactElement {
  const { t, getCountryName, formatPercent } = useLocale();
  const openProduct = useOpenProduct();
  const { listing, comparison, drop } = deal;
  const { lead, badgePercent, caption, accessibilityLabel } = usePriceSummary(comparison);
  const title = useProductTitle(listing.product);
  const dropText =
    drop &&
    !comparison.isExpired &&
    t('deals.drop', {
      percent: formatPercent(drop.percent),
      inCountry: getCountryName(drop.store.countryCode, 'in'),
    });

  return (
    <View style={styles.cell}>
      <SpringPressable
        aria-label={[title, accessibilityLabel, dropText].filter(Boolean).join(', ')}
        onPress={() => openProduct({ productId: listing.product.id })}
        style={[styles.card, useSurfaceStyle()]}
      >
        <ImageTile product={listing.product} style={styles.image} />
        <View style={styles.badge}>
          {badgePercent !== null && <DiscountBadge percent={badgePercent} />}
        </View>
        <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.prices}>
          {lead && (
            <>
              <AppText
                variant="cardPrice"
                color="primary"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1}
              >
                {lead.price}
              </AppText>
              <View style={styles.storeLine}>
                <Flag countryCode={lead.countryCode} size={15} />
                <AppText variant="captionStrong" style={styles.storeName}>
                  {lead.store}
                </AppText>
              </View>
            </>
          )}
          {caption !== null && (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          )}
          {dropText && <IconNote icon="trending-down" text={dropText} isPositive />}
        </View>
      </SpringPressable>
      <View style={styles.bookmark}>
        <BookmarkButton received={{ listing, receivedAt }} surface="image" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, padding: CELL_PADDING },
  card: { flex: 1, padding: spacing.sm, paddingBottom: spacing.md, borderRadius: radii.card },
  image: { height: CARD_IMAGE_HEIGHT },
  badge: { position: 'absolute', top: 14, left: 14 },
  bookmark: { position: 'absolute', top: 11, right: 11 },
  title: { minHeight: 38, marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  prices: { gap: 1, marginTop: spacing.xxs, paddingHorizontal: spacing.xs },
  storeLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1 },
  storeName: { flex: 1 },
});
