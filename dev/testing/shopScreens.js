// Fixtures and helpers for the tests of the screens inside a shop.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createShopState, SHOP_ID } from './fixtures/shops';
import { renderApp } from './renderApp';

export * from './fixtures/activities';
export * from './fixtures/inventory';
export * from './fixtures/members';
export * from './fixtures/pages';
export * from './fixtures/reports';
export * from './fixtures/sales';
export * from './fixtures/tables';

const TOPICS = ['tables', 'invoices', 'activities', 'inventory', 'members'];

export const getTabRoute = (tabName, params) => [
  'Shop',
  { shopId: SHOP_ID, screen: tabName, params },
];

export const renderTab = (tabName, { params, ...options } = {}) =>
  renderApp({ route: getTabRoute(tabName, params), ...options });

/** A `shop:state` payload in which every topic has reached `version`. */
export function createStateAtVersion(version, overrides) {
  const topicVersions = Object.fromEntries(TOPICS.map((topic) => [topic, version]));
  return createShopState({ version, topicVersions, ...overrides });
}

export const getQueries = (app, pattern) =>
  app.server.getRequests(pattern).map(({ query }) => query);

export const waitForQuery = (app, pattern, expectedQuery) =>
  waitFor(() => expect(getQueries(app, pattern)).toContainEqual(expectedQuery));

/** Returns the text of each element that matches `pattern`, in screen order. */
export const getTexts = (pattern) =>
  screen.getAllByText(pattern).map(({ props }) => [props.children].flat().join(''));

export function scrollList(offset) {
  fireEvent.scroll(screen.getByTestId('resource-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: offset + 2000 },
      layoutMeasurement: { width: 390, height: 2000 },
    },
  });
}
