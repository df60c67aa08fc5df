import { isGiven } from '@rare/core/rules/medications/given';
import type { Round } from '@rare/core/rules/medications/today';
import type { ReactElement } from 'react';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { makeStyles } from '../../lib/theme/theme';
import { RADIUS, SPACE } from '../../lib/theme/tokens';
import { doseText } from '../../locales/doses';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { Touch } from '../common/basics/Touch';
import { DoseState, shownState } from '../doses/DoseState';
import { useDoseWords } from '../doses/use-dose-words';
import { namesOf } from '../doses/wording';

/** The name beside it gives way first: half an amount would read as another amount. */
export function Amount({ text, small }: { text: string; small?: boolean }): ReactElement {
  return (
    <Text
      numberOfLines={2}
      tone="soft"
      variant={small ? 'caption' : 'body'}
      style={{ flexShrink: 0, maxWidth: '50%' }}
    >
      {text}
    </Text>
  );
}

interface Props {
  /** One person's doses of one time, all in one state. */
  doses: Round;
  now: Date;
  onPress(): void;
}

export function DoseLine({ doses, now, onPress }: Props): ReactElement {
  const t = useText(doseText, isGiven(...doses));
  const words = useDoseWords();
  const styles = useStyles();
  const [dose] = doses;
  const count = doses.length;
  const state = shownState(dose, now);
  const who = words.who(dose.personId);
  const name = namesOf(doses);
  const amount = count === 1 ? dose.doseText : t('medicines', { count });
  const by = count === 1 && dose.log?.deviceName;
  const what = (
    <Inline gap="xs">
      <Text numberOfLines={count > 1 ? 2 : 1} variant={who ? 'caption' : 'body'} tone="text">
        {!who && <Text bold>{words.when(dose)} </Text>}
        {name}
      </Text>
      {count === 1 && <Amount text={amount} small={Boolean(who)} />}
    </Inline>
  );
  return (
    <Touch
      label={dotted(words.spoken({ ...dose, name }), t(state), amount, by)}
      onPress={onPress}
      style={styles.line}
    >
      <Column grow gap="none">
        {who && (
          <Text bold numberOfLines={1}>
            {dotted(words.when(dose), who)}
          </Text>
        )}
        {what}
      </Column>
      <Column gap="none" style={styles.state}>
        <DoseState state={state} given={isGiven(...doses)} />
        {by ? (
          <Text variant="small" numberOfLines={1}>
            {by}
          </Text>
        ) : null}
      </Column>
    </Touch>
  );
}

const useStyles = makeStyles((colors) => ({
  state: { alignItems: 'flex-end', maxWidth: '45%' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tile,
  },
}));
