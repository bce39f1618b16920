import { act, screen } from '@testing-library/react-native';
import { findCard, openDevice, relaunchApp, tap } from '../support/app';
import { setUpBackend } from '../support/backend';
import { phone } from '../support/phone';
import {
  afterNextPoll,
  openHeater,
  passTime,
  POLL_DEVICE,
  POST_COMMAND,
  seeConfirmed,
  seeRelay,
  seeTrail,
  seeUnanswered,
  spokenOutcomes,
  tapToggle,
  toggle,
  WAIT_FOR_STATUS,
} from '../support/relay';

const backend = setUpBackend();

test('acceptance check 5: toggling off shows pending, sent, confirmed, and the card shows off', async () => {
  const { device } = await openHeater(backend);
  const accepted = phone.holdReply(POST_COMMAND);
  const status = phone.holdReply(WAIT_FOR_STATUS);
  // A poll would bring the outcome before the steps that this test holds back.
  const polls = [1, 2, 3, 4].map(() => phone.holdReply(POLL_DEVICE));

  await tapToggle();
  await seeTrail('Sending');
  expect(toggle()).toBeChecked();
  expect(toggle()).toBeBusy();
  expect(toggle()).toBeDisabled();

  accepted.release();
  await seeTrail('Pending');
  expect(toggle()).not.toBeChecked();
  expect(screen.queryByText('Confirmed')).toBeNull();

  [status, ...polls].forEach((hold) => hold.release());
  await seeConfirmed();
  await seeRelay('Off');
  expect(toggle()).toBeEnabled();
  expect(screen.getByText(/^\d\d:\d\d · took [\d.]+ m?s$/)).toBeOnTheScreen();
  await screen.findByLabelText('Load, 0 W');
  expect(phone.haptics).toEqual(['medium', 'success']);
  expect(spokenOutcomes()).toEqual(['Turn off: confirmed.']);

  await tap('Back');
  expect(await findCard(device.name)).toHaveTextContent(/0 W.*Off$/);
});

test('acceptance check 6: with no confirmation in 30 s it times out and the toggle falls back', async () => {
  await openHeater(backend, { behaviour: 'never_confirm' });
  await tapToggle();
  await seeUnanswered();
  await seeRelay('Turning off…');
  expect(toggle()).not.toBeChecked();
  expect(toggle()).toBeDisabled();
  expect(screen.getByText('One command at a time')).toBeOnTheScreen();

  await backend.advanceClock(30);
  await seeTrail('Pending, Sent, Timed out');
  expect(screen.getByText(/^No answer in 30 s\. It may have switched/)).toBeOnTheScreen();
  expect(toggle()).toBeChecked();
  expect(toggle()).toBeEnabled();
  expect(phone.haptics).toEqual(['medium', 'warning']);
});

test('a refusal gives its reason, and Try again sends the command again', async () => {
  const { device } = await openHeater(backend, { behaviour: 'refuse' });
  await tapToggle();
  await seeTrail('Pending, Sent, Failed');
  expect(toggle()).toBeChecked();
  expect(spokenOutcomes()).toEqual([
    'Turn off: failed. The device refused to switch. Its relay may be locked.',
  ]);

  await backend.setCable(device, { behaviour: 'normal' });
  await tap('Try again');
  await seeConfirmed();
  await seeRelay('Off');
  expect(phone.haptics).toEqual(['medium', 'error', 'medium', 'success']);
});

test('a command for a cable that has just dropped off fails without claiming to be sent', async () => {
  await openHeater(backend, {
    before: ({ device }) => backend.setCable(device, { behaviour: 'offline' }),
  });
  await tapToggle();
  await seeTrail('Pending, Failed');
  expect(screen.getByText(/^The device is not connected/)).toBeOnTheScreen();
  expect(toggle()).toBeChecked();
});

test('a double tap sends one command', async () => {
  const { storedCommands } = await openHeater(backend);
  const { onClick } = toggle().props;
  // Both before the next render, which would disable the toggle.
  act(() => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
  await seeConfirmed();
  expect(await storedCommands()).toHaveLength(1);
  expect(phone.haptics).toEqual(['medium', 'success']);
});

test('neither the relay state nor the watts from before a switch come back with a late poll', async () => {
  await openHeater(backend);
  const poll = phone.holdReply(POLL_DEVICE);
  await poll.arrived;
  await tapToggle();
  await seeConfirmed();
  const next = phone.holdReply(POLL_DEVICE);
  poll.release();
  await next.arrived;
  expect(toggle()).not.toBeChecked();
  expect(screen.getByLabelText('Load · measuring…, —')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/1240 W$/)).toBeNull();

  next.release();
  await screen.findByLabelText('Load, 0 W');
});

test('a command under way survives leaving the screen and closing the app', async () => {
  const { device } = await openHeater(backend, { behaviour: 'never_confirm' });
  await tapToggle();
  await seeUnanswered();
  await tap('Back');
  expect(await findCard(device.name)).toHaveTextContent(/Turning off…$/);

  relaunchApp();
  await openDevice(device);
  await seeUnanswered();
  expect(toggle()).toBeDisabled();
  await backend.advanceClock(30);
  await seeTrail('Pending, Sent, Timed out');
});

test('an outcome reaches the owner who has gone to another screen', async () => {
  await openHeater(backend, { behaviour: 'never_confirm' });
  await tapToggle();
  await seeUnanswered();
  await tap('Back');
  await backend.advanceClock(30);
  expect(await screen.findByText('Kitchen heater · Turn off: timed out')).toBeOnTheScreen();
  expect(phone.haptics).toEqual(['medium', 'warning']);
});

test("a second phone's command is followed and announced, but not felt", async () => {
  const { sendFromOtherPhone } = await openHeater(backend, { behaviour: 'never_confirm' });
  await sendFromOtherPhone({ type: 'relay_off' });
  await seeUnanswered();
  expect(toggle()).toBeDisabled();
  await backend.advanceClock(30);
  await seeTrail('Pending, Sent, Timed out');
  expect(spokenOutcomes()).toEqual([expect.stringMatching(/^Turn off: timed out/)]);
  expect(phone.haptics).toEqual([]);
});

test("a tap that collides with a second phone's command says that it was not sent", async () => {
  const { sendFromOtherPhone } = await openHeater(backend, { behaviour: 'never_confirm' });
  const poll = phone.holdReply(POLL_DEVICE);
  await poll.arrived;
  await sendFromOtherPhone({ type: 'timed_cutoff', durationMin: 5 });
  await tapToggle();
  await screen.findByText('Another command was still under way. Nothing was switched.');
  poll.release();
  await afterNextPoll();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('an old outcome is shown on opening, and neither felt nor announced', async () => {
  await openHeater(backend, {
    async before({ sendFromOtherPhone }) {
      await sendFromOtherPhone({ type: 'relay_off' });
      await backend.advanceClock(2);
    },
  });
  await seeConfirmed();
  await passTime(backend, 5);
  await afterNextPoll();
  expect(spokenOutcomes()).toEqual([]);
  expect(phone.haptics).toEqual([]);
});
