import { adherenceByDay, adherenceOf } from '@rare/core/rules/medications/adherence';
import { dayOf } from '@rare/core/rules/local-time';
import { isArchived, type Regimen } from '@rare/core/rules/medications/regimen';
import { dosesBetween } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { useActivePersonId } from '../../lib/records/people';
import {
  recentFrom,
  useMedicationsWithStock,
  type MedicationsWithStock,
} from '../../lib/records/use-medications';
import { SPACE } from '../../lib/theme/tokens';
import { doseText } from '../../locales/doses';
import { medicationText } from '../../locales/medications';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Inline } from '../common/basics/layout';
import { Row, Rows } from '../common/basics/Row';
import { Loaded } from '../common/loading/states';
import { NoRecords } from '../records/parts/NoRecords';
import { Text } from '../common/basics/Text';
import { DayCell } from '../doses/DayCell';
import { WeekCard } from '../doses/WeekCard';
import { MedicationRow } from './MedicationRow';

function WeekStrip({ regimens, now }: { regimens: Regimen[]; now: Date }): ReactElement {
  const t = useText(medicationText);
  const words = useText(doseText);
  const formats = useFormats();
  const person = useActivePersonId() ?? 'me';
  const today = dayOf(now);
  const doses = dosesBetween(regimens, recentFrom(today), today, now);
  const adherence = words('adherenceIs', { share: formats.percent(adherenceOf(doses).share) });
  return (
    <WeekCard>
      <Inline spread wrap style={{ paddingHorizontal: SPACE.md, marginVertical: -SPACE.xs }}>
        <Text bold>{t('lastWeek')}</Text>
        <Button small kind="plain" label={adherence} onPress={() => go('Adherence')} />
      </Inline>
      <Inline gap="none">
        {adherenceByDay(doses, recentFrom(today), today).map((day) => (
          <DayCell
            key={day.date}
            day={day}
            label={formats.weekday(day.date)}
            today={today}
            onPress={() => go('Doses', { person, date: day.date === today ? undefined : day.date })}
          />
        ))}
      </Inline>
    </WeekCard>
  );
}

function Medications({
  regimens,
  stocks,
  now,
}: MedicationsWithStock & { now: Date }): ReactElement {
  const t = useText(medicationText);
  const inUse = regimens.filter((regimen) => !isArchived(regimen, dayOf(now)));
  const archived = regimens.length - inUse.length;
  return (
    <>
      {regimens.length > 0 && <WeekStrip regimens={regimens} now={now} />}
      {inUse.length === 0 ? (
        <NoRecords icon="pills" title={t(archived ? 'noneInUse' : 'none')} body={t('noneBody')} />
      ) : (
        <Rows>
          {inUse.map((regimen) => {
            const { id } = regimen.medication;
            const stock = stocks.find(({ medicationId }) => medicationId === id);
            return <MedicationRow key={id} {...{ regimen, stock, now }} />;
          })}
        </Rows>
      )}
      <Button icon="plus" label={t('add')} onPress={() => go('NewMedication')} />
      {archived > 0 && (
        <Rows>
          <Row
            icon="box-archive"
            title={t('archive')}
            caption={t('archiveCount', { count: archived })}
            onPress={() => go('PastMedications')}
          />
        </Rows>
      )}
    </>
  );
}

export function MedicationsView(): ReactElement {
  const now = useNow();
  const query = useMedicationsWithStock(dayOf(now), { personId: useActivePersonId() });
  return (
    <Loaded query={query}>{(medications) => <Medications {...medications} now={now} />}</Loaded>
  );
}
