import { screen } from '@testing-library/react-native';
import { PASSWORD } from '../../testing/api';
import { fill, findCard, launchApp, tap } from './support/app';
import { setUpBackend } from './support/backend';

const backend = setUpBackend();

test('acceptance check 1: a new account sees the empty state and the Add button', async () => {
  await launchApp(backend);
  await tap('Sign up');
  await fill('E-mail', 'new.owner@example.com');
  await fill('Password', PASSWORD);
  await fill('Confirm password', PASSWORD);
  await tap('I accept the privacy policy', 'checkbox');
  await tap('Create account');

  expect(await screen.findByText('No devices yet. Add your first device')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add device' })).toBeEnabled();
});

test('a card shows name, presence, power and relay', async () => {
  const owner = await backend.signUp();
  await backend.addDevice(owner, { name: 'Kitchen heater', loadW: 1240 });
  await launchApp(backend, owner);
  expect(await findCard('Kitchen heater')).toHaveTextContent(/1240 WOnline · .*On$/);
});
