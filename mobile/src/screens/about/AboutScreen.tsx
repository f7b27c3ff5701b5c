import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingRow } from '../../components/SettingRow';
import { StackHeader } from '../../components/StackHeader';
import { useLocale } from '../../i18n/useLocale';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/geometry';

const SECTIONS = [
  { topic: 'affiliate', icon: 'hand-coin-outline' },
  { topic: 'stays', icon: 'lock-outline' },
  { topic: 'leaves', icon: 'cloud-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { system } = useServices();
  return (
    <Screen>
      <StackHeader title={t('settings.about')} />
      <ScrollBody>
        <View style={styles.identity}>
          <AppLogo size={72} />
          <AppText variant="stateTitle">Pricehop</AppText>
          <AppText variant="note" color="secondaryText">
            {t('about.version', { version: system.appVersion })}
          </AppText>
        </View>
        {SECTIONS.map(({ topic, icon }) => (
          <Fragment key={topic}>
            <SectionTitle icon={icon} title={t(`about.${topic}Title`)} />
            <Card style={styles.card}>
              <AppText>{t(`about.${topic}Body`)}</AppText>
            </Card>
          </Fragment>
        ))}
        <RowCard>
          <SettingRow label={t('about.licenses')} onPress={() => navigation.navigate('Licenses')} />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  card: { padding: spacing.lg },
});
