import { SECOND_MS } from '#contract';

const ASK_AGAIN_MS = 5 * SECOND_MS;

export function send({ orders, contact, now }, order) {
  orders.push(order);
  contact.askedAt = { ...contact.askedAt, [order.type]: now };
}

export const wasAskedWithin = ({ contact, now }, type, gapMs) =>
  now - (contact.askedAt[type] ?? -Infinity) < gapMs;

/** Puts a question that changes nothing, and so may be repeated until it is answered. */
export function ask(turn, type, gapMs = ASK_AGAIN_MS) {
  if (!wasAskedWithin(turn, type, gapMs)) send(turn, { type });
}
