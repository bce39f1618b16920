import { useWindowDimensions } from 'react-native';

/** The window's width as text sees it: 390 points at double text size hold as much as 195. */
export function useTextWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
