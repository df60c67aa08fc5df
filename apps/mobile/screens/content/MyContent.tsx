import type { Profile } from '@rare/core/contract/account';
import type { ReactElement } from 'react';
import { useMember } from '../../lib/account/session';
import { useText } from '../../lib/i18n/text';
import { useArticles } from '../../lib/queries/articles';
import { contentText } from '../../locales/content';
import { goToTab } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Section } from '../common/basics/layout';
import { Rows } from '../common/basics/Row';
import { ArticleRow, FactsRow } from './rows';

const ARTICLES_SHOWN = 2;

function ContentOf({ member }: { member: Profile }): ReactElement {
  const t = useText(contentText);
  const articles = useArticles({ diseaseId: member.diseaseIds }).data ?? [];
  return (
    <Section
      title={t('myContent', { count: member.diseases.length })}
      aside={
        <Button small kind="plain" label={t('allContent')} onPress={() => goToTab('Content')} />
      }
    >
      <Rows>
        {member.diseases.map((disease) => (
          <FactsRow key={disease.id} disease={disease} />
        ))}
        {articles.slice(0, ARTICLES_SHOWN).map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </Rows>
    </Section>
  );
}

/** Home's section: the facts page of each of the member's diseases, and their newest articles. */
export function MyContent(): ReactElement | null {
  const member = useMember();
  return member && <ContentOf member={member} />;
}
