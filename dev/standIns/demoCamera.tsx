import { useEffect, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../mobile/src/components/AppText';
import type {
  CameraPermission,
  CameraService,
  ScannerProps,
} from '../../mobile/src/services/services';
import { demoBarcodes } from '../catalog/demoBarcodes';

/** In the browser preview, `?camera=denied` and `?camera=failed` show those states. */
const simulatedState = new URLSearchParams(globalThis.location?.search).get('camera');

function DemoScanner({ isTorchOn, onRead, onError }: ScannerProps): ReactElement {
  useEffect(() => {
    if (simulatedState === 'failed') onError();
  }, [onError]);

  return (
    <>
      <View style={[styles.scene, isTorchOn && styles.litScene]} />
      <View style={styles.overlay}>
        <ScrollView style={styles.list} contentContainerStyle={styles.labels}>
          {demoBarcodes.map(({ barcode, label }) => (
            <Pressable
              key={barcode}
              role="button"
              onPress={() => onRead(barcode)}
              style={styles.label}
            >
              <AppText variant="captionStrong" color="onImageButton" numberOfLines={1}>
                {label}
              </AppText>
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </>
  );
}

async function getPermission(): Promise<CameraPermission> {
  return simulatedState === 'denied' ? 'denied' : 'granted';
}

/** Offers the demo barcodes as labels to tap, where there is no camera. */
export const demoCamera: CameraService = {
  Scanner: DemoScanner,
  getPermission,
  requestPermission: getPermission,
};

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, backgroundColor: '#7A6C55' },
  // Above the viewfinder, which would take the labels' touches.
  overlay: {
    position: 'absolute',
    inset: 0,
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  litScene: { backgroundColor: '#B5A583' },
  list: { flexGrow: 0, width: 264 },
  labels: { gap: 4 },
  label: { alignItems: 'center', padding: 5, borderRadius: 6, backgroundColor: '#F4F1EA' },
});
