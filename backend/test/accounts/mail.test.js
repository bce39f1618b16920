import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, readFile, stat } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { eventually } from '../../../testing/eventually.js';
import { createFolder } from '../../../testing/storage.js';
import { codeIn, EMAIL, expectOutcome, mailedCode, requestCode, resetPassword } from './steps.js';
import { MINUTE_S, startStillWorld } from './stillWorld.js';

const SMTP_PASSWORD = 'p@ss/word';

async function smtpUrlOf(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `smtp://mailer:${encodeURIComponent(SMTP_PASSWORD)}@127.0.0.1:${server.address().port}`;
}

/** `receive` may throw to have the server refuse the message. */
function startSmtp(t, receive) {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === SMTP_PASSWORD ? done(null, { user: username }) : done(new Error('Wrong login')),
    onData: (stream, { envelope }, done) =>
      text(stream)
        .then((message) => receive({ envelope, message }))
        .then(() => done(), done),
  });
  t.after(() => smtp.close());
  return smtpUrlOf(smtp.server);
}

async function expectQuietFailure(world, code) {
  await world.backend.services.mailer.idle();
  assert.equal(world.logs.filter(({ msg }) => msg === 'Mail could not be sent').length, 1);
  const logged = JSON.stringify(world.logs);
  for (const secret of [code, EMAIL, SMTP_PASSWORD]) assert.ok(!logged.includes(secret), secret);
}

test("a code arrives through the operator's SMTP server, also just before a stop", async (t) => {
  const received = [];
  const smtpUrl = await startSmtp(t, (mail) => received.push(mail));
  const mailFrom = 'Cables <cables@example.com>';
  const { world } = await startStillWorld(t, { smtpUrl, mailFrom });
  await requestCode(world);
  await world.restart();

  const [{ envelope, message }] = received;
  assert.deepEqual(
    [envelope.mailFrom, ...envelope.rcptTo].map(({ address }) => address),
    ['cables@example.com', EMAIL],
  );
  const code = codeIn({ text: message.slice(message.indexOf('\r\n\r\n')) });
  await expectOutcome(resetPassword(world, code), '204');
});

test('a mail server that never answers does not hold up the reply', async (t) => {
  const sockets = [];
  const silent = createServer((socket) => sockets.push(socket));
  t.after(() => silent.close());
  const { world } = await startStillWorld(t, { smtpUrl: await smtpUrlOf(silent) });

  const code = await mailedCode(world);
  await eventually(() => assert.equal(sockets.length, 1));
  assert.ok(!world.logs.some(({ failure }) => failure), 'the delivery is still under way');
  silent.close();
  sockets[0].destroy();
  await expectQuietFailure(world, code);
});

test('a refusal that quotes the message is logged without it, and the next mail goes out', async (t) => {
  const received = [];
  const smtpUrl = await startSmtp(t, ({ message }) => {
    if (received.push(message) === 1) throw new Error(message.replace(/\s+/g, ' '));
  });
  const { world } = await startStillWorld(t, { smtpUrl });
  await expectQuietFailure(world, await mailedCode(world));

  await world.advance(MINUTE_S);
  const code = await mailedCode(world);
  await eventually(() => assert.ok(received[1].includes(code)));
});

test('with no SMTP server, mail waits for an hour in an outbox that only the owner reads', async (t) => {
  const { settings, remove } = await createFolder();
  const { world } = await startStillWorld(t, settings);
  t.after(remove);
  const code = await mailedCode(world);

  const outbox = join(settings.dataDir, 'outbox');
  const file = join(outbox, ...(await readdir(outbox)));
  assert.match(await readFile(file, 'utf8'), new RegExp(`^To: ${EMAIL}$[^]*${code}`, 'm'));
  for (const path of [outbox, file]) assert.equal((await stat(path)).mode & 0o077, 0);

  await world.advance(59 * MINUTE_S);
  assert.equal((await readdir(outbox)).length, 1);
  await world.advance(MINUTE_S);
  assert.deepEqual(await readdir(outbox), []);
});
