import type { DeskSummary } from '@rare/core/contract/news-desk';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useDeskSummary } from '../../../lib/queries/news-desk';
import { newsDeskText } from '../../../locales/news-desk';
import { Fresh } from '../../frames/Fresh';
import { Editor } from './Editor';
import { blankSummary } from './values';

interface Props {
  newsId: string;
  /** The id is a new one, so the server may not know it yet. */
  blank?: string;
}

export default function NewsEditorScreen({ newsId, blank }: Props): ReactElement {
  const t = useText(newsDeskText);
  const query = useDeskSummary(newsId);
  return (
    <Fresh<DeskSummary>
      key={newsId}
      title={t('editorTitle')}
      query={query}
      blank={blank ? blankSummary(newsId) : undefined}
    >
      {(opened) => <Editor opened={opened} lead={query.data?.lead} />}
    </Fresh>
  );
}
