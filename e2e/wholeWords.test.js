import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, openDevice, see, signIn, startApp } from './support/app.js';
import { checkScreen } from './support/checks.js';
import { choose, openGraphs } from './support/graphs.js';
import { cutOffFor, seeRelay, startOnDetail } from './support/relay.js';

/** A browser has no text size setting that the app can read, so the build's own sizes are scaled. */
async function enlargeText(page, fontScale) {
  await page.route(/\/index-\w+\.js$/, async (route) => {
    const script = await (await route.fetch()).text();
    const body = script
      .replaceAll('fontScale:1', `fontScale:${fontScale}`)
      .replace(/(fontSize|lineHeight):(\d+)\b/g, (_, key, size) => `${key}:${size * fontScale}`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  await page.reload();
}

const heightOf = async (locator) => (await locator.boundingBox()).height;

test('with text half as large again, a small phone breaks no word and overflows nowhere', async (t) => {
  const { world, page } = await startApp(t, { width: 320, reducedMotion: 'reduce' });
  const { owner, device, hardware } = await world.pairedCable();
  await hardware.set({ sensor: { temperatureC: -18.5, co2Ppm: 1240 } });
  await world.advance(11);
  await enlargeText(page, 1.5);
  assert.ok((await heightOf(page.getByText('Forgot password?'))) > 20, 'The text is enlarged');
  await checkScreen(page, 'large-sign-in');
  await signIn(page, owner);
  await see(page, device.name);
  await checkScreen(page, 'large-list');

  await openDevice(page, device);
  await cutOffFor(page, '8 h');
  await seeRelay(page, 'Off');
  await checkScreen(page, 'large-cutoff');
  await page.getByRole('button', { name: /^Sensor: / }).tap();
  await see(page, 'Temperature');
  await checkScreen(page, 'large-sensor');

  await button(page, 'Back').tap();
  await openGraphs(page);
  await choose(page, '7 d', 'Voltage');
  await button(page, 'Table').tap();
  await page.getByRole('table').scrollIntoViewIfNeeded();
  await checkScreen(page, 'large-table');
});

test('the bar of a small phone shows a name in full, however wide', async (t) => {
  const { page, owner, device } = await startOnDetail(t, { width: 320 });
  for (const name of ['Waschmaschinenraum', 'WORKSHOP WOOD WARMER BY THE WEST WINDOWS']) {
    await owner.patch(`/devices/${device.id}`, { name });
    const title = page.getByRole('heading', { name });
    assert.ok(await title.evaluate((text) => text.scrollHeight <= text.clientHeight + 1), name);
    await checkScreen(page, `name-${name.length}`);
  }
});

test('a meter past 1000 kWh keeps its unit on the same line', async (t) => {
  const { world, page } = await startApp(t, { width: 360 });
  const { owner, device } = await world.pairedCable({ simulated: false });
  const at = new Date(world.clock.now()).toISOString();
  await world.control.post(`/devices/${device.id}/readings`, [
    { at, voltageV: 230, energyKWh: 8888.888 },
  ]);
  await signIn(page, owner);
  await openDevice(page, device);
  assert.ok((await heightOf(page.getByText('8888.888 kWh'))) < 30);
});
