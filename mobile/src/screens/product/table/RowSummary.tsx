import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIcon, type IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Flag } from '../../../components/Flag';
import { useLocale } from '../../../i18n/useLocale';
import { radii, spacing } from '../../../theme/geometry';
import { useColors } from '../../../theme/themes';
import { FLAG_GAP, FLAG_SIZE, MIN_ROW_HEIGHT, ROW_PADDING } from './tableGeometry';
import type { RowTexts } from './useRowTexts';

/** Below this width per unit of font scale, the price moves under the store's name. */
const MIN_TWO_COLUMN_WIDTH = 340;

interface RowSummaryProps {
  countryCode: string;
  texts: RowTexts;
  chevron?: IconName;
}

export function RowSummary({ countryCode, texts, chevron }: RowSummaryProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_TWO_COLUMN_WIDTH;

  return (
    <View style={styles.row}>
      <Flag countryCode={countryCode} size={FLAG_SIZE} />
      <View style={isStacked ? styles.stack : styles.columns}>
        <View style={!isStacked && styles.storeColumn}>
          <View style={styles.nameLine}>
            <AppText variant="bodyStrong" style={styles.shrink}>
              {texts.name}
            </AppText>
            {texts.isBest && (
              <View style={[styles.tag, { backgroundColor: colors.saving }]}>
                <AppText variant="tag" color="onSaving">
                  {t('prices.bestPrice')}
                </AppText>
              </View>
            )}
          </View>
          <View style={styles.localPriceLine}>
            <AppText variant="caption" color="secondaryText" style={styles.shrink}>
              {texts.localPrice}
            </AppText>
            {chevron && <AppIcon name={chevron} size={15} color="secondaryText" />}
          </View>
        </View>
        <View style={isStacked ? styles.nameLine : styles.priceColumn}>
          <AppText variant="rowPrice" isTabular>
            {texts.total}
          </AppText>
          {texts.difference !== null && (
            <AppText
              variant={texts.isBelowHome ? 'captionStrong' : 'caption'}
              color={texts.isBelowHome ? 'saving' : 'secondaryText'}
              isTabular
            >
              {texts.difference}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: FLAG_GAP,
    minHeight: MIN_ROW_HEIGHT,
    paddingLeft: ROW_PADDING,
    paddingRight: FLAG_GAP,
    paddingVertical: spacing.sm,
  },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stack: { flex: 1, gap: spacing.xxs },
  storeColumn: { flex: 1 },
  priceColumn: { alignItems: 'flex-end' },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  localPriceLine: { flexDirection: 'row', alignItems: 'center' },
  shrink: { flexShrink: 1 },
  tag: { paddingHorizontal: 7, paddingVertical: spacing.xxs, borderRadius: radii.badge },
});
