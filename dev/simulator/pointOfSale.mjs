import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import { sellTakeaways } from './billing.mjs';
import { consumeStock } from './inventory.mjs';
import { createMembers } from './members.mjs';
import { createRandom } from './random.mjs';
import { runShifts, scheduleDailyIncidents } from './shifts.mjs';
import { createTables, serveTable } from './tables.mjs';
import { formatTimestamp, getLocalHour, getLocalWeekday, SHOP_TIMEZONE } from './time.mjs';

/** From Sunday to Saturday. */
const WEEKDAY_DEMAND = [1.2, 0.75, 0.8, 0.85, 0.9, 1.1, 1.3];

/**
 * One shop's software, as a discrete-event simulation.
 *
 * A process is a generator that changes records and yields the milliseconds until its next step.
 * The result depends only on `profile` and `startTime`, so a restart can replay it, and history,
 * a gap between two runs and live trading all come from the same code.
 */
export class PointOfSale {
  /** Ordered by `resumeTime`. */
  #processes = [];
  #changes = new Map();
  #idCount = 0;

  constructor(profile, startTime) {
    this.profile = profile;
    this.time = startTime;
    this.random = createRandom(`${profile.key}:${startTime}`);
    this.invoiceCount = 0;
    /** Events that the next suitable sale must have; see `scheduleDailyIncidents`. */
    this.dueIncidents = new Set();

    const shiftDayStartTime = `${String(profile.shiftDayStartHour).padStart(2, '0')}:00`;
    this.recordChange('shop', { name: profile.name, timezone: SHOP_TIMEZONE, shiftDayStartTime });
    this.tables = createTables(this);
    this.members = createMembers(this);

    this.startProcess(runShifts(this));
    this.startProcess(scheduleDailyIncidents(this));
    this.startProcess(consumeStock(this));
    if (profile.takeawaysPerHour) this.startProcess(sellTakeaways(this));
    this.tables.forEach((table) => this.startProcess(serveTable(this, table)));
  }

  get timestamp() {
    return formatTimestamp(this.time);
  }

  /** About 1 at a weekday's peak. */
  get demand() {
    const hourlyDemand = Number(this.profile.demandByHour[getLocalHour(this.time)]) / 9;
    return hourlyDemand * WEEKDAY_DEMAND[getLocalWeekday(this.time)];
  }

  /** Contains the time, so that a reinstalled simulator never reuses an id. */
  generateId(prefix) {
    this.#idCount += 1;
    return `${prefix}-${this.time.toString(36)}-${this.#idCount}`;
  }

  /** A later change replaces an unread one that has the same type, id and `variant`. */
  recordChange(type, data, variant) {
    const key = `${type}/${data.id}/${variant}`;
    this.#changes.delete(key);
    this.#changes.set(key, { type, data });
  }

  startProcess(generator, resumeTime = this.time) {
    const entry = { generator, resumeTime };
    this.#processes.splice(sortedLastIndexBy(this.#processes, entry, 'resumeTime'), 0, entry);
  }

  /** Runs the shop until `endTime` and returns the changes since the previous call. */
  advanceTo(endTime) {
    while (this.#processes[0].resumeTime <= endTime) {
      const { generator, resumeTime } = this.#processes.shift();
      this.time = resumeTime;
      const { done, value: delayMs } = generator.next();
      if (!done) this.startProcess(generator, this.time + Math.round(delayMs));
    }
    const changes = [...this.#changes.values()];
    this.#changes.clear();
    return changes;
  }
}
