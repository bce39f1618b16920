import { format } from 'date-fns/format';
import { hasData } from './graph';
import { formatFigure, formatQuantity } from './quantities';

export const NO_DATA = 'No data';

// Slots carry local times such as 2026-03-29T14:00, so nothing here depends on the phone's zone.
const dateOf = (local) => local.slice(0, 10);
export const clockOf = (local) => local.slice(11);

export const formatDay = (local, pattern) => format(new Date(`${dateOf(local)}T12:00`), pattern);

/** A graph kept from earlier is not `current`, and its last day may no longer be today. */
export const isToday = ({ slots, current }, slot) =>
  current && dateOf(slot.from) === dateOf(slots.at(-1).from);

/** "Today 08:00–09:00", "Tue 23:00–00:00", "Today" or "Tue 5 Jan". */
export function formatSpan(graph, slot) {
  const hourly = graph.unit === 'hour';
  const day = isToday(graph, slot) ? 'Today' : formatDay(slot.from, hourly ? 'EEE' : 'EEE d MMM');
  return hourly ? `${day} ${clockOf(slot.from)}–${clockOf(slot.to)}` : day;
}

/** What the tooltip shows of a slot. `range` is null for a bar and in a gap. */
export function wordsFor(graph, slot) {
  const { field, bars } = graph;
  const span = formatSpan(graph, slot);
  if (!hasData(slot)) return { span, value: NO_DATA, range: null };
  return {
    span: slot.unfinished ? `${span}, so far` : span,
    value: formatQuantity(field, slot.value),
    range: bars ? null : `${formatFigure(field, slot.min)} to ${formatQuantity(field, slot.max)}`,
  };
}

/** A row of the table as one sentence, for a screen reader. */
export function sentenceFor(graph, slot) {
  const { span, value, range } = wordsFor(graph, slot);
  return range ? `${span}: average ${value}, from ${range}` : `${span}: ${value}`;
}
