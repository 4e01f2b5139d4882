export { createDeferredReply, createErrorReply } from './apiServer';
export { createFakeDevice } from './fakeDevice';
export { createAccount, TOKEN } from './fixtures/account';
export { createChain, createShop, createShopId, createShopState, SHOP_ID } from './fixtures/shops';
export { fillFields, press, renderApp, signIn } from './renderApp';
