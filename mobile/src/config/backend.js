import Constants from 'expo-constants';
import { backendAddressField } from '../utils/backendAddress';

/** The backend that this build talks to until the owner names another; null if it has none. */
export function builtInBackend() {
  const address = process.env.EXPO_PUBLIC_BACKEND_URL || Constants.expoConfig?.extra?.backendUrl;
  return backendAddressField.safeParse(address).data ?? null;
}

export const CAN_CHOOSE_BACKEND = true;
