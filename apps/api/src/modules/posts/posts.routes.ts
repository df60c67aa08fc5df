import { commentRoutes } from '@rare/core/contract/comments';
import { introductionRoutes } from '@rare/core/contract/introductions';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { postRoutes } from '@rare/core/contract/posts';
import { handle, type Module } from '../../module';
import { unreadablePostsAmong, postPhotos, postRoom } from './access.service';
import { announcingTasks } from './announcing.service';
import { acceptAnswer, postHost } from './answers.service';
import { readBoard, setPinned } from './boards.service';
import { ownPosts, readPost } from './cards.service';
import { createComment, deleteComment, editComment } from './comments.service';
import { readFeed } from './feed.service';
import { followerBroadcast } from './following.service';
import { ownIntroduction, postsOfMember, readIntroduction } from './introductions.service';
import { reportableIntroduction, saveIntroduction } from './introductions.service';
import { cheerPost, listMarked, setMark } from './marks.service';
import { exportWritings, withdrawWritings } from './ownership.service';
import { createPost, deletePost, editPost } from './posts.service';
import { hideUnreachable } from './reachable.service';
import { reportableComment, reportablePost } from './review.service';
import { addSamplePosts } from './samples.service';
import { similarQuestions } from './search.service';
import { commentPhotos, commentsOf, ownComments } from './threads.service';
import { movePosts, postIndex } from './terms.service';
import { highlightsFor, stillUnanswered } from './waiting.service';

export const postsModule: Module = {
  name: 'posts',
  prepare: postIndex.prepare,
  tasks: [postIndex, followerBroadcast, ...announcingTasks],
  handlers: [
    handle(postRoutes.feed, (ctx, { viewer, query }) => readFeed(ctx, viewer, query)),
    handle(postRoutes.board, (ctx, { viewer, query }) => readBoard(ctx, viewer, query.diseaseId)),
    handle(postRoutes.gone, async (ctx, { viewer, body }) => ({
      ids: await unreadablePostsAmong(ctx, viewer, body.ids),
    })),
    handle(postRoutes.similar, (ctx, { viewer, query }) => similarQuestions(ctx, viewer, query)),
    handle(postRoutes.mine, (ctx, { viewer, query }) => ownPosts(ctx, viewer, query)),
    handle(postRoutes.bookmarks, (ctx, { viewer, query }) =>
      listMarked(ctx, viewer, 'bookmark', query),
    ),
    handle(postRoutes.followed, (ctx, { viewer, query }) =>
      listMarked(ctx, viewer, 'follow', query),
    ),
    handle(postRoutes.highlights, (ctx, { viewer }) => highlightsFor(ctx, viewer)),
    handle(postRoutes.unanswered, (ctx, { viewer, query }) => stillUnanswered(ctx, viewer, query)),
    handle(postRoutes.read, (ctx, { viewer, params }) => readPost(ctx, viewer, params.id)),
    handle(postRoutes.create, (ctx, { viewer, body }) => createPost(ctx, viewer, body)),
    handle(postRoutes.edit, (ctx, { viewer, params, body }) =>
      editPost(ctx, viewer, params.id, body),
    ),
    handle(postRoutes.remove, (ctx, { viewer, params }) => deletePost(ctx, viewer, params.id)),
    handle(postRoutes.cheer, (ctx, { viewer, params, body }) =>
      cheerPost(ctx, viewer, params.id, body.cheered),
    ),
    handle(postRoutes.bookmark, (ctx, { viewer, params, body }) =>
      setMark(ctx, viewer, 'bookmark', params.id, body.bookmarked),
    ),
    handle(postRoutes.follow, (ctx, { viewer, params, body }) =>
      setMark(ctx, viewer, 'follow', params.id, body.following),
    ),
    handle(moderationRoutes.pin, (ctx, { viewer, params, body }) =>
      setPinned(ctx, viewer, params.id, body.pinned),
    ),
    handle(introductionRoutes.own, (ctx, { viewer }) => ownIntroduction(ctx, viewer.id)),
    handle(introductionRoutes.save, (ctx, { viewer, body }) => saveIntroduction(ctx, viewer, body)),
    handle(introductionRoutes.read, (ctx, { viewer, params }) =>
      readIntroduction(ctx, viewer, params.id),
    ),
    handle(introductionRoutes.posts, (ctx, { viewer, params, query }) =>
      postsOfMember(ctx, viewer, params.id, query),
    ),
    handle(commentRoutes.list, (ctx, { viewer, params, query }) =>
      commentsOf(ctx, viewer, postHost, params.id, query),
    ),
    handle(commentRoutes.mine, (ctx, { viewer, query }) => ownComments(ctx, viewer, query)),
    handle(commentRoutes.create, (ctx, { viewer, params, body }) =>
      createComment(ctx, viewer, postHost, params.id, body),
    ),
    handle(commentRoutes.edit, (ctx, { viewer, params, body }) =>
      editComment(ctx, viewer, params.id, body),
    ),
    handle(commentRoutes.remove, (ctx, { viewer, params }) =>
      deleteComment(ctx, viewer, params.id),
    ),
    handle(commentRoutes.accept, (ctx, { viewer, params, body }) =>
      acceptAnswer(ctx, viewer, params.id, body.commentId),
    ),
  ],
  holders: [postPhotos, commentPhotos],
  commentHosts: [postHost],
  reportables: {
    post: reportablePost,
    comment: reportableComment,
    introduction: reportableIntroduction,
  },
  followBlock: (ctx, userIds) => hideUnreachable(ctx, { userIds }),
  rooms: { post: postRoom },
  addSamples: addSamplePosts,
  exportAccount: exportWritings,
  eraseAccount: withdrawWritings,
  moveDisease: movePosts,
};
