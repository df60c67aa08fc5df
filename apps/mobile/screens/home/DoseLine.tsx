import type { Dose } from '@rare/core/rules/schedule';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { makeStyles } from '../../lib/theme/theme';
import { RADIUS, SPACE } from '../../lib/theme/tokens';
import { doseText } from '../../locales/doses';
import { Inline } from '../common/layout';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { DoseState, shownState } from '../doses/DoseState';
import { useDoseWords } from '../doses/use-dose-words';

/** The name beside it gives way first: half an amount would read as another amount. */
export function Amount({ text }: { text: string }): ReactElement {
  return (
    <Text numberOfLines={2} tone="soft" style={{ flexShrink: 0, maxWidth: '50%' }}>
      {text}
    </Text>
  );
}

interface Props {
  dose: Dose;
  now: Date;
  onPress(): void;
}

export function DoseLine({ dose, now, onPress }: Props): ReactElement {
  const [t, words, styles] = [useText(doseText), useDoseWords(), useStyles()];
  const state = shownState(dose, now);
  return (
    <Touch
      label={dotted(words.spoken(dose), t(state), dose.doseText)}
      onPress={onPress}
      style={styles.line}
    >
      <Inline grow gap="xs">
        <Text numberOfLines={1}>
          <Text bold>{words.when(dose)}</Text> {dotted(words.who(dose.personId), dose.name)}
        </Text>
        <Amount text={dose.doseText} />
      </Inline>
      <View>
        <DoseState state={state} />
      </View>
    </Touch>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tile,
  },
}));
