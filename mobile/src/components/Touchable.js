import { Pressable } from 'react-native';
import { opacity } from '../utils/theme';

/**
 * The base of every control; it dims while pressed. It cannot be made without a label, unless it
 * is `namedByContent`: then a screen reader says the words that it shows.
 */
export function Touchable({ label, namedByContent = false, role = 'button', style, ...props }) {
  if (!label && !namedByContent) throw new Error('A control needs a label');
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: opacity.pressed }]}
    />
  );
}
