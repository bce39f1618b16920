import readRawBody from 'raw-body';
import { LIMITS, SECOND_MS } from '#contract';
import { Refusal } from '../refusal.js';

const LINGER_MS = 2 * SECOND_MS;

const invalid = (field, message) => new Refusal('invalid_input', { field, message });

/** The value as its schema cleans it, or an `invalid_input` that names the first bad field. */
export function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw invalid(path.join('.') || 'body', message);
}

export function refuseBrokenUrl(request, _response, next) {
  try {
    decodeURIComponent(request.path);
  } catch {
    throw invalid('url', 'Fix the percent escapes');
  }
  next();
}

export function checkParams(params) {
  // No id holds a NUL, and PostgreSQL would fail on one rather than find nothing.
  if (Object.values(params).some((id) => id.includes('\0'))) throw new Refusal('not_found');
  return params;
}

export function refuseDeclaredOversize(request) {
  if (request.headers['content-length'] > LIMITS.apiBodyBytes) throw new Refusal('too_large');
}

// Not express.json, which reads an oversized body to its end before it refuses.
export async function readJson(request) {
  const text = await readRawBody(request, { limit: LIMITS.apiBodyBytes, encoding: 'utf8' });
  if (text === '') return {};
  if (!request.is('json')) throw invalid('content-type', 'Send the body as application/json');
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('body', 'Send valid JSON');
  }
}

/**
 * Throws away what is left of a refused request. Closing at once would reset the connection, and
 * a client that is still sending would lose the refusal; one that goes on for long is cut off.
 */
export function discardBody(request) {
  request.resume();
  if (request.complete) return;
  const { socket } = request;
  setTimeout(() => request.complete || socket.destroy(), LINGER_MS).unref();
}
