import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Icon } from 'react-native-paper';

import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { textStyles } from '../theme/typography';
import type { IconName } from './AppIcon';

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ActionButtonProps extends Action {
  mode?: 'contained' | 'outlined' | 'text';
  isBusy?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

export function ActionButton({
  label,
  icon,
  onPress,
  mode = 'contained',
  isBusy = false,
  isDisabled = false,
  isDestructive = false,
}: ActionButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Button
      mode={mode}
      icon={icon && (({ color }) => <Icon source={icon} size={20} color={color} />)}
      buttonColor={isDestructive ? colors.error : undefined}
      textColor={isDestructive ? colors.onError : undefined}
      loading={isBusy}
      disabled={isDisabled}
      accessibilityLabel={label}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { borderColor: colors.border }]}
      contentStyle={styles.content}
      labelStyle={textStyles.bodyStrong}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  content: { minHeight: MIN_TOUCH_SIZE + spacing.xs },
});
