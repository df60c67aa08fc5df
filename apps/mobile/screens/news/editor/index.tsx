import type { ReactElement } from 'react';
import { hasDraft } from '../../../lib/forms/drafts';
import { useLastCopy } from '../../../lib/forms/use-last-copy';
import { useText } from '../../../lib/i18n/text';
import { useDeskSummary } from '../../../lib/queries/news-desk';
import { newsDeskText } from '../../../locales/news-desk';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { Editor } from './Editor';
import { draftNameOf, blankSummary } from './values';

interface Props {
  newsId: string;
  /** The id is a new one, so the server may not know it yet. */
  blank?: string;
}

function Opened({ newsId, blank }: Props): ReactElement {
  const t = useText(newsDeskText);
  // Work that is kept on the device opens even where its summary has been deleted.
  const mayBeNew = blank ?? hasDraft(draftNameOf(newsId));
  const fallback = mayBeNew ? { ...blankSummary(newsId), lead: null } : undefined;
  return (
    <LoadedScreen title={t('editorTitle')} query={useLastCopy(useDeskSummary(newsId), fallback)}>
      {(loaded) => <Editor loaded={loaded} lead={loaded.lead} />}
    </LoadedScreen>
  );
}

export default function NewsEditorScreen(props: Props): ReactElement {
  return <Opened key={props.newsId} {...props} />;
}
