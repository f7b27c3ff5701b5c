import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/geometry';
import { Card } from './Card';
import { ROW_IMAGE_SIZE } from './RowFrame';
import { Skeleton, SkeletonBlock } from './Skeleton';

export function RowSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {times(rowCount, (index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={ROW_IMAGE_SIZE} height={ROW_IMAGE_SIZE} />
          <View style={styles.lines}>
            <SkeletonBlock width="85%" height={14} />
            <SkeletonBlock width="40%" height={20} />
            <SkeletonBlock width="60%" height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  lines: { flex: 1, gap: spacing.sm },
});
