import type { ArticleCategory, ArticleSummary } from '@rare/core/contract/articles';
import type { DiseaseName } from '@rare/core/contract/diseases';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { contentText } from '../../locales/content';
import { go } from '../../navigation/go';
import type { IconName } from '../common/basics/Icon';
import { Row } from '../common/basics/Row';

const ICONS: Record<ArticleCategory, IconName> = {
  treatment: 'pills',
  gene: 'dna',
  trial: 'flask',
  general: 'book-open',
};

interface Props {
  article: ArticleSummary;
  /** Opens it for reading, unless given. */
  onPress?(): void;
}

export function ArticleRow({ article, onPress }: Props): ReactElement {
  const t = useText(contentText);
  const formats = useFormats();
  const { id, title, category, diseases, publishedAt, updatedAt } = article;
  const caption = dotted(
    t(category),
    diseases.map(formats.disease).join(', '),
    formats.date(publishedAt ?? updatedAt),
  );
  const read = (): void => go('Article', { articleId: id });
  return <Row icon={ICONS[category]} title={title} caption={caption} onPress={onPress ?? read} />;
}

export function FactsRow({ disease }: { disease: DiseaseName }): ReactElement {
  const t = useText(contentText);
  const formats = useFormats();
  return (
    <Row
      icon="book-medical"
      title={formats.disease(disease)}
      caption={t('factsCaption')}
      onPress={() => go('DiseaseFacts', { diseaseId: disease.id })}
    />
  );
}
