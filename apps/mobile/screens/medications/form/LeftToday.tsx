import { isGiven } from '@rare/core/rules/medications/given';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import { nextDose } from '@rare/core/rules/medications/schedule';
import { todaysDoses } from '@rare/core/rules/medications/today';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { medicationFormText } from '../../../locales/medication-form';
import { Card } from '../../common/basics/Card';
import { Column } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { useDoseWords } from '../../doses/use-dose-words';

/** What saving would leave of today, so that a change holds no surprise. */
export function LeftToday({ regimen, now }: { regimen: Regimen; now: Date }): ReactElement {
  const t = useText(medicationFormText, isGiven(regimen.medication));
  const formats = useFormats();
  const words = useDoseWords();
  const left = todaysDoses([regimen], now).filter(({ state }) => state === 'open');
  const next = left.length === 0 && nextDose(regimen, now);
  return (
    <Card kind="hero">
      <Column gap="xs">
        <Text bold>{t('leftToday')}</Text>
        {left.map((dose) => (
          <Text key={dose.id}>{dotted(words.when(dose), dose.doseText)}</Text>
        ))}
        {left.length === 0 && <Text>{t('nothingLeft')}</Text>}
        {next && (
          <Text>
            {dotted(t('nextDose', { when: formats.dayAndTime(next.dueAt) }), next.doseText)}
          </Text>
        )}
        {regimen.schedules.length > 1 && <Text variant="caption">{t('appliesFromNext')}</Text>}
      </Column>
    </Card>
  );
}
