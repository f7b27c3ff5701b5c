import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { useSurfaceStyle } from '../../components/Card';
import { SpringPressable } from '../../components/SpringPressable';
import { MAX_SEARCH_INPUT_LENGTH } from '../../domain/searchInput';
import { useLocale } from '../../i18n/useLocale';
import { useOpenTab } from '../../navigation/useOpenTab';
import { GUTTER, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/geometry';
import { useColors } from '../../theme/themes';
import { LIMITED_FONT_SCALE, textStyles } from '../../theme/typography';

interface SearchFieldProps {
  ref: Ref<TextInput>;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ ref, text, onChangeText, onSubmit }: SearchFieldProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const openTab = useOpenTab();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, useSurfaceStyle(), isFocused && { borderColor: colors.primary }]}>
      <AppIcon name="magnify" color="secondaryText" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        value={text}
        maxLength={MAX_SEARCH_INPUT_LENGTH}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      {text === '' ? (
        <SpringPressable
          aria-label={t('scan.title')}
          hitSlop={spacing.xs}
          onPress={() => openTab('Scan')}
          style={[styles.button, { backgroundColor: colors.primaryContainer }]}
        >
          <AppIcon name="barcode-scan" color="primary" />
        </SpringPressable>
      ) : (
        <SpringPressable
          aria-label={t('search.clearField')}
          hitSlop={spacing.xs}
          onPress={() => onChangeText('')}
          style={styles.button}
        >
          <AppIcon name="close-circle" size={20} color="secondaryText" />
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: GUTTER,
    marginBottom: spacing.md,
    paddingLeft: 14,
    paddingRight: 5,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + spacing.xxs,
    padding: 0,
    // No lineHeight: it misaligns the text of a TextInput on iOS.
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
  },
  button: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.md,
  },
});
