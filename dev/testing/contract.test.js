import { getContractViolations } from './contract';
import { createShop } from './fixtures/shops';

const request = { method: 'GET', path: '/v1/shops', query: {} };

const createReply = (shop) => ({ status: 200, body: { shops: [shop] } });

test('accepts a complete fixture', () => {
  expect(getContractViolations({ request, reply: createReply(createShop()) })).toEqual([]);
});

test('names the field of a fixture that has the wrong type', () => {
  const reply = createReply(createShop({ revenue: '100' }));

  expect(getContractViolations({ request, reply })).toEqual([
    expect.stringContaining('revenue must be integer'),
  ]);
});
