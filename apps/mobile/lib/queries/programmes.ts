import { applicationRoutes } from '@rare/core/contract/applications';
import { programmeRoutes } from '@rare/core/contract/programmes';
import type {
  Application,
  applicationInput,
  ApplicationStatus,
} from '@rare/core/contract/applications';
import type { decisionInput, newApplication } from '@rare/core/contract/applications';
import type { newProgramme } from '@rare/core/contract/programmes';
import type { Programme, programmeInput, ProgrammeSummary } from '@rare/core/contract/programmes';
import type { ReceivedApplication, SentApplication } from '@rare/core/contract/applications';
import type { UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { call } from '../api/call';
import { shareCsv } from '../files/share-csv';
import { currentLanguage } from '../i18n/text';
import { refetchReply, useApiList, useApiQuery, type ListResult } from './api-query';

export function useProgrammes(id: string, enabled: boolean): ListResult<ProgrammeSummary> {
  return useApiList(programmeRoutes.list, { params: { id }, query: {} }, { enabled });
}

export function useProgramme(id: string): UseQueryResult<Programme> {
  return useApiQuery(programmeRoutes.get, { params: { id } });
}

export function refetchProgramme({ id }: { id: string }): Promise<Programme> {
  return refetchReply(programmeRoutes.get, { params: { id } });
}

export function useMyApplications(): ListResult<SentApplication> {
  return useApiList(applicationRoutes.mine, { query: {} });
}

/** Other people's applications are never kept on a manager's device. */
export function useReceivedApplications(
  id: string,
  status: ApplicationStatus | undefined,
): ListResult<ReceivedApplication> {
  const input = { params: { id }, query: { status } };
  return useApiList(applicationRoutes.received, input, { persist: false });
}

export function publishProgramme(
  id: string,
  body: z.output<typeof newProgramme>,
): Promise<Programme> {
  return call(programmeRoutes.publish, { params: { id }, body });
}

export function editProgramme(id: string, body: z.output<typeof programmeInput>): Promise<unknown> {
  return call(programmeRoutes.edit, { params: { id }, body });
}

export async function removeProgramme(id: string): Promise<void> {
  await call(programmeRoutes.remove, { params: { id } });
}

export function apply(id: string, body: z.output<typeof newApplication>): Promise<unknown> {
  return call(applicationRoutes.apply, { params: { id }, body });
}

export function editApplication(
  id: string,
  body: z.output<typeof applicationInput>,
): Promise<unknown> {
  return call(applicationRoutes.edit, { params: { id }, body });
}

export function agreeToManagers(id: string): Promise<unknown> {
  return call(applicationRoutes.agree, { params: { id } });
}

export function withdrawApplication(id: string): Promise<unknown> {
  return call(applicationRoutes.withdraw, { params: { id } });
}

export function decide(id: string, body: z.output<typeof decisionInput>): Promise<Application> {
  return call(applicationRoutes.decide, { params: { id }, body });
}

export async function exportApplications(id: string): Promise<void> {
  const input = { params: { id }, query: { language: currentLanguage() } };
  await shareCsv('applications.csv', await call(applicationRoutes.csv, input));
}
