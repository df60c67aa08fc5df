import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { useWhose } from '../../lib/records/people';
import { useVisitsInView } from '../../lib/records/visits';
import { Rows } from '../common/Row';
import { VisitRow } from './VisitRow';

/** Home's next hospital visit, of anyone in the member's care. */
export function NextVisit(): ReactElement | null {
  const [now, whose] = [useNow(), useWhose()];
  const visits = useVisitsInView(now);
  if (visits.length === 0) return null;
  return (
    <Rows>
      {visits.map((visit) => (
        <VisitRow key={visit.id} {...{ visit, now }} home={{ whose: whose(visit.personId) }} />
      ))}
    </Rows>
  );
}
