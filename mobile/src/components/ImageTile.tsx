import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Product } from '../domain/catalog';
import { radii, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { AppIcon } from './AppIcon';
import { getCategoryIconName } from './categoryIcons';

const FADE_DURATION_MS = 150;

interface ImageTileProps {
  product: Product;
  style: StyleProp<ViewStyle>;
}

export function ImageTile({ product, style }: ImageTileProps): ReactElement {
  const colors = useColors();
  // A URL instead of a flag, because a recycled list cell keeps its state.
  const [failedUrl, setFailedUrl] = useState('');
  const hasImage = product.imageUrl !== '' && product.imageUrl !== failedUrl;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.imageTile }, style]}>
      {hasImage ? (
        <View style={styles.blend}>
          <Image
            source={product.imageUrl}
            recyclingKey={product.id}
            contentFit="contain"
            cachePolicy="memory-disk"
            transition={FADE_DURATION_MS}
            onError={() => setFailedUrl(product.imageUrl)}
            style={styles.image}
          />
        </View>
      ) : (
        <AppIcon name={getCategoryIconName(product.categoryId)} size={40} color="onImageTile" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    overflow: 'hidden',
    isolation: 'isolate',
  },
  // Multiplying turns the white background of a shop's photo into the tile's colour.
  blend: { position: 'absolute', inset: spacing.sm, mixBlendMode: 'multiply' },
  image: { flex: 1 },
});
