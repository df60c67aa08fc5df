import { dayOf } from '@rare/core/rules/local-time';
import { isArchived } from '@rare/core/rules/medications/regimen';
import type { ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { useText } from '../../../lib/i18n/text';
import { useActivePersonId } from '../../../lib/records/people';
import { useRegimens } from '../../../lib/records/use-medications';
import { medicationText } from '../../../locales/medications';
import { go } from '../../../navigation/go';
import { ActivePerson } from '../../records/parts/ActivePerson';
import { ListScreen } from '../../frames/ListScreen';
import { Rows } from '../../common/basics/Row';
import { MedicationRow } from '../MedicationRow';

export default function PastMedicationsScreen(): ReactElement {
  const t = useText(medicationText);
  const now = useNow();
  const personId = useActivePersonId();
  const today = dayOf(now);
  const { data, error, refetch } = useRegimens({ personId, from: today });
  const past = data
    ?.filter((regimen) => isArchived(regimen, today))
    .map((regimen) => ({ id: regimen.medication.id, regimen }));
  return (
    <ListScreen
      title={t('archive')}
      query={{ data: past, error, refetch }}
      empty={{
        icon: 'box-archive',
        title: t('archiveEmpty'),
        body: t('archiveEmptyBody'),
        action: { label: t('add'), onPress: () => go('NewMedication') },
      }}
      renderItem={({ regimen }) => (
        <Rows>
          <MedicationRow regimen={regimen} now={now} />
        </Rows>
      )}
    >
      <ActivePerson />
    </ListScreen>
  );
}
