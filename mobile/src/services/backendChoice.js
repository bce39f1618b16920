import AsyncStorage from '@react-native-async-storage/async-storage';
import { builtInBackend } from '../config/backend';

const KEY = 'smart-cable.backend';

export const readChosenBackend = () => AsyncStorage.getItem(KEY);

/** The built-in address is not saved, so that an update of the app can move it. */
export const writeChosenBackend = (url) =>
  url === builtInBackend() ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, url);
