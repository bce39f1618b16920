import AsyncStorage from '@react-native-async-storage/async-storage';
import { builtInBackend } from '../config/backend';
import { backendAddressField } from '../utils/backendAddress';

const KEY = 'smart-cable.backend';

/** Checked again, because a release build inherits what a development build on the phone saved. */
export const readChosenBackend = async () =>
  backendAddressField.safeParse(await AsyncStorage.getItem(KEY)).data ?? null;

/** The built-in address is not saved, so that an update of the app can move it. */
export const writeChosenBackend = (url) =>
  url === builtInBackend() ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, url);
