import { symptomNamed, type ListedSymptom } from '@rare/core/rules/symptoms/symptom-list';
import { nameKey } from '@rare/core/rules/text/text';
import { draftKeyOf } from '../../../lib/forms/drafts';
import { readStored, tryToStore } from '../../../lib/storage/stored';

interface Named {
  symptomName?: string;
}

/** A person has a draft for each shortcut, and one for the form that names no symptom. */
export function draftOf(personId: string | null, shortcut?: string): string {
  return `symptom:${personId}:${shortcut}`;
}

/**
 * A shortcut opens its own symptom. A draft that was begun there and turned into another symptom
 * moves to that one's shortcut, or else to the form that names none.
 */
export function passOnStrayDraft(
  personId: string | null,
  shortcut: string | undefined,
  name: string,
  list: ListedSymptom[],
): void {
  const keyOf = (place?: string): string => draftKeyOf(draftOf(personId, place));
  const kept = name ? readStored<Named & { typed?: Named }>(keyOf(shortcut)) : undefined;
  const drafted = (kept?.typed ?? kept)?.symptomName;
  if (drafted === undefined || nameKey(drafted) === nameKey(name)) return;
  const own = symptomNamed(list, drafted)?.id;
  const places = [own, undefined, 'new'].map(keyOf);
  const free = places.find((key) => readStored(key) === undefined);
  if (tryToStore(free ?? keyOf(own), kept)) tryToStore(keyOf(shortcut), undefined);
}
