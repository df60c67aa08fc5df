import { dayOf, momentOf } from '@rare/core/rules/local-time';
import { daysSpanning, extremesOf } from '@rare/core/rules/measurements/chart';
import { measurementName, unitKey } from '@rare/core/rules/measurements/offered';
import { storedRange } from '@rare/core/rules/measurements/values';
import { lastDays } from '@rare/core/rules/symptoms/pattern';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { wordValue } from '../../../lib/i18n/measurements';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { loadLatestOf, loadReadings, loadSeries } from '../../../lib/records/measurements';
import { seriesNamed, type LocalMeasurement } from '../../../lib/records/measurements';
import { loadCareEvents } from '../../../lib/records/pattern';
import { usePersonName } from '../../../lib/records/people';
import { useRecordsQuery } from '../../../lib/records/use-records';
import { measurementText } from '../../../locales/measurements';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Card, Stat } from '../../common/basics/Card';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Chips, Segmented } from '../../common/forms/Chips';
import { Loaded } from '../../common/loading/states';
import { NoRecords } from '../../records/parts/NoRecords';
import { Screen } from '../../frames/Screen';
import { RecordGate } from '../../records/parts/RecordGate';
import { ChangeRows, ValueRows } from './Lists';
import { ValueChart } from './ValueChart';

const PERIODS = { threeMonths: 92, year: 366, allTime: null };
type Period = keyof typeof PERIODS;

const VALUES_AT_FIRST = 10;
const MORE_VALUES = 50;

interface View {
  unit: string;
  period: Period;
  listed: number;
}

async function loadView({ personId, name }: LocalMeasurement, view: View, today: string) {
  const all = seriesNamed(await loadSeries(personId), name);
  const series = all.find(({ latest }) => unitKey(latest.unit) === view.unit) ?? all[0];
  if (!series) return null;
  const dayCount = PERIODS[view.period];
  const chosen = dayCount === null ? undefined : lastDays(dayCount, today);
  const [readings, records] = await Promise.all([
    loadReadings(series, chosen && momentOf(chosen.from).toISOString()),
    loadLatestOf(series, view.listed),
  ]);
  const days = chosen ?? daysSpanning(readings, today);
  const { changes } = await loadCareEvents(personId, days);
  const range = storedRange(series.latest.referenceRange);
  const chart = { readings, days, range, changes: changes.map(({ date }) => date) };
  return { all, series, records, changes, chart, extremes: extremesOf(readings) };
}

function Chart({ opened }: { opened: LocalMeasurement }): ReactElement {
  const t = useText(measurementText);
  const formats = useFormats();
  const name = measurementName(opened.name, useLanguage());
  const whose = usePersonName(opened.personId);
  const today = dayOf(useNow());
  const [view, setView] = useState<View>({
    unit: unitKey(opened.unit),
    period: 'allTime',
    listed: VALUES_AT_FIRST,
  });
  const query = useQuery({
    ...useRecordsQuery(
      ['measurement', 'medication', 'schedule', 'scheduleChange'],
      ['valueChart', opened.personId, opened.name, view, today],
    ),
    queryFn: () => loadView(opened, view, today),
    placeholderData: keepPreviousData,
  });
  const like = query.data?.series.latest.id;
  const add = (
    <Button icon="plus" label={t('add')} onPress={() => go('NewMeasurement', { like })} />
  );
  const periods = (Object.keys(PERIODS) as Period[]).map((value) => ({ value, label: t(value) }));

  return (
    <Screen title={name} footer={add}>
      <Loaded query={query}>
        {(loaded) => {
          if (!loaded)
            return (
              <NoRecords
                icon="ruler"
                title={t('none')}
                action={{ label: t('add'), onPress: () => go('NewMeasurement') }}
              />
            );
          const { all, series, records, changes, chart, extremes } = loaded;
          const { latest } = series;
          const [, before] = records;
          const units = all.map(({ latest: { unit } }) => ({
            value: unitKey(unit),
            label: unit ?? t('noUnit'),
          }));
          const listMore = (): void => setView({ ...view, listed: view.listed + MORE_VALUES });
          return (
            <>
              {units.length > 1 && (
                <Chips
                  label={t('unit')}
                  hint={t('unitsApart')}
                  options={units}
                  value={unitKey(latest.unit)}
                  onChange={(unit) => setView({ ...view, unit })}
                />
              )}
              <Card kind="hero">
                <Column gap="none" accessible>
                  <Text variant="caption">
                    {dotted(whose, t('latest', { date: formats.date(latest.at) }))}
                  </Text>
                  <Text variant="title" aria-level={2}>
                    {wordValue(latest)}
                  </Text>
                  {before && (
                    <Text>
                      {t('lastTime', { value: wordValue(before), date: formats.date(before.at) })}
                    </Text>
                  )}
                </Column>
              </Card>
              <Segmented
                label={t('period')}
                options={periods}
                value={view.period}
                onChange={(period) => setView({ ...view, period })}
              />
              <Card>
                <ValueChart label={name} unit={latest.unit} input={chart} />
                {extremes && chart.readings.length > 1 && (
                  <Inline wrap align="stretch">
                    <Stat value={extremes.lowest.value} label={t('lowest')} />
                    <Stat value={extremes.highest.value} label={t('highest')} />
                  </Inline>
                )}
              </Card>
              <ValueRows records={records} onMore={records.length < series.count && listMore} />
              <ChangeRows changes={changes} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

/** The link names one of the values, so that no address holds what is measured. */
export default function MeasurementChartScreen(props: { measurementId: string }): ReactElement {
  const title = useText(measurementText)('title');
  return (
    <RecordGate staysOpen kind="measurement" id={props.measurementId} title={title}>
      {(opened) => <Chart opened={opened} />}
    </RecordGate>
  );
}
