import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { IconNote, type Note } from '../../components/IconNote';
import { ProductRow } from '../../components/ProductRow';
import { ROW_IMAGE_SIZE, RowFrame } from '../../components/RowFrame';
import { useToast } from '../../components/useToast';
import { expandSnapshot } from '../../domain/snapshot';
import { useLocale } from '../../i18n/useLocale';
import { useOpenProduct } from '../../navigation/useOpenProduct';
import { useMarket } from '../../queries/MarketProvider';
import { deleteRecord } from '../../state/collection';
import type { ScanEntry } from '../../state/recordSchemas';
import { putScan } from '../../state/scanHistory';
import { useUserData } from '../../state/userData';
import { radii } from '../../theme/geometry';
import { useColors } from '../../theme/themes';
import { SwipeToDelete } from './SwipeToDelete';

export function ScanRow({ entry }: { entry: ScanEntry }): ReactElement {
  const { t, formatTimestamp } = useLocale();
  const { scans } = useUserData();
  const { pricing } = useMarket();
  const showToast = useToast();
  const { barcode, snapshot, scannedAt } = entry;
  const received = useMemo(() => snapshot && expandSnapshot(snapshot), [snapshot]);
  const time = formatTimestamp(Date.parse(scannedAt), pricing.now);
  const note: Note = { icon: 'clock-outline', text: t('saved.scanned', { time }) };

  function deleteRow(): void {
    deleteRecord(scans, barcode);
    showToast({
      message: t('saved.scanRemoved'),
      action: { label: t('common.undo'), onPress: () => putScan(scans, entry) },
    });
  }

  return (
    <SwipeToDelete itemId={barcode} onDelete={deleteRow}>
      {received ? (
        <ProductRow received={received} reference={{ barcode }} note={note} onDelete={deleteRow} />
      ) : (
        <BarcodeRow entry={entry} note={note} onDelete={deleteRow} />
      )}
    </SwipeToDelete>
  );
}

interface BarcodeRowProps {
  entry: ScanEntry;
  note: Note;
  onDelete: () => void;
}

/** A scan that is unknown to the catalogue, or that has not been looked up yet. */
function BarcodeRow({ entry, note, onDelete }: BarcodeRowProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const openProduct = useOpenProduct();
  const { barcode, isUnknown } = entry;
  const status = t(isUnknown ? 'product.notFoundTitle' : 'saved.notLookedUp');
  return (
    <RowFrame
      label={`${barcode}, ${status}, ${note.text}`}
      image={
        <View style={[styles.tile, { backgroundColor: colors.inset }]}>
          <AppIcon name={isUnknown ? 'barcode-off' : 'barcode'} size={36} color="secondaryText" />
        </View>
      }
      onPress={() => openProduct({ barcode })}
      onDelete={onDelete}
    >
      <AppText variant="bodyStrong">{barcode}</AppText>
      <AppText variant="note" color="secondaryText">
        {status}
      </AppText>
      <IconNote {...note} />
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ROW_IMAGE_SIZE,
    height: ROW_IMAGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
  },
});
