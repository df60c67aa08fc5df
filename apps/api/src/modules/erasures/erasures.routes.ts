import { HOUR_MS } from '@rare/core/rules/local-time';
import type { Module } from '../../module';
import { journalChanges } from '../../services/journal';
import { installTriggers } from './triggers';

export const erasuresModule: Module = {
  name: 'erasures',
  handlers: [],
  prepare: installTriggers,
  // Requests journal their own changes. This is for those of tasks, and of a process that was killed.
  chores: [{ name: 'journal-changes', everyMs: HOUR_MS, run: journalChanges }],
};
