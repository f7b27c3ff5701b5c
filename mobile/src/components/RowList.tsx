import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing, TAB_CONTENT_PADDING } from '../theme/geometry';

/** A tab's list of row cards. Pressing the tab again scrolls it to the top. */
export function RowList<Item>(props: FlashListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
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
