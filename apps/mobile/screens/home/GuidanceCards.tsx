import {
  guidanceOf,
  PREPARE_VISIT_DAYS,
  type Guidance,
} from '@rare/core/rules/medications/guidance';
import { dayOf, momentOf, shiftDay } from '@rare/core/rules/local-time';
import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { listRecords } from '../../lib/records/store';
import { useMedicationsWithStock } from '../../lib/records/use-medications';
import { useRecords } from '../../lib/records/use-records';
import { homeText } from '../../locales/home';
import { go } from '../../navigation/go';
import { Row, Rows } from '../common/basics/Row';
import { useDoseWords } from '../doses/use-dose-words';

const ICONS = {
  overdue: 'calendar-xmark',
  stock: 'prescription-bottle',
  fewLeft: 'prescription-bottle',
  step: 'stairs',
  visit: 'clipboard-question',
} as const;

function open({ kind, id, date }: Guidance): void {
  if (kind === 'visit') go('Visit', { visitId: id });
  else if (kind === 'overdue') go('Doses', { date });
  else go('Medication', { medicationId: id });
}

export function GuidanceCards(): ReactElement | null {
  const t = useText(homeText);
  const formats = useFormats();
  const words = useDoseWords();
  const now = useNow();
  const today = dayOf(now);
  const medications = useMedicationsWithStock(today).data;
  const visits = useRecords(['visit'], ['visits-to-prepare', today], () =>
    listRecords('visit', {
      from: momentOf(today).toISOString(),
      before: momentOf(shiftDay(today, PREPARE_VISIT_DAYS + 1)).toISOString(),
    }),
  ).data;
  const cards = medications && visits ? guidanceOf({ ...medications, visits }, now) : [];
  if (cards.length === 0) return null;
  return (
    <Rows>
      {cards.map((card) => {
        const dose = card.kind === 'step' ? card.doseText : '';
        const left = card.kind === 'fewLeft' ? formats.number(card.left) : '';
        const values = { name: card.name, day: formats.day(card.date), dose, left };
        return (
          <Row
            key={card.kind + card.id}
            icon={ICONS[card.kind]}
            title={t(`${card.kind}.title`, values)}
            caption={dotted(words.who(card.personId), t(`${card.kind}.caption`, values))}
            onPress={() => open(card)}
          />
        );
      })}
    </Rows>
  );
}
