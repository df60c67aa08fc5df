import type { Page } from '@rare/core/contract/page';
import {
  trialRoutes,
  type Country,
  type Trial,
  type TrialInput,
  type TrialSummary,
} from '@rare/core/contract/trials';
import type { ConditionLink, trialFilter, UnlinkedCondition } from '@rare/core/contract/trials';
import type { UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { call } from '../api/call';
import { refetchReply, useApiList, useApiQuery, type ListResult } from './api-query';

export type TrialFilter = z.input<typeof trialFilter>;

export function useTrials(filter: TrialFilter): ListResult<TrialSummary> {
  return useApiList(trialRoutes.list, { query: filter }, { keepPrevious: true });
}

export function useTrial(id: string): UseQueryResult<Trial> {
  return useApiQuery(trialRoutes.get, { params: { id } });
}

export function refetchTrial({ id }: { id: string }): Promise<Trial> {
  return refetchReply(trialRoutes.get, { params: { id } });
}

export function useCountryList(): UseQueryResult<Page<Country>> {
  return useApiQuery(trialRoutes.countries, {}, { staleTime: 600_000 });
}

export async function setFollowingTrial(id: string, following: boolean): Promise<void> {
  await call(trialRoutes.follow, { params: { id }, body: { following } });
}

/** Version 0 adds it. */
export function saveTrial(id: string, version: number, input: TrialInput): Promise<Trial> {
  return version > 0
    ? call(trialRoutes.update, { params: { id }, body: { ...input, version } })
    : call(trialRoutes.create, { body: { ...input, id } });
}

export async function deleteTrial({ id, version }: Trial): Promise<void> {
  await call(trialRoutes.remove, { params: { id }, body: { version } });
}

export function useUnlinkedConditions(q: string): ListResult<UnlinkedCondition> {
  return useApiList(trialRoutes.unlinked, { query: { q, limit: 100 } }, { keepPrevious: true });
}

export async function linkCondition(name: string, diseaseId: string): Promise<void> {
  await call(trialRoutes.link, { body: { name, diseaseId } });
}

export function useConditionLinks(q: string): ListResult<ConditionLink> {
  return useApiList(trialRoutes.links, { query: { q } }, { keepPrevious: true });
}

export async function unlinkCondition({ id, disease }: ConditionLink): Promise<void> {
  await call(trialRoutes.unlink, { body: { id, diseaseId: disease.id } });
}
