import type { Host } from '@rare/core/contract/associations';
import type { ReactElement } from 'react';
import { useMember } from '../../lib/account/session';
import type { Action } from '../../lib/feedback';
import { useText } from '../../lib/i18n/text';
import { useAssociation } from '../../lib/queries/associations';
import { associationCodes } from '../../locales/codes/associations';
import { commonText } from '../../locales/common';
import { joiningText } from '../../locales/joining';
import { ensureMember, goToTab } from '../../navigation/go';
import { LoadedScreen, type LoadedScreenProps } from '../frames/LoadedScreen';
import { Screen } from '../frames/Screen';
import { Empty } from '../common/loading/states';

interface RefusedProps {
  title: string;
  reason: string;
  action?: Action;
}

export function Refused({ title, reason, action }: RefusedProps): ReactElement {
  return (
    <Screen title={title}>
      <Empty icon="lock" title={reason} action={action} />
    </Screen>
  );
}

/** For a link to something members-only. Whoever opens it may be a member who is signed out. */
export function MembersOnly({ title }: { title: string }): ReactElement {
  const t = useText(joiningText);
  const codes = useText(associationCodes);
  const common = useText(commonText);
  const action = useMember()
    ? { label: t('toAssociations'), onPress: () => goToTab('Associations') }
    : { label: common('signIn'), onPress: () => ensureMember() };
  return <Refused title={title} reason={codes('error.join_required')} action={action} />;
}

type Hosted = Host | { association: Host };

/** Shows a form to managers only, so that nobody else fills it in just to be refused. */
export function ManagerGate<Data extends Hosted>({
  children,
  ...gate
}: LoadedScreenProps<Data>): ReactElement {
  const codes = useText(associationCodes);
  const roleIn = (data: Hosted): Host['myRole'] =>
    ('association' in data ? data.association : data).myRole;
  return (
    <LoadedScreen {...gate}>
      {(data) =>
        roleIn(data) === 'manager' ? (
          children(data)
        ) : (
          <Refused title={gate.title} reason={codes('error.managers_only')} />
        )
      }
    </LoadedScreen>
  );
}

interface NewThingProps {
  title: string;
  associationId: string;
  children: ReactElement;
}

export function NewThingGate({ title, associationId, children }: NewThingProps): ReactElement {
  return (
    <ManagerGate title={title} query={useAssociation(associationId)}>
      {() => children}
    </ManagerGate>
  );
}
