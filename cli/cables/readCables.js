import { addAbortSignal } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { CABLE_KINDS } from '#contract';
import { decodeText, readText } from '../text.js';

const ADVICE = 'Give what `provision --json` prints.';
const BETWEEN_OBJECTS = /(?<=\})\s*(?=\{)/;

const word = z.string().trim().min(1);
const cableSchema = z.object({
  pairingCode: word,
  kind: z.string().trim().toLowerCase().pipe(z.enum(CABLE_KINDS)),
  mqtt: z.object({ username: word, password: word, clientId: word, topic: word }),
});

/** Neither parser's own words are passed on, because they can quote a secret. */
function parseCables(text, name) {
  const values = text.split(BETWEEN_OBJECTS).flatMap((part, index) => {
    try {
      return JSON.parse(part);
    } catch {
      throw new Error(`Cable ${index + 1} in ${name} is not JSON. ${ADVICE}`);
    }
  });
  return values.map((value, index) => {
    const { data, error } = cableSchema.safeParse(value);
    if (data) return data;
    const field = error.issues[0].path.join('.') || 'fields';
    throw new Error(`Cable ${index + 1} in ${name} has no usable ${field}. ${ADVICE}`);
  });
}

/** The cables in `file`, else on standard input: JSON objects one after another, or a list. */
export async function readCables(file, stopping) {
  const isPiped = !file || file === '-';
  if (isPiped && process.stdin.isTTY) throw new Error(`Name a file, or pipe one in. ${ADVICE}`);
  const name = isPiped ? 'standard input' : file;
  const text = isPiped
    ? decodeText(await buffer(addAbortSignal(stopping, process.stdin)), name)
    : readText(file);

  const cables = text.trim() ? parseCables(text, name) : [];
  if (cables.length === 0) throw new Error(`There are no cables in ${name}. ${ADVICE}`);
  // Two with one login would push each other off the broker. The later has the newer secret.
  return [...new Map(cables.map((cable) => [cable.mqtt.username, cable])).values()];
}
