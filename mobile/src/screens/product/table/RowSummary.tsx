import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Flag } from '../../../components/Flag';
import { useLocale } from '../../../i18n/useLocale';
import { radii, spacing } from '../../../theme/geometry';
import { useColors } from '../../../theme/themes';
import { useWidthClass } from '../../../theme/windowSize';
import { FLAG_GAP, FLAG_SIZE, MIN_ROW_HEIGHT, ROW_PADDING } from './tableGeometry';
import type { RowTexts } from './useRowTexts';

interface RowSummaryProps {
  countryCode: string;
  texts: RowTexts;
  chevron?: IconName;
}

/** Two lines with right-aligned amounts; with large text, three left-aligned lines. */
export function RowSummary({ countryCode, texts, chevron }: RowSummaryProps): ReactElement {
  const widthClass = useWidthClass();
  const isRegular = widthClass === 'regular';

  const name = (
    <View style={styles.wrappingLine}>
      <AppText variant={isRegular ? 'bodyStrong' : 'compactStrong'} style={styles.text}>
        {texts.name}
      </AppText>
      {texts.isBest && <BestPriceTag />}
    </View>
  );
  const total = (
    <AppText variant={isRegular ? 'rowPrice' : 'compactPrice'} isTabular>
      {texts.total}
    </AppText>
  );
  const localPrice = (
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {texts.localPrice}
      {chevron && <AppIcon name={chevron} size={14} color="secondaryText" />}
    </AppText>
  );
  const difference = texts.difference !== null && (
    <AppText
      variant={texts.isBelowHome ? 'captionStrong' : 'caption'}
      color={texts.isBelowHome ? 'saving' : 'secondaryText'}
      isTabular
      style={styles.amount}
    >
      {texts.difference}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <Flag countryCode={countryCode} size={FLAG_SIZE} />
      {widthClass === 'narrow' ? (
        <View style={styles.fill}>
          {name}
          <View style={styles.wrappingLine}>
            {total}
            {difference}
          </View>
          {localPrice}
        </View>
      ) : (
        <View style={styles.fill}>
          <View style={styles.line}>
            <View style={styles.fill}>{name}</View>
            {total}
          </View>
          <View style={styles.line}>
            {localPrice}
            {difference}
          </View>
        </View>
      )}
    </View>
  );
}

function BestPriceTag(): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors.saving }]}>
      <AppText variant="tag" color="onSaving">
        {t('prices.bestPrice')}
      </AppText>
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
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  wrappingLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  amount: { flexShrink: 0 },
  text: { flexShrink: 1, maxWidth: '100%' },
  tag: {
    marginVertical: 1,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
  },
});
