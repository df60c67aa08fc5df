import { useState, type ReactElement } from 'react';
import { useOnline } from '../../lib/api/connection';
import type { FieldProps } from '../../lib/forms/use-form';
import { useText } from '../../lib/i18n/text';
import { useSettled } from '../../lib/use-settled';
import { suggestionText } from '../../locales/suggestions';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import type { Labelled } from '../common/forms/Field';
import { Column } from '../common/basics/layout';
import type { Loadable } from '../common/loading/states';
import { Text } from '../common/basics/Text';
import { TextField } from '../common/forms/TextField';
import { Touch } from '../common/basics/Touch';

/** The longest `q` that the API takes. */
const SEARCHABLE_LENGTH = 100;

interface Props<Item> extends Labelled, FieldProps<string> {
  placeholder: string;
  autoFocus?: boolean;
  /** Searches nothing while `q` is empty. */
  useSuggestions(q: string): Loadable<Item[]>;
  describe(item: Item): { name: string; caption: string };
  onPick(name: string, item: Item): void;
}

/**
 * A text field that suggests catalogue entries while it is typed in. What is typed is always the
 * value. The list outlasts the field's focus, or a tap on it would land on whatever moved up.
 */
export function SuggestField<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { useSuggestions, describe, onPick, onChange, ...field } = props;
  const t = useText(suggestionText);
  const online = useOnline();
  const [typing, setTyping] = useState(false);
  const typed = typing && field.value.length <= SEARCHABLE_LENGTH ? field.value.trim() : '';
  const { data, error } = useSuggestions(useSettled(online ? typed : ''));
  const unavailable = !online || error !== null;
  const items = typed && !unavailable ? data : undefined;
  const close = (): void => setTyping(false);
  return (
    <Column gap="sm">
      <TextField
        {...field}
        icon="magnifying-glass"
        autoCorrect={false}
        onSubmitEditing={close}
        onChange={(text) => {
          setTyping(true);
          onChange(text);
        }}
      />
      {typed !== '' && (unavailable || items?.length === 0) && (
        <Text variant="caption" aria-live="polite">
          {t(unavailable ? 'unavailable' : 'noMatch')}
        </Text>
      )}
      {items !== undefined && items.length > 0 && (
        <Card kind="tile" role="group" aria-label={t('list')}>
          {items.map((item) => {
            const { name, caption } = describe(item);
            const pick = (): void => {
              close();
              onPick(name, item);
            };
            return (
              <Touch key={item.id} label={caption ? `${name}, ${caption}` : name} onPress={pick}>
                <Text bold>{name}</Text>
                {caption !== '' && <Text variant="caption">{caption}</Text>}
              </Touch>
            );
          })}
          <Button small kind="plain" label={t('keepTyped', { name: typed })} onPress={close} />
        </Card>
      )}
    </Column>
  );
}
