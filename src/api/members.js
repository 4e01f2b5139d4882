import { createShopResource } from './resources';

export const getMembersResource = (shopId, { sort, search }) =>
  createShopResource(shopId, ['members'], {
    topics: ['members'],
    params: { sort, search: search || undefined },
    isTransient: Boolean(search),
  });

/** A transaction loses its link when the invoice is deleted, so invoices are a topic too. */
export const getMemberTransactionsResource = (shopId, memberId) =>
  createShopResource(shopId, ['members', memberId, 'transactions'], {
    topics: ['members', 'invoices'],
  });
