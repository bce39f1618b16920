import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../utils/theme';
import { Touchable } from './Touchable';

/** With `onPress` and a `label` it is a button. */
export function Card({ style, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return <Surface {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
