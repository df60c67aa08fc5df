import { guideRoutes } from '@rare/core/contract/guides';
import type { DiseaseIntroduction, DiseaseIntroductionInput } from '@rare/core/contract/guides';
import type { ListedIntroduction, OpenIntroduction, Starters } from '@rare/core/contract/guides';
import type { Page } from '@rare/core/contract/page';
import { DAY_MS } from '@rare/core/rules/local-time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../account/session';
import { call } from '../api/call';
import { refetchReply, useApiQuery } from './api-query';

const NONE: Starters = { symptoms: [], measurements: [] };

/** Those of the member's diseases. There are none until the device has fetched them once. */
export function useStarters(): Starters & { onTheirWay: boolean } {
  // Records can be kept on a session that has run out, so this does not need a member.
  const diseaseId = useSession(({ profile }) => profile?.diseaseIds) ?? [];
  const { data, isLoading, isFetched } = useApiQuery(
    guideRoutes.starters,
    { query: { diseaseId } },
    { enabled: diseaseId.length > 0, staleTime: DAY_MS },
  );
  return { ...(data ?? NONE), onTheirWay: isLoading && !isFetched };
}

export function useDiseaseIntroduction(
  id: string,
): UseQueryResult<{ introduction: DiseaseIntroduction | null }> {
  return useApiQuery(guideRoutes.introduction, { params: { id } });
}

export function useIntroductionDesk(): UseQueryResult<Page<ListedIntroduction>> {
  return useApiQuery(guideRoutes.desk, {});
}

export function useOpenIntroduction(id: string): UseQueryResult<OpenIntroduction> {
  return useApiQuery(guideRoutes.open, { params: { id } });
}

export function refetchOpenIntroduction({ disease }: OpenIntroduction): Promise<OpenIntroduction> {
  return refetchReply(guideRoutes.open, { params: { id: disease.id } });
}

export async function saveDiseaseIntroduction(
  id: string,
  body: DiseaseIntroductionInput,
): Promise<void> {
  await call(guideRoutes.save, { params: { id }, body });
}
