import { dayOf } from '@rare/core/rules/local-time';
import type { Stock } from '@rare/core/rules/medications/stock';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { useText } from '../../lib/i18n/text';
import type { LocalRegimen } from '../../lib/records/regimens';
import { useMedicationsWithStock } from '../../lib/records/use-medications';
import { medicationText } from '../../locales/medications';
import { goToTab } from '../../navigation/go';
import { Screen } from '../frames/Screen';
import { Loaded } from '../common/loading/states';
import { NoRecords } from '../records/parts/NoRecords';

export interface MedicationProps {
  regimen: LocalRegimen;
  stock: Stock | undefined;
  now: Date;
}

interface Props {
  medicationId: string;
  children(found: MedicationProps): ReactElement;
}

/** A screen about one medication, or else its loading, failed or not-found state. */
export function WithMedication({ medicationId, children }: Props): ReactElement {
  const t = useText(medicationText);
  const now = useNow();
  // The day of opening is kept, so that midnight does not reload a form that is being filled in.
  const [openedOn] = useState(() => dayOf(now));
  const query = useMedicationsWithStock(openedOn, { medicationId });
  const [regimen] = query.data?.regimens ?? [];
  if (regimen) return children({ regimen, stock: query.data?.stocks[0], now });
  const action = { label: t('toList'), onPress: () => goToTab('Records', { view: 'medications' }) };
  return (
    <Screen title={t('medication')}>
      <Loaded query={query}>
        {() => <NoRecords icon="pills" title={t('gone')} body={t('goneBody')} action={action} />}
      </Loaded>
    </Screen>
  );
}
