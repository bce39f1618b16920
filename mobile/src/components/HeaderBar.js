import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, column, size, space } from '../utils/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Back, a centred title and `actions`, up to two icon buttons. */
export function HeaderBar({ title, actions }) {
  const navigation = useNavigation();
  const side = { width: size.target * (actions ? 2 : 1) };

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <View style={styles.row}>
        <View style={side}>
          <IconButton label="Back" icon={ArrowLeft} onPress={() => navigation.goBack()} />
        </View>
        <Text
          variant="barTitle"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.actions, side]}>{actions}</View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    ...column,
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
  },
  title: { flex: 1, textAlign: 'center' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
