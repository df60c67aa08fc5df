import { badge, type Badge } from '@rare/core/contract/posts';
import { findPersonalNumber } from '@rare/core/rules/text/personal-numbers';
import { useOnline } from '../../lib/api/connection';
import { confirm } from '../../lib/feedback';
import { useFormats } from '../../lib/i18n/format';
import { currentLanguage, useText } from '../../lib/i18n/text';
import { useOwnSuspension } from '../../lib/queries/moderation';
import { communityText } from '../../locales/community';
import { composeText } from '../../locales/compose';
import type { Option } from '../common/forms/Chips';

export function useSuspensionNotice(): string | undefined {
  const t = useText(communityText);
  const formats = useFormats();
  const suspension = useOwnSuspension();
  if (!suspension) return undefined;
  return t('suspended', { until: formats.dayAndTime(suspension.until), reason: suspension.reason });
}

/** Why this member cannot post just now, in words. */
export function useObstacle(): string | undefined {
  const t = useText(communityText);
  const online = useOnline();
  const suspended = useSuspensionNotice();
  return online ? suspended : t('offlineWriting');
}

export function useBadgeOptions(): Option<Badge | null>[] {
  const t = useText(communityText);
  const compose = useText(composeText);
  const badges = badge.options.map((value) => ({ value, label: t(value) }));
  return [{ value: null, label: compose('noBadge') }, ...badges];
}

/** Asks first when the text seems to hold a phone or resident number. */
export async function meantToPublish(...texts: string[]): Promise<boolean> {
  const found = findPersonalNumber(texts.join('\n'));
  if (!found) return true;
  const t = composeText.in(currentLanguage());
  return confirm({
    title: t(`found.${found}`),
    body: t('foundBody'),
    confirmLabel: t('postAnyway'),
    destructive: true,
  });
}
