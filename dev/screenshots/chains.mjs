import cloneDeepWith from 'lodash/cloneDeepWith.js';
import { addManager, registerUser } from '../harness/apiClient.mjs';
import { createTestShop, EVENING_TIMEZONE } from '../harness/testShop.mjs';
import { uploadPhotos } from '../simulator/photos.mjs';
import { PointOfSale } from '../simulator/pointOfSale.mjs';
import { CHAIN_PROFILES } from '../simulator/shops/index.mjs';
import { DAY_MS, HOUR_MS } from '../simulator/time.mjs';

/** Every run shows this evening of the simulation, moved to the present. */
const SIMULATED_EVENING = Date.parse('2026-03-15T19:00:00+07:00');
const TIME_FIELD_PATTERN = /^at$|At$/;
const MONEY_FIELD_PATTERN =
  /^(total|amount|unitPrice|timeCharge|hourlyRate|revenue|spent|\w+Cash)$/;
const NAME_FIELD_PATTERN = /^(name|area|itemName|staffName|note)$/;

const VARIANTS = {
  demo: { dayCount: 60, moneyFactor: 1, nameSuffix: '', emailSuffix: '' },
  long: {
    dayCount: 15,
    moneyFactor: 5_000,
    nameSuffix: ' Nguyễn Huỳnh Phương Nghi Thượng Hạng Đặc Biệt',
    emailSuffix: '.nguyen.huynh.phuong.nghi.thuong.hang',
  },
};

function simulateChanges(profile, { dayCount, moneyFactor, nameSuffix }) {
  const now = Date.now();
  const endTime = SIMULATED_EVENING + (now % HOUR_MS);
  const pointOfSale = new PointOfSale(profile, SIMULATED_EVENING - dayCount * DAY_MS);
  const changes = cloneDeepWith(pointOfSale.advanceTo(endTime), (value, key) => {
    if (!value) return undefined;
    if (key === 'timezone') return EVENING_TIMEZONE.name;
    if (TIME_FIELD_PATTERN.test(key))
      return new Date(Date.parse(value) + now - endTime).toISOString();
    if (MONEY_FIELD_PATTERN.test(key)) return value * moneyFactor;
    if (NAME_FIELD_PATTERN.test(key)) return value + nameSuffix;
    return undefined;
  });
  return { changes, members: pointOfSale.members };
}

/** Creates the simulator's chain with an owner, a manager and a pending invitation. */
export async function createChain(backend, variantName) {
  const variant = VARIANTS[variantName];
  const getEmail = (name) => `${name}${variant.emailSuffix}@example.com`;
  const createUser = (displayName, name) =>
    registerUser(backend.url, {
      displayName: displayName + variant.nameSuffix,
      email: getEmail(name),
    });
  const owner = await createUser('Lan Anh', 'lan.anh');
  const manager = await createUser('Minh Thư', 'minh.thu');

  const shops = await Promise.all(
    CHAIN_PROFILES.map(async (profile) => {
      const name = profile.name + variant.nameSuffix;
      const { reportingEnabled } = profile;
      const shop = await createTestShop(backend, {
        name,
        reportingEnabled,
        owner,
        hasSynced: false,
      });
      const { changes, members } = simulateChanges(profile, variant);
      await shop.sendChanges(changes);
      await uploadPhotos(shop.agent, profile, members);
      return shop;
    }),
  );
  const [cafe, karaoke, restaurant] = shops;
  await addManager(backend, { owner, manager, shopIds: [cafe.id] });
  await owner.api.post('/v1/invitations', { email: getEmail('hai.yen'), shopIds: [karaoke.id] });
  return { owner, manager, shops, cafe, karaoke, restaurant };
}
