import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { Button } from './Button';
import { Text } from './Text';

/** A question and the link that answers it: "No account yet? Sign up". */
export function LinkLine({ question, label, onPress }) {
  const palette = usePalette();
  return (
    <View style={styles.line}>
      <Text color={palette.muted}>{question}</Text>
      <Button variant="link" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -8,
  },
});
