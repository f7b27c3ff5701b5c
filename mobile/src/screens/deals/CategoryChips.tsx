import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getCategoryIconName } from '../../components/categoryIcons';
import { ChoiceChip } from '../../components/ChoiceChip';
import { useLocale } from '../../i18n/useLocale';
import { useMarket } from '../../queries/MarketProvider';
import { GUTTER, spacing } from '../../theme/geometry';
import { GRID_PADDING } from './gridGeometry';

interface CategoryChipsProps {
  /** Null selects all categories. */
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
}

export function CategoryChips({ selectedId, onSelect }: CategoryChipsProps): ReactElement {
  const { t, getCategoryName } = useLocale();
  const { categories } = useMarket();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChip
        label={t('deals.allCategories')}
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      {categories.map(({ id }) => (
        <ChoiceChip
          key={id}
          label={getCategoryName(id)}
          icon={getCategoryIconName(id)}
          isSelected={selectedId === id}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -GRID_PADDING },
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
