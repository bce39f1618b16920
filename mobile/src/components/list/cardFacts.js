import { MESSAGES } from '@smart-cable/contract';
import { deviceStatusOf } from '../../utils/deviceStatus';
import { formatFigure, formatQuantity } from '../../utils/quantities';
import { colors } from '../../utils/theme';
import { formatCountdown } from '../../utils/time';

const UNDER_WAY = {
  relay_on: 'Turning on…',
  relay_off: 'Turning off…',
  timed_cutoff: 'Cutting off…',
};

const RELAY = {
  on: { label: 'On', color: colors.good },
  off: { label: 'Off', color: colors.bad },
  unknown: { label: 'Relay unknown', color: colors.muted },
};

const caution = (label) => ({ label, color: colors.caution });

/** What a card's pill says of the relay, most pressing first. */
export function relayFactOf({ command, relayState }, status) {
  if (status.commandUnderWay) return { label: UNDER_WAY[command.type], color: colors.accent };
  if (status.cutoffState === 'restore_pending') return caution(MESSAGES.restorePending);
  if (status.cutoffState === 'running') {
    if (relayState !== 'off') return caution('Cut-off unconfirmed');
    return caution(`Off · ${formatCountdown(status.cutoffLeftMs)}`);
  }
  return status.reachable ? RELAY[relayState] : { ...RELAY[relayState], color: colors.muted };
}

/** Watts from before the relay changed would contradict the pill beside them. */
export const wattsOf = ({ latest }, { reading }) =>
  reading === 'superseded' ? null : (latest?.activePowerW ?? null);

/** The line under the title: "3 of 4 online · 1322 W now". */
export function summaryOf(devices, moment) {
  if (devices.length === 0) return null;
  const statuses = devices.map((device) => deviceStatusOf(device, moment));
  if (moment.link !== 'online' || statuses.some(({ presence }) => presence === 'unknown')) {
    return `${devices.length} ${devices.length === 1 ? 'device' : 'devices'} · last known values`;
  }

  const onlineCount = statuses.filter(({ presence }) => presence === 'online').length;
  const online = `${onlineCount} of ${devices.length} online`;
  const liveWatts = devices
    .filter((device, index) => statuses[index].live && device.latest.activePowerW !== null)
    // Rounded as on the cards, so that the cards add up to the total.
    .map(({ latest }) => Number(formatFigure('activePowerW', latest.activePowerW)));
  if (liveWatts.length === 0) return online;
  const totalW = liveWatts.reduce((sum, watts) => sum + watts);
  return `${online} · ${formatQuantity('activePowerW', totalW)} now`;
}
