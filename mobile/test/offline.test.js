import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { readCache } from '../src/services/deviceCache';
import { colors, hues } from '../src/utils/theme';
import { findCard, launchApp, relaunchApp, tap } from './support/app';
import { setUpBackend } from './support/backend';
import { phone } from './support/phone';

const backend = setUpBackend();
const NO_INTERNET = 'No internet — showing last known values';
const NO_BACKEND = 'The server is not answering — showing last known values';
const LIVE = '1 of 1 online · 1240 W now';

async function launchUntilCached() {
  const owner = await backend.signUp();
  await backend.addDevice(owner, { name: 'Heater', loadW: 1240 });
  await launchApp(backend, owner);
  await screen.findByText(LIVE);
  await waitFor(async () => expect((await readCache()).devices).toHaveLength(1));
}

test('without a network the values stay, dimmed, and come alive when it returns', async () => {
  await launchUntilCached();
  phone.setNetwork(false);
  await screen.findByText(NO_INTERNET);
  expect(screen.getByText('1240 W')).toHaveStyle({ color: colors.muted });
  expect(await findCard('Heater')).toHaveTextContent(/^Heater1240 WLast seen /);

  phone.setNetwork(true);
  await screen.findByText(LIVE);
  expect(screen.getByText('1240 W')).toHaveStyle({ color: hues.sky });
  expect(screen.queryByText(NO_INTERNET)).toBeNull();
});

test('a backend that does not answer has its own words', async () => {
  await launchUntilCached();
  await backend.setOffline(true);
  phone.glanceAway();
  await screen.findByText(NO_BACKEND);
  expect(screen.queryByText(NO_INTERNET)).toBeNull();
});

test('a cold start shows the cached list before any reply, but not as live', async () => {
  await launchUntilCached();
  const firstList = phone.holdReply(/^GET \/devices$/);
  relaunchApp();
  expect(await screen.findByText('1240 W')).toHaveStyle({ color: colors.muted });

  firstList.release();
  await screen.findByText(LIVE);
});

test('hours later a cached device is neither online nor blamed for being offline', async () => {
  await launchUntilCached();
  phone.setNetwork(false);
  phone.moveClock(3.5 * 60 * 60 * 1000);
  relaunchApp();

  expect(await findCard('Heater')).toHaveTextContent('Heater1240 WLast seen 3 h agoOn');
  expect(screen.getByText(NO_INTERNET)).toBeOnTheScreen();
});

test('with nothing cached, a failed load is an error with Retry, not an empty list', async () => {
  const owner = await backend.signUp();
  await backend.setOffline(true);
  await launchApp(backend, owner);
  await screen.findByText('No connection');
  expect(screen.queryByText(/No devices yet/)).toBeNull();

  await backend.setOffline(false);
  await tap('Retry');
  await screen.findByText('No devices yet. Add your first device');
});

test.each([
  ['damaged', (text) => text.slice(0, 80)],
  ['from a later release', (text) => text.replace(/"format":\d+/, '"format":999')],
  ["another account's", (text) => text.replace('"userId":"', '"userId":"x')],
])('a cache that is %s is dropped, and the owner stays signed in', async (_kind, spoil) => {
  await launchUntilCached();
  phone.setNetwork(false);
  const key = 'smart-cable.devices';
  await AsyncStorage.setItem(key, spoil(await AsyncStorage.getItem(key)));
  relaunchApp();

  await screen.findByText('No connection');
  expect(await AsyncStorage.getItem(key)).toBeNull();
});

test('a phone whose storage is full says so, and goes on working', async () => {
  await launchUntilCached();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await backend.advanceClock(31);
  phone.glanceAway();
  await screen.findByText('Could not save on this phone. Its storage may be full');
  expect(screen.getByText(LIVE)).toBeOnTheScreen();
});

test("NetInfo's own probe, which would ask a third party, never runs", async () => {
  await launchApp(backend);
  expect(phone.netInfoSettings.reachabilityShouldRun()).toBe(false);
});
