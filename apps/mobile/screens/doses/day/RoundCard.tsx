import type { DoseLog } from '@rare/core/contract/records/medications';
import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { nextRound, type Round } from '@rare/core/rules/medications/today';
import { isFarOff } from '@rare/core/rules/medications/which-dose';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { syncStateOfDose } from '../../../lib/records/doses';
import { textRoom } from '../../../lib/theme/text-scale';
import { SPACE } from '../../../lib/theme/tokens';
import { doseText } from '../../../locales/doses';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Icon } from '../../common/basics/Icon';
import { Column, Inline } from '../../common/basics/layout';
import { SyncMark } from '../../records/parts/SyncMark';
import { Text } from '../../common/basics/Text';
import { Touch } from '../../common/basics/Touch';
import { DoseState, shownState } from '../DoseState';
import { MarkButtons } from '../MarkButtons';
import { useDoseWords } from '../use-dose-words';
import { wordGiven } from '../wording';

interface Shared {
  now: Date;
  /** From before the medication was entered, so not missed. */
  untracked?: boolean;
  onOpen(dose: Dose): void;
  onMark(round: Round, state: DoseLog['state']): unknown;
}

/** One tap marks a dose only on its own day, or while it is still open after midnight. */
const isMarkable = ({ state, date }: Dose, now: Date): boolean =>
  state === 'open' && date <= dayOf(now);

function DoseTile(props: Shared & { dose: Dose }): ReactElement {
  const { dose, now, untracked, onOpen, onMark } = props;
  const given = isGiven(dose);
  const t = useText(doseText, given);
  const formats = useFormats();
  const words = useDoseWords();
  const state = untracked ? 'untracked' : shownState(dose, now);
  const { log } = dose;
  const takenWhen = (at: string): string =>
    dayOf(new Date(at)) === dose.date
      ? formats.time(at)
      : `${formats.date(at)} ${formats.time(at)}`;
  const caption = dotted(
    wordGiven(dose),
    !log && dose.instructions,
    dose.asNeeded
      ? t('asNeeded')
      : log?.state === 'taken' && t('takenAt', { when: takenWhen(log.at) }),
    log?.reason,
    log?.deviceName,
  );
  const others = dose.otherLogs.map((other) =>
    t('alsoRecorded', { log: words.account(other, dose) }),
  );
  return (
    <Card style={{ paddingVertical: SPACE.md, gap: SPACE.sm }}>
      <Touch
        label={dotted(words.spoken(dose), t(state), caption, ...others)}
        onPress={() => onOpen(dose)}
      >
        <Inline wrap>
          <Column gap="none" grow style={{ minWidth: textRoom(100) }}>
            <Text bold>{dose.name}</Text>
            <Text variant="caption">{caption}</Text>
            {others.length > 0 && (
              <Text variant="caption" bold tone="warning">
                {others.join('\n')}
              </Text>
            )}
          </Column>
          {/* Under the state, so that the tiles below stay put when the mark clears. */}
          <Column gap="none" style={{ alignItems: 'flex-end' }}>
            <DoseState state={state} given={given} />
            <SyncMark record={syncStateOfDose(dose)} />
          </Column>
          <Icon name="chevron-right" size={13} tone="soft" />
        </Inline>
      </Touch>
      {isMarkable(dose, now) && (
        <MarkButtons
          early={isFarOff(dose, now)}
          given={given}
          naming={dose}
          onMark={(marked) => onMark([dose], marked)}
        />
      )}
    </Card>
  );
}

type Props = Shared & { round: Round; date: string };

/** One person's doses at one time, on the list of `date`. */
export function RoundCard({ round, date, ...shared }: Props): ReactElement {
  const t = useText(doseText, isGiven(...round));
  const words = useDoseWords();
  const [first] = round;
  const open = nextRound(round.filter((dose) => isMarkable(dose, shared.now)));
  const title = dotted(
    first.date === date ? first.time : words.when(first),
    words.who(first.personId),
  );
  const takeAll = open && t('takeAll', { count: open.length });
  return (
    <Column gap="sm">
      <Inline spread wrap>
        <Text bold>{title}</Text>
        {takeAll && open.length > 1 && (
          <Button
            small
            kind={isFarOff(first, shared.now) ? 'outline' : 'primary'}
            icon="check-double"
            label={takeAll}
            spokenLabel={`${takeAll}: ${title}`}
            onPress={() => shared.onMark(open, 'taken')}
          />
        )}
      </Inline>
      {round.map((dose) => (
        <DoseTile key={dose.id} dose={dose} {...shared} />
      ))}
    </Column>
  );
}
