import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../hooks/useDevice';

/** Shows a device's screen only while the device exists: its removal, by any phone, closes it. */
export function WhileDeviceExists({ deviceId, children }) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const exists = Boolean(useDevice(deviceId));

  useEffect(() => {
    if (!exists && focused) navigation.popTo('DeviceList');
  }, [exists, focused, navigation]);

  return exists ? children : null;
}
