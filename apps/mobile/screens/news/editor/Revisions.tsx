import type { NewsRevision } from '@rare/core/contract/news-desk';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useRevisions } from '../../../lib/queries/news-desk';
import { commonText } from '../../../locales/common';
import { newsDeskText } from '../../../locales/news-desk';
import { Button } from '../../common/basics/Button';
import { ShowMore } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { Sheet } from '../../common/overlays/Sheet';
import { Loaded } from '../../common/loading/states';
import { Preview } from './Preview';

interface Props {
  newsId: string;
  /** Left out when the summary can no longer change. */
  onUse?(revision: NewsRevision): void;
  onClose(): void;
}

export function Revisions({ newsId, onUse, onClose }: Props): ReactElement {
  const t = useText(newsDeskText);
  const common = useText(commonText);
  const formats = useFormats();
  const revisions = useRevisions(newsId);
  const [shown, setShown] = useState<NewsRevision>();
  if (shown) {
    return (
      <Sheet title={formats.dayAndTime(shown.savedAt)} onClose={() => setShown(undefined)}>
        <Preview {...shown} />
        {onUse && <Button label={t('useRevision')} onPress={() => onUse(shown)} />}
      </Sheet>
    );
  }
  return (
    <Sheet title={t('revisions')} onClose={onClose}>
      <Loaded query={revisions}>
        {(items) => (
          <Rows>
            {items.map((revision) => (
              <Row
                key={revision.id}
                title={t(revision.action)}
                caption={dotted(
                  formats.dayAndTime(revision.savedAt),
                  revision.editor ?? common('withdrawnMember'),
                )}
                onPress={() => setShown(revision)}
              />
            ))}
          </Rows>
        )}
      </Loaded>
      <ShowMore query={revisions} />
    </Sheet>
  );
}
