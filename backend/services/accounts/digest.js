import { createHmac } from 'node:crypto';

/** A keyed hash, so that a copy of the database alone gives away no code, token or address. */
export const createDigest = (secret, purpose) => (text) =>
  createHmac('sha256', secret).update(`${purpose}\n${text}`).digest('base64url');
