import { SECOND_MS } from '@smart-cable/contract';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { historyApi } from '../api/history';
import { selectNowMs } from '../store/clock';
import { usePolling } from './usePolling';
import { useTimeZone } from './useTimeZone';

const GRAPH_POLL_MS = 30 * SECOND_MS;

const { useQueryState, useQuerySubscription } = historyApi.endpoints.getGraph;

/**
 * The graph of exactly this choice, kept fresh while the screen is in view. One seen before is
 * there at once, and stays when a refresh fails. It is `aged` if it has missed a poll.
 */
export function useGraph({ deviceId, period, metric }) {
  const choice = { deviceId, period, metric, tz: useTimeZone() };
  // Read apart from the subscription, so that the graph stays drawn while polling is paused.
  const { refetch } = useQuerySubscription(choice, usePolling(GRAPH_POLL_MS));
  const {
    currentData,
    error,
    isFetching,
    fulfilledTimeStamp: fetchedPhoneMs,
  } = useQueryState(choice);

  const current = useSelector((state) => selectNowMs(state) < currentData?.endMs);
  const graph = useMemo(() => currentData && { ...currentData, current }, [currentData, current]);

  const aged = useSelector(({ clock }) => clock.phoneMs - fetchedPhoneMs > 2 * GRAPH_POLL_MS);

  return { graph, error, busy: isFetching, aged, fetchedPhoneMs, retry: refetch };
}
