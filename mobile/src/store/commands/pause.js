import { SECOND_MS } from '@smart-cable/contract';

export const pauseBeforeRetry = () => new Promise((resolve) => setTimeout(resolve, SECOND_MS));
