import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { moderationText } from '../../../locales/moderation';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';

const RULES = [
  ['experience', 'comments'],
  ['urgent', 'truck-medical'],
  ['privacy', 'user-shield'],
  ['respect', 'heart'],
  ['reports', 'flag'],
] as const;

export default function GuidelinesScreen(): ReactElement {
  const t = useText(moderationText);
  return (
    <Screen title={t('guidelines')}>
      <Rows>
        {RULES.map(([rule, icon]) => (
          <Row key={rule} icon={icon} title={t(`rule.${rule}`)} caption={t(`why.${rule}`)} />
        ))}
      </Rows>
    </Screen>
  );
}
