import { correctionInput, publishInput } from '@rare/core/contract/news-content';
import type { DeskSummary, Lead } from '@rare/core/contract/news-desk';
import { useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { confirm } from '../../../lib/feedback';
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
import { EditConflict } from '../../common/forms/OldConflict';
import { toInstant } from '../../common/forms/WhenField';
import { LeadCard } from '../LeadCard';
import { NoteFields, SourceFields, SubjectFields, TextFields, TimingFields } from './Fields';
import { MoreActions } from './MoreActions';
import { Preview } from './Preview';
import { keepWork, keptWork, useAutosave, type Autosave } from './use-autosave';
import { useVersions, type Versions } from './use-versions';
import { contentOf, valuesOf, type Values } from './values';

type Input = z.output<typeof publishInput> | z.output<typeof correctionInput>;

/** The form whose button publishes, schedules or corrects, as the summary's state allows. */
function useSummaryForm({ stored, send }: Versions, initialValues: Values): Form<Values> {
  const t = useText(newsDeskText);
  const params = { id: stored.id };
  return useForm({
    schema: stored.status === 'published' ? correctionInput : publishInput,
    initialValues,
    toInput: (values) => ({
      ...contentOf(values),
      version: stored.version,
      noteKo: values.noteKo,
      noteEn: values.noteEn,
      publishAt: values.when === 'later' ? toInstant(values.publishAt) : undefined,
    }),
    async onSubmit(input: Input) {
      const correcting = 'noteKo' in input;
      const question = { title: t('publishTitle'), body: t('publishBody') };
      const atOnce = !correcting && !input.publishAt;
      if (atOnce && !(await confirm({ ...question, confirmLabel: t('publishNow') }))) return;
      const { status } = await send(({ version }) =>
        correcting
          ? changeSummary('correct', { params, body: { ...input, version } })
          : changeSummary('publish', { params, body: { ...input, version } }),
      );
      keepWork(stored.id, undefined);
      savedAndGoBack(t(correcting ? 'corrected' : status));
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
  opened: DeskSummary;
  lead?: Lead | null;
}

export function Editor({ opened, lead }: Props): ReactElement {
  const t = useText(newsDeskText);
  const common = useText(commonText);
  const formats = useFormats();
  const [kept] = useState(() => keptWork(opened));
  const versions = useVersions(opened, kept?.version ?? opened.version);
  const plainForm = useSummaryForm(versions, kept?.values ?? valuesOf(opened));
  const autosave = useAutosave(plainForm.values, versions);
  const form = useWithIssues(plainForm, autosave);
  const [view, setView] = useState<'writeView' | 'preview'>('writeView');
  const { stored, theirs } = versions;
  const { status, publishedAt } = stored;

  const takeTheirs = (summary: DeskSummary): void => {
    versions.adopt(summary);
    form.set(valuesOf(summary));
  };
  const actions = stored.version > 0 && (
    <MoreActions versions={versions} onRestore={form.set} onDeleted={() => takeTheirs(stored)} />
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
  const footer = theirs ? (
    <EditConflict
      message={t('conflict', {
        editor: theirs.editor ?? common('withdrawnMember'),
        time: formats.dayAndTime(theirs.savedAt),
      })}
      onTakeTheirs={() => takeTheirs(theirs)}
      onKeepMine={() => versions.adopt(theirs)}
    >
      <Preview {...theirs} />
    </EditConflict>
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
