import { nanoid } from '@reduxjs/toolkit';
import { SECOND_MS } from '@smart-cable/contract';
import { postRequest, refetchDevice } from '../../api/commands';
import { feelTap } from '../../services/haptics';
import { isWaiting } from '../../utils/commandProgress';
import { commandReceived, selectDevice } from '../devices';
import { pauseBeforeRetry } from './pause';
import { attemptEnded, attemptStarted, selectAttempts, selectProgress } from './slice';

// After this long the owner has looked away, and may no longer want the switch.
const WANTED_FOR_MS = 10 * SECOND_MS;
// A request that arrives at the last moment still has to be stored before a poll can show it.
const STORING_MS = SECOND_MS;

/** Gives the time left. The steady clock stops while a phone sleeps, and the wall clock can be set. */
function startCountdown(spanMs) {
  const wallMs = Date.now();
  const steadyMs = performance.now();
  return () => spanMs - Math.max(Date.now() - wallMs, performance.now() - steadyMs);
}

// 'too_late' while there is time left means that our idea of the backend's clock was wrong. The
// refusal itself has corrected it.
const isFinalRefusal = ({ status, code }) => status < 500 && code !== 'too_late';

/** Sends `wish`, `{ type, durationMin? }`, and repeats it under one key while it is still wanted. */
export const sendCommand =
  (deviceId, wish) =>
  async (dispatch, getState, { exchange }) => {
    const progress = selectProgress(getState(), deviceId);
    // The second half of a double tap comes before the control has been disabled.
    if (isWaiting(progress?.phase) && progress.origin === 'user') return;

    const key = nanoid();
    const serverNowMs = () => Date.now() + getState().clock.offsetMs;
    const isOurTurn = () => selectAttempts(getState())[deviceId]?.key === key;
    const end = (ending) => dispatch(attemptEnded({ deviceId, key, ...ending }));
    const leftMs = startCountdown(WANTED_FOR_MS);
    const priorCommandId = selectDevice(getState(), deviceId).command?.id;
    const attempt = { deviceId, key, wish, priorCommandId, startedMs: serverNowMs() };
    dispatch(attemptStarted(attempt));
    feelTap();

    let ending;
    do {
      const notAfterMs = serverNowMs() + leftMs();
      const { data: command, error } = await exchange(postRequest(attempt, notAfterMs));
      if (command) {
        dispatch(commandReceived(command));
        end({ stage: 'accepted', commandId: command.id });
        return;
      }
      if (isFinalRefusal(error)) {
        ending = { stage: 'refused', error };
        break;
      }
      ending = { stage: 'unsure', closedMs: notAfterMs + STORING_MS };
      if (error.code !== 'too_late') await pauseBeforeRetry();
    } while (leftMs() > 0 && isOurTurn());

    if (!isOurTurn()) return;
    end(ending);
    dispatch(refetchDevice(deviceId));
  };
