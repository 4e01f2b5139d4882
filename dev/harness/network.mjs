import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import getPort, { portNumbers } from 'get-port';
import shuffle from 'lodash/shuffle.js';

export const LOOPBACK_HOST = '127.0.0.1';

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

/** The range is below the ephemeral ports, so an outgoing connection cannot take the result. */
export function findFreePort() {
  return getPort({ host: LOOPBACK_HOST, port: shuffle([...portNumbers(8200, 8299)]) });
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
