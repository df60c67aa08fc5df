import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { currentMember } from '../lib/account/session';
import type { ParamsOf } from './screen';
import type { SCREENS } from './screens';
import type { TabName, TABS } from './tabs';

type Screens = typeof SCREENS;
export type ScreenName = keyof Screens;

/** The parameters may be left out when none is required. */
type Arguments<Definition> =
  object extends ParamsOf<Definition>
    ? [params?: ParamsOf<Definition>]
    : [params: ParamsOf<Definition>];

/** The screens that need no parameter. */
export type PlainScreenName = {
  [Name in ScreenName]: object extends ParamsOf<Screens[Name]> ? Name : never;
}[ScreenName];

export const navigator = createNavigationContainerRef<Record<string, object | undefined>>();

const onReady = (listener: () => void): (() => void) => {
  navigator.addListener('ready', listener);
  return () => navigator.removeListener('ready', listener);
};

/** True once the first screen is up. */
export function useNavigatorReady(): boolean {
  return useSyncExternalStore(onReady, navigator.isReady);
}

/** Opens a screen on top of this one. */
export function go<Name extends ScreenName>(
  name: Name,
  ...[params]: Arguments<Screens[Name]>
): void {
  navigator.dispatch(CommonActions.navigate(name, params));
}

/** As `go`, from a screen to another of its own kind, which `go` would only change in place. */
export function push<Name extends ScreenName>(
  name: Name,
  ...[params]: Arguments<Screens[Name]>
): void {
  navigator.dispatch(StackActions.push(name, params));
}

/** Opens a screen in place of this one, so that Back skips a finished form. */
export function replace<Name extends ScreenName>(
  name: Name,
  ...[params]: Arguments<Screens[Name]>
): void {
  navigator.dispatch(StackActions.replace(name, params));
}

/** Closes every screen above the tabs, and shows one of them. */
export function goToTab<Name extends TabName>(
  name: Name,
  params?: ParamsOf<(typeof TABS)[Name]>,
): void {
  navigator.dispatch(CommonActions.navigate('Tabs', { screen: name, params }, { pop: true }));
}

export function goBack(): void {
  if (navigator.canGoBack()) navigator.goBack();
  else goToTab('Home');
}

/** Changes the current screen's own parameters, and with them its link. */
export function setParams(params: Record<string, string | undefined>): void {
  navigator.dispatch(CommonActions.setParams(params));
}

let finishSignIn: ((signedIn: boolean) => void) | undefined;

/**
 * True for a member. A guest is taken to sign in first, and comes back here with the answer.
 * `newcomer` opens the form on signing up, for a link that is sent to people with no account.
 */
export async function ensureMember({ newcomer = false } = {}): Promise<boolean> {
  if (currentMember()) return true;
  finishSignIn?.(false);
  go('SignIn', newcomer ? { mode: 'signUp' } : undefined);
  return new Promise((resolve) => (finishSignIn = resolve));
}

/** The sign-in screen calls this as it closes. */
export function signInClosed(): void {
  finishSignIn?.(currentMember() !== null);
  finishSignIn = undefined;
}
