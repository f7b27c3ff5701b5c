import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { CostPart } from '../../../domain/delivery';
import type { PricedRow } from '../../../domain/priceRows';
import { useLocale } from '../../../i18n/useLocale';
import { spacing } from '../../../theme/geometry';
import { FLAG_GAP, FLAG_SIZE, ROW_PADDING } from './tableGeometry';

export function CostBreakdown({ row }: { row: PricedRow }): ReactElement {
  const { t, formatMoney, formatSignedMoney, formatPercent } = useLocale();

  function getLabel(part: CostPart): string {
    switch (part.kind) {
      case 'storePrice':
        return t('delivery.storePrice');
      case 'vat':
        return t('delivery.parts.vat', {
          storePercent: formatPercent(part.storePercent),
          destinationPercent: formatPercent(part.destinationPercent),
        });
      case 'cardFee':
        return t('delivery.parts.cardFee', { percent: formatPercent(part.percent) });
      default:
        return t(`delivery.parts.${part.kind}`);
    }
  }

  function getValue({ kind, amount }: CostPart): string {
    const money = { amount, currency: row.total.currency };
    if (kind === 'storePrice') return formatMoney(money);
    return kind === 'delivery' && amount === 0 ? t('delivery.free') : formatSignedMoney(money);
  }

  return (
    <View style={styles.breakdown}>
      {row.parts.map((part) => (
        <CostLine key={part.kind} label={getLabel(part)} value={getValue(part)} />
      ))}
      {row.missingCosts.map((cost) => (
        <CostLine key={cost} label={t(`delivery.parts.${cost}`)} value={t('delivery.unknown')} />
      ))}
      {row.isVatAdjustmentSkipped && (
        <AppText variant="caption" color="secondaryText">
          {t('delivery.reducedVat')}
        </AppText>
      )}
    </View>
  );
}

function CostLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" isTabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: {
    gap: 3,
    paddingLeft: ROW_PADDING + FLAG_SIZE + FLAG_GAP,
    paddingRight: ROW_PADDING,
    paddingBottom: spacing.md,
  },
  line: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
