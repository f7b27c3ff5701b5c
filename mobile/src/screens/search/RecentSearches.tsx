import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { RowCard } from '../../components/Card';
import { OpenScanButton } from '../../components/OpenScanButton';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { SpringPressable } from '../../components/SpringPressable';
import { StateView } from '../../components/StateView';
import { TextButton } from '../../components/TextButton';
import { useLocale } from '../../i18n/useLocale';
import { clearRecords } from '../../state/collection';
import { useNewestFirst } from '../../state/recencyList';
import { deleteSearch } from '../../state/recentSearches';
import { useUserData } from '../../state/userData';
import { QueryRow } from './QueryRow';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useLocale();
  const { recentSearches } = useUserData();
  const searches = useNewestFirst(recentSearches);

  if (searches.length === 0) {
    return (
      <ScrollBody>
        <StateView icon="magnify" title={t('search.introTitle')} message={t('search.introMessage')}>
          <OpenScanButton mode="outlined" />
        </StateView>
      </ScrollBody>
    );
  }

  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <SectionTitle title={t('search.recentTitle')}>
        <TextButton label={t('search.clearAll')} onPress={() => clearRecords(recentSearches)} />
      </SectionTitle>
      <RowCard>
        {searches.map(({ query }) => (
          <QueryRow
            key={query}
            icon="history"
            onPress={() => onSelect(query)}
            trailingButton={
              <SpringPressable
                aria-label={t('search.removeRecent', { query })}
                onPress={() => deleteSearch(recentSearches, query)}
                style={styles.removeButton}
              >
                <AppIcon name="close" size={20} color="secondaryText" />
              </SpringPressable>
            }
          >
            {query}
          </QueryRow>
        ))}
      </RowCard>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  // The scroll view would clip the touch area of "Clear all" with less.
  content: { paddingTop: 10 },
  removeButton: { padding: 14 },
});
