import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useLocale } from '../i18n/useLocale';
import { spacing } from '../theme/geometry';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Flag } from './Flag';
import { Toggle } from './Toggle';

interface CountryRowProps {
  role: 'radio' | 'switch';
  countryCode: string;
  caption?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function CountryRow({
  role,
  countryCode,
  caption,
  isChecked,
  isDisabled = false,
  onPress,
}: CountryRowProps): ReactElement {
  const { getCountryName } = useLocale();
  const name = getCountryName(countryCode);
  return (
    <TouchableRipple
      role={role}
      aria-label={name}
      aria-checked={isChecked}
      accessibilityHint={caption}
      disabled={isDisabled}
      onPress={onPress}
    >
      <View style={styles.row}>
        <Flag countryCode={countryCode} size={30} />
        <View style={styles.texts}>
          <AppText variant="bodyMedium">{name}</AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          )}
        </View>
        {role === 'switch' && <Toggle isOn={isChecked} isDisabled={isDisabled} />}
        {role === 'radio' && isChecked && <AppIcon name="check" color="primary" />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
