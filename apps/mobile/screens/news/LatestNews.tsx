import type { ReactElement } from 'react';
import { useSession } from '../../lib/account/session';
import { useOnline } from '../../lib/api/connection';
import { useText } from '../../lib/i18n/text';
import { useBookmarkedNews, useNewsList } from '../../lib/queries/news';
import { newsText } from '../../locales/news';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Section } from '../common/basics/layout';
import { Rows } from '../common/basics/Row';
import { Loaded } from '../common/loading/states';
import { NewsRow } from './NewsRow';
import { WithoutNews } from './WithoutNews';

const SHOWN = 2;

/** Home's section. It loads a whole page and the bookmarks, which keeps both for offline reading. */
export function LatestNews(): ReactElement | null {
  const t = useText(newsText);
  const online = useOnline();
  const diseaseIds = useSession(({ profile }) =>
    profile?.consentAt ? profile.diseaseIds : undefined,
  );
  const news = useNewsList({ diseaseId: diseaseIds });
  useBookmarkedNews();
  const hasNothingToSay = diseaseIds ? !news.data && !online : !news.data?.length;
  if (hasNothingToSay) return null;
  return (
    <Section
      title={t('latestNews')}
      aside={<Button small kind="plain" label={t('allNews')} onPress={() => go('NewsList')} />}
    >
      <Loaded query={news}>
        {(summaries) => (
          <>
            {summaries.length > 0 && (
              <Rows>
                {summaries.slice(0, SHOWN).map((summary) => (
                  <NewsRow
                    key={summary.id}
                    summary={summary}
                    namesDiseases={diseaseIds?.length !== 1}
                  />
                ))}
              </Rows>
            )}
            {diseaseIds && (
              <WithoutNews diseaseIds={diseaseIds} allEmpty={summaries.length === 0} />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
