import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { spacing } from '../theme/geometry';
import type { Action } from './ActionButton';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface TextButtonProps extends Omit<Action, 'icon'> {
  color?: ColorToken;
}

/** An inline action. Its touch area is 48 dp high without adding to the line's height. */
export function TextButton({ label, onPress, color = 'primary' }: TextButtonProps): ReactElement {
  return (
    <SpringPressable onPress={onPress} style={styles.button}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingVertical: 15,
    marginVertical: -15,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
});
