import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { isDuplicateRead, parseGtin, type BarcodeRead } from '../../domain/barcode';
import { useOpenProduct } from '../../navigation/useOpenProduct';
import { useServices } from '../../services/ServicesContext';
import { recordScan } from '../../state/scanHistory';
import { useUserData } from '../../state/userData';

interface ScanHandlers {
  /** Takes the camera's raw data. Invalid and duplicate reads are ignored. */
  handleRead: (data: string | undefined) => void;
  /** Takes a valid barcode, saves it, and opens its product. */
  openBarcode: (barcode: string) => void;
}

export function useScanHandlers(): ScanHandlers {
  const { haptics } = useServices();
  const { scans } = useUserData();
  const openProduct = useOpenProduct();
  const lastRead = useRef<BarcodeRead | null>(null);
  // A ref, because the next frame can arrive before React renders again.
  const isLocked = useRef(false);

  useFocusEffect(
    useCallback(() => {
      // Back from the detail, the camera often still points at the same code.
      if (isLocked.current && lastRead.current) lastRead.current.readAt = Date.now();
      isLocked.current = false;
    }, []),
  );

  function openBarcode(barcode: string): void {
    isLocked.current = true;
    lastRead.current = { barcode, readAt: Date.now() };
    haptics.signalSuccess();
    recordScan(scans, barcode);
    openProduct({ barcode });
  }

  function handleRead(data: string | undefined): void {
    const barcode = parseGtin(data ?? '');
    if (isLocked.current || barcode === null) return;
    if (!isDuplicateRead({ barcode, readAt: Date.now() }, lastRead.current)) openBarcode(barcode);
  }

  return { handleRead, openBarcode };
}
