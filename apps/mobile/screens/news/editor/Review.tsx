import {
  reviewInput,
  type ReviewAction,
  type ReviewStep,
  type Team,
} from '@rare/core/contract/news-review';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { addReviewStep, useReviewSteps, useTeam } from '../../../lib/queries/news-desk';
import { newsReviewText } from '../../../locales/news-review';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Column, Inline } from '../../common/basics/layout';
import { LinkedText } from '../../common/basics/LinkedText';
import { Text } from '../../common/basics/Text';
import { Chips } from '../../common/forms/Chips';
import { FieldError } from '../../common/forms/Field';
import { TextField } from '../../common/forms/TextField';
import { Loaded } from '../../common/loading/states';
import { ShowMore } from '../../frames/ListScreen';
import { useStepNames } from '../desk-marks';
import type { OpenSummary } from './use-summary';

interface Props {
  summary: OpenSummary;
  /** The form holds text that the server lacks, which nobody can be asked about or approve. */
  unsaved: boolean;
}

type Values = { action: ReviewAction; reviewerId: string | null; note: string };

const isMain = (action: ReviewAction): boolean => action === 'requested' || action === 'approved';

/** The steps that this editor can take now. */
function actionsFor(
  { stored }: OpenSummary,
  { colleagues }: Team,
  editorId?: string,
): ReviewAction[] {
  const { review, status } = stored;
  if (review?.state === 'waiting')
    return review.editorId === editorId
      ? ['commented', 'cancelled']
      : ['approved', 'returned', 'commented'];
  const unpublished = status === 'draft' || status === 'scheduled';
  const canAsk = unpublished && colleagues.length > 0 && review?.state !== 'approved';
  return canAsk ? ['requested', 'commented'] : ['commented'];
}

function StepForm({ summary, unsaved, team }: Props & { team: Team }): ReactElement {
  const t = useText(newsReviewText);
  const namesIn = useStepNames();
  const { id: newsId, review, status } = summary.stored;
  const actions = actionsFor(summary, team, useMember()?.id);
  const [first, second] = team.colleagues;
  const initialValues: Values = {
    action: 'commented',
    reviewerId: first && !second ? first.id : null,
    note: '',
  };
  const form = useForm({
    schema: reviewInput,
    initialValues,
    draft: `news-review:${newsId}`,
    async onSubmit(input, _values, { id }) {
      await summary.decide(async (version) => {
        const step = await addReviewStep(newsId, { ...input, id, version });
        toast(t(`did.${step.action}`, namesIn(step)));
        return summary.refetch();
      });
      form.reset();
    },
  });
  const take = (action: ReviewAction): Promise<void> => {
    form.set({ action });
    return form.submit();
  };
  const buttonFor = (action: ReviewAction) => ({
    label: t(`do.${action}`),
    disabled: form.submitting || (unsaved && isMain(action)),
    onPress: () => take(action),
  });
  const colleagues = team.colleagues.map(({ id, nickname }) => ({ value: id, label: nickname }));
  return (
    <Card kind="hero">
      <Column gap="none">
        <Text variant="section" role="heading" aria-level={2}>
          {review ? t(`state.${review.state}`, namesIn(review)) : t('none')}
        </Text>
        {!review && status === 'draft' && (
          <Text variant="caption">{t(first ? 'optional' : 'alone')}</Text>
        )}
      </Column>
      {actions.includes('requested') && (
        <Chips<string | null>
          label={t('reviewer')}
          options={colleagues}
          {...form.field('reviewerId')}
        />
      )}
      <TextField multiline label={t('note')} hint={t('noteHint')} {...form.field('note')} />
      {unsaved && actions.some(isMain) && <Banner kind="warning" message={t('unsaved')} />}
      <FieldError error={form.problem} />
      {actions.filter(isMain).map((action) => (
        <Button key={action} {...buttonFor(action)} />
      ))}
      <Inline wrap>
        {actions
          .filter((action) => !isMain(action))
          .map((action) => (
            <Button key={action} grow small kind="outline" {...buttonFor(action)} />
          ))}
      </Inline>
    </Card>
  );
}

function Step({ step }: { step: ReviewStep }): ReactElement {
  const t = useText(newsReviewText);
  const formats = useFormats();
  const names = useStepNames()(step);
  return (
    <Card>
      <Column gap="none">
        <Text bold>{t(`did.${step.action}`, names)}</Text>
        <Text variant="caption">{dotted(names.editor, formats.dayAndTime(step.createdAt))}</Text>
      </Column>
      {step.note !== '' && <LinkedText>{step.note}</LinkedText>}
    </Card>
  );
}

/** Where a summary's review stands, the next step, and all that editors have said. */
export function Review(props: Props): ReactElement {
  const steps = useReviewSteps(props.summary.stored.id);
  return (
    <>
      <Loaded query={useTeam()}>{(team) => <StepForm {...props} team={team} />}</Loaded>
      <Loaded query={steps}>
        {(items) => items.map((step) => <Step key={step.id} step={step} />)}
      </Loaded>
      <ShowMore query={steps} />
    </>
  );
}
