import type { Host } from '@rare/core/contract/associations';
import { newInvitation, type Invitation } from '@rare/core/contract/joining';
import { useState, type ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { createInvitation, revokeInvitation, useInvitations } from '../../../lib/queries/joining';
import { admissionText } from '../../../locales/admission';
import { Button } from '../../common/basics/Button';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import { Chips } from '../../common/forms/Chips';
import { Submit } from '../../common/forms/Submit';
import { TextField } from '../../common/forms/TextField';
import { Loaded } from '../../common/loading/states';
import { Sheet } from '../../common/overlays/Sheet';
import { LinkCard } from './LinkCard';

const LIFETIMES = [1, 7, 30, null];

interface FormProps {
  associationId: string;
  onMade(invitation: Invitation): void;
}

function InvitationForm({ associationId, onMade }: FormProps): ReactElement {
  const t = useText(admissionText);
  const form = useForm({
    schema: newInvitation,
    initialValues: { name: '', days: 7 as number | null },
    draft: `invitation:${associationId}`,
    onSubmit: (input, _values, { id }) =>
      createInvitation(associationId, { ...input, id }).then(onMade),
  });
  const options = LIFETIMES.map((count) => ({
    value: count,
    label: count === null ? t('noEnd') : t('days', { count }),
  }));
  return (
    <>
      <TextField optional label={t('name')} hint={t('nameHint')} {...form.field('name')} />
      <Chips label={t('lasts')} options={options} {...form.field('days')} />
      <Submit form={form} submitLabel={t('create')} />
    </>
  );
}

/** A manager's links that join without approval. */
export function Invitations({ host }: { host: Host }): ReactElement {
  const t = useText(admissionText);
  const formats = useFormats();
  const query = useInvitations(host.id);
  const [shown, setShown] = useState<Invitation | 'new'>();
  const close = (): void => setShown(undefined);
  const revoke = async ({ id }: Invitation): Promise<void> => {
    const question = { title: t('revokeTitle'), body: t('revokeBody'), confirmLabel: t('revoke') };
    close();
    if (!(await confirm({ ...question, destructive: true }))) return;
    await revokeInvitation(id);
    toast(t('revoked'));
  };
  const row = (invitation: Invitation): ReactElement => {
    const { id, name, expiresAt, joinedCount: count } = invitation;
    const lasts = expiresAt ? t('until', { when: formats.dayAndTime(expiresAt) }) : t('noEnd');
    return (
      <Row
        key={id}
        icon="ticket"
        title={name ?? t('invitation')}
        caption={dotted(lasts, t('joinedCount', { count }))}
        onPress={() => setShown(invitation)}
      />
    );
  };
  return (
    <Section title={t('invitations')}>
      <Text variant="caption">{t('invitationsHint')}</Text>
      <Loaded query={query}>
        {(invitations) => (
          <Rows>
            {invitations.map(row)}
            <Row icon="plus" title={t('newInvitation')} onPress={() => setShown('new')} />
          </Rows>
        )}
      </Loaded>
      {shown && (
        <Sheet
          title={shown === 'new' ? t('newInvitation') : (shown.name ?? t('invitation'))}
          onClose={close}
        >
          {shown === 'new' ? (
            <InvitationForm associationId={host.id} onMade={setShown} />
          ) : (
            <>
              <LinkCard
                title={host.name}
                path={`/associations/${host.id}/join?invitation=${shown.code}`}
                hint={t('invitationHint')}
              />
              <Button kind="danger" label={t('revoke')} onPress={() => revoke(shown)} />
            </>
          )}
        </Sheet>
      )}
    </Section>
  );
}
