import { API_PREFIX, SERVER_TIME_HEADER } from '@smart-cable/contract';
import { create } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/timing';
import { serverTimeSeen } from '../store/clock';
import { backendAnswered, backendSilent } from '../store/connectivity';
import { BAD_REPLY, NO_CONNECTION, refusalOf } from './errors';
import { refreshOnExpiry } from './refresh';

const serverTimeOf = (response) => Date.parse(response.headers[SERVER_TIME_HEADER]);

function outcomeOf(response, reply) {
  if (response.status >= 300) return { error: refusalOf(response) };
  if (!reply) return { data: null };
  const parsed = reply.safeParse(response.data);
  return parsed.success ? { data: parsed.data } : { error: BAD_REPLY };
}

/**
 * The one way to the backend. `exchange(request)` never throws: it gives `{ data, meta }` or
 * `{ error }`, and tells the store whether the backend answers and what its clock says.
 */
export function createExchange(store) {
  const http = create({ validateStatus: null });
  refreshOnExpiry(http, store);

  return async function exchange(request) {
    const { reply, body, timeoutMs = REQUEST_TIMEOUT_MS, ...config } = request;
    const baseURL = `${store.getState().session.backendUrl}${API_PREFIX}`;
    const askedAt = { wallMs: Date.now(), steadyMs: performance.now() };

    let response;
    try {
      response = await http({ baseURL, data: body, timeout: timeoutMs, ...config });
    } catch (failure) {
      if (failure.refusal) return { error: failure.refusal };
      // A request that the app gave up itself says nothing of the backend.
      if (!config.signal?.aborted) store.dispatch(backendSilent());
      return { error: NO_CONNECTION };
    }

    const outcome = outcomeOf(response, reply);
    const serverMs = serverTimeOf(response);
    if (serverMs) {
      store.dispatch(serverTimeSeen({ serverMs, askedMs: askedAt.wallMs, phoneMs: Date.now() }));
    }
    const usable = response.status < 500 && outcome.error !== BAD_REPLY;
    store.dispatch(usable ? backendAnswered() : backendSilent());
    const meta = { serverMs, askedMs: askedAt.steadyMs, answeredMs: performance.now() };
    return { ...outcome, meta };
  };
}
