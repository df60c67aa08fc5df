import { errors } from '@rare/core/contract/errors';
import { day } from '@rare/core/contract/fields';
import { MAX_SHARED_SYMPTOMS, newShare, shareRangeIssue } from '@rare/core/contract/shares';
import type { NewShare, OwnShare, SharedLog } from '@rare/core/contract/shares';
import { check, validated } from '@rare/core/contract/validate';
import { dayOf } from '@rare/core/rules/local-time';
import { lastDays, type DayRange } from '@rare/core/rules/symptoms/pattern';
import type { UseQueryResult } from '@tanstack/react-query';
import * as z from 'zod';
import { useNow } from '../../lib/clock';
import { useForm, type Form } from '../../lib/forms/use-form';
import { createShare } from '../../lib/queries/shares';
import { useActivePersonId } from '../../lib/records/people';
import { useShareFigures, type ShareFigures } from '../../lib/records/share-figures';
import { useIsCatchingUp } from '../../lib/sync/status';

interface Choices {
  /** Left out until chosen, when it is whoever Records is showing. */
  personId?: string | null;
  /** The last so many days, or null for `fromDate` to `toDate`. */
  span: number | null;
  fromDate: string;
  toDate: string;
  includes: SharedLog[];
  /** Left out until chosen, when it is all of them. */
  symptomNames?: string[];
}

export interface ShareForm {
  form: Form<Choices>;
  personId: string | null;
  figures: UseQueryResult<ShareFigures | null>;
  /** What the preview shows, and exactly what is sent. Null when there is nothing to share. */
  share: NewShare | null;
  /** What is wrong with the dates, as issue codes. */
  rangeIssues?: Record<string, string>;
}

function rangeIssuesOf({ from, to }: DayRange, today: string): ShareForm['rangeIssues'] {
  const { fields } = check(z.object({ fromDate: day, toDate: day }), {
    fromDate: from,
    toDate: to,
  });
  const issue = to > today ? 'in_future' : shareRangeIssue(from, to);
  return fields ?? (issue ? { toDate: issue } : undefined);
}

/** A log with nothing in these days is left out, so others never see an empty chart. */
function shareOf(choices: Choices, range: DayRange, figures: ShareFigures): NewShare | null {
  const symptoms = figures.symptoms
    .filter(({ name }) => choices.symptomNames?.includes(name) ?? true)
    .slice(0, MAX_SHARED_SYMPTOMS);
  const offered = { symptoms, adherence: figures.adherence };
  const includes = choices.includes.filter((log) => offered[log].length > 0);
  if (includes.length === 0) return null;
  const snapshot = Object.fromEntries(includes.map((log) => [log, offered[log]]));
  return { fromDate: range.from, toDate: range.to, includes, snapshot };
}

export function useShareForm(onCreated: (share: OwnShare) => void): ShareForm {
  const today = dayOf(useNow());
  const activePersonId = useActivePersonId();
  const behind = useIsCatchingUp();
  const form = useForm<Choices, z.ZodUnknown>({
    schema: z.unknown(),
    initialValues: {
      span: 30,
      fromDate: lastDays(30, today).from,
      toDate: today,
      includes: ['symptoms', 'adherence'],
    },
    onSubmit: (_input, _values, { id }): Promise<void> => submit(id),
  });

  const { personId = activePersonId, span, fromDate, toDate } = form.values;
  const range = span === null ? { from: fromDate, to: toDate } : lastDays(span, today);
  const rangeIssues = rangeIssuesOf(range, today);
  const figures = useShareFigures(personId, rangeIssues ? null : range);
  const share = figures.data ? shareOf(form.values, range, figures.data) : null;

  async function submit(id: string): Promise<void> {
    if (rangeIssues) throw errors.invalid_input(rangeIssues);
    // Doses that have not arrived yet would be published as missed.
    if (behind) throw errors.invalid_input({ includes: 'records_arriving' });
    if (!share) throw errors.invalid_input({ includes: 'nothing_to_share' });
    onCreated(await createShare(validated(newShare, { ...share, id })));
  }

  return { form, personId, figures, share, rangeIssues };
}
