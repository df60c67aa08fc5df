import type { ReportCase } from '@rare/core/contract/moderation';
import { excerpt } from '@rare/core/rules/text/text';
import { useState, type ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { decide, undoBurst } from '../../../lib/queries/moderation';
import { moderationText } from '../../../locales/moderation';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Card, Pill } from '../../common/basics/Card';
import { LinkedText } from '../../common/basics/LinkedText';
import { Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Byline, useNameOf } from '../Byline';
import { PhotoGrid } from '../../attachments/Attachments';
import { RemoveSheet } from '../safety/RemoveSheet';
import { SuspendSheet } from '../safety/SuspendSheet';

export function CaseCard({ item }: { item: ReportCase }): ReactElement {
  const t = useText(moderationText);
  const formats = useFormats();
  const nameOf = useNameOf();
  const [sheet, setSheet] = useState<'remove' | 'suspend'>();
  const { targetType, status, title, parentBody, authorId, earlierRemovals, suspendedUntil } = item;
  const target = { targetType, targetId: item.id, version: item.version };
  const close = (): void => setSheet(undefined);
  const keep = async (): Promise<void> => {
    await decide({ ...target, action: 'restore', note: null });
    toast(t('resolved'));
  };
  const burst = { count: item.burstSize };
  const undoAll = async (): Promise<void> => {
    const question = { title: t('undoBurstTitle', burst), body: t('undoBurstBody') };
    if (!(await confirm({ ...question, confirmLabel: t('undoBurstConfirm') }))) return;
    toast(t('burstUndone', { count: await undoBurst(target) }));
  };
  const history = dotted(
    earlierRemovals > 0 && t('earlierRemovals', { count: earlierRemovals }),
    suspendedUntil && t('until', { until: formats.date(suspendedUntil) }),
  );
  return (
    <Card role="article">
      <Inline wrap spread>
        <Pill
          icon={status === 'visible' ? 'eye' : 'eye-slash'}
          tone={status === 'hidden' ? 'warning' : 'accent'}
          label={dotted(t(targetType), t(`state.${status}`))}
        />
        <Text variant="caption">{t('firstReported', { when: formats.ago(item.openedAt) })}</Text>
      </Inline>
      <Card kind="tile">
        <Byline writing={item} note={history} />
        {title !== null &&
          (targetType === 'post' ? (
            <Text bold>{title}</Text>
          ) : (
            <Text variant="caption">{t('under', { text: title })}</Text>
          ))}
        {Boolean(parentBody) && (
          <Text variant="caption">{t('replyingTo', { text: excerpt(parentBody ?? '', 200) })}</Text>
        )}
        {status !== 'deleted' && <LinkedText>{item.body}</LinkedText>}
        <PhotoGrid images={item.images} />
      </Card>
      <Inline wrap gap="md">
        {item.reasons.map(({ reason, count }) => (
          <Pill bare key={reason} icon="flag" tone="danger" label={`${t(reason)} ×${count}`} />
        ))}
      </Inline>
      {item.notes.map((note, at) => (
        <LinkedText key={at} variant="caption">{`“${note}”`}</LinkedText>
      ))}
      <Inline wrap>
        <Button
          grow
          kind="outline"
          label={t(status === 'hidden' ? 'restore' : 'dismiss')}
          onPress={keep}
        />
        {status !== 'deleted' && (
          <Button grow kind="danger" label={t('remove')} onPress={() => setSheet('remove')} />
        )}
      </Inline>
      {burst.count > 1 && <Button kind="outline" label={t('undoBurst', burst)} onPress={undoAll} />}
      <Inline wrap spread>
        <Button
          small
          kind="plain"
          label={t('openThread')}
          onPress={() => go('Post', { postId: item.postId })}
        />
        {authorId !== null && (
          <Button small kind="plain" label={t('suspend')} onPress={() => setSheet('suspend')} />
        )}
      </Inline>
      {sheet === 'remove' && <RemoveSheet target={target} onClose={close} />}
      {sheet === 'suspend' && authorId !== null && (
        <SuspendSheet memberId={authorId} name={nameOf(item.nickname)} onClose={close} />
      )}
    </Card>
  );
}
