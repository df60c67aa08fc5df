import type { RecordKind } from '@rare/core/contract/records/kinds';
import { dayOf } from '@rare/core/rules/local-time';
import { lastDays, seriesOf } from '@rare/core/rules/symptoms/pattern';
import { symptomWithId } from '@rare/core/rules/symptoms/symptom-list';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../lib/clock';
import { shareView } from '../../../lib/files/share-view';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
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

const PERIODS = [30, 90];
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
  const [days, setDays] = useState(30);
  const [chosenId, setChosenId] = useState<string>();
  const picture = useRef<View>(null);

  const choices = useSymptomChoices(personId);
  const symptoms = choices.data?.symptoms ?? [];
  const symptom = symptomWithId(symptoms, chosenId) ?? symptoms[0];
  const range = lastDays(days, today);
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
        options={PERIODS.map((count) => ({ value: count, label: t('days', { count }) }))}
        value={days}
        onChange={setDays}
      />
      {symptoms.length <= MOST_CHIPS ? (
        <Chips hideLabel {...choice} />
      ) : (
        <Inline>
          <Select {...choice} />
        </Inline>
      )}
      <Loaded query={query}>
        {(data) =>
          data && (
            <>
              <View style={styles.frame}>
                <View ref={picture} collapsable={false} style={styles.picture}>
                  <Charts
                    name={symptom.name}
                    caption={caption}
                    pattern={data.current}
                    events={data.events}
                  />
                </View>
              </View>
              <DayTable
                label={t('table', { name: symptom.name })}
                columns={[
                  { label: t('entries'), values: seriesOf(data.current.days, 'count') },
                  { label: t('worst'), values: seriesOf(data.current.days, 'max') },
                ]}
              />
              <Comparison current={data.current} before={data.before} />
              <Circumstances pattern={data.current} />
              <Text variant="caption">{t('caution')}</Text>
            </>
          )
        }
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
