import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

class Reply {
  constructor(status, body, headers = {}) {
    Object.assign(this, { status, body, headers });
  }
}

export const createErrorReply = (status, code, details, headers) =>
  new Reply(status, { code, message: code, ...details }, headers);

/** Returns a route handler that holds its responses until `resolve(body)` is called. */
export function createDeferredReply() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return Object.assign(() => promise, { resolve });
}

/** Returns the path parameters if `pattern`, such as "GET /v1/shops/{shopId}", matches `request`. */
export function matchRoute(pattern, { method, path }) {
  const source = pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${source}$`).exec(`${method} ${path}`);
  if (!match) return null;
  const entries = Object.entries(match.groups ?? {});
  return Object.fromEntries(entries.map(([name, value]) => [name, decodeURIComponent(value)]));
}

async function readRequest(message) {
  const url = new URL(message.url, 'http://127.0.0.1');
  const text = (await buffer(message)).toString();
  const isJson = message.headers['content-type']?.includes('json');
  return {
    method: message.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: message.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

/**
 * Starts an HTTP server with canned responses and no business rules. A route's value is a body,
 * null for 204, an error reply, or a function of the request that returns one of those.
 */
export async function startApiServer(initialRoutes) {
  const routes = new Map(Object.entries(initialRoutes));
  const requests = [];
  const exchanges = [];

  async function createReply(request) {
    const pattern = [...routes.keys()].findLast((candidate) => matchRoute(candidate, request));
    if (!pattern) return createErrorReply(404, 'not_found');
    const route = routes.get(pattern);
    const params = matchRoute(pattern, request);
    const result = typeof route === 'function' ? await route({ ...request, params }) : route;
    return result instanceof Reply ? result : new Reply(result ? 200 : 204, result);
  }

  const httpServer = createServer(async (message, response) => {
    if (!server.isReachable) {
      message.destroy();
      return;
    }
    const request = await readRequest(message).catch(() => null);
    if (!request) return;
    requests.push(request);
    const reply = await createReply(request);
    exchanges.push({ request, reply });
    response.writeHead(reply.status, { 'Content-Type': 'application/json', ...reply.headers });
    response.end(reply.body ? JSON.stringify(reply.body) : undefined);
  });
  await new Promise((resolve) => httpServer.listen(0, '127.0.0.1', resolve));

  const server = {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    isReachable: true,
    exchanges,
    setRoutes: (changedRoutes) =>
      Object.entries(changedRoutes).forEach(([pattern, route]) => routes.set(pattern, route)),
    getRequests: (pattern) => requests.filter((request) => matchRoute(pattern, request)),
    stop() {
      httpServer.closeAllConnections();
      return new Promise((resolve) => httpServer.close(resolve));
    },
  };
  return server;
}
