import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { keepSecret } from '../models/secrets.js';

/** The key that signs access tokens: made on first run, then the same for every start and process. */
export async function loadTokenSecret({ tokenSecret, dataDir, databaseUrl }, store) {
  if (tokenSecret) return tokenSecret;
  const fresh = randomBytes(32).toString('base64url');
  // Processes on different machines share a database but no folder.
  if (databaseUrl || !dataDir) return keepSecret(store.db, 'accessTokens', fresh);

  const file = join(dataDir, 'token-secret');
  if (!existsSync(file)) {
    await writeFile(`${file}.new`, fresh, { mode: 0o600, flush: true });
    await rename(`${file}.new`, file);
  }
  const secret = (await readFile(file, 'utf8')).trim();
  if (secret.length < fresh.length)
    throw new Error(`${file} is damaged. Delete it and start again.`);
  return secret;
}
