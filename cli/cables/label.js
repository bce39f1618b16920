import { resolve } from 'node:path';
import { writeFile } from 'node:fs/promises';
import { create } from 'qrcode';

// The code is 21 modules wide, and a reader needs four blank ones round it.
const QUIET_MODULES = 4;

function drawModules(text) {
  const { size, data } = create(text, { errorCorrectionLevel: 'Q' }).modules;
  const square = (index) =>
    `M${(index % size) + QUIET_MODULES} ${Math.floor(index / size) + QUIET_MODULES}h1v1h-1z`;
  const squares = [...data].map((dark, index) => (dark ? square(index) : ''));
  return { side: size + 2 * QUIET_MODULES, path: squares.join('') };
}

/** 30 by 36 mm, to fit the side of a plug. It holds the pairing code and nothing else. */
function drawLabel(pairingCode) {
  const { side, path } = drawModules(pairingCode);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="30mm" height="36mm" viewBox="0 0 30 36">
<rect width="30" height="36" fill="#fff"/>
<path transform="scale(${30 / side})" shape-rendering="crispEdges" d="${path}"/>
<g text-anchor="middle" font-family="monospace">
<text x="15" y="31.5" font-size="3" font-weight="bold">${pairingCode.match(/.{4}/g).join(' ')}</text>
<text x="15" y="34.4" font-size="1.8">Smart Cable pairing code</text>
</g>
</svg>
`;
}

export const labelFile = (folder, { pairingCode }) => resolve(folder, `${pairingCode}.svg`);

/** Owner-only, because whoever knows the code of a free cable can claim it. */
export const writeLabel = (folder, cable) =>
  writeFile(labelFile(folder, cable), drawLabel(cable.pairingCode), { mode: 0o600 });
