import { existsSync } from 'node:fs';
import { parse as parseDotEnv } from 'dotenv';
import { readText } from '../text.js';

const PREFIX = 'SMART_CABLE_';
const FILE = '.env';

export const flagOf = (setting) => setting.flag.split(' ')[0];

export const variableOf = (setting) =>
  PREFIX + (setting.variable ?? flagOf(setting).slice(2).replaceAll('-', '_').toUpperCase());

/** Returns a function that finds a variable in the environment, else in `.env`. */
export function readEnvironment(everySetting) {
  const entries = Object.entries(existsSync(FILE) ? parseDotEnv(readText(FILE)) : {});
  const saved = Object.fromEntries(entries.map(([name, text]) => [name.toUpperCase(), text]));

  // A misspelt name would otherwise leave a default in force without a word.
  const known = new Set(everySetting.map(variableOf));
  const unknown = Object.keys(saved).find((name) => name.startsWith(PREFIX) && !known.has(name));
  if (unknown) throw new Error(`${unknown} in ${FILE} is not a setting. Check its spelling.`);

  return (name) =>
    [
      { text: process.env[name]?.trim(), source: name },
      { text: saved[name]?.trim(), source: `${name} in ${FILE}` },
    ].find(({ text }) => text);
}

function resolveOne(setting, typed, findVariable) {
  const flag = flagOf(setting);
  const given =
    typed === undefined
      ? findVariable(variableOf(setting))
      : { text: String(typed).trim(), source: flag };
  if (!given && setting.required) throw new Error(`${flag} is needed: ${setting.expects}.`);
  if (!given) return setting.standard;

  const { text, source } = given;
  if (text.startsWith('--') && source === flag) throw new Error(`${flag} lacks its value.`);
  if (/[\r\n]/.test(text)) {
    throw new Error(`${source} holds a line break. Put backslashes in single quotes.`);
  }
  const value = text === '' ? undefined : setting.parse(text);
  if (value !== undefined) return value;
  // Whatever has an @ in it may be an address with a password, given to the wrong flag.
  const quoted = setting.isSecret || text.includes('@') ? '' : `, not "${text}"`;
  throw new Error(`${source} must be ${setting.expects}${quoted}.`);
}

/** A flag wins over the environment, that over `.env`, and that over the default. */
export const resolveSettings = (settings, typedFor, findVariable) =>
  Object.fromEntries(
    Object.entries(settings).map(([key, setting]) => [
      key,
      resolveOne(setting, typedFor(setting), findVariable),
    ]),
  );
