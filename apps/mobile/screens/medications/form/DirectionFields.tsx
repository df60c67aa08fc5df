import { ROUTES } from '@rare/core/contract/records/medications';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { medicationFormText } from '../../../locales/medication-form';
import { Button } from '../../common/basics/Button';
import { Column, Inline } from '../../common/basics/layout';
import { Chips } from '../../common/forms/Chips';
import { Suggestions } from '../../common/forms/Suggestions';
import { TextField } from '../../common/forms/TextField';
import type { Directions } from './values';

const USUAL = ['afterMeal', 'beforeMeal', 'withFood'] as const;

interface Props {
  values: Directions;
  set(change: Partial<Directions>): void;
  error?: string;
}

/** How a medicine is given, and what the prescription says of it. It opens on request. */
export function DirectionFields({ values, set, error }: Props): ReactElement {
  const t = useText(medicationFormText);
  const { route, instructions } = values;
  const [asked, setAsked] = useState(false);
  if (!asked && route === 'oral' && instructions === '') {
    return (
      <Inline>
        <Button
          small
          kind="plain"
          icon="plus"
          label={t('addDirections')}
          onPress={() => setAsked(true)}
        />
      </Inline>
    );
  }
  const change = (to: Partial<Directions>): void => {
    setAsked(true);
    set(to);
  };
  const usual = route === 'oral' ? USUAL.map((key) => ({ value: t(key), label: t(key) })) : [];
  return (
    <>
      <Chips
        label={t('route')}
        options={ROUTES.map((value) => ({ value, label: t(`route.${value}`) }))}
        value={route}
        onChange={(chosen) => change({ route: chosen })}
      />
      <Column gap="sm">
        <TextField
          optional
          label={t('instructions')}
          hint={t('instructionsHint')}
          value={instructions}
          onChange={(typed) => change({ instructions: typed })}
          error={error}
        />
        <Suggestions options={usual} onPick={(picked) => change({ instructions: picked })} />
      </Column>
    </>
  );
}
