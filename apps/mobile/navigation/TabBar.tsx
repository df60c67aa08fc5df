import type { NavigationState, PartialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMember } from '../lib/account/session';
import { useText } from '../lib/i18n/text';
import { makeStyles, pick } from '../lib/theme/theme';
import { RADIUS, SPACE } from '../lib/theme/tokens';
import { commonText } from '../locales/common';
import { Icon, type IconName } from '../screens/common/Icon';
import { Text } from '../screens/common/Text';
import { Touch, type TouchProps } from '../screens/common/Touch';
import { go, goToTab } from './go';
import { TAB_ICONS, type TabName } from './tabs';

interface ItemProps extends Pick<TouchProps, 'label' | 'onPress' | 'role' | 'checked'> {
  icon: IconName;
  rail: boolean;
}

function Item({ icon, rail, ...touch }: ItemProps): ReactElement {
  const styles = useStyles();
  const current = touch.checked;
  const tone = current ? 'accent' : 'soft';
  return (
    <Touch {...touch} style={rail ? pick(styles, 'railTab', { current }) : styles.barTab}>
      <View style={pick(styles, 'icon', { current })}>
        <Icon name={icon} size={17} tone={tone} />
      </View>
      <Text
        variant={rail ? 'body' : 'small'}
        tone={tone}
        bold={current}
        numberOfLines={1}
        style={!rail && styles.barLabel}
        maxFontSizeMultiplier={rail ? 1.4 : 1}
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
}

/** Six tabs, each as wide as its label needs. In a wide window they are a rail at the side. */
export function TabBar({ state, rail = false }: Props): ReactElement {
  const [t, styles, member] = [useText(commonText), useStyles(), useMember()];
  const insets = useSafeAreaInsets();
  const shown = state?.routes[state.index ?? 0]?.name ?? 'Home';
  const clearance = rail ? { paddingTop: insets.top + SPACE.lg } : { paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={[rail ? styles.rail : styles.bar, clearance]}>
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {(Object.keys(TAB_ICONS) as TabName[]).map((name) => (
          <Item
            key={name}
            role="tab"
            rail={rail}
            icon={TAB_ICONS[name]}
            label={t(name)}
            checked={name === shown}
            onPress={() => goToTab(name, state?.routes.find((tab) => tab.name === name)?.params)}
          />
        ))}
      </View>
      {rail && member?.role === 'editor' && (
        <View style={styles.console}>
          <Item
            rail
            role="link"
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
