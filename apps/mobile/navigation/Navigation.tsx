import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSession } from '../lib/account/session';
import { API_ORIGIN } from '../lib/api/address';
import { useWantedPath } from '../lib/links';
import { useTheme, useWide } from '../lib/theme/theme';
import { go, navigator } from './go';
import { guard } from './guard';
import type { ScreenDefinition } from './screen';
import { SCREENS } from './screens';
import { TabBar } from './TabBar';
import { TABS, type TabName } from './tabs';

function pathsOf(screens: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));
}

const linking: LinkingOptions<ParamListBase> = {
  prefixes: [createURL('/'), API_ORIGIN],
  config: {
    // A screen opened by its link has the tabs behind it.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) } as object, ...pathsOf(SCREENS) },
  },
};

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const tabScreens = Object.entries(TABS).map(([name, definition]) => (
  <Tab.Screen key={name} name={name} component={guard(definition, name as TabName)} />
));
const stackScreens = Object.entries(SCREENS).map(([name, definition]) => (
  <Stack.Screen
    key={name}
    name={name}
    component={guard(definition as ScreenDefinition<object>)}
    // One post opened from another is a new screen, not the old one with new parameters.
    getId={({ params }) =>
      definition.path.replace(/:(\w+)/g, (_, key) => Reflect.get(params ?? {}, key))
    }
  />
));

function Tabs(): ReactElement {
  const wide = useWide();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !wide && <TabBar state={state} />}
    >
      {tabScreens}
    </Tab.Navigator>
  );
}

/** The rail stands beside the whole stack, so it stays while screens are open over the tabs. */
function WithRail({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  const front: ScreenDefinition<never> | undefined = Reflect.get(
    SCREENS,
    state.routes[state.index]?.name ?? '',
  );
  const inConsole = front?.access === 'editor';
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {useWide() && <TabBar rail state={state.routes[0]?.state} inConsole={inConsole} />}
      <View style={{ flex: 1 }}>{children}</View>
    </View>
  );
}

/** Follows what code outside the screens asks for: a tapped notification, an ended session. */
export function useOutsideRequests(ready: boolean): void {
  const path = useWantedPath((wanted) => wanted.path);
  useEffect(() => {
    if (!ready || path === undefined) return;
    useWantedPath.setState({ path: undefined });
    const state = getStateFromPath(path, linking.config);
    const action = state && getActionFromState(state, linking.config);
    if (action) navigator.dispatch(action);
  }, [ready, path]);

  useEffect(() => {
    if (!ready) return undefined;
    return useSession.subscribe((now, before) => {
      // Nothing may cover the card while a paramedic reads it. A banner asks for sign-in later.
      const isOnCard = navigator.getCurrentRoute()?.name === 'EmergencyCard';
      if (now.expired && !before.expired && !isOnCard) go('SignIn');
    });
  }, [ready]);
}

export function Navigation(): ReactElement {
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      // The header names the page. Passing its title through options would redraw the navigators.
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <WithRail state={state}>{children}</WithRail>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {stackScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
