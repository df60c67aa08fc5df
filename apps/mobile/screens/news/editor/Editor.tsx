import { correctionInput, publishInput } from '@rare/core/contract/news-content';
import type { DeskSummary, Lead } from '@rare/core/contract/news-desk';
import { useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { confirm } from '../../../lib/feedback';
import { editing } from '../../../lib/forms/options';
import { useForm, type Form } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useWordIssue } from '../../../lib/i18n/problems';
import { useText } from '../../../lib/i18n/text';
import { changeSummary } from '../../../lib/queries/news-desk';
import { commonText } from '../../../locales/common';
import { newsDeskText } from '../../../locales/news-desk';
import { Segmented } from '../../common/forms/Chips';
import { savedAndGoBack } from '../../frames/endings';
import { Submit } from '../../common/forms/Submit';
import { Section } from '../../common/basics/layout';
import { Screen } from '../../frames/Screen';
import { Text } from '../../common/basics/Text';
import { EditConflict } from '../../common/forms/EditConflict';
import { toInstant } from '../../common/forms/WhenField';
import { LeadCard } from '../LeadCard';
import {
  useFieldLabels,
  NoteFields,
  SourceFields,
  SubjectFields,
  TextFields,
  TimingFields,
} from './Fields';
import { MoreActions } from './MoreActions';
import { Preview } from './Preview';
import { useAutosave, type Autosave } from './use-autosave';
import { useSummary, type OpenSummary } from './use-summary';
import { draftNameOf, contentOf, valuesOf, type Values } from './values';

type Input = z.output<typeof publishInput> | z.output<typeof correctionInput>;

/** The form whose button publishes, schedules or corrects, as the summary's state allows. */
function useSummaryForm({ stored, refetch, write }: OpenSummary): Form<Values> {
  const t = useText(newsDeskText);
  const params = { id: stored.id };
  const draft = draftNameOf(stored.id);
  const earlier = (kept: unknown) => kept as { values: Values; version: number };
  return useForm({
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
      const question = { title: t('publishTitle'), body: t('publishBody') };
      const atOnce = !correcting && !input.publishAt;
      if (atOnce && !(await confirm({ ...question, confirmLabel: t('publishNow') }))) return false;
      const { status } = await write(sending.version, (version) =>
        correcting
          ? changeSummary('correct', { params, body: { ...input, version } })
          : changeSummary('publish', { params, body: { ...input, version } }),
      );
      return savedAndGoBack(t(correcting ? 'corrected' : status));
    },
  });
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
}

export function Editor({ loaded, lead }: Props): ReactElement {
  const t = useText(newsDeskText);
  const common = useText(commonText);
  const formats = useFormats();
  const summary = useSummary(loaded);
  const plainForm = useSummaryForm(summary);
  const autosave = useAutosave(plainForm, summary);
  const form = useWithIssues(plainForm, autosave);
  const [view, setView] = useState<'writeView' | 'preview'>('writeView');
  const { stored } = summary;
  const { status, publishedAt } = stored;

  const actions = stored.version > 0 && (
    <MoreActions summary={summary} onRestore={form.set} onDeleted={form.reset} />
  );
  const eyebrow = dotted(t(status), publishedAt && formats.dayAndTime(publishedAt));
  const frame = { title: t('editorTitle'), eyebrow, actions, wide: true };
  if (status === 'retracted') {
    return (
      <Screen {...frame}>
        <Preview {...stored} />
      </Screen>
    );
  }

  const submit = (): Promise<void> => {
    // Whatever is missing is marked in the form, not in the preview.
    setView('writeView');
    return form.submit();
  };
  const action =
    status === 'published' ? 'correct' : form.values.when === 'now' ? 'publish' : 'schedule';
  const untouched = autosave.state === 'saved' && stored.version === 0;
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
        {(status === 'draft' || autosave.state !== 'saved') && (
          <Text variant="caption" tone={autosave.state === 'notSaved' ? 'warning' : 'soft'}>
            {t(untouched ? 'savesItself' : autosave.state)}
          </Text>
        )}
        <Submit form={{ ...form, submit }} submitLabel={t(action)} />
      </>
    );
  const views = (['writeView', 'preview'] as const).map((value) => ({ value, label: t(value) }));

  return (
    <Screen {...frame} footer={footer}>
      <Segmented label={t('view')} options={views} value={view} onChange={setView} />
      {view === 'preview' ? (
        <Preview {...stored} content={contentOf(form.values)} diseases={form.values.diseases} />
      ) : (
        <>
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
