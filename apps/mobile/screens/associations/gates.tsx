import type { Host } from '@rare/core/contract/associations';
import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { useAssociation } from '../../lib/queries/associations';
import { joiningText } from '../../locales/joining';
import { Screen } from '../common/Screen';
import { Empty, Loaded, type Loadable } from '../common/states';

interface Props<Data> {
  title: string;
  query: Loadable<Data>;
  children(data: Data): ReactElement;
}

/** Holds a screen back until what it starts from has loaded. */
export function Gate<Data>({ title, query, children }: Props<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export function Refused({ title, reason }: { title: string; reason: string }): ReactElement {
  return (
    <Screen title={title}>
      <Empty icon="lock" title={reason} />
    </Screen>
  );
}

/** The same for a manager's form, so that nobody else fills it in only to be refused. */
export function ManagerGate<Data extends Host | { association: Host }>({
  children,
  ...gate
}: Props<Data>): ReactElement {
  const t = useText(joiningText);
  const roleIn = (data: Host | { association: Host }): Host['myRole'] =>
    ('association' in data ? data.association : data).myRole;
  return (
    <Gate {...gate}>
      {(data) =>
        roleIn(data) === 'manager' ? (
          children(data)
        ) : (
          <Refused title={gate.title} reason={t('error.managers_only')} />
        )
      }
    </Gate>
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
