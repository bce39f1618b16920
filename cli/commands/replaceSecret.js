import { withCable } from '../cables/register.js';
import { closingAdvice, describeSetup, plugAddress } from '../cables/setup.js';
import { printJson } from '../text.js';

export async function run(settings, { argument: code }) {
  const address = settings.json ? null : plugAddress(settings);
  const cable = await withCable(settings, code, (old, { cables }) => cables.replaceSecret(old));
  if (settings.json) return printJson(cable);

  console.log(
    `The old secret of ${cable.pairingCode} no longer works. Its owner and history stay.`,
  );
  console.log(`${describeSetup(cable, address)}\n\n${closingAdvice(address)}`);
}
