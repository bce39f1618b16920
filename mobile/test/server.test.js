import { once } from 'node:events';
import { createServer } from 'node:http';
import { render, screen } from '@testing-library/react-native';
import App from '../App';
import { writeChosenBackend } from '../src/services/backendChoice';
import { backendAddressField } from '../src/utils/backendAddress';
import { fill, findCard, launchApp, relaunchApp, seeScreen, signIn, tap } from './support/app';
import { setUpBackend } from './support/backend';
import { phone } from './support/phone';

const first = setUpBackend();
const second = setUpBackend();

async function chooseServer(address) {
  await fill('Server address', address);
  await tap('Use this server');
}

test('a build with no address of its own asks for one first', async () => {
  render(<App />);
  await seeScreen('Server');
  await chooseServer(` ${first.url}/ `);
  await signIn(await first.signUp());
  expect(await seeScreen('Devices')).toBeOnTheScreen();
});

test('the Server link moves the app to another backend, also after a restart', async () => {
  const owner = await second.signUp();
  await launchApp(first);
  await tap(/^Server · /);
  await chooseServer(second.url);
  await seeScreen('Sign in');

  relaunchApp();
  await screen.findByText(`Server · ${new URL(second.url).host}`);
  await signIn(owner);
  expect(await seeScreen('Devices')).toBeOnTheScreen();
});

test("one backend's tokens and devices are never used with another", async () => {
  const owner = await first.signUp();
  await first.addDevice(owner, { name: 'Heater' });
  await launchApp(first, owner);
  await findCard('Heater');

  await writeChosenBackend(second.url);
  phone.requests.length = 0;
  relaunchApp();
  await seeScreen('Sign in');
  expect(phone.requests).toEqual([]);
  expect(phone.keychain.size).toBe(0);
  expect(JSON.stringify(await phone.storage())).not.toContain('Heater');
});

test('an address that is silent, or is some other site, is not saved', async () => {
  const site = createServer((_request, response) => response.end('Welcome')).listen(0, '127.0.0.1');
  await once(site, 'listening');
  await launchApp(first);
  await tap(/^Server · /);
  await chooseServer(`http://127.0.0.1:${site.address().port}`);
  await screen.findByText('That is not a Smart Cable server').finally(() => site.close());

  phone.setNetwork(false);
  await chooseServer(second.url);
  await screen.findByText(/^No answer\./);
  expect(Object.values(await phone.storage())).toEqual([first.url]);
});

describe('a release build', () => {
  beforeEach(() => void (globalThis.__DEV__ = false));
  afterEach(() => void (globalThis.__DEV__ = true));

  test.each(['http://192.168.1.20:8080', 'not an address'])(
    'asks for a server if the saved one is "%s"',
    async (saved) => {
      await writeChosenBackend(saved);
      render(<App />);
      expect(await seeScreen('Server')).toBeOnTheScreen();
    },
  );

  test.each([
    [' Cables.Example.com ', 'https://cables.example.com'],
    ['cables.example.com:8443', 'https://cables.example.com:8443'],
    ['HTTPS://cables.example.com/api/v1/', 'https://cables.example.com'],
    ['http://localhost:8080', 'http://localhost:8080'],
    ['http://[::1]:8080', 'http://[::1]:8080'],
  ])('reads "%s" as %s', (typed, origin) => expect(backendAddressField.parse(typed)).toBe(origin));

  test.each([
    '',
    'two words',
    'ftp://cables.example.com',
    'http://cables.example.com',
    'http://192.168.1.20:8080',
    'http://localhost.example.com',
    'http://127.0.0.1@example.com',
  ])('refuses "%s"', (typed) => expect(backendAddressField.safeParse(typed).success).toBe(false));
});

test('a development build takes plain HTTP on the local network, and nowhere else', () => {
  expect(backendAddressField.parse('http://192.168.1.20:8080')).toBe('http://192.168.1.20:8080');
  expect(backendAddressField.safeParse('http://cables.example.com').success).toBe(false);
});
