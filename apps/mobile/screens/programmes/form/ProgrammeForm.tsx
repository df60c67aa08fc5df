import { newProgramme, type Programme } from '@rare/core/contract/programmes';
import { readNumber } from '@rare/core/rules/text/numbers';
import { type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchProgramme, editProgramme, publishProgramme } from '../../../lib/queries/programmes';
import { programmesText } from '../../../locales/programmes';
import { replace } from '../../../navigation/go';
import { useZonedTime } from '../../associations/zoned-time';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { TextField } from '../../common/forms/TextField';
import { MomentField, toDayAndTime, toInstant } from '../../common/forms/WhenField';
import { useDocumentWords } from '../Documents';
import { NeededDocumentsField } from './NeededDocumentsField';

const valuesOf = (programme?: Programme) => ({
  title: programme?.title ?? '',
  eligibility: programme?.eligibility ?? '',
  benefit: programme?.benefit ?? '',
  prompt: programme?.prompt ?? '',
  documents: programme?.documents ?? [],
  places: String(programme?.places ?? ''),
  deadline: programme ? toDayAndTime(programme.deadline) : { day: '', time: '23:59' },
});

interface Props {
  associationId: string;
  programme?: Programme;
}

export function ProgrammeForm({ associationId, programme }: Props): ReactElement {
  const t = useText(programmesText);
  const wordDocument = useDocumentWords();
  const zoned = useZonedTime();
  const form = useForm({
    schema: newProgramme,
    ...editing(programme, valuesOf, refetchProgramme, valuesOf()),
    describe: {
      title: t('title'),
      eligibility: t('eligibility'),
      benefit: t('benefit'),
      prompt: t('prompt'),
      documents: [t('documents'), (documents) => documents.map(wordDocument).join('\n')],
      places: t('places'),
      deadline: t('deadline'),
    },
    toInput: (values) => ({
      ...values,
      places: readNumber(values.places, 'whole'),
      deadline: toInstant(values.deadline),
    }),
    draft: `programme:${programme?.id ?? associationId}`,
    async onSubmit(input, _values, { id, version }) {
      if (programme)
        return editProgramme(programme.id, { ...input, version }).then(() => savedAndGoBack());
      const published = await publishProgramme(associationId, { ...input, id });
      toast(t('published'));
      replace('Programme', { programmeId: published.id });
    },
  });
  return (
    <FormScreen
      title={t(programme ? 'editProgramme' : 'newProgramme')}
      form={form}
      submitLabel={programme ? undefined : t('publish')}
    >
      <TextField label={t('title')} {...form.field('title')} />
      <TextField multiline label={t('eligibility')} {...form.field('eligibility')} />
      <TextField multiline label={t('benefit')} {...form.field('benefit')} />
      <MomentField
        label={t('deadline')}
        hint={zoned.hint(toInstant(form.values.deadline))}
        {...form.field('deadline')}
      />
      <TextField
        optional
        inputMode="numeric"
        label={t('places')}
        hint={t('placesHint')}
        {...form.field('places')}
      />
      <TextField optional multiline label={t('prompt')} {...form.field('prompt')} />
      <NeededDocumentsField
        {...form.field('documents')}
        errorAt={(at) => form.errorAt(`documents.${at}`)}
      />
    </FormScreen>
  );
}
