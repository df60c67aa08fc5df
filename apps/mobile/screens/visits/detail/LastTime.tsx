import type { ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { listRecords } from '../../../lib/records/store';
import { useRecords } from '../../../lib/records/use-records';
import { isSameClinic, type LocalVisit } from '../../../lib/records/visits';
import { visitText } from '../../../locales/visits';
import { Card } from '../../common/basics/Card';
import { Section } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';

/** The notes of the previous visit to the same clinic, to prepare this one from. */
export function LastTime({ visit }: { visit: LocalVisit }): ReactElement | null {
  const t = useText(visitText);
  const formats = useFormats();
  const { personId, at } = visit;
  const earlier = useRecords(['visit'], ['visitsBefore', personId, at], () =>
    listRecords('visit', { personId, before: at, newestFirst: true, limit: 30 }),
  );
  const last = earlier.data?.find((other) => isSameClinic(other, visit));
  if (!last?.notes) return null;
  return (
    <Section title={t('lastNotes', { date: formats.date(last.at) })}>
      <Card>
        <Text selectable>{last.notes}</Text>
      </Card>
    </Section>
  );
}
