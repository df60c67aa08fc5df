import type { TrialLocation } from '@rare/core/contract/trials';

export function placesIn(locations: TrialLocation[], code: string | null): string[] {
  return locations
    .filter(({ country, place }) => country === code && place)
    .map(({ place }) => place);
}
