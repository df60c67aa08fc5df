import type { CaseWording, ReportCase } from '@rare/core/contract/moderation';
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
import { ShareCard } from '../../shares/ShareCard';
import { Byline, useNameOf } from '../Byline';
import { PhotoGrid } from '../../attachments/Attachments';
import { RemoveSheet } from '../safety/RemoveSheet';
import { SuspendSheet } from '../safety/SuspendSheet';

function Wording({ wording, label }: { wording: CaseWording; label?: string }): ReactElement {
  const t = useText(moderationText);
  const { title, body, images, imagesGone, share } = wording;
  return (
    <>
      {label !== undefined && <Pill bare icon="clock-rotate-left" tone="warning" label={label} />}
      {title !== null && <Text bold>{title}</Text>}
      {body !== '' && <LinkedText>{body}</LinkedText>}
      <PhotoGrid images={images} />
      {imagesGone > 0 && <Text variant="caption">{t('photosGone', { count: imagesGone })}</Text>}
      {share && <ShareCard share={share} />}
    </>
  );
}

export function CaseCard({ item }: { item: ReportCase }): ReactElement {
  const t = useText(moderationText);
  const formats = useFormats();
  const nameOf = useNameOf();
  const [sheet, setSheet] = useState<'remove' | 'suspend'>();
  const { targetType, status, title, parentBody, authorId, earlierRemovals, suspendedUntil } = item;
  const { postId, later } = item;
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
        {title !== null && targetType === 'comment' && (
          <Text variant="caption">{t('under', { text: title })}</Text>
        )}
        {Boolean(parentBody) && (
          <Text variant="caption">{t('replyingTo', { text: excerpt(parentBody ?? '', 200) })}</Text>
        )}
        <Wording
          wording={{ ...item, title: targetType === 'post' ? title : null }}
          label={later.length > 0 ? t('asReported') : undefined}
        />
      </Card>
      {later.map((wording, at) => (
        <Card key={at} kind="tile">
          <Wording
            wording={wording}
            label={t(wording.reported ? 'reportedAgain' : 'editedSince')}
          />
        </Card>
      ))}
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
        {postId !== null && (
          <Button
            small
            kind="plain"
            label={t('openThread')}
            onPress={() => go('Post', { postId })}
          />
        )}
        {authorId !== null && (
          <Button small kind="plain" label={t('suspend')} onPress={() => setSheet('suspend')} />
        )}
      </Inline>
      {sheet === 'remove' && (
        <RemoveSheet
          target={target}
          authorId={authorId}
          name={nameOf(item.nickname)}
          onClose={close}
        />
      )}
      {sheet === 'suspend' && authorId !== null && (
        <SuspendSheet memberId={authorId} name={nameOf(item.nickname)} onClose={close} />
      )}
    </Card>
  );
}
