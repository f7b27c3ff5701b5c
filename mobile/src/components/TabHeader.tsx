import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../theme/geometry';
import { AppText } from './AppText';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, minHeight: 40, justifyContent: 'center' },
});
