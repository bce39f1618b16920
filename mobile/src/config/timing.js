import { SECOND_MS } from '@smart-cable/contract';

export const LIST_POLL_MS = 10 * SECOND_MS;
export const DETAIL_POLL_MS = 5 * SECOND_MS;
export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const TOAST_MS = 5 * SECOND_MS;
