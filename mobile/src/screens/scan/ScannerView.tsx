import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useLocale } from '../../i18n/useLocale';
import type { ScannerProps } from '../../services/services';
import { useServices } from '../../services/ServicesContext';
import { GUTTER, spacing, TAB_CONTENT_PADDING } from '../../theme/geometry';
import { useColors } from '../../theme/themes';
import { CameraButton } from './CameraButton';
import { Viewfinder } from './Viewfinder';

interface ScannerViewProps extends Omit<ScannerProps, 'isTorchOn'> {
  isCameraAllowed: boolean;
  onTypeCode: () => void;
}

export function ScannerView({
  isCameraAllowed,
  onRead,
  onError,
  onTypeCode,
}: ScannerViewProps): ReactElement {
  const { t } = useLocale();
  const { camera, haptics } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const scrimStyle = { backgroundColor: useColors().cameraScrim };

  function switchTorch(): void {
    haptics.signalSelection();
    setIsTorchOn(!isTorchOn);
  }

  return (
    <>
      {isCameraAllowed && (
        <camera.Scanner isTorchOn={isTorchOn} onRead={onRead} onError={onError} />
      )}
      <View style={[styles.half, scrimStyle]}>
        <View style={styles.instructions}>
          <AppText role="heading" variant="stateTitle" color="onCamera" align="center">
            {t('scan.title')}
          </AppText>
          <AppText color="onCamera" align="center">
            {t('scan.subtitle')}
          </AppText>
        </View>
      </View>
      <View style={styles.middle}>
        <View style={[styles.side, scrimStyle]} />
        <Viewfinder />
        <View style={[styles.side, scrimStyle]} />
      </View>
      <View style={[styles.half, scrimStyle]}>
        <View style={styles.buttons}>
          <CameraButton
            icon="flashlight"
            label={t('scan.torch')}
            isOn={isTorchOn}
            onPress={switchTorch}
          />
          <CameraButton icon="keyboard-outline" label={t('scan.typeCode')} onPress={onTypeCode} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, justifyContent: 'flex-end' },
  instructions: { marginHorizontal: GUTTER, marginBottom: spacing.xl * 2 },
  middle: { flexDirection: 'row', zIndex: 1 },
  side: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
    marginHorizontal: GUTTER,
    marginBottom: TAB_CONTENT_PADDING + spacing.md,
  },
});
