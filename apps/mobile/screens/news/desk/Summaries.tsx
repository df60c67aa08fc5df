import { textFor } from '@rare/core/contract/news';
import { textsOf } from '@rare/core/contract/news-content';
import { deskFilter, type DeskFilter, type DeskSummary } from '@rare/core/contract/news-desk';
import { useState, type ReactElement, type ReactNode } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { newId } from '../../../lib/ids';
import { useDeskSummaries } from '../../../lib/queries/news-desk';
import { useSettled } from '../../../lib/use-settled';
import { newsDeskText } from '../../../locales/news-desk';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Pill } from '../../common/basics/Card';
import { Chips } from '../../common/forms/Chips';
import { ListScreen } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { SearchField } from '../../common/forms/TextField';
import { momentOfState, useDeskMarks } from '../desk-marks';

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

export function Summaries({ children }: { children: ReactNode }): ReactElement {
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
