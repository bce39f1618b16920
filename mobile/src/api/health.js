import { SERVER_TIME_HEADER } from '@smart-cable/contract';
import { create } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/timing';

/** Rejects, in words for the owner, unless a Smart Cable backend answers at `backendUrl`. */
export async function checkBackend(backendUrl) {
  const http = create({ baseURL: backendUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
  const response = await http.get('/health').catch(() => {
    throw new Error('No answer. Check the address, your connection and the certificate');
  });
  if (!response.headers[SERVER_TIME_HEADER]) throw new Error('That is not a Smart Cable server');
}
