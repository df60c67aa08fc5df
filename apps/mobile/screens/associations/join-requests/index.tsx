import { joinDecision, type JoinRequest } from '@rare/core/contract/joining';
import { useState, type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useAssociation } from '../../../lib/queries/associations';
import { decideOnJoin, useJoinRequests } from '../../../lib/queries/joining';
import { admissionText } from '../../../locales/admission';
import { associationsText } from '../../../locales/associations';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Fact } from '../../common/basics/Fact';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Submit } from '../../common/forms/Submit';
import { TextField } from '../../common/forms/TextField';
import { Sheet } from '../../common/overlays/Sheet';
import { closeIfStale } from '../../frames/endings';
import { ListScreen } from '../../frames/ListScreen';
import { ManagerGate } from '../gates';

function DeclineSheet({ request, onClose }: { request: JoinRequest; onClose(): void }) {
  const t = useText(admissionText);
  const form = useForm({
    schema: joinDecision,
    initialValues: { approved: false, reason: '' },
    draft: `join-decision:${request.id}`,
    async onSubmit(input) {
      await decideOnJoin(request, input).catch(closeIfStale(onClose));
      onClose();
      toast(t('declined'));
    },
  });
  return (
    <Sheet title={t('declineOne', { nickname: request.nickname })} onClose={onClose}>
      <TextField
        multiline
        optional
        label={t('reason')}
        hint={t('reasonHint')}
        {...form.field('reason')}
      />
      <Submit form={form} submitLabel={t('declineSend')} />
    </Sheet>
  );
}

function RequestCard({ request, onDecline }: { request: JoinRequest; onDecline(): void }) {
  const t = useText(admissionText);
  const formats = useFormats();
  const { nickname, question, answer, createdAt } = request;
  const approve = async (): Promise<void> => {
    await decideOnJoin(request, { approved: true });
    toast(t('approved', { nickname }));
  };
  return (
    <Card>
      <Column gap="none">
        <Text variant="section">{nickname}</Text>
        <Text variant="caption">{t('askedOn', { date: formats.date(createdAt) })}</Text>
      </Column>
      {question !== null && (
        <Card kind="tile">
          <Fact label={question}>{answer ?? t('answerClosed')}</Fact>
        </Card>
      )}
      <Inline wrap>
        <Button
          grow
          kind="outline"
          label={t('decline')}
          spokenLabel={t('declineOne', { nickname })}
          onPress={onDecline}
        />
        <Button
          grow
          label={t('approve')}
          spokenLabel={t('approveOne', { nickname })}
          onPress={approve}
        />
      </Inline>
    </Card>
  );
}

function Requests({ associationId }: { associationId: string }): ReactElement {
  const t = useText(admissionText);
  const [declining, setDeclining] = useState<JoinRequest>();
  const invite = {
    label: useText(associationsText)('invite'),
    onPress: () => go('InviteToAssociation', { associationId }),
  };
  return (
    <>
      <ListScreen
        wide
        title={t('requests')}
        query={useJoinRequests(associationId)}
        renderItem={(request) => (
          <RequestCard request={request} onDecline={() => setDeclining(request)} />
        )}
        empty={{
          icon: 'user-clock',
          title: t('noRequests'),
          body: t('noRequestsBody'),
          action: invite,
        }}
      />
      {declining && <DeclineSheet request={declining} onClose={() => setDeclining(undefined)} />}
    </>
  );
}

export default function JoinRequestsScreen(props: { associationId: string }): ReactElement {
  const query = useAssociation(props.associationId);
  return (
    <ManagerGate title={useText(admissionText)('requests')} query={query}>
      {() => <Requests {...props} />}
    </ManagerGate>
  );
}
