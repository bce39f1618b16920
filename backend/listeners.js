import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import tls from 'node:tls';
import { SECOND_MS } from '#contract';

// A whole fleet knocks at once after a restart.
const BACKLOG = 4096;
const HANDSHAKE_WITHIN_MS = 20 * SECOND_MS;
// Longer than the app's polls are apart, so that a phone keeps its connection.
const KEEP_ALIVE_MS = 65 * SECOND_MS;
const FINISH_REQUESTS_MS = 3 * SECOND_MS;

const WHY_NOT = {
  EADDRINUSE: 'the port is already in use',
  EACCES: 'this user may not use that port',
  EADDRNOTAVAIL: 'this machine has no such address',
};

async function listen(server, scheme, host, port) {
  try {
    await once(server.listen({ host, port, backlog: BACKLOG }), 'listening');
  } catch (error) {
    const why = WHY_NOT[error.code] ?? error.message;
    throw new Error(`Cannot listen for ${scheme} on ${host} port ${port}: ${why}.`);
  }
  return `${scheme}://${net.isIPv6(host) ? `[${host}]` : host}:${server.address().port}`;
}

const closed = (server) => new Promise((resolve) => server.close(resolve));

export async function listenForHttp(app, { host, port, tls: certificate }) {
  const options = { keepAliveTimeout: KEEP_ALIVE_MS, ...certificate };
  const server = (certificate ? https : http).createServer(options, app);
  return {
    url: await listen(server, certificate ? 'https' : 'http', host, port),
    async close() {
      const done = closed(server);
      const closeFinished = setInterval(() => server.closeIdleConnections(), 10);
      const giveUp = setTimeout(() => server.closeAllConnections(), FINISH_REQUESTS_MS);
      await done;
      clearInterval(closeFinished);
      clearTimeout(giveUp);
    },
  };
}

export async function listenForMqtt(broker, { host, port, tls: certificate }) {
  const sockets = new Map();
  const peerOf = (socket) => `${socket.remoteAddress} ${socket.remotePort}`;
  // Only the TCP socket can be reset, and Node does not lead to it from the TLS one.
  const accept = (socket) => broker.accept(socket, sockets.get(peerOf(socket)));
  const server = certificate
    ? tls.createServer({ ...certificate, noDelay: true, handshakeTimeout: HANDSHAKE_WITHIN_MS })
    : net.createServer({ noDelay: true });

  server.on('connection', (socket) => {
    const peer = peerOf(socket);
    sockets.set(peer, socket);
    socket.once('close', () => sockets.get(peer) === socket && sockets.delete(peer));
  });
  server.on(certificate ? 'secureConnection' : 'connection', accept);
  server.on('tlsClientError', (_error, socket) => socket.destroy());

  return {
    url: await listen(server, certificate ? 'mqtts' : 'mqtt', host, port),
    close() {
      const done = closed(server);
      for (const socket of sockets.values()) socket.destroy();
      return done;
    },
  };
}
