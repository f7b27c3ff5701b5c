import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { textStyles } from '../theme/typography';
import { Card } from './Card';

interface OptionPickerProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A wheel on iOS, and a field that opens a dialog on Android. */
export function OptionPicker<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: OptionPickerProps<Value>): ReactElement {
  const colors = useColors();
  const textStyle = [textStyles.input, { color: colors.text }];
  return (
    <Card style={styles.card}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={selectedValue}
        onValueChange={(value) => onSelect(value)}
        dropdownIconColor={colors.secondaryText}
        style={[styles.picker, textStyle, { backgroundColor: colors.card }]}
        itemStyle={[styles.wheel, textStyle]}
      >
        {values.map((value) => (
          <Picker.Item key={value} value={value} label={getLabel(value)} color={colors.text} />
        ))}
      </Picker>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  picker: { minHeight: MIN_TOUCH_SIZE + spacing.sm },
  wheel: { height: 150 },
});
