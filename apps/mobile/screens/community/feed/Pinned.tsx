import type { Post } from '@rare/core/contract/posts';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { RADIUS, SPACE } from '../../../lib/theme/tokens';
import { communityText } from '../../../locales/community';
import { Card } from '../../common/basics/Card';
import { Icon } from '../../common/basics/Icon';
import { Text } from '../../common/basics/Text';
import { Touch } from '../../common/basics/Touch';
import { PostRow } from '../PostCard';

/** One line until it is opened, since most who come here have read these already. */
export function Pinned({ posts }: { posts: Post[] }): ReactElement {
  const t = useText(communityText);
  const [open, setOpen] = useState(false);
  return (
    <Card kind="hero" style={{ gap: 0, paddingVertical: 0, borderRadius: RADIUS.control }}>
      <Touch
        label={t('startHere')}
        expanded={open}
        onPress={() => setOpen(!open)}
        style={{ flexDirection: 'row', alignItems: 'center', gap: SPACE.sm }}
      >
        <Icon name="thumbtack" size={13} tone="accent" />
        <Text grow bold variant="caption" tone="accent">
          {t('startHere')}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={12} tone="soft" />
      </Touch>
      {open && posts.map((post) => <PostRow key={post.id} post={post} />)}
    </Card>
  );
}
