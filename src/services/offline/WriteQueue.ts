import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, NO_RESPONSE } from '@/services/api/ApiError';
import { reportError } from '@/services/crashReporting';
import type { DraftStore } from './DraftStore';
import { getStorageKeys } from './storageKeys';
import type { NewWrite, QueuedWrite, QueueState, RefusedWrite, WriteOutcome } from './writeTypes';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface WriteQueueOptions {
  userId: string;
  drafts: DraftStore;
  isOnline(): boolean;
  sendWrite(write: QueuedWrite): Promise<unknown>;
  /** Awaited before an answered write leaves the queue, so that "pending" gives way to fresh data. */
  refreshQueries(): Promise<unknown>;
}

type ResponseListener = (write: QueuedWrite, outcome: WriteOutcome) => void;

/** One user's writes, persisted until the server has accepted or refused each of them. */
export class WriteQueue {
  readonly state: StoreApi<QueueState>;
  /** Callers that await the first attempt of their write, by write id. */
  private readonly waiters = new Map<string, (outcome: WriteOutcome) => void>();
  private readonly listeners = new Set<ResponseListener>();
  private activeDrain?: Promise<void>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isStopped = false;

  private constructor(
    private readonly options: WriteQueueOptions,
    initialState: QueueState,
  ) {
    this.state = createStore(() => initialState);
  }

  static async open(options: WriteQueueOptions): Promise<WriteQueue> {
    const json = await AsyncStorage.getItem(getStorageKeys(options.userId).queue);
    return new WriteQueue(options, json ? JSON.parse(json) : { pending: [], refused: [] });
  }

  /** Persists the write, then resolves with the response, or with `queued` if none can be had now. */
  async enqueue(newWrite: NewWrite): Promise<WriteOutcome> {
    const write = { ...newWrite, id: randomUUID(), createdAt: new Date().toISOString() };
    const isReplaced = (other: QueuedWrite) =>
      write.isAutosave &&
      other.isAutosave &&
      other.endpoint === write.endpoint &&
      other.recordKey === write.recordKey;

    const outcome = new Promise<WriteOutcome>((resolve) => this.waiters.set(write.id, resolve));
    await this.update(({ pending }) => ({
      pending: [...pending.filter((other) => !isReplaced(other)), write],
    }));
    void this.drain();
    return outcome;
  }

  /** Keeps the write's `Idempotency-Key`, in case an earlier attempt did commit. */
  async retryRefused(id: string): Promise<void> {
    const refusedWrite = this.state.getState().refused.find((write) => write.id === id);
    if (!refusedWrite) return;
    const { error, ...write } = refusedWrite;
    await this.update(({ pending, refused }) => ({
      pending: [...pending, write],
      refused: refused.filter((other) => other !== refusedWrite),
    }));
    await this.removeRestoredDraft(write);
    await this.drain();
  }

  discard(id: string): Promise<void> {
    return this.update(({ pending, refused }) => ({
      pending: pending.filter((write) => write.id !== id),
      refused: refused.filter((write) => write.id !== id),
    }));
  }

  /** Reports each `sent` and `refused` outcome, including those of writes from before a restart. */
  addResponseListener(listener: ResponseListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Attempts each pending write once, and schedules another round if any remain. */
  drain(): Promise<void> {
    this.activeDrain ??= this.attemptPendingWrites().finally(() => {
      this.activeDrain = undefined;
      for (const id of this.waiters.keys()) this.resolveWaiter(id, { status: 'queued' });
      this.scheduleRetry();
    });
    return this.activeDrain;
  }

  /** Sends nothing more. Pending writes stay stored for their author's next sign-in. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async attemptPendingWrites(): Promise<void> {
    const blockedRecordKeys = new Set<string>();
    while (!this.isStopped && this.options.isOnline()) {
      const write = this.state
        .getState()
        .pending.find(({ recordKey }) => !blockedRecordKeys.has(recordKey));
      if (!write) return;
      try {
        const data = await this.options.sendWrite(write);
        await this.settle(write, { status: 'sent', data });
      } catch (error) {
        if (!(error instanceof ApiError)) {
          // A fault on the device, such as an unreadable photo, must not hold up other records.
          reportError(error);
          blockedRecordKeys.add(write.recordKey);
        } else if (error.status === NO_RESPONSE) {
          return;
        } else if (error.isRetryable) {
          blockedRecordKeys.add(write.recordKey);
        } else {
          if (error.status === 401) this.stop();
          await this.refuse(write, error);
        }
      }
    }
  }

  private async refuse(write: QueuedWrite, error: ApiError): Promise<void> {
    await this.restoreDraft(write);
    // A waiting caller shows the refusal itself, unless the session has ended and taken its screen away.
    const isShownByCaller = this.waiters.has(write.id) && !this.isStopped;
    const isListed = !isShownByCaller && !write.isAutosave;
    const refusedWrite = { ...write, error: { code: error.code, details: error.details } };
    await this.settle(write, { status: 'refused', error }, isListed ? refusedWrite : undefined);
  }

  /** Does nothing if there is newer input, in the draft store or in a later write. */
  private async restoreDraft({ id, draft }: QueuedWrite): Promise<void> {
    const { drafts } = this.options;
    if (!draft || drafts.get(draft.key) !== undefined) return;
    const { pending } = this.state.getState();
    if (pending.some((other) => other.id !== id && other.draft?.key === draft.key)) return;
    await drafts.save(draft.key, draft.value);
  }

  /** Undoes `restoreDraft`, unless the user has edited the draft since. */
  private async removeRestoredDraft({ draft }: QueuedWrite): Promise<void> {
    const { drafts } = this.options;
    if (draft && JSON.stringify(drafts.get(draft.key)) === JSON.stringify(draft.value))
      await drafts.remove(draft.key);
  }

  private async settle(
    write: QueuedWrite,
    outcome: WriteOutcome,
    refusedWrite?: RefusedWrite,
  ): Promise<void> {
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    this.resolveWaiter(write.id, outcome);
    for (const listener of this.listeners) listener(write, outcome);
    if (!write.isAutosave && !this.isStopped) await this.options.refreshQueries();
    // One update for both lists: a retry of a write that is still pending would be removed along with it.
    await this.update(({ pending, refused }) => ({
      pending: pending.filter(({ id }) => id !== write.id),
      refused: refusedWrite ? [...refused, refusedWrite] : refused,
    }));
  }

  private resolveWaiter(id: string, outcome: WriteOutcome): void {
    this.waiters.get(id)?.(outcome);
    this.waiters.delete(id);
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.isStopped || !this.options.isOnline() || this.state.getState().pending.length === 0)
      return;
    this.retryTimer = setTimeout(() => void this.drain(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private update(getChange: (state: QueueState) => Partial<QueueState>): Promise<void> {
    this.state.setState(getChange);
    return AsyncStorage.setItem(
      getStorageKeys(this.options.userId).queue,
      JSON.stringify(this.state.getState()),
    );
  }
}
