import type { DayAdherence } from '@rare/core/rules/adherence';
import type { ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { WEEK_ORDER, wordWeekday } from '../../../lib/i18n/rhythms';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { SPACE } from '../../../lib/theme/tokens';
import { doseText } from '../../../locales/doses';
import { IconButton } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column, Inline } from '../../common/layout';
import { Text } from '../../common/Text';
import { DayCell } from '../DayCell';
import type { CalendarPage, Span } from './calendar-page';

interface Props {
  span: Span;
  page: CalendarPage;
  days: DayAdherence[];
  selected: string;
  today: string;
  onSelect(date: string): void;
}

export function Calendar({ span, page, days, selected, today, onSelect }: Props): ReactElement {
  const [t, format, language] = [useText(doseText), useFormats(), useLanguage()];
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
    <Card style={{ padding: SPACE.sm, gap: SPACE.xs }}>
      <Inline>
        {arrow('earlier')}
        <Text bold center grow>
          {format.month(selected)}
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
      <Column gap="none" role="radiogroup" aria-label={t('calendar')}>
        {weeks.map((week, row) => (
          <Inline key={row} gap="none">
            {week.map((day, column) => (
              <Inline key={column} grow>
                {day && (
                  <DayCell
                    day={day}
                    label={String(Number(day.date.slice(8)))}
                    isToday={day.date === today}
                    selected={day.date === selected}
                    onPress={() => onSelect(day.date)}
                  />
                )}
              </Inline>
            ))}
          </Inline>
        ))}
      </Column>
    </Card>
  );
}
