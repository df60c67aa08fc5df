import { adherenceOf } from '@rare/core/rules/medications/adherence';
import { isGiven } from '@rare/core/rules/medications/given';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { comingRounds } from '@rare/core/rules/medications/today';
import type { ReactElement } from 'react';
import { dotted } from '../../lib/i18n/format';
import { useLanguage, useText, type KeyOf } from '../../lib/i18n/text';
import { SPACE } from '../../lib/theme/tokens';
import { doseText } from '../../locales/doses';
import { Column } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { useDoseWords } from '../doses/use-dose-words';
import { namesOf } from '../doses/wording';

function titleOf(doses: Dose[]): KeyOf<typeof doseText> {
  const { skipped, missed, share } = adherenceOf(doses);
  if (share === null) return 'noneToday';
  if (missed > 0) return 'notRecorded';
  return skipped > 0 ? 'noMoreToday' : 'allTaken';
}

interface Props {
  regimens: Regimen[];
  doses: Dose[];
  now: Date;
}

/** How the day stands when no dose is left to come, and everything that is due next. */
export function NothingOpen({ regimens, doses, now }: Props): ReactElement {
  const t = useText(doseText);
  const language = useLanguage();
  const words = useDoseWords();
  return (
    <Column gap="none" style={{ padding: SPACE.xs }}>
      <Text variant="section">{t(titleOf(doses), { count: adherenceOf(doses).missed })}</Text>
      {comingRounds(regimens, now).map((round) => {
        const [first] = round;
        const what = dotted(
          words.who(first.personId),
          words.when(first),
          namesOf(round),
          round.length === 1 && first.doseText,
        );
        return (
          <Text key={first.id} variant="caption">
            {doseText.in(language, isGiven(...round))('nextIs', { what })}
          </Text>
        );
      })}
    </Column>
  );
}
