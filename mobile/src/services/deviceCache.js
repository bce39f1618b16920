import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceSchema } from '@smart-cable/contract';
import { z } from 'zod';

const KEY = 'smart-cable.devices';
// Raise it with any change of shape, `deviceSchema` included, and convert the earlier formats in
// `readCache`. test/formats/ holds a sample of each, which has to open whole.
const FORMAT = 1;

const cacheSchema = z.object({
  format: z.literal(FORMAT),
  userId: z.string(),
  cachedAt: z.iso.datetime(),
  clockOffsetMs: z.number(),
  devices: z.array(z.object({ cachedAt: z.iso.datetime(), device: deviceSchema })),
});

/** Null if there is none. Rejects if it is damaged or of a later release. */
export const readCache = async () =>
  cacheSchema.nullable().parse(JSON.parse(await AsyncStorage.getItem(KEY)));

export const writeCache = (cache) =>
  AsyncStorage.setItem(KEY, JSON.stringify({ format: FORMAT, ...cache }));

export const clearCache = () => AsyncStorage.removeItem(KEY);
