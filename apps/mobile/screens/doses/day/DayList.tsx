import { dayOf } from '@rare/core/rules/local-time';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import { dosesBetween, untrackedDoses, type Dose } from '@rare/core/rules/medications/schedule';
import { dosesInView, roundsOf } from '@rare/core/rules/medications/today';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useLogsFrom } from '../../../lib/sync/status';
import { doseText } from '../../../locales/doses';
import { medicationText } from '../../../locales/medications';
import { go } from '../../../navigation/go';
import { Section } from '../../common/basics/layout';
import { NoRecords, OlderOnTheirWay } from '../../records/parts/NoRecords';
import { Text } from '../../common/basics/Text';
import { AsNeededTile, isAsNeeded } from '../AsNeededTile';
import { DoseSheet } from '../DoseSheet';
import { useMarking } from '../use-marking';
import { RoundCard } from './RoundCard';

interface Props {
  regimens: Regimen[];
  date: string;
  now: Date;
}

export function DayList({ regimens, date, now }: Props): ReactElement {
  const t = useText(doseText);
  const words = useText(medicationText);
  const [opened, onOpen] = useState<Dose>();
  const { mark: onMark, question } = useMarking();
  const today = dayOf(now);
  const logsFrom = useLogsFrom(today);
  const doses =
    date === today ? dosesInView(regimens, now) : dosesBetween(regimens, date, date, now);
  const untracked = untrackedDoses(regimens, date, now);
  const asNeeded = date > today ? [] : regimens.filter((regimen) => isAsNeeded(regimen, today));
  const cards = (of: Dose[]): ReactElement[] =>
    roundsOf(of).map((round) => (
      <RoundCard
        key={round[0].id}
        {...{ round, date, now, onOpen, onMark }}
        untracked={of === untracked}
      />
    ));

  if (date < logsFrom) return <OlderOnTheirWay />;
  if (regimens.length === 0) {
    const action = { label: words('add'), onPress: () => go('NewMedication') };
    return (
      <NoRecords icon="pills" title={words('none')} body={words('noneBody')} action={action} />
    );
  }
  return (
    <>
      {doses.length + untracked.length === 0 && <Text tone="soft">{t('noneThatDay')}</Text>}
      {cards(doses)}
      {untracked.length > 0 && <Text variant="caption">{t('beforeEntered')}</Text>}
      {cards(untracked)}
      {asNeeded.length > 0 && (
        <Section title={t('asNeeded')}>
          {asNeeded.map((regimen) => (
            <AsNeededTile
              key={regimen.medication.id}
              kind="card"
              regimen={regimen}
              earlier={date < today ? { date, onOpen } : undefined}
            />
          ))}
        </Section>
      )}
      {question}
      {opened && <DoseSheet dose={opened} onClose={() => onOpen(undefined)} />}
    </>
  );
}
