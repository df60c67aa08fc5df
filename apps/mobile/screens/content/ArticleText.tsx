import type { Article } from '@rare/core/contract/articles';
import type { ReactElement } from 'react';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { contentText } from '../../locales/content';
import { Card, Pill } from '../common/basics/Card';
import { Icon } from '../common/basics/Icon';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { Markdown } from './Markdown';

type Shown = 'title' | 'category' | 'diseases' | 'reviewerCredential' | 'publishedAt' | 'body';

/** An article as its readers see it, and as its editor previews it. */
export function ArticleText({ article }: { article: Pick<Article, Shown> }): ReactElement {
  const t = useText(contentText);
  const formats = useFormats();
  const { reviewerCredential: credential, publishedAt } = article;
  return (
    <Column>
      <Inline wrap>
        <Pill label={t(article.category)} />
        {article.diseases.map((disease) => (
          <Pill key={disease.id} label={formats.disease(disease)} />
        ))}
      </Inline>
      {article.title !== '' && (
        <Text variant="title" aria-level={2}>
          {article.title}
        </Text>
      )}
      {Boolean(credential) && (
        <Card kind="tile">
          <Inline gap="md">
            <Icon name="user-doctor" tone="accent" />
            <Column gap="none" grow>
              <Text variant="caption" tone="text" bold>
                {t('reviewedBy', { credential: credential ?? '' })}
              </Text>
              {publishedAt !== null && (
                <Text variant="caption">
                  {t('publishedOn', { date: formats.fullDate(publishedAt) })}
                </Text>
              )}
            </Column>
          </Inline>
        </Card>
      )}
      <Markdown>{article.body}</Markdown>
    </Column>
  );
}
