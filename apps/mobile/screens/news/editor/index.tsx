import { hasCode } from '@rare/core/contract/errors';
import type { DeskSummary } from '@rare/core/contract/news-desk';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useDeskSummary } from '../../../lib/queries/news-desk';
import { newsDeskText } from '../../../locales/news-desk';
import { Screen } from '../../common/Screen';
import { Failure, Loading } from '../../common/states';
import { Editor } from './Editor';
import { blankSummary } from './values';

interface Props {
  newsId: string;
  /** The id is a new one, so the server may not know it yet. */
  blank?: string;
}

function Opening({ newsId, blank }: Props): ReactElement {
  const t = useText(newsDeskText);
  const { data, error, isFetchedAfterMount, refetch } = useDeskSummary(newsId);
  // The form opens once, on a fresh copy. A later reload must not replace what is being typed.
  const [opened, setOpened] = useState<DeskSummary>();
  if (opened) return <Editor opened={opened} lead={data?.lead} />;
  if (isFetchedAfterMount && data && !error) setOpened(data);
  if (isFetchedAfterMount && blank && hasCode(error, 'not_found')) setOpened(blankSummary(newsId));
  return (
    <Screen wide title={t('editorTitle')}>
      {error ? <Failure error={error} retry={() => refetch()} /> : <Loading />}
    </Screen>
  );
}

export default function NewsEditorScreen(props: Props): ReactElement {
  return <Opening key={props.newsId} {...props} />;
}
