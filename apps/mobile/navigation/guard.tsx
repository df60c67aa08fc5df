import { useIsFocused } from '@react-navigation/native';
import { lazy, useState, type FunctionComponent, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { useMember, useRecordsAccount } from '../lib/account/session';
import { useText } from '../lib/i18n/text';
import { commonText } from '../locales/common';
import { Boundary } from '../screens/common/Boundary';
import { Screen } from '../screens/common/Screen';
import NotFoundScreen from '../screens/not-found';
import type { ScreenDefinition } from './screen';
import type { TabName } from './tabs';

const AccountFlow = lazy(() => import('../screens/account/flow'));

/** A browser would let the keyboard reach the tabs that lie under the current one. */
const COVERED = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

interface RouteProps {
  route: { params?: object };
}

/** Makes a route's component: loaded on demand, behind its access rule and an error boundary. */
export function guard(
  { access, load }: ScreenDefinition<object>,
  tab?: TabName,
): FunctionComponent<RouteProps> {
  let Content = lazy(load);

  return function Guarded({ route }): ReactElement {
    const t = useText(commonText);
    const [member, account, focused] = [useMember(), useRecordsAccount(), useIsFocused()];
    const [, setAttempt] = useState(0);
    const title = tab ? t(tab) : '';

    // A failed download stays failed in a lazy component, so a retry needs a new one.
    const loadAgain = (): void => {
      Content = lazy(load);
      setAttempt((attempt) => attempt + 1);
    };
    const frame = (content: ReactNode): ReactNode => (
      <Screen tab={Boolean(tab)} title={title}>
        {content}
      </Screen>
    );
    const content = (): ReactElement => {
      const admitted = access === 'public' || (access === 'records' ? account : member);
      if (!admitted) return <AccountFlow tab={tab} />;
      if (access === 'editor' && member?.role !== 'editor')
        return <NotFoundScreen reason="editorsOnly" />;
      // Nothing that one account had on screen is left for the next.
      return <Content key={access === 'public' ? undefined : account} {...route.params} />;
    };

    return (
      <View style={[{ flex: 1 }, tab && !focused && COVERED]}>
        <Boundary frame={frame} onRetry={loadAgain}>
          {content()}
        </Boundary>
      </View>
    );
  };
}
