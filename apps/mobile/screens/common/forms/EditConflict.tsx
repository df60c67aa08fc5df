import type { DiseaseName } from '@rare/core/contract/diseases';
import { useState, type ReactElement } from 'react';
import type { Clash } from '../../../lib/forms/options';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { conflictText } from '../../../locales/conflict';
import { Banner } from '../basics/Banner';
import { Button } from '../basics/Button';
import { Card } from '../basics/Card';
import { Column, Inline } from '../basics/layout';
import { Text } from '../basics/Text';
import { Sheet } from '../overlays/Sheet';

/** Two columns where they fit, and one above the other where they do not. */
const SIDE = { flexGrow: 1, flexBasis: 130 };

function Comparison({ clash }: { clash: Clash }): ReactElement {
  const t = useText(conflictText);
  const formats = useFormats();
  const plainly = (value: unknown): string => {
    if (typeof value === 'boolean') return t(value ? 'on' : 'off');
    if (value === null || typeof value !== 'object') return String(value ?? '');
    if (Array.isArray(value)) return value.map(plainly).join('\n');
    if ('nameKo' in value) return formats.disease(value as DiseaseName);
    const parts = Object.entries(value).filter(([key]) => key !== 'id');
    return parts.map(([, part]) => plainly(part)).join(' ');
  };
  const { described } = clash;
  const [label, word] = Array.isArray(described) ? described : [described, plainly];
  const side = (whose: 'theirs' | 'mine', choice: 'takeTheirs' | 'keepMine'): ReactElement => (
    <Card style={SIDE}>
      <Text variant="caption" bold>
        {t(whose)}
      </Text>
      <Column style={{ flexGrow: 1 }}>
        <Text selectable>{word(clash[whose]).trim() || t('empty')}</Text>
      </Column>
      <Button small kind="outline" label={t(choice)} onPress={clash[choice]} />
    </Card>
  );
  return (
    <Column gap="sm">
      {label !== undefined && <Text bold>{label}</Text>}
      <Inline wrap align="stretch">
        {side('theirs', 'takeTheirs')}
        {side('mine', 'keepMine')}
      </Inline>
    </Column>
  );
}

interface Props {
  clashes: Clash[];
  /** Says who saved and when, where that is known. */
  message?: string;
}

/** The same fields were changed elsewhere. The member chooses for all at once, or one by one. */
export function EditConflict({ clashes, message }: Props): ReactElement {
  const t = useText(conflictText);
  const [comparing, setComparing] = useState(false);
  const forAll = (choice: 'takeTheirs' | 'keepMine'): ReactElement => (
    <Button
      grow
      kind="outline"
      label={t(choice)}
      onPress={() => clashes.forEach((clash) => clash[choice]())}
    />
  );
  return (
    <Column gap="sm">
      <Banner
        kind="danger"
        message={message ?? t('differs')}
        action={{ label: t('seeTheirs'), onPress: () => setComparing(true) }}
      />
      <Inline wrap>
        {forAll('takeTheirs')}
        {forAll('keepMine')}
      </Inline>
      {comparing && (
        <Sheet title={t('compare')} onClose={() => setComparing(false)}>
          {clashes.map((clash) => (
            <Comparison key={clash.name} clash={clash} />
          ))}
        </Sheet>
      )}
    </Column>
  );
}
