import type { Profile } from '@rare/core/contract/account';
import { create } from 'zustand';
import { keyValue } from '../storage/key-value';
import { readStored, writeStored } from '../storage/stored';

export interface Session {
  /** The account on this device. */
  profile: Profile | null;
  /** The server refused its refresh token. Its records and reminders go on; nothing is sent. */
  expired: boolean;
}

const KEY = 'session';
export const SIGNED_OUT: Session = { profile: null, expired: false };

const storedSession = (): Session => readStored<Session>(KEY) ?? SIGNED_OUT;

export const useSession = create<Session>(storedSession);
keyValue.watch(KEY, () => useSession.setState(storedSession()));

export function setSession(session: Session): void {
  writeStored(KEY, session);
  useSession.setState(session);
}

export function memberOf({ profile, expired }: Session): Profile | null {
  return profile?.consentAt && !expired ? profile : null;
}

/** The signed-in, onboarded member, or null for anyone who would be asked to sign in. */
export function useMember(): Profile | null {
  return useSession(memberOf);
}

export function recordsAccountOf({ profile }: Session): string | undefined {
  return profile?.consentAt ? profile.id : undefined;
}

/** Whose records this device shows. It outlasts an expired session. */
export function useRecordsAccount(): string | undefined {
  return useSession(recordsAccountOf);
}

// The same two, for code outside components.
export const currentMember = (): Profile | null => memberOf(useSession.getState());
export const currentRecordsAccount = (): string | undefined =>
  recordsAccountOf(useSession.getState());
