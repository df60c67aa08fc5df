import { declineInput, type AssociationRequest } from '@rare/core/contract/associations';
import { useState, type ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { approveRequest, declineRequest } from '../../../lib/queries/associations';
import { useAssociationsWithEditors, useWaitingRequests } from '../../../lib/queries/associations';
import { associationAdminText } from '../../../locales/association-admin';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Fact } from '../../common/basics/Fact';
import { Submit } from '../../common/forms/Submit';
import { Column, Inline, Section } from '../../common/basics/layout';
import { ListScreen, ShowMore } from '../../frames/ListScreen';
import { Rows } from '../../common/basics/Row';
import { Sheet } from '../../common/overlays/Sheet';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { closeIfStale } from '../../frames/endings';
import { AssociationRow } from '../parts';

function DeclineSheet({ request, onClose }: { request: AssociationRequest; onClose(): void }) {
  const t = useText(associationAdminText);
  const form = useForm({
    schema: declineInput,
    initialValues: { reason: '' },
    draft: `decline-association:${request.id}`,
    async onSubmit({ reason }) {
      await declineRequest(request, reason).catch(closeIfStale(onClose));
      onClose();
      toast(t('declined'));
    },
  });
  return (
    <Sheet title={request.name} onClose={onClose}>
      <TextField multiline label={t('reason')} hint={t('reasonHint')} {...form.field('reason')} />
      <Submit form={form} submitLabel={t('declineSend')} />
    </Sheet>
  );
}

function RequestCard({ request, onDecline }: { request: AssociationRequest; onDecline(): void }) {
  const t = useText(associationAdminText);
  const formats = useFormats();
  const names = { name: request.name, nickname: request.nickname ?? '' };
  const approve = async (): Promise<void> => {
    const question = { title: t('approveTitle', names), body: t('approveBody', names) };
    if (!(await confirm({ ...question, confirmLabel: t('approve') }))) return;
    await approveRequest(request);
    toast(t('approved'));
  };
  return (
    <Card>
      <Column gap="none">
        <Text variant="section">{request.name}</Text>
        <Text variant="caption">{dotted(t('askedBy', names), formats.ago(request.createdAt))}</Text>
      </Column>
      <Fact label={t('diseases')}>{request.diseases.map(formats.disease).join(', ')}</Fact>
      {(['description', 'contact', 'website', 'note'] as const).map((part) => {
        const text = request[part];
        return text === null ? null : (
          <Fact key={part} label={t(part)}>
            {text}
          </Fact>
        );
      })}
      <Inline wrap>
        <Button grow label={t('approve')} onPress={approve} />
        <Button grow kind="outline" label={t('decline')} onPress={onDecline} />
      </Inline>
    </Card>
  );
}

function WithoutManager(): ReactElement | null {
  const t = useText(associationAdminText);
  const list = useAssociationsWithEditors();
  if (!list.data?.length) return null;
  return (
    <Section title={t('withEditors')}>
      <Text variant="caption">{t('withEditorsHint')}</Text>
      <Rows>
        {list.data.map((orphan) => (
          <AssociationRow key={orphan.id} association={orphan} />
        ))}
      </Rows>
      <ShowMore query={list} />
    </Section>
  );
}

export default function RequestsScreen(): ReactElement {
  const t = useText(associationAdminText);
  const [declining, setDeclining] = useState<AssociationRequest>();
  return (
    <>
      <ListScreen
        wide
        title={t('requests')}
        query={useWaitingRequests()}
        renderItem={(request) => (
          <RequestCard key={request.id} request={request} onDecline={() => setDeclining(request)} />
        )}
        empty={{ icon: 'inbox', title: t('noRequests') }}
        after={<WithoutManager />}
      />
      {declining && <DeclineSheet request={declining} onClose={() => setDeclining(undefined)} />}
    </>
  );
}
