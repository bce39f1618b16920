const ODD_VALUES = [
  ...['null', 'true', 'nan', '-inf', '""', '"ON"', '"__proto__"', '[]', '{}', '[[]]', '[1,null]'],
  ...[
    '0',
    '-0',
    '-1',
    '0.049',
    '4000',
    '1e9',
    '1e308',
    '-1e308',
    '1e999',
    '5e-324',
    '[1e308,1e308]',
  ],
  ...['{"total":1e308}', '{"toString":1,"valueOf":1}', '[{"Command":null}]', '[null]'],
];
const ODD_KEYS = [
  ...['__proto__', 'constructor', 'ENERGY', 'ExportActive', 'ZbReceived', 'LwReceived', 'POWER1'],
  ...['Temperature', 'TimedPower', 'Command', 'Uptime', 'error', 'errors', 'sys', 'pm1:0'],
  ...['switch:1', 'temperature:100', 'bthomesensor:299', 'ret_aenergy', 'timer_duration'],
];
const VALUE = /(?<=:)(?:-?[\d.]+|"[^"]*"|true|false|null|\{[^{}]*\}|\[[^[\]]*\])/g;
const KEY = /"[^"]*"(?=:)/g;

/** Returns a function that damages a message in a few ways, chosen by `random` (0 to 1). */
export function createMutator(random) {
  const below = (limit) => Math.floor(random() * limit);
  const pick = (list) => list[below(list.length)];

  function replaceOne(text, pattern, replacement) {
    const match = pick([...text.matchAll(pattern)]);
    if (!match) return replacement;
    return text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length);
  }

  const oddValue = (text) => replaceOne(text, VALUE, pick(ODD_VALUES));
  const oddKey = (text) => replaceOne(text, KEY, `"${pick(ODD_KEYS)}"`);
  const extraKey = (text) => replaceOne(text, /\{/g, `{"${pick(ODD_KEYS)}":${pick(ODD_VALUES)},`);
  const oddLetter = (text) => replaceOne(text, /./gs, String.fromCharCode(below(0x180)));
  const cutShort = (text) => text.slice(0, below(text.length));
  // Most damage keeps the JSON valid, so that it gets past the parser to our own code.
  const changes = [
    ...Array(8).fill(oddValue),
    oddKey,
    oddKey,
    extraKey,
    extraKey,
    oddLetter,
    cutShort,
  ];

  return ({ topic, payload }) => {
    let damaged = payload;
    for (let count = below(3); count >= 0; count -= 1) damaged = pick(changes)(damaged);
    return { topic: below(50) === 0 ? oddLetter(topic) : topic, payload: damaged };
  };
}
