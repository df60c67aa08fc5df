import type { Association, Host } from '@rare/core/contract/associations';
import type { ReactElement } from 'react';
import { useMember } from '../../lib/account/session';
import { useText } from '../../lib/i18n/text';
import { useAssociation } from '../../lib/queries/associations';
import { associationCodes } from '../../locales/codes/associations';
import { LoadedScreen, type LoadedScreenProps } from '../frames/LoadedScreen';
import { Screen } from '../frames/Screen';
import { Empty } from '../common/loading/states';

export function Refused({ title, reason }: { title: string; reason: string }): ReactElement {
  return (
    <Screen title={title}>
      <Empty icon="lock" title={reason} />
    </Screen>
  );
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

type KeeperProps = Omit<LoadedScreenProps<Association>, 'query'> & { associationId: string };

/** As `ManagerGate`, but an editor passes too while the association has no manager. */
export function KeeperGate({ associationId, ...gate }: KeeperProps): ReactElement {
  const query = useAssociation(associationId);
  const standsIn = useMember()?.role === 'editor' && query.data?.withEditors;
  const Gate = standsIn ? LoadedScreen<Association> : ManagerGate<Association>;
  return <Gate {...gate} query={query} />;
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
