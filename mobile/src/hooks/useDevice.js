import { shallowEqual, useSelector } from 'react-redux';
import { useGetDeviceQuery } from '../api/devices';
import { DETAIL_POLL_MS } from '../config/timing';
import { selectNowMs } from '../store/clock';
import { selectLink } from '../store/connectivity';
import { selectDevice } from '../store/devices';
import { deviceStatusOf } from '../utils/deviceStatus';
import { usePolling } from './usePolling';

const NOTHING = {};

/** The device as last known; undefined once it is removed. */
export const useDevice = (deviceId) => useSelector((state) => selectDevice(state, deviceId));

/** The same, kept fresh while the calling screen is in view. */
export function usePolledDevice(deviceId) {
  const device = useDevice(deviceId);
  const polling = usePolling(DETAIL_POLL_MS);
  useGetDeviceQuery(deviceId, {
    ...polling,
    skip: polling.skip || !device,
    selectFromResult: () => NOTHING,
  });
  return device;
}

/** `deviceStatusOf` now. The caller renders again only when one of its values changes. */
export const useDeviceStatus = (device) =>
  useSelector(
    (state) => deviceStatusOf(device, { nowMs: selectNowMs(state), link: selectLink(state) }),
    shallowEqual,
  );
