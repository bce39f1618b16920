import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { bodyOf } from '../../testing/api';
import { eventually } from '../../testing/eventually';
import { fill, findCard, launchApp, openDevice, seeScreen, tap } from './support/app';
import { setUpBackend } from './support/backend';
import { phone } from './support/phone';

const backend = setUpBackend();

const FAMILY = '👨‍👩‍👧‍👦';
const cache = async () => JSON.stringify(await phone.storage());

let owner;
let device;
beforeEach(async () => {
  owner = await backend.signUp();
  device = await backend.addDevice(owner, { name: 'Kitchen heater' });
});

async function openDetail() {
  await launchApp(backend, owner);
  await openDevice(device);
}

describe('Edit Device', () => {
  beforeEach(async () => {
    await owner.patch(`/devices/${device.id}`, { description: 'Oil radiator' });
    await openDetail();
    await tap('Edit device');
  });

  test('Save returns to Device Detail, and the list has the new name too', async () => {
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Kitchen heater');
    await fill('Name', '  <b>Hall</b> heater ');
    await fill('Description (optional)', '');
    await tap('Save');

    await seeScreen('<b>Hall</b> heater');
    expect(screen.queryByText('Oil radiator')).toBeNull();
    await tap('Back');
    expect(await findCard('<b>Hall</b> heater')).toBeOnTheScreen();
  });

  test('a name is counted in the characters that people see', async () => {
    await fill('Name', FAMILY.repeat(41));
    await tap('Save');
    expect(await screen.findByText('Use at most 40 characters')).toBeOnTheScreen();
    expect(screen.getByText('41 / 40')).toBeOnTheScreen();

    await fill('Name', FAMILY.repeat(40));
    await tap('Save');
    expect(await seeScreen(FAMILY.repeat(40))).toBeOnTheScreen();
  });

  test('offline, Save says why it failed and keeps the text', async () => {
    await fill('Name', 'Hall heater');
    phone.setNetwork(false);
    await tap('Save');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByText('No internet — saving needs a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hall heater');
  });

  test('a device removed on another phone closes the form without a question', async () => {
    await fill('Name', 'Hall heater');
    await owner.delete(`/devices/${device.id}`);
    phone.glanceAway();
    expect(await screen.findByText(/^No devices yet/)).toBeOnTheScreen();
  });
});

describe('Remove device', () => {
  async function askToRemove() {
    await openDetail();
    await tap('More options');
    await tap('Remove device');
    await seeScreen('Remove Kitchen heater?');
  }

  async function switchOff(command) {
    bodyOf(await owner.post(`/devices/${device.id}/commands`, command), 202);
    await eventually(async () => expect((await owner.device(device.id)).relayState).toBe('off'));
  }

  test('once confirmed, even by a double tap, it leaves the account, the list and the cache', async () => {
    await askToRemove();
    await waitFor(async () => expect(await cache()).toContain(device.id));
    expect(screen.queryByText(/^Power is off/)).toBeNull();
    const remove = screen.getByRole('button', { name: 'Remove' });
    fireEvent.press(remove);
    fireEvent.press(remove);

    expect(await screen.findByText(/^No devices yet/)).toBeOnTheScreen();
    expect(await screen.findByText('Kitchen heater was removed')).toBeOnTheScreen();
    expect(phone.requests.filter((request) => request.startsWith('DELETE'))).toHaveLength(1);
    expect(bodyOf(await owner.get('/devices')).devices).toEqual([]);
    await waitFor(async () => expect(await cache()).not.toContain(device.id));
  });

  test('Cancel keeps the device', async () => {
    await askToRemove();
    await tap('Cancel');
    await waitFor(() => expect(screen.queryByText('Remove Kitchen heater?')).not.toBeOnTheScreen());
    expect(await owner.device(device.id)).toMatchObject({ name: 'Kitchen heater' });
  });

  test.each([
    [{ type: 'relay_off' }, /^Power is off\. You will not be able to switch it back on/],
    [{ type: 'timed_cutoff', durationMin: 30 }, /^Power is off, and still comes back on at \d\d:/],
  ])('after %j the dialog says what becomes of the load', async (command, warning) => {
    await switchOff(command);
    await askToRemove();
    expect(await screen.findByText(warning)).toBeOnTheScreen();
  });

  test('a removal that fails says so in the dialog, and can be tried again', async () => {
    await askToRemove();
    await backend.setOffline(true);
    await tap('Remove');
    expect(await screen.findByText('No connection')).toBeOnTheScreen();

    await backend.setOffline(false);
    await tap('Remove');
    expect(await screen.findByText(/^No devices yet/)).toBeOnTheScreen();
  });
});
