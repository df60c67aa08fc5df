import { adherenceByMedication } from '@rare/core/rules/medications/adherence';
import type { Dose } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useActivePersonId } from '../../../lib/records/people';
import { doseText } from '../../../locales/doses';
import { ActivePerson } from '../../records/parts/ActivePerson';
import { Card } from '../../common/basics/Card';
import { Section } from '../../common/basics/layout';
import { Screen } from '../../frames/Screen';
import { Text } from '../../common/basics/Text';
import { AdherenceBar, AdherenceByRange } from '../AdherenceByRange';

function ByMedicine({ doses }: { doses: Dose[] }): ReactElement | null {
  const t = useText(doseText);
  const medicines = adherenceByMedication(doses);
  if (medicines.length === 0) return null;
  return (
    <Section title={t('byMedicine')}>
      {medicines.map((medicine) => (
        <Card key={medicine.medicationId}>
          <AdherenceBar
            title={medicine.name}
            of={medicine}
            doses={doses.filter(({ medicationId }) => medicationId === medicine.medicationId)}
          />
        </Card>
      ))}
    </Section>
  );
}

export default function AdherenceScreen(): ReactElement {
  const t = useText(doseText);
  const personId = useActivePersonId();
  return (
    <Screen title={t('adherence')}>
      <ActivePerson />
      <AdherenceByRange personId={personId}>
        {(doses) => <ByMedicine doses={doses} />}
      </AdherenceByRange>
      <Text variant="caption">{t('howCounted')}</Text>
    </Screen>
  );
}
