import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../utils/theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A card of `rows`, each `{ label, icon, color, danger?, role?, onPress }`, parted by hairlines. */
export function RowGroup({ rows }) {
  return (
    <Card style={styles.group}>
      {rows.map(({ icon: Icon, color, danger, ...row }, index) => (
        <Fragment key={row.label}>
          {index > 0 && <View style={styles.hairline} />}
          <Touchable {...row} style={styles.row}>
            <Icon size={20} color={color} />
            <Text variant="cardTitle" color={danger ? color : colors.text} style={styles.label}>
              {row.label}
            </Text>
            <ChevronRight size={18} color={colors.muted} />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
  row: {
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
  hairline: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.border },
});
