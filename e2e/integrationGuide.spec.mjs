import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { execa } from 'execa';
import { expect, test } from '../dev/harness/playwrightFixtures.mjs';
import { drawPortrait } from '../dev/simulator/photos.mjs';

const guide = readFileSync(new URL('../docs/shop-integration.md', import.meta.url), 'utf8');
const examples = [...guide.matchAll(/^```(sh|json)\n(.*?)^```/gms)].map(([, language, text]) => ({
  language,
  text,
}));
const changes = examples.flatMap(({ language, text }) =>
  language === 'json' ? JSON.parse(text) : [],
);

test('the guide has an example of every change type', () => {
  expect(new Set(changes.map((change) => change.type))).toEqual(
    new Set([
      'shop',
      'table',
      'table_removal',
      'invoice',
      'activity',
      'inventory_item',
      'inventory_item_removal',
      'member',
      'member_removal',
      'member_transaction',
      'member_transaction_removal',
    ]),
  );
});

test('the server accepts every command and change of the guide, in order', async ({
  backend,
  createShop,
  owner,
}, testInfo) => {
  const shop = await createShop({ hasSynced: false });
  await mkdir(testInfo.outputDir, { recursive: true });
  await writeFile(testInfo.outputPath('photo.png'), await drawPortrait('guide'));
  const env = { SERVER: backend.url, AGENT_KEY: shop.agentKey, no_proxy: '*' };

  for (const { language, text } of examples) {
    if (language === 'json') await shop.sendChanges([JSON.parse(text)].flat());
    else await execa('sh', ['-ec', text], { cwd: testInfo.outputDir, env });
  }

  const { shops } = await owner.api.get('/v1/shops');
  expect(shops).toMatchObject([{ rejectedChangeCount: 0, photoUrl: expect.any(String) }]);
});

test("the guide's examples give the figures that it states", async ({ shop, owner }) => {
  await shop.sendChanges(changes);

  const report = await owner.api.get(`${shop.path}/reports?from=2026-03-14&to=2026-03-14`);
  const { shift } = await owner.api.get(`${shop.path}/activities/a1:z31`);

  expect(report).toMatchObject({ revenue: 450_000, invoiceCount: 5, hasPaymentMismatch: false });
  expect(shift).toMatchObject({ unsyncedRevenue: 0, unsyncedInvoiceCount: 0 });
});
