import http from 'node:http';
import { json } from 'node:stream/consumers';
import sumBy from 'lodash/sumBy.js';
import { WebSocketServer } from 'ws';
import { LOOPBACK_HOST, startListening } from './network.mjs';

/**
 * A stand-in for Gorush. It accepts `POST /api/push` and sends each notification, unchanged, to
 * every WebSocket client. The fake push gateway of the dev entry is such a client.
 */
export async function startPushRelay({ host, port, onNotification } = {}) {
  async function publishNotifications(request) {
    const { notifications } = await json(request);
    for (const notification of notifications) {
      onNotification?.(notification);
      socketServer.clients.forEach((client) => client.send(JSON.stringify(notification)));
    }
    return { counts: sumBy(notifications, 'tokens.length'), logs: [], success: 'ok' };
  }

  const server = http.createServer((request, response) => {
    const sendJson = (status, body) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    if (request.method !== 'POST' || request.url !== '/api/push') {
      sendJson(404, { code: 404, message: 'expected POST /api/push' });
      return;
    }
    publishNotifications(request).then(
      (body) => sendJson(200, body),
      (error) => sendJson(400, { code: 400, message: error.message }),
    );
  });
  const boundPort = await startListening(server, { host, port });
  const socketServer = new WebSocketServer({ server });
  socketServer.on('connection', (client) => client.on('error', () => client.terminate()));

  return {
    port: boundPort,
    url: `http://${LOOPBACK_HOST}:${boundPort}`,
    stop() {
      socketServer.clients.forEach((client) => client.terminate());
      server.close();
      server.closeAllConnections();
    },
  };
}
