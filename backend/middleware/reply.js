import { SERVER_TIME_HEADER } from '#contract';
import { toIso } from '../time.js';

/** Makes the one function that writes JSON replies. They are live values, so never cached. */
export const createReply =
  ({ clock, config }) =>
  (response, status, body) => {
    response.statusCode = status;
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader(SERVER_TIME_HEADER, toIso(clock.now()));
    // A kept-alive connection would hold up the stop.
    if (config.stopping.aborted) response.setHeader('Connection', 'close');
    if (status === 204) return response.end();
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    return response.end(JSON.stringify(body ?? {}));
  };
