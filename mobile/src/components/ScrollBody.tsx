import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing, TAB_CONTENT_PADDING } from '../theme/geometry';

/** A screen's scrolling content, which ends clear of the Scan button or the home indicator. */
export function ScrollBody({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isInTab ? TAB_CONTENT_PADDING : insets.bottom + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, gap: spacing.md },
});
