import { confirm, toast } from '../../lib/feedback';
import { currentLanguage } from '../../lib/i18n/text';
import { revokeShare } from '../../lib/queries/shares';
import { shareText } from '../../locales/shares';

export async function askAndRevoke(id: string): Promise<void> {
  const t = shareText.in(currentLanguage());
  const question = { title: t('revokeTitle'), body: t('revokeBody'), confirmLabel: t('revoke') };
  if (!(await confirm({ ...question, destructive: true }))) return;
  await revokeShare(id);
  toast(t('revoked'));
}
