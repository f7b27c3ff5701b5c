import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconNote } from '../../components/IconNote';
import { ImageTile } from '../../components/ImageTile';
import { useProductTitle } from '../../components/useProductTitle';
import type { Product } from '../../domain/catalog';
import { useLocale } from '../../i18n/useLocale';
import { radii } from '../../theme/geometry';

export const HERO_IMAGE_SIZE = 104;
const COLLAPSED_TITLE_LINES = 3;

export function ProductHeading({ product }: { product: Product }): ReactElement {
  const { t, getCategoryName } = useLocale();
  const title = useProductTitle(product);
  const [isTitleExpanded, setIsTitleExpanded] = useState(false);
  const { barcode } = product;
  return (
    <View style={styles.heading}>
      <ImageTile product={product} style={styles.image} />
      <View style={styles.texts}>
        <AppText variant="caption" color="secondaryText">
          {getCategoryName(product.categoryId)}
        </AppText>
        <AppText
          role="heading"
          variant="productTitle"
          numberOfLines={isTitleExpanded ? undefined : COLLAPSED_TITLE_LINES}
          suppressHighlighting
          onPress={() => setIsTitleExpanded(!isTitleExpanded)}
        >
          {title}
        </AppText>
        {barcode !== null && (
          <View accessible aria-label={t('product.barcodeLabel', { barcode })}>
            <IconNote icon="barcode" text={barcode} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  image: { width: HERO_IMAGE_SIZE, height: HERO_IMAGE_SIZE, borderRadius: radii.card },
  texts: { flex: 1, gap: 3 },
});
