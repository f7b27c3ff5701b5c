import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import noop from 'lodash/noop';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '../../theme/themes';
import { CameraDeniedView, CameraFailedView } from './CameraStates';
import { ScannerView } from './ScannerView';
import { TypeCodeSheet } from './TypeCodeSheet';
import { useCameraPermission } from './useCameraPermission';
import { useScanHandlers } from './useScanHandlers';

export function ScanScreen(): ReactElement {
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const { handleRead, openBarcode } = useScanHandlers();
  const [isTyping, setIsTyping] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const startTyping = (): void => setIsTyping(true);

  function renderContent(): ReactElement | null {
    if (permission === 'denied') return <CameraDeniedView onTypeCode={startTyping} />;
    if (hasCameraFailed) {
      return (
        <CameraFailedView onRetry={() => setHasCameraFailed(false)} onTypeCode={startTyping} />
      );
    }
    // Unmounting releases the camera and resets the torch.
    if (!isFocused) return null;
    return (
      <ScannerView
        isCameraAllowed={permission === 'granted'}
        onRead={isTyping ? noop : handleRead}
        onError={() => setHasCameraFailed(true)}
        onTypeCode={startTyping}
      />
    );
  }

  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.screen, { backgroundColor: darkTheme.tokens.cameraBackground }]}>
        {renderContent()}
      </View>
      {isTyping && <TypeCodeSheet onSubmit={openBarcode} onClose={() => setIsTyping(false)} />}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
