import { useImperativeHandle } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

/** The real sheet needs layout and gestures. This one opens and closes at once. */
export default function BottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  return <View>{children}</View>;
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetBackdrop = () => null;
