import { dayOf, momentOf } from '@rare/core/rules/local-time';
import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { useText } from '../../lib/i18n/text';
import { useActivePersonId } from '../../lib/records/people';
import { listRecords } from '../../lib/records/store';
import { useRecords } from '../../lib/records/use-records';
import { hasPassed, type LocalVisit } from '../../lib/records/visits';
import { visitText } from '../../locales/visits';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Column, Section } from '../common/basics/layout';
import { Rows } from '../common/basics/Row';
import { Loaded } from '../common/loading/states';
import { NoRecords } from '../records/parts/NoRecords';
import { VisitRow } from './VisitRow';

const PAST_SHOWN = 5;

/** The Visits part of the Records tab, for the active person. */
export function VisitsView(): ReactElement {
  const t = useText(visitText);
  const now = useNow();
  const personId = useActivePersonId();
  const midnight = momentOf(dayOf(now)).toISOString();
  const query = useRecords(['visit'], ['visitsAround', personId, midnight], async () => {
    const latest = { newestFirst: true, limit: PAST_SHOWN + 1 };
    const earlier = await listRecords('visit', { personId, before: midnight, ...latest });
    return [...earlier.reverse(), ...(await listRecords('visit', { personId, from: midnight }))];
  });
  const section = (title: string, visits: LocalVisit[]): ReactElement | false =>
    visits.length > 0 && (
      <Section title={title}>
        <Rows>
          {visits.map((visit) => (
            <VisitRow key={visit.id} visit={visit} now={now} />
          ))}
        </Rows>
      </Section>
    );
  return (
    <Column>
      <Loaded query={query}>
        {(visits) => {
          const past = visits.filter((visit) => hasPassed(visit, now)).reverse();
          return (
            <>
              {section(t('upcoming'), visits.slice(past.length)) || (
                <NoRecords icon="hospital" title={t('none')} body={t('noneBody')} />
              )}
              <Button icon="plus" label={t('add')} onPress={() => go('NewVisit')} />
              {section(t('past'), past.slice(0, PAST_SHOWN))}
              {past.length > PAST_SHOWN && (
                <Button kind="outline" label={t('allPast')} onPress={() => go('PastVisits')} />
              )}
            </>
          );
        }}
      </Loaded>
    </Column>
  );
}
