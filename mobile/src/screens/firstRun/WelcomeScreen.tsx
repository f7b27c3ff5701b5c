import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useMarketDetection } from '../../components/useMarketDetection';
import { useLocale } from '../../i18n/useLocale';
import { useMarket } from '../../queries/MarketProvider';
import { useRetryFailedQueries } from '../../queries/useConnectivity';
import { spacing } from '../../theme/geometry';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { FlagOrbit } from './FlagOrbit';
import { useSelectInitialMarket } from './useSelectInitialMarket';

export function WelcomeScreen(): ReactElement {
  const { t } = useLocale();
  const { activeStores, storesStatus } = useMarket();
  const retry = useRetryFailedQueries();
  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.body}>
        <View style={styles.introduction}>
          <FlagOrbit countryCodes={activeStores.map(({ countryCode }) => countryCode)} />
          <View style={styles.texts}>
            <AppText variant="section" color="primary" align="center">
              Pricehop
            </AppText>
            <AppText
              role="heading"
              variant="screenTitle"
              align="center"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {t('firstRun.headline')}
            </AppText>
            <AppText color="secondaryText" align="center">
              {t('firstRun.explanation')}
            </AppText>
          </View>
        </View>
        {storesStatus === 'error' ? (
          <>
            <Banner icon="cloud-off-outline" message={t('firstRun.noConnection')} />
            <ActionButton icon="refresh" label={t('common.retry')} onPress={retry} />
          </>
        ) : (
          <MarketActions isLoading={storesStatus === 'pending'} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function MarketActions({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const selectMarket = useSelectInitialMarket();
  const { isDetecting, detectMarket } = useMarketDetection();

  async function selectDetectedMarket(): Promise<void> {
    const result = await detectMarket();
    if ('store' in result) {
      selectMarket(result.store);
    } else {
      navigation.navigate('CountryPicker', result);
    }
  }

  return (
    <>
      <ActionButton
        icon="crosshairs-gps"
        label={t('firstRun.useLocation')}
        isBusy={isLoading || isDetecting}
        isDisabled={isLoading}
        onPress={selectDetectedMarket}
      />
      <ActionButton
        mode="outlined"
        label={t('firstRun.chooseCountry')}
        isDisabled={isLoading || isDetecting}
        onPress={() => navigation.navigate('CountryPicker')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.xl },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.lg },
  texts: { gap: spacing.sm },
});
