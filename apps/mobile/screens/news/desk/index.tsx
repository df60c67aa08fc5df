import { textFor } from '@rare/core/contract/news';
import { textsOf } from '@rare/core/contract/news-content';
import {
  deskFilter,
  leadStatus,
  type DeskFilter,
  type DeskSummary,
  type Lead,
  type LeadStatus,
} from '@rare/core/contract/news-desk';
import { useState, type ReactElement, type ReactNode } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { newId } from '../../../lib/ids';
import {
  dismissLead,
  startFromLead,
  useDeskSummaries,
  useLeads,
} from '../../../lib/queries/news-desk';
import { toastWithUndo } from '../../../lib/undo';
import { useSettled } from '../../../lib/use-settled';
import { newsDeskText } from '../../../locales/news-desk';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Pill } from '../../common/basics/Card';
import { Inline } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Chips, Segmented } from '../../common/forms/Chips';
import { SearchField } from '../../common/forms/TextField';
import { ListScreen } from '../../frames/ListScreen';
import { momentOfState, useDeskMarks } from '../desk-marks';
import { LeadCard } from '../LeadCard';
import { Diseases } from './Diseases';

const ICONS = {
  draft: 'pen',
  scheduled: 'clock',
  published: 'newspaper',
  retracted: 'ban',
} as const;

function SummaryRow({ summary }: { summary: DeskSummary }): ReactElement {
  const t = useText(newsDeskText);
  const formats = useFormats();
  const language = useLanguage();
  const marks = useDeskMarks(summary);
  const view = summary.review?.state === 'waiting' ? 'review' : undefined;
  return (
    <Rows>
      <Row
        icon={ICONS[summary.status]}
        title={textFor(textsOf(summary.content), language).title || t('untitled')}
        caption={dotted(
          summary.content.allDiseases
            ? t('allDiseases')
            : summary.diseases.map(formats.disease).join(', '),
          formats.dayAndTime(momentOfState(summary) ?? summary.savedAt),
          summary.editor,
        )}
        marks={marks.length > 0 && marks.map((mark) => <Pill key={mark.label} bare {...mark} />)}
        spokenMarks={marks.map(({ label }) => label).join(', ')}
        onPress={() => go('NewsEditor', { newsId: summary.id, view })}
      />
    </Rows>
  );
}

function Summaries({ children }: { children: ReactNode }): ReactElement {
  const t = useText(newsDeskText);
  const [status, setStatus] = useState<DeskFilter>('draft');
  const [q, setQ] = useState('');
  const statuses = deskFilter.options.map((value) => ({ value, label: t(value) }));
  const write = (): void => go('NewsEditor', { newsId: newId(), blank: '1' });
  return (
    <ListScreen
      wide
      title={t('title')}
      query={useDeskSummaries(status, useSettled(q.trim()))}
      renderItem={(summary) => <SummaryRow summary={summary} />}
      empty={{ icon: 'newspaper', title: t('noSummaries'), body: t('noSummariesBody') }}
      footer={<Button icon="pen" label={t('write')} onPress={write} />}
    >
      {children}
      <Chips hideLabel label={t('status')} options={statuses} value={status} onChange={setStatus} />
      <SearchField label={t('search')} value={q} onChange={setQ} />
    </ListScreen>
  );
}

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

function Inbox({ children }: { children: ReactNode }): ReactElement {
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

const VIEWS = { summaries: Summaries, inbox: Inbox, diseases: Diseases };
const NAMES = Object.keys(VIEWS) as (keyof typeof VIEWS)[];

export default function NewsDeskScreen({ view }: { view?: string }): ReactElement {
  const t = useText(newsDeskText);
  const [current, setCurrent] = useState(NAMES.find((name) => name === view) ?? 'summaries');
  const options = NAMES.map((value) => ({ value, label: t(value) }));
  const Current = VIEWS[current];
  return (
    <Current>
      <Segmented label={t('title')} options={options} value={current} onChange={setCurrent} />
    </Current>
  );
}
