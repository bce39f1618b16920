import { hash, verify } from '@node-rs/argon2';

// OWASP's setting for Argon2id. The work runs on the thread pool, so the broker never waits.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether "é" is one code point or two.
const composed = (password) => password.normalize('NFC');

export const hashPassword = (password) => hash(composed(password), COST);

export async function isPasswordOf(user, password) {
  if (user) return verify(user.passwordHash, composed(password));
  // An unknown address takes as long as a known one.
  await hashPassword(password);
  return false;
}
