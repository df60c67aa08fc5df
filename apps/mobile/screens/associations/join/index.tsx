import type { Association } from '@rare/core/contract/associations';
import { hasCode } from '@rare/core/contract/errors';
import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { useAssociation } from '../../../lib/queries/associations';
import { useInvitationCheck } from '../../../lib/queries/joining';
import { joinAssociation } from '../../../lib/queries/memberships';
import { associationsText } from '../../../locales/associations';
import { associationCodes } from '../../../locales/codes/associations';
import { joiningText } from '../../../locales/joining';
import { ensureMember, replace } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { Screen } from '../../frames/Screen';
import { JoinOffer, JoinTerms, useJoining } from '../joining';
import { Overview } from '../Overview';

interface Props {
  associationId: string;
  /** The code of a manager's invitation, which skips approval. */
  invitation?: string;
}

/** Where an invitation link or QR code leads. */
export default function JoinScreen({ associationId, invitation: code }: Props): ReactElement {
  const t = useText(associationsText);
  const joining = useText(joiningText);
  const codes = useText(associationCodes);
  const { asMember, sheet } = useJoining();
  const check = useInvitationCheck(associationId, code);
  const ended = check.data?.works === false || hasCode(check.error, 'invalid_input');
  const invitation = ended || !code ? undefined : code;
  const openPage = (): void => replace('Association', { associationId });

  const join = async (): Promise<void> => {
    if (!(await ensureMember({ newcomer: true }))) return;
    const { myRole } = await joinAssociation(associationId, { invitation }).catch(
      async (error: unknown) => {
        if (hasCode(error, 'invitation_ended')) await check.refetch();
        throw error;
      },
    );
    toast(joining(myRole ? 'welcome' : 'asked'));
    openPage();
  };
  const ask = async (association: Association): Promise<void> => {
    if (await ensureMember({ newcomer: true })) await asMember(association, openPage);
  };

  const screen = (association: Association): ReactElement => {
    const { myRole, removed } = association;
    const mustAsk = association.joining.approvesJoins && !invitation;
    const canJoin = !myRole && !removed;
    const nextStep =
      removed || mustAsk ? (
        <JoinOffer association={association} onJoin={() => ask(association)} />
      ) : (
        <Button label={joining('joinNow')} onPress={join} />
      );
    return (
      <Screen
        title={t('invitation')}
        footer={myRole ? <Button label={t('openPage')} onPress={openPage} /> : nextStep}
      >
        {canJoin && mustAsk && ended && (
          <Banner kind="warning" message={codes('error.invitation_ended')} />
        )}
        <Overview association={association} />
        {canJoin && <JoinTerms />}
        {myRole ? (
          <Banner icon="circle-check" message={t('alreadyMember')} />
        ) : (
          <Button kind="plain" label={t('openPage')} onPress={openPage} />
        )}
      </Screen>
    );
  };
  return (
    <>
      <LoadedScreen title={t('invitation')} query={useAssociation(associationId)}>
        {screen}
      </LoadedScreen>
      {sheet}
    </>
  );
}
