import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProductReference, ReceivedListing } from '../domain/catalog';
import { compareOffers } from '../domain/comparison';
import { useOpenProduct } from '../navigation/useOpenProduct';
import { useMarket } from '../queries/MarketProvider';
import { spacing } from '../theme/geometry';
import { AppText } from './AppText';
import { BookmarkButton } from './BookmarkButton';
import { DiscountBadge } from './DiscountBadge';
import { Flag } from './Flag';
import { IconNote, type Note } from './IconNote';
import { ImageTile } from './ImageTile';
import { ROW_IMAGE_SIZE, RowFrame } from './RowFrame';
import { usePriceSummary } from './usePriceSummary';
import { useProductTitle } from './useProductTitle';

interface ProductRowProps {
  received: ReceivedListing;
  /** Defaults to the product's id. */
  reference?: ProductReference;
  note?: Note | null;
  onDelete?: () => void;
}

export function ProductRow({ received, reference, note, onDelete }: ProductRowProps): ReactElement {
  const { pricing } = useMarket();
  const openProduct = useOpenProduct();
  const { listing } = received;
  const comparison = useMemo(() => compareOffers(listing, pricing), [listing, pricing]);
  const { lead, badgePercent, caption, accessibilityLabel } = usePriceSummary(comparison);
  const title = useProductTitle(listing.product);

  return (
    <RowFrame
      label={[title, accessibilityLabel, note?.text].filter(Boolean).join(', ')}
      image={<ImageTile product={listing.product} style={styles.image} />}
      trailingButton={<BookmarkButton received={received} surface="card" />}
      onPress={() => openProduct(reference ?? { productId: listing.product.id })}
      onDelete={onDelete}
    >
      <AppText variant="cardTitle" numberOfLines={2}>
        {title}
      </AppText>
      {lead && (
        <View style={styles.priceLine}>
          <AppText variant="cardPrice" color="primary">
            {lead.price}
          </AppText>
          {badgePercent !== null && <DiscountBadge percent={badgePercent} />}
        </View>
      )}
      <View style={styles.storeLine}>
        {lead && <Flag countryCode={lead.countryCode} size={15} />}
        <AppText variant="caption" color="secondaryText" style={styles.storeText}>
          {[lead?.store, caption].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {note && <IconNote {...note} />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  image: { width: ROW_IMAGE_SIZE, height: ROW_IMAGE_SIZE },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  storeLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1 },
  storeText: { flex: 1 },
});
