import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon, type IconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/geometry';

interface QueryRowProps extends PropsWithChildren {
  icon: IconName;
  trailingButton?: ReactNode;
  onPress: () => void;
}

export function QueryRow({ icon, trailingButton, onPress, children }: QueryRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <TouchableRipple role="button" onPress={onPress} style={styles.fill}>
        <View style={styles.content}>
          <AppIcon name={icon} size={20} color="secondaryText" />
          <AppText numberOfLines={2} style={styles.fill}>
            {children}
          </AppText>
        </View>
      </TouchableRipple>
      {trailingButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
