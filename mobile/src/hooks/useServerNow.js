import { useSelector } from 'react-redux';
import { selectNowMs } from '../store/clock';

/** The backend's time in epoch milliseconds. The caller renders again every second. */
export const useServerNow = () => useSelector(selectNowMs);
