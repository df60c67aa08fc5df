import type { Association } from '@rare/core/contract/associations';
import type { ReactElement, ReactNode } from 'react';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { associationsText } from '../../locales/associations';
import { Card, Pill, Stat } from '../common/basics/Card';
import { LinkedText } from '../common/basics/LinkedText';
import { Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';

interface Props {
  association: Association;
  children?: ReactNode;
}

/** Who an association is and how many stand behind it. */
export function Overview({ association, children }: Props): ReactElement {
  const t = useText(associationsText);
  const formats = useFormats();
  const { name, diseases, description, memberCount, growth, myRole } = association;
  const change = growth[growth.length - 1]?.change ?? 0;
  return (
    <Card kind="hero">
      <Inline wrap>
        {diseases.map((disease) => (
          <Pill key={disease.id} label={formats.disease(disease)} />
        ))}
        {myRole && <Pill icon="circle-check" label={t(myRole)} />}
      </Inline>
      <Text variant="title" aria-level={2}>
        {name}
      </Text>
      <LinkedText numberOfLines={6}>{description}</LinkedText>
      <Inline wrap align="stretch">
        <Stat value={formats.number(memberCount)} label={t('members')} />
        <Stat value={`${change > 0 ? '+' : ''}${formats.number(change)}`} label={t('thisMonth')} />
      </Inline>
      {children}
    </Card>
  );
}
