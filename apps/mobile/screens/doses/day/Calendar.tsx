import { adherenceByDay } from '@rare/core/rules/medications/adherence';
import { currentSchedule, type Regimen } from '@rare/core/rules/medications/regimen';
import type { Dose } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { WEEK_ORDER, wordWeekday } from '../../../lib/i18n/rhythms';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { doseText } from '../../../locales/doses';
import { IconButton } from '../../common/basics/Button';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { DayCell } from '../DayCell';
import { WeekCard } from '../WeekCard';
import type { CalendarPage, Span } from './calendar-page';

interface Props {
  span: Span;
  page: CalendarPage;
  /** Undefined while they load. */
  doses: Dose[] | undefined;
  regimens: Regimen[];
  selected: string;
  today: string;
  onSelect(date: string): void;
}

/** A medicine given weeks or months apart, such as an infusion, whose days are worth finding. */
function isOccasional({ medicationId, date }: Dose, regimens: Regimen[]): boolean {
  const regimen = regimens.find(({ medication }) => medication.id === medicationId);
  const rhythm = regimen && currentSchedule(regimen, date).rhythm;
  return rhythm?.type === 'interval' && (rhythm.unit !== 'day' || rhythm.every >= 7);
}

export function Calendar(props: Props): ReactElement {
  const { span, page, doses, regimens, selected, today, onSelect } = props;
  const days = adherenceByDay(doses ?? [], page.from, page.to);
  const occasions = doses?.filter((dose) => dose.state === 'open' && isOccasional(dose, regimens));
  const t = useText(doseText);
  const formats = useFormats();
  const language = useLanguage();
  const order = WEEK_ORDER[language];
  const weeks = Array.from({ length: Math.ceil((page.offset + days.length) / 7) }, (_, week) =>
    order.map((_, column) => days[week * 7 + column - page.offset]),
  );
  const arrow = (way: 'earlier' | 'later'): ReactElement => (
    <IconButton
      bare
      icon={way === 'earlier' ? 'chevron-left' : 'chevron-right'}
      label={t(`${way}.${span}`)}
      onPress={() => onSelect(page[way])}
    />
  );
  return (
    <WeekCard>
      <Inline>
        {arrow('earlier')}
        <Text bold center grow>
          {formats.month(selected)}
        </Text>
        {arrow('later')}
      </Inline>
      <Inline gap="none" aria-hidden>
        {order.map((weekday) => (
          <Text key={weekday} variant="small" center grow maxFontSizeMultiplier={1.2}>
            {wordWeekday(weekday, language)}
          </Text>
        ))}
      </Inline>
      <Column gap="xs" role="radiogroup" aria-label={t('calendar')} aria-busy={!doses}>
        {weeks.map((week, row) => (
          <Inline key={row} gap="none">
            {week.map((day, column) => (
              <Inline key={column} grow>
                {day && (
                  <DayCell
                    day={day}
                    label={String(Number(day.date.slice(8)))}
                    today={today}
                    loading={!doses}
                    occasion={occasions?.find(({ date }) => date === day.date)?.name}
                    selected={day.date === selected}
                    onPress={() => onSelect(day.date)}
                  />
                )}
              </Inline>
            ))}
          </Inline>
        ))}
      </Column>
    </WeekCard>
  );
}
