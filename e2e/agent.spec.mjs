import range from 'lodash/range.js';
import { buildInvoiceChange } from '../dev/harness/changes.mjs';
import { LOOPBACK_HOST } from '../dev/harness/network.mjs';
import { expect, test } from '../dev/harness/playwrightFixtures.mjs';
import { Agent } from '../dev/simulator/agent.mjs';

async function getSummary(owner) {
  const { shops } = await owner.api.get('/v1/shops');
  return shops[0];
}

test.describe("the simulator's agent", () => {
  test('counts a sale once when it restarts before storing the response', async ({
    backend,
    shop,
    owner,
  }) => {
    const savedStates = [];
    shop.agent.on('save', () => savedStates.push(structuredClone(shop.agent.state)));
    await shop.sendChanges([buildInvoiceChange(100_000)]);
    const state = savedStates.find(({ batchSize }) => batchSize > 0);

    const restartedAgent = new Agent({ serverUrl: backend.url, agentKey: shop.agentKey, state });
    await restartedAgent.sendChanges([buildInvoiceChange(50_000)]);

    expect(await getSummary(owner)).toMatchObject({ revenue: 150_000, invoiceCount: 2 });
  });

  test("continues from the server's sequence after a reinstall", async ({
    backend,
    shop,
    owner,
  }) => {
    await shop.sendChanges([buildInvoiceChange(100_000)]);

    const reinstalledAgent = new Agent({ serverUrl: backend.url, agentKey: shop.agentKey });
    await reinstalledAgent.sendChanges([buildInvoiceChange(50_000)]);

    expect(await getSummary(owner)).toMatchObject({ revenue: 150_000, invoiceCount: 2 });
  });

  test('resends its retained records when the server is behind its sequence', async ({
    createShop,
    owner,
  }) => {
    const { agent } = await createShop({
      hasSynced: false,
      agentOptions: {
        state: { sequence: 40, batchSize: 0, queue: [] },
        getRetainedChanges: () => [buildInvoiceChange(100_000)],
      },
    });

    agent.connect();

    await expect.poll(() => getSummary(owner)).toMatchObject({ revenue: 100_000 });
    await agent.disconnect();
  });

  test('sends its queue when the server is reachable again', async ({ apiProxy, shop, owner }) => {
    const serverUrl = `http://${LOOPBACK_HOST}:${apiProxy.port}`;
    const agent = new Agent({ serverUrl, agentKey: shop.agentKey, state: shop.agent.state });
    agent.once('failure', apiProxy.connect);
    agent.enqueueChanges([buildInvoiceChange(100_000)]);

    apiProxy.disconnect();
    agent.connect();

    await expect.poll(() => getSummary(owner)).toMatchObject({ revenue: 100_000 });
    await agent.disconnect();
  });

  test('splits changes that together exceed the size limit', async ({ shop, owner }) => {
    const lines = range(100).map(() => ({ itemName: 'x'.repeat(200), qty: 1, unitPrice: 10 }));

    await shop.sendChanges(range(200).map(() => buildInvoiceChange(1_000, { lines })));

    expect(await getSummary(owner)).toMatchObject({ revenue: 200_000, invoiceCount: 200 });
  });
});
