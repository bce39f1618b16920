import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const LOCAL_NETWORK = /^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$|\.local$/;
const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;

const mayBePlain = ({ hostname }) =>
  LOOPBACK.test(hostname) || (__DEV__ && LOCAL_NETWORK.test(hostname));

/** An address as people type it, to its origin. Only a development build takes HTTP on a LAN. */
export const backendAddressField = z
  .string()
  .trim()
  .min(1, 'Enter the address of your server')
  .transform((text) => (HAS_SCHEME.test(text) ? text : `https://${text}`))
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address such as cables.example.com' }))
  .transform((text) => new URL(text))
  .refine((url) => url.protocol === 'https:' || mayBePlain(url), 'Use an https:// address')
  .transform((url) => url.origin);
