import { createPrivateKey, X509Certificate } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createSecureContext } from 'node:tls';
import { readText } from '../text.js';

function attempt(work, complaint) {
  try {
    return work();
  } catch {
    throw new Error(complaint);
  }
}

export function readCertificate(file) {
  const pem = readText(file);
  const parsed = attempt(() => new X509Certificate(pem), `${file} is not a PEM certificate.`);
  return { pem, parsed };
}

function readPair({ tlsCert, tlsKey }) {
  const { pem: cert, parsed } = readCertificate(tlsCert);
  const key = readText(tlsKey);
  const privateKey = attempt(
    () => createPrivateKey({ key, passphrase: '' }),
    `${tlsKey} is not a PEM private key without a passphrase.`,
  );
  if (!parsed.checkPrivateKey(privateKey)) {
    throw new Error(`${tlsKey} is not the key of the certificate ${tlsCert}.`);
  }
  attempt(() => createSecureContext({ cert, key }), `${tlsCert} is damaged, or its key too weak.`);
  return { cert, key, validUntil: new Date(parsed.validTo) };
}

/** The `tls` setting of `startBackend`. `renew()` reads the files again, or throws and keeps the old. */
export function openCertificate(files) {
  const tls = {
    ...readPair(files),
    renewals: new EventEmitter(),
    renew() {
      Object.assign(tls, readPair(files));
      tls.renewals.emit('renewed');
    },
  };
  return tls;
}
