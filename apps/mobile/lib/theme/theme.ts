import { clsx, type ClassValue } from 'clsx';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { usePreferences } from '../preferences';
import { useFontScale } from './text-scale';
import { DARK, LARGE_TEXT, LIGHT, WIDTH, type Colors } from './tokens';

export function useTheme(): { dark: boolean; colors: Colors } {
  const system = useColorScheme();
  const chosen = usePreferences((preferences) => preferences.theme);
  const dark = (chosen === 'system' ? system : chosen) === 'dark';
  return { dark, colors: dark ? DARK : LIGHT };
}

/** A desktop's or tablet's window, where the tabs are a rail and sheets are dialogs. */
export function useWide(): boolean {
  return useWindowDimensions().width >= WIDTH.rail;
}

export function useLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT;
}

/** Declares styles from the theme's colours, and gives the hook that reads them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}

/** Picks styles by name and condition: `pick(styles, 'chip', { selected })`. */
export function pick<Styles extends object>(
  styles: Styles,
  ...names: (keyof Styles | false | Partial<Record<keyof Styles, unknown>>)[]
): object[] {
  const chosen = clsx(names as ClassValue[]).split(' ');
  return chosen.map((name) => styles[name as keyof Styles] as object);
}
