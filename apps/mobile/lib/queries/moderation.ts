import { moderationRoutes as routes, type DecisionInput } from '@rare/core/contract/moderation';
import type { LogEntry, NamedMember, ReportCase, Target } from '@rare/core/contract/moderation';
import type { ReportInput, Suspension, SuspensionInput } from '@rare/core/contract/moderation';
import { call } from '../api/call';
import { useApiList, useApiQuery, type ListResult } from './api-query';

const FIRST_PAGE = { query: {} };

export function useBlockedMembers(): ListResult<NamedMember> {
  return useApiList(routes.blocked, FIRST_PAGE);
}

export function useOwnSuspension(): Suspension | undefined {
  return useApiQuery(routes.standing, {}, { persist: false }).data?.suspension ?? undefined;
}

export function useSuspensionOf(id: string | null): Suspension | undefined {
  const input = { params: { id: id ?? '' } };
  return (
    useApiQuery(routes.suspensionOf, input, { enabled: id !== null }).data?.suspension ?? undefined
  );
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

/** False if this member had already reported it as it reads now. */
export async function sendReport(body: ReportInput): Promise<boolean> {
  return !(await call(routes.report, { body })).repeated;
}

export async function setBlocked(id: string, blocked: boolean): Promise<void> {
  await call(routes.block, { params: { id }, body: { blocked } });
}

export async function decide(body: DecisionInput): Promise<void> {
  await call(routes.decide, { body });
}

/** Gives how many posts and comments are visible again. */
export async function undoBurst(body: Target): Promise<number> {
  return (await call(routes.undoBurst, { body })).restored;
}

export async function setPinned(id: string, pinned: boolean): Promise<void> {
  await call(routes.pin, { params: { id }, body: { pinned } });
}

export async function suspendMember(id: string, body: SuspensionInput): Promise<void> {
  await call(routes.suspend, { params: { id }, body });
}

export async function liftSuspension(id: string): Promise<void> {
  await call(routes.lift, { params: { id } });
}
