import { commentRoutes } from '@rare/core/contract/comments';
import { postRoutes } from '@rare/core/contract/posts';
import { handle, type Module } from '../../module';
import { goneAmong, postPhotos, postRoom } from './access.service';
import { readBoard } from './boards.service';
import { bookmarkedPosts, ownPosts, readPost } from './cards.service';
import { acceptAnswer, createComment, deleteComment, editComment } from './comments.service';
import { readFeed } from './feed.service';
import { bookmarkPost, cheerPost } from './marks.service';
import { exportWritings, withdrawWritings } from './ownership.service';
import { createPost, deletePost, editPost } from './posts.service';
import { addSamplePosts } from './samples.service';
import { similarQuestions } from './search.service';
import { commentsOf, ownComments } from './threads.service';
import { movePosts, postIndex } from './terms.service';

export const postsModule: Module = {
  name: 'posts',
  prepare: postIndex.prepare,
  tasks: [postIndex],
  handlers: [
    handle(postRoutes.feed, (ctx, { viewer, query }) => readFeed(ctx, viewer, query)),
    handle(postRoutes.board, (ctx, { viewer, query }) => readBoard(ctx, viewer, query.diseaseId)),
    handle(postRoutes.gone, async (ctx, { viewer, body }) => ({
      ids: await goneAmong(ctx, viewer, body.ids),
    })),
    handle(postRoutes.similar, (ctx, { viewer, query }) => similarQuestions(ctx, viewer, query)),
    handle(postRoutes.mine, (ctx, { viewer, query }) => ownPosts(ctx, viewer, query)),
    handle(postRoutes.bookmarks, (ctx, { viewer, query }) => bookmarkedPosts(ctx, viewer, query)),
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
      bookmarkPost(ctx, viewer, params.id, body.bookmarked),
    ),
    handle(commentRoutes.list, (ctx, { viewer, params, query }) =>
      commentsOf(ctx, viewer, params.id, query),
    ),
    handle(commentRoutes.mine, (ctx, { viewer, query }) => ownComments(ctx, viewer, query)),
    handle(commentRoutes.create, (ctx, { viewer, params, body }) =>
      createComment(ctx, viewer, params.id, body),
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
  holders: [postPhotos],
  rooms: { post: postRoom },
  addSamples: addSamplePosts,
  exportAccount: exportWritings,
  eraseAccount: withdrawWritings,
  moveDisease: movePosts,
};
