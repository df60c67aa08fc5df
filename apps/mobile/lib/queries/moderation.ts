import { moderationRoutes as routes, type DecisionInput } from '@rare/core/contract/moderation';
import type { LogEntry, NamedMember, ReportCase, Target } from '@rare/core/contract/moderation';
import type { ReportInput, Suspension, SuspensionInput } from '@rare/core/contract/moderation';
import { call } from '../api/call';
import { discard, reload, useApiList, useApiQuery, type ListResult } from './api-query';
import { dropPosts } from './cached-posts';
import { WRITING_ROUTES } from './posts';

const FIRST_PAGE = { query: {} };

export function useBlockedMembers(): ListResult<NamedMember> {
  return useApiList(routes.blocked, FIRST_PAGE);
}

export function useOwnSuspension(): Suspension | undefined {
  return useApiQuery(routes.standing, {}, { persist: false }).data?.suspension ?? undefined;
}

export function useSuspensionOf(id: string): Suspension | undefined {
  return useApiQuery(routes.suspensionOf, { params: { id } }).data?.suspension ?? undefined;
}

export function useReportQueue(): ListResult<ReportCase> {
  return useApiList(routes.queue, FIRST_PAGE);
}

export function useSuspendedMembers(): ListResult<NamedMember & Suspension> {
  return useApiList(routes.suspended, FIRST_PAGE);
}

export function useModerationLog(): ListResult<LogEntry> {
  return useApiList(routes.log, FIRST_PAGE);
}

export async function sendReport(body: ReportInput): Promise<void> {
  await call(routes.report, { body });
  void reload(...WRITING_ROUTES);
}

export async function setBlocked(id: string, blocked: boolean): Promise<void> {
  await call(routes.block, { params: { id }, body: { blocked } });
  void discard(...WRITING_ROUTES);
  await reload(routes.blocked);
}

const ACTED_ON = [routes.queue, routes.log, routes.suspended, routes.suspensionOf];

async function afterAct(act: Promise<unknown>): Promise<void> {
  try {
    await act;
  } finally {
    // After a refusal too, so that the editor sees what has changed.
    void reload(...ACTED_ON, ...WRITING_ROUTES);
  }
}

export async function decide(body: DecisionInput): Promise<void> {
  await afterAct(call(routes.decide, { body }));
  if (body.action === 'remove' && body.targetType === 'post') await dropPosts([body.targetId]);
}

/** Gives how many posts and comments are visible again. */
export async function undoBurst(body: Target): Promise<number> {
  const undone = call(routes.undoBurst, { body });
  await afterAct(undone);
  return (await undone).restored;
}

export function setPinned(id: string, pinned: boolean): Promise<void> {
  return afterAct(call(routes.pin, { params: { id }, body: { pinned } }));
}

export function suspendMember(id: string, body: SuspensionInput): Promise<void> {
  return afterAct(call(routes.suspend, { params: { id }, body }));
}

export function liftSuspension(id: string): Promise<void> {
  return afterAct(call(routes.lift, { params: { id } }));
}
