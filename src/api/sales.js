import { createShopResource } from './resources';

const topics = ['invoices'];

/** Without `date`, it covers the whole current shift day. */
export const getSalesResource = (shopId, date) =>
  createShopResource(shopId, ['sales'], { topics, params: { date }, isDayBound: true });

export const getInvoicesResource = (shopId, { date, isMismatchOnly }) =>
  createShopResource(shopId, ['invoices'], {
    topics,
    params: { date, mismatchOnly: isMismatchOnly || undefined },
    isDayBound: true,
  });

export const getInvoiceResource = (shopId, invoiceId) =>
  createShopResource(shopId, ['invoices', invoiceId], { topics });
