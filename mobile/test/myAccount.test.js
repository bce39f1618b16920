import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiClient, PASSWORD } from '../../testing/api';
import { eventually } from '../../testing/eventually';
import { fill, findCard, launchApp, seeScreen, signIn, tap } from './support/app';
import { setUpBackend } from './support/backend';
import { phone } from './support/phone';

const backend = setUpBackend();

const NEW_PASSWORD = ' battery staple 7 ';

let owner;
let device;
beforeEach(async () => {
  owner = await backend.signUp();
  device = await backend.addDevice(owner, { name: 'Garage freezer' });
});

async function openAccount() {
  await launchApp(backend, owner);
  await findCard(device.name);
  await tap('My account');
}

const signInWith = (password) =>
  apiClient(backend.url).post('/auth/sign-in', { email: owner.email, password });

const expectPhoneToForget = () =>
  waitFor(async () => {
    const kept = JSON.stringify([await phone.storage(), [...phone.keychain]]);
    for (const trace of [device.id, owner.email, owner.refreshToken]) {
      expect(kept).not.toContain(trace);
    }
  });

test('My Account shows the e-mail address, and opens the backend’s privacy and support pages', async () => {
  await openAccount();
  expect(await screen.findByText(owner.email)).toBeOnTheScreen();
  await tap('Privacy', 'link');
  await tap('Support', 'link');
  expect(phone.openedPages).toEqual([`${backend.url}/privacy`, `${backend.url}/support`]);
});

test('Sign Out ends the session on the backend and leaves nothing on the phone', async () => {
  await openAccount();
  await tap('Sign Out');
  await seeScreen('Sign in');
  await expectPhoneToForget();
  await eventually(async () => expect((await owner.get('/account')).status).toBe(401));
});

describe('Change Password', () => {
  async function change(current, next, confirmation = next) {
    await fill('Current password', current);
    await fill('New password', next);
    await fill('Confirm new password', confirmation);
    await tap('Save password');
  }

  beforeEach(async () => {
    await openAccount();
    await tap('Change Password');
  });

  test('the new password replaces the old one, spaces and all, and this phone stays signed in', async () => {
    await change(PASSWORD, NEW_PASSWORD);
    await seeScreen('My account');
    expect(screen.getByText('Password changed')).toBeOnTheScreen();

    expect((await signInWith(PASSWORD)).status).toBe(401);
    expect((await signInWith(NEW_PASSWORD)).status).toBe(200);
    expect((await owner.get('/account')).status).toBe(200);
  });

  test('a wrong current password is named beside its field, and the rest is kept', async () => {
    await change('not my password 1', NEW_PASSWORD);
    expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current password')).toHaveProp('aria-invalid', true);
    expect(screen.getByLabelText('New password')).toHaveProp('value', NEW_PASSWORD);
  });

  test('a weak password and a confirmation that differs are both named, and nothing is sent', async () => {
    await change(PASSWORD, 'short1', 'short2');
    expect(await screen.findByText('The passwords do not match')).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /^Use at least 8 characters/ })).toBeOnTheScreen();
    expect(phone.requests).not.toContain('POST /account/password');
  });
});

describe('Delete Account', () => {
  async function fillIn(word, password) {
    await openAccount();
    await tap('Delete Account');
    await fill('Type DELETE', word);
    await fill('Password', password);
  }

  test('acceptance check 12: it lands on Sign In, and the old credentials are rejected', async () => {
    await fillIn('DELETE', PASSWORD);
    await tap('Delete my account');
    await seeScreen('Sign in');
    await expectPhoneToForget();

    await signIn(owner);
    expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  });

  test('neither the button nor the return key deletes before DELETE is typed', async () => {
    await fillIn('DELET', PASSWORD);
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    expect(await screen.findByText('Type the word DELETE')).toBeOnTheScreen();
    expect(phone.requests).not.toContain('POST /account/delete');
  });

  test('a wrong password deletes nothing and signs nobody out', async () => {
    await fillIn('delete ', 'not my password 1');
    await tap('Delete my account');
    expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
    expect((await owner.get('/account')).status).toBe(200);
  });

  test('it names a device that would be left off', async () => {
    await owner.post(`/devices/${device.id}/commands`, { type: 'relay_off' });
    await eventually(async () => expect((await owner.device(device.id)).relayState).toBe('off'));
    await fillIn('', '');
    expect(screen.getByText(/^Garage freezer: Power is off\./)).toBeOnTheScreen();
  });
});
