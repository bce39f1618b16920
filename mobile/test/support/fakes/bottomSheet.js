import { useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

/** The real sheet needs layout and gestures. This one shows its children while it is open. */
export default function BottomSheet({ ref, index = 0, onChange, onClose, children }) {
  const [open, setOpen] = useState(index >= 0);

  function moveTo(nextIndex) {
    setOpen(nextIndex >= 0);
    onChange?.(nextIndex);
    if (nextIndex < 0) onClose?.();
  }

  const close = () => moveTo(-1);
  useImperativeHandle(ref, () => ({
    close,
    forceClose: close,
    expand: () => moveTo(0),
    snapToIndex: moveTo,
  }));

  return open ? <View>{children}</View> : null;
}

export const BottomSheetView = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetBackdrop = () => null;
