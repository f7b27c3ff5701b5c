import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/geometry';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface SectionTitleProps extends PropsWithChildren {
  title: string;
  icon?: IconName;
  hint?: string;
}

/** Its child is an action at the end of the line. */
export function SectionTitle({ title, icon, hint, children }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.line}>
        {icon && <AppIcon name={icon} size={20} color="primary" />}
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
      {hint !== undefined && (
        <AppText variant="note" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
