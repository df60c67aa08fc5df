import type { ReactElement } from 'react';
import { useLastCopy } from '../../../lib/forms/use-last-copy';
import { useText } from '../../../lib/i18n/text';
import { useDeskArticle } from '../../../lib/queries/articles';
import { articleDeskText } from '../../../locales/article-desk';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { ArticleForm } from './ArticleForm';

function Stored({ id }: { id: string }): ReactElement {
  const t = useText(articleDeskText);
  return (
    <LoadedScreen title={t('editArticle')} query={useLastCopy(useDeskArticle(id))}>
      {(article) => <ArticleForm article={article} />}
    </LoadedScreen>
  );
}

export default function ArticleEditorScreen({ articleId }: { articleId?: string }): ReactElement {
  return articleId ? <Stored key={articleId} id={articleId} /> : <ArticleForm />;
}
