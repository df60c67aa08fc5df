import type { AssociationRequest } from '@rare/core/contract/associations';
import type { ReactElement } from 'react';
import { confirm } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { withdrawRequest } from '../../../lib/queries/associations';
import { associationsText } from '../../../locales/associations';
import { go } from '../../../navigation/go';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Menu } from '../../common/forms/Select';

export function MyRequests({ requests }: { requests: AssociationRequest[] }): ReactElement | null {
  const t = useText(associationsText);
  if (requests.length === 0) return null;
  const withdraw = async (id: string): Promise<void> => {
    const question = { title: t('withdrawRequestTitle'), confirmLabel: t('withdrawRequest') };
    if (await confirm({ ...question, destructive: true })) await withdrawRequest(id);
  };
  return (
    <Section title={t('myRequests')}>
      <Rows>
        {requests.map(({ id, name, reason }) => (
          <Row
            key={id}
            icon={reason ? 'circle-xmark' : 'hourglass-half'}
            title={name}
            caption={reason ? t('declinedBecause', { reason }) : t('waitingForEditor')}
            trailing={
              <Menu
                label={t('requestActions', { name })}
                items={[
                  reason !== null && {
                    icon: 'pen',
                    title: t('askAgain'),
                    onPress: () => go('RegisterAssociation', { requestId: id }),
                  },
                  {
                    icon: 'trash',
                    title: t('withdrawRequest'),
                    destructive: true,
                    onPress: () => withdraw(id),
                  },
                ]}
              />
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
