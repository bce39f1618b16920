import { REFUSALS, tokensSchema } from '@smart-cable/contract';
import { REQUEST_TIMEOUT_MS } from '../config/timing';
import { sessionEnded, tokensRotated } from '../store/session';
import { toastShown } from '../store/toast';
import { SIGNED_OUT } from './errors';

const bearer = (tokens) => `Bearer ${tokens.accessToken}`;
const needsToken = ({ url }) => !url.startsWith('/auth/');
const signedOut = () => Object.assign(new Error(SIGNED_OUT.message), { refusal: SIGNED_OUT });

// A 401 from a proxy or a captive portal lacks our refusal, and must not sign anyone out.
const isRefused = ({ status, data }) => status === 401 && Boolean(data?.error?.code);

/** Signs each call, and on a 401 refreshes silently and tries once more. */
export function refreshOnExpiry(http, { getState, dispatch }) {
  const session = () => getState().session;
  let sharedRefresh = null;

  async function refresh(baseURL) {
    const { refreshToken } = session().tokens;
    const options = { baseURL, timeout: REQUEST_TIMEOUT_MS };
    const response = await http.post('/auth/refresh', { refreshToken }, options);
    if (session().tokens?.refreshToken !== refreshToken) return;
    if (isRefused(response)) {
      dispatch(sessionEnded());
      dispatch(toastShown(REFUSALS.invalid_token.message));
    } else {
      // Any other failure throws here, and leaves the session for the next try.
      dispatch(tokensRotated(tokensSchema.parse(response.data)));
    }
  }

  http.interceptors.request.use((config) => {
    if (!needsToken(config)) return config;
    const { tokens, user } = session();
    if (!tokens || (config.userId ?? user.id) !== user.id) throw signedOut();
    config.headers.set('Authorization', bearer(tokens));
    return { ...config, userId: user.id };
  });

  http.interceptors.response.use(async (response) => {
    const { config } = response;
    if (!needsToken(config)) return response;
    // A late reply must not reach whoever has signed in since.
    if (config.userId !== session().user?.id) throw signedOut();
    if (response.status !== 401 || config.retried) return response;

    if (config.headers.get('Authorization') === bearer(session().tokens)) {
      sharedRefresh ??= refresh(config.baseURL).finally(() => {
        sharedRefresh = null;
      });
      await sharedRefresh;
    }
    return http({ ...config, retried: true });
  });
}
