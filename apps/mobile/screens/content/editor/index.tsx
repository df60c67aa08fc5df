import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useDeskArticle } from '../../../lib/queries/articles';
import { articleDeskText } from '../../../locales/article-desk';
import { Fresh } from '../../frames/Fresh';
import { ArticleForm } from './ArticleForm';

function Stored({ id }: { id: string }): ReactElement {
  const t = useText(articleDeskText);
  return (
    <Fresh title={t('editArticle')} query={useDeskArticle(id)}>
      {(article) => <ArticleForm article={article} />}
    </Fresh>
  );
}

export default function ArticleEditorScreen({ articleId }: { articleId?: string }): ReactElement {
  return articleId ? <Stored key={articleId} id={articleId} /> : <ArticleForm />;
}
