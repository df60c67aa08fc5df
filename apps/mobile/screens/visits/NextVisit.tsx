import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { useText } from '../../lib/i18n/text';
import { useWhose } from '../../lib/records/people';
import { useVisitsInView } from '../../lib/records/visits';
import { useFirstSync } from '../../lib/sync/status';
import { visitText } from '../../locales/visits';
import { go } from '../../navigation/go';
import { Row, Rows } from '../common/basics/Row';
import { VisitRow } from './VisitRow';

/** Home's next hospital visit, of anyone in the member's care. */
export function NextVisit(): ReactElement | null {
  const t = useText(visitText);
  const now = useNow();
  const whose = useWhose();
  const visits = useVisitsInView(now);
  const isAwaited = useFirstSync() !== undefined;
  if (!visits || (isAwaited && visits.length === 0)) return null;
  return (
    <Rows>
      {visits.length === 0 && (
        <Row
          icon="hospital"
          title={t('none')}
          caption={t('addNext')}
          onPress={() => go('NewVisit')}
        />
      )}
      {visits.map((visit) => (
        <VisitRow key={visit.id} {...{ visit, now }} home={{ whose: whose(visit.personId) }} />
      ))}
    </Rows>
  );
}
