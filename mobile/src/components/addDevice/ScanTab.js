import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectForeground } from '../../store/connectivity';
import { LoadingState } from '../States';
import { Scanner } from './Scanner';

/** Asks for the camera each time it is chosen, and runs it only while it is in view. */
export function ScanTab({ camera: { granted, ask }, onCode, onRefused }) {
  const focused = useIsFocused();
  const foreground = useSelector(selectForeground);

  // Not tied to `foreground`: Android's own prompt sends the app to the background and back.
  useFocusEffect(
    useCallback(() => {
      if (!granted) ask().then((allowed) => allowed || onRefused());
    }, [granted, ask, onRefused]),
  );

  if (!focused || !foreground) return null;
  return granted ? <Scanner onCode={onCode} /> : <LoadingState label="Asking for the camera" />;
}
