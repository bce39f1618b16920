import { fireEvent, screen } from '@testing-library/react-native';
import { PASSWORD } from '../../testing/api';
import { fill, launchApp, seeScreen, signIn, tap } from './support/app';
import { setUpBackend } from './support/backend';
import { phone } from './support/phone';

const backend = setUpBackend();

test('an address typed with capitals and spaces signs in', async () => {
  await backend.signUp('mixed.case@example.com');
  await launchApp(backend);
  await signIn({ email: ' Mixed.Case@Example.com ' });
  expect(await seeScreen('Devices')).toBeOnTheScreen();
});

test('a wrong password and a lost network each get their words, and the text stays', async () => {
  const { email } = await backend.signUp();
  await launchApp(backend);
  await signIn({ email, password: 'not the one 1' });
  await screen.findByText('Wrong e-mail or password');

  phone.setNetwork(false);
  await tap('Sign in');
  await screen.findByText('No connection');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('not the one 1');
});

test('a double tap signs in once', async () => {
  const { email } = await backend.signUp();
  await launchApp(backend);
  await fill('E-mail', email);
  await fill('Password', PASSWORD);
  const button = screen.getByRole('button', { name: 'Sign in' });
  fireEvent.press(button);
  fireEvent.press(button);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  await seeScreen('Devices');
  expect(phone.requests.filter((request) => request.endsWith('sign-in'))).toHaveLength(1);
});

test('Sign Up names every mistake at once, and sends nothing', async () => {
  await launchApp(backend);
  await tap('Sign up');
  await fill('E-mail', 'no at sign');
  await fill('Password', 'onlyletters');
  await fill('Confirm password', 'another');
  await tap('Create account');

  await screen.findByText('Enter a valid e-mail address');
  expect(screen.getByText('Use at least 8 characters, with a letter and a digit')).toBeVisible();
  expect(screen.getByText('The passwords do not match')).toBeVisible();
  expect(screen.getByText('Accept the privacy policy to continue')).toBeVisible();
  expect(phone.requests).toEqual([]);
});

test('Sign Up opens the privacy policy, and says when the address is taken', async () => {
  const { email } = await backend.signUp();
  await launchApp(backend);
  await fill('E-mail', email);
  await tap('Sign up');
  await tap('Read the privacy policy', 'link');
  expect(phone.openedPages).toEqual([`${backend.url}/privacy`]);

  await fill('Password', PASSWORD);
  await fill('Confirm password', PASSWORD);
  await tap('I accept the privacy policy', 'checkbox');
  await tap('Create account');
  expect(await screen.findByText('An account with this e-mail already exists')).toBeVisible();
});
