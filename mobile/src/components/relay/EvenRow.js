import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../utils/theme';

const CELL_MIN_WIDTH = 120;

/** Controls of equal width side by side, or one above the other when large text needs the room. */
export function EvenRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const cell = { flexGrow: 1, flexBasis: CELL_MIN_WIDTH * Math.max(fontScale, 1) };
  return (
    <View style={styles.row}>
      {Children.map(children, (control) => (
        <View style={cell}>{control}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
