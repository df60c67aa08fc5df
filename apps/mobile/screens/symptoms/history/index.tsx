import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useActivePersonId } from '../../../lib/records/people';
import { useSymptomChoices } from '../../../lib/records/symptoms';
import { useRecordPages } from '../../../lib/records/use-record-pages';
import { symptomText } from '../../../locales/symptoms';
import { go } from '../../../navigation/go';
import { ActivePerson } from '../../records/parts/ActivePerson';
import { ListScreen } from '../../frames/ListScreen';
import { useOnTheirWay } from '../../records/parts/NoRecords';
import { Rows } from '../../common/basics/Row';
import { EntryRow } from '../EntryRow';

export default function SymptomHistoryScreen(): ReactElement {
  const t = useText(symptomText);
  const personId = useActivePersonId();
  const symptoms = useSymptomChoices(personId).data?.symptoms ?? [];
  const onTheirWay = useOnTheirWay();
  const action = { label: t('log'), onPress: () => go('LogSymptom') };
  return (
    <ListScreen
      title={t('history')}
      query={useRecordPages('symptomEntry', { personId })}
      empty={onTheirWay ?? { icon: 'wave-square', title: t('none'), action }}
      renderItem={(entry) => (
        <Rows>
          <EntryRow entry={entry} symptoms={symptoms} />
        </Rows>
      )}
    >
      <ActivePerson />
    </ListScreen>
  );
}
