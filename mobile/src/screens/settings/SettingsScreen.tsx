import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { CurrencyRow, HomeMarketRow } from '../../components/RegionRows';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { Segments } from '../../components/Segments';
import { SettingRow } from '../../components/SettingRow';
import { TabHeader } from '../../components/TabHeader';
import { THEME_PREFERENCES } from '../../domain/settings';
import { useLocale } from '../../i18n/useLocale';
import { useSetting, useUpdateSettings } from '../../state/settings';
import { DeliverySection } from './DeliverySection';
import { LanguageRow } from './LanguageRow';
import { StoresSection } from './StoresSection';

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const selectedTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <TabHeader title={t('tabs.settings')} />
      <ScrollBody>
        <SectionTitle icon="earth" title={t('settings.region')} />
        <RowCard>
          <HomeMarketRow onSelect={(store) => updateSettings({ homeStoreId: store.id })} />
          <CurrencyRow />
          <LanguageRow />
        </RowCard>

        <SectionTitle icon="theme-light-dark" title={t('settings.theme')} />
        <Segments
          values={THEME_PREFERENCES}
          selectedValue={selectedTheme}
          getLabel={(theme) => t(`settings.themes.${theme}`)}
          onSelect={(theme) => updateSettings({ theme })}
        />

        <StoresSection />
        <DeliverySection />

        <SectionTitle icon="information-outline" title={t('settings.about')} />
        <RowCard>
          <SettingRow
            label={t('settings.aboutPricehop')}
            onPress={() => navigation.navigate('About')}
          />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
