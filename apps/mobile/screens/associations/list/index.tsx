import type { AssociationRequest, AssociationSummary } from '@rare/core/contract/associations';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { confirm } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import type { ListResult } from '../../../lib/queries/api-query';
import { useAssociations, useMyRequests, withdrawRequest } from '../../../lib/queries/associations';
import { useSettled } from '../../../lib/use-settled';
import { associationsText } from '../../../locales/associations';
import { commonText } from '../../../locales/common';
import { go, setParams } from '../../../navigation/go';
import { Inline, Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import { Chip } from '../../common/forms/Chips';
import { Menu } from '../../common/forms/Select';
import { SearchField } from '../../common/forms/TextField';
import { ListScreen, ShowMore } from '../../frames/ListScreen';
import { AssociationRow } from '../parts';

function MyRequests({ requests }: { requests: AssociationRequest[] }): ReactElement | null {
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

function Group({ title, list }: { title: string; list: ListResult<AssociationSummary> }) {
  if (!list.data?.length) return null;
  return (
    <Section title={title}>
      <Rows>
        {list.data.map((association) => (
          <AssociationRow key={association.id} association={association} />
        ))}
      </Rows>
      <ShowMore query={list} />
    </Section>
  );
}

export default function AssociationsScreen({ diseaseId }: { diseaseId?: string }): ReactElement {
  const t = useText(associationsText);
  const common = useText(commonText);
  const signedIn = useMember() !== null;
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim()) || undefined;
  const grouped = signedIn && !q && !diseaseId;
  const joined = useAssociations({ scope: 'joined' }, grouped);
  const related = useAssociations({ scope: 'related' }, grouped);
  const rest = useAssociations(grouped ? { scope: 'other' } : q ? { q } : { diseaseId });
  const requests = useMyRequests(signedIn);
  const above = grouped ? [joined, related, requests] : [];
  const refetch = (): unknown => Promise.all([rest, ...above].map((list) => list.refetch()));
  const noneOfMine = joined.data?.length === 0 && related.data?.length === 0;

  return (
    <ListScreen
      tab
      eyebrow={t('eyebrow')}
      title={common('Associations')}
      query={{ ...rest, refetch }}
      renderItem={(association) => (
        <Rows>
          <AssociationRow association={association} />
        </Rows>
      )}
      empty={
        !grouped || noneOfMine
          ? { icon: 'people-group', title: t(q || diseaseId ? 'noMatch' : 'noneYet') }
          : undefined
      }
      after={
        <Rows>
          {signedIn && (
            <Row
              icon="file-lines"
              title={t('myApplications')}
              onPress={() => go('MyApplications')}
            />
          )}
          <Row
            icon="plus"
            title={t('register')}
            caption={t('registerHint')}
            onPress={() => go('RegisterAssociation')}
          />
        </Rows>
      }
    >
      <SearchField label={t('search')} value={typed} onChange={setTyped} />
      {Boolean(diseaseId) && !q && (
        <Inline>
          <Chip
            icon="xmark"
            label={t('showAll')}
            onPress={() => setParams({ diseaseId: undefined })}
          />
        </Inline>
      )}
      {grouped && (
        <>
          <Group title={t('joined')} list={joined} />
          <Group title={t('related')} list={related} />
          <MyRequests requests={requests.data ?? []} />
          {Boolean(rest.data?.length) && (
            <>
              {noneOfMine && <Text variant="caption">{t('noneRelated')}</Text>}
              <Section title={t('other')}>{null}</Section>
            </>
          )}
        </>
      )}
    </ListScreen>
  );
}
