import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarketPill } from '../../components/MarketPill';
import { RatesBanner } from '../../components/RatesBanner';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TabHeader } from '../../components/TabHeader';
import { useLocale } from '../../i18n/useLocale';
import { GUTTER, spacing } from '../../theme/geometry';
import { BookmarkList } from './BookmarkList';
import { ScanList } from './ScanList';

const SEGMENTS = ['bookmarks', 'history'] as const;

export function SavedScreen(): ReactElement {
  const { t } = useLocale();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('bookmarks');
  return (
    <Screen>
      <TabHeader title={t('tabs.saved')}>
        <MarketPill />
      </TabHeader>
      <View style={styles.controls}>
        <RatesBanner />
        <Segments
          values={SEGMENTS}
          selectedValue={segment}
          getLabel={(value) => t(`saved.${value}`)}
          onSelect={setSegment}
        />
      </View>
      {segment === 'bookmarks' ? <BookmarkList /> : <ScanList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});
