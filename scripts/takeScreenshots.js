// Usage: npm run screenshots. Photographs the demo in Chromium, for the README.
import { fileURLToPath } from 'node:url';
import { button, openDevice, see, signIn, WEB_DIR } from '../e2e/support/app.js';
import { launchBrowser, openPhone } from '../e2e/support/browser.js';
import { centreOfSlot, choose, openGraphs, tooltip } from '../e2e/support/graphs.js';
import { cutOffFor, seeConfirmed } from '../e2e/support/relay.js';
import { ANY_PORTS, spawnCommand } from '../testing/cli.js';
import { createFolder } from '../testing/storage.js';

// Until the switch, the bars and the press highlight have come to rest.
const EASING_MS = 1500;

async function photograph(page, account) {
  async function save(name) {
    await page.waitForTimeout(EASING_MS);
    await page.screenshot({
      path: fileURLToPath(new URL(`../docs/pictures/${name}.png`, import.meta.url)),
    });
  }

  await page.goto('/');
  await signIn(page, account);
  await openDevice(page, { name: 'Water heater' });
  await cutOffFor(page, '30 min');
  await seeConfirmed(page);
  await page.getByLabel('Power, 0 W').waitFor();
  await save('relay');

  await button(page, 'Back').tap();
  await see(page, 'Kitchen heater');
  await save('list');

  await openDevice(page, { name: 'Kitchen heater' });
  await openGraphs(page);
  await choose(page, '24 h', 'Power');
  const { x, y } = await centreOfSlot(page, 18);
  await page.touchscreen.tap(x, y);
  await tooltip(page).waitFor();
  await save('power');
  await choose(page, '7 d', 'Energy');
  await save('energy');
}

const folder = await createFolder();
const flags = ['--json', '--data', folder.settings.dataDir, '--web-dir', WEB_DIR];
const demo = spawnCommand(['demo', ...ANY_PORTS, ...flags]);
const browser = await launchBrowser();
try {
  const { url } = await demo.nextJson();
  const { page } = await openPhone(browser, url, { deviceScaleFactor: 2 });
  await photograph(page, await demo.nextJson());
} finally {
  await browser.close();
  await demo.stop().then(folder.remove);
}
