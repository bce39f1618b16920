import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect as connectPlainly } from 'node:net';
import { test } from 'node:test';
import { connect } from 'node:tls';
import { openTerminal } from '../../testing/cli.js';
import { eventually } from '../../testing/eventually.js';
import { connectAs } from '../../testing/plainCable.js';
import { startWorld } from '../../testing/world.js';
import { CLEAN_EXIT, HAS_SIGNALS_AND_MODES, serveIn } from './steps.js';
import { installCertificate, makeCertificate, signUpSecurely, TLS_FLAGS } from './tls.js';

const placeOf = (url) => ({ host: '127.0.0.1', port: Number(new URL(url).port) });

async function handshake(url, options) {
  const socket = connect({ ...placeOf(url), ...options });
  await once(socket, 'secureConnect');
  const agreed = { name: socket.getPeerCertificate().subject.CN, cipher: socket.getCipher().name };
  socket.destroy();
  return agreed;
}

async function startSecurely(t, ...flags) {
  const terminal = openTerminal(t);
  const ca = installCertificate(terminal);
  return { terminal, ca, serve: await serveIn(terminal, ...TLS_FLAGS, ...flags) };
}

test('the broker speaks the one TLS 1.2 cipher that a Tasmota has', async (t) => {
  const { serve, ca } = await startSecurely(t);
  const ciphers = 'ECDHE-RSA-AES128-GCM-SHA256';
  const { cipher } = await handshake(serve.mqtt, { ca, ciphers, maxVersion: 'TLSv1.2' });
  assert.equal(cipher, ciphers);
});

test('a plug without TLS gets in only by the plain port', async (t) => {
  const { terminal, serve } = await startSecurely(t, '--plain-mqtt-port', '0');
  const cable = await terminal.provision('tasmota');
  await assert.rejects(connectAs(serve.mqtt.replace('mqtts', 'mqtt'), cable));
  const plug = await connectAs(serve.plainMqtt, cable);
  assert.ok(plug.connected);
  await plug.endAsync();
});

test('a command that times out resets its TLS connection', async (t) => {
  const tls = makeCertificate();
  const world = await startWorld(t, { tls });
  const cable = await world.addCable({ simulated: false });
  const owner = await signUpSecurely(world.url, tls.cert);
  const device = await owner.pair(cable);
  const plug = await world.playTasmota(cable, { ca: tls.cert });
  await plug.tellRelay('ON');
  const errors = [];
  plug.stream.on('error', ({ code }) => errors.push(code));

  const { id } = await owner.command(device, { type: 'relay_off' });
  await eventually(async () => assert.equal((await owner.get(`/commands/${id}`)).status, 'sent'));
  // Node reports a reset as a plain end if data comes with it, so no reading may be due then.
  await world.advance(15);
  await plug.tellEnergy({ Total: 1, Power: 5, Voltage: 230 });
  await world.advance(16);
  assert.equal((await owner.get(`/commands/${id}`)).status, 'timed_out');
  await eventually(() => assert.deepEqual(errors, ['ECONNRESET']));
});

test('files that cannot make a TLS server are refused by name', async (t) => {
  const terminal = openTerminal(t);
  installCertificate(terminal);
  writeFileSync(terminal.path('other.pem'), makeCertificate().key);
  const refusal = (cert, key) => terminal.refusal(['serve', '--tls-cert', cert, '--tls-key', key]);

  assert.match(await refusal('gone.pem', 'privkey.pem'), /gone\.pem: there is no such file/);
  assert.match(await refusal('privkey.pem', 'fullchain.pem'), /privkey\.pem is not a PEM cert/);
  assert.match(await refusal('fullchain.pem', 'fullchain.pem'), /is not a PEM private key/);
  assert.match(await refusal('fullchain.pem', 'other.pem'), /other\.pem is not the key of/);
});

test('start-up says that a certificate has expired', async (t) => {
  const terminal = openTerminal(t);
  installCertificate(terminal, { validForDays: -1 });
  const serve = await serveIn(terminal, ...TLS_FLAGS);
  await eventually(() => assert.match(serve.stderr, /Certificate +EXPIRED on/));
});

if (HAS_SIGNALS_AND_MODES) {
  test('SIGHUP takes up a renewed certificate, ignores a broken one, and drops no cable', async (t) => {
    const { terminal, serve, ca } = await startSecurely(t);
    const plug = await connectAs(serve.mqtt, await terminal.provision('tasmota'), { ca });
    t.after(() => plug.end(true));
    const expectShown = async (name, trusted) => {
      for (const url of [serve.url, serve.mqtt]) {
        assert.equal((await handshake(url, { ca: trusted })).name, name);
      }
    };

    const renewed = installCertificate(terminal, { name: 'renewed' });
    serve.child.kill('SIGHUP');
    await eventually(() => expectShown('renewed', renewed));

    writeFileSync(terminal.path('privkey.pem'), 'half writ');
    serve.child.kill('SIGHUP');
    await eventually(() => assert.match(serve.stderr, /The old certificate stays in use/));
    await expectShown('renewed', renewed);
    assert.ok(plug.connected);
  });

  test('a connection that never starts its handshake does not hold up a stop', async (t) => {
    const { serve } = await startSecurely(t);
    const silent = [serve.url, serve.mqtt].map((url) => connectPlainly(placeOf(url)));
    await Promise.all(
      silent.map((socket) =>
        once(
          socket.on('error', () => {}),
          'connect',
        ),
      ),
    );
    assert.deepEqual(await serve.stop(), CLEAN_EXIT);
  });
}
