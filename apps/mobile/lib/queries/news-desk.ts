import type { DeskCoverage, DeskSummary, Lead } from '@rare/core/contract/news-desk';
import type { DeskFilter, LeadStatus, NewsRevision } from '@rare/core/contract/news-desk';
import { newsDeskRoutes as desk } from '@rare/core/contract/news-desk';
import { newsReviewRoutes as review } from '@rare/core/contract/news-review';
import type { ReviewInput, ReviewStep, Team } from '@rare/core/contract/news-review';
import type { RouteInput, RouteReply } from '@rare/core/contract/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '../api/call';
import { refetchReply, useApiList, useApiQuery, type ListResult } from './api-query';

type Change = 'saveDraft' | 'publish' | 'unschedule' | 'correct' | 'retract';

export function useDeskSummaries(status: DeskFilter, q: string): ListResult<DeskSummary> {
  return useApiList(desk.list, { query: { status, q } }, { keepPrevious: q !== '' });
}

export function useDeskSummary(id: string): UseQueryResult<RouteReply<typeof desk.get>> {
  return useApiQuery(desk.get, { params: { id } });
}

export function refetchDeskSummary(id: string): Promise<DeskSummary> {
  return refetchReply(desk.get, { params: { id } });
}

export function useRevisions(id: string): ListResult<NewsRevision> {
  return useApiList(desk.revisions, { params: { id }, query: {} });
}

export function changeSummary<Name extends Change>(
  name: Name,
  input: RouteInput<(typeof desk)[Name]>,
): Promise<DeskSummary> {
  // Every change replies alike, and the signature has tied the input to its route.
  return call(desk[name] as typeof desk.unschedule, input as never);
}

export async function deleteDraft(id: string, version: number): Promise<void> {
  await call(desk.deleteDraft, { params: { id }, body: { version } });
}

export function useTeam(): UseQueryResult<Team> {
  return useApiQuery(review.team, {}, { staleTime: 0 });
}

export function refetchTeam(): Promise<Team> {
  return refetchReply(review.team, {});
}

export function useReviewSteps(id: string): ListResult<ReviewStep> {
  return useApiList(review.steps, { params: { id }, query: {} });
}

export function addReviewStep(id: string, body: ReviewInput): Promise<ReviewStep> {
  return call(review.addStep, { params: { id }, body });
}

export function useLeads(status: LeadStatus): ListResult<Lead> {
  return useApiList(desk.leads, { query: { status } });
}

export async function dismissLead(id: string, dismissed: boolean): Promise<void> {
  await call(desk.dismissLead, { params: { id }, body: { dismissed } });
}

export function startFromLead(id: string): Promise<DeskSummary> {
  return call(desk.startFromLead, { params: { id } });
}

export function useDeskCoverage(): UseQueryResult<DeskCoverage> {
  return useApiQuery(desk.coverage, {});
}

export function refetchDeskCoverage(): Promise<DeskCoverage> {
  return refetchReply(desk.coverage, {});
}

export async function switchNews(id: string, newsEnabled: boolean): Promise<void> {
  await call(desk.setEnabled, { params: { id }, body: { newsEnabled } });
}
