import { useState, type ReactElement } from 'react';
import { hasDraft } from '../../../lib/forms/drafts';
import { useLastCopy } from '../../../lib/forms/use-last-copy';
import { useText } from '../../../lib/i18n/text';
import { useDeskSummary, useTeam } from '../../../lib/queries/news-desk';
import { newsDeskText } from '../../../locales/news-desk';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { Editor } from './Editor';
import { draftNameOf, blankSummary } from './values';

interface Props {
  newsId: string;
  /** The id is a new one, so the server may not know it yet. */
  blank?: string;
  view?: string;
}

function Opened({ newsId, blank, view }: Props): ReactElement {
  const t = useText(newsDeskText);
  const team = useTeam();
  const summary = useDeskSummary(newsId);
  // Work that is kept on the device opens even where its summary has been deleted.
  const [resumed] = useState(() => hasDraft(draftNameOf(newsId)));
  const fresh = Boolean(blank) && !resumed;
  // A new summary starts with the editor's credential, and so waits for it.
  const waiting = fresh && team.isFetching && !team.isFetchedAfterMount;
  const start = { ...blankSummary(newsId, fresh ? team.data?.credential : ''), lead: null };
  const query = useLastCopy(summary, (fresh || resumed) && !waiting ? start : undefined);
  return (
    <LoadedScreen title={t('editorTitle')} query={waiting ? { ...query, error: null } : query}>
      {(loaded) => <Editor loaded={loaded} lead={loaded.lead} view={view} />}
    </LoadedScreen>
  );
}

export default function NewsEditorScreen(props: Props): ReactElement {
  return <Opened key={props.newsId} {...props} />;
}
