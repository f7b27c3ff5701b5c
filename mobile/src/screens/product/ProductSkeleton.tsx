import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/geometry';
import { HERO_IMAGE_SIZE } from './ProductHeading';

const ROW_COUNT = 6;

export function ProductSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.stack}>
      <View style={styles.line}>
        <SkeletonBlock width={HERO_IMAGE_SIZE} height={HERO_IMAGE_SIZE} radius={radii.card} />
        <View style={styles.texts}>
          <SkeletonBlock width="35%" height={12} />
          <SkeletonBlock height={18} />
          <SkeletonBlock width="60%" height={18} />
        </View>
      </View>
      <SkeletonBlock height={82} radius={radii.card} />
      <SkeletonBlock height={48} radius={radii.control} />
      <RowCard>
        {times(ROW_COUNT, (index) => (
          <View key={index} style={[styles.line, styles.row]}>
            <SkeletonBlock width={28} height={28} />
            <View style={styles.texts}>
              <SkeletonBlock width="60%" height={14} />
            </View>
            <SkeletonBlock width={64} height={14} />
            <SkeletonBlock width={50} height={34} />
          </View>
        ))}
      </RowCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
  row: { padding: spacing.md },
});
