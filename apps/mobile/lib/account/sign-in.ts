import { accountRoutes, type Profile } from '@rare/core/contract/account';
import type { Tokens } from '@rare/core/contract/auth';
import { createClient } from '@rare/core/contract/client';
import type { Call } from '@rare/core/contract/route';
import { withBearer } from '../api/call';
import { transmit } from '../api/connection';
import { keepTokens } from '../api/tokens';
import { setUnerased } from './forget';
import { setSession } from './session';

export function callWith({ accessToken }: Tokens): Call {
  return createClient((request) => transmit(withBearer(request, accessToken)));
}

interface Entry {
  profile: Profile;
  open(): Promise<void>;
}

/** Learns whose tokens these are, and gives the step that makes theirs this device's account. */
export async function prepareEntry(tokens: Tokens): Promise<Entry> {
  const profile = await callWith(tokens)(accountRoutes.me);
  const open = async (): Promise<void> => {
    await keepTokens(profile.id, tokens);
    setUnerased(profile.id, false);
    setSession({ profile, expired: false });
  };
  return { profile, open };
}
