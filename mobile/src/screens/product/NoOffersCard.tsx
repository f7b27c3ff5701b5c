import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useLocale } from '../../i18n/useLocale';
import { useOpenTab } from '../../navigation/useOpenTab';
import { spacing } from '../../theme/geometry';

interface NoOffersCardProps {
  isOnlyInHiddenStores: boolean;
}

export function NoOffersCard({ isOnlyInHiddenStores }: NoOffersCardProps): ReactElement {
  const { t } = useLocale();
  const openTab = useOpenTab();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        {t(isOnlyInHiddenStores ? 'prices.notInYourStores' : 'prices.outOfStock')}
      </AppText>
      <AppText color="secondaryText">
        {t(isOnlyInHiddenStores ? 'product.hiddenStoresMessage' : 'product.outOfStockMessage')}
      </AppText>
      {isOnlyInHiddenStores && (
        <ActionButton
          mode="outlined"
          icon="storefront-outline"
          label={t('product.manageStores')}
          onPress={() => openTab('Settings')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});
