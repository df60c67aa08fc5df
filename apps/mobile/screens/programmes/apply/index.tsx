import { hasCode } from '@rare/core/contract/errors';
import { type Application, newApplication } from '@rare/core/contract/applications';
import type { Programme } from '@rare/core/contract/programmes';
import { useCallback, useState, type ReactElement } from 'react';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import {
  refetchProgramme,
  apply,
  editApplication,
  useProgramme,
} from '../../../lib/queries/programmes';
import { draftsOf } from '../../../lib/images/use-uploads';
import { associationCodes } from '../../../locales/codes/associations';
import { programmesText } from '../../../locales/programmes';
import { useFileWords } from '../../attachments/AttachmentsField';
import { savedAndGoBack } from '../../frames/endings';
import { Fact } from '../../common/basics/Fact';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { useZonedTime } from '../../associations/zoned-time';
import { Banner } from '../../common/basics/Banner';
import { Card } from '../../common/basics/Card';
import { FormScreen } from '../../frames/FormScreen';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { DocumentFields, type DraftDocument } from './DocumentFields';

const valuesOf = (mine?: Application) => ({
  formText: mine?.formText ?? '',
  contact: mine?.contact ?? '',
  attachments: (mine?.attachments ?? []).flatMap(({ document, ...file }): DraftDocument[] =>
    draftsOf([file]).map((draft) => ({ ...draft, document })),
  ),
  consent: mine !== undefined,
});

function ApplicationForm({ programme }: { programme: Programme }): ReactElement {
  const t = useText(programmesText);
  const codes = useText(associationCodes);
  const zoned = useZonedTime();
  const mine = programme.myApplication ?? undefined;
  const asked = mine?.status === 'incomplete';
  const [obstacles, setObstacles] = useState<Record<string, string | undefined>>({});
  const onObstacle = useCallback(
    (label: string, obstacle?: string) => setObstacles((all) => ({ ...all, [label]: obstacle })),
    [],
  );
  const refetch = async (copy: Application): Promise<Application> =>
    (await refetchProgramme(programme)).myApplication ?? copy;
  const form = useForm({
    schema: newApplication,
    ...editing(mine, valuesOf, refetch, valuesOf()),
    describe: {
      formText: t('formText'),
      contact: t('contact'),
      attachments: [t('documents'), useFileWords()],
      consent: t('consent'),
    },
    draft: `application:${programme.id}`,
    async onSubmit(input, _values, { id, version }) {
      if (mine)
        return editApplication(mine.id, { ...input, version }).then(() =>
          savedAndGoBack(asked ? t('sent') : undefined),
        );
      await apply(programme.id, { ...input, id }).catch(async (error: unknown) => {
        // There can be only one, so the form goes on as an edit of the one that arrived.
        if (hasCode(error, 'id_taken', 'already_applied')) await refetchProgramme(programme);
        throw error;
      });
      savedAndGoBack(t('sent'));
    },
  });
  const editLabel = asked ? t('sendAgain') : undefined;
  const takesFiles = asked || programme.documents.length + form.values.attachments.length > 0;
  return (
    <FormScreen
      title={t('application')}
      form={form}
      submitLabel={mine ? editLabel : t('send')}
      obstacle={Object.values(obstacles).find(Boolean)}
    >
      <Card>
        <Text variant="section">{programme.title}</Text>
        <Fact label={t('deadline')}>{zoned.full(programme.deadline)}</Fact>
        {programme.prompt !== null && <Fact label={t('prompt')}>{programme.prompt}</Fact>}
      </Card>
      {asked && (
        <Card kind="hero">
          <Fact label={t('askedFor')}>{mine.message ?? ''}</Fact>
        </Card>
      )}
      {!programme.open && !asked && (
        <Banner kind="warning" message={codes('error.deadline_passed')} />
      )}
      <TextField multiline label={t('formText')} {...form.field('formText')} />
      <TextField
        optional
        label={t('contact')}
        hint={t('contactHint')}
        autoCapitalize="none"
        {...form.field('contact')}
      />
      {takesFiles && (
        <DocumentFields needed={programme.documents} form={form} onObstacle={onObstacle} />
      )}
      <Toggle
        kind="checkbox"
        label={t('consent')}
        caption={t('consentHint', { name: programme.association.name })}
        {...form.field('consent')}
      />
    </FormScreen>
  );
}

export default function ApplyScreen({ programmeId }: { programmeId: string }): ReactElement {
  return (
    <LoadedScreen title={useText(programmesText)('application')} query={useProgramme(programmeId)}>
      {(programme) => <ApplicationForm programme={programme} />}
    </LoadedScreen>
  );
}
