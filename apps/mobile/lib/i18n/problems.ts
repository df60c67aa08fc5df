import { ApiError } from '@rare/core/contract/errors';
import { useEffect } from 'react';
import { create } from 'zustand';
import { problemText } from '../../locales/problems';
import { currentLanguage, wordCode } from './text';

const useCodesLoaded = create(() => false);

/**
 * The features' codes are kept out of the first download. The API's transport waits for them before
 * it passes on a refusal, and `useWordIssue` fetches them for what is refused on the device.
 */
export async function loadCodeWords(): Promise<void> {
  try {
    await import('../../locales/codes');
    useCodesLoaded.setState(true);
  } catch {
    // The refusal matters more than its words, and the next one tries again.
  }
}

function wordIssue(issue: string): string {
  const [code, limit = ''] = issue.split(':');
  return (
    wordCode(`issue.${code}`, { limit, count: Number(limit) }) ??
    wordCode(`error.${code}`) ??
    problemText.in(currentLanguage())('issue.invalid')
  );
}

/** Gives what to show beside a field for its issue code, such as `too_long:20`. */
export function useWordIssue(needed = true): (issue: string) => string {
  useCodesLoaded();
  useEffect(() => {
    if (needed) void loadCodeWords();
  }, [needed]);
  return wordIssue;
}

/** What to tell the member about anything that was thrown. */
export function wordError(error: unknown): string {
  const unknown = problemText.in(currentLanguage())('error.unknown');
  if (!(error instanceof ApiError)) return unknown;
  // Away from a form there is no field to show an issue beside, and the issue is the cause.
  const [issue] = error.code === 'invalid_input' ? Object.values(error.fields ?? {}) : [];
  if (issue && issue !== 'invalid') return wordIssue(issue);
  return wordCode(`error.${error.code}`) ?? unknown;
}
