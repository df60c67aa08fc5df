import type { NavigationState, PartialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMember } from '../lib/account/session';
import { useText } from '../lib/i18n/text';
import { useFontScale } from '../lib/theme/text-scale';
import { makeStyles, pick } from '../lib/theme/theme';
import { RADIUS, SPACE } from '../lib/theme/tokens';
import { commonText } from '../locales/common';
import { Icon, type IconName } from '../screens/common/basics/Icon';
import { Text } from '../screens/common/basics/Text';
import { Touch, type TouchProps } from '../screens/common/basics/Touch';
import { go, goToTab } from './go';
import { TAB_ICONS, type TabName } from './tabs';

/** The width that six labels need at the usual text size. */
const ROW_WIDTH = 320;
/** Text that is more than this much too large for one row is worth a second. */
const TWO_ROWS_FROM = 1.25;

/** How far the labels may grow, and whether they need two rows for it. */
function useLabelRoom(): { twoRows: boolean; maxScale: number } {
  const fits = Math.max(1, useWindowDimensions().width / ROW_WIDTH);
  const twoRows = useFontScale() > fits * TWO_ROWS_FROM;
  return { twoRows, maxScale: twoRows ? fits * 1.75 : fits };
}

interface ItemProps extends Pick<TouchProps, 'label' | 'onPress' | 'role' | 'checked'> {
  icon: IconName;
  rail: boolean;
  current?: boolean;
}

function Item({ icon, rail, current: here, ...touch }: ItemProps): ReactElement {
  const styles = useStyles();
  const current = here ?? touch.checked;
  const tone = current ? 'accent' : 'soft';
  const { twoRows, maxScale } = useLabelRoom();
  const kind = rail ? 'railTab' : twoRows ? 'wordTab' : 'barTab';
  return (
    <Touch {...touch} style={pick(styles, kind, { current: current && kind !== 'barTab' })}>
      {kind !== 'wordTab' && (
        <View style={pick(styles, 'icon', { current })}>
          <Icon name={icon} size={17} tone={tone} />
        </View>
      )}
      <Text
        variant={rail ? 'body' : 'small'}
        tone={tone}
        bold={current}
        numberOfLines={1}
        style={!rail && styles.barLabel}
        maxFontSizeMultiplier={rail ? 1.4 : maxScale}
      >
        {touch.label}
      </Text>
    </Touch>
  );
}

interface Props {
  /** The tabs' own state, which is missing until one of them has been opened. */
  state?: NavigationState | PartialState<NavigationState>;
  rail?: boolean;
  /** One of the editor console's screens is in front of the tabs. */
  inConsole?: boolean;
}

/** Six tabs, each as wide as its label needs. In a wide window they are a rail at the side. */
export function TabBar({ state, rail = false, inConsole }: Props): ReactElement {
  const t = useText(commonText);
  const styles = useStyles();
  const member = useMember();
  const insets = useSafeAreaInsets();
  const { twoRows } = useLabelRoom();
  const shown = state?.routes[state.index ?? 0]?.name ?? 'Home';
  const clearance = rail ? { paddingTop: insets.top + SPACE.lg } : { paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={[rail ? styles.rail : styles.bar, clearance]}>
      <View role="tablist" style={rail ? styles.railTabs : pick(styles, 'barTabs', { twoRows })}>
        {(Object.keys(TAB_ICONS) as TabName[]).map((name) => (
          <Item
            key={name}
            role="tab"
            rail={rail}
            icon={TAB_ICONS[name]}
            label={t(name)}
            checked={name === shown && !inConsole}
            onPress={() => goToTab(name, state?.routes.find((tab) => tab.name === name)?.params)}
          />
        ))}
      </View>
      {rail && member?.role === 'editor' && (
        <View style={styles.console}>
          <Item
            rail
            role="link"
            current={inConsole}
            icon="user-pen"
            label={t('console')}
            onPress={() => go('Console')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline },
  barTabs: { flexDirection: 'row' },
  barTab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  twoRows: { flexWrap: 'wrap', padding: 2 },
  // Over a quarter of the width, so that a row takes three.
  wordTab: { flexGrow: 1, minWidth: '26%', alignItems: 'center', borderRadius: RADIUS.icon },
  barLabel: { letterSpacing: -0.3 },
  rail: { backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.hairline },
  railTabs: { gap: SPACE.xs, paddingHorizontal: SPACE.md, minWidth: 208 },
  console: {
    margin: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    minHeight: 50,
    paddingRight: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  icon: {
    width: 44,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  current: { backgroundColor: colors.hero },
}));
