import { LIMITS, SECOND_MS } from '@smart-cable/contract';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { useClockText } from '../../hooks/useClockText';
import { isUnderWay } from '../../utils/commandProgress';
import { explanationOf, timingOf } from '../../utils/commandWords';
import { colors, space, tabularDigits } from '../../utils/theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { CommandHeading } from './CommandHeading';
import { Trail } from './Trail';

// Most commands end sooner, and a line that came and went would make the screen jump.
const SLOW_MS = 2 * SECOND_MS;

function waitWordsOf({ phase, startedMs }, nowMs) {
  if (!isUnderWay(phase) || nowMs - startedMs < SLOW_MS) return null;
  if (phase === 'sending') return 'Trying to reach the server…';
  const leftS = Math.ceil((startedMs + LIMITS.commandTimeoutMs - nowMs) / SECOND_MS);
  return `The device has ${leftS} s left to answer.`;
}

/** The newest command: what was asked, how far it got, and what to do if it did not get through. */
export function CommandStatus({ relay: { progress, busy, offersRetry, send } }) {
  const timing = useClockText((nowMs) => timingOf(progress, nowMs));
  const waitWords = useClockText((nowMs) => waitWordsOf(progress, nowMs));
  const note = waitWords ?? explanationOf(progress);
  const { type, durationMin } = progress;

  return (
    <View style={styles.status}>
      <CommandHeading progress={progress}>
        <Text variant="meta">{busy ? 'One command at a time' : timing}</Text>
      </CommandHeading>
      <Trail progress={progress} />
      {note ? (
        <Text color={colors.muted} style={tabularDigits}>
          {note}
        </Text>
      ) : null}
      {offersRetry ? (
        <Button
          label="Try again"
          variant="tinted"
          icon={RotateCw}
          onPress={() => send({ type, durationMin })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 10, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});
