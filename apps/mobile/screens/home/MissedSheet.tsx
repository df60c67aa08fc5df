import { isGiven } from '@rare/core/rules/medications/given';
import type { DoseOutcome } from '@rare/core/rules/medications/schedule';
import type { Round } from '@rare/core/rules/medications/today';
import type { ReactElement } from 'react';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { doseText } from '../../locales/doses';
import { Row, Rows } from '../common/basics/Row';
import { Text } from '../common/basics/Text';
import { Sheet } from '../common/overlays/Sheet';
import { recordDoses } from '../doses/actions';
import { useDoseWords } from '../doses/use-dose-words';
import { namesOf } from '../doses/wording';

interface Props {
  round: Round;
  /** Leads to where a time can be typed, or each medicine marked by itself. */
  onMore(): void;
  onClose(): void;
}

/** Records missed doses in one more tap. It presumes no time, since a wrong one would look right. */
export function MissedSheet({ round, onMore, onClose }: Props): ReactElement {
  const t = useText(doseText, isGiven(...round));
  const words = useDoseWords();
  const [first] = round;
  const whose = words.who(first.personId);
  const record = (state: DoseOutcome['state'], at = new Date()): Promise<void> =>
    recordDoses(round, { state, at }, whose).then(onClose);
  return (
    <Sheet title={namesOf(round)} onClose={onClose}>
      <Text tone="soft">
        {dotted(
          whose,
          words.when(first),
          round.length === 1 && dotted(first.doseText, first.instructions),
          t('missed'),
        )}
      </Text>
      <Rows>
        <Row icon="check" title={t('takenJustNow')} onPress={() => record('taken')} />
        <Row
          icon="clock"
          title={t('takenOnTime')}
          caption={words.when(first)}
          onPress={() => record('taken', first.dueAt)}
        />
        <Row icon="circle-minus" title={t('skipped')} onPress={() => record('skipped')} />
        <Row icon="pen" title={t(round.length > 1 ? 'oneByOne' : 'otherTime')} onPress={onMore} />
      </Rows>
    </Sheet>
  );
}
