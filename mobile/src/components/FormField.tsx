import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';

import { radii, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FormFieldProps extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'onSubmitEditing' | 'keyboardType' | 'maxLength' | 'placeholder'
> {
  ref: Ref<NativeTextInput>;
  label: string;
  hint: string;
  error: string | null;
}

export function FormField({ label, hint, error, ...inputProps }: FormFieldProps): ReactElement {
  const colors = useColors();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        autoCorrect={false}
        submitBehavior="submit"
        mode="outlined"
        aria-label={label}
        error={error !== null}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.card }}
      />
      <AppText
        role={error ? 'alert' : undefined}
        aria-live="polite"
        variant="note"
        color={error ? 'error' : 'secondaryText'}
        style={styles.text}
      >
        {error ?? hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  outline: { borderRadius: radii.control },
  text: { paddingHorizontal: spacing.xs },
});
