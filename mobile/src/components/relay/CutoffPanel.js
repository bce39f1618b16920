import { MESSAGES, MINUTE_MS } from '@smart-cable/contract';
import { useClockText } from '../../hooks/useClockText';
import { colors } from '../../utils/theme';
import { formatCountdown, formatDuration, formatMoment } from '../../utils/time';
import { Text } from '../Text';
import { Gauge } from './Gauge';
import { SideButtons } from './SideButtons';

const TIME_IS_UP = 'The time is up, but the device has not yet reported that power is back on.';
const UNCONFIRMED =
  'The device has not reported off. If it did switch off, its own timer brings power back.';

function Countdown({ cutoff, leftMs, moment, confirmed }) {
  const caption = `${confirmed ? 'Back on at' : 'Cut-off ends at'} ${moment}`;
  return (
    <>
      <Gauge
        caption={caption}
        share={leftMs / (cutoff.durationMin * MINUTE_MS)}
        color={colors.caution}
        // In whole minutes, so that a screen reader resting here is not made to follow each tick.
        spoken={`${caption}, ${formatDuration(Math.ceil(leftMs / MINUTE_MS))} left`}
      >
        <Text variant="figure" color={colors.caution}>
          {formatCountdown(leftMs)}
        </Text>
      </Gauge>
      {confirmed ? null : <Text color={colors.muted}>{UNCONFIRMED}</Text>}
    </>
  );
}

function RestorePending({ moment }) {
  const caption = `Due at ${moment}`;
  return (
    <>
      <Gauge
        caption={caption}
        share={0}
        color={colors.caution}
        spoken={`${MESSAGES.restorePending}, ${caption}`}
      >
        <Text variant="value" color={colors.caution} style={{ flexShrink: 1 }}>
          {MESSAGES.restorePending}
        </Text>
      </Gauge>
      <Text color={colors.muted}>{TIME_IS_UP}</Text>
    </>
  );
}

/** When power returns, and the two ways to take over. */
export function CutoffPanel({ device: { cutoff, relayState }, status, relay }) {
  const moment = useClockText((nowMs) => formatMoment(cutoff.restoreAt, nowMs));
  const running = status.cutoffState === 'running';

  return (
    <>
      {running ? (
        <Countdown
          cutoff={cutoff}
          leftMs={status.cutoffLeftMs}
          moment={moment}
          confirmed={relayState === 'off'}
        />
      ) : (
        <RestorePending moment={moment} />
      )}
      <SideButtons
        relay={relay}
        onLabel={running ? 'Cancel cut-off' : 'Turn on now'}
        offLabel="Keep off"
        offColor={colors.text}
      />
    </>
  );
}
