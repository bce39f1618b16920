import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { state } from './state';

const permissionNow = () => ({
  status: state.cameraPermission,
  granted: state.cameraPermission === 'granted',
  canAskAgain: state.cameraPermission !== 'denied',
});

async function askOwner() {
  if (state.cameraPermission === 'undetermined') state.cameraPermission = state.cameraAnswer;
}

/** As Expo's: null at first, and it does not notice a change made in the settings by itself. */
export function useCameraPermissions() {
  const [permission, setPermission] = useState(null);
  const get = useCallback(
    () =>
      Promise.resolve(permissionNow()).then((found) => {
        setPermission(found);
        return found;
      }),
    [],
  );
  const request = useCallback(() => askOwner().then(get), [get]);
  useEffect(() => void get(), [get]);
  return [permission, request, get];
}

export function CameraView({ onBarcodeScanned, style }) {
  useEffect(() => {
    const { scanners } = state;
    if (onBarcodeScanned) scanners.add(onBarcodeScanned);
    return () => scanners.delete(onBarcodeScanned);
  }, [onBarcodeScanned]);
  return <View testID="camera" style={style} />;
}
