import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { refetchDevice } from '../api/commands';
import { sendCommand } from '../store/commands/send';
import { deviceEnteredView, deviceLeftView, selectProgress } from '../store/commands/slice';
import { selectForeground } from '../store/connectivity';
import { relayViewOf } from '../utils/relayView';

const CATCH_UP_MS = 600;
const CATCH_UP_TRIES = 10;

/** Asks faster than the poll for a few seconds, while `awaited` names something about to arrive. */
function useCatchUp(deviceId, awaited) {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const foreground = useSelector(selectForeground);

  useEffect(() => {
    if (!awaited || !focused || !foreground) return undefined;
    let triesLeft = CATCH_UP_TRIES;
    const timer = setInterval(() => {
      dispatch(refetchDevice(deviceId));
      triesLeft -= 1;
      if (triesLeft === 0) clearInterval(timer);
    }, CATCH_UP_MS);
    return () => clearInterval(timer);
  }, [dispatch, deviceId, awaited, focused, foreground]);
}

/** A reading follows each switch, and a report follows each countdown. */
function awaitedOf({ relayChangedAt, cutoff }, { reachable, reading, cutoffState }) {
  if (!reachable) return null;
  if (cutoffState === 'restore_pending') return cutoff.restoreAt;
  return reading === 'superseded' ? relayChangedAt : null;
}

/** `relayViewOf` for the screen that shows the relay, plus `progress` and `send(wish)`. */
export function useRelay(device, status) {
  const { id } = device;
  const dispatch = useDispatch();
  const progress = useSelector((state) => selectProgress(state, id), shallowEqual);
  useCatchUp(id, awaitedOf(device, status));
  useFocusEffect(
    useCallback(() => {
      dispatch(deviceEnteredView(id));
      return () => dispatch(deviceLeftView(id));
    }, [dispatch, id]),
  );

  const send = (wish) => dispatch(sendCommand(id, wish));
  return { ...relayViewOf(device, status, progress), progress, send };
}
