import { randomUUID } from 'node:crypto';
import { LIMITS } from '#contract';

// More than the list shows, so that an idempotency key outlasts any retry even at the rate limit.
const COMMANDS_KEPT = 4 * LIMITS.commandsListed;

const ofDevice = (db, deviceKey) =>
  db.selectFrom('commands').where('deviceKey', '=', deviceKey).orderBy('number', 'desc');

export const listCommands = (db, deviceKey) =>
  ofDevice(db, deviceKey).selectAll().limit(LIMITS.commandsListed).execute();

export const findCommandByKey = (db, deviceKey, idempotencyKey) =>
  ofDevice(db, deviceKey)
    .selectAll()
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();

/** The user's command that came `count` before the next one, if there were so many. */
export const findUserCommandBack = (db, deviceKey, count) =>
  ofDevice(db, deviceKey)
    .select('createdAt')
    .where('origin', '=', 'user')
    .limit(1)
    .offset(count - 1)
    .executeTakeFirst();

export const findOwnedCommand = (db, userId, id) =>
  db
    .selectFrom('commands')
    .innerJoin('devices', 'devices.key', 'commands.deviceKey')
    .selectAll('commands')
    .select(['devices.id as deviceId', 'devices.cableId'])
    .where('commands.id', '=', id)
    .where('devices.ownerId', '=', userId)
    .executeTakeFirst();

/** Each device's newest command. Both steps are seeks in the primary key, whatever the history. */
export const findNewestCommands = (db, store, deviceKeys) =>
  db
    .selectFrom('devices')
    .innerJoin('commands', (join) =>
      join.onRef('commands.deviceKey', '=', 'devices.key').on('commands.number', '=', (query) =>
        query
          .selectFrom('commands as own')
          .select(({ fn }) => fn.max('own.number').as('newest'))
          .whereRef('own.deviceKey', '=', 'devices.key'),
      ),
    )
    .selectAll('commands')
    .where(store.among('devices.key', deviceKeys))
    .execute();

/** The device that a cable's commands belong to, held so that it cannot go while they are stored. */
export const lockDeviceOf = (trx, store, cableId) =>
  store
    .lock(trx.selectFrom('devices').select('key').where('cableId', '=', cableId))
    .executeTakeFirst();

const progressOf = ({ status, errorCode, sentAt, updatedAt }) => ({
  status,
  errorCode,
  sentAt,
  updatedAt,
});

/** Returns the new command's id. */
export async function insertCommand(trx, deviceKey, command, idempotencyKey = null) {
  const { number, type, durationMin, restoreAt, origin, createdAt } = command;
  const id = randomUUID();
  const asked = { number, type, durationMin, restoreAt, origin, createdAt };
  await trx
    .insertInto('commands')
    .values({ deviceKey, id, idempotencyKey, ...asked, ...progressOf(command) })
    .execute();
  await trx
    .deleteFrom('commands')
    .where('deviceKey', '=', deviceKey)
    .where('number', '<=', number - COMMANDS_KEPT)
    .execute();
  return id;
}

export const updateCommand = (trx, deviceKey, command) =>
  trx
    .updateTable('commands')
    .set(progressOf(command))
    .where('deviceKey', '=', deviceKey)
    .where('number', '=', command.number)
    .execute();
