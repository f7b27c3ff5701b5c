import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';

import { RowCard } from '../../../components/Card';
import type { Comparison } from '../../../domain/comparison';
import { useLocale } from '../../../i18n/useLocale';
import { PricedStoreRow } from './PricedStoreRow';
import { UnpricedStoreRow } from './UnpricedStoreRow';

export function PriceTable({ comparison }: { comparison: Comparison }): ReactElement {
  const { getCountryName } = useLocale();
  const { pricedRows, unpricedRows, priceMode } = comparison;
  const sortedUnpricedRows = sortBy(unpricedRows, [
    ({ reason }) => reason === 'unavailable',
    ({ store }) => deburr(getCountryName(store.countryCode)),
  ]);
  return (
    <RowCard>
      {pricedRows.map((row) => (
        <PricedStoreRow key={`${priceMode}-${row.store.id}`} row={row} comparison={comparison} />
      ))}
      {sortedUnpricedRows.map((row) => (
        <UnpricedStoreRow key={row.store.id} row={row} />
      ))}
    </RowCard>
  );
}
