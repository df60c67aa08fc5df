// Small pieces that the screens of associations, surveys and programmes share.
import type { AssociationSummary, Host } from '@rare/core/contract/associations';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { associationsText } from '../../locales/associations';
import { go } from '../../navigation/go';
import { Meter, Pill } from '../common/basics/Card';
import { Column, Inline } from '../common/basics/layout';
import { Row, Rows } from '../common/basics/Row';
import { Text } from '../common/basics/Text';

export function AssociationRow({ association }: { association: AssociationSummary }): ReactElement {
  const t = useText(associationsText);
  const formats = useFormats();
  const { id, name, diseases, memberCount: count, myRole } = association;
  const members = t('memberCount', { count, figure: formats.number(count) });
  return (
    <Row
      icon="people-group"
      title={name}
      caption={dotted(diseases.slice(0, 3).map(formats.disease).join(', '), members)}
      marks={myRole && <Pill bare icon="circle-check" label={t(myRole)} />}
      onPress={() => go('Association', { associationId: id })}
    />
  );
}

/** The way from a notice, survey or programme to its association. */
export function HostLink({ host }: { host: Host }): ReactElement {
  const open = (): void => go('Association', { associationId: host.id });
  return (
    <Rows>
      <Row icon="people-group" title={host.name} onPress={open} />
    </Rows>
  );
}

interface BarProps {
  label: string;
  note?: string;
  figure: string;
  share: number;
}

/** One line of a bar chart. */
export function Bar({ label, note, figure, share }: BarProps): ReactElement {
  return (
    <Column gap="xs">
      <Inline spread align="flex-end">
        <Text grow>{label}</Text>
        <Text bold style={{ flexShrink: 0 }}>
          {figure}
        </Text>
      </Inline>
      <Meter share={share} label={label} />
      {Boolean(note) && <Text variant="caption">{note}</Text>}
    </Column>
  );
}
