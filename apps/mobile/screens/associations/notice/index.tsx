import { hasCode } from '@rare/core/contract/errors';
import { noticeCommentRoutes, type Notice } from '@rare/core/contract/notices';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { shareLink } from '../../../lib/files/share-link';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { removeNotice, setSupport, useNotice, useNoticeHost } from '../../../lib/queries/notices';
import { commonText } from '../../../locales/common';
import { noticesText } from '../../../locales/notices';
import { ensureMember, go } from '../../../navigation/go';
import { Attachments } from '../../attachments/Attachments';
import { Button, IconButton } from '../../common/basics/Button';
import { Card, Pill } from '../../common/basics/Card';
import { LinkedText } from '../../common/basics/LinkedText';
import { Thread } from '../../community/thread/Thread';
import { deleteAndGoBack } from '../../frames/endings';
import { Column, Inline } from '../../common/basics/layout';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { Screen } from '../../frames/Screen';
import { Menu } from '../../common/forms/Select';
import { Text } from '../../common/basics/Text';
import { useJoining } from '../joining';
import { NoticeMarks } from '../marks';
import { MembersOnly } from '../MembersOnly';
import { HostLink } from '../parts';

function Campaign({ notice, onSupport }: { notice: Notice; onSupport(): unknown }): ReactElement {
  const t = useText(noticesText);
  const formats = useFormats();
  const count = notice.supportCount;
  return (
    <Card kind="hero">
      <Text variant="section">{t('supporting', { count, figure: formats.number(count) })}</Text>
      <Text variant="caption">{t('supportHint')}</Text>
      {notice.supported ? (
        <>
          <Pill bare icon="circle-check" label={t('youSupport')} />
          <Button
            kind="outline"
            label={t('unsupport')}
            onPress={() => setSupport(notice.id, false)}
          />
        </>
      ) : (
        <Button icon="hand-fist" label={t('support')} onPress={onSupport} />
      )}
    </Card>
  );
}

function Actions({ notice: { id, association } }: { notice: Notice }): ReactElement {
  const t = useText(noticesText);
  const common = useText(commonText);
  const question = { title: t('deleteTitle'), body: t('deleteBody') };
  return (
    <>
      <IconButton
        icon="share-nodes"
        label={common('share')}
        onPress={() => shareLink(`/notices/${id}`)}
      />
      {association.myRole === 'manager' && (
        <Menu
          label={t('actions')}
          items={[
            {
              icon: 'pen',
              title: common('edit'),
              onPress: () => go('EditNotice', { noticeId: id }),
            },
            {
              icon: 'trash',
              title: common('delete'),
              destructive: true,
              onPress: () => deleteAndGoBack(question, () => removeNotice(id)),
            },
          ]}
        />
      )}
    </>
  );
}

/** Files are served only to those who are signed in, also under a public notice. */
function Files({ notice: { attachments } }: { notice: Notice }): ReactElement {
  const t = useText(noticesText);
  return useMember() || attachments.length === 0 ? (
    <Attachments files={attachments} />
  ) : (
    <Button
      kind="outline"
      icon="paperclip"
      label={t('signInForFiles')}
      onPress={() => ensureMember()}
    />
  );
}

function ClosedNotice({ noticeId }: { noticeId: string }): ReactElement {
  const title = useText(noticesText)('notice');
  return (
    <LoadedScreen title={title} query={useNoticeHost(noticeId)}>
      {({ id }) => <MembersOnly title={title} associationId={id} />}
    </LoadedScreen>
  );
}

function Article({ notice, onSupport }: { notice: Notice; onSupport(): unknown }): ReactElement {
  const t = useText(noticesText);
  const formats = useFormats();
  return (
    <Column>
      <Inline wrap>
        <NoticeMarks notice={notice} />
        <Text variant="caption">
          {dotted(
            formats.dayAndTime(notice.publishedAt),
            notice.editedAt && t('edited', { date: formats.date(notice.editedAt) }),
          )}
        </Text>
      </Inline>
      <Text variant="title" aria-level={2}>
        {notice.title}
      </Text>
      <LinkedText>{notice.body}</LinkedText>
      <Files notice={notice} />
      {notice.campaign && <Campaign notice={notice} onSupport={onSupport} />}
      <HostLink host={notice.association} />
      <Text variant="caption">
        {t(notice.association.myRole ? 'commentsSeenBy' : 'commentsClosed')}
      </Text>
    </Column>
  );
}

interface Props {
  noticeId: string;
  /** The comment that a notification was about. */
  commentId?: string;
}

export default function NoticeScreen({ noticeId, commentId }: Props): ReactElement {
  const title = useText(noticesText)('notice');
  const query = useNotice(noticeId);
  const { asMember, sheet } = useJoining();
  if (hasCode(query.error, 'join_required')) return <ClosedNotice noticeId={noticeId} />;
  const screen = (notice: Notice): ReactElement => {
    const frame = { title, actions: <Actions notice={notice} /> };
    const support = () => asMember(notice.association, () => setSupport(noticeId, true));
    const article = <Article notice={notice} onSupport={support} />;
    return notice.association.myRole ? (
      <Thread open routes={noticeCommentRoutes} id={noticeId} commentId={commentId} {...frame}>
        {article}
      </Thread>
    ) : (
      <Screen {...frame}>{article}</Screen>
    );
  };
  return (
    <>
      <LoadedScreen title={title} query={query}>
        {screen}
      </LoadedScreen>
      {sheet}
    </>
  );
}
