import type { DoseLog } from '@rare/core/contract/records/medications';
import { isGiven, isInjected } from '@rare/core/rules/medications/given';
import type { Round } from '@rare/core/rules/medications/today';
import { isFarOff } from '@rare/core/rules/medications/which-dose';
import type { ReactElement } from 'react';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { doseText } from '../../locales/doses';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { shownState } from '../doses/DoseState';
import { MarkButtons } from '../doses/MarkButtons';
import { useDoseWords } from '../doses/use-dose-words';
import { Amount } from './DoseLine';

interface Props {
  round: Round;
  now: Date;
  /** How many lines there are for its medicines' names. */
  names: number;
  onMark(state: DoseLog['state']): unknown;
  /** Opens a single dose in full. */
  onOpen(): void;
}

/** The dose to deal with next, or all that one person takes at that time. */
export function DueTile({ round, now, names, onMark, onOpen }: Props): ReactElement {
  const given = isGiven(...round);
  const t = useText(doseText, given);
  const words = useDoseWords();
  const [first] = round;
  const count = round.length;
  const early = isFarOff(first, now);
  const named = count > names ? round.slice(0, names - 1) : round;
  const shared =
    round.every((dose) => dose.instructions === first.instructions) && first.instructions;

  const actions = (): ReactElement => {
    if (count === 1) return <MarkButtons early={early} given={given} onMark={onMark} />;
    return (
      <Inline wrap align="stretch">
        <Button
          grow
          kind={early ? 'outline' : 'primary'}
          label={t('takeAll', { count })}
          onPress={() => onMark('taken')}
        />
        <Button grow kind="outline" label={t('oneByOne')} onPress={() => go('Doses')} />
      </Inline>
    );
  };
  return (
    <Card kind="tile">
      <Column gap="none">
        <Text bold variant="figure" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {dotted(words.who(first.personId), count > 1 ? t('medicines', { count }) : first.name)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {dotted(words.when(first), count === 1 && first.doseText, t(shownState(first, now)))}
        </Text>
        {shared ? <Text bold>{shared}</Text> : null}
        {count > 1 &&
          named.map(({ id, name, doseText: amount, instructions }) => (
            <Inline key={id} spread>
              <Column gap="none" grow>
                <Text numberOfLines={1}>{name}</Text>
                {instructions && !shared ? <Text variant="caption">{instructions}</Text> : null}
              </Column>
              <Amount text={amount} />
            </Inline>
          ))}
        {count > named.length && <Text>{t('andMore', { count: count - named.length })}</Text>}
      </Column>
      {actions()}
      {count === 1 && isInjected(first) && (
        <Button small kind="plain" label={t('withDetails')} onPress={onOpen} />
      )}
    </Card>
  );
}
