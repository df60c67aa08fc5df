import { correctionInput, publishInput } from '@rare/core/contract/news-content';
import type { DeskSummary, Lead } from '@rare/core/contract/news-desk';
import { useEffect, useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { isSameOnceSaved } from '../../../lib/forms/edits';
import { editing } from '../../../lib/forms/options';
import { useForm, type Form } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useWordIssue } from '../../../lib/i18n/problems';
import { useText, type KeyOf } from '../../../lib/i18n/text';
import { changeSummary } from '../../../lib/queries/news-desk';
import { commonText } from '../../../locales/common';
import { newsDeskText } from '../../../locales/news-desk';
import { newsReviewText } from '../../../locales/news-review';
import { Banner } from '../../common/basics/Banner';
import { Pill } from '../../common/basics/Card';
import { Segmented } from '../../common/forms/Chips';
import { savedAndGoBack } from '../../frames/endings';
import { Submit } from '../../common/forms/Submit';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Screen } from '../../frames/Screen';
import { Text } from '../../common/basics/Text';
import { EditConflict } from '../../common/forms/EditConflict';
import { toInstant } from '../../common/forms/WhenField';
import { momentOfState, useDeskMarks } from '../desk-marks';
import { LeadCard } from '../LeadCard';
import {
  HALF,
  useFieldLabels,
  NoteFields,
  SourceFields,
  SubjectFields,
  TextFields,
  TimingFields,
} from './Fields';
import { MoreActions } from './MoreActions';
import { Preview } from './Preview';
import { Review } from './Review';
import { useAskToPublish } from './use-ask-to-publish';
import { useAutosave, type Autosave } from './use-autosave';
import { useSummary, type OpenSummary } from './use-summary';
import { draftNameOf, contentOf, valuesOf, type Values } from './values';

type Input = z.output<typeof publishInput> | z.output<typeof correctionInput>;

/** The form whose button publishes, schedules or corrects, as the summary's state allows. */
function useSummaryForm({ stored, refetch, write }: OpenSummary): Form<Values> {
  const t = useText(newsDeskText);
  const askToPublish = useAskToPublish(stored);
  const params = { id: stored.id };
  const draft = draftNameOf(stored.id);
  const earlier = (kept: unknown) => kept as { values: Values; version: number };
  const form = useForm({
    schema: stored.status === 'published' ? correctionInput : publishInput,
    ...editing(stored, valuesOf, refetch),
    describe: useFieldLabels(),
    draft,
    earlierDraft: {
      name: draft,
      read: (kept) => earlier(kept).values,
      isCurrent: (kept) => earlier(kept).version === stored.version,
    },
    toInput: (values) => ({
      ...contentOf(values),
      noteKo: values.noteKo,
      noteEn: values.noteEn,
      publishAt: values.when === 'later' ? toInstant(values.publishAt) : undefined,
    }),
    async onSubmit(input: Input, _values, sending) {
      const correcting = 'noteKo' in input;
      if (!correcting && !(await askToPublish(input))) return false;
      const { status } = await write(sending.version, (version) =>
        correcting
          ? changeSummary('correct', { params, body: { ...input, version } })
          : changeSummary('publish', { params, body: { ...input, version } }),
      );
      return savedAndGoBack(t(correcting ? 'corrected' : status));
    },
  });
  // Once it has gone out, a time that was being typed is moot, and no conflict with anyone.
  const isMoot = ({ name }: { name: string }): boolean =>
    stored.status === 'published' && (name === 'when' || name === 'publishAt');
  useEffect(() => form.clashes.filter(isMoot).forEach((clash) => clash.takeTheirs()));
  return form;
}

/** Whether what is on screen is what the server holds, and so what readers will get. */
function SaveState({
  stored,
  values,
  state,
}: { stored: DeskSummary; values: Values } & Pick<Autosave, 'state'>): ReactElement | null {
  const t = useText(newsDeskText);
  const timingOf = ({ when, publishAt }: Values) => [when, publishAt];
  let key: KeyOf<typeof newsDeskText> = state;
  if (stored.status === 'scheduled' && state === 'notSaved') key = 'fixNotSaved';
  if (state === 'saved') {
    if (stored.status === 'published') return null;
    if (stored.version === 0) key = 'savesItself';
    if (stored.status === 'scheduled')
      key = isSameOnceSaved(timingOf(values), timingOf(valuesOf(stored)))
        ? 'fixSaved'
        : 'timeNotSet';
  }
  const warns = state === 'notSaved' || key === 'timeNotSet';
  return (
    <Text variant="caption" tone={warns ? 'warning' : 'soft'}>
      {t(key)}
    </Text>
  );
}

/** Shows what stops an automatic save beside its field, without waiting for a submit. */
function useWithIssues(form: Form<Values>, { issues }: Autosave): Form<Values> {
  const wordIssue = useWordIssue();
  const errorAt = (path: string): string | undefined =>
    issues[path] ? wordIssue(issues[path]) : form.errorAt(path);
  return { ...form, errorAt, field: (name) => ({ ...form.field(name), error: errorAt(name) }) };
}

interface Props {
  loaded: DeskSummary;
  lead?: Lead | null;
  /** `review` opens on the review. */
  view?: string;
}

export function Editor({ loaded, lead, view: asked }: Props): ReactElement {
  const t = useText(newsDeskText);
  const common = useText(commonText);
  const reviewing = useText(newsReviewText);
  const formats = useFormats();
  const summary = useSummary(loaded);
  const plainForm = useSummaryForm(summary);
  const autosave = useAutosave(plainForm, summary);
  const form = useWithIssues(plainForm, autosave);
  const [view, setView] = useState(asked === 'review' ? 'review' : 'write');
  const [openedAs] = useState(loaded.status);
  const { stored } = summary;
  const { status } = stored;
  const marks = useDeskMarks(stored);
  const unsaved = autosave.state !== 'saved';

  const actions = stored.version > 0 && (
    <MoreActions summary={summary} onRestore={form.set} onDeleted={form.reset} />
  );
  const since = momentOfState(stored);
  const eyebrow = dotted(t(status), since && formats.dayAndTime(since));
  const frame = { title: t('editorTitle'), eyebrow, actions, wide: true };
  const markRow = marks.length > 0 && (
    <Inline wrap>
      {marks.map((mark) => (
        <Pill key={mark.label} {...mark} />
      ))}
    </Inline>
  );
  if (status === 'retracted') {
    return (
      <Screen {...frame}>
        {markRow}
        <Preview {...stored} />
      </Screen>
    );
  }

  const submit = (): Promise<void> => {
    // Whatever is missing is marked in the form, not in the preview.
    setView('write');
    return form.submit();
  };
  const action =
    status === 'published' ? 'correct' : form.values.when === 'now' ? 'publish' : 'schedule';
  const conflict =
    stored.version > 0
      ? t('conflict', {
          editor: stored.editor ?? common('withdrawnMember'),
          time: formats.dayAndTime(stored.savedAt),
        })
      : undefined;
  const footer =
    form.clashes.length > 0 ? (
      <EditConflict clashes={form.clashes} message={conflict} />
    ) : (
      <>
        <SaveState stored={stored} values={form.values} state={autosave.state} />
        <Submit form={{ ...form, submit }} submitLabel={t(action)} />
      </>
    );
  const views = [
    { value: 'write', label: t('writeView') },
    { value: 'preview', label: t('preview') },
    ...(stored.version > 0 ? [{ value: 'review', label: reviewing('review') }] : []),
  ];
  const preview = (
    <Preview {...stored} content={contentOf(form.values)} diseases={form.values.diseases} />
  );
  // Beside a review, Publish would compete with its next step.
  const offersPublish =
    view !== 'review' || stored.review?.state === 'approved' || form.clashes.length > 0;

  return (
    <Screen {...frame} footer={offersPublish && footer}>
      <Segmented label={t('view')} options={views} value={view} onChange={setView} />
      {status === 'published' && openedAs !== status && unsaved && !form.submitting && (
        <Banner kind="warning" message={t('wentOut')} />
      )}
      {view === 'preview' && preview}
      {view === 'review' && (
        <Inline wrap gap="xl" align="flex-start">
          <Column style={HALF}>
            <Review summary={summary} unsaved={unsaved} />
          </Column>
          <Column style={HALF}>{preview}</Column>
        </Inline>
      )}
      {view === 'write' && (
        <>
          {markRow}
          {lead && <LeadCard lead={lead} />}
          <TextFields form={form} />
          <SubjectFields form={form} />
          <SourceFields form={form} />
          {status === 'published' ? (
            <Section title={t('correctionNote')}>
              <Text variant="caption">{t('correctionHint')}</Text>
              <NoteFields form={form} label={t('correctionNote')} />
            </Section>
          ) : (
            <TimingFields form={form} />
          )}
        </>
      )}
    </Screen>
  );
}
