// The screens that show server data. `open(app, shop)` leads to one from Chain overview, and
// `pathPattern` matches the request that only this screen makes.

export async function openActivity(app, shop, type) {
  await app.openShop(shop, 'activities');
  await app.selectOption(app.t(`activities.filters.${type}`));
  await app
    .getRow(app.t(`activities.types.${type}`))
    .first()
    .click();
}

export async function openStaffSummary(app, shop) {
  await app.openShop(shop, 'activities');
  await app.page.getByRole('tab', { name: app.t('activities.views.staff') }).click();
}

export async function openTable(app, shop, state) {
  await app.openShop(shop);
  await app
    .getRow(`, ${app.t(`tables.states.${state}`)}`)
    .first()
    .click();
}

const createTab = (name, pathPattern) => ({
  name,
  pathPattern,
  open: (app, shop) => app.openShop(shop, name),
});

/** These can be opened for a shop without any records. */
export const TOP_SCREENS = [
  { name: 'overview', pathPattern: /^\/v1\/shops$/, open: async () => {} },
  createTab('tables', /\/tables$/),
  createTab('sales', /\/(sales|invoices)$/),
  createTab('activities', /\/activities$/),
  createTab('inventory', /\/inventory$/),
  createTab('reports', /\/reports$/),
  createTab('members', /\/members$/),
  { name: 'staff-summary', pathPattern: /\/staff-summary$/, open: openStaffSummary },
  {
    name: 'chain-report',
    pathPattern: /\/reports\/chain$/,
    open: (app) => app.getRow(app.t('chain.report')).click(),
  },
];

export const DETAIL_SCREENS = [
  {
    name: 'table-detail',
    pathPattern: /\/(tables|sessions)\/./,
    open: (app, shop) => openTable(app, shop, 'occupied'),
  },
  {
    name: 'invoice-edited',
    pathPattern: /\/invoices\/./,
    open: (app, shop) => openActivity(app, shop, 'invoice_edit'),
  },
  {
    name: 'shift-summary',
    pathPattern: /\/activities\/./,
    open: (app, shop) => openActivity(app, shop, 'shift_close'),
  },
  {
    name: 'member-detail',
    pathPattern: /\/transactions$/,
    async open(app, shop) {
      await app.openShop(shop, 'members');
      await app.getByTestId('resource-list').getByRole('button').first().click();
    },
  },
];
