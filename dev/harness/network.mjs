import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import getPort, { portNumbers } from 'get-port';
import shuffle from 'lodash/shuffle.js';

export const LOOPBACK_HOST = '127.0.0.1';

const FIRST_PORT = 8200;
const PORTS_PER_WORKER = 100;
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|wg|tailscale)/;

/** This computer's address on the local network, or loopback when it has none. */
export function findLanHost() {
  const lanInterface = Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? LOOPBACK_HOST;
}

/**
 * Nothing else can take the result before it is bound: each Playwright worker has its own range,
 * and the ranges are below the ephemeral ports of outgoing connections.
 */
export function findFreePort() {
  const firstPort = FIRST_PORT + PORTS_PER_WORKER * Number(process.env.TEST_PARALLEL_INDEX ?? 0);
  const ports = portNumbers(firstPort, firstPort + PORTS_PER_WORKER - 1);
  return getPort({ host: LOOPBACK_HOST, port: shuffle([...ports]) });
}

/** Starts a `net.Server` and returns its port. */
export async function startListening(server, { host = LOOPBACK_HOST, port } = {}) {
  server.listen(port ?? (await findFreePort()), host);
  await once(server, 'listening');
  return server.address().port;
}

/** A loopback TCP proxy to `target` (`net.connect` options) that simulates an outage. */
export async function startProxy(target) {
  const sockets = new Set();
  let isConnected = true;

  function forwardData(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    if (!isConnected) {
      client.resetAndDestroy();
      return;
    }
    const upstream = net.connect({ ...target, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });

  return {
    port: await startListening(server),
    connect() {
      isConnected = true;
    },
    disconnect() {
      isConnected = false;
      sockets.forEach((socket) => socket.destroy());
    },
    stop() {
      this.disconnect();
      server.close();
    },
  };
}
