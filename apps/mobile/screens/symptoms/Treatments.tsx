import { dayOf } from '@rare/core/rules/local-time';
import { statusOf, type Regimen } from '@rare/core/rules/medications/regimen';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { loadTreatments } from '../../lib/records/doses';
import { MEDICATION_KINDS } from '../../lib/records/regimens';
import { useRegimens } from '../../lib/records/use-medications';
import { useRecords } from '../../lib/records/use-records';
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
}

/** The doses that were given for an entry. A tap corrects or removes one. */
export function Treatments({ entryId, personId }: Props): ReactElement | null {
  const formats = useFormats();
  const [opened, setOpened] = useState<Dose>();
  const doses = useRecords(MEDICATION_KINDS, ['treatments', entryId, personId], () =>
    loadTreatments(entryId, personId),
  ).data;
  if (!doses?.length) return null;
  return (
    <>
      <Rows>
        {doses.map((dose) => (
          <Row
            key={dose.id}
            icon="circle-check"
            title={dose.name}
            caption={dotted(formats.dayAndTime(dose.log?.at ?? dose.dueAt), wordGiven(dose))}
            onPress={() => setOpened(dose)}
          />
        ))}
      </Rows>
      {opened && <DoseSheet dose={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
