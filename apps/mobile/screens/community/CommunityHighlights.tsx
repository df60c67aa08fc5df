import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { useHighlights } from '../../lib/queries/posts';
import { commonText } from '../../locales/common';
import { communityText } from '../../locales/community';
import { go } from '../../navigation/go';
import { Section } from '../common/basics/layout';
import { Row, Rows } from '../common/basics/Row';
import { useNameOf } from './Byline';

/** Home's section: replies to one's own posts, and questions that nobody has answered. */
export function CommunityHighlights(): ReactElement | null {
  const t = useText(communityText);
  const common = useText(commonText);
  const formats = useFormats();
  const nameOf = useNameOf();
  const { replies = [], unanswered = [] } = useHighlights() ?? {};
  if (replies.length + unanswered.length === 0) return null;
  return (
    <Section title={common('Community')}>
      <Rows>
        {replies.map(({ postId, commentId, headline, nickname, body }) => (
          <Row
            key={commentId}
            icon="reply"
            title={headline}
            caption={t('repliedWith', { name: nameOf(nickname), text: body })}
            onPress={() => go('Post', { postId, commentId })}
          />
        ))}
        {unanswered.map(({ id, title, createdAt }) => (
          <Row
            key={id}
            icon="circle-question"
            title={title ?? ''}
            caption={dotted(t('awaitsAnswer'), formats.ago(createdAt))}
            onPress={() => go('Post', { postId: id })}
          />
        ))}
      </Rows>
    </Section>
  );
}
