import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BARCODE_TYPES } from '../../services/camera';

const SCANNER_SETTINGS = { barcodeTypes: BARCODE_TYPES };

/** Holds the camera while mounted. */
export default function ScanCamera({ isTorchOn, onBarcodeScanned, onMountError }) {
  const [isReady, setIsReady] = useState(false);

  return (
    <CameraView
      testID="camera"
      facing="back"
      // expo-camera turns off a torch that is requested before the camera has started.
      enableTorch={isReady && isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={onBarcodeScanned}
      onCameraReady={() => setIsReady(true)}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
}
