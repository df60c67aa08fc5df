import { groupBy } from '@rare/core/rules/groups';
import { dayOf } from '@rare/core/rules/local-time';
import { adherenceOf } from '@rare/core/rules/medications/adherence';
import { RECENT_DAYS } from '@rare/core/rules/medications/guidance';
import { longGaps } from '@rare/core/rules/medications/long-gaps';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import { dosesBetween, type Dose } from '@rare/core/rules/medications/schedule';
import type { Round } from '@rare/core/rules/medications/today';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { recentFrom } from '../../lib/records/use-medications';
import { SPACE } from '../../lib/theme/tokens';
import { doseText } from '../../locales/doses';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Card, Pill } from '../common/basics/Card';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { AsNeededTile } from '../doses/AsNeededTile';
import { DoseSheet } from '../doses/DoseSheet';
import { useDoseWords } from '../doses/use-dose-words';
import { useMarking } from '../doses/use-marking';
import { DoseLine } from './DoseLine';
import { DueTile } from './DueTile';
import { LongGaps } from './LongGaps';
import { MissedSheet } from './MissedSheet';
import { NothingOpen } from './NothingOpen';
import { useHeroPlan } from './use-hero-plan';

/** How far today has got, for each person: one figure for several would describe none of them. */
function Progress(props: { regimens: Regimen[]; now: Date }): ReactElement | null {
  const { regimens, now } = props;
  const t = useText(doseText);
  const formats = useFormats();
  const words = useDoseWords();
  const today = dayOf(now);
  const week = dosesBetween(regimens, recentFrom(today), today, now).filter(
    ({ asNeeded }) => !asNeeded,
  );
  if (week.length === 0) return null;
  const isOnePerson = new Set(week.map(({ personId }) => personId)).size === 1;
  const todays = week.filter(({ date }) => date === today);
  const people = [...groupBy(todays, ({ personId }) => String(personId))].map(([key, doses]) => ({
    key,
    who: words.who(doses[0].personId) ?? '',
    taken: adherenceOf(doses).taken,
    count: doses.length,
  }));
  const share = formats.percent(adherenceOf(week).share);
  return (
    <Inline spread={isOnePerson} wrap gap="xs">
      {people
        .sort((a, b) => a.who.localeCompare(b.who))
        .map(({ key, ...values }) => (
          <Pill key={key} label={t(isOnePerson ? 'progress' : 'progressOf', values)} />
        ))}
      {isOnePerson && <Text variant="caption">{t('lastDays', { count: RECENT_DAYS, share })}</Text>}
    </Inline>
  );
}

/** The hero of a member who has medicines: what to deal with next, then the rest of the day. */
export function TodaysDoses({ regimens, now }: { regimens: Regimen[]; now: Date }): ReactElement {
  const t = useText(doseText);
  const { doses, round, names, lines, asNeeded, unseen } = useHeroPlan(regimens, now);
  const { mark, question } = useMarking();
  const [opened, setOpened] = useState<Dose>();
  const [missed, setMissed] = useState<Round>();
  const gaps = longGaps(regimens, now);
  const missedUnseen = unseen.filter(({ state }) => state === 'missed').length;

  const openInFull = ([first, second]: Round): void => {
    setMissed(undefined);
    if (!second) setOpened(first);
    else go('Doses', first.date === dayOf(now) ? undefined : { date: first.date });
  };
  return (
    <Card kind="hero" style={{ gap: SPACE.sm }}>
      <Progress regimens={regimens} now={now} />
      {round && (
        // A new key makes the next dose's buttons new ones, which a double tap cannot reach.
        <DueTile
          key={round[0].id}
          {...{ round, now, names }}
          onMark={(state) => mark(round, state)}
          onOpen={() => setOpened(round[0])}
        />
      )}
      {gaps.length > 0 && <LongGaps gaps={gaps} onOpen={setOpened} />}
      {!round && gaps.length === 0 && <NothingOpen {...{ regimens, now, doses }} />}
      {lines.map((line) => (
        <DoseLine
          key={line[0].id}
          doses={line}
          now={now}
          onPress={() => (line[0].state === 'missed' ? setMissed(line) : openInFull(line))}
        />
      ))}
      {asNeeded.map((regimen) => (
        <AsNeededTile key={regimen.medication.id} regimen={regimen} />
      ))}
      {unseen.length > 0 && (
        <Column style={{ marginTop: -SPACE.xs, marginBottom: -SPACE.md }}>
          <Button
            small
            kind="plain"
            label={dotted(
              t('seeAll'),
              missedUnseen > 0 && t('missedCount', { count: missedUnseen }),
            )}
            onPress={() => go('Doses')}
          />
        </Column>
      )}
      {question}
      {missed && (
        <MissedSheet
          round={missed}
          onMore={() => openInFull(missed)}
          onClose={() => setMissed(undefined)}
        />
      )}
      {opened && <DoseSheet dose={opened} onClose={() => setOpened(undefined)} />}
    </Card>
  );
}
