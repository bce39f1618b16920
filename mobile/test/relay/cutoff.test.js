import { screen, waitFor } from '@testing-library/react-native';
import { openDevice, relaunchApp, tap } from '../support/app';
import { setUpBackend } from '../support/backend';
import { phone } from '../support/phone';
import {
  cutOffFor,
  openHeater,
  passTime,
  seeConfirmed,
  seeRelay,
  seeTrail,
  seeUnanswered,
  toggle,
} from '../support/relay';

const backend = setUpBackend();

const countdown = () => screen.queryByLabelText(/^Back on at /);
const seeMinutesLeft = (minutes) =>
  screen.findByLabelText(new RegExp(`^Back on at \\d\\d:\\d\\d.*, ${minutes} min left$`));

async function startCutoff(preset) {
  const scene = await openHeater(backend);
  await cutOffFor(preset);
  await seeConfirmed();
  await seeRelay('Off');
  return scene;
}

test('acceptance check 7: a 5-minute cut-off shows off with a countdown, then on again', async () => {
  await startCutoff('5 min');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(toggle()).not.toBeChecked();
  expect(await seeMinutesLeft(5)).toHaveTextContent(/(5:00|4:\d\d)$/);

  await backend.advanceClock(300);
  await seeRelay('On');
  expect(toggle()).toBeChecked();
  expect(countdown()).toBeNull();
});

test('Cancel cut-off turns power on at once', async () => {
  await startCutoff('30 min');
  await tap('Cancel cut-off');
  await seeRelay('On');
  expect(countdown()).toBeNull();
  await screen.findByLabelText('Load, 1240 W');
});

test('a cancel that is refused leaves the cut-off standing', async () => {
  const { device } = await startCutoff('30 min');
  await backend.setCable(device, { behaviour: 'refuse' });
  await tap('Cancel cut-off');
  await seeTrail('Pending, Sent, Failed');
  await seeRelay('Off');
  expect(countdown()).toBeOnTheScreen();
});

test('Keep off ends the countdown, and power stays off', async () => {
  await startCutoff('5 min');
  await tap('Keep off');
  await waitFor(() => expect(countdown()).not.toBeOnTheScreen());
  await seeConfirmed();
  await passTime(backend, 400);
  await screen.findByLabelText('Load, 0 W');
  await seeRelay('Off');
});

test('the countdown is right after the background and a restart, on a phone with a wrong clock', async () => {
  phone.moveClock(-7_200_000);
  const { device } = await startCutoff('30 min');
  await seeMinutesLeft(30);
  await passTime(backend, 600);
  await seeMinutesLeft(20);

  relaunchApp();
  await openDevice(device);
  await seeMinutesLeft(20);
});

test('a countdown that runs out is "Restore pending", never On, until the device reports', async () => {
  const { device } = await startCutoff('5 min');
  await backend.setCable(device, { behaviour: 'offline' });
  await passTime(backend, 301);
  await screen.findByText('Restore pending');
  await seeRelay('Off, when last seen');
  expect(screen.getByRole('button', { name: 'Turn on now' })).toBeDisabled();

  await backend.setCable(device, { behaviour: 'normal' });
  await seeRelay('On');
  expect(screen.queryByText('Restore pending')).toBeNull();
});

test('a phone with no internet does not take the end of the countdown for On', async () => {
  await startCutoff('1 min');
  phone.setNetwork(false);
  await passTime(backend, 61);
  await screen.findByText('Restore pending');
  expect(toggle()).not.toBeChecked();
});

test('a cut-off with no answer shows its end without claiming that power is off', async () => {
  const { device } = await openHeater(backend, { behaviour: 'never_confirm' });
  await cutOffFor('5 min');
  await seeUnanswered();
  await backend.setCable(device, { behaviour: 'offline' });
  await backend.advanceClock(30);
  await screen.findByLabelText(/^Cut-off ends at /);
  expect(screen.getByText(/^The device has not reported off/)).toBeOnTheScreen();
  expect(toggle()).toBeChecked();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});
