import range from 'lodash/range.js';
import {
  buildCancellationChange,
  buildInventoryChange,
  buildTableChange,
  getTimestamp,
} from '../dev/harness/changes.mjs';
import { expect, test } from '../dev/harness/playwrightFixtures.mjs';

test('check 9: cancelling an item sends a push, and tapping it opens that activity', async ({
  app,
  owner,
  shop,
}) => {
  const earlierCancellation = buildCancellationChange({ occurredAt: getTimestamp(30) });
  await shop.sendChanges([buildTableChange(1), earlierCancellation]);
  await app.signInForPushes(owner);

  await shop.sendChanges([buildCancellationChange({ note: 'Trà đào', amount: 45_000 })]);
  await app.getPushBanner().click();

  await expect(app.getHeading('Activities')).toBeVisible();
  await expect(app.getByTestId('highlighted-row')).toContainText('Trà đào');
});

test('a link to an activity beyond the first page scrolls to it', async ({ app, owner, shop }) => {
  const target = buildCancellationChange({ note: 'Trà đào', occurredAt: getTimestamp(500) });
  const laterCancellations = range(200).map((minutesAgo) =>
    buildCancellationChange({ occurredAt: getTimestamp(minutesAgo) }),
  );
  await shop.sendChanges([target, ...laterCancellations]);
  await app.signIn(owner);

  await app.open({ shopId: shop.id, targetRef: `activity:${target.data.id}` });

  await expect(app.getByTestId('highlighted-row')).toContainText('Trà đào');
  await expect(app.getByTestId('highlighted-row')).toBeInViewport();
});

test('tapping a low-stock push opens that item', async ({ app, owner, shop }) => {
  const item = { id: 'milk', name: 'Sữa tươi', minLevel: 10 };
  await shop.sendChanges([buildInventoryChange({ ...item, onHand: 10 })]);
  await app.signInForPushes(owner);

  await shop.sendChanges([buildInventoryChange({ ...item, onHand: 9 })]);
  await app.getPushBanner().click();

  await expect(app.getByTestId('highlighted-row')).toContainText('Sữa tươi');
});
