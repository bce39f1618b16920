import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { refetchDevice } from '../api/commands';
import { useInView } from '../hooks/usePolling';

const CATCH_UP_MS = 600;
const CATCH_UP_TRIES = 10;

/** A reading follows each switch, and a report follows each countdown. */
function awaitedOf({ relayChangedAt, cutoff }, { reachable, reading, cutoffState }) {
  if (!reachable) return null;
  if (cutoffState === 'restore_pending') return cutoff.restoreAt;
  return reading === 'superseded' ? relayChangedAt : null;
}

function QuickPoll({ deviceId }) {
  const dispatch = useDispatch();
  const inView = useInView();

  useEffect(() => {
    if (!inView) return undefined;
    let triesLeft = CATCH_UP_TRIES;
    const timer = setInterval(() => {
      dispatch(refetchDevice(deviceId));
      triesLeft -= 1;
      if (triesLeft === 0) clearInterval(timer);
    }, CATCH_UP_MS);
    return () => clearInterval(timer);
  }, [dispatch, deviceId, inView]);

  return null;
}

/** Asks faster than the screen's poll for a few seconds, while news of a device is about to come. */
export function CatchUp({ device, status }) {
  const awaited = awaitedOf(device, status);
  return awaited ? <QuickPoll key={awaited} deviceId={device.id} /> : null;
}
