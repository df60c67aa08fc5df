// Joining from wherever someone meets an association: its page, a link, a survey or a programme.
import type { Association, Host } from '@rare/core/contract/associations';
import { joinInput } from '@rare/core/contract/joining';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useMember } from '../../lib/account/session';
import { confirm, toast } from '../../lib/feedback';
import { useForm } from '../../lib/forms/use-form';
import { useText } from '../../lib/i18n/text';
import { useAssociation } from '../../lib/queries/associations';
import { currentRoleIn, joinAssociation, leaveAssociation } from '../../lib/queries/memberships';
import { associationCodes } from '../../locales/codes/associations';
import { joiningText } from '../../locales/joining';
import { ensureMember } from '../../navigation/go';
import { Banner } from '../common/basics/Banner';
import { Button } from '../common/basics/Button';
import { Card, Pill } from '../common/basics/Card';
import { Fact } from '../common/basics/Fact';
import { Inline } from '../common/basics/layout';
import { Row, Rows } from '../common/basics/Row';
import { Text } from '../common/basics/Text';
import { Submit } from '../common/forms/Submit';
import { TextField } from '../common/forms/TextField';
import { Loaded } from '../common/loading/states';
import { Sheet } from '../common/overlays/Sheet';

export function JoinTerms(): ReactElement {
  const t = useText(joiningText);
  return (
    <>
      <Rows>
        <Row icon="eye" title={t('willSee')} caption={t('willSeeBody')} />
        <Row icon="eye-slash" title={t('wontSee')} caption={t('wontSeeBody')} />
      </Rows>
      <Text variant="caption">{t('othersSee')}</Text>
    </>
  );
}

function Removed(): ReactElement {
  const message = useText(associationCodes)('error.removed_from_association');
  return <Banner kind="warning" icon="user-slash" message={message} />;
}

/** Where someone who is not a member stands, and their next step if they have one. */
export function JoinOffer({
  association,
  onJoin,
}: {
  association: Association;
  onJoin(): unknown;
}): ReactElement {
  const t = useText(joiningText);
  const { id, joining, myRequest, removed } = association;
  if (removed) return <Removed />;
  if (!myRequest || !joining.approvesJoins) {
    return <Button label={t(joining.approvesJoins ? 'ask' : 'join')} onPress={onJoin} />;
  }
  const waiting = myRequest.status === 'waiting';
  const withdraw = async (): Promise<void> => {
    const question = { title: t('withdrawTitle'), confirmLabel: t('withdraw') };
    if (await confirm({ ...question, destructive: true })) await leaveAssociation(id, false);
  };
  return (
    <Card kind="tile">
      <Pill
        bare
        icon={waiting ? 'hourglass-half' : 'circle-xmark'}
        tone={waiting ? 'warning' : 'soft'}
        label={t(myRequest.status)}
      />
      {waiting && <Text variant="caption">{t('waitingHint')}</Text>}
      {myRequest.reason !== null && <Fact label={t('reason')}>{myRequest.reason}</Fact>}
      <Inline wrap>
        {!waiting && <Button small grow label={t('askAgain')} onPress={onJoin} />}
        {waiting && joining.joinQuestion !== null && (
          <Button small grow kind="outline" label={t('changeAnswer')} onPress={onJoin} />
        )}
        <Button small grow kind="outline" label={t('withdraw')} onPress={withdraw} />
      </Inline>
    </Card>
  );
}

interface FormProps {
  association: Association;
  /** It was opened on the way to something for members. */
  onTheWay: boolean;
  onSent(joined: boolean): unknown;
}

function JoinForm({ association, onTheWay, onSent }: FormProps): ReactElement {
  const t = useText(joiningText);
  const { id, myRequest, joining } = association;
  const { approvesJoins, joinQuestion } = joining;
  const form = useForm({
    schema: joinInput,
    initialValues: { answer: myRequest?.answer ?? '' },
    draft: `join:${id}`,
    async onSubmit(input) {
      const { myRole } = await joinAssociation(id, input);
      toast(t(myRole ? 'welcome' : 'asked'));
      await onSent(myRole !== null);
    },
  });
  const intro = myRequest?.status === 'waiting' ? 'alreadyAsked' : 'needsApproval';
  return (
    <>
      {approvesJoins ? <Text>{t(intro)}</Text> : onTheWay && <Text>{t('membersOnly')}</Text>}
      {approvesJoins && joinQuestion !== null && (
        <TextField
          multiline
          label={joinQuestion}
          hint={t('answerHint')}
          {...form.field('answer')}
        />
      )}
      <JoinTerms />
      <Submit form={form} submitLabel={t(approvesJoins ? 'sendRequest' : 'joinNow')} />
    </>
  );
}

interface Offer {
  host: Host;
  action?(): unknown;
}

function JoinSheet({ offer, onClose }: { offer: Offer; onClose(): void }): ReactElement {
  const t = useText(joiningText);
  const { host, action } = offer;
  const carryOn = (joined: boolean): unknown => {
    onClose();
    return joined && action?.();
  };
  return (
    <Sheet title={t('joinTitle', { name: host.name })} onClose={onClose}>
      <Loaded query={useAssociation(host.id)}>
        {(association) =>
          association.removed ? (
            <Removed />
          ) : (
            <JoinForm association={association} onTheWay={Boolean(action)} onSent={carryOn} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

interface Joining {
  /**
   * Runs `action` once the viewer belongs to the association, signing in and joining on the way.
   * It does not run for someone who must wait for approval.
   */
  asMember(host: Host, action?: () => unknown): Promise<void>;
  sheet: ReactNode;
}

/** Call it above the screen's `LoadedScreen`: signing in loads everything below that again. */
export function useJoining(): Joining {
  const signedIn = useMember() !== null;
  const [offer, setOffer] = useState<Offer>();
  const asMember: Joining['asMember'] = async (host, action) => {
    if (!(await ensureMember())) return;
    const role = signedIn ? host.myRole : await currentRoleIn(host.id);
    if (role) await action?.();
    else setOffer({ host, action });
  };
  const sheet = offer && <JoinSheet offer={offer} onClose={() => setOffer(undefined)} />;
  return { asMember, sheet };
}
