import { StyleSheet, View } from 'react-native';
import { useTextWidth } from '../../hooks/useTextWidth';
import { GRAPH_FIELDS, PERIOD_NAMES } from '../../utils/graph';
import { QUANTITIES } from '../../utils/quantities';
import { colors, radius, size, space } from '../../utils/theme';
import { Chip, ChipGroup } from '../Chip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const THREE_CHIPS_WIDTH = 310;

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
  // A fixed number to a row, so that a label turning bold moves no other chip.
  const minWidth = useTextWidth() < THREE_CHIPS_WIDTH ? '45%' : '30%';
  return (
    <ChipGroup label="Metric">
      {Object.entries(GRAPH_FIELDS).map(([choice, field]) => (
        <Chip
          key={choice}
          label={QUANTITIES[field].label}
          color={QUANTITIES[field].color}
          selected={choice === metric}
          style={[styles.metric, { minWidth }]}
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
  metric: { flexGrow: 1, paddingHorizontal: space.xs },
  chosen: { backgroundColor: colors.accent },
});
