import type { DayValue } from '@rare/core/rules/symptoms/day-chart';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useFontScale } from '../../../lib/theme/text-scale';
import { makeStyles, pick } from '../../../lib/theme/theme';
import { LARGE_TEXT, SPACE } from '../../../lib/theme/tokens';
import { chartText } from '../../../locales/charts';
import { Button } from '../basics/Button';
import { Card } from '../basics/Card';
import { Text } from '../basics/Text';

export interface DayColumn {
  label: string;
  /** Every column holds the same days. */
  values: DayValue[];
  describe?(value: number): string;
}

interface Props {
  label: string;
  columns: DayColumn[];
  monthly?: boolean;
}

/** A button that opens the charts' values as a table, the latest day first. */
export function DayTable({ label, columns, monthly }: Props): ReactElement {
  const t = useText(chartText);
  const formats = useFormats();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  // Large text leaves no room for many columns, so each row becomes a list that names its figures.
  const stacked = useFontScale() >= LARGE_TEXT && columns.length > 2;
  const headings = [t(monthly ? 'month' : 'day'), ...columns.map((column) => column.label)];
  const rows = (open ? (columns[0]?.values ?? []) : []).map(({ day }, index) => [
    monthly ? formats.shortMonth(day) : formats.monthDay(day),
    ...columns.map(({ values, describe = String }) => {
      const value = values[index]?.value;
      return value == null ? '–' : describe(value);
    }),
  ]);
  // A phone's screen reader knows no tables, so each row says its headings itself.
  const spoken = (cells: string[]): string =>
    cells.map((cell, index) => (index === 0 ? cell : `${headings[index]} ${cell}`)).join(', ');

  return (
    <>
      <Button
        kind="outline"
        label={t(open ? 'hideTable' : 'showTable')}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Card role="table" aria-label={label} style={styles.table}>
          {!stacked && (
            <View role="row" style={styles.row}>
              {headings.map((heading, index) => (
                <View
                  key={index}
                  role="columnheader"
                  style={pick(styles, 'cell', { figure: index })}
                >
                  <Text variant="caption" bold style={index > 0 && styles.right}>
                    {heading}
                  </Text>
                </View>
              ))}
            </View>
          )}
          {rows.reverse().map((cells) => (
            <View
              key={cells[0]}
              accessible
              role="row"
              aria-label={spoken(cells)}
              style={pick(styles, 'row', 'divided', { stacked })}
            >
              {cells.map((cell, index) => (
                <View
                  key={index}
                  role="cell"
                  style={!stacked && pick(styles, 'cell', { figure: index })}
                >
                  <Text bold={stacked && index === 0}>
                    {stacked && index > 0 ? `${headings[index]} ${cell}` : cell}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  table: { gap: 0, paddingVertical: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm, paddingVertical: SPACE.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  cell: { flex: 1 },
  figure: { alignItems: 'flex-end' },
  right: { textAlign: 'right' },
}));
