import { useSession } from '../account/session';
import { keyValue } from '../storage/key-value';
import { accountKey, readStored, tryToStore } from '../storage/stored';
import type { Edits } from './edits';

const DRAFT_FORMAT = 2;

/** Where the signed-in account's unsent values of this name are kept. */
export function draftKeyOf(name: string): string {
  return accountKey(useSession.getState().profile?.id, `draft:${name}`);
}

export const hasDraft = (name: string): boolean => readStored(draftKeyOf(name)) !== undefined;

/** The drafts whose names start so, with what was typed into each. `whole` marks format 1. */
export function draftsNamed<Values>(
  prefix: string,
): { name: string; values: Partial<Values>; whole: boolean }[] {
  const keys = keyValue.keys().filter((key) => key.startsWith(draftKeyOf(prefix)));
  return keys.flatMap((key) => {
    const kept = readStored<Edits<Values> & Partial<Values>>(key);
    if (!kept) return [];
    const whole = !('draftFormat' in kept);
    return { name: key.slice(draftKeyOf('').length), values: whole ? kept : kept.typed, whole };
  });
}

/** Format 1 kept a form's whole values, some under names that several places shared. */
export interface EarlierDraft<Values> {
  name: string;
  /** Its values as today's form holds them. Undefined leaves it for the place where it belongs. */
  read?(kept: Values): Partial<Values> | undefined;
  /** Whether it is known to have been typed over what is stored now. */
  isCurrent?(kept: Values): boolean;
}

/** False when the device is full. */
export function keepDraft<Values>(key: string, edits: Edits<Values> | undefined): boolean {
  return tryToStore(key, edits && { ...edits, draftFormat: DRAFT_FORMAT });
}

function upgrade<Values extends object>(
  key: string,
  { name, read = (kept) => kept, isCurrent }: EarlierDraft<Values>,
  shown: Values,
): Edits<Values> | undefined {
  const earlierKey = draftKeyOf(name);
  const kept = readStored<Values & { id?: string }>(earlierKey);
  const values = kept && !('draftFormat' in kept) && read(kept);
  if (!values) return undefined;
  const fields = Object.entries(values).filter(([field]) => field in shown);
  // Otherwise nothing says who changed a field, so each that differs is asked about.
  const over = isCurrent?.(kept) ? shown : {};
  const edits = { typed: Object.fromEntries(fields) as Partial<Values>, over, id: kept.id };
  if (keepDraft(key, edits) && earlierKey !== key) tryToStore(earlierKey, undefined);
  return edits;
}

export function openDraft<Values extends object>(
  name: string,
  earlier: EarlierDraft<Values> | undefined,
  shown: Values,
): Edits<Values> | undefined {
  const key = draftKeyOf(name);
  const kept = readStored<Edits<Values> & { draftFormat?: number }>(key);
  if (kept?.draftFormat === DRAFT_FORMAT) return kept;
  return upgrade(key, earlier ?? { name }, shown);
}
