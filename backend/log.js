import pino from 'pino';

// A driver's error can carry the values of the row that failed, so only these parts are logged.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** Logs go to standard error, which leaves standard output to what scripts read. */
export const createLog = (level, destination = process.stderr) =>
  pino(
    { level, base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err } },
    destination,
  );
