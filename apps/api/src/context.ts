import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { Config } from './config/env';
import type { Database } from './db/database';
import type { Driver } from './db/driver';
import type { Module } from './module';
import type { Realtime } from './services/realtime';

/** Everything that a service depends on. It is each service function's first argument. */
export interface Context extends Database {
  config: Config;
  driver: Driver;
  log: Logger;
  tokenKey: KeyObject;
  realtime: Realtime;
  modules: readonly Module[];
  /** The only clock. */
  now(): Date;
}

/** Who is asking. */
export interface Viewer {
  id: string;
  sessionId: string;
  role: 'member' | 'editor';
  /** Has consented, and chosen diseases and a nickname. */
  onboarded: boolean;
  diseaseIds: string[];
}

/** Builds a thing (a cache, a prepared query, a provider) once for each context, on first use. */
export function perContext<T extends object>(build: (ctx: Context) => T): (ctx: Context) => T {
  const built = new WeakMap<Context, T>();
  return (ctx) => {
    const value = built.get(ctx) ?? build(ctx);
    built.set(ctx, value);
    return value;
  };
}

/** The clock's time as an ISO string, optionally some milliseconds away. */
export function isoNow(ctx: Context, offsetMs = 0): string {
  return new Date(ctx.now().getTime() + offsetMs).toISOString();
}
