import { commandListSchema, commandSchema, LIMITS, SECOND_MS } from '@smart-cable/contract';
import { toMs } from '../utils/time';
import { api } from './base';
import { devicePath, devicesApi } from './devices';

// Short, so that a try which got no answer leaves time for another.
const POST_TIMEOUT_MS = 5 * SECOND_MS;
const WAIT_SLACK_MS = 4 * SECOND_MS;

/** With the same `key` it may be sent any number of times, and past `notAfterMs` it does nothing. */
export const postRequest = ({ deviceId, key, wish }, notAfterMs) => ({
  url: `${devicePath(deviceId)}/commands`,
  method: 'post',
  headers: { 'Idempotency-Key': key },
  body: { ...wish, notAfter: new Date(notAfterMs).toISOString() },
  timeoutMs: POST_TIMEOUT_MS,
  reply: commandSchema,
});

/** Waits for the next status, but not past the command's deadline, so that silence shows by then. */
export function waitRequest({ id, status, createdAt }, nowMs) {
  const leftS = Math.ceil((toMs(createdAt) + LIMITS.commandTimeoutMs - nowMs) / SECOND_MS);
  const wait = Math.min(Math.max(leftS, 1), LIMITS.commandWaitSeconds);
  return {
    url: `/commands/${encodeURIComponent(id)}`,
    params: { after: status, wait },
    timeoutMs: wait * SECOND_MS + WAIT_SLACK_MS,
    reply: commandSchema,
  };
}

export const refetchDevice = (deviceId) =>
  devicesApi.endpoints.getDevice.initiate(deviceId, { forceRefetch: true, subscribe: false });

export const { useListCommandsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // The argument also names the newest command, so the list is fetched again when that changes.
    listCommands: build.query({
      query: ({ deviceId }) => ({
        url: `${devicePath(deviceId)}/commands`,
        reply: commandListSchema,
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
