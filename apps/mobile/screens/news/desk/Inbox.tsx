import { leadStatus, type Lead, type LeadStatus } from '@rare/core/contract/news-desk';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useText } from '../../../lib/i18n/text';
import { dismissLead, startFromLead, useLeads } from '../../../lib/queries/news-desk';
import { toastWithUndo } from '../../../lib/undo';
import { newsDeskText } from '../../../locales/news-desk';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Chips } from '../../common/forms/Chips';
import { Inline } from '../../common/basics/layout';
import { ListScreen } from '../../frames/ListScreen';
import { LeadCard } from '../LeadCard';

function LeadActions({ lead: { id, status } }: { lead: Lead }): ReactElement {
  const t = useText(newsDeskText);
  const open = async (): Promise<void> =>
    go('NewsEditor', { newsId: (await startFromLead(id)).id });
  const restore = (): Promise<void> => dismissLead(id, false);
  const dismiss = async (): Promise<void> => {
    await dismissLead(id, true);
    toastWithUndo(t('lead.dismissed'), restore);
  };
  if (status === 'started') return <Button small kind="outline" label={t('open')} onPress={open} />;
  if (status === 'dismissed') {
    return <Button small kind="outline" label={t('restoreLead')} onPress={restore} />;
  }
  return (
    <Inline wrap>
      <Button small grow kind="outline" label={t('start')} onPress={open} />
      <Button small grow kind="plain" label={t('dismiss')} onPress={dismiss} />
    </Inline>
  );
}

export function Inbox({ children }: { children: ReactNode }): ReactElement {
  const t = useText(newsDeskText);
  const [status, setStatus] = useState<LeadStatus>('new');
  const statuses = leadStatus.options.map((value) => ({ value, label: t(`lead.${value}`) }));
  const importFile = (): void => go('Import', { kind: 'news' });
  return (
    <ListScreen
      wide
      title={t('title')}
      query={useLeads(status)}
      renderItem={(lead) => (
        <LeadCard key={lead.id} lead={lead}>
          <LeadActions lead={lead} />
        </LeadCard>
      )}
      empty={{ icon: 'inbox', title: t('noLeads'), body: t('noLeadsBody') }}
      footer={<Button icon="file-import" label={t('importFile')} onPress={importFile} />}
    >
      {children}
      <Chips hideLabel label={t('status')} options={statuses} value={status} onChange={setStatus} />
    </ListScreen>
  );
}
