import { dayOf } from '@rare/core/rules/local-time';
import { currentSchedule } from '@rare/core/rules/medications/regimen';
import { plannedUses, warningLevel } from '@rare/core/rules/medications/stock';
import { useState, type ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { medicationText } from '../../../locales/medications';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Card, Stat } from '../../common/basics/Card';
import { Inline, Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import type { MedicationProps } from '../WithMedication';
import { StockSheet } from './StockSheet';

export function StockSection(props: MedicationProps): ReactElement {
  const t = useText(medicationText);
  const formats = useFormats();
  const [editing, setEditing] = useState(false);
  const { regimen, stock, now } = props;
  const schedule = currentSchedule(regimen, dayOf(now));
  const level = schedule.rhythm.type === 'asNeeded' ? warningLevel(regimen, dayOf(now)) : null;
  const edit = (): void => setEditing(true);
  return (
    <Section title={t('stock')}>
      {stock ? (
        <Card>
          <Inline wrap align="stretch">
            <Stat value={formats.number(stock.left)} label={t('unitsLeft')} />
            {stock.runsOutOn && <Stat value={`${stock.daysLeft}`} label={t('lasts')} />}
            {stock.runsOutOn && <Stat value={formats.day(stock.runsOutOn)} label={t('runsOut')} />}
          </Inline>
          {plannedUses(schedule).some(({ isGuessed }) => isGuessed) && (
            <Banner
              kind="warning"
              message={t('usesUnknown')}
              action={{ label: t('enterUses'), onPress: edit }}
            />
          )}
          {stock.low && <Banner kind="warning" message={t('refillNow')} />}
          {!stock.low && stock.remindOn && (
            <Text variant="caption">{t('remindOn', { date: formats.date(stock.remindOn) })}</Text>
          )}
          {!stock.low && level !== null && (
            <Text variant="caption">{t('warnsAt', { units: formats.number(level) })}</Text>
          )}
          <Button kind="outline" icon="plus" label={t('updateStock')} onPress={edit} />
        </Card>
      ) : (
        <Rows>
          <Row
            icon="prescription-bottle"
            title={t('trackStock')}
            caption={t('trackStockCaption')}
            onPress={edit}
          />
        </Rows>
      )}
      {editing && <StockSheet {...props} onClose={() => setEditing(false)} />}
    </Section>
  );
}
