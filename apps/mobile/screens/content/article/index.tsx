import { hasCode } from '@rare/core/contract/errors';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { shareLink } from '../../../lib/files/share-link';
import { useText } from '../../../lib/i18n/text';
import { useArticle } from '../../../lib/queries/articles';
import { commonText } from '../../../locales/common';
import { contentText } from '../../../locales/content';
import { go } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { IconButton } from '../../common/basics/Button';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { ArticleText } from '../ArticleText';
import { FactsRow } from '../rows';
import { GeneScores } from './GeneScores';

export default function ArticleScreen({ articleId }: { articleId: string }): ReactElement {
  const t = useText(contentText);
  const common = useText(commonText);
  const isEditor = useMember()?.role === 'editor';
  const { data, error, refetch } = useArticle(articleId);
  // A withdrawn article may have been wrong, so its cached copy is not shown either.
  const shown = hasCode(error, 'not_found') ? undefined : data;
  const share = (): Promise<void> => shareLink(`/articles/${articleId}`);
  return (
    <Screen
      title={t('article')}
      actions={shown && <IconButton icon="share-nodes" label={common('share')} onPress={share} />}
    >
      <Loaded query={{ data: shown, error, refetch }}>
        {(article) => (
          <>
            <ArticleText article={article} />
            {article.geneSymbols.length > 0 && (
              <GeneScores articleId={articleId} symbols={article.geneSymbols} />
            )}
            <Banner message={t('notAdvice')} />
            {(article.diseases.length > 0 || isEditor) && (
              <Rows>
                {article.diseases.map((disease) => (
                  <FactsRow key={disease.id} disease={disease} />
                ))}
                {isEditor && (
                  <Row
                    icon="pen"
                    title={common('edit')}
                    onPress={() => go('EditArticle', { articleId })}
                  />
                )}
              </Rows>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
