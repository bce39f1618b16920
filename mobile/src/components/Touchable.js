import { Pressable } from 'react-native';
import { opacity } from '../utils/theme';

/** The base of every control. It cannot be made without a label, and dims while pressed. */
export function Touchable({ label, role = 'button', style, ...props }) {
  if (!label) throw new Error('A control needs a label');
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: opacity.pressed }]}
    />
  );
}
