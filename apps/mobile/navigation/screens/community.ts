import type { PostKind } from '@rare/core/contract/posts';
import { screen } from '../screen';

export interface ComposeParams {
  diseaseId?: string;
  kind?: PostKind;
  /** Starts a question with this title. */
  title?: string;
  newsId?: string;
  shareId?: string;
  /** Begun from the board that all diseases share. */
  board?: 'shared';
}

export const communityScreens = {
  Post: screen<{ postId: string; commentId?: string }>({
    path: 'posts/:postId',
    access: 'member',
    load: () => import('../../screens/community/post'),
  }),
  Compose: screen<ComposeParams>({
    path: 'community/write',
    access: 'member',
    load: () => import('../../screens/community/compose'),
  }),
  EditPost: screen<{ postId: string }>({
    path: 'posts/:postId/edit',
    access: 'member',
    load: () => import('../../screens/community/edit'),
  }),
  MyActivity: screen<{ view?: string }>({
    path: 'community/mine',
    access: 'member',
    load: () => import('../../screens/community/mine'),
  }),
  MyIntroduction: screen({
    path: 'community/introduction',
    access: 'member',
    load: () => import('../../screens/community/introduction'),
  }),
  Member: screen<{ memberId: string }>({
    path: 'members/:memberId',
    access: 'member',
    load: () => import('../../screens/community/member'),
  }),
  UnansweredQuestions: screen({
    path: 'console/unanswered',
    access: 'editor',
    load: () => import('../../screens/community/unanswered'),
  }),
  Guidelines: screen({
    path: 'community/guidelines',
    access: 'public',
    load: () => import('../../screens/community/guidelines'),
  }),
  BlockedMembers: screen({
    path: 'settings/blocked',
    access: 'member',
    load: () => import('../../screens/community/blocked'),
  }),
  ReportQueue: screen({
    path: 'console/reports',
    access: 'editor',
    load: () => import('../../screens/community/queue'),
  }),
  ModerationLog: screen({
    path: 'console/moderation-log',
    access: 'editor',
    load: () => import('../../screens/community/log'),
  }),
};
