import { textFor, type NewsSummary } from '@rare/core/contract/news';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { newsText } from '../../locales/news';
import { go } from '../../navigation/go';
import { Pill } from '../common/Card';
import { Row } from '../common/Row';

interface Props {
  summary: NewsSummary;
  /** For a list that spans several diseases. */
  namesDiseases?: boolean;
}

export function NewsRow({ summary, namesDiseases }: Props): ReactElement {
  const [t, formats, language] = [useText(newsText), useFormats(), useLanguage()];
  const text = textFor(summary.texts, language);
  const { retraction, unread, corrections } = summary;
  const marks = [
    unread && <Pill key="unread" bare icon="circle" label={t('unread')} />,
    retraction && <Pill key="retracted" bare tone="danger" icon="ban" label={t('retracted')} />,
    !retraction && corrections.length > 0 && (
      <Pill key="corrected" bare tone="warning" icon="pen" label={t('corrected')} />
    ),
    text.language !== language && (
      <Pill key="language" bare tone="soft" icon="language" label={t(`in.${text.language}`)} />
    ),
  ].filter(Boolean);
  return (
    <Row
      icon={summary.bookmarked ? 'bookmark' : 'newspaper'}
      title={text.title}
      caption={dotted(
        namesDiseases && summary.diseases.map(formats.disease).join(', '),
        t(summary.sourceRegion),
        t(summary.evidence),
        formats.date(summary.publishedAt),
      )}
      marks={marks.length > 0 && marks}
      onPress={() => go('News', { newsId: summary.id })}
    />
  );
}
