import type { Language, User } from '@plotling/contract';
import type { FastifyBaseLogger } from 'fastify';
import type PgBoss from 'pg-boss';
import type { EntityManager } from 'typeorm';
import type { Adapters } from './adapters/adapters';
import type { RequestQueues } from './request-queues';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

/** The first parameter of every service function. */
export interface AppContext {
  settings: Settings;
  adapters: Adapters;
  clock: Clock;
  logger: FastifyBaseLogger;
  jobQueue: PgBoss;
  requestQueues: RequestQueues;
  /** Set by `addCloseSignal`. It aborts once nobody waits for the result. */
  closeSignal?: AbortSignal;
  /** Inside `runInTransaction`, this is the transaction's manager. */
  database: EntityManager;
}

/** The signed-in user of a request. */
export interface Actor {
  sessionId: string;
  userId: string;
  gardenId: string | null;
  language: Language;
  timeZone: string;
  role: User['role'];
}
