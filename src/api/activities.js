import { createShopResource } from './resources';

const topics = ['activities'];

/** With `untilId`, the first page starts at that activity instead of the newest one. */
export const getActivitiesResource = (shopId, { type, staffName, range, untilId }) =>
  createShopResource(shopId, ['activities'], {
    topics,
    // The server ignores an empty parameter, and takes a space for the empty name.
    params: { type, staffName: staffName === '' ? ' ' : staffName, ...range },
    firstPageParams: { untilId },
  });

/** A shift summary compares with the server's invoices, so it changes when one arrives. */
export const getActivityResource = (shopId, activityId) =>
  createShopResource(shopId, ['activities', activityId], { topics: ['invoices'] });

/** Without `range`, it covers the current shift day and needs no online reporting. */
export const getStaffSummaryResource = (shopId, range) =>
  createShopResource(shopId, ['staff-summary'], {
    topics,
    params: range,
    requiresReporting: Boolean(range),
    isDayBound: !range,
  });
