import type { StampedRecord } from '@rare/core/contract/records/sync';
import { go, goToTab } from '../../../navigation/go';

/** Opens the screen on which a record is corrected or deleted. */
export function openRecord({ kind }: StampedRecord): void {
  if (kind === 'person') go('People');
  else goToTab('Records');
}
