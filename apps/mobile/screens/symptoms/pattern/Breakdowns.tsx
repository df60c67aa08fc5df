import { DAY_PARTS, type Pattern } from '@rare/core/rules/symptoms/pattern';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { patternText } from '../../../locales/pattern';
import { symptomText } from '../../../locales/symptoms';
import { Card, Meter, Stat } from '../../common/basics/Card';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';

const HOURS = { night: '00–06', morning: '06–12', afternoon: '12–18', evening: '18–24' };
const TRIGGERS_SHOWN = 5;

export function Comparison({
  current,
  before,
}: Record<'current' | 'before', Pattern>): ReactElement {
  const t = useText(patternText);
  const more = current.daysWithEntries - before.daysWithEntries;
  const finding = more === 0 ? 'sameDays' : more > 0 ? 'moreDays' : 'fewerDays';
  const figures = [
    ['daysLogged', 'daysWithEntries'],
    ['entries', 'entries'],
    ['worst', 'worst'],
    ['average', 'average'],
  ] as const;
  return (
    <Card>
      <Text bold>{t('compared', { days: before.days.length })}</Text>
      <Text>{t(before.entries === 0 ? 'nothingBefore' : finding, { count: Math.abs(more) })}</Text>
      {before.entries > 0 &&
        [figures.slice(0, 2), figures.slice(2)].map((pair, row) => (
          <Inline key={row} align="stretch">
            {pair.map(([label, figure]) => (
              <Column key={label} grow>
                <Stat
                  value={String(current[figure] ?? '–')}
                  label={t('was', { label: t(label), value: before[figure] ?? '–' })}
                />
              </Column>
            ))}
          </Inline>
        ))}
    </Card>
  );
}

interface SharesProps {
  title: string;
  rows: { name: string; count: number }[];
  total: number;
}

function Shares({ title, rows, total }: SharesProps): ReactElement {
  const t = useText(patternText);
  return (
    <Card>
      <Text bold>{title}</Text>
      {rows.map(({ name, count }) => (
        <Column key={name} gap="xs">
          <Inline spread>
            <Text>{name}</Text>
            <Text variant="caption">{t('entryCount', { count })}</Text>
          </Inline>
          <Meter label={name} share={count / total} />
        </Column>
      ))}
    </Card>
  );
}

/** Where on the body and when in the day the entries fall, and what was noted beside them. */
export function Circumstances({
  pattern,
  sites,
}: {
  pattern: Pattern;
  sites: SharesProps['rows'];
}): ReactElement | null {
  const symptom = useText(symptomText);
  const t = useText(patternText);
  const { entries, byDayPart, triggers } = pattern;
  if (entries === 0) return null;
  const parts = DAY_PARTS.map((part) => ({
    name: `${t(part)} ${HOURS[part]}`,
    count: byDayPart[part],
  }));
  return (
    <>
      {sites.length > 0 && <Shares title={symptom('sites')} rows={sites} total={entries} />}
      <Shares title={t('timeOfDay')} rows={parts} total={entries} />
      {triggers.length > 0 && (
        <Shares title={t('triggers')} rows={triggers.slice(0, TRIGGERS_SHOWN)} total={entries} />
      )}
    </>
  );
}
