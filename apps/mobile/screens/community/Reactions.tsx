import type { Post } from '@rare/core/contract/posts';
import type { ReactElement } from 'react';
import { useMember } from '../../lib/account/session';
import { toastError } from '../../lib/feedback';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { toggleBookmark, toggleCheer } from '../../lib/queries/posts';
import { makeStyles, pick } from '../../lib/theme/theme';
import { RADIUS, SPACE } from '../../lib/theme/tokens';
import { communityText } from '../../locales/community';
import { IconButton } from '../common/basics/Button';
import { Icon, type IconName } from '../common/basics/Icon';
import { Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { Touch } from '../common/basics/Touch';

/** An asker's own comments are not answers. */
export const repliesTo = (post: Post): number =>
  post.kind === 'question' ? post.answerCount : post.commentCount;

function Tally({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Inline gap="xs">
      <Icon name={icon} size={14} tone="soft" />
      <Text variant="caption">{label}</Text>
    </Inline>
  );
}

/** Cheer, the number of replies, and Bookmark. The toggles stay free while a request is out. */
export function Reactions({ post }: { post: Post }): ReactElement {
  const t = useText(communityText);
  const formats = useFormats();
  const styles = useStyles();
  const own = useMember()?.id === post.authorId;
  const { cheered, cheerCount: count } = post;
  const tone = cheered ? 'onAccent' : 'accent';
  return (
    <Inline>
      <Inline wrap grow gap="md">
        {own || post.status !== 'visible' ? (
          <Tally icon="heart" label={t('cheers', { count })} />
        ) : (
          <Touch
            role="switch"
            label={t('cheerWithCount', { count })}
            checked={cheered}
            onPress={() => void toggleCheer(post).catch(toastError)}
            style={pick(styles, 'cheer', { cheered })}
          >
            <Icon name="heart" size={14} tone={tone} />
            <Text variant="caption" bold tone={tone}>
              {t('cheer')}
            </Text>
            <Text variant="caption" bold tone={tone}>
              {formats.number(count)}
            </Text>
          </Touch>
        )}
        <Tally icon="comment" label={t(`count.${post.kind}`, { count: repliesTo(post) })} />
      </Inline>
      <IconButton
        bare
        icon="bookmark"
        label={t('bookmark')}
        active={post.bookmarked}
        onPress={() => void toggleBookmark(post).catch(toastError)}
      />
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  cheer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tile,
  },
  cheered: { backgroundColor: colors.accent },
}));
