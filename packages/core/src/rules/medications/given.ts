import type { Route } from '../../contract/records/medications';

/** Whether any of these is given and not swallowed, for which Korean has another verb. */
export function isGiven(...medicines: { route?: Route | null }[]): boolean {
  return medicines.some(({ route }) => (route ?? 'oral') !== 'oral');
}
