import { ApiError } from './api-error';

interface FairQueueOptions {
  name: string;
  concurrency: number;
  concurrencyPerUser?: number;
  maxWaitingCount: number;
}

export interface SlotRequest {
  userId: string;
  /** Waits until no other kind of request is waiting. */
  isLowPriority?: boolean;
  /** Cancels the wait. */
  signal?: AbortSignal;
}

interface QueueEntry extends SlotRequest {
  /** Each user has at most one entry in a round, and lower rounds start first. */
  round: number;
  start(): void;
  reject(reason: unknown): void;
}

/** Limits concurrent work in this process, and serves users round-robin. */
export class FairQueue {
  /** In starting order. */
  private waiting: QueueEntry[] = [];
  private readonly running = new Set<QueueEntry>();

  constructor(private readonly options: FairQueueOptions) {}

  get waitingCount(): number {
    return this.waiting.length;
  }

  async runTask<Result>(request: SlotRequest, task: () => Promise<Result>): Promise<Result> {
    const releaseSlot = await this.acquireSlot(request);
    try {
      return await task();
    } finally {
      releaseSlot();
    }
  }

  /** Resolves to the function that releases the slot. Rejects with `serverBusy` or `signal.reason`. */
  acquireSlot({ userId, isLowPriority = false, signal }: SlotRequest): Promise<() => void> {
    return new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      const entry: QueueEntry = {
        userId,
        isLowPriority,
        round: this.getNextRound({ userId, isLowPriority }),
        start: () => resolve(() => this.releaseSlot(entry)),
        reject,
      };
      signal?.addEventListener('abort', () => this.rejectEntry(entry, signal.reason));
      this.waiting = [...this.waiting, entry].sort(compareEntries);
      this.startEntries();
      if (this.waiting.length > this.options.maxWaitingCount) this.rejectLastEntry();
    });
  }

  private getNextRound({ userId, isLowPriority }: SlotRequest): number {
    const hasSamePriority = (entry: QueueEntry) => entry.isLowPriority === isLowPriority;
    const currentRound = this.waiting.find(hasSamePriority)?.round ?? 0;
    const ownRounds = [...this.running, ...this.waiting]
      .filter((entry) => entry.userId === userId && hasSamePriority(entry))
      .map((entry) => entry.round);
    return Math.max(currentRound, Math.max(...ownRounds) + 1);
  }

  private startEntries(): void {
    const { concurrency, concurrencyPerUser = concurrency } = this.options;
    for (const entry of this.waiting) {
      if (this.running.size >= concurrency) break;
      const ownEntries = [...this.running].filter(({ userId }) => userId === entry.userId);
      if (ownEntries.length >= concurrencyPerUser) continue;
      this.running.add(entry);
      entry.start();
    }
    this.waiting = this.waiting.filter((entry) => !this.running.has(entry));
  }

  private releaseSlot(entry: QueueEntry): void {
    this.running.delete(entry);
    this.startEntries();
  }

  /** The last entry belongs to the user with the longest backlog, so nobody can crowd out others. */
  private rejectLastEntry(): void {
    const { name, maxWaitingCount } = this.options;
    const message = `the ${name} queue is full: ${maxWaitingCount} requests are waiting`;
    this.waiting.pop()?.reject(new ApiError('serverBusy', message));
  }

  /** Has no effect on an entry that has started. */
  private rejectEntry(entry: QueueEntry, reason: unknown): void {
    this.waiting = this.waiting.filter((other) => other !== entry);
    entry.reject(reason);
  }
}

function compareEntries(first: QueueEntry, second: QueueEntry): number {
  return Number(first.isLowPriority) - Number(second.isLowPriority) || first.round - second.round;
}
