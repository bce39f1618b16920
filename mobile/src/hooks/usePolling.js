import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectForeground } from '../store/connectivity';

export function useInView() {
  const focused = useIsFocused();
  return useSelector(selectForeground) && focused;
}

/** Options for a query hook: poll while this screen is in view, and ask at once on return. */
export function usePolling(intervalMs) {
  return {
    skip: !useInView(),
    pollingInterval: intervalMs,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  };
}
