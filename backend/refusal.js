import { REFUSALS } from '#contract';

/** A request that is turned down on purpose, as opposed to a fault. */
export class Refusal extends Error {
  constructor(code, { message = REFUSALS[code].message, field, retryAfterS } = {}) {
    super(message);
    this.code = code;
    this.status = REFUSALS[code].status;
    this.field = field;
    this.retryAfterS = retryAfterS;
  }
}
