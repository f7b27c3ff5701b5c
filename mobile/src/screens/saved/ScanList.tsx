import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { OpenScanButton } from '../../components/OpenScanButton';
import { RowList } from '../../components/RowList';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import { TextButton } from '../../components/TextButton';
import { useLocale } from '../../i18n/useLocale';
import { useNewestFirst } from '../../state/recencyList';
import type { ScanEntry } from '../../state/recordSchemas';
import { useUserData } from '../../state/userData';
import { spacing } from '../../theme/geometry';
import { ClearHistorySheet } from './ClearHistorySheet';
import { ScanRow } from './ScanRow';
import { StoredLocallyNote } from './StoredLocallyNote';

export function ScanList(): ReactElement {
  const { t } = useLocale();
  const scans = useNewestFirst(useUserData().scans);
  const [isConfirming, setIsConfirming] = useState(false);

  if (scans.length === 0) {
    return (
      <ScrollBody>
        <StateView
          icon="history"
          title={t('saved.noHistoryTitle')}
          message={t('saved.noHistoryMessage')}
        >
          <OpenScanButton />
        </StateView>
      </ScrollBody>
    );
  }

  return (
    <>
      <RowList
        data={scans}
        keyExtractor={({ barcode }) => barcode}
        getItemType={({ snapshot }) => (snapshot ? 'product' : 'barcode')}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText variant="note" color="secondaryText">
              {t('saved.scanCount', { count: scans.length })}
            </AppText>
            <TextButton label={t('saved.clearHistory')} onPress={() => setIsConfirming(true)} />
          </View>
        }
        ListFooterComponent={StoredLocallyNote}
      />
      {isConfirming && <ClearHistorySheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function renderRow({ item }: { item: ScanEntry }): ReactElement {
  return <ScanRow entry={item} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    // The list would clip the touch area of "Clear history" with less.
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
