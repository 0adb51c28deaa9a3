import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ScreenHeader from '../../components/navigation/ScreenHeader';
import CameraUnavailable from '../../components/scan/CameraUnavailable';
import ScanCamera from '../../components/scan/ScanCamera';
import ScanControls from '../../components/scan/ScanControls';
import ScanNotice from '../../components/scan/ScanNotice';
import SessionPanel, { EmptySessionPanel } from '../../components/scan/SessionPanel';
import Viewfinder from '../../components/scan/Viewfinder';
import { IconButton, Screen } from '../../components/ui';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useScanner } from '../../hooks/useScanner';
import { useSessionScans } from '../../hooks/useScans';
import { clearScanSession } from '../../state/scanHistory';
import { applyOpacity, colors, radii, spacing } from '../../styles/theme';

const HEADER_FADE = [colors.background, applyOpacity(colors.background, 0)];

export default function ScanScreen({ navigation }) {
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const { permission, requestPermission, openSettings } = useCameraPermission(isActive);
  const scanner = useScanner();
  const scans = useSessionScans();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const cameraStatus = hasCameraFailed ? 'failed' : permission;
  const hasCamera = cameraStatus === 'granted';
  const hasPanel = hasCamera || scans.length > 0;
  const recoveryActions = {
    undetermined: requestPermission,
    denied: requestPermission,
    blocked: openSettings,
    failed: () => setHasCameraFailed(false),
  };

  const openScan = (serial) => navigation.navigate('ScanResult', { serial });

  async function choosePhoto() {
    const serials = await scanner.scanPhoto();
    if (serials.length === 1) openScan(serials[0]);
  }

  const historyButton = (
    <IconButton
      icon="history"
      label="Scan history"
      onPress={() => navigation.navigate('ScanHistory')}
    />
  );

  return (
    <Screen scroll={false} header={<ScreenHeader title="Scan tickets" right={historyButton} />}>
      <View style={styles.stage}>
        {hasCamera && isActive && (
          <ScanCamera
            isTorchOn={isTorchOn}
            onBarcodeScanned={scanner.handleBarcodeScanned}
            onMountError={() => setHasCameraFailed(true)}
          />
        )}
        {hasCamera && <LinearGradient colors={HEADER_FADE} style={styles.fade} />}
        {hasCamera && <Viewfinder />}
        {cameraStatus in recoveryActions && (
          <CameraUnavailable reason={cameraStatus} onAction={recoveryActions[cameraStatus]} />
        )}
        <ScanControls
          hasCamera={hasCamera}
          isTorchOn={isTorchOn}
          isReadingPhoto={scanner.isReadingPhoto}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onChoosePhoto={choosePhoto}
          onEnterSerial={() => navigation.navigate('EnterSerial')}
          style={!hasPanel && styles.aboveTabBar}
        />
        {scanner.noticeKey && (
          <ScanNotice noticeKey={scanner.noticeKey} onDismiss={scanner.dismissNotice} />
        )}
      </View>
      {scans.length > 0 && (
        <SessionPanel scans={scans} onOpenScan={openScan} onClear={clearScanSession} />
      )}
      {scans.length === 0 && hasCamera && <EmptySessionPanel />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The preview continues behind the rounded corners of the panel.
  stage: {
    flex: 1,
    justifyContent: 'flex-end',
    marginBottom: -radii.hero,
    paddingBottom: radii.hero,
    overflow: 'hidden',
  },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, height: spacing.xl },
  // Clears the raised Scan button.
  aboveTabBar: { paddingBottom: spacing.xxl },
});
