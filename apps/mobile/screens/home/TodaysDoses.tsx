import { longGaps } from '@rare/core/rules/medications/long-gaps';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import type { Dose } from '@rare/core/rules/medications/schedule';
import type { Round } from '@rare/core/rules/medications/today';
import { dayOf } from '@rare/core/rules/local-time';
import { useState, type ReactElement } from 'react';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { SPACE } from '../../lib/theme/tokens';
import { doseText } from '../../locales/doses';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Column } from '../common/basics/layout';
import { AsNeededTile } from '../doses/AsNeededTile';
import { DoseSheet } from '../doses/DoseSheet';
import { useMarking } from '../doses/use-marking';
import { DoseLine } from './DoseLine';
import { DueTile } from './DueTile';
import { LongGaps } from './LongGaps';
import { MissedSheet } from './MissedSheet';
import { NothingOpen } from './NothingOpen';
import { Progress } from './Progress';
import { useHeroPlan } from './use-hero-plan';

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
