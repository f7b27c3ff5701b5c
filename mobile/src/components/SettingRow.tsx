import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { spacing } from '../theme/geometry';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Flag } from './Flag';

interface SettingRowProps {
  label: string;
  value?: string;
  countryCode?: string;
  onPress: () => void;
}

export function SettingRow({ label, value, countryCode, onPress }: SettingRowProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="bodyMedium">{label}</AppText>
          <View style={styles.value}>
            {countryCode !== undefined && <Flag countryCode={countryCode} size={20} />}
            <AppText color="secondaryText" style={styles.valueText}>
              {value}
            </AppText>
          </View>
        </View>
        <AppIcon name="chevron-right" color="secondaryText" />
      </View>
    </TouchableRipple>
  );
}

interface SheetSettingRowProps extends Omit<SettingRowProps, 'onPress'> {
  renderSheet: (onClose: () => void) => ReactElement;
}

/** A row that opens a sheet for changing its value. */
export function SheetSettingRow({ renderSheet, ...rowProps }: SheetSettingRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  valueText: { flexShrink: 1 },
});
