import { dayOf } from '@rare/core/rules/local-time';
import { statusOf, type Regimen } from '@rare/core/rules/medications/regimen';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { linkDose, loadTreatments, loadUnlinked } from '../../lib/records/doses';
import { MEDICATION_KINDS } from '../../lib/records/regimens';
import { useRegimens } from '../../lib/records/use-medications';
import { useRecords } from '../../lib/records/use-records';
import { toastWithUndo } from '../../lib/undo';
import { symptomText } from '../../locales/symptoms';
import { Button } from '../common/basics/Button';
import { Row, Rows } from '../common/basics/Row';
import { isAsNeeded } from '../doses/AsNeededTile';
import { DoseSheet } from '../doses/DoseSheet';
import { wordGiven } from '../doses/wording';

/** A person's medicines in use, the as-needed ones first. */
export function useTreatable(personId: string | null): Regimen[] {
  const today = dayOf(new Date());
  const rank = (regimen: Regimen): number => (isAsNeeded(regimen, today) ? 0 : 1);
  return (useRegimens({ personId, from: today, to: today }).data ?? [])
    .filter((regimen) => statusOf(regimen, today) === 'active')
    .sort((a, b) => rank(a) - rank(b));
}

interface Props {
  entryId: string;
  personId: string | null;
  occurredAt: string;
}

/**
 * The doses that were given for an entry, each a tap from its sheet. One that was recorded by
 * itself around then is offered for linking, so that it is not recorded twice.
 */
export function Treatments({ entryId, personId, occurredAt }: Props): ReactElement {
  const t = useText(symptomText);
  const formats = useFormats();
  const [opened, setOpened] = useState<Dose>();
  const key = ['treatments', entryId, personId, occurredAt];
  const [linked = [], unlinked = []] =
    useRecords([...MEDICATION_KINDS, 'symptomEntry'], key, () =>
      Promise.all([loadTreatments(entryId, personId), loadUnlinked(entryId, personId, occurredAt)]),
    ).data ?? [];
  const link = async ({ log }: Dose): Promise<void> => {
    if (log) toastWithUndo(t('linked'), await linkDose(log, entryId));
  };
  return (
    <>
      {linked.length > 0 && (
        <Rows>
          {linked.map((dose) => (
            <Row
              key={dose.id}
              icon="circle-check"
              title={dose.name}
              caption={dotted(formats.dayAndTime(dose.log?.at ?? dose.dueAt), wordGiven(dose))}
              onPress={() => setOpened(dose)}
            />
          ))}
        </Rows>
      )}
      {unlinked.map((dose) => (
        <Button
          key={dose.id}
          small
          kind="plain"
          icon="link"
          label={t('link', { dose: dotted(dose.name, dose.time) })}
          onPress={() => link(dose)}
        />
      ))}
      {opened && <DoseSheet dose={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
