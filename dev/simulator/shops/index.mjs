import { cafe } from './cafe.mjs';
import { karaoke } from './karaoke.mjs';
import { restaurant } from './restaurant.mjs';
import { teaShop } from './teaShop.mjs';

/**
 * @typedef {object} ShopProfile
 * @property {string} key Names the shop in console commands and in the state file.
 * @property {string} demandByHour One digit for each hour from 00 to 23. None is below 3, so that
 *   the shop is busy whenever the simulator starts.
 * @property {[name: string, unitPrice: number, quantities?: number[]][]} menu Best sellers first.
 * @property {[name: string, unit: string, minLevel: number][]} stock
 * @property {string[]} dailyIncidents Any of cancellation, edit, deletion, mismatch, splitPayment.
 * @property {boolean} [hasLateInvoices] One invoice of each shift syncs after the shift has closed.
 */

/** The demo owner's shops. */
export const CHAIN_PROFILES = [cafe, karaoke, restaurant];

/** No account owns this shop, so its pairing code can be tried. */
export const UNLINKED_PROFILE = teaShop;
