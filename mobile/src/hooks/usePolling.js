import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectForeground } from '../store/connectivity';

/** Options for a query hook: poll while this screen is in view, and ask at once on return. */
export function usePolling(intervalMs) {
  const focused = useIsFocused();
  const foreground = useSelector(selectForeground);
  return {
    skip: !focused || !foreground,
    pollingInterval: intervalMs,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  };
}
