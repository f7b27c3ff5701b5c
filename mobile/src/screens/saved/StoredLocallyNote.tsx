import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconNote } from '../../components/IconNote';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/geometry';

export function StoredLocallyNote(): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.footer}>
      <IconNote icon="lock-outline" text={t('saved.storedLocally')} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.lg },
});
