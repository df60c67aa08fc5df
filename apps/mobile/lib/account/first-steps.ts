import { accountValue } from '../storage/account-value';

interface FirstSteps {
  /** Onboarding was finished on this device, and steps are left. */
  open: boolean;
  /** The records are for someone else. */
  forOther: boolean;
  /** The steps that only lead somewhere, once they were taken. */
  taken: string[];
}

export const firstSteps = accountValue<FirstSteps>('first-steps', {
  open: false,
  forOther: false,
  taken: [],
});

export function noteFirstSteps(change: Partial<FirstSteps>): void {
  try {
    firstSteps.set(change);
  } catch {
    // The device is full. The change holds until the app closes.
  }
}

/** Ends onboarding, with the name of the person in the member's care if there is one. */
export async function beginFirstSteps(personName?: string): Promise<void> {
  const forOther = personName !== undefined;
  try {
    // Loaded late, since signing in must not download the records database.
    if (forOther) await (await import('../records/people')).savePerson(personName);
  } catch {
    // Home then offers adding the person as the first step.
  }
  noteFirstSteps({ open: true, forOther });
}
