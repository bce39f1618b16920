import { StyleSheet } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { opacity, size } from '../utils/theme';
import { Touchable } from './Touchable';

export function IconButton({ icon: Icon, iconSize = 22, color, style, ...props }) {
  const palette = usePalette();
  return (
    <Touchable {...props} style={[styles.button, props.disabled && styles.disabled, style]}>
      <Icon size={iconSize} color={color ?? palette.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacity.disabled },
});
