import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { radii, spacing } from '../theme/geometry';
import type { Action } from './ActionButton';
import { AppIcon } from './AppIcon';
import { useSurfaceStyle } from './Card';
import { SpringPressable } from './SpringPressable';

interface SquareButtonProps extends Required<Action> {
  color?: ColorToken;
}

/** An icon button for headers. `label` is for screen readers. */
export function SquareButton({ label, icon, color, onPress }: SquareButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.button, useSurfaceStyle()]}
    >
      <AppIcon name={icon} color={color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 42,
    height: 42,
    borderRadius: radii.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
