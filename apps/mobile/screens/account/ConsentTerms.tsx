import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { consentText } from '../../locales/consent';
import { Row, Rows } from '../common/basics/Row';

const TERMS = [
  ['what', 'notes-medical'],
  ['why', 'bell'],
  ['who', 'lock'],
  ['until', 'clock'],
] as const;

export function ConsentTerms(): ReactElement {
  const t = useText(consentText);
  return (
    <Rows>
      {TERMS.map(([term, icon]) => (
        <Row key={term} icon={icon} title={t(term)} caption={t(`${term}Body`)} />
      ))}
    </Rows>
  );
}
