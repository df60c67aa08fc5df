import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { useText } from '../../lib/i18n/text';
import { usePeople } from '../../lib/records/people';
import { useVisitsInView } from '../../lib/records/visits';
import { commonText } from '../../locales/common';
import { Rows } from '../common/Row';
import { VisitRow } from './VisitRow';

/** Home's next hospital visit, of anyone in the member's care. */
export function NextVisit(): ReactElement | null {
  const [t, now, people] = [useText(commonText), useNow(), usePeople()];
  const visits = useVisitsInView(now);
  if (visits.length === 0) return null;
  const nameOf = (personId: string | null): string | undefined =>
    personId === null && people.length > 0
      ? t('me')
      : people.find(({ id }) => id === personId)?.name;
  return (
    <Rows>
      {visits.map((visit) => (
        <VisitRow key={visit.id} {...{ visit, now }} home={{ whose: nameOf(visit.personId) }} />
      ))}
    </Rows>
  );
}
