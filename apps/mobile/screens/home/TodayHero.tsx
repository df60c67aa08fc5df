import type { DoseLog } from '@rare/core/contract/records/medications';
import { adherenceOf } from '@rare/core/rules/medications/adherence';
import { RECENT_DAYS } from '@rare/core/rules/medications/guidance';
import { dayOf } from '@rare/core/rules/local-time';
import { isArchived, type Regimen } from '@rare/core/rules/medications/regimen';
import { dosesBetween, nextDose, type Dose } from '@rare/core/rules/medications/schedule';
import { isPressing, linesOf, nextRound, notableLines } from '@rare/core/rules/medications/today';
import { todaysDoses, type Round } from '@rare/core/rules/medications/today';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { useHousehold } from '../../lib/records/people';
import { recentFrom, useMedicationsWithStock } from '../../lib/records/use-medications';
import { useFirstSync } from '../../lib/sync/status';
import { SPACE } from '../../lib/theme/tokens';
import { doseText } from '../../locales/doses';
import { homeText } from '../../locales/home';
import { medicationText } from '../../locales/medications';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Card, Pill } from '../common/basics/Card';
import { Column, Inline } from '../common/basics/layout';
import { Loaded, Loading } from '../common/loading/states';
import { Text } from '../common/basics/Text';
import { markNow, steadily } from '../doses/actions';
import { AsNeededTile, isAsNeeded } from '../doses/AsNeededTile';
import { DoseSheet } from '../doses/DoseSheet';
import { useDoseWords } from '../doses/use-dose-words';
import { DoseLine } from './DoseLine';
import { DueTile } from './DueTile';
import { useSpareLines } from './use-hero-room';

/** The shortest screen names this many of a round's medicines. */
const LEAST_NAMES = 3;
/** An as-needed tile is taller than a line. */
const TILE_LINES = 1.5;

interface Props {
  regimens: Regimen[];
  now: Date;
}

function Progress({ regimens, now }: Props): ReactElement {
  const t = useText(doseText);
  const formats = useFormats();
  const today = dayOf(now);
  const week = dosesBetween(regimens, recentFrom(today), today, now);
  const { taken, skipped, missed, open } = adherenceOf(week.filter(({ date }) => date === today));
  const count = taken + skipped + missed + open;
  const share = formats.percent(adherenceOf(week).share);
  // One figure for several people would describe none of them.
  const isOnePerson = new Set(week.map(({ personId }) => personId)).size === 1;
  return (
    <Inline spread wrap gap="xs">
      {count > 0 && <Pill label={t('progress', { taken, count })} />}
      {isOnePerson && <Text variant="caption">{t('lastDays', { count: RECENT_DAYS, share })}</Text>}
    </Inline>
  );
}

function NothingOpen({ regimens, now, doses }: Props & { doses: Dose[] }): ReactElement {
  const t = useText(doseText);
  const words = useDoseWords();
  const { taken, share } = adherenceOf(doses);
  const [next] = regimens
    .flatMap((regimen) => nextDose(regimen, now) ?? [])
    .sort((a, b) => a.dueAt.getTime() - b.dueAt.getTime());
  const title =
    share === null ? 'noneToday' : taken > 0 && share === 1 ? 'allTaken' : 'noMoreToday';
  return (
    <Column gap="none" style={{ padding: SPACE.xs }}>
      <Text variant="section">{t(title)}</Text>
      {next && (
        <Text variant="caption" numberOfLines={2}>
          {t('nextIs', { what: dotted(words.spoken(next), next.doseText) })}
        </Text>
      )}
    </Column>
  );
}

/** Its height is bounded, so that what follows it stays on the first screen. */
function Today({ regimens, now }: Props): ReactElement {
  const t = useText(doseText);
  const words = useDoseWords();
  const spare = useSpareLines();
  const [answered, setAnswered] = useState<{ round: Round; state: DoseLog['state'] }>();
  const [opened, setOpened] = useState<Dose>();
  const doses = todaysDoses(regimens, now);
  const round = answered?.round ?? nextRound(doses);
  const others = linesOf(doses.filter(({ id }) => !round?.some((due) => due.id === id)));
  const asNeeded = regimens.filter((regimen) => isAsNeeded(regimen, dayOf(now)));
  // Two names take the room of one line.
  const names = Math.min(round?.length ?? 0, LEAST_NAMES + 2 * spare);
  const forNames = names > 1 ? Math.floor(names / 2) : 0;
  const room = (round ? 2 : 3) + spare - forNames;
  const pressing = others.filter((line) => isPressing(line, now)).length;
  const tiles = asNeeded.slice(0, Math.max(0, Math.floor((room - pressing) / TILE_LINES)));
  // A tile says when its medicine was last taken.
  const untold = others.filter(
    (line) =>
      !line.every((dose) => tiles.some(({ medication }) => medication.id === dose.medicationId)),
  );
  const lines = notableLines(untold, Math.floor(room - tiles.length * TILE_LINES), now);
  const unseen = untold.filter((line) => !lines.includes(line)).flat();
  const missed = unseen.filter(({ state }) => state === 'missed').length;

  const mark = async (marked: Round, state: DoseLog['state']): Promise<void> => {
    setAnswered({ round: marked, state });
    try {
      await steadily(markNow(marked, state, words.who(marked[0].personId)));
    } finally {
      setAnswered(undefined);
    }
  };
  return (
    <Card kind="hero" style={{ gap: SPACE.sm }}>
      <Progress regimens={regimens} now={now} />
      {round ? (
        <DueTile
          {...{ round, now, names }}
          answer={answered?.state}
          onMark={(state) => mark(round, state)}
        />
      ) : (
        <NothingOpen {...{ regimens, now, doses }} />
      )}
      {lines.map((line) => (
        <DoseLine
          key={line[0].id}
          doses={line}
          now={now}
          onPress={() => (line.length > 1 ? go('Doses') : setOpened(line[0]))}
        />
      ))}
      {tiles.map((regimen) => (
        <AsNeededTile key={regimen.medication.id} regimen={regimen} />
      ))}
      {(unseen.length > 0 || tiles.length < asNeeded.length) && (
        <Column style={{ marginTop: -SPACE.xs, marginBottom: -SPACE.md }}>
          <Button
            small
            kind="plain"
            label={dotted(t('seeAll'), missed > 0 && t('missedCount', { count: missed }))}
            onPress={() => go('Doses')}
          />
        </Column>
      )}
      {opened && <DoseSheet dose={opened} onClose={() => setOpened(undefined)} />}
    </Card>
  );
}

function NoMedications({ hadSome }: { hadSome: boolean }): ReactElement {
  const t = useText(medicationText);
  const words = useText(homeText);
  const isAlone = useHousehold().data?.people.length === 0;
  if (useFirstSync() === 'running') return <Loading />;
  return (
    <Card kind="hero">
      <Column gap="xs">
        <Text variant="section" maxFontSizeMultiplier={1.5}>
          {t(hadSome ? 'noneInUse' : 'none')}
        </Text>
        <Text>{t('noneBody')}</Text>
      </Column>
      <Button icon="plus" label={t('add')} onPress={() => go('NewMedication')} />
      {!hadSome && isAlone && (
        <Column style={{ marginVertical: -SPACE.sm }}>
          <Button small kind="plain" label={words('forSomeoneElse')} onPress={() => go('People')} />
        </Column>
      )}
    </Card>
  );
}

export function TodayHero(): ReactElement {
  const now = useNow();
  const today = dayOf(now);
  return (
    <Loaded query={useMedicationsWithStock(today)}>
      {({ regimens }) =>
        regimens.every((regimen) => isArchived(regimen, today)) &&
        todaysDoses(regimens, now).length === 0 ? (
          <NoMedications hadSome={regimens.length > 0} />
        ) : (
          <Today regimens={regimens} now={now} />
        )
      }
    </Loaded>
  );
}
