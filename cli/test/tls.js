import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { json } from 'node:stream/consumers';
import forge from 'node-forge';
import { API_PREFIX, DAY_MS } from '#contract';
import { bodyOf, PASSWORD } from '../../testing/api.js';

const ALT_NAMES = [
  { type: 2, value: 'localhost' },
  { type: 7, ip: '127.0.0.1' },
];

/** A self-signed RSA certificate for this machine, as `{ cert, key }` in PEM. */
export function makeCertificate({ name = 'first', validForDays = 1 } = {}) {
  const pair = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  const subject = [{ name: 'commonName', value: name }];
  certificate.publicKey = forge.pki.publicKeyFromPem(pair.publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notBefore = new Date(Date.now() - 2 * DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + validForDays * DAY_MS);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: ALT_NAMES }]);
  certificate.sign(forge.pki.privateKeyFromPem(pair.privateKey), forge.md.sha256.create());
  return { cert: forge.pki.certificateToPem(certificate), key: pair.privateKey };
}

export const TLS_FLAGS = ['--tls-cert', 'fullchain.pem', '--tls-key', 'privkey.pem'];

/** Writes a new certificate where `TLS_FLAGS` point, and returns it for clients to trust. */
export function installCertificate(terminal, options) {
  const { cert, key } = makeCertificate(options);
  writeFileSync(terminal.path('fullchain.pem'), cert);
  writeFileSync(terminal.path('privkey.pem'), key);
  return cert;
}

/** A new owner over HTTPS. Node's fetch cannot be told which certificate to trust. */
export async function signUpSecurely(url, ca) {
  const headers = { 'content-type': 'application/json' };
  async function call(method, path, body, status) {
    const sent = request(`${url}${API_PREFIX}${path}`, { method, ca, headers, agent: false });
    const [reply] = await once(sent.end(JSON.stringify(body)), 'response');
    return bodyOf({ status: reply.statusCode, body: await json(reply) }, status);
  }
  const account = { email: 'owner@example.com', password: PASSWORD, acceptedPrivacy: true };
  const { accessToken } = await call('POST', '/auth/sign-up', account, 201);
  headers.authorization = `Bearer ${accessToken}`;
  return {
    get: (path) => call('GET', path),
    pair: ({ pairingCode }) => call('POST', '/devices', { pairingCode, name: 'Freezer' }, 201),
    command: (device, body) => call('POST', `/devices/${device.id}/commands`, body, 202),
  };
}
