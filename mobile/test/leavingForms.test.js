import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fill, launchApp, seeScreen, tap } from './support/app';
import { setUpBackend } from './support/backend';

const backend = setUpBackend();

const QUESTION = 'Discard what you typed?';

const FORMS = [
  { taps: ['Add a device'], field: 'Pairing code', before: 'Devices' },
  { taps: ['Heater', 'Edit device'], field: 'Name', before: 'Heater' },
  { taps: ['My account', 'Change Password'], field: 'New password', before: 'My account' },
  { taps: ['My account', 'Delete Account'], field: 'Type DELETE', before: 'My account' },
  { taps: ['Forgot password?'], field: 'E-mail', before: 'Sign in', back: 'Back to sign in' },
];

test.each(FORMS)(
  'the form with "$field" is left at once when untouched, and asks first after typing',
  async ({ taps, field, before, back = 'Back' }) => {
    const owner = await backend.signUp();
    await backend.addDevice(owner, { name: 'Heater', simulated: false });
    await launchApp(backend, before === 'Sign in' ? undefined : owner);
    for (const name of taps) await tap(name);
    await screen.findByLabelText(field);
    await tap(back);
    await seeScreen(before);

    await tap(taps.at(-1));
    await fill(field, 'TYPED');
    await tap(back);
    await seeScreen(QUESTION);
    await tap('Keep editing');
    await waitFor(() => expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen());
    expect(screen.getByLabelText(field)).toHaveDisplayValue('TYPED');

    await tap(back);
    await tap('Discard');
    expect(await seeScreen(before)).toBeOnTheScreen();
  },
);

if (Platform.OS === 'android') {
  const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  test('Android’s back button asks too, from either tab, and a second press means keep editing', async () => {
    await launchApp(backend, await backend.signUp());
    await tap('Add a device');
    await fill('Pairing code', 'TYPED');
    pressBack();
    await seeScreen(QUESTION);
    pressBack();
    await waitFor(() => expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen());

    await tap('Scan', 'tab');
    await screen.findByTestId('camera');
    pressBack();
    await tap('Discard');
    expect(await seeScreen('Devices')).toBeOnTheScreen();
  });
}
