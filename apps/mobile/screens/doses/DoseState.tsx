import type { Dose } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { doseText } from '../../locales/doses';
import { Pill } from '../common/basics/Card';

const LOOKS = {
  taken: { icon: 'circle-check', tone: 'accent' },
  skipped: { icon: 'circle-minus', tone: 'soft' },
  missed: { icon: 'circle-xmark', tone: 'danger' },
  due: { icon: 'clock', tone: 'warning' },
  later: { tone: 'soft' },
  untracked: { tone: 'soft' },
} as const;

export type ShownState = keyof typeof LOOKS;

export function shownState({ state, dueAt }: Dose, now: Date): ShownState {
  if (state !== 'open') return state;
  return dueAt <= now ? 'due' : 'later';
}

export function DoseState({ state, given }: { state: ShownState; given: boolean }): ReactElement {
  return <Pill bare {...LOOKS[state]} label={useText(doseText, given)(state)} />;
}
