import type { Association } from '@rare/core/contract/associations';
import { hasCode } from '@rare/core/contract/errors';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { confirm, toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { useAssociation } from '../../../lib/queries/associations';
import { leaveAssociation } from '../../../lib/queries/memberships';
import { withdrawSupport } from '../../../lib/queries/notices';
import { admissionText } from '../../../locales/admission';
import { associationsText } from '../../../locales/associations';
import { noticesText } from '../../../locales/notices';
import { go, setParams } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { Button, IconButton } from '../../common/basics/Button';
import { Inline } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Segmented } from '../../common/forms/Chips';
import { ListScreen } from '../../frames/ListScreen';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { JoinOffer, useJoining } from '../joining';
import { Overview } from '../Overview';
import { About } from './About';
import { ActivityRow, useActivities, VIEWS, type ActivityView } from './activities';

const NAMES = Object.keys(VIEWS) as ActivityView[];

function LeaveButton({ association }: { association: Association }): ReactElement {
  const t = useText(associationsText);
  const { id, name, myRole, memberCount } = association;

  const offerHandOver = async (): Promise<void> => {
    const question = { title: t('handOver'), body: t('handOverBody') };
    if (await confirm({ ...question, confirmLabel: t('chooseManager') })) {
      go('AssociationMembers', { associationId: id });
    }
  };
  const leave = async (): Promise<void> => {
    const toEditors = myRole === 'manager' && memberCount === 1;
    const body = t(toEditors ? 'leaveToEditors' : 'leaveBody');
    const question = { title: t('leaveTitle', { name }), body, confirmLabel: t('leave') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    try {
      await leaveAssociation(id, toEditors);
      toast(t('left'));
    } catch (error) {
      if (!hasCode(error, 'last_manager')) throw error;
      await offerHandOver();
    }
  };
  return <Button small kind="plain" icon="right-from-bracket" label={t('leave')} onPress={leave} />;
}

/** For a former member, who can no longer open the members-only campaigns that they support. */
function WithdrawSupport({ associationId }: { associationId: string }): ReactElement {
  const t = useText(noticesText);
  const withdraw = async (): Promise<void> => {
    const question = { title: t('withdrawAll'), body: t('withdrawAllBody') };
    if (!(await confirm({ ...question, confirmLabel: t('takeBack'), destructive: true }))) return;
    await withdrawSupport(associationId);
    toast(t('takenBack'));
  };
  return <Button small kind="outline" label={t('withdrawAll')} onPress={withdraw} />;
}

type ScreenOfAssociation =
  | (typeof VIEWS)[ActivityView]['form']
  | 'InviteToAssociation'
  | 'EditAssociation'
  | 'AssociationMembers'
  | 'JoinRules'
  | 'JoinRequests';

interface PageProps {
  association: Association;
  firstView?: ActivityView;
  onJoin(): unknown;
  onRefresh(): unknown;
}

function Page({ association, firstView, onJoin, onRefresh }: PageProps): ReactElement {
  const t = useText(associationsText);
  const admission = useText(admissionText);
  const { id: associationId, myRole, withEditors, waitingCount } = association;
  const [view, setView] = useState<ActivityView>(
    NAMES.find((name) => name === firstView) ?? 'notices',
  );
  const showView = (chosen: ActivityView): void => {
    setView(chosen);
    setParams({ view: chosen });
  };
  const activities = useActivities(associationId, view);
  const editor = useMember()?.role === 'editor';
  const keeper = myRole === 'manager' || (withEditors && editor);
  const open = (screen: ScreenOfAssociation) => () => go(screen, { associationId });

  return (
    <ListScreen
      title={t('association')}
      actions={
        <IconButton icon="share-nodes" label={t('invite')} onPress={open('InviteToAssociation')} />
      }
      query={{ ...activities, refetch: () => Promise.all([activities.refetch(), onRefresh()]) }}
      renderItem={(activity) => <ActivityRow activity={activity} />}
      empty={{
        icon: VIEWS[view].icon,
        title: t(`none.${view}`),
        body: myRole === 'manager' ? undefined : t(myRole ? 'noneForMembers' : 'noneForOthers'),
      }}
      footer={
        myRole === 'manager' && (
          <Button icon="plus" label={t(`new.${view}`)} onPress={open(VIEWS[view].form)} />
        )
      }
    >
      <Overview association={association}>
        {keeper && (
          <Inline wrap align="stretch">
            <Button
              small
              grow
              kind="outline"
              label={t('editPage')}
              onPress={open('EditAssociation')}
            />
            <Button
              small
              grow
              kind="outline"
              label={t('members')}
              spokenLabel={t('manageMembers')}
              onPress={open('AssociationMembers')}
            />
            <Button
              small
              grow
              kind="outline"
              label={admission('rules')}
              onPress={open('JoinRules')}
            />
          </Inline>
        )}
        {!myRole && <JoinOffer association={association} onJoin={onJoin} />}
        {!myRole && association.campaignsSupported > 0 && (
          <WithdrawSupport associationId={associationId} />
        )}
        <Inline spread wrap gap="xs">
          <About association={association} />
          {myRole && <LeaveButton association={association} />}
        </Inline>
      </Overview>
      {waitingCount > 0 && (
        <Rows>
          <Row
            icon="user-clock"
            title={admission('waitingCount', { count: waitingCount })}
            onPress={open('JoinRequests')}
          />
        </Rows>
      )}
      {withEditors && <Banner message={t('withEditors')} />}
      <Segmented
        label={t('activities')}
        options={NAMES.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={showView}
      />
    </ListScreen>
  );
}

interface Props {
  associationId: string;
  view?: ActivityView;
}

export default function AssociationScreen({ associationId, view }: Props): ReactElement {
  const t = useText(associationsText);
  const query = useAssociation(associationId);
  const { asMember, sheet } = useJoining();
  return (
    <>
      <LoadedScreen title={t('association')} query={query}>
        {(association) => (
          <Page
            association={association}
            firstView={view}
            onJoin={() => asMember(association)}
            onRefresh={query.refetch}
          />
        )}
      </LoadedScreen>
      {sheet}
    </>
  );
}
