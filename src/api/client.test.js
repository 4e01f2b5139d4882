import { createDeferredReply, createErrorReply, startApiServer } from '../../dev/testing/apiServer';
import { createApiClient } from './client';

let server;
let api;

beforeEach(async () => {
  server = await startApiServer({
    'GET /slow': createDeferredReply(),
    'GET /proxy-error': createErrorReply(502, undefined),
  });
  api = createApiClient({ baseURL: server.url, getToken: () => null });
});

afterEach(() => server.stop());

test('times out after 15 s by default', () => {
  expect(api.defaults.timeout).toBe(15_000);
});

test('reports a request without a response in time as a timeout', async () => {
  await expect(api.get('/slow', { timeout: 1 })).rejects.toMatchObject({ code: 'timeout' });
});

test("reports a proxy's error page as an unreachable server", async () => {
  await expect(api.get('/proxy-error')).rejects.toMatchObject({ isServerUnreachable: true });
});
