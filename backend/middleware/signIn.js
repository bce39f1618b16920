import { Refusal } from '../refusal.js';

const BEARER = /^Bearer +(\S+)$/i;

/** The caller's `{ userId, sessionId }`. */
export function requireSignIn(request, sessions) {
  const accessToken = BEARER.exec(request.headers.authorization ?? '')?.[1];
  if (accessToken) return sessions.identify(accessToken);
  throw new Refusal('invalid_token', { message: 'Sign in, and send the access token as Bearer' });
}
