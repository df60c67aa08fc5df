import { accountRoutes } from '@rare/core/contract/account';
import type { Tokens } from '@rare/core/contract/auth';
import { createClient } from '@rare/core/contract/client';
import type { Call } from '@rare/core/contract/route';
import { withBearer } from '../api/call';
import { transmit } from '../api/connection';
import { keepTokens } from '../api/tokens';
import { setSession } from './session';

export function callWith({ accessToken }: Tokens): Call {
  return createClient((request) => transmit(withBearer(request, accessToken)));
}

/** Learns whose tokens these are, and gives the step that makes theirs this device's account. */
export async function prepareEntry(tokens: Tokens): Promise<() => Promise<void>> {
  const profile = await callWith(tokens)(accountRoutes.me);
  return async () => {
    await keepTokens(profile.id, tokens);
    setSession({ profile, expired: false });
  };
}
