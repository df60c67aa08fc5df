import { DAY_MS } from '@rare/core/rules/local-time';

/** Trials and their alerts count as new from this moment on. */
export const recentSince = (): string => new Date(Date.now() - 30 * DAY_MS).toISOString();
