import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { SECOND_MS } from '@smart-cable/contract';
import { useSelector } from 'react-redux';
import { selectNowMs } from '../store/clock';
import { selectForeground } from '../store/connectivity';

const RECHECK_MS = 5 * SECOND_MS;

// No event tells of a new zone, and asking Intl is slow on a phone. So it is asked on return to the
// app, which covers a change in Settings, and every few seconds, which covers a journey.
const selectTimeZone = createSelector(
  [selectForeground, (state) => Math.floor(selectNowMs(state) / RECHECK_MS)],
  () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  { memoize: lruMemoize },
);

/** The IANA name of the phone's time zone. */
export const useTimeZone = () => useSelector(selectTimeZone);
