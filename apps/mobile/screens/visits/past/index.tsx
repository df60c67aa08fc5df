import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useActivePersonId } from '../../../lib/records/people';
import { useRecordPages } from '../../../lib/records/use-record-pages';
import { visitText } from '../../../locales/visits';
import { go } from '../../../navigation/go';
import { ActivePerson } from '../../records/parts/ActivePerson';
import { ListScreen } from '../../frames/ListScreen';
import { useOnTheirWay } from '../../records/parts/NoRecords';
import { Rows } from '../../common/basics/Row';
import { VisitRow } from '../VisitRow';

export default function PastVisitsScreen(): ReactElement {
  const t = useText(visitText);
  const personId = useActivePersonId();
  const [opened] = useState(() => new Date());
  const onTheirWay = useOnTheirWay();
  const action = { label: t('add'), onPress: () => go('NewVisit') };
  return (
    <ListScreen
      title={t('past')}
      query={useRecordPages('visit', { personId, before: opened.toISOString() })}
      empty={onTheirWay ?? { icon: 'hospital', title: t('nonePast'), action }}
      renderItem={(visit) => (
        <Rows>
          <VisitRow visit={visit} now={opened} />
        </Rows>
      )}
    >
      <ActivePerson />
    </ListScreen>
  );
}
