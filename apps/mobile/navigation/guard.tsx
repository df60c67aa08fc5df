import { useIsFocused } from '@react-navigation/native';
import type { FunctionComponent, ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { useMember, useRecordsAccount } from '../lib/account/session';
import { useText } from '../lib/i18n/text';
import { commonText } from '../locales/common';
import { Boundary } from '../screens/common/loading/Boundary';
import { OnDemand } from '../screens/common/loading/OnDemand';
import { Screen } from '../screens/frames/Screen';
import { Loading } from '../screens/common/loading/states';
import NotFoundScreen from '../screens/not-found';
import type { ScreenDefinition } from './screen';
import type { TabName } from './tabs';

const loadAccountFlow = () => import('../screens/account/flow');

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
  return function Guarded({ route }): ReactElement {
    const t = useText(commonText);
    const member = useMember();
    const account = useRecordsAccount();
    const focused = useIsFocused();
    const title = tab ? t(tab) : '';

    const frame = (content: ReactNode): ReactNode => (
      <Screen tab={Boolean(tab)} title={title}>
        {content}
      </Screen>
    );
    const content = (): ReactElement => {
      const admitted = access === 'public' || (access === 'records' ? account : member);
      const waiting = frame(<Loading />);
      if (!admitted)
        return (
          <OnDemand load={loadAccountFlow} props={{ tab }}>
            {waiting}
          </OnDemand>
        );
      if (access === 'editor' && member?.role !== 'editor')
        return <NotFoundScreen reason="editorsOnly" />;
      // Nothing that one account had on screen is left for the next.
      const key = access === 'public' ? undefined : account;
      return (
        <OnDemand key={key} load={load} props={route.params ?? {}}>
          {waiting}
        </OnDemand>
      );
    };

    return (
      <View style={[{ flex: 1 }, tab && !focused && COVERED]}>
        <Boundary frame={frame}>{content()}</Boundary>
      </View>
    );
  };
}
