import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../../components/ActionButton';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { SpringPressable } from '../../components/SpringPressable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/geometry';
import { useColors } from '../../theme/themes';

interface CameraButtonProps extends Required<Action> {
  /** Makes the button a switch. */
  isOn?: boolean;
}

export function CameraButton({ icon, label, isOn, onPress }: CameraButtonProps): ReactElement {
  const colors = useColors();
  const contentColor = isOn ? 'onPrimary' : 'onCamera';
  return (
    <SpringPressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isOn ? colors.primary : colors.cameraControl }]}
    >
      <AppIcon name={icon} size={20} color={contentColor} />
      <AppText variant="bodyStrong" color={contentColor}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
});
