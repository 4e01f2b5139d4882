import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { ApiError, createApiClient, createPhotoForm } from '../harness/apiClient.mjs';

const MAX_BATCH_SIZE = 500;
/** A server may reset the connection of an oversized request, so a 413 cannot be relied on. */
const MAX_BATCH_BYTES = 1_000_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * The sync agent that docs/shop-integration.md describes.
 *
 * `state` is what must survive a restart: `sequence`, the `queue` of changes, and `batchSize`, the
 * number of changes at the head of the queue that were sent under `sequence` without an answer.
 *
 * Events: `save` (store `state` before returning), `rejection` and `failure`.
 */
export class Agent extends EventEmitter {
  #api;
  #getRetainedChanges;
  #getShopTime;
  #maxBatchSize = MAX_BATCH_SIZE;
  #connection = null;

  constructor({
    serverUrl,
    agentKey,
    state = { sequence: 1, batchSize: 0, queue: [] },
    getRetainedChanges = () => [],
    getShopTime = () => new Date(),
  }) {
    super();
    this.state = state;
    this.#api = createApiClient(`${serverUrl}/v1/agent`, agentKey);
    this.#getRetainedChanges = getRetainedChanges;
    this.#getShopTime = getShopTime;
  }

  get isConnected() {
    return this.#connection !== null;
  }

  enqueueChanges(changes) {
    this.state.queue = this.state.queue.concat(changes);
    this.emit('save');
    this.emit('enqueue');
  }

  /** Starts the loop that sends the queue and the heartbeats. */
  connect() {
    if (this.isConnected) return;
    const controller = new AbortController();
    this.#connection = { controller, finished: this.#runLoop(controller.signal) };
  }

  /** Stops the loop. Changes still enter the queue. */
  async disconnect() {
    const connection = this.#connection;
    this.#connection = null;
    connection?.controller.abort();
    await connection?.finished;
  }

  /** Sends `changes` and the rest of the queue without the loop. Throws on the first failure. */
  async sendChanges(changes) {
    this.enqueueChanges(changes);
    while (this.state.queue.length > 0) await this.sendNextBatch();
  }

  async sendNextBatch(signal) {
    const { state } = this;
    // The size is stored first, because a retry must repeat exactly these changes.
    state.batchSize ||= countFittingChanges(state.queue.slice(0, this.#maxBatchSize));
    this.emit('save');
    const changes = state.queue.slice(0, state.batchSize);
    const body = { ...this.#getStatus(state.batchSize), sequence: state.sequence, changes };

    try {
      const response = await this.#api.post('/sync', body, { signal });
      state.queue = state.queue.slice(changes.length);
      state.sequence = response.nextSequence;
      this.#maxBatchSize = MAX_BATCH_SIZE;
      for (const rejection of response.rejectedChanges) {
        this.emit('rejection', { ...rejection, change: changes[rejection.index] });
      }
    } catch (error) {
      if (error.body?.code === 'sequence_conflict') this.#adoptSequence(error.body.nextSequence);
      else if (error.status === 413) this.#reduceBatch(changes, error.body);
      else throw error;
    }
    state.batchSize = 0;
    this.emit('save');
  }

  /** Returns the sequence that the server expects next. */
  async sendHeartbeat(signal) {
    const { nextSequence } = await this.#api.post('/heartbeat', this.#getStatus(0), { signal });
    return nextSequence;
  }

  createPairingCode() {
    return this.#api.post('/pairing-codes');
  }

  uploadShopPhoto(image) {
    return this.#api.put('/shop/photo', createPhotoForm(image));
  }

  uploadMemberPhoto(memberId, image) {
    return this.#api.put(`/members/${memberId}/photo`, createPhotoForm(image));
  }

  #getStatus(sentChangeCount) {
    return {
      sentAt: this.#getShopTime().toISOString(),
      pendingChangeCount: this.state.queue.length - sentChangeCount,
    };
  }

  #adoptSequence(nextSequence) {
    const isServerRestored = nextSequence < this.state.sequence;
    if (isServerRestored) this.state.queue = this.#getRetainedChanges().concat(this.state.queue);
    this.state.sequence = nextSequence;
    this.state.batchSize = 0;
    this.emit('save');
  }

  #reduceBatch(changes, errorBody) {
    if (changes.length > 1) {
      this.#maxBatchSize = Math.ceil(changes.length / 2);
    } else {
      this.state.queue = this.state.queue.slice(1);
      this.emit('rejection', { ...errorBody, change: changes[0] });
    }
  }

  async #runLoop(signal) {
    let retryDelayMs = MIN_RETRY_DELAY_MS;
    while (!signal.aborted) {
      try {
        if (this.state.queue.length > 0) await this.sendNextBatch(signal);
        else this.#adoptSequence(await this.sendHeartbeat(signal));
        retryDelayMs = MIN_RETRY_DELAY_MS;
        if (this.state.queue.length === 0) await this.#waitForChanges(signal);
      } catch (error) {
        if (signal.aborted) return;
        if (!(error instanceof ApiError)) throw error;
        this.emit('failure', error);
        await waitUnlessAborted(retryDelayMs * (0.5 + Math.random() / 2), signal);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    }
  }

  /** Returns when a change is queued or a heartbeat is due. */
  async #waitForChanges(signal) {
    const controller = new AbortController();
    await Promise.race([
      once(this, 'enqueue', { signal: controller.signal }),
      waitUnlessAborted(HEARTBEAT_INTERVAL_MS, AbortSignal.any([signal, controller.signal])),
    ]);
    controller.abort();
  }
}

/** Counts the leading `changes` that fit in `MAX_BATCH_BYTES`. The first one always does. */
function countFittingChanges(changes) {
  let byteCount = 0;
  const overflowIndex = changes.findIndex((change) => {
    byteCount += Buffer.byteLength(JSON.stringify(change));
    return byteCount > MAX_BATCH_BYTES;
  });
  return overflowIndex < 0 ? changes.length : Math.max(overflowIndex, 1);
}

function waitUnlessAborted(durationMs, signal) {
  return delay(durationMs, undefined, { signal }).catch(() => {});
}
