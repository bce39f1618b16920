import { StyleSheet, View } from 'react-native';
import { hasData } from '../../utils/graph';
import { NO_DATA } from '../../utils/graphWords';
import { QUANTITIES } from '../../utils/quantities';
import { colors, edge, space } from '../../utils/theme';
import { Text } from '../Text';

function entriesOf({ field, bars, unit, slots }) {
  const { color } = QUANTITIES[field];
  const solid = { backgroundColor: color };
  const faint = { backgroundColor: edge(color) };
  if (!bars) {
    return [
      [`Average per ${unit}`, [styles.stroke, solid]],
      ['Lowest to highest', [styles.patch, faint]],
    ];
  }
  return [
    [`Per ${unit}`, [styles.patch, solid]],
    hasData(slots.at(-1)) && ['Unfinished', [styles.patch, faint, { borderColor: color }]],
    !slots.every(hasData) && [NO_DATA, styles.dash],
  ].filter(Boolean);
}

export function Legend({ graph }) {
  return (
    <View aria-hidden style={styles.legend}>
      {entriesOf(graph).map(([name, look]) => (
        <View key={name} style={styles.entry}>
          <View style={look} />
          <Text variant="meta">{name}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stroke: { width: 12, height: 3, borderRadius: 2 },
  patch: { width: 10, height: 10, borderRadius: 2, borderWidth: 1, borderColor: 'transparent' },
  dash: { width: 10, height: 2, backgroundColor: colors.outline },
});
