import { MAX_RESULTS, testDay } from '@rare/core/contract/records/measurements';
import { measurementName } from '@rare/core/rules/measurements/offered';
import { isBlank } from '@rare/core/rules/text/text';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { isSameOnceSaved } from '../../../lib/forms/edits';
import { useForm } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { savePhotos, type NewPhoto } from '../../../lib/photos/photos';
import { addMeasurements, editMeasurement, useSeries } from '../../../lib/records/measurements';
import type { LocalMeasurement } from '../../../lib/records/measurements';
import { setActivePerson, useActivePersonId } from '../../../lib/records/people';
import { useListedPerson, useWhose } from '../../../lib/records/people';
import { deleteWithUndo } from '../../../lib/records/undoable';
import { commonText } from '../../../locales/common';
import { measurementText } from '../../../locales/measurements';
import { goBack } from '../../../navigation/go';
import { Button, IconButton } from '../../common/basics/Button';
import { TextField } from '../../common/forms/TextField';
import { MomentField, toDayAndTime, toInstant } from '../../common/forms/WhenField';
import type { DayAndTime } from '../../common/forms/WhenField';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { PersonChips } from '../../records/parts/PersonChips';
import { RecordGate } from '../../records/parts/RecordGate';
import { ReviewBanner } from '../../records/parts/ReviewBanner';
import { WithHousehold } from '../../records/parts/WithHousehold';
import { NewPhotosField, RecordPhotos } from '../../records/photos/RecordPhotos';
import { blankResult, ResultFields, type TypedResult } from './ResultFields';

interface FormProps {
  edited?: LocalMeasurement;
  /** The measurement whose name and unit a new one starts with. */
  like?: LocalMeasurement;
}

/** A row that was added and left empty is no mistake. Only last ones go, so errors keep their rows. */
function withoutUnused(results: TypedResult[]): TypedResult[] {
  const isUsed = ({ name, value }: TypedResult): boolean => !isBlank(name + value);
  return results.slice(0, Math.max(1, results.map(isUsed).lastIndexOf(true) + 1));
}

function MeasurementForm({ edited, like }: FormProps): ReactElement {
  const t = useText(measurementText);
  const common = useText(commonText);
  const language = useLanguage();
  const formats = useFormats();
  const now = useNow();
  const whose = useWhose();
  const listed = useListedPerson();
  const activePersonId = useActivePersonId();
  const model = edited ?? like;
  const first: TypedResult = {
    key: 0,
    name: like ? measurementName(like.name, language) : (edited?.name ?? ''),
    value: edited?.value ?? '',
    unit: model?.unit ?? '',
    referenceRange: edited?.referenceRange ?? '',
  };
  const start = {
    personId: model ? model.personId : activePersonId,
    results: [first],
    // Null is the moment of saving.
    at: edited ? toDayAndTime(edited.at) : null,
    note: edited?.note ?? '',
    photos: [] as NewPhoto[],
  };
  const momentOf = (chosen: DayAndTime | null): string | null => {
    if (!chosen) return new Date().toISOString();
    return edited && isSameOnceSaved(chosen, start.at) ? edited.at : toInstant(chosen);
  };
  const form = useForm({
    schema: testDay(() => new Date(), edited?.at),
    ...(edited
      ? { stored: start, draft: `measurement:${edited.id}` }
      : { initialValues: start, draft: `measurements:${start.personId}:${like?.id ?? ''}` }),
    describe: {
      personId: [common('whose'), (id) => whose(id) ?? ''],
      results: [
        t('value'),
        ([one]) => dotted(one?.name, one?.value, one?.unit, one?.referenceRange),
      ],
      at: [t('when'), (at) => dotted(at?.day && formats.date(at.day), at?.time)],
      note: t('note'),
    },
    toInput: (values) => ({
      ...values,
      personId: edited ? values.personId : listed(values.personId),
      results: withoutUnused(values.results),
      at: momentOf(values.at),
    }),
    async onSubmit(input, { photos }, { id }) {
      const { results, ...shared } = input;
      if (edited) await editMeasurement(edited, { ...shared, ...results[0] });
      else await addMeasurements(id, input);
      await savePhotos({ kind: 'measurement', id }, photos);
      savedAndGoBack(edited ? common('saved') : t('savedCount', { count: results.length }));
      setActivePerson(input.personId);
    },
  });
  const { values, field } = form;
  const { results } = values;
  const known = useSeries(values.personId).data ?? [];
  const [showsMore, setShowsMore] = useState(false);
  // Once there, the fields stay, also when what was in them is erased.
  if (!showsMore && (values.note || results.some((one) => one.referenceRange))) setShowsMore(true);
  const setResults = (next: TypedResult[]): void => form.set({ results: next });
  const remove = edited && (() => deleteWithUndo('measurement', edited).then(goBack));

  return (
    <FormScreen
      form={form}
      title={t(edited ? 'edit' : 'add')}
      actions={remove && <IconButton icon="trash" label={t('delete')} onPress={remove} />}
    >
      {edited && <ReviewBanner id={edited.id} />}
      <PersonChips hideLabel {...field('personId')} />
      {results.map((result, place) => (
        <ResultFields
          key={result.key}
          {...{ result, place }}
          known={edited ? undefined : known}
          withRange={showsMore}
          errorOf={(name) => form.errorAt(`results.${place}.${name}`)}
          onChange={(next) => setResults(results.map((one) => (one === result ? next : one)))}
          onRemove={
            results.length > 1 && (() => setResults(results.filter((one) => one !== result)))
          }
        />
      ))}
      {!edited && results.length < MAX_RESULTS && (
        <Button
          kind="outline"
          icon="plus"
          label={t('another')}
          onPress={() => setResults([...results, blankResult(results)])}
        />
      )}
      <MomentField label={t('when')} {...field('at')} value={values.at ?? toDayAndTime(now)} />
      {showsMore ? (
        <TextField optional multiline label={t('note')} {...field('note')} />
      ) : (
        <Button kind="plain" label={t('more')} onPress={() => setShowsMore(true)} />
      )}
      {edited ? (
        <RecordPhotos kind="measurement" id={edited.id} />
      ) : (
        <NewPhotosField kind="measurement" {...field('photos')} />
      )}
    </FormScreen>
  );
}

export default function MeasurementFormScreen(props: {
  measurementId?: string;
  like?: string;
}): ReactElement {
  const { measurementId } = props;
  const title = useText(measurementText)(measurementId ? 'edit' : 'add');
  const id = measurementId ?? props.like;
  if (!id)
    return (
      <WithHousehold title={title}>
        <MeasurementForm />
      </WithHousehold>
    );
  return (
    <RecordGate staysOpen kind="measurement" id={id} title={title}>
      {(one) => (measurementId ? <MeasurementForm edited={one} /> : <MeasurementForm like={one} />)}
    </RecordGate>
  );
}
