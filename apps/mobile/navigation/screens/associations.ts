import { screen } from '../screen';

export const associationsScreens = {
  Association: screen<{ associationId: string; view?: 'notices' | 'surveys' | 'programmes' }>({
    path: 'associations/:associationId',
    access: 'public',
    load: () => import('../../screens/associations/page'),
  }),
  JoinAssociation: screen<{ associationId: string; invitation?: string }>({
    path: 'associations/:associationId/join',
    access: 'public',
    load: () => import('../../screens/associations/join'),
  }),
  InviteToAssociation: screen<{ associationId: string }>({
    path: 'associations/:associationId/invite',
    access: 'public',
    load: () => import('../../screens/associations/invite'),
  }),
  EditAssociation: screen<{ associationId: string }>({
    path: 'associations/:associationId/edit',
    access: 'member',
    load: () => import('../../screens/associations/edit'),
  }),
  AssociationMembers: screen<{ associationId: string }>({
    path: 'associations/:associationId/members',
    access: 'member',
    load: () => import('../../screens/associations/members'),
  }),
  JoinRules: screen<{ associationId: string }>({
    path: 'associations/:associationId/joining',
    access: 'member',
    load: () => import('../../screens/associations/join-rules'),
  }),
  JoinRequests: screen<{ associationId: string }>({
    path: 'associations/:associationId/join-requests',
    access: 'member',
    load: () => import('../../screens/associations/join-requests'),
  }),
  RegisterAssociation: screen<{ requestId?: string }>({
    path: 'register-association',
    access: 'member',
    load: () => import('../../screens/associations/register'),
  }),
  AssociationRequests: screen({
    path: 'console/associations',
    access: 'editor',
    load: () => import('../../screens/associations/requests'),
  }),
  Notice: screen<{ noticeId: string; commentId?: string }>({
    path: 'notices/:noticeId',
    access: 'public',
    load: () => import('../../screens/associations/notice'),
  }),
  NewNotice: screen<{ associationId: string }>({
    path: 'associations/:associationId/notices/new',
    access: 'member',
    load: () => import('../../screens/associations/notice-form/New'),
  }),
  EditNotice: screen<{ noticeId: string }>({
    path: 'notices/:noticeId/edit',
    access: 'member',
    load: () => import('../../screens/associations/notice-form/Edit'),
  }),
};
