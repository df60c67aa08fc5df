import { surveyRoutes } from '@rare/core/contract/surveys';
import type { newSurvey, OwnResponse, Survey, surveyInput } from '@rare/core/contract/surveys';
import type { responseInput, SurveyResults, SurveySummary } from '@rare/core/contract/surveys';
import type { SurveyConsent } from '@rare/core/contract/surveys';
import type { UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { call } from '../api/call';
import { shareCsv } from '../files/share-csv';
import { currentLanguage } from '../i18n/text';
import { refetchReply, useApiList, useApiQuery, type ListResult } from './api-query';

export function useSurveys(associationId: string, enabled: boolean): ListResult<SurveySummary> {
  return useApiList(surveyRoutes.list, { params: { id: associationId }, query: {} }, { enabled });
}

export function useSurvey(id: string): UseQueryResult<Survey> {
  return useApiQuery(surveyRoutes.get, { params: { id } });
}

export function refetchSurvey({ id }: { id: string }): Promise<Survey> {
  return refetchReply(surveyRoutes.get, { params: { id } });
}

export function useMyResponse(id: string): UseQueryResult<OwnResponse> {
  return useApiQuery(surveyRoutes.myResponse, { params: { id } });
}

export function useSurveyConsents(): ListResult<SurveyConsent> {
  return useApiList(surveyRoutes.myConsents, { query: {} });
}

export function useSurveyResults(id: string): UseQueryResult<SurveyResults> {
  return useApiQuery(surveyRoutes.results, { params: { id } });
}

export function createSurvey(id: string, body: z.output<typeof newSurvey>): Promise<Survey> {
  return call(surveyRoutes.create, { params: { id }, body });
}

export function editSurvey(id: string, body: z.output<typeof surveyInput>): Promise<Survey> {
  return call(surveyRoutes.edit, { params: { id }, body });
}

export type SurveyStep = 'publish' | 'close' | 'remind' | 'publishResults';

export async function takeSurveyStep({ id, version }: Survey, step: SurveyStep): Promise<void> {
  const params = { id };
  if (step === 'publish') await call(surveyRoutes.publish, { params, body: { version } });
  else await call(surveyRoutes[step], { params });
}

export async function removeSurvey(id: string): Promise<void> {
  await call(surveyRoutes.remove, { params: { id } });
}

export async function submitAnswers(
  id: string,
  body: z.output<typeof responseInput>,
): Promise<void> {
  await call(surveyRoutes.respond, { params: { id }, body });
}

export async function exportResults(id: string): Promise<void> {
  const input = { params: { id }, query: { language: currentLanguage() } };
  await shareCsv('survey-results.csv', await call(surveyRoutes.resultsCsv, input));
}
