import range from 'lodash/range.js';
import { expect, test } from '../dev/harness/playwrightFixtures.mjs';
import { PointOfSale } from '../dev/simulator/pointOfSale.mjs';
import { CHAIN_PROFILES, UNLINKED_PROFILE } from '../dev/simulator/shops/index.mjs';
import { DAY_MS, HOUR_MS } from '../dev/simulator/time.mjs';

const START_TIME = Date.parse('2026-03-10T12:00:00+07:00');

function simulateDays(profile, dayCount) {
  return new PointOfSale(profile, START_TIME).advanceTo(START_TIME + dayCount * DAY_MS);
}

test.describe('the simulator', () => {
  for (const profile of [...CHAIN_PROFILES, UNLINKED_PROFILE]) {
    test(`generates only changes that the server accepts: ${profile.key}`, async ({
      shop,
      owner,
    }) => {
      await shop.sendChanges(simulateDays(profile, 3));

      const { shops } = await owner.api.get('/v1/shops');
      expect(shops).toMatchObject([{ name: profile.name, rejectedChangeCount: 0 }]);
    });
  }

  test('generates the same invoices whether or not it is interrupted', () => {
    const [profile] = CHAIN_PROFILES;
    const selectInvoices = (changes) => changes.filter(({ type }) => type === 'invoice');
    const pointOfSale = new PointOfSale(profile, START_TIME);

    const hourlyChanges = range(1, 49).flatMap((hour) =>
      pointOfSale.advanceTo(START_TIME + hour * HOUR_MS),
    );

    expect(selectInvoices(hourlyChanges)).toEqual(selectInvoices(simulateDays(profile, 2)));
  });

  test("has a third of the chain's tables in use at every hour", () => {
    const shops = CHAIN_PROFILES.map((profile) => new PointOfSale(profile, START_TIME));
    const tables = shops.flatMap((shop) => shop.tables);

    const occupiedCounts = range(24, 72).map((hour) => {
      shops.forEach((shop) => shop.advanceTo(START_TIME + hour * HOUR_MS));
      return tables.filter((table) => table.session).length;
    });

    expect(Math.min(...occupiedCounts)).toBeGreaterThan(tables.length / 3);
  });

  test("closes shifts with totals that equal the server's", async ({ shop, owner }) => {
    await shop.sendChanges(simulateDays(CHAIN_PROFILES[0], 3));

    const { items } = await owner.api.get(`${shop.path}/activities?type=shift_close`);
    const shiftCloses = await Promise.all(
      items.map(({ id }) => owner.api.get(`${shop.path}/activities/${id}`)),
    );

    expect(shiftCloses.map(({ shift }) => shift.unsyncedRevenue)).toEqual(Array(9).fill(0));
  });
});
