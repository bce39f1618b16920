import { useSelector } from 'react-redux';
import { selectNowMs } from '../store/clock';

/** `write(nowMs)` by the backend's clock. The caller renders again only when the text changes. */
export const useClockText = (write) => useSelector((state) => write(selectNowMs(state)));
