import type { RecordKind } from '@rare/core/contract/records/kinds';
import { dayOf } from '@rare/core/rules/local-time';
import { lastMonths } from '@rare/core/rules/symptoms/episodes';
import { lastDays } from '@rare/core/rules/symptoms/pattern';
import { symptomWithId } from '@rare/core/rules/symptoms/symptom-list';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../lib/clock';
import { shareView } from '../../../lib/files/share-view';
import { wordDuration } from '../../../lib/i18n/durations';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { loadCareEvents, loadPatterns } from '../../../lib/records/pattern';
import { useActivePersonId, usePersonName } from '../../../lib/records/people';
import { useSymptomChoices } from '../../../lib/records/symptoms';
import { useRecords } from '../../../lib/records/use-records';
import { makeStyles } from '../../../lib/theme/theme';
import { RADIUS, SPACE } from '../../../lib/theme/tokens';
import { patternText } from '../../../locales/pattern';
import { symptomText } from '../../../locales/symptoms';
import { go } from '../../../navigation/go';
import { ActivePerson } from '../../records/parts/ActivePerson';
import { IconButton } from '../../common/basics/Button';
import { DayTable } from '../../common/charts/DayTable';
import { Chips, Segmented } from '../../common/forms/Chips';
import { Inline } from '../../common/basics/layout';
import { Screen } from '../../frames/Screen';
import { Select } from '../../common/forms/Select';
import { Loaded } from '../../common/loading/states';
import { NoRecords } from '../../records/parts/NoRecords';
import { Text } from '../../common/basics/Text';
import { Circumstances, Comparison } from './Breakdowns';
import { Charts } from './Charts';
import { seriesFor } from './series';

const PERIODS = [30, 90, 'year'] as const;
const MONTHS = 12;
const KINDS: RecordKind[] = ['symptomEntry', 'medication', 'schedule', 'scheduleChange', 'visit'];
/** With more symptoms than this, their chips would push the charts off the screen. */
const MOST_CHIPS = 6;

export default function PatternScreen(): ReactElement {
  const t = useText(patternText);
  const words = useText(symptomText);
  const formats = useFormats();
  const styles = useStyles();
  const personId = useActivePersonId();
  const today = dayOf(useNow());
  const whose = usePersonName(personId);
  const language = useLanguage();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>(30);
  const [chosenId, setChosenId] = useState<string>();
  const picture = useRef<View>(null);

  const choices = useSymptomChoices(personId);
  const symptoms = choices.data?.symptoms ?? [];
  const symptom = symptomWithId(symptoms, chosenId) ?? symptoms[0];
  const monthly = period === 'year';
  const range = monthly ? lastMonths(MONTHS, today) : lastDays(period, today);
  const query = useRecords(KINDS, ['pattern', personId, symptom?.ids, range], async () =>
    symptom
      ? {
          ...(await loadPatterns(symptom.ids, range)),
          events: await loadCareEvents(personId, range),
        }
      : null,
  );

  if (!symptom) {
    const action = { label: words('log'), onPress: () => go('LogSymptom') };
    return (
      <Screen title={words('pattern')}>
        <ActivePerson />
        <Loaded query={choices}>
          {() => (
            <NoRecords
              icon="chart-line"
              title={words('none')}
              body={words('noneBody')}
              action={action}
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const share = (
    <IconButton
      icon="share-nodes"
      label={t('share')}
      disabled={!query.data}
      onPress={() => shareView(picture, `pattern-${today}`)}
    />
  );
  const choice = {
    label: words('symptom'),
    options: symptoms.map(({ id, name }) => ({ value: id, label: name })),
    value: symptom.id,
    onChange: setChosenId,
  };
  const caption = dotted(whose, formats.fullSpan(range.from, range.to));

  return (
    <Screen title={words('pattern')} actions={share}>
      <ActivePerson />
      <Segmented
        label={t('period')}
        options={PERIODS.map((value) => ({
          value,
          label: value === 'year' ? t('months', { count: MONTHS }) : t('days', { count: value }),
        }))}
        value={period}
        onChange={setPeriod}
      />
      {symptoms.length <= MOST_CHIPS ? (
        <Chips hideLabel {...choice} />
      ) : (
        <Inline>
          <Select {...choice} />
        </Inline>
      )}
      <Loaded query={query}>
        {(data) => {
          if (!data) return null;
          const { current: pattern, episodes, events } = data;
          const series = seriesFor(pattern, episodes, monthly);
          const longest = {
            label: t('longest'),
            values: series.longest,
            describe: (seconds: number) => wordDuration(seconds, language),
          };
          return (
            <>
              <View style={styles.frame}>
                <View ref={picture} collapsable={false} style={styles.picture}>
                  <Charts name={symptom.name} {...{ caption, pattern, episodes, series, events }} />
                </View>
              </View>
              <DayTable
                monthly={monthly}
                label={t(monthly ? 'month.table' : 'table', { name: symptom.name })}
                columns={[
                  { label: t(series.clustered ? 'episodes' : 'entries'), values: series.counts },
                  { label: t('worst'), values: series.worst },
                  ...(episodes.durations ? [longest] : []),
                ]}
              />
              <Comparison current={pattern} before={data.before} />
              <Circumstances pattern={pattern} sites={episodes.sites} />
              <Text variant="caption">{t('caution')}</Text>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { margin: -SPACE.sm, borderRadius: RADIUS.hero, overflow: 'hidden' },
  // The shared picture needs a ground and a margin of its own.
  picture: {
    gap: SPACE.md,
    padding: SPACE.sm,
    backgroundColor: colors.page,
  },
}));
