import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Comparison } from '../../../domain/comparison';
import type { PricedRow } from '../../../domain/priceRows';
import { useLocale } from '../../../i18n/useLocale';
import { useColors } from '../../../theme/themes';
import { BuyButton } from './BuyButton';
import { CostBreakdown } from './CostBreakdown';
import { RowSummary } from './RowSummary';
import { ROW_PADDING } from './tableGeometry';
import { useRowTexts } from './useRowTexts';

interface PricedStoreRowProps {
  row: PricedRow;
  comparison: Comparison;
}

export function PricedStoreRow({ row, comparison }: PricedStoreRowProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const texts = useRowTexts(row, comparison);
  const isExpandable = comparison.priceMode === 'delivered';
  const [isExpanded, setIsExpanded] = useState(isExpandable && texts.isBest);

  return (
    <View style={texts.isBest && { backgroundColor: colors.bestRow }}>
      <View style={styles.line}>
        {isExpandable ? (
          <TouchableRipple
            role="button"
            aria-label={texts.accessibilityLabel}
            aria-expanded={isExpanded}
            accessibilityHint={t('delivery.breakdownHint')}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.summary}
          >
            <RowSummary
              countryCode={row.store.countryCode}
              texts={texts}
              chevron={isExpanded ? 'chevron-up' : 'chevron-down'}
            />
          </TouchableRipple>
        ) : (
          <View accessible aria-label={texts.accessibilityLabel} style={styles.summary}>
            <RowSummary countryCode={row.store.countryCode} texts={texts} />
          </View>
        )}
        <BuyButton row={row} price={texts.total} isBest={texts.isBest} />
      </View>
      {isExpanded && <CostBreakdown row={row} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: ROW_PADDING },
  summary: { flex: 1 },
});
