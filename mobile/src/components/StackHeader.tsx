import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import { GUTTER, spacing } from '../theme/geometry';
import { AppText } from './AppText';
import { SquareButton } from './SquareButton';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
}

export function StackHeader({ title, children }: StackHeaderProps): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <SquareButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="section" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
