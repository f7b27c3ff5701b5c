import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../theme/geometry';
import { CARD_IMAGE_HEIGHT, CELL_PADDING } from './gridGeometry';

const CARD_COUNT = 6;

export function DealGridSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.grid}>
      {times(CARD_COUNT, (index) => (
        <View key={index} style={styles.cell}>
          <Card style={styles.card}>
            <SkeletonBlock height={CARD_IMAGE_HEIGHT} />
            <SkeletonBlock height={14} />
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="50%" height={22} />
            <SkeletonBlock width="80%" height={14} />
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', padding: CELL_PADDING },
  card: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.lg },
});
