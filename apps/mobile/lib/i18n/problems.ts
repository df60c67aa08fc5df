import { ApiError } from '@rare/core/contract/errors';
import { problemText } from '../../locales/problems';
import { currentLanguage, wordCode } from './text';

/** What to tell the member about anything that was thrown. */
export function wordError(error: unknown): string {
  const known = error instanceof ApiError ? wordCode(`error.${error.code}`) : undefined;
  return known ?? problemText.in(currentLanguage())('error.unknown');
}

/** What to show beside a field for its issue code, such as `too_long:20`. */
export function wordIssue(issue: string): string {
  const [code, limit = ''] = issue.split(':');
  return (
    wordCode(`issue.${code}`, { limit, count: Number(limit) }) ??
    wordCode(`error.${code}`) ??
    problemText.in(currentLanguage())('issue.invalid')
  );
}
