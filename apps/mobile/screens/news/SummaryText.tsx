import type { Language } from '@rare/core/contract/fields';
import { textFor, type NewsNote, type NewsSummary } from '@rare/core/contract/news';
import { readWholeDate } from '@rare/core/rules/text/dates';
import type { ReactElement } from 'react';
import { dotted, FORMATS, type Formats } from '../../lib/i18n/format';
import { newsText } from '../../locales/news';
import { Banner } from '../common/basics/Banner';
import { Card, Pill } from '../common/basics/Card';
import { LinkedText } from '../common/basics/LinkedText';
import { Column, Inline, Section } from '../common/basics/layout';
import { Text } from '../common/basics/Text';

/** A source's date, as exactly as the source gives it. */
export function formatSourceDate(formats: Formats, written: string | null): string | null {
  const date = readWholeDate(written ?? '');
  if (!date || date.length === 4) return date ?? written;
  return date.length === 7 ? formats.month(`${date}-01`) : formats.fullDate(date);
}

type Shown = Pick<
  NewsSummary,
  | 'texts'
  | 'diseases'
  | 'allDiseases'
  | 'sourceName'
  | 'sourceDate'
  | 'reviewerCredential'
  | 'corrections'
  | 'retraction'
> & { [Name in 'sourceRegion' | 'evidence' | 'publishedAt']: NewsSummary[Name] | null };

interface Props {
  summary: Shown;
  /** The reader's language, which an editor's preview may set apart from the app's. */
  language: Language;
}

/** A summary as it is read, for readers and for the editors' preview. */
export function SummaryText({ summary, language }: Props): ReactElement {
  const t = newsText.in(language);
  const formats = FORMATS[language];
  const { sourceRegion, evidence, publishedAt, reviewerCredential, retraction } = summary;
  const text = textFor(summary.texts, language);
  const worded = (note: NewsNote) => ({
    date: formats.fullDate(note.at),
    note: note[language] || note.ko || note.en,
  });
  return (
    <Column>
      <Inline wrap spread>
        <Inline wrap style={{ flexShrink: 1 }}>
          {sourceRegion && <Pill label={t(sourceRegion)} />}
          {summary.allDiseases ? (
            <Pill label={t('forAll')} />
          ) : (
            summary.diseases.map((disease) => (
              <Pill key={disease.id} label={formats.disease(disease)} />
            ))
          )}
        </Inline>
        {publishedAt && <Text variant="caption">{formats.date(publishedAt)}</Text>}
      </Inline>
      <Text variant="title" aria-level={2} selectable>
        {text.title}
      </Text>
      {retraction ? (
        <Banner kind="danger" icon="ban" message={t('retraction', worded(retraction))} />
      ) : (
        <>
          <Column gap="none">
            <Text variant="caption">
              {dotted(summary.sourceName, formatSourceDate(formats, summary.sourceDate))}
            </Text>
            {reviewerCredential !== '' && (
              <Text variant="caption">{t('reviewedBy', { credential: reviewerCredential })}</Text>
            )}
          </Column>
          {text.language !== language && text.title !== '' && (
            <Banner icon="language" message={t(`only.${text.language}`)} />
          )}
          {summary.corrections.map((note, index) => (
            <Banner key={index} kind="warning" icon="pen" message={t('correction', worded(note))} />
          ))}
          <Card kind="hero">
            <Column gap="xs">
              <Text bold role="heading" aria-level={2}>
                {t('inBrief')}
              </Text>
              <LinkedText>{text.summary}</LinkedText>
            </Column>
          </Card>
          <Section title={t('meaning')}>
            <LinkedText>{text.meaning}</LinkedText>
          </Section>
          {evidence && (
            <Card>
              <Pill bare icon="scale-balanced" label={`${t('evidence')}: ${t(evidence)}`} />
              <Text variant="caption">{t(`about.${evidence}`)}</Text>
            </Card>
          )}
        </>
      )}
    </Column>
  );
}
