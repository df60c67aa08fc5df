import type { DoseLog } from '@rare/core/contract/records/medications';
import type { Dose } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { doseText } from '../../locales/doses';
import { Button } from '../common/basics/Button';
import { Inline } from '../common/basics/layout';
import { useDoseWords } from './use-dose-words';

interface Props {
  /** Its time is far off, so Taken is offered but does not call to be pressed. */
  early: boolean;
  given: boolean;
  /** Names the dose to a screen reader, where a list has several pairs of these. */
  naming?: Dose;
  onMark(state: DoseLog['state']): unknown;
}

export function MarkButtons({ early, given, naming, onMark }: Props): ReactElement {
  const t = useText(doseText, given);
  const words = useDoseWords();
  const labels = (key: 'taken' | 'skip'): { label: string; spokenLabel?: string } => ({
    label: t(key),
    spokenLabel: naming && `${t(key)}: ${words.spoken(naming)}`,
  });
  const size = { grow: true, small: Boolean(naming) };
  return (
    <Inline wrap>
      <Button
        {...size}
        {...labels('taken')}
        kind={early ? 'outline' : 'primary'}
        icon="check"
        onPress={() => onMark('taken')}
      />
      <Button {...size} {...labels('skip')} kind="outline" onPress={() => onMark('skipped')} />
    </Inline>
  );
}
