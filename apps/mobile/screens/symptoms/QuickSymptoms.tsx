import { dayOf } from '@rare/core/rules/local-time';
import { episodesIn } from '@rare/core/rules/symptoms/episodes';
import { startersToOffer } from '@rare/core/rules/symptoms/starters';
import type { ReactElement } from 'react';
import { useRecordsAccount } from '../../lib/account/session';
import { useNow } from '../../lib/clock';
import { useLanguage, useText } from '../../lib/i18n/text';
import { useStarters } from '../../lib/queries/guides';
import { setActivePerson, useActivePersonId, usePersonOptions } from '../../lib/records/people';
import { loadEntriesBySymptom, useSymptomChoices } from '../../lib/records/symptoms';
import { useRecords } from '../../lib/records/use-records';
import { commonText } from '../../locales/common';
import { symptomText } from '../../locales/symptoms';
import { go } from '../../navigation/go';
import { Chip } from '../common/forms/Chips';
import { Inline, Section } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { Select } from '../common/forms/Select';

const SHOWN = 6;

/** Home's shortcuts: a symptom, its severity and Save make three taps. */
export function QuickSymptoms(): ReactElement | null {
  const t = useText(symptomText);
  const common = useText(commonText);
  const language = useLanguage();
  const starters = useStarters();
  const account = useRecordsAccount();
  const people = usePersonOptions();
  const personId = useActivePersonId();
  const symptoms = useSymptomChoices(personId).data?.symptoms;
  const today = dayOf(useNow());
  const logged = useRecords(['symptom', 'symptomEntry'], ['loggedToday', personId, today], () =>
    loadEntriesBySymptom(personId, { from: today, to: today }),
  ).data;
  if (!account) return null;

  const counts = logged
    ?.map(({ name, entries }) => t('todayCount', { name, count: episodesIn(entries) }))
    .join(', ');
  // They wait for the disease's own, so that no chip changes under a finger.
  const suggested =
    symptoms && !starters.onTheirWay ? startersToOffer(symptoms, starters.symptoms) : [];
  const offered = [
    ...(symptoms ?? []).filter(({ hidden }) => !hidden),
    ...suggested.map((starter) => ({ id: starter.key, name: starter[language] })),
  ];
  const whose = people.length > 0 && (
    <Select label={common('whose')} options={people} value={personId} onChange={setActivePerson} />
  );
  return (
    <Section title={t('log')} aside={whose}>
      <Inline wrap>
        {offered.slice(0, SHOWN).map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            spokenLabel={t('logNamed', { name })}
            onPress={() => go('LogSymptom', { symptom: id })}
          />
        ))}
        {offered.length > SHOWN && (
          <Chip
            icon="ellipsis"
            label={t('more')}
            spokenLabel={t('logOther')}
            onPress={() => go('LogSymptom')}
          />
        )}
        <Chip
          icon="plus"
          label={t('new')}
          spokenLabel={t('logNew')}
          onPress={() => go('LogSymptom', { symptom: 'new' })}
        />
      </Inline>
      {counts ? <Text tone="soft">{t('today', { counts })}</Text> : null}
    </Section>
  );
}
