import { doseChanges } from '@rare/core/rules/medications/dose-changes';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { wordChange, wordTimingAfter } from '../../../lib/i18n/rhythms';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { medicationText } from '../../../locales/medications';
import { Button } from '../../common/basics/Button';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';

const PAGE = 5;

export function History({
  regimen,
  today,
}: {
  regimen: Regimen;
  today: string;
}): ReactElement | null {
  const t = useText(medicationText);
  const common = useText(commonText);
  const formats = useFormats();
  const language = useLanguage();
  const [shown, setShown] = useState(PAGE);
  const changes = doseChanges([regimen])
    .filter(({ date }) => date <= today)
    .reverse();
  if (changes.length === 0) return null;
  return (
    <Section title={t('history')}>
      <Rows>
        {changes.slice(0, shown).map((change, index) => (
          <Row
            key={index}
            title={wordChange(change, language)}
            caption={dotted(formats.date(change.date), wordTimingAfter(change, language))}
          />
        ))}
      </Rows>
      {changes.length > shown && (
        <Button kind="plain" label={common('showMore')} onPress={() => setShown(shown * 4)} />
      )}
    </Section>
  );
}
