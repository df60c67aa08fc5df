import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { API_ORIGIN } from '../lib/api/address';
import { SCREENS } from './screens';
import { TABS } from './tabs';

function pathsOf(screens: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));
}

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [createURL('/'), API_ORIGIN],
  config: {
    // A screen opened by its link has the tabs behind it.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) } as object, ...pathsOf(SCREENS) },
  },
};
