import { StyleSheet, View } from 'react-native';
import { GRAPH_FIELDS, PERIOD_NAMES } from '../../utils/graph';
import { QUANTITIES } from '../../utils/quantities';
import { colors, radius, size, space } from '../../utils/theme';
import { Chip, ChipGroup } from '../Chip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function PeriodPicker({ period, onChange }) {
  return (
    <View role="radiogroup" aria-label="Period" style={styles.track}>
      {Object.entries(PERIOD_NAMES).map(([choice, { short }]) => (
        <Touchable
          key={choice}
          label={short}
          role="radio"
          aria-checked={choice === period}
          onPress={() => onChange(choice)}
          style={[styles.segment, choice === period && styles.chosen]}
        >
          <Text variant="strong" color={choice === period ? colors.onAccent : colors.muted}>
            {short}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function MetricPicker({ metric, onChange }) {
  return (
    <ChipGroup label="Metric">
      {Object.entries(GRAPH_FIELDS).map(([choice, field]) => (
        <Chip
          key={choice}
          label={QUANTITIES[field].label}
          color={QUANTITIES[field].color}
          selected={choice === metric}
          style={styles.metric}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  // Three to a row, so that a label turning bold moves no other chip.
  metric: { minWidth: '30%', flexGrow: 1, paddingHorizontal: space.xs },
  chosen: { backgroundColor: colors.accent },
});
