import { MAX_SUMMARY_DAYS, summaryRange } from '@rare/core/contract/records/summary';
import { FIRST_PULLED_DAYS } from '@rare/core/contract/records/sync';
import { check } from '@rare/core/contract/validate';
import { dayOf } from '@rare/core/rules/local-time';
import { lastDays, type DayRange } from '@rare/core/rules/symptoms/pattern';
import type { ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { PDF_BY_PRINT_DIALOG, sharePdf } from '../../../lib/files/share-pdf';
import { useForm } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { LANGUAGES } from '../../../lib/i18n/languages';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { useActivePersonId } from '../../../lib/records/people';
import { useRecords } from '../../../lib/records/use-records';
import { openQuestions } from '../../../lib/records/visits';
import {
  loadSummary,
  loadVisitsAround,
  SUMMARY_KINDS,
  type Summary,
  type VisitsAround,
} from '../../../lib/summary/load';
import { summaryPage } from '../../../lib/summary/page';
import { useIsCatchingUp } from '../../../lib/sync/status';
import { patternText } from '../../../locales/pattern';
import { summaryText } from '../../../locales/summary';
import { go } from '../../../navigation/go';
import { Card, Stat } from '../../common/basics/Card';
import { Inline } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import { Chips, type Option } from '../../common/forms/Chips';
import { Toggle } from '../../common/forms/Toggle';
import { WhenField } from '../../common/forms/WhenField';
import { Empty, Loaded } from '../../common/loading/states';
import { FormScreen } from '../../frames/FormScreen';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { Screen } from '../../frames/Screen';
import { ActivePerson } from '../../records/parts/ActivePerson';
import { useOnTheirWay } from '../../records/parts/NoRecords';

/** What the PDF will hold, and the way to add what it lacks. */
function Contents({ summary }: { summary: Summary }): ReactElement {
  const t = useText(summaryText);
  const formats = useFormats();
  const { range, medicines, adherence, events, entries, series, visit, name, card } = summary;
  const questions = visit ? openQuestions(visit).length : 0;
  return (
    <>
      <Card kind="hero">
        <Text bold>{formats.fullSpan(range.from, range.to)}</Text>
        <Inline wrap align="stretch">
          <Stat value={String(medicines.length)} label={t('medicines')} />
          <Stat value={formats.percent(adherence.share)} label={t('adherence')} />
          <Stat value={String(events.changes.length)} label={t('changeCount')} />
          <Stat value={formats.number(entries.length)} label={t('symptomEntries')} />
          <Stat value={String(series.length)} label={t('measurements')} />
          <Stat value={String(questions)} label={t('questionCount')} />
        </Inline>
      </Card>
      <Rows>
        <Row
          icon="circle-question"
          title={t('addQuestions')}
          caption={visit ? dotted(formats.dayAndTime(visit.at), visit.hospitalName) : t('noVisit')}
          onPress={() => (visit ? go('Visit', { visitId: visit.id }) : go('NewVisit'))}
        />
        <Row
          icon="id-card"
          title={t('identity')}
          caption={dotted(name, card?.diagnosis) || t('fromCard')}
          onPress={() => go('EditEmergencyCard')}
        />
      </Rows>
    </>
  );
}

type Period = 'visit' | 'chosen' | number;

interface FormProps extends VisitsAround {
  personId: string | null;
  today: string;
}

function SummaryForm({ personId, today, next, last }: FormProps): ReactElement {
  const t = useText(summaryText);
  const words = useText(patternText);
  const formats = useFormats();
  const schema = summaryRange(today);
  const lastDay = last && dayOf(new Date(last.at));
  const since = lastDay && lastDay >= lastDays(MAX_SUMMARY_DAYS, today).from ? lastDay : null;
  const rangeOf = ({ period, from, to }: DayRange & { period: Period }): DayRange => {
    if (typeof period === 'number') return lastDays(period, today);
    return period === 'visit' && since ? { from: since, to: today } : { from, to };
  };
  const behind = useIsCatchingUp();
  const load = (range: DayRange, withNotes = false): Promise<Summary> =>
    loadSummary({ personId, range, visit: next, withNotes, behind }, new Date());

  const form = useForm({
    schema,
    initialValues: {
      period: (since ? 'visit' : 30) as Period,
      ...lastDays(30, today),
      language: useLanguage(),
      withNotes: false,
    },
    toInput: (typed) => rangeOf(typed),
    onSubmit: async (range, { language, withNotes }) =>
      sharePdf(`health-summary-${today}`, summaryPage(await load(range, withNotes), language)),
  });
  const { values, field } = form;
  const range = check(schema, rangeOf(values)).value;
  const preview = useRecords(SUMMARY_KINDS, ['summary', personId, range, next], async () =>
    range ? load(range) : null,
  );
  // Doses that have not arrived yet would be printed as missed.
  const incomplete = behind && range && range.from < lastDays(FIRST_PULLED_DAYS, today).from;
  const periods: Option<Period>[] = [
    ...(since ? [{ value: 'visit' as const, label: t('sinceVisit') }] : []),
    ...[30, 90].map((count) => ({ value: count, label: words('days', { count }) })),
    { value: 'chosen', label: t('chooseDates') },
  ];
  const lastVisit = last && dotted(formats.date(last.at), last.hospitalName, last.department);

  return (
    <FormScreen
      form={form}
      title={t('title')}
      submitLabel={t('create')}
      obstacle={incomplete ? t('stillArriving') : undefined}
    >
      <ActivePerson />
      <Chips
        label={t('period')}
        options={periods}
        hint={lastVisit && values.period === 'visit' ? t('lastVisit', { visit: lastVisit }) : ''}
        {...field('period')}
      />
      {values.period === 'chosen' && (
        <Inline wrap align="flex-start">
          <WhenField grow mode="date" label={t('from')} {...field('from')} />
          <WhenField grow mode="date" label={t('to')} {...field('to')} />
        </Inline>
      )}
      <Chips label={t('language')} options={LANGUAGES} {...field('language')} />
      <Toggle
        kind="checkbox"
        label={t('withNotes')}
        caption={t('withNotesCaption')}
        {...field('withNotes')}
      />
      <Loaded query={preview}>{(summary) => summary && <Contents summary={summary} />}</Loaded>
      <Text variant="caption">
        {PDF_BY_PRINT_DIALOG ? `${t('printHint')} ${t('madeHere')}` : t('madeHere')}
      </Text>
    </FormScreen>
  );
}

export default function DoctorSummaryScreen({ visitId }: { visitId?: string }): ReactElement {
  const t = useText(summaryText);
  const personId = useActivePersonId();
  const today = dayOf(useNow());
  const visits = useRecords(['visit'], ['summaryVisits', personId, today, visitId], () =>
    loadVisitsAround(personId, today, visitId),
  );
  const onTheirWay = useOnTheirWay();
  // Once a device is only behind, it has every medicine and the last weeks.
  const behind = useIsCatchingUp();
  if (onTheirWay && !behind)
    return (
      <Screen title={t('title')}>
        <Empty {...onTheirWay} />
      </Screen>
    );
  return (
    <LoadedScreen query={visits} title={t('title')}>
      {(around) => <SummaryForm key={personId} {...{ personId, today }} {...around} />}
    </LoadedScreen>
  );
}
