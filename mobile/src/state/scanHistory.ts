import { putRecord, type Collection } from './collection';
import { getNextId, putCappedRecord } from './recencyList';
import type { ScanEntry } from './recordSchemas';

const MAX_SCAN_COUNT = 500;

/** A barcode has one entry; scanning it again moves that entry to the top. */
export function recordScan(scans: Collection<ScanEntry>, barcode: string): void {
  putScan(scans, {
    snapshot: null,
    isUnknown: false,
    ...scans.getState().get(barcode),
    id: getNextId(scans),
    barcode,
    scannedAt: new Date().toISOString(),
  });
}

export function putScan(scans: Collection<ScanEntry>, entry: ScanEntry): void {
  putCappedRecord(scans, entry.barcode, entry, MAX_SCAN_COUNT);
}

export function markScanUnknown(scans: Collection<ScanEntry>, barcode: string): void {
  const entry = scans.getState().get(barcode);
  if (entry && !entry.isUnknown) putRecord(scans, barcode, { ...entry, isUnknown: true });
}
