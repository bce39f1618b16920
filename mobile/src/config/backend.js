import Constants from 'expo-constants';

/** The backend that this build talks to until the owner names another; null if it has none. */
export const builtInBackend = () =>
  process.env.EXPO_PUBLIC_BACKEND_URL || Constants.expoConfig?.extra?.backendUrl || null;

export const CAN_CHOOSE_BACKEND = true;
