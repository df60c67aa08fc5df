import { adherenceOf, type Adherence } from '@rare/core/rules/medications/adherence';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { dosesBetween, type Dose } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useNow } from '../../lib/clock';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import type { RegimenFilter } from '../../lib/records/regimens';
import { useRegimens } from '../../lib/records/use-medications';
import { useLogsFrom } from '../../lib/sync/status';
import { doseText } from '../../locales/doses';
import { Card, Meter } from '../common/basics/Card';
import { Segmented } from '../common/forms/Chips';
import { Column, Inline } from '../common/basics/layout';
import { Loaded } from '../common/loading/states';
import { Text } from '../common/basics/Text';
import { OlderOnTheirWay } from '../records/parts/NoRecords';

const RANGES = [7, 30, 90];

export function AdherenceBar({
  title,
  of,
  doses,
}: {
  title: string;
  of: Adherence;
  doses: Dose[];
}): ReactElement {
  const t = useText(
    doseText,
    doses.some((dose) => isGiven(dose)),
  );
  const formats = useFormats();
  const { taken, skipped, missed, share } = of;
  return (
    <Column gap="xs">
      <Inline>
        <Text bold grow>
          {title}
        </Text>
        <Text bold>{formats.percent(share)}</Text>
      </Inline>
      {share !== null && <Meter share={share} label={title} />}
      <Text variant="caption">
        {share === null ? t('nothingToCount') : t('tally', { taken, skipped, missed })}
      </Text>
    </Column>
  );
}

interface Props extends Pick<RegimenFilter, 'personId' | 'medicationId'> {
  /** The range's last day, if not today. */
  until?: string;
  /** More about the range's doses, under its total. */
  children?(doses: Dose[]): ReactNode;
}

export function AdherenceByRange({ until, children, ...filter }: Props): ReactElement {
  const t = useText(doseText);
  const formats = useFormats();
  const now = useNow();
  const [days, setDays] = useState(30);
  const to = until ?? dayOf(now);
  const from = shiftDay(to, 1 - days);
  const query = useRegimens({ ...filter, from, to });
  const logsFrom = useLogsFrom(dayOf(now));
  const options = RANGES.map((count) => ({ value: count, label: t('days', { count }) }));
  return (
    <>
      <Segmented label={t('range')} options={options} value={days} onChange={setDays} />
      <Loaded query={query}>
        {(regimens) => {
          if (from < logsFrom) return <OlderOnTheirWay />;
          const doses = dosesBetween(regimens, from, to, now);
          const title = formats.span(from, to);
          return (
            <>
              <Card kind={children ? 'hero' : 'card'}>
                <AdherenceBar title={title} of={adherenceOf(doses)} doses={doses} />
              </Card>
              {children?.(doses)}
            </>
          );
        }}
      </Loaded>
    </>
  );
}
