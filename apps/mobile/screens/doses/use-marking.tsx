import type { DoseLog } from '@rare/core/contract/records/medications';
import { isGiven } from '@rare/core/rules/medications/given';
import type { Dose } from '@rare/core/rules/medications/schedule';
import type { Round } from '@rare/core/rules/medications/today';
import { dosesMeant, isFarOff } from '@rare/core/rules/medications/which-dose';
import { useState, type ReactElement } from 'react';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { loadDosesAround } from '../../lib/records/doses';
import { doseText } from '../../locales/doses';
import { Button } from '../common/basics/Button';
import { Row, Rows } from '../common/basics/Row';
import { Text } from '../common/basics/Text';
import { Sheet } from '../common/overlays/Sheet';
import { recordDoses, takeAsNeeded } from './actions';
import { useDoseWords } from './use-dose-words';
import { namesOf, wordLogTime, wordSpan } from './wording';

interface Question {
  state: DoseLog['state'];
  /** The likelier first. */
  choices: Round[];
  tapped: Round;
  around: Dose[];
  at: Date;
}

function WhichDose({ onClose, ...question }: Question & { onClose(): void }): ReactElement {
  const { state, choices, tapped, around, at } = question;
  const t = useText(doseText, isGiven(...tapped));
  const words = useDoseWords();
  const [first] = tapped;
  const whose = words.who(first.personId);
  const [last] = around
    .filter((dose) => dose.state === 'taken')
    .sort((a, b) => Date.parse(b.log?.at ?? '') - Date.parse(a.log?.at ?? ''));
  const lastTaken = last?.log && dotted(wordLogTime(last.log), tapped.length > 1 && last.name);
  const mayBeExtra = state === 'taken' && tapped.length === 1 && isFarOff(first, at);

  const choose = async (round: Round): Promise<void> => {
    await recordDoses(round, { state, at: new Date() }, whose);
    onClose();
  };
  const recordExtra = (): Promise<unknown> => {
    onClose();
    return takeAsNeeded(first.medicationId, { whose });
  };
  return (
    <Sheet title={t(`which.${state}`)} onClose={onClose}>
      {Boolean(whose ?? lastTaken) && (
        <Text tone="soft">{dotted(whose, lastTaken && t('lastTaken', { when: lastTaken }))}</Text>
      )}
      <Rows>
        {choices.map((round) => {
          const [dose] = round;
          const ahead = dose.dueAt.getTime() - at.getTime();
          const timing = t(ahead > 0 ? 'dueIn' : 'dueAgo', { span: wordSpan(ahead) });
          return (
            <Row
              key={dose.id}
              icon={ahead > 0 ? 'clock' : 'clock-rotate-left'}
              title={dotted(words.when(dose), namesOf(round))}
              caption={dotted(round.length === 1 && dose.doseText, timing)}
              onPress={() => choose(round)}
            />
          );
        })}
      </Rows>
      {mayBeExtra && <Button kind="plain" label={t('wasExtra')} onPress={recordExtra} />}
    </Sheet>
  );
}

interface Marking {
  /** What a tap on Taken, Take all or Skip does. */
  mark(round: Round, state: DoseLog['state']): Promise<void>;
  /** Asks which dose was meant, when that is in doubt. */
  question: ReactElement | undefined;
}

export function useMarking(): Marking {
  const words = useDoseWords();
  const [asked, setAsked] = useState<Question>();
  return {
    async mark(tapped, state) {
      const at = new Date();
      const around = await loadDosesAround(tapped, at);
      const choices = dosesMeant(tapped, state, around, at);
      if (choices) setAsked({ state, choices, tapped, around, at });
      else await recordDoses(tapped, { state, at }, words.who(tapped[0].personId));
    },
    question: asked && <WhichDose {...asked} onClose={() => setAsked(undefined)} />,
  };
}
