import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, openDevice, see, seeScreen, signIn, startApp } from './support/app.js';

const isListPoll = (request) => request.url().endsWith('/api/v1/devices');

function setVisibility(state) {
  Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

test('the list polls every 10 s while in view, not otherwise, and at once on return or Refresh', async (t) => {
  const { world, page } = await startApp(t);
  const { owner, device } = await world.pairedCable();
  await page.clock.install();
  await page.reload();
  await signIn(page, owner);
  await see(page, 'Kitchen heater');

  // From here the page's timers run only when told to.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  let polls = 0;
  page.on('request', (request) => (polls += Number(isListPoll(request))));

  async function pollsDuring(spanMs) {
    const before = polls;
    await page.clock.runFor(spanMs);
    // A request of our own goes out after any that the timers started.
    await page.evaluate(() => fetch('/health').then(() => {}));
    return polls - before;
  }

  async function seeRenamedAfter(name, comeBack) {
    await owner.patch(`/devices/${device.id}`, { name });
    await comeBack();
    const heading = page.getByText(name, { exact: true });
    for (let waitedMs = 0; !(await heading.isVisible()); waitedMs += 20) {
      assert.ok(waitedMs < 8000, 'The list waited for its next poll');
      await pollsDuring(20);
    }
  }

  await button(page, 'My account').tap();
  await seeScreen(page, 'My account');
  await pollsDuring(100);
  assert.equal(await pollsDuring(60_000), 0);
  await seeRenamedAfter('Radiator', () => button(page, 'Back').tap());

  assert.equal(await pollsDuring(9000), 0);
  assert.equal(await pollsDuring(1500), 1);

  await seeRenamedAfter('Fan heater', () => button(page, 'Refresh').tap());

  await page.evaluate(setVisibility, 'hidden');
  await pollsDuring(100);
  assert.equal(await pollsDuring(60_000), 0);
  await seeRenamedAfter('Oil heater', () => page.evaluate(setVisibility, 'visible'));
});

test("the browser's Back button goes back a screen, and never past a sign-out", async (t) => {
  const { world, page } = await startApp(t);
  const { owner, device } = await world.pairedCable();
  await signIn(page, owner);
  await openDevice(page, device);
  await button(page, 'Graphs').tap();
  await page.waitForURL(/Graphs/);
  await page.goBack();
  await button(page, 'Timed cut-off').waitFor();
  await page.goBack();
  await seeScreen(page, 'Devices');

  await button(page, 'My account').tap();
  await button(page, 'Sign Out').tap();
  await seeScreen(page, 'Sign in');
  await page.waitForURL(`${world.url}/`);
  await page.goForward();
  await seeScreen(page, 'Sign in');
  assert.equal(await page.getByText(owner.email).count(), 0);
});
