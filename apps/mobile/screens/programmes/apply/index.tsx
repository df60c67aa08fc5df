import { newApplication, type Programme } from '@rare/core/contract/programmes';
import { useState, type ReactElement } from 'react';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { newId } from '../../../lib/ids';
import { apply, editApplication, useProgramme } from '../../../lib/queries/programmes';
import { associationCodes } from '../../../locales/codes/associations';
import { programmesText } from '../../../locales/programmes';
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

function ApplicationForm({ programme }: { programme: Programme }): ReactElement {
  const t = useText(programmesText);
  const codes = useText(associationCodes);
  const zoned = useZonedTime();
  const [id] = useState(newId);
  const mine = programme.myApplication;
  const form = useForm({
    schema: newApplication,
    initialValues: {
      id,
      formText: mine?.formText ?? '',
      contact: mine?.contact ?? '',
      consent: mine !== null,
    },
    draft: `application:${programme.id}`,
    async onSubmit(input) {
      await (mine ? editApplication(mine.id, input) : apply(programme.id, input));
      savedAndGoBack(mine ? undefined : t('sent'));
    },
  });
  return (
    <FormScreen title={t('application')} form={form} submitLabel={mine ? undefined : t('send')}>
      <Card>
        <Text variant="section">{programme.title}</Text>
        <Fact label={t('deadline')}>{zoned.full(programme.deadline)}</Fact>
        {programme.prompt !== null && <Fact label={t('prompt')}>{programme.prompt}</Fact>}
      </Card>
      {!programme.open && <Banner kind="warning" message={codes('error.deadline_passed')} />}
      <TextField multiline label={t('formText')} {...form.field('formText')} />
      <TextField
        optional
        label={t('contact')}
        hint={t('contactHint')}
        autoCapitalize="none"
        {...form.field('contact')}
      />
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
