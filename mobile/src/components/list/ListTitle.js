import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectNowMs } from '../../store/clock';
import { selectLink } from '../../store/connectivity';
import { selectDevicesById } from '../../store/devices';
import { colors, radius, space, tabularDigits } from '../../utils/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { summaryOf } from './cardFacts';

const selectSummary = (state) =>
  summaryOf(Object.values(selectDevicesById(state)), {
    nowMs: selectNowMs(state),
    link: selectLink(state),
  });

export function ListTitle({ onOpenAccount }) {
  const summary = useSelector(selectSummary);
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="pageTitle" role="heading">
          Devices
        </Text>
        {summary ? (
          <Text variant="meta" style={tabularDigits}>
            {summary}
          </Text>
        ) : null}
      </View>
      <IconButton label="My account" icon={User} style={styles.account} onPress={onOpenAccount} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48 },
  words: { flex: 1, gap: 2 },
  account: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.button },
});
