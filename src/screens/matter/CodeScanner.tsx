import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { enteredCodeSchema } from './enteredCode';
import type { EnteredCode } from './enteredCode';

interface CodeScannerProps {
  onScan(code: EnteredCode): void;
}

/** Asks for the camera only when the user chooses to scan. */
export function CodeScanner({ onScan }: CodeScannerProps): ReactNode {
  const { platform } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [scanError, setScanError] = useState<string>();
  // The camera reports a code for as long as it is in view.
  const lastScanRef = useRef<string>(undefined);
  const isDenied = permission?.granted === false;
  useEffect(() => {
    if (!isDenied) return undefined;
    const listener = AppState.addEventListener('change', () => void refreshPermission());
    return () => listener.remove();
  }, [isDenied, refreshPermission]);

  function handleScan({ data: text }: { data: string }): void {
    if (text === lastScanRef.current) return;
    lastScanRef.current = text;
    const { data: code, error } = enteredCodeSchema.safeParse(text);
    setScanError(error?.issues[0]?.message);
    if (code) onScan(code);
  }

  if (!permission)
    return <Button label="Scan the QR code" icon="camera-outline" onPress={requestPermission} />;
  if (hasCameraFailed)
    return (
      <Notice
        tone="warning"
        icon="camera"
        title="The camera didn’t start"
        message="Type the code below instead."
      />
    );
  if (isDenied) {
    const action = permission.canAskAgain
      ? { label: 'Allow camera', onPress: requestPermission }
      : { label: 'Open Settings', onPress: platform.openSystemSettings };
    return (
      <Notice
        tone="warning"
        icon="camera"
        title="Camera access is off"
        message="You can type the code below instead."
        actions={[action]}
      />
    );
  }
  return (
    <>
      <View className="h-64 items-center justify-center overflow-hidden rounded-xl border-2 border-outline bg-wall">
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={() => setHasCameraFailed(true)}
        />
        <View className="h-44 w-44 rounded-2xl border-[3px] border-glow" />
      </View>
      <ErrorText error={scanError} />
    </>
  );
}
