import type { DayAdherence } from '@rare/core/rules/medications/adherence';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { makeStyles, pick } from '../../lib/theme/theme';
import { RADIUS, SPACE } from '../../lib/theme/tokens';
import { doseText } from '../../locales/doses';
import { Icon } from '../common/basics/Icon';
import { Text } from '../common/basics/Text';
import { Touch } from '../common/basics/Touch';

const MARKS = {
  complete: { name: 'check', tone: 'onAccent' },
  partial: { name: 'circle-half-stroke', tone: 'warning' },
  skipped: { name: 'minus', tone: 'soft' },
  missed: { name: 'xmark', tone: 'danger' },
  open: { name: 'ellipsis', tone: 'soft' },
  occasion: { name: 'calendar-day', tone: 'accent' },
  ahead: undefined,
  none: undefined,
} as const;

function markOf({ taken, skipped, missed, open }: DayAdherence): keyof typeof MARKS {
  if (open > 0) return 'open';
  if (taken > 0) return skipped + missed > 0 ? 'partial' : 'complete';
  if (missed > 0) return 'missed';
  return skipped > 0 ? 'skipped' : 'none';
}

interface Props {
  day: DayAdherence;
  label: string;
  today: string;
  /** Its figures are not known yet, so it says nothing of them. */
  loading?: boolean;
  /** The name of an infusion or the like that is due on it. */
  occasion?: string;
  /** Makes it one choice of a calendar's. */
  selected?: boolean;
  onPress(): void;
}

/** How a day went, as a shape and a colour, over its label. Seven share a row. */
export function DayCell(props: Props): ReactElement {
  const { day, label, today, loading, occasion, selected, onPress } = props;
  const t = useText(doseText);
  const formats = useFormats();
  const styles = useStyles();
  const isToday = day.date === today;
  const isAhead = day.date > today && day.open > 0;
  const mark = occasion ? 'occasion' : isAhead ? 'ahead' : markOf(day);
  const icon = MARKS[mark];
  const count = day.taken + day.skipped + day.missed + day.open;
  const tally = isAhead ? t('planned', { count }) : t('progress', { taken: day.taken, count });
  const summary = !loading && (count > 0 ? tally : t('noDoses'));
  return (
    <Touch
      role={selected === undefined ? 'button' : 'radio'}
      checked={selected}
      label={[formats.longDate(day.date), summary, occasion].filter(Boolean).join(', ')}
      onPress={onPress}
      style={pick(styles, 'cell', { selected })}
    >
      <View style={pick(styles, 'circle', mark)}>{icon && <Icon size={13} {...icon} />}</View>
      <Text
        variant="small"
        bold={isToday}
        tone={isToday ? 'text' : 'soft'}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.icon,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.tile, borderColor: colors.accent },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    backgroundColor: colors.tile,
  },
  complete: { backgroundColor: colors.accent, borderColor: colors.accent },
  partial: { borderColor: colors.warning },
  skipped: { borderColor: colors.outline },
  missed: { borderColor: colors.danger },
  open: { borderColor: colors.outline, borderStyle: 'dashed' },
  occasion: { borderColor: colors.accent, backgroundColor: colors.hero },
  ahead: { borderColor: colors.outline, borderStyle: 'dashed', backgroundColor: 'transparent' },
  none: { borderColor: colors.hairline, backgroundColor: 'transparent' },
}));
