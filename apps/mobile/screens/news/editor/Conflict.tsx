import type { DeskSummary } from '@rare/core/contract/news-desk';
import { useState, type ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { newsDeskText } from '../../../locales/news-desk';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Column, Inline } from '../../common/layout';
import { Sheet } from '../../common/Sheet';
import { Preview } from './Preview';

interface Props {
  theirs: DeskSummary;
  onTakeTheirs(): void;
  onKeepMine(): void;
}

/** Another editor saved first. Whichever version is chosen, theirs stays among the revisions. */
export function Conflict({ theirs, onTakeTheirs, onKeepMine }: Props): ReactElement {
  const [t, common, formats] = [useText(newsDeskText), useText(commonText), useFormats()];
  const [comparing, setComparing] = useState(false);
  const editor = theirs.editor ?? common('withdrawnMember');
  return (
    <Column gap="sm">
      <Banner
        kind="danger"
        message={t('conflict', { editor, time: formats.dayAndTime(theirs.savedAt) })}
        action={{ label: t('seeTheirs'), onPress: () => setComparing(true) }}
      />
      <Inline wrap>
        <Button grow kind="outline" label={t('takeTheirs')} onPress={onTakeTheirs} />
        <Button grow kind="outline" label={t('keepMine')} onPress={onKeepMine} />
      </Inline>
      {comparing && (
        <Sheet title={t('seeTheirs')} onClose={() => setComparing(false)}>
          <Preview {...theirs} />
        </Sheet>
      )}
    </Column>
  );
}
