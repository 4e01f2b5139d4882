import { createAccountResource, createShopResource } from './resources';

/** @typedef {{from: string, to: string}} DayRange Shift days, both included. */

/** @param {DayRange} range */
export const getShopReportResource = (shopId, range) =>
  createShopResource(shopId, ['reports'], {
    topics: ['invoices', 'activities'],
    params: range,
    minRefetchIntervalMs: 3000,
    requiresReporting: true,
  });

/** @param {DayRange} range */
export const getChainReportResource = (range) =>
  createAccountResource('/v1/reports/chain', {
    topics: ['invoices', 'activities'],
    params: range,
    minRefetchIntervalMs: 5000,
    requiresReporting: true,
  });
