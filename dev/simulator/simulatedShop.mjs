import { randomUUID } from 'node:crypto';
import pWaitFor from 'p-wait-for';
import { Agent } from './agent.mjs';
import { uploadPhotos } from './photos.mjs';
import { PointOfSale } from './pointOfSale.mjs';
import { DAY_MS } from './time.mjs';

const TICK_INTERVAL_MS = 1_000;
/** History is queued in slices, which keeps the stored queue small. */
const HISTORY_SLICE_MS = 5 * DAY_MS;

/** A point of sale and its agent. */
export class SimulatedShop {
  #installation;
  #pointOfSale;
  #timer;

  /**
   * `installation` is what survives a restart: `shopId`, `agentKey`, `startTime`, `queuedUntil`
   * (the simulated time up to which changes were queued), `agentState` and `hasPhotos`.
   */
  constructor({ profile, serverUrl, installation, saveInstallation }) {
    this.profile = profile;
    this.shopId = installation.shopId;
    this.#installation = installation;
    this.#pointOfSale = new PointOfSale(profile, installation.startTime);
    // Replays the time that earlier runs have queued already.
    if (installation.queuedUntil) this.#pointOfSale.advanceTo(installation.queuedUntil);

    this.agent = new Agent({
      serverUrl,
      agentKey: installation.agentKey,
      state: installation.agentState,
      getRetainedChanges: () =>
        new PointOfSale(profile, installation.startTime).advanceTo(installation.queuedUntil),
    });
    installation.agentState = this.agent.state;
    this.agent.on('save', () => saveInstallation(installation));
  }

  /** Sends everything up to the present, then trades in real time. */
  async start() {
    const installation = this.#installation;
    this.agent.connect();
    let sliceEndTime = installation.queuedUntil ?? installation.startTime;
    do {
      sliceEndTime += HISTORY_SLICE_MS;
      this.#advanceTo(Math.min(sliceEndTime, Date.now()));
      await pWaitFor(() => this.agent.state.queue.length === 0);
    } while (sliceEndTime < Date.now());

    if (!installation.hasPhotos) {
      await uploadPhotos(this.agent, this.profile, this.#pointOfSale.members);
    }
    installation.hasPhotos = true;
    this.#timer = setInterval(() => this.#advanceTo(Date.now()), TICK_INTERVAL_MS);
  }

  async stop() {
    clearInterval(this.#timer);
    await this.agent.disconnect();
  }

  /** Records a cancellation now. It stays outside the simulation, which must remain replayable. */
  cancelItem() {
    const { tables } = this.#pointOfSale;
    const [itemName, unitPrice] = this.profile.menu[0];
    const data = {
      id: randomUUID(),
      type: 'item_cancel',
      staffName: this.profile.staffNames[0],
      targetRef: `table:${(tables.find((table) => table.session) ?? tables[0]).id}`,
      occurredAt: new Date().toISOString(),
      amount: unitPrice,
      note: itemName,
    };
    this.agent.enqueueChanges([{ type: 'activity', data }]);
  }

  #advanceTo(time) {
    const changes = this.#pointOfSale.advanceTo(time);
    this.#installation.queuedUntil = time;
    if (changes.length > 0) this.agent.enqueueChanges(changes);
  }
}
