import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Dialog } from './Dialog';

/**
 * Asks before any way back drops what was typed into `form`. Once that is `saved`, it stands
 * aside and calls `onSaved` to move on, which it never does for a screen that was already left.
 */
export function LeaveGuard({ form, saved = false, onSaved }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(isDirty && !saved, ({ data }) => {
    Keyboard.dismiss();
    setHeldAction(data.action);
  });

  const moveOn = useEffectEvent(() => onSaved());
  useEffect(() => {
    if (saved) moveOn();
  }, [saved]);

  return (
    <Dialog
      danger
      visible={heldAction !== null}
      title="Discard what you typed?"
      message="It has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={() => setHeldAction(null)}
      onConfirm={() => {
        setHeldAction(null);
        // The dialog still takes taps while it fades.
        if (heldAction) navigation.dispatch(heldAction);
      }}
    />
  );
}
