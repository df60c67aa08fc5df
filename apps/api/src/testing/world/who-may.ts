import { randomUUID } from 'node:crypto';
import type { LooseInput } from '@rare/core/contract/client';
import { at, pageInput, scenesOn } from '../association-scenes';
import { finishedNews } from '../news';
import { FABRY, POMPE } from '../test-api';
import * as input from './inputs';
import { allBut, EVERYONE, PASSWORD, type Role } from './people';
import type { World } from './world';

const ACCOUNTS = allBut(EVERYONE, 'guest');
export const MEMBERS = allBut(ACCOUNTS, 'unconsented');
export const INSIDERS: Role[] = ['owner', 'peer', 'manager'];
const OWNER: Role[] = ['owner'];
const MANAGER: Role[] = ['manager'];
const EDITOR: Role[] = ['editor'];

interface Remarks {
  /** Others may be answered as if it had worked, so long as nothing changes. */
  silent?: true;
  /** Those who may ask, and are refused for the state that the thing is in. */
  tooLate?: readonly Role[];
}

/** A route, who may use it, and a valid request. A route has a row for each kind of target. */
export type Row = [route: string, may: readonly Role[], request?: LooseInput, remarks?: Remarks];

const to = (id: string, body: object) => ({ ...at(id), body });
const asking = (query: object) => ({ query });

function accountRows({ people: { owner }, things }: World): Row[] {
  const { email, recoveryCode, refreshToken } = owner;
  const password = 'another long phrase';
  const currentPassword = PASSWORD;
  const profile = { nickname: 'Renamed', diseaseIds: [FABRY] };
  return [
    ['GET /health', EVERYONE],
    ['GET /openapi.json', EVERYONE],
    ['GET /withdrawals', EVERYONE, asking({ since: '2027-01-01T00:00:00.000Z' })],
    [
      'POST /auth/sign-up',
      EVERYONE,
      { body: { email: 'new@test.example', password, phone: '02-555-0100' } },
    ],
    ['POST /auth/sign-in', EVERYONE, { body: { email, password: PASSWORD } }],
    ['POST /auth/refresh', EVERYONE, { body: { refreshToken, accountId: owner.id } }],
    ['POST /auth/recover', EVERYONE, { body: { email, recoveryCode, password } }],
    ['POST /auth/reset', EVERYONE, { body: { token: things.resetToken, password } }],
    ['POST /auth/confirm-email', EVERYONE, { body: { token: things.confirmToken } }],
    ['POST /auth/reset-mail', EVERYONE, { body: { email } }],
    ['GET /auth/mail', EVERYONE],
    ['POST /auth/sign-out', ACCOUNTS],
    ['GET /me', ACCOUNTS],
    ['PUT /me/onboarding', ACCOUNTS, { body: { ...profile, consent: true } }],
    ['PATCH /me', MEMBERS, { body: { ...profile, phone: '02-555-0100', locale: 'ko' } }],
    ['POST /me/first-editor', [], { body: { token: things.resetToken } }, { tooLate: MEMBERS }],
    ['PUT /me/email', ACCOUNTS, { body: { currentPassword, email: 'new@test.example' } }],
    ['POST /me/email/confirmation', ACCOUNTS],
    ['PUT /me/password', ACCOUNTS, { body: { currentPassword, password } }],
    ['POST /me/recovery-code', ACCOUNTS, { body: { currentPassword } }],
    ['GET /me/sessions', ACCOUNTS],
    ['PUT /me/sessions/current', ACCOUNTS, { body: { name: '할머니' } }],
    ['DELETE /me/sessions/:id', OWNER, at(things.session), { silent: true }],
    ['GET /me/consents', ACCOUNTS],
    ['GET /me/export', ACCOUNTS],
    ['POST /me/deletion', ACCOUNTS, { body: { currentPassword, erasePosts: true } }],
  ];
}

function personalRows({ things }: World): Row[] {
  return [
    ['POST /records/push', MEMBERS, { body: { format: 1, records: [input.record('More')] } }],
    ['GET /records/pull', MEMBERS],
    ['GET /records/current', MEMBERS],
    ['POST /records/photos/:id', OWNER, { ...at(things.photo), file: input.PHOTO }],
    ['GET /records/photos/:id', OWNER, at(things.photo)],
    ['POST /records/photos/missing', MEMBERS, { body: { ids: [things.photo] } }],
    ['POST /shares', MEMBERS, { body: input.share('Pain') }],
    ['GET /shares', MEMBERS],
    ['GET /shares/:id', OWNER, at(things.share)],
    ['POST /shares/:id/revoke', OWNER, at(things.share)],
    ['POST /shares/withdrawn', MEMBERS, { body: { ids: [things.share] } }],
    ['GET /notifications', MEMBERS],
    ['GET /notifications/unread-count', MEMBERS],
    ['POST /notifications/:id/read', OWNER, at(things.notification), { silent: true }],
    ['POST /notifications/read-all', MEMBERS],
    ['GET /notifications/settings', MEMBERS],
    [
      'PUT /notifications/settings/:type',
      MEMBERS,
      { params: { type: 'news' }, body: { enabled: false } },
    ],
    ['PUT /notifications/device', MEMBERS, { body: { token: 'another', platform: 'ios' } }],
    ['POST /notifications/test', MEMBERS, { body: { language: 'en' } }],
  ];
}

function communityRows({ things }: World): Row[] {
  const { post, hiddenPost, comment, troll } = things;
  const text = input.question('Sleep');
  const target = { targetType: 'post', targetId: post, note: 'Why' };
  const reviewers: Role[] = ['owner', 'editor'];
  return [
    ['POST /images', MEMBERS, { file: input.PHOTO }],
    ['GET /images/:id', MEMBERS, at(things.image)],
    ['GET /images/:id', reviewers, at(things.hiddenImage)],
    ['GET /images/:id', OWNER, at(things.looseImage)],
    ['POST /documents', MEMBERS, { file: input.PDF }],
    ['GET /documents/:id', OWNER, at(things.loosePdf)],
    ['GET /posts', MEMBERS],
    ['GET /posts', MEMBERS, asking({ diseaseId: FABRY, q: 'about' })],
    ['GET /posts/board', MEMBERS, asking({ diseaseId: FABRY })],
    ['GET /posts/similar', MEMBERS, asking({ diseaseId: FABRY, q: 'About hiddenpost' })],
    ['POST /posts/gone', MEMBERS, { body: { ids: [post, hiddenPost] } }],
    ['GET /me/posts', MEMBERS],
    ['GET /me/bookmarks', MEMBERS],
    ['GET /posts/:id', MEMBERS, at(post)],
    ['GET /posts/:id', reviewers, at(hiddenPost)],
    ['POST /posts', MEMBERS, { body: { ...text, id: randomUUID(), newsId: things.news } }],
    ['POST /posts', [], { body: { ...text, id: post } }, { tooLate: OWNER }],
    ['POST /posts', OWNER, { body: { ...text, shareId: things.share } }],
    [
      'POST /posts',
      OWNER,
      { body: { ...text, imageIds: [things.looseImage], imageDescriptions: ['A'] } },
    ],
    ['PUT /posts/:id', OWNER, to(post, text)],
    ['DELETE /posts/:id', OWNER, at(post)],
    ['POST /posts/:id/cheer', allBut(MEMBERS, 'owner'), to(post, { cheered: true })],
    ['PUT /posts/:id/bookmark', MEMBERS, to(post, { bookmarked: true })],
    ['PUT /posts/:id/bookmark', reviewers, to(hiddenPost, { bookmarked: true })],
    ['GET /posts/:id/comments', MEMBERS, at(things.peerPost)],
    ['GET /posts/:id/comments', reviewers, at(hiddenPost)],
    ['GET /posts', MEMBERS, asking({ shared: true })],
    ['GET /me/community', MEMBERS],
    ['GET /me/followed-posts', MEMBERS],
    ['PUT /posts/:id/follow', MEMBERS, to(post, { following: true })],
    ['PUT /posts/:id/follow', reviewers, to(hiddenPost, { following: true })],
    ['GET /me/introduction', MEMBERS],
    ['PUT /me/introduction', MEMBERS, { body: { body: 'Hello', shown: true } }],
    ['GET /members/:id', MEMBERS, at(things.introduced)],
    ['GET /members/:id', [], at(troll)],
    ['GET /members/:id/posts', MEMBERS, at(things.introduced)],
    ['GET /members/:id/posts', [], at(troll)],
    ['GET /moderation/unanswered', EDITOR],
    ['GET /me/comments', MEMBERS],
    ['POST /posts/:id/comments', MEMBERS, to(post, { body: 'Yes', parentId: things.answer })],
    ['POST /posts/:id/comments', OWNER, to(things.peerPost, { id: comment, body: 'owncomment' })],
    ['PUT /comments/:id', OWNER, to(comment, { body: 'Yes' })],
    ['DELETE /comments/:id', OWNER, at(comment)],
    ['PUT /posts/:id/accepted-answer', OWNER, to(post, { commentId: things.answer })],
    ['POST /reports', allBut(MEMBERS, 'owner'), { body: { ...target, reason: 'spam' } }],
    ['GET /me/blocks', MEMBERS],
    ['PUT /me/blocks/:id', MEMBERS, to(troll, { blocked: true })],
    ['GET /me/suspension', MEMBERS],
    ['GET /moderation/queue', EDITOR],
    ['POST /moderation/decisions', EDITOR, { body: { ...target, action: 'remove' } }],
    ['POST /moderation/bursts/undo', EDITOR, { body: target }],
    ['PUT /posts/:id/pin', EDITOR, to(post, { pinned: true })],
    ['GET /moderation/suspensions', EDITOR],
    ['GET /moderation/suspensions/:id', EDITOR, at(troll)],
    ['PUT /moderation/suspensions/:id', EDITOR, to(troll, { days: 7, reason: 'Again' })],
    ['DELETE /moderation/suspensions/:id', EDITOR, at(troll)],
    ['GET /moderation/log', EDITOR],
  ];
}

function associationRows({ api, things }: World): Row[] {
  const { association: id, request, notice, openSurvey, closedSurvey, draftSurvey } = things;
  const { programme, newProgramme, application, invitationCode: code } = things;
  const { surveyInput, programmeInput } = scenesOn(api);
  const words = { title: 'A meeting', body: 'On Friday.' };
  return [
    ['GET /associations', EVERYONE],
    ['GET /associations/:id', EVERYONE, at(id)],
    ['PUT /associations/:id', MANAGER, to(id, pageInput({ website: 'https://a.example' }))],
    ['GET /associations/with-editors', EDITOR],
    ['POST /association-requests', MEMBERS, { body: pageInput() }],
    ['POST /association-requests', [], { body: pageInput({ id: request }) }, { tooLate: OWNER }],
    ['GET /me/association-requests', MEMBERS],
    ['DELETE /association-requests/:id', OWNER, at(request)],
    ['GET /association-requests', EDITOR],
    ['POST /association-requests/:id/approve', EDITOR, to(request, {})],
    ['POST /association-requests/:id/decline', EDITOR, to(request, { reason: 'Unknown to us' })],
    ['PUT /associations/:id/membership', allBut(MEMBERS, 'former'), to(id, {})],
    [
      'DELETE /associations/:id/membership',
      ['owner', 'peer'],
      at(id),
      { silent: true, tooLate: MANAGER },
    ],
    ['GET /associations/:id/members', MANAGER, at(id)],
    [
      'PUT /associations/:id/members/:memberId',
      MANAGER,
      { params: { id, memberId: things.membership }, body: { role: 'manager' } },
    ],
    [
      'DELETE /associations/:id/removals/:memberId',
      MANAGER,
      { params: { id, memberId: things.removal } },
    ],
    ['PUT /associations/:id/membership', MEMBERS, to(things.guarded, { answer: 'A mother.' })],
    ['PUT /associations/:id/membership', MEMBERS, to(things.guarded, { invitation: code })],
    [
      'PUT /associations/:id/joining',
      MANAGER,
      to(id, { approvesJoins: true, joinQuestion: 'Who?' }),
    ],
    ['GET /associations/:id', EVERYONE, at(things.guarded)],
    ['GET /associations/:id/join-requests', ['rival'], at(things.guarded)],
    ['PUT /join-requests/:id/decision', ['rival'], to(things.joinRequest, { approved: true })],
    [
      'PUT /join-requests/:id/decision',
      ['rival'],
      to(things.joinRequest, { approved: false, reason: 'Who?' }),
    ],
    ['GET /associations/:id/invitations', MANAGER, at(id)],
    ['POST /associations/:id/invitations', MANAGER, to(id, { name: 'The cafe', days: 30 })],
    ['DELETE /invitations/:id', MANAGER, at(things.invitation)],
    ['GET /associations/:id/invitation', EVERYONE, { ...at(things.guarded), ...asking({ code }) }],
    ['GET /notices/:id/association', EVERYONE, at(notice)],
    ['GET /notices/:id/comments', INSIDERS, at(things.openNotice)],
    ['POST /notices/:id/comments', INSIDERS, to(things.openNotice, { body: 'We will come.' })],
    ['GET /images/:id', INSIDERS, at(things.noticeCommentPhoto)],
    ['GET /images/:id', INSIDERS, at(things.noticePhoto)],
    ['GET /documents/:id', INSIDERS, at(things.noticePdf)],
    ['GET /documents/:id', MEMBERS, at(things.openNoticePdf)],
    ['GET /associations/:id/notices', EVERYONE, at(id)],
    ['GET /notices/:id', EVERYONE, at(things.openNotice)],
    ['GET /notices/:id', INSIDERS, at(notice)],
    ['POST /associations/:id/notices', MANAGER, to(id, words)],
    ['PUT /notices/:id', MANAGER, to(notice, words)],
    ['DELETE /notices/:id', MANAGER, at(notice)],
    ['PUT /notices/:id/support', INSIDERS, to(notice, { supported: true })],
    ['PUT /notices/:id/support', INSIDERS, to(notice, { supported: false })],
    ['DELETE /associations/:id/support', ['owner'], at(id), { silent: true }],
    ['GET /associations/:id/surveys', EVERYONE, at(id)],
    ['GET /surveys/:id', EVERYONE, at(openSurvey)],
    ['GET /surveys/:id', MANAGER, at(draftSurvey)],
    ['POST /associations/:id/surveys', MANAGER, to(id, surveyInput({ repeats: closedSurvey }))],
    ['PUT /surveys/:id', MANAGER, to(draftSurvey, surveyInput())],
    ['DELETE /surveys/:id', MANAGER, at(draftSurvey)],
    ['POST /surveys/:id/publish', MANAGER, to(draftSurvey, {})],
    ['POST /surveys/:id/close', MANAGER, at(openSurvey)],
    ['POST /surveys/:id/reminders', MANAGER, at(openSurvey)],
    [
      'POST /surveys/:id/responses',
      INSIDERS,
      to(openSurvey, { answers: { pain: 'no', more: 'No' } }),
    ],
    ['GET /surveys/:id/responses/mine', OWNER, at(closedSurvey)],
    ['GET /me/survey-consents', MEMBERS],
    ['GET /surveys/:id/results', MANAGER, at(closedSurvey)],
    ['GET /surveys/:id/results', INSIDERS, at(things.reportedSurvey)],
    ['GET /surveys/:id/results.csv', MANAGER, at(things.reportedSurvey)],
    ['POST /surveys/:id/results/publish', MANAGER, at(closedSurvey)],
    ['GET /associations/:id/programmes', EVERYONE, at(id)],
    ['GET /programmes/:id', EVERYONE, at(programme)],
    ['POST /associations/:id/programmes', MANAGER, to(id, programmeInput({ places: 3 }))],
    ['PUT /programmes/:id', MANAGER, to(programme, programmeInput({ places: 3 }))],
    ['DELETE /programmes/:id', MANAGER, at(newProgramme)],
    ['POST /programmes/:id/applications', INSIDERS, to(newProgramme, input.APPLICATION)],
    ['PUT /applications/:id', OWNER, to(application, input.APPLICATION)],
    ['PUT /applications/:id/agreement', OWNER, at(application)],
    ['GET /images/:id', [...OWNER, ...MANAGER], at(things.applicationPhoto)],
    ['GET /documents/:id', [...OWNER, ...MANAGER], at(things.applicationPdf)],
    ['DELETE /applications/:id', OWNER, at(application)],
    ['GET /me/applications', MEMBERS],
    ['GET /programmes/:id/applications', MANAGER, at(programme)],
    ['GET /programmes/:id/applications.csv', MANAGER, at(things.decidedProgramme)],
    [
      'PUT /applications/:id/decision',
      MANAGER,
      to(application, { status: 'declined', message: 'Full' }),
    ],
  ];
}

function editorialRows({ things }: World): Row[] {
  const { news, draftNews, draftArticle, trial, lead } = things;
  const summary = finishedNews([FABRY], { version: 1, trialIds: [trial] });
  const note = { version: 1, noteKo: '고쳤어요', noteEn: 'Mended' };
  const names = { nameKo: '새 질환', nameEn: 'New disease', aliases: ['ND'], genes: ['GLA'] };
  return [
    ['GET /diseases', EVERYONE, asking({ q: 'fabry' })],
    ['GET /diseases/:id', EVERYONE, at(FABRY)],
    ['GET /diseases/:id/introduction', EVERYONE, at(FABRY)],
    ['GET /disease-starters', EVERYONE, asking({ diseaseId: FABRY })],
    ['GET /editor/introductions', EDITOR],
    ['GET /editor/introductions/:id', EDITOR, at(FABRY)],
    [
      'PUT /editor/introductions/:id',
      EDITOR,
      to(FABRY, { textKo: '소개', textEn: '', status: 'draft' }),
    ],
    ['GET /editor/set-up', EDITOR],
    [
      'PUT /diseases/:id',
      EDITOR,
      to(randomUUID(), { ...names, orphaCode: '999999', parentId: FABRY }),
    ],
    ['GET /disease-doubts', EDITOR],
    ['PUT /disease-doubts/:id', EDITOR, to(POMPE, { decision: 'apart', otherId: FABRY })],
    ['GET /medicines', EVERYONE],
    ['GET /hospitals', EVERYONE],
    ['GET /catalogue-sources', EVERYONE],
    ['POST /imports', EDITOR, { query: { kind: 'news' }, file: input.SOURCES }],
    ['GET /imports', EDITOR, asking({ kind: 'news' })],
    ['GET /imports/:id', EDITOR, at(things.importRun)],
    ['GET /articles', EVERYONE],
    ['GET /articles/:id', EVERYONE, at(things.article)],
    ['GET /articles/:id', [], at(draftArticle)],
    ['GET /articles/:id/genes', EVERYONE, at(things.article)],
    ['GET /articles/:id/genes', [], at(draftArticle)],
    ['GET /editor/articles', EDITOR, asking({ status: 'draft' })],
    ['GET /editor/articles/:id', EDITOR, at(draftArticle)],
    ['PUT /editor/articles/:id', EDITOR, to(draftArticle, input.article('Done.', 'published'))],
    ['DELETE /editor/articles/:id', EDITOR, at(draftArticle)],
    ['GET /trials', EVERYONE],
    ['GET /trials/countries', EVERYONE],
    ['GET /trials/:id', EVERYONE, at(trial)],
    ['PUT /trials/:id/follow', MEMBERS, to(trial, { following: true })],
    ['POST /trials', EDITOR, { body: input.trial('KCT0000002') }],
    ['PUT /trials/:id', EDITOR, to(trial, { ...input.trial('KCT0000001'), status: 'completed' })],
    ['DELETE /trials/:id', EDITOR, to(trial, {})],
    ['GET /trial-conditions', EDITOR],
    ['GET /trial-conditions/links', EDITOR],
    ['DELETE /trial-conditions/links', EDITOR, { body: { id: 'tiredness', diseaseId: FABRY } }],
    ['POST /trial-conditions', EDITOR, { body: { name: 'Enzyme lack', diseaseId: FABRY } }],
    ['GET /news', EVERYONE],
    ['GET /news/:id', EVERYONE, at(news)],
    ['GET /news/:id', [], at(draftNews)],
    ['GET /news/:id', [], at(things.scheduledNews)],
    ['PUT /news/:id/read', MEMBERS, to(news, { version: 1 })],
    ['PUT /news/:id/bookmark', MEMBERS, to(news, { bookmarked: true })],
    ['PUT /news/:id/bookmark', [], to(draftNews, { bookmarked: true })],
    ['GET /news/bookmarks', MEMBERS],
    ['GET /news/coverage', EVERYONE],
    ['PUT /news/requests/:id', MEMBERS, to(POMPE, { requested: true })],
    ['GET /news-desk/summaries', EDITOR, asking({ status: 'draft' })],
    ['GET /news-desk/summaries/:id', EDITOR, at(draftNews)],
    ['PUT /news-desk/summaries/:id', EDITOR, to(draftNews, summary)],
    ['DELETE /news-desk/summaries/:id', EDITOR, to(draftNews, { version: 1 })],
    ['POST /news-desk/summaries/:id/publish', EDITOR, to(draftNews, summary)],
    ['POST /news-desk/summaries/:id/unschedule', EDITOR, to(things.scheduledNews, { version: 1 })],
    ['POST /news-desk/summaries/:id/correct', EDITOR, to(news, { ...summary, ...note })],
    ['POST /news-desk/summaries/:id/retract', EDITOR, to(news, note)],
    ['GET /news-desk/summaries/:id/revisions', EDITOR, at(news)],
    ['GET /news-desk/summaries/:id/review', EDITOR, at(draftNews)],
    ['POST /news-desk/summaries/:id/review', EDITOR, to(draftNews, { action: 'approved' })],
    ['GET /news-desk/team', EDITOR],
    ['GET /news-desk/leads', EDITOR],
    ['PUT /news-desk/leads/:id/dismissed', EDITOR, to(lead, { dismissed: true })],
    ['POST /news-desk/leads/:id/summary', EDITOR, at(lead)],
    ['GET /news-desk/diseases', EDITOR],
    ['PUT /news-desk/diseases/:id', EDITOR, to(FABRY, { newsEnabled: false })],
  ];
}

/** Who may use each route. It is written by hand, so that it can disagree with the code. */
export function whoMay(world: World): Row[] {
  const parts = [accountRows, personalRows, communityRows, associationRows, editorialRows];
  return parts.flatMap((rows) => rows(world));
}
