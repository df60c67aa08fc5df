import { useState, type ReactElement, type ReactNode } from 'react';
import { useText } from '../../../lib/i18n/text';
import { conflictText } from '../../../locales/conflict';
import { Banner } from '../basics/Banner';
import { Button } from '../basics/Button';
import { Column, Inline } from '../basics/layout';
import { Sheet } from '../overlays/Sheet';

interface Props {
  message: string;
  /** Their version, as readers would see it. */
  children: ReactNode;
  onTakeTheirs(): void;
  onKeepMine(): void;
}

/** Someone else saved first, and the member chooses which version to go on with. */
export function EditConflict({ message, children, onTakeTheirs, onKeepMine }: Props): ReactElement {
  const t = useText(conflictText);
  const [comparing, setComparing] = useState(false);
  return (
    <Column gap="sm">
      <Banner
        kind="danger"
        message={message}
        action={{ label: t('seeTheirs'), onPress: () => setComparing(true) }}
      />
      <Inline wrap>
        <Button grow kind="outline" label={t('takeTheirs')} onPress={onTakeTheirs} />
        <Button grow kind="outline" label={t('keepMine')} onPress={onKeepMine} />
      </Inline>
      {comparing && (
        <Sheet title={t('seeTheirs')} onClose={() => setComparing(false)}>
          {children}
        </Sheet>
      )}
    </Column>
  );
}
