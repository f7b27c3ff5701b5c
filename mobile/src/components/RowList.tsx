import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing, TAB_CONTENT_PADDING } from '../theme/geometry';

/** A tab's list of row cards. */
export function RowList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      // With the default, rows that are added at the top stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={RowGap}
      {...props}
    />
  );
}

function RowGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: TAB_CONTENT_PADDING },
  gap: { height: spacing.md },
});
