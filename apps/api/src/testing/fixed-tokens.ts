import { eq } from 'drizzle-orm';
import { sessions } from '../modules/accounts/accounts.tables';
import { accessTokenFor } from '../modules/accounts/sessions.service';
import type { TestApi } from './test-api';

/** Start the test server with these settings, and the tokens are the same on every run. */
export const FIXED_TOKEN_SETTINGS = { TOKEN_SECRET: 'a secret that only the tests know of' };

/** A stand-in for signing in: fixed access tokens for two members and an editor. */
export async function issueFixedTokens(api: TestApi) {
  const issue = async (number: number, role: 'member' | 'editor') => {
    const id = `00000000-0000-4000-8000-00000000000${number}`;
    await api.member({ id, role, nickname: `${role}${number}` });
    await api.ctx.db.update(sessions).set({ id }).where(eq(sessions.userId, id));
    return accessTokenFor(api.ctx, id);
  };
  return {
    first: await issue(1, 'member'),
    second: await issue(2, 'member'),
    editor: await issue(3, 'editor'),
  };
}
