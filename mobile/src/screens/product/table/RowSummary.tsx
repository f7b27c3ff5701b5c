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

/** Fits the longest word of a country's name at the default font size. */
const MIN_LABEL_WIDTH = 92;

interface RowSummaryProps {
  countryCode: string;
  texts: RowTexts;
  chevron?: IconName;
}

/** Two lines, each with a right-aligned amount that wraps below its label when both do not fit. */
export function RowSummary({ countryCode, texts, chevron }: RowSummaryProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const labelStyle = [styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }];

  return (
    <View style={styles.row}>
      <Flag countryCode={countryCode} size={FLAG_SIZE} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={[labelStyle, styles.name]}>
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
          <AppText variant="rowPrice" isTabular>
            {texts.total}
          </AppText>
        </View>
        <View style={styles.line}>
          <View style={labelStyle}>
            <AppText variant="caption" color="secondaryText" style={styles.shrink}>
              {texts.localPrice}
            </AppText>
            {chevron && <AppIcon name={chevron} size={15} color="secondaryText" />}
          </View>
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
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  label: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1 },
  name: { flexWrap: 'wrap', columnGap: 6 },
  shrink: { flexShrink: 1 },
  tag: { paddingHorizontal: 7, paddingVertical: spacing.xxs, borderRadius: radii.badge },
});
