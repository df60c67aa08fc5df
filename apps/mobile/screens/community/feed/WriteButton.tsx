import { excerpt } from '@rare/core/rules/text/text';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../../lib/api/connection';
import { toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { communityText } from '../../../locales/community';
import { go } from '../../../navigation/go';
import type { ComposeParams } from '../../../navigation/screens/community';
import { Button } from '../../common/basics/Button';
import { Row, Rows } from '../../common/basics/Row';
import { Sheet } from '../../common/overlays/Sheet';
import { postDrafts, type PostDraft } from '../compose/drafts';

/** A feed's own draft opens by itself. Others are offered, and offline they are all that is. */
export function WriteButton(params: ComposeParams): ReactElement {
  const t = useText(communityText);
  const online = useOnline();
  const [offered, setOffered] = useState<PostDraft[]>();
  const compose = (chosen: ComposeParams): void => {
    setOffered(undefined);
    go('Compose', chosen);
  };
  const write = (): void => {
    const drafts = postDrafts().filter(({ begunElsewhere }) => begunElsewhere || !online);
    if (drafts.length > 0) setOffered(drafts);
    else if (online) compose(params);
    else toast(t('offlineWriting'));
  };
  return (
    <>
      <Button small icon="pen" label={t('write')} onPress={write} />
      {offered && (
        <Sheet title={t('drafts')} onClose={() => setOffered(undefined)}>
          <Rows>
            {offered.map((draft, at) => (
              <Row
                key={at}
                icon={draft.params.shareId ? 'chart-line' : 'file-pen'}
                title={excerpt(draft.words, 60) || t('openDraft')}
                caption={draft.params.shareId && t('withShare')}
                onPress={() => compose(draft.params)}
              />
            ))}
          </Rows>
          {online && (
            <Button icon="pen" label={t('writeAnother')} onPress={() => compose(params)} />
          )}
        </Sheet>
      )}
    </>
  );
}
