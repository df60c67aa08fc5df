import { textFor, type NewsSummary } from '@rare/core/contract/news';
import type { ComponentProps, ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { newsText } from '../../locales/news';
import { go } from '../../navigation/go';
import { Pill } from '../common/basics/Card';
import { Row } from '../common/basics/Row';

interface Props {
  summary: NewsSummary;
  /** For a list that spans several diseases. */
  namesDiseases?: boolean;
}

export function NewsRow({ summary, namesDiseases }: Props): ReactElement {
  const t = useText(newsText);
  const formats = useFormats();
  const language = useLanguage();
  const text = textFor(summary.texts, language);
  const { retraction, unread, corrections } = summary;
  const possible: (ComponentProps<typeof Pill> | false)[] = [
    unread && { icon: 'circle', label: t('unread') },
    retraction !== null && { icon: 'ban', tone: 'danger', label: t('retracted') },
    !retraction &&
      corrections.length > 0 && { icon: 'pen', tone: 'warning', label: t('corrected') },
    text.language !== language && {
      icon: 'language',
      tone: 'soft',
      label: t(`in.${text.language}`),
    },
  ];
  const marks = possible.filter((mark) => mark !== false);
  return (
    <Row
      icon={summary.bookmarked ? 'bookmark' : 'newspaper'}
      title={text.title}
      caption={dotted(
        namesDiseases && summary.diseases.map(formats.disease).join(', '),
        summary.allDiseases && t('forAll'),
        t(summary.sourceRegion),
        t(summary.evidence),
        formats.date(retraction?.at ?? summary.publishedAt),
      )}
      marks={marks.length > 0 && marks.map((mark) => <Pill key={mark.label} bare {...mark} />)}
      spokenMarks={marks.map(({ label }) => label).join(', ')}
      onPress={() => go('News', { newsId: summary.id })}
    />
  );
}
