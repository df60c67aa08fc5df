import { textFor, type NewsSummary } from '@rare/core/contract/news';
import { useEffect, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useOnline } from '../../../lib/api/connection';
import { toast } from '../../../lib/feedback';
import { shareLink } from '../../../lib/files/share-link';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { openWebLink } from '../../../lib/links';
import { markRead, setBookmark, useBookmarkedNews, useNews } from '../../../lib/queries/news';
import { commonText } from '../../../locales/common';
import { newsText } from '../../../locales/news';
import { ensureMember, go } from '../../../navigation/go';
import { Button, IconButton } from '../../common/basics/Button';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { TrialRow } from '../../trials/TrialRow';
import { SummaryText } from '../SummaryText';

function Actions({ summary: { id, bookmarked } }: { summary: NewsSummary }): ReactElement {
  const t = useText(newsText);
  const common = useText(commonText);
  const toggle = async (): Promise<void> => {
    if (!(await ensureMember())) return;
    await setBookmark(id, !bookmarked);
    toast(t(bookmarked ? 'unbookmarked' : 'bookmarked'));
  };
  return (
    <>
      <IconButton
        icon="share-nodes"
        label={common('share')}
        onPress={() => shareLink(`/news/${id}`)}
      />
      <IconButton icon="bookmark" label={t('bookmark')} active={bookmarked} onPress={toggle} />
    </>
  );
}

function NextSteps({ summary }: { summary: NewsSummary }): ReactElement {
  const t = useText(newsText);
  const language = useLanguage();
  const member = useMember();
  const { diseases } = summary;
  const disease = diseases.find(({ id }) => member?.diseaseIds.includes(id)) ?? diseases[0];
  const { title } = textFor(summary.texts, language);
  return (
    <>
      {summary.trials.length > 0 && (
        <Section title={t('relatedTrials')}>
          <Rows>
            {summary.trials.map((trial) => (
              <TrialRow
                key={trial.id}
                trial={trial}
                onPress={() => go('Trial', { trialId: trial.id })}
              />
            ))}
          </Rows>
        </Section>
      )}
      <Rows>
        <Row
          icon="arrow-up-right-from-square"
          title={t('source')}
          caption={summary.sourceLink.split('/')[2]}
          onPress={() => openWebLink(summary.sourceLink)}
        />
      </Rows>
      <Button
        kind="outline"
        icon="comments"
        label={t('discuss')}
        onPress={() =>
          go('Compose', { diseaseId: disease?.id, kind: 'question', title, newsId: summary.id })
        }
      />
      <Text variant="caption">{t('notAdvice')}</Text>
    </>
  );
}

export default function NewsScreen({ newsId }: { newsId: string }): ReactElement {
  const t = useText(newsText);
  const language = useLanguage();
  const online = useOnline();
  const news = useNews(newsId);
  // Kept loaded, so that a new bookmark is on the device at once.
  useBookmarkedNews();
  const unreadVersion = news.data?.unread ? news.data.version : undefined;
  useEffect(() => {
    // If this fails, the summary just stays unread.
    if (unreadVersion && online) markRead({ id: newsId, version: unreadVersion }).catch(() => {});
  }, [newsId, unreadVersion, online]);
  return (
    <Screen title={t('news')} actions={news.data && <Actions summary={news.data} />}>
      <Loaded query={news}>
        {(summary) => (
          <>
            <SummaryText summary={summary} language={language} />
            {!summary.retraction && <NextSteps summary={summary} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
