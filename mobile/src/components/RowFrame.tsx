import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useLocale } from '../i18n/useLocale';
import { MIN_TOUCH_SIZE, spacing } from '../theme/geometry';
import { Card } from './Card';

export const ROW_IMAGE_SIZE = 76;

interface RowFrameProps extends PropsWithChildren {
  label: string;
  image: ReactNode;
  /** A sibling of the row's button, since a screen reader cannot reach a nested one. */
  trailingButton?: ReactNode;
  onPress: () => void;
  /** Offers the row's swipe action to screen readers. */
  onDelete?: () => void;
}

export function RowFrame({
  label,
  image,
  trailingButton,
  onPress,
  onDelete,
  children,
}: RowFrameProps): ReactElement {
  const { t } = useLocale();
  return (
    <Card style={styles.card}>
      <TouchableRipple
        role="button"
        aria-label={label}
        accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
        onPress={onPress}
      >
        <View style={styles.row}>
          {image}
          <View style={styles.texts}>{children}</View>
        </View>
      </TouchableRipple>
      <View style={styles.trailingButton}>{trailingButton}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: MIN_TOUCH_SIZE,
  },
  texts: { flex: 1, gap: spacing.xxs },
  trailingButton: { position: 'absolute', right: spacing.xxs },
});
