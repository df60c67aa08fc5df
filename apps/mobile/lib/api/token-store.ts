import type { Tokens } from '@rare/core/contract/auth';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const KEY = 'tokens';
/** Readable while the phone is locked, which is when reminders and background work run. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Sent with every request that starts or renews a session. */
export const SESSION_HEADERS: Record<string, string> = {
  'User-Agent': `RareCommunity (${Platform.OS === 'ios' ? 'iOS' : 'Android'})`,
};

/** Throws when the store cannot be read just now, which is not a sign-out. */
export async function readTokens(): Promise<Tokens | undefined> {
  const saved = await SecureStore.getItemAsync(KEY, OPTIONS);
  return saved ? (JSON.parse(saved) as Tokens) : undefined;
}

export async function writeTokens(tokens: Tokens | undefined): Promise<void> {
  if (!tokens) return SecureStore.deleteItemAsync(KEY, OPTIONS);
  const { accessToken, refreshToken } = tokens;
  return SecureStore.setItemAsync(KEY, JSON.stringify({ accessToken, refreshToken }), OPTIONS);
}
