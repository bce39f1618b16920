import { useRef } from 'react';
import { useRemoveDeviceMutation } from '../api/devices';
import { Dialog } from './Dialog';
import { LoadLeftOff } from './LoadLeftOff';
import { NeedsInternet } from './NeedsInternet';

/** The device's screens close by themselves once it has left the store. */
export function RemoveDeviceDialog({ device, visible, onClose }) {
  const [removeDevice, { isLoading, error, reset }] = useRemoveDeviceMutation();
  // `isLoading` lags a render behind, which is long enough for the second half of a double tap.
  const removing = useRef(false);

  async function remove() {
    if (removing.current || !visible) return;
    removing.current = true;
    await removeDevice(device.id);
    removing.current = false;
  }

  return (
    <Dialog
      danger
      visible={visible}
      title={`Remove ${device.name}?`}
      message="Its graphs, commands and sensor values are deleted for good. Anyone with its pairing code can then add it, and sees nothing of yours."
      confirmLabel="Remove"
      busy={isLoading}
      error={error?.message}
      onConfirm={remove}
      onCancel={() => {
        reset();
        onClose();
      }}
    >
      <LoadLeftOff device={device} />
      <NeedsInternet job="removing a device" />
    </Dialog>
  );
}
