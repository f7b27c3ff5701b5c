import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';

import { useServices } from '../services/ServicesContext';
import { BORDER_WIDTH, radii, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { textStyles } from '../theme/typography';
import type { Action } from './ActionButton';
import { AppIcon } from './AppIcon';

interface ChoiceChipProps extends Action {
  isSelected: boolean;
}

export function ChoiceChip({ label, icon, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const colors = useColors();
  const { haptics } = useServices();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };

  function handlePress(): void {
    haptics.signalSelection();
    onPress();
  }

  return (
    <Chip
      selected={isSelected}
      showSelectedCheck={false}
      icon={icon && (() => <AppIcon name={icon} size={17} color={contentColor} />)}
      accessibilityLabel={label}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={handlePress}
      style={[styles.chip, colorStyle]}
      textStyle={[textStyles.label, styles.label, { color: colors[contentColor] }]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radii.chip, borderWidth: BORDER_WIDTH },
  label: { marginVertical: spacing.sm, minHeight: 0 },
});
