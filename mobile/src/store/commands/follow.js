import { isUnfinished } from '@smart-cable/contract';
import { refetchDevice, waitRequest } from '../../api/commands';
import { commandStatusOf } from '../../utils/deviceStatus';
import { selectNowMs } from '../clock';
import { selectForeground } from '../connectivity';
import { commandReceived, selectDevicesById } from '../devices';
import { onChange } from '../onChange';
import { pauseBeforeRetry } from './pause';

const follow =
  (first, signal) =>
  async (dispatch, getState, { exchange }) => {
    const nowMs = () => selectNowMs(getState());
    let command = first;
    while (isUnfinished(command)) {
      const { data, error } = await exchange({ ...waitRequest(command, nowMs()), signal });
      if (signal.aborted) return;
      if (data) {
        command = data;
        dispatch(commandReceived(command));
      } else if (error.code === 'not_found') {
        break;
      } else {
        // Past its deadline there is no hurry: the screen's own poll brings the backend's word.
        if (commandStatusOf(command, nowMs()) === 'timed_out') return;
        await pauseBeforeRetry();
      }
    }
    dispatch(refetchDevice(command.deviceId));
  };

const NO_DEVICES = {};

// The system cuts the sockets of an app in the background, so waiting starts afresh on return.
const selectFollowable = (state) =>
  selectForeground(state) ? selectDevicesById(state) : NO_DEVICES;

/** Waits on every unfinished command, whichever phone sent it. Gives the way to stop. */
export function followCommands(store) {
  const waits = new Map();

  function followOnly(devicesById) {
    const commands = Object.values(devicesById)
      .map(({ command }) => command)
      .filter(isUnfinished);
    for (const [id, wait] of waits) {
      if (commands.some((command) => command.id === id)) continue;
      waits.delete(id);
      wait.abort();
    }
    for (const command of commands) {
      if (waits.has(command.id)) continue;
      waits.set(command.id, new AbortController());
      store.dispatch(follow(command, waits.get(command.id).signal));
    }
  }

  const stopListening = onChange(store, selectFollowable, followOnly);
  return () => {
    stopListening();
    followOnly(NO_DEVICES);
  };
}
