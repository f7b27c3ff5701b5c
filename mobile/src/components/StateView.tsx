import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { useIsShortWindow } from '../theme/windowSize';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface StateViewProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** The layout of every empty and error state. Its children are the next steps, as buttons. */
export function StateView({ icon, title, message, children }: StateViewProps): ReactElement {
  const colors = useColors();
  const iconSize = useIsShortWindow() ? 30 : 48;
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { padding: iconSize / 4, backgroundColor: colors.inset }]}>
        <View
          style={[
            styles.circle,
            { padding: iconSize * 0.6, backgroundColor: colors.primaryContainer },
          ]}
        >
          <AppIcon name={icon} size={iconSize} color="primary" />
        </View>
      </View>
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="stateTitle" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
  circle: { alignSelf: 'center', borderRadius: radii.round },
  texts: { gap: spacing.xs },
  actions: { gap: spacing.md, marginTop: spacing.sm },
});
