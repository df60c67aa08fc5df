import { articleStatus, type ArticleStatus } from '@rare/core/contract/articles';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useDeskArticles } from '../../../lib/queries/articles';
import { articleDeskText } from '../../../locales/article-desk';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Segmented } from '../../common/forms/Chips';
import { ListScreen } from '../../frames/ListScreen';
import { Rows } from '../../common/basics/Row';
import { ArticleRow } from '../rows';

export default function ArticleDeskScreen(): ReactElement {
  const t = useText(articleDeskText);
  const [status, setStatus] = useState<ArticleStatus>('draft');
  const options = articleStatus.options.map((value) => ({ value, label: t(value) }));
  return (
    <ListScreen
      wide
      title={t('desk')}
      query={useDeskArticles(status)}
      renderItem={(article) => (
        <Rows>
          <ArticleRow
            article={article}
            onPress={() => go('EditArticle', { articleId: article.id })}
          />
        </Rows>
      )}
      empty={{ icon: 'book-open', title: t(status === 'draft' ? 'noDrafts' : 'nonePublished') }}
      footer={<Button icon="plus" label={t('newArticle')} onPress={() => go('NewArticle')} />}
    >
      <Segmented label={t('desk')} options={options} value={status} onChange={setStatus} />
    </ListScreen>
  );
}
